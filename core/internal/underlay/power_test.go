package underlay

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/testplatform"
)

func TestShortSuspendsAccumulateAndAreReportedOnce(t *testing.T) {
	platform := &testplatform.Platform{}
	detector := New(platform).NewSuspendDetector()

	platform.SimulateSuspend(10 * time.Second)
	assert.Zero(t, detector.TakeSuspendedTime())

	platform.SimulateSuspend(15 * time.Second)
	assert.InDelta(t, 25, detector.TakeSuspendedTime().Seconds(), 4)
	assert.Zero(t, detector.TakeSuspendedTime())
}
