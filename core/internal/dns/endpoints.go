package dns

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

// endpoint is one way to reach a resolver through a server.
type endpoint struct {
	transport string
	// resolver has at most one address.
	resolver contract.Resolver
}

type endpointKind struct {
	transport string
	isIPv6    bool
}

// listEndpointKinds lists the cheapest first, and finds early what a server passes
// when it blocks one transport or lacks one address family.
func listEndpointKinds(isIPTunnel bool) []endpointKind {
	cheapest, other := transportTCP, transportUDP
	// An IP tunnel makes a resolver that uses Nagle's algorithm wait for the phone's ACKs.
	if isIPTunnel {
		cheapest, other = other, cheapest
	}
	return []endpointKind{
		{cheapest, false}, {transportDoH, false}, {cheapest, true},
		{other, false}, {transportDoH, true}, {other, true},
	}
}

// listEndpoints returns each kind of endpoint that each of resolvers offers.
// Consecutive endpoints belong to different resolvers where possible.
func listEndpoints(resolvers []contract.Resolver, isIPTunnel bool) []endpoint {
	var endpoints []endpoint
	for round := range resolvers {
		for index, kind := range listEndpointKinds(isIPTunnel) {
			resolver := resolvers[(round+index)%len(resolvers)]
			isDoH := kind.transport == transportDoH
			addressIndex := slices.IndexFunc(resolver.Addresses, func(text string) bool {
				address := contract.ParseResolverAddress(text).Addr()
				return address.IsValid() && address.Is6() == kind.isIPv6
			})
			switch {
			case isDoH && resolver.DoHURL == "":
			case addressIndex >= 0:
				resolver.Addresses = resolver.Addresses[addressIndex : addressIndex+1]
				endpoints = append(endpoints, endpoint{kind.transport, resolver})
			case isDoH && len(resolver.Addresses) == 0 && !kind.isIPv6:
				endpoints = append(endpoints, endpoint{kind.transport, resolver})
			}
		}
	}
	return endpoints
}

func (endpoint endpoint) newDialFunc(proxy outbound.Outbound) dialFunc {
	switch endpoint.transport {
	case transportDoH:
		return newDoHDialFunc(proxy, endpoint.resolver)
	case transportUDP:
		return newUDPDialFunc(proxy, contract.ParseResolverAddress(endpoint.resolver.Addresses[0]))
	default:
		return newTCPDialFunc(proxy, contract.ParseResolverAddress(endpoint.resolver.Addresses[0]))
	}
}

// isOrderedList reports whether the addresses of resolver are separate servers
// in the user's order. Those of a resolver with DoH belong to one provider.
func isOrderedList(resolver contract.Resolver) bool {
	return resolver.DoHURL == ""
}

// parseAddresses alternates IPv4 and IPv6, since either may be unavailable,
// unless the order is the user's. It omits entries that are not an IP address
// with an optional port.
func parseAddresses(resolver contract.Resolver) []netip.AddrPort {
	var addresses, ipv6 []netip.AddrPort
	for _, text := range resolver.Addresses {
		if address := contract.ParseResolverAddress(text); address.Addr().Is6() && !isOrderedList(resolver) {
			ipv6 = append(ipv6, address)
		} else if address.IsValid() {
			addresses = append(addresses, address)
		}
	}
	for index, address := range ipv6 {
		addresses = slices.Insert(addresses, min(2*index+1, len(addresses)), address)
	}
	return addresses
}
