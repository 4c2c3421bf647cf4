package serverlatency

import (
	"context"
	"errors"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/statistics"
)

const (
	// stepTimeout bounds the login, and then the first answer.
	stepTimeout = 5 * time.Second
	// resolverAttemptDelay is long, since each further attempt costs a handshake.
	resolverAttemptDelay = 2 * time.Second
	roundTripCount       = 3
)

// silenceCodes are the failures that the device's own network can cause.
var silenceCodes = []contract.FailureCode{
	contract.FailureNoNetwork,
	contract.FailureNameNotFound,
	contract.FailureTimeout,
	contract.FailureNoResponse,
	contract.FailureServerOffline,
	contract.FailureConnectionLost,
}

// probeFlow is a verified flow and the proxy that carries it.
type probeFlow struct {
	proxy     Proxy
	flow      *dns.Flow
	latencyMs float64
}

func (probe probeFlow) close() {
	probe.flow.Close()
	probe.proxy.Close()
}

// measureServer reports isConclusive unless the device's own network could have
// caused the failure or inflated the latency.
func (pass *pass) measureServer(ctx context.Context, server contract.Server) (result Result, isConclusive bool) {
	proxy, err := pass.OpenServer(server)
	if err != nil {
		failure := &contract.Failure{Code: contract.FailureInvalidConfiguration}
		errors.As(err, &failure)
		return Result{ServerID: server.ID, Failure: failure}, true
	}
	probe, err := pass.openProbeFlow(ctx, proxy)
	if err != nil {
		defer proxy.Close()
		failure := proxy.ExplainFailure(err)
		return Result{ServerID: server.ID, Failure: failure}, !slices.Contains(silenceCodes, failure.Code)
	}
	isConclusive = pass.refineLatency(ctx, &probe)
	if !isConclusive || !pass.pacer.offerFlow(probe) {
		probe.close()
	}
	return Result{ServerID: server.ID, LatencyMs: &probe.latencyMs}, isConclusive
}

// openProbeFlow returns a latency that includes the handshakes.
func (pass *pass) openProbeFlow(ctx context.Context, proxy Proxy) (probeFlow, error) {
	connectCtx, cancelConnect := context.WithTimeout(ctx, stepTimeout)
	defer cancelConnect()
	if err := proxy.Connect(connectCtx); err != nil {
		return probeFlow{}, err
	}
	openCtx, cancelOpen := context.WithTimeout(ctx, stepTimeout)
	defer cancelOpen()
	startTime := time.Now()
	flow, err := dns.OpenFlow(openCtx, proxy, pass.Resolvers, resolverAttemptDelay)
	return probeFlow{proxy, flow, statistics.ToMilliseconds(time.Since(startTime))}, err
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
