package probe

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/dns"
	"homeport/core/internal/testplatform"
)

const siteRecord = "site.test. 300 A 127.0.0.1"

func (fixture *fixture) startControl(answerQuery func(query []byte) ([]byte, error)) {
	fixture.GetControlDNS = func() dns.ExchangeFunc {
		return func(_ context.Context, query []byte) ([]byte, error) { return answerQuery(query) }
	}
}

func TestDNSLookupShowsTheAnswerOfControl(t *testing.T) {
	fixture := newFixture(t, "site.test. 300 A 10.10.34.35")
	fixture.startControl(testplatform.NewResolver(siteRecord))

	result := getResult[dnsLookupResult](fixture, "dnsLookup", dnsLookupRequest{"site.test", "A", routeDirect})

	assert.Equal(t, []dnsRecord{{"A", "127.0.0.1", 300}}, result.Records)
}

func TestSpeedTestResolvesTheBackendThroughControl(t *testing.T) {
	fixture := newFixture(t)
	fixture.startControl(testplatform.NewResolver(siteRecord))
	backendURL := strings.Replace(startBackend(t, nil), "127.0.0.1", "site.test", 1)

	assert.Empty(t, fixture.getErrorCode("speedTest", newCappedRequest(backendURL)))
}

func TestToolsReportAFailingControlResolver(t *testing.T) {
	for _, kind := range []string{"ping", "traceroute", "sslCheck"} {
		t.Run(kind, func(t *testing.T) {
			fixture := newFixture(t, siteRecord)
			fixture.startControl(func([]byte) ([]byte, error) { return nil, errors.New("resolver is unreachable") })

			code := fixture.getErrorCode(kind, map[string]any{"host": "site.test", "port": reserveClosedPort(t), "count": 1, "maxHops": 1, "route": routeDirect})

			assert.Equal(t, errDNSFailure, code)
		})
	}
}
