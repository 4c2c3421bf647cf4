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

func TestOnlyASmallBusyHeapGetsMoreRoom(t *testing.T) {
	assert.Equal(t, 300, getGCPercent(busyGrowthBytes/3, time.Millisecond))
	assert.Equal(t, defaultGCPercent, getGCPercent(busyGrowthBytes/3, time.Minute))
	assert.Equal(t, defaultGCPercent, getGCPercent(2*busyGrowthBytes, time.Millisecond))
}
