package contract

import (
	"net/netip"
	"strings"
)

const defaultResolverPort = 53

// CustomResolverID equals CUSTOM_RESOLVER_ID in TypeScript.
const CustomResolverID = "custom"

// GetResolvers returns the server's own tunnel DNS, or settings, that of VPN settings, when it has none.
// TunnelDNS is one DoH URL or comma-separated addresses, which the app has validated.
func (server Server) GetResolvers(settings []Resolver) []Resolver {
	if server.TunnelDNS == "" {
		return settings
	}
	if strings.HasPrefix(server.TunnelDNS, "https://") {
		return []Resolver{{ID: CustomResolverID, DoHURL: server.TunnelDNS, BootstrapResolvers: getDefaultResolvers(settings)}}
	}
	return []Resolver{{ID: CustomResolverID, Addresses: strings.Fields(strings.ReplaceAll(server.TunnelDNS, ",", " "))}}
}

func getDefaultResolvers(settings []Resolver) []Resolver {
	if len(settings) == 1 && settings[0].ID == CustomResolverID {
		return settings[0].BootstrapResolvers
	}
	return settings
}

// ParseResolverAddress reads an IP address with an optional port. It returns the zero value for invalid text.
func ParseResolverAddress(text string) netip.AddrPort {
	if address, err := netip.ParseAddr(text); err == nil {
		return netip.AddrPortFrom(address, defaultResolverPort)
	}
	addressWithPort, _ := netip.ParseAddrPort(text)
	return addressWithPort
}
