package contract

import "net/netip"

// ProbeHost is a TLS server whose verified handshake proves internet access.
// src/types/profile.ts documents each field.
type ProbeHost struct {
	Hostname  string       `json:"hostname"`
	Port      int          `json:"port,omitempty"`
	Addresses []netip.Addr `json:"addresses"`
}

// defaultProbeHosts belong to two independent operators. The first addresses
// cover both families, and the last host serves where DoH endpoints are blocked.
var defaultProbeHosts = []ProbeHost{
	{Hostname: "one.one.one.one", Addresses: []netip.Addr{netip.MustParseAddr("1.1.1.1"), netip.MustParseAddr("2606:4700:4700::1111")}},
	{Hostname: "dns.google", Addresses: []netip.Addr{netip.MustParseAddr("2001:4860:4860::8888"), netip.MustParseAddr("8.8.8.8")}},
	{Hostname: "www.gstatic.com"},
}

// GetProbeHosts returns hosts, or the default ones when a profile names none.
func GetProbeHosts(hosts []ProbeHost) []ProbeHost {
	if len(hosts) == 0 {
		return defaultProbeHosts
	}
	return hosts
}
