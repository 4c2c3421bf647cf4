package testapp

import (
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
)

// Apps dial the public addresses, and a test's outbound or server maps them to
// LoopbackAddress, keeping the port.
var (
	LoopbackAddress   = netip.MustParseAddr("127.0.0.1")
	PublicIPv4Address = netip.MustParseAddr("203.0.113.1")
	PublicIPv6Address = netip.MustParseAddr("2001:db8::1")
)

// RunForEachFamily runs test with the public address of each family.
func RunForEachFamily(t *testing.T, test func(t *testing.T, address netip.Addr)) {
	t.Run("IPv4", func(t *testing.T) { test(t, PublicIPv4Address) })
	t.Run("IPv6", func(t *testing.T) { test(t, PublicIPv6Address) })
}

// ListenTCP opens a loopback listener, and returns its port joined to address.
func ListenTCP(t testing.TB, address netip.Addr) (*net.TCPListener, netip.AddrPort) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: LoopbackAddress.AsSlice()})
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	require.NoError(t, listener.SetDeadline(time.Now().Add(Timeout)))
	return listener, netip.AddrPortFrom(address, listener.Addr().(*net.TCPAddr).AddrPort().Port())
}

// ListenUDP opens a loopback socket, and returns its port joined to address.
func ListenUDP(t testing.TB, address netip.Addr) (*net.UDPConn, netip.AddrPort) {
	conn, err := net.ListenUDP("udp", &net.UDPAddr{IP: LoopbackAddress.AsSlice()})
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(Timeout)))
	return conn, netip.AddrPortFrom(address, conn.LocalAddr().(*net.UDPAddr).AddrPort().Port())
}

// ConnectTCPPair opens a connection to address and returns both of its ends.
func (app *App) ConnectTCPPair(t testing.TB, address netip.Addr) (appConn *gonet.TCPConn, destinationConn *net.TCPConn) {
	listener, destination := ListenTCP(t, address)
	appConn = app.ConnectTCP(t, destination)
	destinationConn, err := listener.AcceptTCP()
	require.NoError(t, err)
	t.Cleanup(func() { destinationConn.Close() })
	require.NoError(t, destinationConn.SetDeadline(time.Now().Add(Timeout)))
	return appConn, destinationConn
}
