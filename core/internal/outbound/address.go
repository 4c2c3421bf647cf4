package outbound

import "net/netip"

// sharedPrefix is the carrier-grade NAT range, which overlay networks also use.
var sharedPrefix = netip.MustParsePrefix("100.64.0.0/10")

// IsPublicAddress reports whether a server needs internet access to reach address.
func IsPublicAddress(address netip.Addr) bool {
	return address.IsGlobalUnicast() && !address.IsPrivate() && !sharedPrefix.Contains(address)
}
