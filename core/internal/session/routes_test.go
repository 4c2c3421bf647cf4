package session

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
)

func TestProviderRulesApplyWhileAutomaticHasNoServer(t *testing.T) {
	silent := startSilentSite(t)
	server := contract.Server{ID: "first", SubscriptionID: "provider", Protocol: "trojan", Security: "tls", Password: "password", Host: silent.Addr().String(), Port: int(silent.Port())}
	profile := contract.TunnelProfile{Server: server, IsAutomatic: true}
	p := startPhone(t, profile)
	rules := contract.RoutingRules{Lists: []contract.RuleList{{Source: routing.SourceProvider.String(), ID: server.SubscriptionID, Rules: "direct bank.example"}}}
	require.NoError(t, p.controller.platform.WriteBlob(contract.RoutingRulesBlob, []byte(contract.EncodeJSON(rules))))

	p.controller.SetStartProfile(contract.Profile{Mode: contract.ModeTunnel, Tunnel: &profile, RoutingRevision: "1"})

	require.Equal(t, routing.RouteDirect, p.controller.GetRoutes().DecideLookup("bank.example").Route)
}
