package health

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/panics"
)

const (
	// CheckTimeout and SilenceTimeout add up to the time in which a silent
	// server is noticed.
	CheckTimeout = 5 * time.Second
	// A check uses up to probeCount new connections, since one can lose its SYN.
	probeCount      = 3
	probeInterval   = 1500 * time.Millisecond
	probeRetryDelay = 100 * time.Millisecond
	// A handshake and a query, with retransmissions, fit into this many round trips.
	timeoutRoundTrips = 16
	maxTimeout        = 40 * time.Second
)

// Prober verifies one outbound.
type Prober struct {
	Clock clockwork.Clock
	// Verify returns nil once a response has come back through the outbound.
	Verify func(ctx context.Context) error
	// GetRoundTripTime returns 0 unless the server is acknowledging segments.
	GetRoundTripTime func() time.Duration
}

// VerifyWithin runs Verify once. On a slow link it allows more than timeout.
func (prober Prober) VerifyWithin(parent context.Context, timeout time.Duration) error {
	ctx, cancel := prober.withAdaptiveTimeout(parent, timeout)
	defer cancel()
	err := prober.runProbe(ctx)
	if errors.Is(err, context.Canceled) && ctx.Err() != nil {
		return context.Cause(ctx)
	}
	return err
}

// CheckHealth returns an error when every probe is refused, or when neither a
// probe nor a flow of monitor gets through in time.
func (prober Prober) CheckHealth(parent context.Context, monitor *Monitor) error {
	ctx, cancel := prober.withAdaptiveTimeout(parent, CheckTimeout)
	defer cancel()
	startTime := prober.Clock.Now()
	err := prober.raceProbes(ctx)
	if duration := prober.Clock.Since(startTime); duration >= CheckTimeout && monitor.HasProgressWithin(duration) {
		return nil
	}
	return err
}

func (prober Prober) raceProbes(ctx context.Context) error {
	results := make(chan error, probeCount)
	nextProbeTimer := prober.Clock.NewTimer(0)
	defer nextProbeTimer.Stop()
	for startedCount, failedCount := 0, 0; ; {
		select {
		case <-nextProbeTimer.Chan():
			if startedCount < probeCount {
				startedCount++
				go func() { results <- prober.runProbe(ctx) }()
				nextProbeTimer.Reset(probeInterval)
			}
		case err := <-results:
			if failedCount++; ctx.Err() == nil && (err == nil || failedCount == probeCount || IsTerminal(err)) {
				return err
			}
			nextProbeTimer.Reset(probeRetryDelay)
		case <-ctx.Done():
			return context.Cause(ctx)
		}
	}
}

func (prober Prober) runProbe(ctx context.Context) error {
	return panics.Catch(func() error { return prober.Verify(ctx) })
}

// withAdaptiveTimeout cancels its context with the cause DeadlineExceeded.
func (prober Prober) withAdaptiveTimeout(parent context.Context, timeout time.Duration) (context.Context, context.CancelFunc) {
	ctx, cancel := context.WithCancelCause(parent)
	timer := prober.Clock.NewTimer(timeout)
	go panics.Run(func() {
		defer cancel(context.DeadlineExceeded)
		defer timer.Stop()
		for {
			select {
			case <-timer.Chan():
			case <-ctx.Done():
				return
			}
			extendedTimeout := min(timeoutRoundTrips*prober.GetRoundTripTime(), maxTimeout)
			if extendedTimeout <= timeout {
				return
			}
			timer.Reset(extendedTimeout - timeout)
			timeout = extendedTimeout
		}
	})
	return ctx, func() { cancel(nil) }
}
