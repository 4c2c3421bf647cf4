package dns

import (
	"fmt"
	"slices"
	"strings"

	wire "github.com/miekg/dns"
	"golang.org/x/net/publicsuffix"
)

var localZones = listLocalZones()

// listLocalZones returns the private suffixes, and the reverse zones of the
// private, link-local and carrier-grade NAT ranges.
func listLocalZones() []string {
	zones := []string{
		"lan.", "local.", "internal.", "home.arpa.",
		"10.in-addr.arpa.", "168.192.in-addr.arpa.", "254.169.in-addr.arpa.",
		"c.f.ip6.arpa.", "d.f.ip6.arpa.",
		"8.e.f.ip6.arpa.", "9.e.f.ip6.arpa.", "a.e.f.ip6.arpa.", "b.e.f.ip6.arpa.",
	}
	for octet := 16; octet <= 31; octet++ {
		zones = append(zones, fmt.Sprintf("%d.172.in-addr.arpa.", octet))
	}
	for octet := 64; octet <= 127; octet++ {
		zones = append(zones, fmt.Sprintf("%d.100.in-addr.arpa.", octet))
	}
	return zones
}

// isLocalQuestion reports whether only the network's own resolver can answer.
func isLocalQuestion(question wire.Question, searchDomains []string) bool {
	containsName := func(zone string) bool {
		zone = wire.Fqdn(zone)
		return zone != "." && wire.IsSubDomain(zone, question.Name)
	}
	return wire.CountLabel(question.Name) == 1 ||
		slices.ContainsFunc(localZones, containsName) ||
		slices.ContainsFunc(searchDomains, func(domain string) bool { return containsName(domain) && !isPublicSuffix(domain) })
}

// isPublicSuffix keeps a network from claiming every name under a suffix such as "com".
func isPublicSuffix(domain string) bool {
	domain = strings.ToLower(strings.TrimSuffix(domain, "."))
	suffix, isICANN := publicsuffix.PublicSuffix(domain)
	return isICANN && suffix == domain
}
