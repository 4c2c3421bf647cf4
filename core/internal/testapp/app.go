// Package testapp plays the apps of a phone in tests: a second network stack on
// the other end of an in-memory TUN. It verifies the checksums that it receives,
// and drops packets above the MTU, as the kernels of many phones do.
package testapp

import (
	"context"
	"net"
	"net/netip"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/link/channel"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv6"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"

	"homeport/core/internal/policy"
)

// Timeout bounds each operation, so that a fault fails its test and never hangs it.
const Timeout = time.Minute

const (
	nicID                  = 1
	queueLength            = 16384
	linuxReceiveBufferSize = 128 << 10
)

// The source addresses of the apps.
var (
	IPv4Address = netip.MustParseAddr("198.18.0.1")
	IPv6Address = netip.MustParseAddr("fd68:6f6d:6570::1")
)

// App is safe for concurrent use.
type App struct {
	network *stack.Stack
	link    *channel.Endpoint
	device  atomic.Pointer[os.File]
	workers sync.WaitGroup
	// OpenDeviceCount is the number of TUNs that the core has not closed.
	OpenDeviceCount atomic.Int64
}

// New returns an App without a TUN. The core must close its TUNs before t ends.
func New(t testing.TB) *App {
	app := &App{
		link: channel.New(queueLength, policy.TunMTU, ""),
		network: stack.New(stack.Options{
			NetworkProtocols:   []stack.NetworkProtocolFactory{ipv4.NewProtocol, ipv6.NewProtocol},
			TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol},
		}),
	}
	require.Nil(t, app.network.SetTransportProtocolOption(tcp.ProtocolNumber, new(tcpip.TCPTimeWaitTimeoutOption(time.Second))))
	require.Nil(t, app.network.SetTransportProtocolOption(tcp.ProtocolNumber, new(tcpip.TCPRecovery(0))))
	require.Nil(t, app.network.SetTransportProtocolOption(tcp.ProtocolNumber, &tcpip.TCPReceiveBufferSizeRangeOption{
		Min: tcp.MinBufferSize, Default: linuxReceiveBufferSize, Max: tcp.MaxBufferSize,
	}))
	// A closed socket vanishes once its FIN is acknowledged, so that it answers the
	// core's probe with a reset, as Linux does.
	require.Nil(t, app.network.SetTransportProtocolOption(tcp.ProtocolNumber, new(tcpip.TCPLingerTimeoutOption(time.Millisecond))))
	require.Nil(t, app.network.CreateNIC(nicID, app.link))
	for _, address := range []netip.Addr{IPv4Address, IPv6Address} {
		local, protocol := convertAddress(netip.AddrPortFrom(address, 0))
		protocolAddress := tcpip.ProtocolAddress{Protocol: protocol, AddressWithPrefix: local.Addr.WithPrefix()}
		require.Nil(t, app.network.AddProtocolAddress(nicID, protocolAddress, stack.AddressProperties{}))
	}
	app.network.AddRoute(tcpip.Route{Destination: header.IPv4EmptySubnet, NIC: nicID})
	app.network.AddRoute(tcpip.Route{Destination: header.IPv6EmptySubnet, NIC: nicID})
	ctx, cancel := context.WithCancel(context.Background())
	app.workers.Go(func() { app.sendPackets(ctx) })
	t.Cleanup(func() {
		cancel()
		app.workers.Wait()
		app.network.Close()
	})
	return app
}

// OpenTun has the contract of Platform.OpenTun.
func (app *App) OpenTun(string) (int32, error) {
	device, coreDescriptor, err := NewDevicePair()
	if err != nil {
		return 0, err
	}
	app.OpenDeviceCount.Add(1)
	app.device.Store(device)
	app.workers.Go(func() { app.receivePackets(device) })
	return int32(coreDescriptor), nil
}

