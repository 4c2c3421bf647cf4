package routing_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
	"homeport/core/internal/testplatform"
)

func TestTheMostSpecificUserRuleWinsAcrossLists(t *testing.T) {
	rules := routingtest.CompileLists(t,
		routingtest.NewList(routing.SourceUser, "direct example", "server 203.0.113.0/24", "direct geoip:IR", "block 203.0.113.9/32"),
		routingtest.NewList(routing.SourceUser, "server a.example", "block full:a.example", "direct 203.0.113.0/25", "direct 2001:db8::/48"),
	)
	for _, test := range []struct{ hostname, address, expectedTarget string }{
		{"b.example", "192.0.2.1", "example"},
		{"www.a.example", "192.0.2.1", "a.example"},
		{"a.example", "192.0.2.1", "full:a.example"},
		{"aa.example", "192.0.2.1", "example"},
		{"example.test", "192.0.2.1", ""},
		{"", "203.0.113.1", "203.0.113.0/25"},
		{"", "203.0.113.200", "203.0.113.0/24"},
		{"", "2001:db8::1", "2001:db8::/48"},
		{"", "198.51.100.1", "geoip:IR"},
		{"b.example", "203.0.113.1", "example"},
		{"b.example", "203.0.113.9", "203.0.113.9/32"},
	} {
		assert.Equal(t, test.expectedTarget, rules.Match(test.hostname, netip.MustParseAddr(test.address)).Target, test)
	}
}

func TestTheFirstMatchingProviderRuleWins(t *testing.T) {
	rules := routingtest.CompileLists(t, routingtest.NewList(routing.SourceProvider,
		"server google.cn", "server keyword:video", "server 203.0.113.0/24", "direct cn", "server later.cn"))
	for _, test := range []struct{ hostname, address, expectedTarget string }{
		{"www.google.cn", "192.0.2.1", "google.cn"},
		{"myvideos.cn", "192.0.2.1", "keyword:video"},
		{"bank.cn", "203.0.113.1", "203.0.113.0/24"},
		{"later.cn", "192.0.2.1", "cn"},
	} {
		assert.Equal(t, test.expectedTarget, rules.Match(test.hostname, netip.MustParseAddr(test.address)).Target, test)
	}
}

func TestAnEarlierSourceWinsOverAMoreSpecificRule(t *testing.T) {
	rules := routingtest.CompileLists(t,
		routingtest.NewList(routing.SourceCountry, "direct a.example", "direct a.test"),
		routingtest.NewList(routing.SourceProvider, "direct a.example", "server test"),
		routingtest.NewList(routing.SourceUser, "block example"),
	)

	assert.Equal(t, routing.SourceUser, rules.Match("a.example", netip.Addr{}).Source)
	assert.Equal(t, routing.SourceProvider, rules.Match("a.test", netip.Addr{}).Source)
}

func TestOnlyTheSelectedProvidersRulesApply(t *testing.T) {
	rules := routingtest.CompileLists(t, contract.RuleList{Source: "provider", ID: "first", Rules: "direct cn"})

	assert.Equal(t, routing.DefaultDecision, rules.SelectProvider("second").Match("a.cn", netip.Addr{}))
	assert.Equal(t, routing.RouteDirect, rules.SelectProvider("first").Match("a.cn", netip.Addr{}).Route)
}

func TestAnInvalidRuleIsReportedWithoutItsTarget(t *testing.T) {
	for _, line := range []string{"allow secret.example", "direct secret.example/8", "direct"} {
		list := routingtest.NewList(routing.SourceUser, "direct a.example", line)

		_, err := routing.Compile(contract.RoutingRules{Lists: []contract.RuleList{list}}, nil)

		require.ErrorContains(t, err, "line 2")
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestUnreadableRulesReplaceThePreviousOnesUntilTheyCanBeRead(t *testing.T) {
	blobs := &testplatform.BlobStore{}
	store := routing.Store{Blobs: blobs}
	validJSON := `{"lists": [{"source": "user", "rules": "direct a.example"}]}`
	getRoute := func(rulesJSON, revision string) routing.Route {
		require.NoError(t, blobs.WriteBlob(contract.RoutingRulesBlob, []byte(rulesJSON)))
		return store.GetRules(revision).Match("a.example", netip.Addr{}).Route
	}
	require.Equal(t, routing.RouteDirect, getRoute(validJSON, "1"))

	assert.Equal(t, routing.RouteServer, getRoute("", "2"))
	assert.True(t, store.HasFailed())
	assert.Equal(t, routing.RouteDirect, getRoute(validJSON, "2"))
	assert.False(t, store.HasFailed())
}
