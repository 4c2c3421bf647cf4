package probe

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

type dialerFunc func(ctx context.Context, address string) (outbound.Stream, error)

func (dial dialerFunc) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	return dial(ctx, address)
}

// startPendingProbe starts a probe that waits for a handshake that never comes.
func startPendingProbe(fixture *fixture, route string) {
	fixture.startProbe("sslCheck", sslCheckRequest{"127.0.0.1", getPort(listenSilently(fixture.t)), route})
}

func TestStartRejectsAnInvalidRequest(t *testing.T) {
	for _, requestJSON := range []string{
		``,
		`{"kind":"portScan"}`,
		`{"kind":"ping","host":"127.0.0.1","count":"ten"}`,
		`{"kind":"ping","host":"127.0.0.1","count":101}`,
		`{"kind":"traceroute","host":"127.0.0.1","maxHops":65}`,
		`{"kind":"dnsLookup","name":"site.test","recordType":"AXFR","route":"direct"}`,
		`{"kind":"dnsLookup","name":"a..test","recordType":"A","route":"direct"}`,
		`{"kind":"dnsCheck"}`,
		`{"kind":"sslCheck","host":"127.0.0.1","port":65536,"route":"direct"}`,
		`{"kind":"speedTest","backendUrl":"","route":"direct"}`,
		`{"kind":"serverLatency","servers":[],"resolvers":[]}`,
		`{"kind":"directRequest","url":"ftp://site.test","timeoutMs":1,"maxBytes":1}`,
		`{"kind":"directRequest","url":"http://site.test","headers":{"A":"1\r\nB: 2"},"timeoutMs":1,"maxBytes":1}`,
	} {
		t.Run(requestJSON, func(t *testing.T) {
			fixture := newFixture(t)

			fixture.Start(testProbeID, requestJSON)

			assert.Equal(t, contract.Event{Type: "probeError", ProbeID: testProbeID, Code: "invalid_request"}, fixture.waitForOutcome())
		})
	}
}

func TestStartSendsNothingWithoutANetwork(t *testing.T) {
	fixture := newFixture(t)
	fixture.network.SetState(contract.Network{})

	assert.Equal(t, errNoNetwork, fixture.getErrorCode("dnsCheck", dnsCheckRequest{routeDirect}))
	assert.Zero(t, fixture.platform.QueryCount.Load())
}

func TestCancelEndsAProbeWithOneEvent(t *testing.T) {
	fixture := newFixture(t)
	startPendingProbe(fixture, routeDirect)

	fixture.Cancel(testProbeID)
	fixture.Cancel(testProbeID)

	assert.Equal(t, errCancelled, fixture.waitForErrorCode())
	assert.Empty(t, fixture.getErrorCode("dnsCheck", dnsCheckRequest{routeDirect}))
}

func TestANetworkChangeAbortsAProbe(t *testing.T) {
	for networkID, expected := range map[string]errorCode{"mobile": errNetworkChanged, "": errNoNetwork} {
		fixture := newFixture(t)
		startPendingProbe(fixture, routeDirect)

		fixture.network.SetState(contract.Network{ID: networkID})

		assert.Equal(t, expected, fixture.waitForErrorCode())
	}
}

func TestTheTunnelRouteNeverFallsBackToTheDirectOne(t *testing.T) {
	fixture := newFixture(t)

	assert.Equal(t, errTunnelUnavailable, fixture.getErrorCode("dnsCheck", dnsCheckRequest{routeTunnel}))
	assert.Zero(t, fixture.platform.QueryCount.Load())
}

func TestTheEndOfTheTunnelAbortsItsProbes(t *testing.T) {
	fixture := newFixture(t)
	done := make(chan struct{})
	fixture.tunnel.Store(&Tunnel{Dialer: fixture.network.NewDirect(), Done: done})
	startPendingProbe(fixture, routeTunnel)

	close(done)

	assert.Equal(t, errNetworkChanged, fixture.waitForErrorCode())
}

func TestAPanicEndsOnlyItsProbe(t *testing.T) {
	fixture := newFixture(t)
	fixture.tunnel.Store(&Tunnel{Dialer: dialerFunc(func(context.Context, string) (outbound.Stream, error) { panic("dial") })})

	assert.Equal(t, errInternal, fixture.getErrorCode("sslCheck", sslCheckRequest{"site.test", 443, routeTunnel}))
	assert.Equal(t, errInternal, fixture.getErrorCode("speedTest", speedTestRequest{BackendURL: "http://site.test", Route: routeTunnel}))
}
