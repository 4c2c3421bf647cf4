// Package serverlatency measures the latency of many servers at once, as fast
// as the link allows without queueing.
package serverlatency

import (
	"context"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// maxConcurrentCount bounds memory and sockets. The pacer bounds the link's load.
const maxConcurrentCount = 256

// silenceCodes are the failures that the device's own network can cause.
var silenceCodes = []contract.FailureCode{
	contract.FailureNoNetwork,
	contract.FailureNameNotFound,
	contract.FailureTimeout,
	contract.FailureNoResponse,
	contract.FailureServerOffline,
	contract.FailureConnectionLost,
}

// Proxy is the part of outbound.Proxy that a measurement uses.
type Proxy interface {
	outbound.Dialer
	Connect(ctx context.Context) error
	ExplainFailure(cause error) *contract.Failure
	Close() error
}

// Options configures a pass.
type Options struct {
	Resolvers         []contract.Resolver
	OpenServer        func(server contract.Server) (Proxy, error)
	ExchangeSystemDNS dns.ExchangeFunc
	// OnResult is called once per server, from any goroutine.
	OnResult func(result Result)
}

// Result has either LatencyMs or Failure.
type Result struct {
	ServerID  string            `json:"serverId"`
	LatencyMs *float64          `json:"latencyMs"`
	Failure   *contract.Failure `json:"failure,omitempty"`
}

type pass struct {
	Options
	pacer        *pacer
	connectivity *connectivity
}

// MeasureServers returns nil once every server has a result. When the network
// itself stops answering it returns ErrNetworkLost, and the servers that were
// affected have no result.
func MeasureServers(ctx context.Context, servers []contract.Server, options Options) error {
	measurements, groupCtx := errgroup.WithContext(ctx)
	measurements.SetLimit(maxConcurrentCount)
	connectivity := &connectivity{exchangeSystemDNS: options.ExchangeSystemDNS}
	pass := pass{options, newPacer(connectivity.recordAnswer), connectivity}
	go pass.pacer.monitorLink(groupCtx)
	for _, server := range servers {
		if groupCtx.Err() != nil {
			break
		}
		measurements.Go(func() error {
			return panics.Catch(func() error { return pass.reportServer(groupCtx, server) })
		})
	}
	if err := measurements.Wait(); err != nil {
		return err
	}
	return ctx.Err()
}

func (pass *pass) reportServer(ctx context.Context, server contract.Server) error {
	pass.pacer.waitForTurn(ctx)
	startTime := time.Now()
	outcome := pass.measureServer(ctx, server)
	if outcome.canRetry && pass.pacer.wasCongestedSince(startTime) {
		pass.pacer.waitForTurn(ctx)
		outcome = pass.measureServer(ctx, server)
	}
	if outcome.failure != nil && slices.Contains(silenceCodes, outcome.failure.Code) {
		if err := pass.connectivity.confirmNetwork(ctx); err != nil {
			return err
		}
	}
	if ctx.Err() == nil {
		pass.OnResult(Result{server.ID, outcome.latencyMs, outcome.failure})
	}
	return nil
}
