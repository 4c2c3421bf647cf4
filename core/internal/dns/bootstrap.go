package dns

import (
	"cmp"
	"context"
	"net"
	"net/netip"
	"net/url"

	wire "github.com/miekg/dns"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

// NewBootstrapExchange queries the DoH resolvers among resolvers on the
// underlying network, and omits those that cannot be dialed by IP address. Its
// connections close with lifetime.
func NewBootstrapExchange(lifetime context.Context, network *underlay.Network, resolvers []contract.Resolver) ExchangeFunc {
	dialer := network.NewDirect()
	context.AfterFunc(lifetime, func() { dialer.Close() })
	var members []ExchangeFunc
	for _, resolver := range listBootstrapResolvers(resolvers) {
		members = append(members, newPersistentExchange(lifetime, newDoHDialFunc(dialer, resolver)))
	}
	return newFailoverExchange(members)
}

// listBootstrapResolvers repeats each resolver with its address as the URL's
// host, which sends no SNI, because filters block the names of DoH providers too.
func listBootstrapResolvers(resolvers []contract.Resolver) []contract.Resolver {
	var withName, withoutName []contract.Resolver
	for _, resolver := range resolvers {
		endpoint, err := url.Parse(resolver.DoHURL)
		if err != nil || resolver.DoHURL == "" {
			continue
		}
		if _, err := netip.ParseAddr(endpoint.Hostname()); err == nil {
			withoutName = append(withoutName, resolver)
		} else if addresses := parseAddresses(resolver); len(addresses) > 0 {
			endpoint.Host = net.JoinHostPort(addresses[0].Addr().String(), cmp.Or(endpoint.Port(), "443"))
			withName, withoutName = append(withName, resolver), append(withoutName, contract.Resolver{DoHURL: endpoint.String()})
		}
	}
	return append(withName, withoutName...)
}

// IsLocalName reports whether only the network's own resolver may be asked for host.
func IsLocalName(host string, searchDomains []string) bool {
	return isLocalQuestion(wire.Question{Name: wire.CanonicalName(host)}, searchDomains)
}
