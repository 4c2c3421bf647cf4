package relay

import (
	"io"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testapp"
)

var lanAddress = netip.MustParseAddr("192.168.1.10")

func getClosedPort(t *testing.T, address netip.Addr) netip.AddrPort {
	listener, destination := testapp.ListenTCP(t, address)
	require.NoError(t, listener.Close())
	return destination
}

func (f *fixture) requireTCPRefusal(t *testing.T, destination netip.AddrPort) {
	_, err := f.DialTCP(destination)
	require.ErrorContains(t, err, "refused")
}

func TestByteCountsEqualThePayload(t *testing.T) {
	f := newFixture(t)
	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)

	_, _ = app.Write(make([]byte, 100))
	_, _ = destination.Write(make([]byte, 3000))

	assert.Eventually(t, func() bool {
		bytesIn, bytesOut := f.relay.GetByteCounts()
		return bytesIn == 3000 && bytesOut == 100
	}, testapp.Timeout, testapp.PollInterval)
}

func TestBrokenDownloadEndsWithAReset(t *testing.T) {
	app, destination := newFixture(t).ConnectTCPPair(t, testapp.PublicIPv4Address)
	testapp.RequireDelivery(t, destination, app)

	require.NoError(t, destination.SetLinger(0))
	require.NoError(t, destination.Close())

	testapp.RequireReset(t, app)
}

func TestUploadContinuesAfterTheDestinationHalfCloses(t *testing.T) {
	app, destination := newFixture(t).ConnectTCPPair(t, testapp.PublicIPv4Address)

	require.NoError(t, destination.CloseWrite())
	_, err := io.ReadAll(app)

	require.NoError(t, err)
	testapp.RequireDelivery(t, app, destination)
}

func TestReplacedUpstreamResetsProxiedFlowsAndKeepsLANFlows(t *testing.T) {
	f := newFixture(t)
	proxied, _ := f.ConnectTCPPair(t, testapp.PublicIPv4Address)
	lanApp, lanDestination := f.ConnectTCPPair(t, lanAddress)

	f.useProxy(t, loopbackOutbound{})

	testapp.RequireReset(t, proxied)
	testapp.RequireDelivery(t, lanApp, lanDestination)
}

func TestDirectFlowReportsTheRefusalOfItsDestination(t *testing.T) {
	newFixture(t).requireTCPRefusal(t, getClosedPort(t, lanAddress))
}

func TestIPv6IsRefusedAfterAFailedProbe(t *testing.T) {
	f := newFixture(t)
	_, destination := testapp.ListenTCP(t, testapp.PublicIPv6Address)

	f.upstream.Load().IPv6.Decide(false)

	f.requireTCPRefusal(t, destination)
	testapp.RequireUDPRefusal(t, f.ConnectUDP(t, destination))
}

func TestHeldHandshakeIsRefusedOnceTheFamilyIsKnownToFail(t *testing.T) {
	f := newFixture(t)
	_, destination := testapp.ListenTCP(t, testapp.PublicIPv4Address)
	gate := &f.upstream.Load().IPv4
	gate.Hold()

	time.AfterFunc(50*time.Millisecond, func() { gate.Decide(false) })

	f.requireTCPRefusal(t, destination)
}

func TestFlowLimitRefusesNewFlowsAndKeepsOpenOnes(t *testing.T) {
	f := newFixture(t)
	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)
	_, openPort := testapp.ListenTCP(t, testapp.PublicIPv4Address)
	for range testFlowLimit - 1 {
		f.ConnectTCP(t, openPort)
	}

	f.requireTCPRefusal(t, openPort)
	testapp.RequireUDPRefusal(t, f.ConnectUDP(t, openPort))
	testapp.RequireDelivery(t, app, destination)
}

func TestPanicInAStreamResetsItsFlow(t *testing.T) {
	f := newFixture(t)
	f.useProxy(t, loopbackOutbound{panicsOnRead: true})
	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)

	_, _ = destination.Write([]byte("response"))

	testapp.RequireReset(t, app)
}

func TestBlockingAnAppClosesItsConnectionsAndRefusesNewOnes(t *testing.T) {
	testapp.RunForEachFamily(t, func(t *testing.T, address netip.Addr) {
		f := newFixture(t)
		f.useControl(contract.AppModeOff)
		app, _ := f.ConnectTCPPair(t, address)
		_, openPort := testapp.ListenTCP(t, address)

		f.useControl(contract.AppModeBlock)

		testapp.RequireReset(t, app)
		f.requireTCPRefusal(t, openPort)
	})
}
