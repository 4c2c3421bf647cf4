package underlay

import (
	"context"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	// HandshakeInterval separates paced handshakes. Filters are reported to freeze
	// a server after more than maxBurstLength handshakes under 400 ms apart.
	HandshakeInterval = 500 * time.Millisecond
	maxBurstLength    = 3
	burstInterval     = 400 * time.Millisecond
)

type (
	pacingKey  struct{}
	standbyKey struct{}
)

// WithPacing marks the server connections that are dialed with the returned
// context as the core's own, such as those of probes and the pool. Their
// handshakes wait for HandshakeInterval. Those of an app's flow are only counted.
func WithPacing(ctx context.Context) context.Context {
	return context.WithValue(ctx, pacingKey{}, true)
}

// InheritPacing applies WithPacing to ctx if source has it, for a transport
// whose dials outlive the context of their caller.
func InheritPacing(ctx, source context.Context) context.Context {
	return context.WithValue(ctx, pacingKey{}, source.Value(pacingKey{}))
}

// WithStandby marks connections that no flow is waiting for. While flows are
// paced too, these take only the slots that flows leave unused.
func WithStandby(ctx context.Context) context.Context {
	return context.WithValue(ctx, standbyKey{}, true)
}

// handshakeTarget is what a filter counts handshakes by.
type handshakeTarget struct {
	address    netip.Addr
	serverName string
}

// pacer counts and spaces the handshakes with one handshakeTarget.
type pacer struct {
	// queue orders the waiting handshakes. Each gate admits one handshake of its
	// kind to queue, so that a probe never waits behind many of them.
	queue, flowGate, attemptGate *semaphore.Weighted

	mutex         sync.Mutex
	lastTime      time.Time
	lastPacedTime time.Time
	burstLength   int
}

func (network *Network) getPacer(target handshakeTarget) *pacer {
	created := &pacer{queue: semaphore.NewWeighted(1), flowGate: semaphore.NewWeighted(1), attemptGate: semaphore.NewWeighted(1)}
	stored, _ := network.getGeneration().pacers.LoadOrStore(target, created)
	return stored.(*pacer)
}

// countHandshake returns the position of a handshake in its burst, from 1.
func (pacer *pacer) countHandshake() int {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	if time.Since(pacer.lastTime) >= burstInterval {
		pacer.burstLength = 0
	}
	pacer.lastTime = time.Now()
	pacer.burstLength++
	return pacer.burstLength
}

// tryTakeSlot is takeSlot without waiting.
func (pacer *pacer) tryTakeSlot(interval time.Duration) bool {
	if !pacer.queue.TryAcquire(1) {
		return false
	}
	defer pacer.queue.Release(1)
	return pacer.claimSlot(interval, time.Time{}) <= 0
}

// takeUnusedSlot waits outside the queue until a slot has passed without a handshake.
func (pacer *pacer) takeUnusedSlot(ctx context.Context, interval time.Duration) error {
	for !pacer.tryTakeSlot(2 * interval) {
		select {
		case <-time.After(interval):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}

// takeSlot waits until interval has passed since the last paced handshake. For
// up to maxYieldTime, the handshakes of flows postpone it too. gate may be nil.
func (pacer *pacer) takeSlot(ctx context.Context, gate *semaphore.Weighted, interval, maxYieldTime time.Duration) error {
	if gate != nil {
		if err := gate.Acquire(ctx, 1); err != nil {
			return err
		}
		defer gate.Release(1)
	}
	yieldDeadline := time.Now().Add(maxYieldTime)
	if err := pacer.queue.Acquire(ctx, 1); err != nil {
		return err
	}
	defer pacer.queue.Release(1)
	for {
		delay := pacer.claimSlot(interval, yieldDeadline)
		if delay <= 0 {
			return nil
		}
		select {
		case <-time.After(delay):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

// claimSlot returns the time until the next slot, and takes the slot if that is not positive.
func (pacer *pacer) claimSlot(interval time.Duration, yieldDeadline time.Time) time.Duration {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	yieldDelay := min(time.Until(pacer.lastTime.Add(interval)), time.Until(yieldDeadline))
	delay := max(time.Until(pacer.lastPacedTime.Add(interval)), yieldDelay)
	if delay <= 0 {
		pacer.lastPacedTime = time.Now()
	}
	return delay
}
