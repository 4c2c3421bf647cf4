package contract

import "net/netip"

// GetHomeRanges returns the AllowedIPs of a home-only WireGuard server whose user
// confirmed, for exactly that list, that everything else goes direct. For any
// other server it returns nil.
func (server Server) GetHomeRanges() []netip.Prefix {
	if server.Protocol != "wireguard" || server.ConfirmedAllowedIPs != server.AllowedIPs {
		return nil
	}
	ranges, _ := ParsePrefixes(server.AllowedIPs)
	for index, prefix := range ranges {
		ranges[index] = prefix.Masked()
	}
	return ranges
}
