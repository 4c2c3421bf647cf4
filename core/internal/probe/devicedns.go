package probe

import (
	"context"
	"net/netip"

	"homeport/core/internal/dns"
	"homeport/core/internal/underlay"
)

// getDeviceDNS returns the resolver that apps use outside a tunnel: that of
// Control while it runs, and otherwise that of the network.
func (run *run) getDeviceDNS() (dns.ExchangeFunc, underlay.ResolveFunc) {
	exchange := run.GetControlDNS()
	if exchange == nil {
		return run.network.ExchangeDNS, run.network.ResolveHost
	}
	return exchange, func(ctx context.Context, host string) ([]netip.Addr, error) {
		return underlay.LookupHost(ctx, exchange, host)
	}
}

// openDeviceRoute is openRoute for the tools, whose direct route uses getDeviceDNS.
func (run *run) openDeviceRoute(ctx context.Context, name string) (route, error) {
	if name != routeDirect {
		return run.openRoute(ctx, name)
	}
	exchangeDNS, resolveHost := run.getDeviceDNS()
	return run.openDirectRoute(ctx, exchangeDNS, resolveHost), nil
}
