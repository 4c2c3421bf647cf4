package probe

import (
	"context"
	"net/netip"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/probe/serverlatency"
	"homeport/core/internal/strategy"
	"homeport/core/internal/underlay"
)

const (
	routeDirect = "direct"
	routeTunnel = "tunnel"
)

// route is the way by which a probe's connections and lookups leave the device.
type route struct {
	dialer      outbound.Dialer
	exchangeDNS dns.ExchangeFunc
}

// openRoute returns a route that lasts until ctx ends. The tunnel route never
// falls back to the direct one.
func (run *run) openRoute(ctx context.Context, name string) (route, error) {
	switch name {
	case routeDirect:
		return run.openDirectRoute(ctx, run.network.ExchangeDNS, run.network.ResolveHost), nil
	case routeTunnel:
		tunnel := run.getTunnel()
		if tunnel == nil {
			return route{}, errTunnelUnavailable
		}
		go run.abortWithTunnel(ctx, tunnel)
		return route{tunnel.Dialer, tunnel.ExchangeDNS}, nil
	default:
		return route{}, errInvalidRequest
	}
}

func (run *run) openDirectRoute(ctx context.Context, exchangeDNS dns.ExchangeFunc, resolveHost underlay.ResolveFunc) route {
	direct := run.network.NewDirectWithResolver(resolveHost)
	context.AfterFunc(ctx, func() { direct.Close() })
	return route{direct, exchangeDNS}
}

func (run *run) abortWithTunnel(ctx context.Context, tunnel *Tunnel) {
	select {
	case <-tunnel.Done:
		run.abort(errNetworkChanged)
	case <-ctx.Done():
	}
}

// openServer reuses the login of the connected SSH server, because providers
// lock accounts for simultaneous logins.
func (run *run) openServer(candidate strategy.Candidate) (serverlatency.Proxy, error) {
	if tunnel := run.getTunnel(); tunnel != nil && isSameSSHLogin(tunnel.Server, candidate.Server) {
		return sharedLogin{tunnel.Dialer}, nil
	}
	return proxy.NewWithDialer(candidate.Server, candidate.Dialer)
}

func isSameSSHLogin(left, right contract.Server) bool {
	return left.Protocol == "ssh" && right.Protocol == "ssh" &&
		left.Host == right.Host && left.Port == right.Port &&
		left.Network == right.Network && left.HostHeader == right.HostHeader && left.Path == right.Path && left.Headers == right.Headers &&
		left.HTTPProxyHost == right.HTTPProxyHost && left.HTTPProxyPort == right.HTTPProxyPort &&
		left.HTTPProxyUser == right.HTTPProxyUser && left.HTTPProxyPassword == right.HTTPProxyPassword &&
		left.Security == right.Security && left.SNI == right.SNI &&
		left.User == right.User && left.Password == right.Password &&
		left.PrivateKey == right.PrivateKey && left.PrivateKeyPassphrase == right.PrivateKeyPassphrase
}

// sharedLogin is the session's outbound, which a probe must not close.
type sharedLogin struct {
	outbound.Dialer
}

func (sharedLogin) Connect(context.Context) error { return nil }

func (sharedLogin) ListenUDP(context.Context, netip.AddrPort) (outbound.PacketConn, error) {
	return nil, outbound.ErrUDPRefused
}

func (sharedLogin) GetRoundTripTime() time.Duration { return 0 }

func (sharedLogin) Close() error { return nil }

func (sharedLogin) ClassifyFailure(error) *contract.Failure {
	return &contract.Failure{Code: contract.FailureConnectionLost, Stage: contract.StageTraffic}
}
