package hostname

import (
	"net"
	"net/netip"

	wire "github.com/miekg/dns"
)

// GetRecordAddresses returns the address of an A or AAAA record, or the address
// hints of an HTTPS record.
func GetRecordAddresses(record wire.RR) []netip.Addr {
	switch record := record.(type) {
	case *wire.A:
		return convertAddresses(record.A)
	case *wire.AAAA:
		return convertAddresses(record.AAAA)
	case *wire.HTTPS:
		return convertAddresses(getAddressHints(record)...)
	default:
		return nil
	}
}

func getAddressHints(record *wire.HTTPS) []net.IP {
	var hints []net.IP
	for _, parameter := range record.Value {
		switch parameter := parameter.(type) {
		case *wire.SVCBIPv4Hint:
			hints = append(hints, parameter.Hint...)
		case *wire.SVCBIPv6Hint:
			hints = append(hints, parameter.Hint...)
		}
	}
	return hints
}

func convertAddresses(values ...net.IP) []netip.Addr {
	var addresses []netip.Addr
	for _, value := range values {
		if address, isValid := netip.AddrFromSlice(value); isValid {
			addresses = append(addresses, address.Unmap())
		}
	}
	return addresses
}

// followAliases returns the end of the CNAME chain that starts at name.
func followAliases(name string, records []wire.RR) string {
	targets := map[string]string{}
	for _, record := range records {
		if alias, isAlias := record.(*wire.CNAME); isAlias {
			targets[Normalize(alias.Hdr.Name)] = Normalize(alias.Target)
		}
	}
	for {
		target, isAlias := targets[name]
		if !isAlias {
			return name
		}
		// Each alias is followed once, so a cycle ends.
		delete(targets, name)
		name = target
	}
}
