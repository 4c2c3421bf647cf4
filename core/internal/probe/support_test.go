package probe

import (
	"encoding/json"
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/strategy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

const testProbeID = "probe-1"

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	// The protocol library starts goroutines in its init functions.
	goleak.VerifyTestMain(m, append(testserver.GetLeakOptions(), goleak.IgnoreCurrent())...)
}

// fixture is a Runner on a connected network, without a tunnel.
type fixture struct {
	*Runner
	t        *testing.T
	platform *testplatform.Platform
	tunnel   atomic.Pointer[Tunnel]
	events   chan contract.Event
	// samples holds those that waitForOutcome has passed.
	samples []any
}

func newFixture(t *testing.T, systemRecords ...string) *fixture {
	platform := &testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver(systemRecords...)}
	network := underlay.New(platform)
	network.SetState(contract.Network{ID: "wifi"})
	fixture := &fixture{t: t, platform: platform, events: make(chan contract.Event, 1024)}
	fixture.Runner = NewRunner(platform, network, strategy.NewSearcher(network, platform), func(emitted any) { fixture.events <- emitted.(contract.Event) }, fixture.tunnel.Load)
	fixture.GetControlDNS = func() dns.ExchangeFunc { return nil }
	return fixture
}

func (fixture *fixture) startProbe(kind string, request any) {
	requestJSON, err := json.Marshal(request)
	require.NoError(fixture.t, err)
	fixture.Start(testProbeID, `{"kind":"`+kind+`",`+string(requestJSON[1:]))
}

func (fixture *fixture) waitForOutcome() contract.Event {
	for {
		select {
		case received := <-fixture.events:
			if received.Type != "probeSample" {
				return received
			}
			fixture.samples = append(fixture.samples, received.Sample)
		case <-time.After(time.Minute):
			require.FailNow(fixture.t, "probe emitted no outcome")
		}
	}
}

func (fixture *fixture) waitForErrorCode() errorCode {
	return errorCode(fixture.waitForOutcome().Code)
}

func (fixture *fixture) getErrorCode(kind string, request any) errorCode {
	fixture.startProbe(kind, request)
	return fixture.waitForErrorCode()
}

func getResult[Result any](fixture *fixture, kind string, request any) Result {
	fixture.startProbe(kind, request)
	outcome := fixture.waitForOutcome()
	require.Empty(fixture.t, outcome.Code)
	return outcome.Result.(Result)
}

func startHTTPServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func getPort(listener net.Listener) int {
	return listener.Addr().(*net.TCPAddr).Port
}

// listenSilently completes TCP handshakes and never reads.
func listenSilently(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

// reserveClosedPort returns the source port of an open connection, which no
// other process can listen on.
func reserveClosedPort(t *testing.T) int {
	conn, err := net.Dial("tcp", listenSilently(t).Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	return conn.LocalAddr().(*net.TCPAddr).Port
}
