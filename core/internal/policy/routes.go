package policy

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
)

// Routes chooses the route of a destination in the tunnel, from the routing
// rules, LAN bypass and the ranges of a home-only server. It is immutable, and
// the zero value sends everything through the server.
type Routes struct {
	rules        routing.Rules
	hasLANBypass bool
	// homeRanges is nil unless the server is home-only.
	homeRanges []netip.Prefix
	// hasHomeResolver is true when the server's own tunnel DNS is inside homeRanges.
	hasHomeResolver bool
}

// NewRoutes returns the routes of a tunnel through server.
func NewRoutes(rules routing.Rules, server contract.Server, hasLANBypass bool) Routes {
	routes := Routes{rules: rules.SelectProvider(server.SubscriptionID), hasLANBypass: hasLANBypass, homeRanges: server.GetHomeRanges()}
	for _, resolver := range server.GetResolvers(nil) {
		routes.hasHomeResolver = slices.ContainsFunc(resolver.Addresses, func(address string) bool {
			return containsAddress(routes.homeRanges, contract.ParseResolverAddress(address).Addr())
		})
	}
	return routes
}

// DecideFlow returns the route of a flow. hostname is empty when it is unknown.
func (routes Routes) DecideFlow(hostname string, destination netip.AddrPort) routing.Decision {
	address := destination.Addr()
	decision := routes.rules.Match(hostname, address)
	if decision.Route == routing.RouteDirect && isDNSPort(destination.Port()) {
		// A resolver that is reached directly would receive every name that the app looks up.
		decision = routing.DefaultDecision
	}
	switch {
	case decision.Source == routing.SourceUser:
		return decision
	case containsAddress(routes.homeRanges, address):
		return routing.Decision{Route: routing.RouteServer, Source: routing.SourceHomeServer}
	case routes.homeRanges != nil:
		return routing.Decision{Route: routing.RouteDirect, Source: routing.SourceHomeServer}
	case routes.hasLANBypass && containsAddress(lanPrefixes, address):
		return routing.Decision{Route: routing.RouteDirect, Source: routing.SourceLANBypass}
	default:
		return decision
	}
}

// DecideLookup returns the route of a DNS query. RouteDirect means the network's resolver.
func (routes Routes) DecideLookup(hostname string) routing.Decision {
	decision := routes.rules.Match(hostname, netip.Addr{})
	if routes.homeRanges != nil && !routes.hasHomeResolver && decision.Source != routing.SourceUser {
		return routing.Decision{Route: routing.RouteDirect, Source: routing.SourceHomeServer}
	}
	return decision
}

func isDNSPort(port uint16) bool {
	return port == DNSPort || port == dnsOverTLSPort
}
