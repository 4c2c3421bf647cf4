package probe

import (
	"context"
	"net/netip"
	"slices"

	"homeport/core/internal/probe/icmp"
	"homeport/core/internal/underlay"
)

// echoTarget is the destination of a ping, with the route to it.
type echoTarget struct {
	address  netip.Addr
	route    string
	sendEcho func(ctx context.Context) icmp.Reply
	close    func()
}

// openEchoTarget leaves the tunnel route only for a host that a home-only server
// does not cover, as the pings of apps do.
func (run *run) openEchoTarget(ctx context.Context, host, route string) (echoTarget, error) {
	if route != routeTunnel {
		return run.openDirectEchoTarget(ctx, host)
	}
	tunnel := run.getTunnel()
	if tunnel == nil || tunnel.IPTunnel == nil {
		return echoTarget{}, errTunnelUnavailable
	}
	lookupCtx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	addresses, err := underlay.LookupHost(lookupCtx, tunnel.ExchangeDNS, host)
	routableIndex := slices.IndexFunc(addresses, tunnel.IPTunnel.HasRoute)
	if routableIndex < 0 && tunnel.Server.GetHomeRanges() != nil {
		return run.openDirectEchoTarget(ctx, host)
	}
	if err != nil {
		return echoTarget{}, err
	}
	go run.abortWithTunnel(ctx, tunnel)
	socket := icmp.TunnelSocket{Tunnel: tunnel.IPTunnel, Destination: addresses[max(routableIndex, 0)]}
	return echoTarget{socket.Destination, routeTunnel, socket.SendEcho, func() {}}, nil
}

func (run *run) openDirectEchoTarget(ctx context.Context, host string) (echoTarget, error) {
	socket, address, err := run.openICMPSocket(ctx, host)
	sendEcho := func(ctx context.Context) icmp.Reply { return socket.SendEcho(ctx, icmp.DefaultTTL) }
	return echoTarget{address, routeDirect, sendEcho, func() { socket.Close() }}, err
}
