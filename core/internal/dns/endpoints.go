package dns

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	defaultPort = 53
	// maxEndpointCount bounds the connections that one query opens to a failing
	// server. It covers two providers over both address families.
	maxEndpointCount = 4
)

// parseAddresses alternates IPv4 and IPv6, since either may be unavailable. It
// omits entries that are not an IP address with an optional port.
func parseAddresses(resolver contract.Resolver) []netip.AddrPort {
	var ipv4, ipv6 []netip.AddrPort
	for _, text := range resolver.Addresses {
		switch address := parseAddress(text); {
		case address.Addr().Is4():
			ipv4 = append(ipv4, address)
		case address.Addr().Is6():
			ipv6 = append(ipv6, address)
		}
	}
	return interleaveLists(ipv4, ipv6)
}

// parseAddress returns the zero value for invalid text.
func parseAddress(text string) netip.AddrPort {
	if address, err := netip.ParseAddr(text); err == nil {
		return netip.AddrPortFrom(address, defaultPort)
	}
	addressWithPort, _ := netip.ParseAddrPort(text)
	return addressWithPort
}

// listEndpoints returns the ways to reach resolvers through dialer, at least one
// for each. The resolvers alternate, so that the second attempt goes to another provider.
func listEndpoints(dialer outbound.Dialer, resolvers []contract.Resolver) []dialFunc {
	var lists [][]dialFunc
	for _, resolver := range resolvers {
		lists = append(lists, listResolverEndpoints(dialer, resolver))
	}
	endpoints := interleaveLists(lists...)
	return endpoints[:min(len(endpoints), max(len(resolvers), maxEndpointCount))]
}

// listResolverEndpoints never offers port 53 for a DoH resolver, because the
// tunnel has no status in which to report a downgrade.
func listResolverEndpoints(dialer outbound.Dialer, resolver contract.Resolver) []dialFunc {
	if resolver.DoHURL != "" {
		return []dialFunc{newDoHDialFunc(dialer, resolver)}
	}
	var endpoints []dialFunc
	for _, address := range parseAddresses(resolver) {
		endpoints = append(endpoints, newTCPDialFunc(dialer, address))
	}
	return endpoints
}

// interleaveLists returns the first element of each list, then the second, and so on.
func interleaveLists[T any](lists ...[]T) []T {
	var rounds [][]T
	for _, list := range lists {
		for index, element := range list {
			if index == len(rounds) {
				rounds = append(rounds, nil)
			}
			rounds[index] = append(rounds[index], element)
		}
	}
	return slices.Concat(rounds...)
}
