package tunnel

import (
	"context"
	"errors"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/relay"
)

// attemptTimeout lets the app name every cause within 10 seconds.
const attemptTimeout = 9 * time.Second

// connection is one outbound to one server. Each attempt has its own, because
// a multiplexed transport can stay blocked on an unresponsive socket.
type connection struct {
	server    contract.Server
	resolvers []contract.Resolver
	monitor   *health.Monitor
	ctx       context.Context
	cancel    context.CancelFunc

	// proxy and upstream are nil when the outbound could not be created.
	proxy    outbound.Proxy
	upstream *relay.Upstream

	advancesBackoff  bool
	isVerified       bool
	isCheckingHealth bool
	drainTimer       timer
}

// openConnection verifies a new connection to server in the background. Unless
// that is closed first, onResult receives it with its failure, or with nil.
func (t *Tunnel) openConnection(server contract.Server, onResult func(*connection, *contract.Failure)) *connection {
	opened := &connection{server: server, resolvers: t.profile.Resolvers}
	opened.ctx, opened.cancel = context.WithCancel(context.Background())
	opened.monitor = health.NewMonitor(t.config.Clock, health.Listener{
		OnSilence: func() { t.updateIfOpen(opened, func() { t.startHealthCheck(opened) }) },
		OnTraffic: func() { t.updateIfOpen(opened, t.requestAttempt) },
	})
	err := panics.Catch(func() error { return opened.createProxy(t.config) })
	go func() {
		if err == nil {
			err = t.newProber(opened, opened.resolvers).VerifyWithin(opened.ctx, attemptTimeout)
		}
		t.updateIfOpen(opened, func() {
			opened.isVerified = err == nil
			onResult(opened, opened.explainFailure(err))
		})
	}()
	return opened
}

func (t *Tunnel) updateIfOpen(source *connection, update func()) {
	t.config.Synchronize(func() {
		if source.ctx.Err() == nil {
			update()
		}
	})
}

// newProber bypasses the monitor, so that a probe never causes another one.
func (t *Tunnel) newProber(target *connection, resolvers []contract.Resolver) health.Prober {
	return health.Prober{
		Clock:            t.config.Clock,
		GetRoundTripTime: target.proxy.GetRoundTripTime,
		Verify: func(ctx context.Context) error {
			if err := target.proxy.Connect(ctx); err != nil {
				return err
			}
			return t.config.Verify(ctx, target.proxy, resolvers)
		},
	}
}

func (c *connection) createProxy(config Config) error {
	proxy, err := config.NewProxy(c.server)
	if err == nil {
		c.proxy, c.upstream = proxy, relay.NewUpstream(c.monitor.Observe(proxy))
	}
	return err
}

func (c *connection) explainFailure(err error) *contract.Failure {
	if err == nil {
		return nil
	}
	if c.proxy != nil && !errors.Is(err, panics.ErrRecovered) {
		return c.proxy.ExplainFailure(err)
	}
	if failure, isFailure := errors.AsType[*contract.Failure](err); isFailure {
		return failure
	}
	return &contract.Failure{Code: contract.FailureInternalError}
}

func (c *connection) getBanner() string {
	if c.proxy == nil {
		return ""
	}
	return c.proxy.GetBanner()
}

// isServerReachable reports whether the server is acknowledging TCP segments.
func (c *connection) isServerReachable() bool {
	return c.proxy != nil && c.proxy.GetRoundTripTime() > 0
}

func (c *connection) close() {
	c.cancel()
	c.drainTimer.stop()
	if c.upstream != nil {
		c.upstream.Close()
	}
}
