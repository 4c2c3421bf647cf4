// Package serverlatency measures the latency of many servers at once, as fast
// as the link allows without queueing.
package serverlatency

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/health"
	"homeport/core/internal/panics"
	"homeport/core/internal/strategy"
)

const (
	// maxConcurrentCount bounds memory and sockets. The pacer bounds the link's load.
	maxConcurrentCount = 256
	maxAttemptCount    = 2
)

// Proxy is the part of outbound.Proxy that a measurement uses.
type Proxy interface {
	health.Proxy
	Connect(ctx context.Context) error
}

// Options configures a pass.
type Options struct {
	Resolvers         []contract.Resolver
	ProbeHosts        []contract.ProbeHost
	Searcher          *strategy.Searcher
	Strategy          contract.StrategySetting
	OpenServer        func(candidate strategy.Candidate) (Proxy, error)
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
	loginLimits  loginLimits

	mutex sync.Mutex
	// deferredServers answered, and then failed while the link was congested.
	deferredServers []contract.Server
}

// MeasureServers returns nil once every server has a result. When the network
// itself stops answering it returns ErrNetworkLost, and the servers that were
// affected have no result.
func MeasureServers(ctx context.Context, servers []contract.Server, options Options) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	fastPass := newPass(options)
	go fastPass.pacer.monitorLink(ctx)
	if err := fastPass.reportServers(ctx, servers); err != nil {
		return err
	}
	// A link with a short queue drops handshakes before the monitor sees a delay,
	// so the fast pass can overload it. Without a monitor, a pass stays at minRate.
	return newPass(options).reportServers(ctx, fastPass.deferredServers)
}

func newPass(options Options) *pass {
	connectivity := &connectivity{exchangeSystemDNS: options.ExchangeSystemDNS}
	return &pass{Options: options, pacer: newPacer(connectivity.recordAnswer), connectivity: connectivity}
}

func (pass *pass) reportServers(ctx context.Context, servers []contract.Server) error {
	pass.loginLimits = newLoginLimits(servers)
	measurements, groupCtx := errgroup.WithContext(ctx)
	measurements.SetLimit(maxConcurrentCount)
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

// reportServer measures once more, or defers server, when congestion or a short
// outage may have spoiled the first attempt.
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
		mayRetry := !isConclusive && !isFailedSSHLogin(server, result) && pass.pacer.wasCongestedSince(startTime)
		if mayRetry && !isSilent(result) {
			pass.deferServer(server)
			return nil
		}
		if !mayRetry || attempt == maxAttemptCount {
			pass.OnResult(result)
			return nil
		}
	}
}

func (pass *pass) deferServer(server contract.Server) {
	pass.mutex.Lock()
	defer pass.mutex.Unlock()
	pass.deferredServers = append(pass.deferredServers, server)
}

// isSilent reports whether nothing answered, so that a retry does not load the link.
func isSilent(result Result) bool {
	return result.Failure != nil && (result.Failure.Stage == contract.StageName || result.Failure.Stage == contract.StagePort)
}

// isFailedSSHLogin rules out a retry, since servers ban clients for failed logins.
func isFailedSSHLogin(server contract.Server, result Result) bool {
	return server.Protocol == "ssh" && result.Failure != nil && result.Failure.Stage == contract.StageLogin
}
