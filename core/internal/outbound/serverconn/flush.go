package serverconn

import (
	"context"
	"time"

	"homeport/core/internal/underlay"
)

const (
	minFlushCheckInterval = 10 * time.Millisecond
	maxFlushCheckInterval = 5 * time.Second
	// A window that has not grown for windowStallTimeout may never regain its size.
	windowStallTimeout = time.Minute
	// A fast destination can reduce the window too, but for less than minStallTime.
	minStallTime = 2 * time.Second
	// maxReceiveBufferSize is what Linux has long allowed a server's socket by default.
	maxReceiveBufferSize = 6 << 20
)

// Flusher is a transport that can tell when the server has read the written data.
type Flusher interface {
	// Flush blocks until then, or until ctx ends.
	Flush(ctx context.Context)
}

// Flush waits until the server has acknowledged the written data and its receive
// window has reopened. A server's kernel acknowledges megabytes that its process
// has not read, and advertises a smaller window until it has.
func (socket *Socket) Flush(ctx context.Context) {
	progress := flushProgress{}
	startTime := time.Now()
	for interval := minFlushCheckInterval; ; interval = min(2*interval, maxFlushCheckInterval) {
		state, largestWindow := socket.recordSendWindow()
		if progress.recordState(state, largestWindow, time.Since(startTime)) {
			return
		}
		// The answer states the current window.
		socket.SendKeepAlive()
		select {
		case <-time.After(interval):
		case <-ctx.Done():
			return
		}
	}
}

// flushProgress follows the right edge of the server's window, relative to the end of
// the upload. Its times count from the start of Flush.
type flushProgress struct {
	hasStalled      bool
	firstEdge, edge int
	lastAdvanceTime time.Duration
}

func (progress *flushProgress) recordState(state underlay.TCPState, largestWindow int, elapsed time.Duration) (isComplete bool) {
	edge, isWindowReduced := state.SendWindow-state.PendingByteCount, state.SendWindow < largestWindow-largestWindow/8
	if !progress.hasStalled {
		*progress = flushProgress{hasStalled: isWindowReduced && elapsed >= minStallTime, firstEdge: edge, edge: edge}
	} else if edge > progress.edge {
		progress.edge, progress.lastAdvanceTime = edge, elapsed
	}
	switch {
	case state.PendingByteCount > 0:
		return false
	case isWindowReduced:
		return elapsed >= progress.lastAdvanceTime+windowStallTimeout
	case progress.edge == progress.firstEdge:
		return true
	}
	// The window regains its size before the buffer is empty, so the rest is extrapolated.
	bytesPerSecond := float64(progress.edge-progress.firstEdge) / progress.lastAdvanceTime.Seconds()
	return bytesPerSecond*elapsed.Seconds() >= float64(min(state.AcknowledgedByteCount, maxReceiveBufferSize))
}

// recordSendWindow must be called from the goroutine that writes.
func (socket *Socket) recordSendWindow() (state underlay.TCPState, largestWindow int) {
	state = underlay.GetTCPState(socket.tcp)
	socket.largestSendWindow = max(socket.largestSendWindow, state.SendWindow)
	return state, socket.largestSendWindow
}
