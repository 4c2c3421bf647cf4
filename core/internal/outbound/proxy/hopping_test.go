package proxy_test

import (
	"fmt"
	"net"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

// hopPortCount makes it unlikely that several hops in a row select the same port.
const hopPortCount = 32

func TestHysteriaUsesPortRangesInsteadOfPort(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "hysteria2", Obfs: "salamander"})
	server.PortRanges = fmt.Sprintf("%[1]d,%[1]d-%[1]d", server.Port)
	server.Port = testserver.GetFreePort(t)

	requireTCP(t, newProxy(t, server))
}

func TestHysteriaFlowSurvivesHopToAnotherPort(t *testing.T) {
	t.Parallel()
	runConcurrently(t, map[string]string{"plain": "", "gecko": "gecko"}, func(t *testing.T, obfs string) {
		server := testserver.Start(t, contract.Server{Protocol: "hysteria2", Obfs: obfs})
		var lastPort atomic.Int32
		var ports []string
		for range hopPortCount {
			ports = append(ports, fmt.Sprint(startUDPForwarder(t, server.Port, &lastPort)))
		}
		server.PortRanges, server.FinalMask = strings.Join(ports, ","), `{"quicParams":{"udpHop":{"interval":5}}}`
		stream := dialStream(t, newProxy(t, server), testserver.StartTCPEcho(t))

		// The deadline of stream bounds this loop.
		for firstPort := lastPort.Load(); lastPort.Load() == firstPort; time.Sleep(100 * time.Millisecond) {
			requireEcho(t, stream, 100)
		}

		requireEcho(t, stream, 100_000)
	})
}

// startUDPForwarder returns a port that leads to serverPort, and stores it in
// lastPort for each datagram of the client.
func startUDPForwarder(t *testing.T, serverPort int, lastPort *atomic.Int32) uint16 {
	socket, err := net.ListenUDP("udp4", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	local := netip.MustParseAddrPort(socket.LocalAddr().String())
	server := netip.AddrPortFrom(local.Addr(), uint16(serverPort))
	go func() {
		var client netip.AddrPort
		for buffer := make([]byte, 65535); ; {
			length, source, err := socket.ReadFromUDPAddrPort(buffer)
			if err != nil {
				return
			}
			destination := client
			if source != server {
				client, destination = source, server
				lastPort.Store(int32(local.Port()))
			}
			_, _ = socket.WriteToUDPAddrPort(buffer[:length], destination)
		}
	}()
	return local.Port()
}
