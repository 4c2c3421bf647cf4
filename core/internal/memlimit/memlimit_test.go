package memlimit

import (
	"runtime"
	"runtime/debug"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func collectAndGetLimit() int64 {
	runtime.GC()
	return debug.SetMemoryLimit(-1)
}

func TestLimitFollowsTheLiveHeap(t *testing.T) {
	const liveBytes = minLimitBytes + 8<<20
	Enable()

	liveData := make([]byte, liveBytes)
	assert.Eventually(t, func() bool { return collectAndGetLimit() > liveBytes }, time.Minute, time.Millisecond)
	runtime.KeepAlive(liveData)

	assert.Eventually(t, func() bool { return collectAndGetLimit() == minLimitBytes }, time.Minute, time.Millisecond)
}
