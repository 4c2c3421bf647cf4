package serverlatency

import (
	"context"
	"sync"
	"time"
)

const (
	// minWindowSize verifications fill a link of about 1 Mbit/s.
	minWindowSize = 20
	// windowGrowthRate is added for each second since the last sign of a queue.
	windowGrowthRate = 20
	// answerDelay is how long a verification counts without an answer from its server.
	answerDelay        = 400 * time.Millisecond
	windowPollInterval = 20 * time.Millisecond
)

type verification struct {
	startTime   time.Time
	hasAnswered func() bool
}

// window limits the verifications that load a link with a queue. A short queue
// drops handshakes without ever delaying the monitored flow by maxQueueDelay, and
// each stalled handshake causes further probes and a search. The zero value is ready
// and safe for concurrent use.
type window struct {
	// pending is a set of *verification.
	pending sync.Map

	mutex         sync.Mutex
	lastQueueTime time.Time
}

func (window *window) addVerification(hasAnswered func() bool) (remove func()) {
	added := &verification{time.Now(), hasAnswered}
	window.pending.Store(added, true)
	return func() { window.pending.Delete(added) }
}

func (window *window) recordQueue() {
	window.mutex.Lock()
	defer window.mutex.Unlock()
	window.lastQueueTime = time.Now()
}

// waitForCapacity also returns when ctx ends.
func (window *window) waitForCapacity(ctx context.Context) {
	for ctx.Err() == nil && float64(window.countLoad()) >= window.getSize() {
		waitForDuration(ctx, windowPollInterval)
	}
}

func (window *window) getSize() float64 {
	window.mutex.Lock()
	defer window.mutex.Unlock()
	return minWindowSize + windowGrowthRate*time.Since(window.lastQueueTime).Seconds()
}

func (window *window) countLoad() (count int) {
	for key := range window.pending.Range {
		if started := key.(*verification); time.Since(started.startTime) < answerDelay || started.hasAnswered() {
			count++
		}
	}
	return count
}
