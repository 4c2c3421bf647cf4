package serverlatency

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/health"
	"homeport/core/internal/outbound"
	"homeport/core/internal/statistics"
	"homeport/core/internal/strategy"
	"homeport/core/internal/underlay"
)

const (
	// stepTimeout bounds the login, and then the first answer.
	stepTimeout    = 5 * time.Second
	roundTripCount = 3
)

// inconclusiveCodes are the failures that the device's own network can cause.
var inconclusiveCodes = []contract.FailureCode{
	contract.FailureNoNetwork,
	contract.FailureNameNotFound,
	contract.FailureTimeout,
	// Servers close a connection whose handshake is slow.
	contract.FailureHandshakeReset,
	contract.FailureNoResponse,
	contract.FailureServerOffline,
	contract.FailureTunnelDNSFailed,
	contract.FailureConnectionLost,
}

// probeFlow is the connection to the tunnel DNS through a verified server.
type probeFlow struct {
	// flow is nil for a home-only server, whose latency is that of its handshake.
	flow      *dns.Path
	latencyMs float64
	close     func()
}

// measureServer reports isConclusive unless the device's own network could have
// caused the failure or inflated the latency.
func (pass *pass) measureServer(ctx context.Context, server contract.Server) (result Result, isConclusive bool) {
	search := pass.Searcher.NewSearch(strategy.Request{Server: server, Setting: pass.Strategy, Resolvers: pass.Resolvers})
	permitLifetime, releasePermit := context.WithCancel(ctx)
	defer releasePermit()
	permit := pass.loginLimits.newPermit(permitLifetime, server)
	openCandidate := func(attemptCtx context.Context, candidate strategy.Candidate) (probe probeFlow, failure *contract.Failure) {
		permit.RunAttempt(attemptCtx, func() { probe, failure = pass.openProbeFlow(attemptCtx, ctx, candidate, permit) })
		return probe, failure
	}
	found := strategy.Connect(ctx, search, openCandidate, func(unused probeFlow) { unused.close() })
	if found.Failure != nil {
		return Result{ServerID: server.ID, Failure: found.Failure}, !slices.Contains(inconclusiveCodes, found.Failure.Code)
	}
	probe := found.Connection
	if probe.flow == nil {
		probe.close()
		return Result{ServerID: server.ID, LatencyMs: &probe.latencyMs}, true
	}
	isConclusive = pass.refineLatency(ctx, &probe)
	// The monitored flow stays open, so it must not hold a login that other servers wait for.
	if !isConclusive || permit != nil || !pass.pacer.offerFlow(probe) {
		probe.close()
	}
	return Result{ServerID: server.ID, LatencyMs: &probe.latencyMs}, isConclusive
}

// openProbeFlow returns a latency that includes the handshakes. ctx bounds the
// verification, and lifetime the flow.
func (pass *pass) openProbeFlow(ctx, lifetime context.Context, candidate strategy.Candidate, permit *outbound.LoginPermit) (probe probeFlow, failure *contract.Failure) {
	proxy, err := pass.OpenServer(candidate)
	if err != nil {
		failure = &contract.Failure{Code: contract.FailureInvalidConfiguration}
		errors.As(err, &failure)
		return probe, failure
	}
	permit.ApplyTo(proxy)
	defer pass.pacer.window.addVerification(func() bool {
		return candidate.Dialer.GetProgress().IsAuthenticated || proxy.GetRoundTripTime() > 0
	})()
	lifetime, cancel := context.WithCancel(underlay.WithPacing(lifetime))
	probe.close = func() {
		cancel()
		proxy.Close()
	}
	defer func() {
		if failure != nil {
			probe.close()
		}
	}()
	connectCtx, cancelConnect := context.WithTimeout(ctx, stepTimeout)
	defer cancelConnect()
	startTime := time.Now()
	if err := proxy.Connect(connectCtx); err != nil {
		return probe, proxy.ClassifyFailure(err)
	}
	if candidate.Server.GetHomeRanges() != nil {
		probe.latencyMs = statistics.ToMilliseconds(time.Since(startTime))
		return probe, nil
	}
	startTime = time.Now()
	result := health.Verifier{
		Clock:      clockwork.NewRealClock(),
		Proxy:      proxy,
		ProbeHosts: pass.ProbeHosts,
		DNS:        dns.NewClient(lifetime, proxy, candidate.Server.GetResolvers(pass.Resolvers)),
	}.Verify(ctx, stepTimeout)
	probe.flow, probe.latencyMs = result.DNSPath, statistics.ToMilliseconds(time.Since(startTime))
	return probe, result.Failure
}

// refineLatency lowers the latency to the fastest of several queries on the
// open flow. It returns false when none of them is answered.
func (pass *pass) refineLatency(ctx context.Context, probe *probeFlow) bool {
	for index := range roundTripCount {
		sample, err := probe.flow.MeasureRoundTrip(ctx)
		if err != nil {
			return index > 0
		}
		pass.connectivity.recordAnswer()
		probe.latencyMs = min(probe.latencyMs, sample)
	}
	return true
}
