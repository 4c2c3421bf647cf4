package serverconn

import (
	"sync/atomic"
	"time"
)

// InteractionRecorder is a connection that delays its reads during a bulk download.
type InteractionRecorder interface {
	// RecordInteraction reports an upload or a datagram of any flow on the connection.
	// It ends a running delay, prevents others for a time, and does not block.
	RecordInteraction()
}

// InteractionClock is the InteractionRecorder of one connection, which can have
// several sockets. It is safe for concurrent use.
type InteractionClock struct {
	startTime           time.Time
	lastInteractionTime atomic.Int64
	interactions        chan struct{}
}

// NewInteractionClock counts its creation as an interaction.
func NewInteractionClock() *InteractionClock {
	return &InteractionClock{startTime: time.Now(), interactions: make(chan struct{}, 1)}
}

// RecordInteraction implements InteractionRecorder.
func (clock *InteractionClock) RecordInteraction() {
	clock.lastInteractionTime.Store(int64(clock.getElapsedTime()))
	select {
	case clock.interactions <- struct{}{}:
	default:
	}
}

func (clock *InteractionClock) getElapsedTime() time.Duration {
	return time.Since(clock.startTime)
}

func (clock *InteractionClock) waitForInteraction(timeout time.Duration) {
	select {
	case <-time.After(timeout):
	case <-clock.interactions:
	}
}
