package relay

import (
	"context"
	"io"
	"net"
	"net/netip"
	"sync/atomic"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const testFlowLimit = 4

var gameOwner = contract.ConnectionOwner{UID: 10001, PackageNames: []string{"com.example.game"}}

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// fixture connects an app to a Relay whose outbounds lead to loopback.
type fixture struct {
	*testapp.App
	relay    *Relay
	clock    *clockwork.FakeClock
	upstream atomic.Pointer[Upstream]
	owner    atomic.Pointer[contract.ConnectionOwner]
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{App: testapp.New(t), clock: clockwork.NewFakeClock()}
	f.owner.Store(&gameOwner)
	f.useProxy(t, loopbackOutbound{})
	f.relay = New(Config{
		Platform:  &testplatform.Platform{GetConnectionOwnerFunc: f.getConnectionOwner},
		Clock:     f.clock,
		Resolver:  echoResolver{},
		GetProxy:  func(context.Context) (*Upstream, error) { return f.upstream.Load(), nil },
		NewDirect: func() outbound.Outbound { return loopbackOutbound{Outbound: newDirect()} },
		FlowLimit: testFlowLimit,

		AssociationLimit: testFlowLimit,
	})
	routes := policy.NewRoutes(routing.Rules{}, contract.Server{}, true)
	f.relay.SetPolicy(policy.NewTunnel(contract.TunnelProfile{}, contract.Network{}, routes, nil))
	stack, err := netstack.New(f.relay)
	require.NoError(t, err)
	t.Cleanup(stack.Close)
	t.Cleanup(f.relay.Close)
	fileDescriptor, err := f.OpenTun("")
	require.NoError(t, err)
	require.NoError(t, stack.SetDevice(int(fileDescriptor)))
	return f
}

// getConnectionOwner lists UDP sockets as the kernel lists unconnected ones.
func (f *fixture) getConnectionOwner(protocol int32, _ string, _ int32, destinationAddress string, _ int32) (string, error) {
	if protocol == protocolUDP && !netip.MustParseAddr(destinationAddress).IsUnspecified() {
		return contract.EncodeJSON(contract.ConnectionOwner{UID: contract.UnknownUID}), nil
	}
	return contract.EncodeJSON(f.owner.Load()), nil
}

func (f *fixture) useProxy(t *testing.T, proxy loopbackOutbound) {
	proxy.Outbound = newDirect()
	f.useOutbound(t, proxy)
}

func (f *fixture) useOutbound(t *testing.T, proxy outbound.Outbound) {
	next := NewUpstream(proxy)
	t.Cleanup(next.Close)
	if previous := f.upstream.Swap(next); previous != nil {
		previous.Close()
	}
}

func (f *fixture) useControl(appMode string) {
	control := contract.ControlProfile{AppMode: appMode, Apps: gameOwner.PackageNames}
	f.relay.SetPolicy(policy.NewControl(contract.Profile{Control: control}))
}

func newDirect() outbound.Outbound {
	return underlay.New(&testplatform.Platform{}).NewDirect()
}

// loopbackOutbound sends each flow to its port on loopback.
type loopbackOutbound struct {
	outbound.Outbound
	refusesUDP   bool
	panicsOnRead bool
}

func (target loopbackOutbound) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	stream, err := target.Outbound.DialTCP(ctx, getLoopbackAddress(netip.MustParseAddrPort(address)).String())
	if target.panicsOnRead {
		return faultyStream{stream}, err
	}
	return stream, err
}

func (target loopbackOutbound) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	if target.refusesUDP {
		return nil, outbound.ErrUDPRefused
	}
	conn, err := target.Outbound.ListenUDP(ctx, destination)
	return loopbackPacketConn{conn, destination.Addr()}, err
}

type faultyStream struct{ outbound.Stream }

func (stream faultyStream) Read(data []byte) (int, error) {
	_, _ = stream.Stream.Read(data)
	panic("stream fault")
}

type loopbackPacketConn struct {
	outbound.PacketConn
	remoteAddress netip.Addr
}

func (conn loopbackPacketConn) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	return conn.PacketConn.WriteToUDPAddrPort(payload, getLoopbackAddress(destination))
}

func (conn loopbackPacketConn) ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error) {
	size, sender, err := conn.PacketConn.ReadFromUDPAddrPort(payload)
	return size, netip.AddrPortFrom(conn.remoteAddress, sender.Port()), err
}

func getLoopbackAddress(destination netip.AddrPort) netip.AddrPort {
	return netip.AddrPortFrom(testapp.LoopbackAddress, destination.Port())
}

type echoResolver struct{}

func (echoResolver) AnswerUDP(_ context.Context, query []byte) []byte { return query }

func (echoResolver) ServeTCP(_ context.Context, client net.Conn) {
	defer client.Close()
	_, _ = io.Copy(client, client)
}
