package mobile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
	"homeport/core/internal/testapp"
)

// saveRules does what the app does after a change of the rules.
func (h *host) saveRules(list contract.RuleList) {
	rulesJSON := contract.EncodeJSON(contract.RoutingRules{Lists: []contract.RuleList{list}})
	require.NoError(h.t, h.platform.WriteBlob(contract.RoutingRulesBlob, []byte(rulesJSON)))
	h.profile.RoutingRevision += "1"
	require.NoError(h.t, SetStartProfile(contract.EncodeJSON(h.profile)))
}

func TestANewRuleEndsOnlyTheFlowsWhoseRouteItChanges(t *testing.T) {
	h := newConnectedHost(t)
	blocked, _ := h.ConnectTCPPair(t, testapp.PublicIPv4Address)
	other, otherDestination := h.ConnectTCPPair(t, testapp.PublicIPv4Address.Next())

	h.saveRules(contract.RuleList{Source: "user", Rules: "block " + testapp.PublicIPv4Address.String() + "/32"})

	testapp.RequireReset(t, blocked)
	testapp.RequireDelivery(t, other, otherDestination)
}

func TestAProvidersRulesEndWithASwitchToAnotherServer(t *testing.T) {
	otherServer := startServer(t, "trojan")
	h := newTunnelHost(t, "vless")
	h.profile.Tunnel.Server.SubscriptionID = "provider"
	h.saveRules(contract.RuleList{Source: "provider", ID: "provider", Rules: "direct example"})
	getRoute := func() routing.Route { return currentCore.Load().controller.GetRoutes().DecideLookup("a.example").Route }
	h.connect()
	require.Equal(t, routing.RouteDirect, getRoute())

	h.profile.Tunnel.Server = otherServer
	require.NoError(t, StartSession(contract.EncodeJSON(h.profile)))

	assert.Equal(t, routing.RouteServer, getRoute())
}

func TestUnreadableRulesAreReportedAndTheSessionStaysConnected(t *testing.T) {
	h := newConnectedHost(t)

	h.saveRules(contract.RuleList{Source: "user", Rules: "damaged"})

	snapshot := currentCore.Load().controller.GetSession()
	assert.True(t, snapshot.HasRoutingFailure)
	assert.Equal(t, contract.StateConnected, snapshot.State)
}
