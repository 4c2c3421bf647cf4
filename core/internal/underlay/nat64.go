package underlay

import (
	"context"
	"net"
	"net/netip"
	"slices"

	"github.com/miekg/dns"

	"homeport/core/internal/outbound"
)

// nat64DiscoveryName has only the addresses nat64DiscoveryAddresses, so a DNS64
// resolver reveals its prefix by answering an AAAA query (RFC 7050).
const nat64DiscoveryName = "ipv4only.arpa."

var nat64DiscoveryAddresses = []netip.Addr{netip.AddrFrom4([4]byte{192, 0, 0, 170}), netip.AddrFrom4([4]byte{192, 0, 0, 171})}

// nat64Layouts lists the byte indexes of the IPv4 address for the prefix
// lengths 96, 64, 56, 48, 40 and 32 (RFC 6052).
var nat64Layouts = [][4]int{{12, 13, 14, 15}, {9, 10, 11, 12}, {7, 9, 10, 11}, {6, 7, 9, 10}, {5, 6, 7, 9}, {4, 5, 6, 7}}

// dialWithNAT64 calls dial with addresses, and on a network without IPv4 again
// with their NAT64 forms. address is the element of addresses that conn reaches.
func dialWithNAT64[Conn net.Conn](ctx context.Context, network *Network, addresses []netip.Addr, dial func([]netip.Addr) (Conn, error)) (conn Conn, address netip.Addr, err error) {
	if conn, err = dial(addresses); err == nil {
		return conn, GetRemoteAddress(conn), nil
	}
	public := slices.DeleteFunc(slices.Clone(addresses), func(address netip.Addr) bool { return !address.Is4() || !outbound.IsPublicAddress(address) })
	if !hasNoRoute(err) || len(public) == 0 {
		return conn, address, err
	}
	synthesized := synthesizeAddresses(network.discoverNAT64(ctx), public)
	if len(synthesized) == 0 {
		return conn, address, err
	}
	if conn, err = dial(synthesized); err != nil {
		return conn, address, err
	}
	return conn, public[slices.Index(synthesized, GetRemoteAddress(conn))], nil
}

// discoverNAT64 returns no address on a network without DNS64.
func (network *Network) discoverNAT64(ctx context.Context) []netip.Addr {
	current := network.getGeneration()
	answers, _ := current.hosts.getOrLookup(ctx, nat64DiscoveryName, func() lookupResult {
		return lookupFamily(current.ctx, network.ExchangeDNS, nat64DiscoveryName, dns.TypeAAAA)
	})
	return answers
}

// synthesizeAddresses maps each of addresses into the prefix of the first valid
// answer for nat64DiscoveryName.
func synthesizeAddresses(answers, addresses []netip.Addr) (synthesized []netip.Addr) {
	for _, answer := range answers {
		for _, layout := range nat64Layouts {
			isEmbedded := func(known netip.Addr) bool { return embedAddress(answer, layout, known) == answer }
			if !slices.ContainsFunc(nat64DiscoveryAddresses, isEmbedded) {
				continue
			}
			for _, address := range addresses {
				synthesized = append(synthesized, embedAddress(answer, layout, address))
			}
			return synthesized
		}
	}
	return nil
}

func embedAddress(template netip.Addr, layout [4]int, ipv4 netip.Addr) netip.Addr {
	octets := template.As16()
	for index, octet := range ipv4.As4() {
		octets[layout[index]] = octet
	}
	return netip.AddrFrom16(octets)
}