// NewDevicePair returns the two ends of an in-memory TUN.
func NewDevicePair() (appDevice *os.File, coreDescriptor int, err error) {
	descriptors, err := unix.Socketpair(unix.AF_UNIX, unix.SOCK_SEQPACKET, 0)
	if err != nil {
		return nil, 0, err
	}
	err = unix.SetNonblock(descriptors[0], true)
	return os.NewFile(uintptr(descriptors[0]), "app"), descriptors[1], err
}

// DialTCP returns a connection whose deadline is Timeout.
func (app *App) DialTCP(destination netip.AddrPort) (*gonet.TCPConn, error) {
	ctx, cancel := context.WithTimeout(context.Background(), Timeout)
	defer cancel()
	remote, protocol := convertAddress(destination)
	conn, err := gonet.DialContextTCP(ctx, app.network, remote, protocol)
	if err != nil {
		return nil, err
	}
	return conn, conn.SetDeadline(time.Now().Add(Timeout))
}

// ConnectTCP is DialTCP for a connection that must succeed and ends with t.
func (app *App) ConnectTCP(t testing.TB, destination netip.AddrPort) *gonet.TCPConn {
	conn, err := app.DialTCP(destination)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	return conn
}

// ResetTCP aborts conn, as a close with SO_LINGER 0 does.
func (app *App) ResetTCP(conn net.Conn) {
	if conn.RemoteAddr() == nil {
		// The connection has already ended.
		return
	}
	local, protocol := convertAddress(netip.MustParseAddrPort(conn.LocalAddr().String()))
	remote, _ := convertAddress(netip.MustParseAddrPort(conn.RemoteAddr().String()))
	id := stack.TransportEndpointID{LocalAddress: local.Addr, LocalPort: local.Port, RemoteAddress: remote.Addr, RemotePort: remote.Port}
	app.network.FindTransportEndpoint(protocol, tcp.ProtocolNumber, id, nicID).Abort()
}

// ConnectUDP returns a connected socket whose deadline is Timeout.
func (app *App) ConnectUDP(t testing.TB, destination netip.AddrPort) net.Conn {
	remote, protocol := convertAddress(destination)
	return app.openUDP(t, &remote, protocol)
}

// ListenUDP returns an unconnected IPv4 socket whose deadline is Timeout.
func (app *App) ListenUDP(t testing.TB) net.PacketConn {
	return app.openUDP(t, nil, ipv4.ProtocolNumber)
}

func (app *App) openUDP(t testing.TB, remote *tcpip.FullAddress, protocol tcpip.NetworkProtocolNumber) *gonet.UDPConn {
	conn, err := gonet.DialUDP(app.network, nil, remote, protocol)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(Timeout)))
	return conn
}

func (app *App) sendPackets(ctx context.Context) {
	for packet := app.link.ReadContext(ctx); packet != nil; packet = app.link.ReadContext(ctx) {
		view := packet.ToView()
		_, _ = app.device.Load().Write(view.AsSlice())
		view.Release()
		packet.DecRef()
	}
}

func (app *App) receivePackets(device *os.File) {
	defer app.OpenDeviceCount.Add(-1)
	defer device.Close()
	data := make([]byte, policy.TunMTU)
	for size, err := device.Read(data); err == nil; size, err = device.Read(data) {
		protocol := ipv4.ProtocolNumber
		if header.IPVersion(data) == header.IPv6Version {
			protocol = ipv6.ProtocolNumber
		}
		packet := stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithData(data[:size])})
		app.link.InjectInbound(protocol, packet)
		packet.DecRef()
	}
}

func convertAddress(address netip.AddrPort) (tcpip.FullAddress, tcpip.NetworkProtocolNumber) {
	converted := tcpip.FullAddress{Addr: tcpip.AddrFromSlice(address.Addr().AsSlice()), Port: address.Port()}
	if address.Addr().Is4() {
		return converted, ipv4.ProtocolNumber
	}
	return converted, ipv6.ProtocolNumber
}
