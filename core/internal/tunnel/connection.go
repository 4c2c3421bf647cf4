package tunnel

import (
	"context"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/health"
	"homeport/core/internal/outbound"
	"homeport/core/internal/relay"
	"homeport/core/internal/strategy"
)

const (
	// attemptTimeout lets the app name every cause within 10 seconds.
	attemptTimeout = 9 * time.Second
	// lookupReplayLimit is the size of the queries that may be sent again after a stale pooled connection.
	lookupReplayLimit = 16 << 10
)

// connection is one outbound to one server. Each attempt has its own, because
// a multiplexed transport can stay blocked on an unresponsive socket.
type connection struct {
	server  contract.Server
	monitor *health.Monitor
	ctx     context.Context
	cancel  context.CancelFunc
	// loginPermit is set for the candidates of a race.
	loginPermit *outbound.LoginPermit
	// confirmsSilence is true for the attempt that follows an unanswered health check.
	confirmsSilence bool
	// candidate is the way in which proxy reaches server.
	candidate strategy.Candidate
	searchState

	// These fields are unset when the outbound could not be created.
	proxy       outbound.Proxy
	upstream    *relay.Upstream
	verifier    health.Verifier
	exchangeDNS dns.ExchangeFunc
	families    [2]*addressFamily

	// result is that of the last verification.
	result           health.Result
	advancesBackoff  bool
	isVerified       bool
	hasBeenConnected bool
	drainTimer       timer
}

func (t *Tunnel) newConnection(server contract.Server) *connection {
	opened := &connection{server: server}
	opened.ctx, opened.cancel = context.WithCancel(context.Background())
	opened.monitor = health.NewMonitor(t.config.Clock, health.Listener{
		OnResponseTimeout: func() { t.sendEvent(responseTimedOut{opened}) },
		OnTraffic:         func() { t.sendEvent(trafficObserved{}) },
	})
	return opened
}

// createProxy takes the connection with which the search for c began as first.
func (t *Tunnel) createProxy(c, first *connection, candidate strategy.Candidate) error {
	c.candidate = candidate
	proxy, err := t.config.NewProxy(candidate.Server, candidate.Dialer)
	if err != nil {
		return err
	}
	lookupContext := outbound.WithResolverDial(outbound.WithReplayLimit(c.ctx, lookupReplayLimit))
	client := dns.NewClient(lookupContext, proxy, c.server.GetResolvers(t.profile.Resolvers))
	c.proxy, c.upstream, c.exchangeDNS = proxy, relay.NewUpstream(c.monitor.Observe(proxy)), c.monitor.ObserveLookups(client.Exchange)
	c.verifier = health.Verifier{
		Clock:      t.config.Clock,
		Proxy:      proxy,
		ProbeHosts: contract.GetProbeHosts(t.profile.ProbeHosts),
		DNS:        client,
		Monitor:    c.monitor,
		IsHomeOnly: c.server.GetHomeRanges() != nil,
	}
	c.upstream.IPTunnel, _ = proxy.(outbound.IPTunnel)
	t.limitLogins(c, first)
	t.initializeFamilies(c)
	return nil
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

// isServerAuthenticated is the only sign of an answer over QUIC and WireGuard.
func (c *connection) isServerAuthenticated() bool {
	return c.candidate.Dialer.GetProgress().IsAuthenticated
}

func (c *connection) close() {
	c.cancel()
	c.drainTimer.stop()
	if c.winner != nil {
		c.winner.close()
	}
	if c.upstream != nil {
		c.upstream.Close()
	}
}

func closeConnections(connections []*connection) {
	for _, open := range connections {
		open.close()
	}
}

func removeConnection(connections []*connection, removed *connection) []*connection {
	return slices.DeleteFunc(connections, func(candidate *connection) bool { return candidate == removed })
}
