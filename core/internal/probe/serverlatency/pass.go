// Package serverlatency measures the latency of many servers at once, as fast
// as the link allows without queueing.
package serverlatency

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

const (
	// maxConcurrentCount bounds memory and sockets. The pacer bounds the link's load.
	maxConcurrentCount = 256
	maxAttemptCount    = 2
)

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

// reportServer measures once more when congestion or a short outage may have
// spoiled the first attempt.
func (pass *pass) reportServer(ctx context.Context, server contract.Server) error {
	for attempt := 1; ; attempt++ {
		pass.pacer.waitForTurn(ctx)
		if ctx.Err() != nil {
			return ctx.Err()
		}
		startTime := time.Now()
		result, isConclusive := pass.measureServer(ctx, server)
		if !isConclusive {
			if err := pass.connectivity.confirmNetwork(ctx); err != nil {
				return err
			}
		}
		if isConclusive || attempt == maxAttemptCount || isFailedSSHLogin(server, result) || !pass.pacer.wasCongestedSince(startTime) {
			pass.OnResult(result)
			return nil
		}
	}
}

// isFailedSSHLogin rules out a retry, since servers ban clients for failed logins.
func isFailedSSHLogin(server contract.Server, result Result) bool {
	return server.Protocol == "ssh" && result.Failure != nil && result.Failure.Stage == contract.StageLogin
}
