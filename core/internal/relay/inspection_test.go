package relay

import (
	"context"
	"io"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/hostname/hostnametest"
	"homeport/core/internal/outbound"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
	"homeport/core/internal/testapp"
)

const otherPort = 8443

// redirectedOutbound connects every TCP flow to listener.
type redirectedOutbound struct {
	outbound.Outbound
	listener net.Listener
}

func (target redirectedOutbound) DialTCP(ctx context.Context, _ string) (outbound.Stream, error) {
	return target.Outbound.DialTCP(ctx, target.listener.Addr().String())
}

// routedFixture has one listener behind each route. Its server carries no UDP.
type routedFixture struct {
	*fixture
	directListener, proxyListener net.Listener
	profile                       contract.TunnelProfile
}

func newRoutedFixture(t *testing.T) routedFixture {
	f := routedFixture{fixture: newFixture(t)}
	f.directListener, _ = testapp.ListenTCP(t, testapp.LoopbackAddress)
	f.proxyListener, _ = testapp.ListenTCP(t, testapp.LoopbackAddress)
	f.useOutbound(t, redirectedOutbound{loopbackOutbound{Outbound: newDirect(), refusesUDP: true}, f.proxyListener})
	f.relay.direct.Swap(NewUpstream(redirectedOutbound{loopbackOutbound{Outbound: newDirect()}, f.directListener})).Close()
	f.useRules(t, "direct bank.example", "block ads.example")
	return f
}

func (f routedFixture) useRules(t *testing.T, lines ...string) {
	routes := policy.NewRoutes(routingtest.CompileLists(t, routingtest.NewList(routing.SourceUser, lines...)), contract.Server{}, false)
	f.relay.SetPolicy(policy.NewTunnel(f.profile, contract.Network{}, routes, routingtest.Names{Confirmed: []string{"bank.example"}}))
}

func (f routedFixture) connectToPort(t *testing.T, port uint16) net.Conn {
	return f.ConnectTCP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, port))
}

func acceptDestination(t *testing.T, listener net.Listener) net.Conn {
	conn, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	return conn
}

// sendClientHello sends the record in two segments, and returns it.
func sendClientHello(t *testing.T, app net.Conn, serverName string) []byte {
	hello := hostnametest.RecordClientHello(t, serverName)
	_, err := (&net.Buffers{hello[:20], hello[20:]}).WriteTo(app)
	require.NoError(t, err)
	return hello
}

func requireReceived(t *testing.T, conn net.Conn, expected []byte) {
	received := make([]byte, len(expected))
	_, err := io.ReadFull(conn, received)
	require.NoError(t, err)
	require.Equal(t, expected, received)
}

func TestTheSNISelectsTheRouteAndItsBytesArrive(t *testing.T) {
	for _, port := range []uint16{httpsPort, otherPort} {
		f := newRoutedFixture(t)
		app := f.connectToPort(t, port)

		hello := sendClientHello(t, app, "bank.example")

		requireReceived(t, acceptDestination(t, f.directListener), hello)
	}
}

func TestABlockedSNIResetsTheConnection(t *testing.T) {
	app := newRoutedFixture(t).connectToPort(t, httpsPort)

	sendClientHello(t, app, "ads.example")

	testapp.RequireReset(t, app)
}

func TestADestinationThatSendsFirstWaitsForNoTimer(t *testing.T) {
	f := newRoutedFixture(t)
	app := f.connectToPort(t, otherPort)
	destination := acceptDestination(t, f.proxyListener)

	testapp.RequireDelivery(t, destination, app)
	testapp.RequireDelivery(t, app, destination)
}

func TestADestinationOnAWebPortSendsFirstAfterTheRequestTimeout(t *testing.T) {
	f := newRoutedFixture(t)
	app := f.connectToPort(t, httpsPort)

	require.NoError(t, f.clock.BlockUntilContext(t.Context(), 1))
	f.clock.Advance(requestTimeout)

	testapp.RequireDelivery(t, acceptDestination(t, f.proxyListener), app)
}

func TestTheProvisionalConnectionIsKeptWhenTheRouteStands(t *testing.T) {
	f := newRoutedFixture(t)
	app := f.connectToPort(t, otherPort)
	provisional := acceptDestination(t, f.proxyListener)

	requireReceived(t, provisional, sendClientHello(t, app, "other.example"))
	testapp.RequireDelivery(t, provisional, app)
}

func TestTheProvisionalConnectionGetsNoDataWhenTheRouteChanges(t *testing.T) {
	f := newRoutedFixture(t)
	app := f.connectToPort(t, otherPort)
	provisional := acceptDestination(t, f.proxyListener)

	sendClientHello(t, app, "bank.example")

	received, _ := io.ReadAll(provisional)
	assert.Empty(t, received)
}

func TestADirectNameIsReachedWhileTheServerIsDown(t *testing.T) {
	f := newRoutedFixture(t)
	f.proxyListener.Close()

	hello := sendClientHello(t, f.connectToPort(t, otherPort), "bank.example")

	requireReceived(t, acceptDestination(t, f.directListener), hello)
}

func TestAFailedDirectFlowIsNotRetriedThroughTheServer(t *testing.T) {
	f := newRoutedFixture(t)
	f.directListener.Close()
	app := f.connectToPort(t, httpsPort)

	sendClientHello(t, app, "bank.example")

	testapp.RequireReset(t, app)
}

func TestRemovingADomainRuleEndsItsDirectFlows(t *testing.T) {
	f := newRoutedFixture(t)
	app := f.connectToPort(t, httpsPort)
	hello := sendClientHello(t, app, "bank.example")
	requireReceived(t, acceptDestination(t, f.directListener), hello)

	f.useRules(t)

	testapp.RequireReset(t, app)
}

func TestTheSNIOfQUICSelectsTheRouteInBothDirections(t *testing.T) {
	f := newRoutedFixture(t)
	destination, address := testapp.ListenUDP(t, testapp.PublicIPv4Address)
	app := f.ConnectUDP(t, address)
	initials := hostnametest.RecordQUICInitials(t, "bank.example")

	_, err := (&net.Buffers{initials[0], initials[1]}).WriteTo(app)

	require.NoError(t, err)
	requireReceived(t, destination, initials[0])
	_, sender, err := destination.ReadFromUDPAddrPort(make([]byte, len(initials[1])))
	require.NoError(t, err)
	_, err = destination.WriteToUDPAddrPort([]byte("reply"), sender)
	require.NoError(t, err)
	requireReceived(t, app, []byte("reply"))
}

func TestHeldHandshakeMovesToTheNextUpstream(t *testing.T) {
	f := newRoutedFixture(t)
	f.upstream.Load().IPv4.Hold()
	time.AfterFunc(50*time.Millisecond, func() { f.useOutbound(t, redirectedOutbound{newDirect(), f.proxyListener}) })

	hello := sendClientHello(t, f.connectToPort(t, httpsPort), "video.example")

	requireReceived(t, acceptDestination(t, f.proxyListener), hello)
}

func TestInspectedFlowKeepsItsOwnerAfterTheAppClosesItsSocket(t *testing.T) {
	f := newRoutedFixture(t)
	f.profile = contract.TunnelProfile{SplitMode: contract.SplitModeInclude}
	f.useRules(t, "direct bank.example")
	app := f.connectToPort(t, httpsPort)

	f.owner.Store(&contract.ConnectionOwner{UID: contract.UnknownUID})
	hello := sendClientHello(t, app, "bank.example")

	requireReceived(t, acceptDestination(t, f.directListener), hello)
}
