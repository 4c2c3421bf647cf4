package policy

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
)

const countryAddress = "198.51.100.1:443"

var countryList = routingtest.NewList(routing.SourceCountry, "direct geoip:IR", "direct ir")

// newRoutedPolicy has LAN bypass and one country on.
func newRoutedPolicy(t *testing.T, server contract.Server, names routingtest.Names, userRules ...string) Policy {
	rules := routingtest.CompileLists(t, countryList, routingtest.NewList(routing.SourceUser, userRules...))
	return NewTunnel(contract.TunnelProfile{}, contract.Network{}, NewRoutes(rules, server, true), names)
}

func TestRulesRouteByAddress(t *testing.T) {
	rules := newRoutedPolicy(t, contract.Server{}, routingtest.Names{}, "server 192.168.7.0/24", "block 203.0.113.9/32")
	everythingDirect := newRoutedPolicy(t, contract.Server{}, routingtest.Names{}, "direct 0.0.0.0/0")
	runActionCases(t, []actionCase{
		{"country", rules, countryAddress, unknownOwner, ActionDirect},
		{"abroad", rules, publicAddress, unknownOwner, ActionProxy},
		{"blocked", rules, "203.0.113.9:443", unknownOwner, ActionRefuse},
		{"home subnet with LAN bypass", rules, "192.168.7.1:80", unknownOwner, ActionProxy},
		{"resolver in the home subnet", rules, "192.168.7.1:53", unknownOwner, ActionProxy},
		{"rest of the LAN", rules, "192.168.1.1:80", unknownOwner, ActionDirect},
		{"resolver in the country", rules, "198.51.100.1:53", unknownOwner, ActionProxy},
		{"DNS over TLS in the country", rules, "198.51.100.1:853", unknownOwner, ActionProxy},
		{"LAN resolver under a direct rule", everythingDirect, "192.168.1.1:53", unknownOwner, ActionRefuse},
		{"loopback under a direct rule", everythingDirect, "127.0.0.1:80", unknownOwner, ActionRefuse},
		{"announced resolver under a direct rule", everythingDirect, resolverAddress, unknownOwner, ActionResolve},
	})
}

func TestRulesRouteByHostname(t *testing.T) {
	shared := routingtest.Names{Resolved: []string{"video.example", "bank.ir"}}
	for title, test := range map[string]struct {
		names                    routingtest.Names
		destination, claimedName string
		expected                 Action
	}{
		"resolved name":                      {routingtest.Names{Resolved: []string{"bank.ir"}}, publicAddress, "", ActionDirect},
		"resolved name and another SNI":      {routingtest.Names{Resolved: []string{"bank.ir"}}, publicAddress, "video.example", ActionProxy},
		"shared address":                     {shared, publicAddress, "", ActionProxy},
		"shared address and an SNI":          {shared, publicAddress, "bank.ir", ActionDirect},
		"confirmed SNI":                      {routingtest.Names{Confirmed: []string{"bank.ir"}}, publicAddress, "bank.ir", ActionDirect},
		"false SNI":                          {routingtest.Names{}, publicAddress, "bank.ir", ActionProxy},
		"blocked SNI":                        {routingtest.Names{}, publicAddress, "ads.example", ActionRefuse},
		"exception in the country":           {routingtest.Names{}, countryAddress, "news.ir", ActionProxy},
		"false SNI that hides the exception": {routingtest.Names{Resolved: []string{"news.ir"}}, countryAddress, "front.example", ActionProxy},
	} {
		t.Run(title, func(t *testing.T) {
			rules := newRoutedPolicy(t, contract.Server{}, test.names, "server news.ir", "block ads.example")
			destination := netip.MustParseAddrPort(test.destination)

			hostname := rules.IdentifyHost(t.Context(), destination, test.claimedName)

			assert.Equal(t, test.expected, rules.GetAction(destination, hostname, nil))
		})
	}
}

func TestAFlowIsInspectedOnlyWhenADomainRuleCanChangeItsRoute(t *testing.T) {
	rangesOnly := Routes{rules: routingtest.CompileLists(t, routingtest.NewList(routing.SourceUser, "direct 192.0.2.0/24"))}
	country := newRoutedPolicy(t, contract.Server{}, routingtest.Names{})

	assert.False(t, tunnelPolicy{routes: rangesOnly}.DependsOnHostname(netip.MustParseAddrPort(publicAddress)))
	assert.False(t, country.DependsOnHostname(netip.MustParseAddrPort(countryAddress)))
	assert.True(t, country.DependsOnHostname(netip.MustParseAddrPort(publicAddress)))
}

func TestADirectSocketAcceptsDatagramsFromDirectAddressesOnly(t *testing.T) {
	rules := newRoutedPolicy(t, contract.Server{}, routingtest.Names{})

	assert.True(t, rules.IsDirectSenderAllowed(netip.MustParseAddrPort(countryAddress).Addr()))
	assert.False(t, rules.IsDirectSenderAllowed(netip.MustParseAddrPort(publicAddress).Addr()))
}

func newHomeServer(tunnelDNS string) contract.Server {
	return contract.Server{Protocol: "wireguard", AllowedIPs: "192.168.7.0/24", ConfirmedAllowedIPs: "192.168.7.0/24", TunnelDNS: tunnelDNS}
}

func TestAHomeOnlyServerCarriesOnlyItsRanges(t *testing.T) {
	rules := newRoutedPolicy(t, newHomeServer(""), routingtest.Names{})
	runActionCases(t, []actionCase{
		{"home range with LAN bypass", rules, "192.168.7.1:80", unknownOwner, ActionProxy},
		{"internet", rules, publicAddress, unknownOwner, ActionDirect},
	})
}

func TestAHomeOnlyServerGetsLookupsOnlyForAResolverInItsRanges(t *testing.T) {
	for tunnelDNS, expected := range map[string]routing.Route{"": routing.RouteDirect, "203.0.113.53": routing.RouteDirect, "192.168.7.1:5353": routing.RouteServer} {
		routes := NewRoutes(routing.Rules{}, newHomeServer(tunnelDNS), false)

		assert.Equal(t, expected, routes.DecideLookup("nas.lan").Route, tunnelDNS)
	}
}
