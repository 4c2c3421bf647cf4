package dns

import (
	"context"
	"net/netip"
	"net/url"

	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

// newHostResolver resolves the hostnames that an outbound.IPTunnel dials, inside that tunnel.
func (client *Client) newHostResolver(lifetime context.Context) outbound.HostResolver {
	dohHostResolvers := map[string]outbound.HostResolver{}
	for _, resolver := range client.resolvers {
		if endpoint, err := url.Parse(resolver.DoHURL); err == nil && len(resolver.Addresses) == 0 {
			bootstrap := newClient(lifetime, client.proxy, resolver.BootstrapResolvers)
			dohHostResolvers[endpoint.Hostname()] = newPublicHostResolver(lifetime, bootstrap.Exchange)
		}
	}
	return func(ctx context.Context, host string) ([]netip.Addr, error) {
		if resolveHost, isDoHHost := dohHostResolvers[host]; isDoHHost {
			return resolveHost(ctx, host)
		}
		return underlay.LookupHost(ctx, client.Exchange, host)
	}
}

// newPublicHostResolver caches the answers of exchange, and sends it no local name.
func newPublicHostResolver(lifetime context.Context, exchange ExchangeFunc) outbound.HostResolver {
	forwarder := new(Forwarder)
	forwarder.UseTunnel(exchange, nil)
	context.AfterFunc(lifetime, forwarder.Close)
	resolveQuery := func(ctx context.Context, query []byte) ([]byte, error) {
		return forwarder.resolveQuery(ctx, copyWithID(query, 0))
	}
	return func(ctx context.Context, host string) ([]netip.Addr, error) {
		if IsLocalName(host, nil) {
			return nil, underlay.ErrHostNotFound
		}
		return underlay.LookupHost(ctx, resolveQuery, host)
	}
}
