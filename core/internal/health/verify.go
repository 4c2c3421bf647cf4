package health

import (
	"cmp"
	"context"
	"errors"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

// CheckTimeout and ResponseTimeout add up to the time in which a silent server is detected.
const CheckTimeout = 5 * time.Second

// Proxy is the part of outbound.Proxy that a Verifier uses.
type Proxy interface {
	outbound.Outbound
	ClassifyFailure(cause error) *contract.Failure
	GetRoundTripTime() time.Duration
}

// Verifier establishes three facts about one server: the login works, the
// internet is reachable through it, and the tunnel DNS answers.
type Verifier struct {
	Clock      clockwork.Clock
	Proxy      Proxy
	ProbeHosts []contract.ProbeHost
	// DNS queries through Proxy. It keeps the connection of the probe for later lookups.
	DNS *dns.Client
	// Monitor observes the flows of apps on Proxy. It is nil when there are none.
	Monitor *Monitor
	// IsHomeOnly limits the verification of an outbound.IPTunnel to its login.
	IsHomeOnly bool

	isConfirmingSilence bool
}

// Result is the outcome of a verification.
type Result struct {
	// Failure is nil when all three facts hold.
	Failure *contract.Failure
	// IsLoginVerified with a Failure means that the connection is usable, but limited.
	IsLoginVerified bool
	// DNSPath is the path of Verifier.DNS that answered, or nil.
	DNSPath *dns.Path
	// IsInternetReachable is true when a probe host answered. ReachedAddress is
	// its address, or the zero value when the server resolved its name.
	IsInternetReachable bool
	ReachedAddress      netip.Addr

	hasRelayedResponse bool
}

// Verify tests a new Proxy. On a slow link it allows more than timeout.
func (v Verifier) Verify(ctx context.Context, timeout time.Duration) Result {
	if tunnel, isIPTunnel := v.Proxy.(outbound.IPTunnel); isIPTunnel && v.IsHomeOnly {
		return v.verifyHandshake(ctx, tunnel, timeout)
	}
	startTime := v.Clock.Now()
	result, e := v.runProbes(ctx, v.DNS, timeout)
	// Only a protocol that confirms the login reports FailureServerOffline by itself.
	if !result.IsLoginVerified && (result.Failure.Code == contract.FailureServerOffline || v.hasRelayedFlow(e, startTime)) {
		return newOfflineResult()
	}
	return result
}

// ConfirmSilence is Verify for a server whose last Recheck got no response. Once
// the credential is sent, it waits only ResponseTimeout for a first response.
func (v Verifier) ConfirmSilence(ctx context.Context, timeout time.Duration) Result {
	v.isConfirmingSilence = true
	return v.Verify(ctx, timeout)
}

// Recheck tests a Proxy in use, whose last result was previous. It opens new
// flows, because a server can keep open ones after it has revoked the login.
func (v Verifier) Recheck(ctx context.Context, previous Result) Result {
	if tunnel, isIPTunnel := v.Proxy.(outbound.IPTunnel); isIPTunnel {
		return v.recheckIPTunnel(ctx, tunnel, previous)
	}
	return v.recheckWithProbes(ctx, previous)
}

func (v Verifier) recheckWithProbes(parent context.Context, previous Result) Result {
	ctx, cancel := context.WithCancel(underlay.WithPacing(parent))
	defer cancel()
	startTime := v.Clock.Now()
	result, e := v.runProbes(ctx, v.DNS.Clone(ctx), CheckTimeout)
	if result.DNSPath != nil {
		result.DNSPath.MarkPreferred()
	}
	hasInternetFlow := v.Monitor.hasInternetProgressSince(startTime)
	switch {
	case e.internet.isPending() && hasInternetFlow && e.serverErr == nil:
		// On a saturated link, the probes queue behind the flows.
		return previous
	case result.IsLoginVerified || e.serverErr != nil || e.hasForeignResponse:
		return result
	case !previous.hasRelayedResponse && !e.isServerSilent:
		// The probes failed in the same way while the server was known to work.
		return previous
	case v.hasRelayedFlow(e, startTime) && !hasInternetFlow, result.Failure.Code == contract.FailureServerOffline && !e.internet.isPending():
		return newOfflineResult()
	case e.isServerSilent:
		return Result{Failure: &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StagePort}}
	default:
		return result
	}
}

func (v Verifier) runProbes(ctx context.Context, client *dns.Client, timeout time.Duration) (Result, *evidence) {
	e, targets := &evidence{}, listProbeTargets(v.ProbeHosts)
	for _, target := range targets {
		e.internet.probes = append(e.internet.probes, func(ctx context.Context) error { return target.runHandshake(ctx, v.Proxy) })
	}
	for _, path := range client.Paths {
		e.dns.probes = append(e.dns.probes, path.Verify)
	}
	v.collectEvidence(ctx, e, timeout)
	result := Result{Failure: v.classifyEvidence(e), IsInternetReachable: e.internet.isVerified, hasRelayedResponse: e.hasRelayedResponse}
	result.IsLoginVerified = e.hasRelayedResponse && (result.Failure == nil || result.Failure.Stage == contract.StageTraffic)
	if e.internet.isVerified {
		result.ReachedAddress = targets[e.internet.verifiedIndex].address
	}
	if e.dns.isVerified {
		result.DNSPath = v.DNS.Paths[e.dns.verifiedIndex]
	}
	return result, e
}

// classifyEvidence returns the cause of the first missing fact, or nil.
func (v Verifier) classifyEvidence(e *evidence) *contract.Failure {
	switch {
	case e.internet.isVerified && e.dns.isVerified:
		return nil
	case errors.Is(e.firstErr, panics.ErrRecovered):
		return &contract.Failure{Code: contract.FailureInternalError}
	case !e.hasRelayedResponse:
		return v.Proxy.ClassifyFailure(cmp.Or(e.serverErr, e.firstErr, context.DeadlineExceeded))
	case e.internet.isVerified:
		return v.classifyFact(e.dns, contract.FailureTunnelDNSFailed)
	case e.hasClockError:
		return v.classifyFact(e.internet, contract.FailureClockIncorrect)
	default:
		return v.classifyFact(e.internet, contract.FailureServerOffline)
	}
}

// classifyFact returns code, unless the probes of missing no longer reached the server.
func (v Verifier) classifyFact(missing fact, code contract.FailureCode) *contract.Failure {
	if contract.IsServerFailure(missing.lastErr) {
		return v.Proxy.ClassifyFailure(missing.lastErr)
	}
	return &contract.Failure{Code: code, Stage: contract.StageTraffic}
}

// hasRelayedFlow reports whether the traffic of an app proves the login, as it
// does on a home server without internet access.
func (v Verifier) hasRelayedFlow(e *evidence, startTime time.Time) bool {
	return v.Monitor != nil && e.serverErr == nil && !e.hasForeignResponse && v.Monitor.HasProgressWithin(v.Clock.Since(startTime))
}

func newOfflineResult() Result {
	return Result{Failure: &contract.Failure{Code: contract.FailureServerOffline, Stage: contract.StageTraffic}, IsLoginVerified: true}
}
