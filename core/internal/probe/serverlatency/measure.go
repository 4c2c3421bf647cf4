package serverlatency

import (
	"context"
	"errors"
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
	roundTripCount       = 2
)

type outcome struct {
	latencyMs *float64
	failure   *contract.Failure
	// canRetry means that the attempt timed out, which congestion could explain.
	canRetry bool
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

func (pass *pass) measureServer(ctx context.Context, server contract.Server) outcome {
	if ctx.Err() != nil {
		return outcome{}
	}
	proxy, err := pass.OpenServer(server)
	if err != nil {
		failure := &contract.Failure{Code: contract.FailureInvalidConfiguration}
		errors.As(err, &failure)
		return outcome{failure: failure}
	}
	startTime := time.Now()
	probe, err := pass.openProbeFlow(ctx, proxy)
	if err != nil {
		defer proxy.Close()
		failure := proxy.ExplainFailure(err)
		// Servers ban clients for repeated SSH logins.
		isSSHLogin := server.Protocol == "ssh" && failure.Stage == contract.StageLogin
		return outcome{failure: failure, canRetry: time.Since(startTime) >= stepTimeout && !isSSHLogin}
	}
	pass.connectivity.recordAnswer()
	if !pass.pacer.offerFlow(probe) {
		probe.close()
	}
	return outcome{latencyMs: &probe.latencyMs}
}

// openProbeFlow takes the fastest query as the latency. The first one includes
// the handshakes, so it counts only when the resolver answers no other.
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
	if err != nil {
		return probeFlow{}, err
	}
	latencyMs := statistics.ToMilliseconds(time.Since(startTime))
	for range roundTripCount {
		sample, err := flow.MeasureRoundTrip(ctx)
		if err != nil {
			break
		}
		latencyMs = min(latencyMs, sample)
	}
	return probeFlow{proxy, flow, latencyMs}, nil
}
