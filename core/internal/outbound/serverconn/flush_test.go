package serverconn

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/underlay"
)

const largestWindow = 2_000_000

// getFlushSeconds returns when the flush of 4 MB completes.
func getFlushSeconds(getState func(seconds int) underlay.TCPState) int {
	var progress flushProgress
	for seconds := 0; ; seconds++ {
		state := getState(seconds)
		state.AcknowledgedByteCount = 4_000_000
		if progress.recordState(state, largestWindow, time.Duration(seconds)*time.Second) {
			return seconds
		}
	}
}

func TestFlushOnASlowLinkEndsWithTheLastAcknowledgement(t *testing.T) {
	assert.Equal(t, 10, getFlushSeconds(func(seconds int) underlay.TCPState {
		return underlay.TCPState{SendWindow: largestWindow, PendingByteCount: 1_000_000 - seconds*100_000}
	}))
}

func TestFlushWaitsUntilASlowDestinationCanHaveReadEverything(t *testing.T) {
	assert.InDelta(t, 4_000_000/20_000, getFlushSeconds(func(seconds int) underlay.TCPState {
		return underlay.TCPState{SendWindow: min(1_000_000+seconds*20_000, largestWindow)}
	}), 10)
}

func TestFlushEndsWhenTheWindowStaysReduced(t *testing.T) {
	assert.Equal(t, 60, getFlushSeconds(func(int) underlay.TCPState { return underlay.TCPState{SendWindow: 1_000_000} }))
}
