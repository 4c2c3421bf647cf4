package dns

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const defaultPort = 53

// parseAddresses omits entries that are not an IP address with an optional port.
func parseAddresses(resolver contract.Resolver) []netip.AddrPort {
	var addresses []netip.AddrPort
	for _, text := range resolver.Addresses {
		if address, err := netip.ParseAddr(text); err == nil {
			addresses = append(addresses, netip.AddrPortFrom(address, defaultPort))
		} else if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
			addresses = append(addresses, addressWithPort)
		}
	}
	return addresses
}

// listEndpoints returns every way to reach resolvers through dialer. The
// resolvers alternate, so that the second attempt goes to another provider.
func listEndpoints(dialer outbound.Dialer, resolvers []contract.Resolver) []dialFunc {
	var rounds [][]dialFunc
	for _, resolver := range resolvers {
		for index, dial := range listResolverEndpoints(dialer, resolver) {
			if index == len(rounds) {
				rounds = append(rounds, nil)
			}
			rounds[index] = append(rounds[index], dial)
		}
	}
	return slices.Concat(rounds...)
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
