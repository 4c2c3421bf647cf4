package health

import (
	"cmp"
	"context"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

const (
	// ProbeInterval separates the probes that follow the first two.
	ProbeInterval = underlay.HandshakeInterval
	// maxUnansweredProbeCount bounds the failed logins that a wrong credential causes.
	maxUnansweredProbeCount = 6
	// respondingTimeout replaces a shorter timeout once the server has relayed a
	// response. It leaves time for every path of the default tunnel DNS.
	respondingTimeout = 7500 * time.Millisecond
	// A handshake and a query, with retransmissions, fit into this many round trips.
	timeoutRoundTrips = 16
	maxTimeout        = 40 * time.Second
)

type probeFunc func(ctx context.Context) error

// fact is verified by any one of its probes.
type fact struct {
	probes       []probeFunc
	startedCount int
	pendingCount int
	isVerified   bool
	// verifiedIndex is the probe that succeeded.
	verifiedIndex int
	lastErr       error
}

func (f *fact) hasProbeToStart() bool {
	return !f.isVerified && f.startedCount < len(f.probes)
}

func (f *fact) isPending() bool {
	return !f.isVerified && f.pendingCount > 0
}

type probeResult struct {
	fact  *fact
	index int
	err   error
}

// evidence is what the probes of one verification observed.
type evidence struct {
	internet, dns      fact
	hasRelayedResponse bool
	hasForeignResponse bool
	hasClockError      bool
	// isServerSilent means that the first probe timed out before it reached the login.
	isServerSilent bool
	// serverErr is the first error that preceded the login, and firstErr the first of any kind.
	serverErr, firstErr error
}

// collectEvidence starts one probe of each fact at once and the others
// ProbeInterval apart, until no probe is left to wait for or timeout has passed.
func (v Verifier) collectEvidence(parent context.Context, e *evidence, timeout time.Duration) {
	ctx, cancel := context.WithCancel(underlay.WithPacing(parent))
	defer cancel()
	results := make(chan probeResult, len(e.internet.probes)+len(e.dns.probes))
	e.internet.startProbe(ctx, results)
	e.dns.startProbe(ctx, results)
	startTime, ticker := v.Clock.Now(), v.Clock.NewTicker(ProbeInterval)
	defer ticker.Stop()
	wasCredentialSent := false
	for !e.isComplete() {
		select {
		case result := <-results:
			e.recordResult(result)
		case <-ticker.Chan():
			if v.Clock.Since(startTime) >= v.extendTimeout(timeout, e) {
				cancel()
				e.recordTimeout(results)
				return
			}
			// Another destination cannot help before the server itself has answered.
			if next := e.getNextFact(); next != nil && (wasCredentialSent || e.firstErr != nil) {
				next.startProbe(ctx, results)
			}
			wasCredentialSent = !contract.IsServerFailure(v.Proxy.ClassifyFailure(context.DeadlineExceeded))
			if wasCredentialSent && v.isConfirmingSilence {
				timeout = min(timeout, v.Clock.Since(startTime).Truncate(ProbeInterval)+ResponseTimeout)
			}
		case <-ctx.Done():
			return
		}
	}
}

func (v Verifier) extendTimeout(timeout time.Duration, e *evidence) time.Duration {
	if e.hasRelayedResponse {
		timeout = max(timeout, respondingTimeout)
	}
	return max(timeout, min(timeoutRoundTrips*v.Proxy.GetRoundTripTime(), maxTimeout))
}

func (f *fact) startProbe(ctx context.Context, results chan<- probeResult) {
	if !f.hasProbeToStart() {
		return
	}
	index := f.startedCount
	f.startedCount++
	f.pendingCount++
	go func() {
		results <- probeResult{f, index, panics.Catch(func() error { return f.probes[index](ctx) })}
	}()
}

// getNextFact returns the fact whose probe is due, or nil.
func (e *evidence) getNextFact() *fact {
	isExhausted := e.serverErr != nil || e.internet.startedCount+e.dns.startedCount >= maxUnansweredProbeCount
	switch {
	case isExhausted && !e.hasRelayedResponse:
		return nil
	case e.internet.hasProbeToStart() && (e.internet.startedCount <= e.dns.startedCount || !e.dns.hasProbeToStart()):
		return &e.internet
	case e.dns.hasProbeToStart():
		return &e.dns
	default:
		return nil
	}
}

func (e *evidence) isComplete() bool {
	return IsTerminal(e.serverErr) || (!e.internet.isPending() && !e.dns.isPending() && e.getNextFact() == nil)
}

func (e *evidence) recordResult(result probeResult) {
	f, err := result.fact, result.err
	f.pendingCount--
	if err == nil && !f.isVerified {
		f.isVerified, f.verifiedIndex = true, result.index
	}
	f.lastErr, e.firstErr = err, cmp.Or(e.firstErr, err)
	if contract.IsServerFailure(err) {
		e.serverErr = cmp.Or(e.serverErr, err)
	}
	e.hasRelayedResponse = e.hasRelayedResponse || isRelayedResponse(err)
	e.hasForeignResponse = e.hasForeignResponse || isForeignResponse(err)
	e.hasClockError = e.hasClockError || (f == &e.internet && isOutsideValidityPeriod(err))
}

// recordTimeout takes the results of the cancelled probes, which stay counted as pending.
func (e *evidence) recordTimeout(results <-chan probeResult) {
	for range e.internet.pendingCount + e.dns.pendingCount {
		if result := <-results; result.fact == &e.internet && result.index == 0 {
			e.isServerSilent = contract.IsServerFailure(result.err)
		}
	}
}
