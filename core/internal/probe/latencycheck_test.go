package probe

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/statistics"
)

func checkLatencyInTunnel(t *testing.T, backendURL string, resolvers ...contract.Resolver) latencyCheckResult {
	fixture := newFixture(t)
	fixture.tunnel.Store(&Tunnel{Dialer: fixture.network.NewDirect()})
	return getResult[latencyCheckResult](fixture, "latencyCheck", latencyCheckRequest{routeTunnel, backendURL, resolvers})
}

func TestLatencyCheckUsesHTTPInTheTunnel(t *testing.T) {
	result := checkLatencyInTunnel(t, startBackend(t, nil))

	assert.Equal(t, "http", result.Method)
	assert.NotNil(t, result.LatencyMs)
}

func TestLatencyCheckUsesDoHWithoutAWorkingBackend(t *testing.T) {
	failingBackendURL := startBackend(t, map[string]http.HandlerFunc{"/ping": respondWith(http.StatusBadGateway, "")})
	for _, backendURL := range []string{"", failingBackendURL} {
		result := checkLatencyInTunnel(t, backendURL, dnstest.Start(t, "a", dnstest.AnswerAddress).DoH)

		assert.Equal(t, "doh", result.Method)
		assert.NotNil(t, result.LatencyMs)
	}
}

func TestLatencyCheckTakesNoAnswerOfACaptivePortal(t *testing.T) {
	portalURL := startHTTPServer(t, respondWith(http.StatusOK, "<html>")).URL

	result := checkLatencyInTunnel(t, portalURL, dnstest.Start(t, "a", dnstest.AnswerAddress).Plain)

	assert.Equal(t, latencyCheckResult{Method: "doh", LossPct: 100}, result)
}

func TestMeasureRoundTripsCountsOnlyTimeoutsAsLoss(t *testing.T) {
	for thirdError, expectedLossPct := range map[error]float64{context.DeadlineExceeded: 10, backend.ErrRateLimited: 0} {
		callCount := 0

		summary := measureRoundTrips(10, func() (float64, error) {
			if callCount++; callCount == 3 {
				return statistics.Lost, thirdError
			}
			return 20, nil
		})

		assert.Equal(t, expectedLossPct, summary.LossPct)
	}
}
