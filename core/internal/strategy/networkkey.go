package strategy

import (
	"slices"
	"strings"

	"homeport/core/internal/contract"
)

// getNetworkKey stays the same when the phone returns to a network, unlike its ID.
// IPv6 addresses count only on a network without IPv4, because they come and go
// with router advertisements.
func getNetworkKey(network contract.Network) string {
	if network.OperatorCode != "" {
		return network.OperatorCode
	}
	var addresses, ipv6Addresses []string
	for _, address := range slices.Concat(network.Gateways, network.DNSServers) {
		if withoutZone, _, _ := strings.Cut(address, "%"); strings.Contains(address, ":") {
			ipv6Addresses = append(ipv6Addresses, withoutZone)
		} else {
			addresses = append(addresses, address)
		}
	}
	if len(addresses) == 0 {
		addresses = ipv6Addresses
	}
	slices.Sort(addresses)
	return strings.Join(addresses, " ")
}
