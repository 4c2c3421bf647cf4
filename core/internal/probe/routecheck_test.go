package probe

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
)

func checkRoute(fixture *fixture, url string, userRules ...string) routeCheckResult {
	rules := routingtest.CompileLists(fixture.t, routingtest.NewList(routing.SourceUser, userRules...))
	fixture.GetRoutes = func() policy.Routes { return policy.NewRoutes(rules, contract.Server{}, false) }
	return getResult[routeCheckResult](fixture, "routeCheck", routeCheckRequest{URL: url})
}

func TestRouteCheckReportsTheRuleAndTheStatus(t *testing.T) {
	site := startHTTPServer(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	result := checkRoute(newFixture(t), site.URL, "direct 127.0.0.0/8")

	assert.Equal(t, routeCheckResult{Route: "direct", Source: "user", Target: "127.0.0.0/8", Address: "127.0.0.1", HTTPStatus: http.StatusForbidden}, result)
}

func TestRouteCheckKeepsOtherNamesFromTheNetworkResolver(t *testing.T) {
	for url, expected := range map[string]routeCheckResult{
		"https://news.example": {Route: "server", Source: "default", Error: errTunnelUnavailable},
		"https://ads.example":  {Route: "block", Source: "user", Target: "ads.example"},
	} {
		fixture := newFixture(t)
		fixture.platform.QuerySystemDNSFunc = func([]byte) ([]byte, error) {
			t.Error("the network's resolver was queried")
			return nil, errInternal
		}

		assert.Equal(t, expected, checkRoute(fixture, url, "block ads.example"))
	}
}
