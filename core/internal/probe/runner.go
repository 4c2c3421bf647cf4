// Package probe runs the diagnostic probes. src/types/probes.ts declares their
// messages, and docs/tools.md describes how each one measures.
package probe

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
	"homeport/core/internal/strategy"
	"homeport/core/internal/underlay"
)

// probeTimeout bounds one request of a probe, not the whole run.
const probeTimeout = 5 * time.Second

// Tunnel is the verified tunnel of the running session.
type Tunnel struct {
	Server contract.Server
	Dialer outbound.Dialer
	// IPTunnel is nil unless the server carries pings.
	IPTunnel outbound.IPTunnel
	// ExchangeDNS queries the tunnel DNS and bypasses the cache.
	ExchangeDNS dns.ExchangeFunc
	// Done is closed when Dialer is replaced or stopped. It may be nil.
	Done <-chan struct{}
}

// Runner starts and cancels probes. It is safe for concurrent use.
type Runner struct {
	// GetRoutes must be set before a routeCheck starts.
	GetRoutes func() policy.Routes
	// GetControlDNS returns nil unless Control runs. It must be set before any probe starts.
	GetControlDNS func() dns.ExchangeFunc

	platform  contract.Platform
	network   *underlay.Network
	searcher  *strategy.Searcher
	emitEvent func(event any)
	getTunnel func() *Tunnel

	// runs maps a probe id to its *run.
	runs sync.Map
}

type handler func(ctx context.Context, run *run, requestJSON []byte) (any, error)

var handlers = map[string]handler{
	"ping":          newHandler(runPing),
	"traceroute":    newHandler(runTraceroute),
	"dnsLookup":     newHandler(runDNSLookup),
	"dnsBenchmark":  newHandler(runDNSBenchmark),
	"sslCheck":      newHandler(runSSLCheck),
	"speedTest":     newHandler(runSpeedTest),
	"dnsCheck":      newHandler(runDNSCheck),
	"latencyCheck":  newHandler(runLatencyCheck),
	"serverLatency": newHandler(runServerLatency),
	"routeCheck":    newHandler(runRouteCheck),
	"directRequest": newHandler(runDirectRequest),
}

func newHandler[Request, Result any](runProbe func(context.Context, *run, Request) (Result, error)) handler {
	return func(ctx context.Context, run *run, requestJSON []byte) (any, error) {
		var request Request
		if json.Unmarshal(requestJSON, &request) != nil {
			return nil, errInvalidRequest
		}
		return runProbe(ctx, run, request)
	}
}

// NewRunner returns a Runner that passes each event, ready for json.Marshal, to
// emitEvent from any goroutine. getTunnel returns nil unless a tunnel is verified.
func NewRunner(platform contract.Platform, network *underlay.Network, searcher *strategy.Searcher, emitEvent func(event any), getTunnel func() *Tunnel) *Runner {
	return &Runner{platform: platform, network: network, searcher: searcher, emitEvent: emitEvent, getTunnel: getTunnel}
}

// Start runs a probe in the background. Its samples are followed by exactly one
// probeResult or probeError event. The id of a running probe is ignored.
func (runner *Runner) Start(probeID, requestJSON string) {
	ctx, release := runner.network.WithNetworkChange(context.Background())
	ctx, abort := context.WithCancelCause(ctx)
	run := &run{Runner: runner, id: probeID, abort: abort}
	if _, isDuplicate := runner.runs.LoadOrStore(probeID, run); isDuplicate {
		release()
		return
	}
	// An abort is reported at once, while the probe is still releasing its sockets.
	context.AfterFunc(ctx, func() { run.emitOutcome(nil, context.Cause(ctx)) })
	go func() {
		defer release()
		var result any
		err := panics.Catch(func() (err error) {
			result, err = run.handleRequest(ctx, []byte(requestJSON))
			return err
		})
		if ctx.Err() == nil {
			run.emitOutcome(result, err)
		}
	}()
}

// Cancel ends a running probe with the code "cancelled".
func (runner *Runner) Cancel(probeID string) {
	if running, isFound := runner.runs.Load(probeID); isFound {
		running.(*run).abort(errCancelled)
	}
}
