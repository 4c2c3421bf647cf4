package underlay

import (
	"context"
	"net/netip"
	"time"
)

const (
	// A handshake is overdue after this time plus handshakeRoundTrips.
	handshakeStallTime  = time.Second
	handshakeRoundTrips = 4
	// maxYieldTime is the time in which flows complete a burst of their own.
	maxYieldTime = maxBurstLength * HandshakeInterval
)

// Stall describes a handshake that failed or got no answer after an earlier one
// of the same ServerDialer had succeeded.
type Stall struct {
	// IsInBurst is true when more than maxBurstLength handshakes led up to it.
	IsInBurst bool
	// ToleratedCount is the number of handshakes that succeeded that late in a burst.
	ToleratedCount int
}

// handshakeLog is guarded by the mutex of its ServerDialer.
type handshakeLog struct {
	// flowInterval is positive when the handshakes of flows are paced too.
	flowInterval time.Duration
	// pacedCount counts the handshakes of WithPacing contexts.
	pacedCount int
	// isPairAllowed lets the second paced handshake share the slot of the first.
	isPairAllowed  bool
	toleratedCount int
	// lastSuccessTime is the start time of the newest successful handshake.
	lastSuccessTime time.Time
}

// PaceFlows makes every later handshake wait for interval, those of flows included.
func (dialer *ServerDialer) PaceFlows(interval time.Duration) {
	dialer.mutex.Lock()
	defer dialer.mutex.Unlock()
	dialer.handshakes.flowInterval = interval
}

// RecordLogin notes that a protocol without TLS has authenticated the server.
func (dialer *ServerDialer) RecordLogin() {
	dialer.updateProgress(func(progress *Progress) { progress.IsAuthenticated = true })
}

// RunHandshake counts a TLS or QUIC handshake with address and serverName, and
// calls handshake when its pacing allows. handshake returns nil only after it
// has authenticated the server.
func (dialer *ServerDialer) RunHandshake(ctx context.Context, address netip.Addr, serverName string, handshake func() error) (err error) {
	pacer := dialer.network.getPacer(handshakeTarget{address.Unmap(), serverName})
	request := dialer.requestSlot(ctx, pacer)
	if request.pacedNumber == 1 {
		defer func() {
			dialer.firstErr = err
			close(dialer.firstDone)
		}()
	}
	if err := dialer.waitForSlot(ctx, pacer, request); err != nil {
		return err
	}
	startTime, isInBurst := time.Now(), pacer.countHandshake() > maxBurstLength
	reportStall := func() { dialer.reportStall(startTime, isInBurst) }
	// A false alarm costs a probe, so a working connection waits twice as long as a search.
	defer time.AfterFunc(2*dialer.recordHandshakeStart(), reportStall).Stop()
	if err = handshake(); err == nil {
		dialer.recordHandshakeSuccess(startTime, isInBurst)
	} else if ctx.Err() == nil {
		dialer.reportStall(startTime, false)
	}
	return err
}

// slotRequest determines how one handshake waits.
type slotRequest struct {
	// pacedNumber counts the handshakes of WithPacing contexts from 1. It is 0 for a flow.
	pacedNumber  int
	hasSlot      bool
	flowInterval time.Duration
}

// requestSlot lets the first two paced handshakes share a free slot, because
// they verify the server while the user waits.
func (dialer *ServerDialer) requestSlot(ctx context.Context, pacer *pacer) slotRequest {
	dialer.mutex.Lock()
	defer dialer.mutex.Unlock()
	log := &dialer.handshakes
	if ctx.Value(pacingKey{}) == nil {
		return slotRequest{hasSlot: log.flowInterval == 0, flowInterval: log.flowInterval}
	}
	if log.pacedCount++; log.pacedCount == 1 && log.flowInterval == 0 && !dialer.plan.IsSequential {
		log.isPairAllowed = pacer.tryTakeSlot(HandshakeInterval)
	}
	return slotRequest{log.pacedCount, log.isPairAllowed && log.pacedCount <= 2, log.flowInterval}
}

func (dialer *ServerDialer) waitForSlot(ctx context.Context, pacer *pacer, request slotRequest) error {
	interval := max(request.flowInterval, HandshakeInterval)
	switch {
	case request.hasSlot:
		return nil
	case request.flowInterval > 0 && ctx.Value(standbyKey{}) != nil:
		return pacer.takeUnusedSlot(ctx, interval)
	case request.pacedNumber == 0:
		return pacer.takeSlot(ctx, pacer.flowGate, request.flowInterval, 0)
	case request.pacedNumber == 1:
		defer dialer.recordQueueing()()
		return pacer.takeSlot(ctx, pacer.attemptGate, interval, 0)
	}
	if err := dialer.waitForFirstHandshake(ctx); err != nil {
		return err
	}
	if request.pacedNumber == 2 {
		return pacer.takeSlot(ctx, nil, interval, 0)
	}
	return pacer.takeSlot(ctx, nil, interval, maxYieldTime)
}

// waitForFirstHandshake shares the failure of a first paced handshake that is
// still pending, so that a blocked attempt sends no further ClientHello.
func (dialer *ServerDialer) waitForFirstHandshake(ctx context.Context) error {
	select {
	case <-dialer.firstDone:
		return nil
	default:
	}
	if dialer.GetProgress().IsAuthenticated {
		return nil
	}
	select {
	case <-dialer.firstDone:
		return dialer.firstErr
	case <-ctx.Done():
		return ctx.Err()
	}
}

// recordQueueing suspends stall detection until its result is called.
func (dialer *ServerDialer) recordQueueing() (recordEnd func()) {
	startTime := time.Now()
	dialer.updateProgress(func(progress *Progress) { progress.isQueued = true })
	return func() {
		dialer.updateProgress(func(progress *Progress) {
			progress.isQueued, progress.QueueTime = false, time.Since(startTime)
			progress.stallTime = progress.stallTime.Add(progress.QueueTime)
		})
	}
}

// recordHandshakeStart returns the time after which the handshake is overdue.
func (dialer *ServerDialer) recordHandshakeStart() (timeout time.Duration) {
	dialer.updateProgress(func(progress *Progress) {
		timeout = handshakeStallTime + handshakeRoundTrips*dialer.roundTripTime
		if progress.HasStartedHandshake {
			return
		}
		progress.HasStartedHandshake, progress.stallTime = true, time.Now().Add(timeout)
		if dialer.plan.IsSequential {
			progress.stallTime = time.Now().Add(timeout / 2)
		}
	})
	return timeout
}

func (dialer *ServerDialer) recordHandshakeSuccess(startTime time.Time, isInBurst bool) {
	dialer.updateProgress(func(progress *Progress) {
		progress.IsAuthenticated = true
		if isInBurst {
			dialer.handshakes.toleratedCount++
		}
		if startTime.After(dialer.handshakes.lastSuccessTime) {
			dialer.handshakes.lastSuccessTime = startTime
		}
	})
}

// reportStall ignores a handshake when one that began after its burst has succeeded.
func (dialer *ServerDialer) reportStall(startTime time.Time, isInBurst bool) {
	dialer.mutex.Lock()
	log := dialer.handshakes
	dialer.mutex.Unlock()
	if dialer.plan.OnStall != nil && !log.lastSuccessTime.IsZero() && log.lastSuccessTime.Before(startTime.Add(burstInterval)) {
		dialer.plan.OnStall(Stall{IsInBurst: isInBurst, ToleratedCount: log.toleratedCount})
	}
}
