package underlay

import (
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
)

func bindAppSocket(t *testing.T, config net.ListenConfig) (net.PacketConn, uint16) {
	socket, err := config.ListenPacket(t.Context(), "udp4", ":0")
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	return socket, socket.LocalAddr().(*net.UDPAddr).AddrPort().Port()
}

// getExternalPort returns the port that a peer sees for a direct flow from appPort.
func getExternalPort(t *testing.T, appPort uint16) uint16 {
	peer, err := net.ListenUDP("udp", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer peer.Close()
	require.NoError(t, peer.SetDeadline(time.Now().Add(time.Minute)))
	destination := netip.MustParseAddrPort(peer.LocalAddr().String())
	direct := New(&testplatform.Platform{}).NewDirect()
	defer direct.Close()
	source := netip.AddrPortFrom(netip.MustParseAddr("198.18.0.1"), appPort)
	conn, err := direct.ListenUDP(outbound.WithSourceAddress(t.Context(), source), destination)
	require.NoError(t, err)
	_, err = conn.WriteToUDPAddrPort([]byte("x"), destination)
	require.NoError(t, err)
	_, sender, err := peer.ReadFromUDPAddrPort(make([]byte, 1))
	require.NoError(t, err)
	return sender.Port()
}

func TestDirectFlowKeepsASourcePortThatTheAppShares(t *testing.T) {
	_, appPort := bindAppSocket(t, net.ListenConfig{Control: enableAddressReuse})

	assert.Equal(t, appPort, getExternalPort(t, appPort))
}

func TestDirectFlowUsesAnotherPortWhenTheAppDoesNotShareItsOwn(t *testing.T) {
	_, appPort := bindAppSocket(t, net.ListenConfig{})

	assert.NotEqual(t, appPort, getExternalPort(t, appPort))
}

func TestPortOfAClosedSocketIsLeftFreeForItsApp(t *testing.T) {
	socket, appPort := bindAppSocket(t, net.ListenConfig{})
	require.NoError(t, socket.Close())
	source := netip.AddrPortFrom(netip.MustParseAddr("198.18.0.1"), appPort)

	_, err := New(&testplatform.Platform{}).listenUDPOnSourcePort(t.Context(), source, netip.MustParseAddrPort("127.0.0.1:9"))

	assert.ErrorIs(t, err, errPortNotShared)
}
