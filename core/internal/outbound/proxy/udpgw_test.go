package proxy_test

import (
	"encoding/binary"
	"io"
	"net"
	"net/netip"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

// startUDPGW returns the port of a stand-in for badvpn-udpgw. It serves IPv4
// destinations that answer each datagram once.
func startUDPGW(t *testing.T) int {
	return int(testserver.StartTCP(t, func(conn net.Conn) {
		const headerSize = 9
		var length uint16
		for binary.Read(conn, binary.LittleEndian, &length) == nil {
			frame := make([]byte, length)
			if _, err := io.ReadFull(conn, frame); err != nil || length < headerSize {
				continue
			}
			destination := netip.AddrPortFrom(netip.AddrFrom4([4]byte(frame[3:7])), binary.BigEndian.Uint16(frame[7:]))
			response := slices.Concat([]byte{0}, frame[1:headerSize], relayDatagram(frame[headerSize:], destination))
			_, _ = conn.Write(append(binary.LittleEndian.AppendUint16(nil, uint16(len(response))), response...))
		}
	}).Port())
}

func relayDatagram(payload []byte, destination netip.AddrPort) []byte {
	socket, err := net.DialUDP("udp", nil, net.UDPAddrFromAddrPort(destination))
	if err != nil {
		return nil
	}
	defer socket.Close()
	_, _ = socket.Write(payload)
	response := make([]byte, 65535)
	length, _ := socket.Read(response)
	return response[:length]
}

func TestSSHCarriesTCPAndUDP(t *testing.T) {
	for _, security := range []string{"none", "tls"} {
		t.Run(security, func(t *testing.T) {
			client := newProxy(t, testserver.Start(t, contract.Server{Protocol: "ssh", Security: security, UDPGWPort: startUDPGW(t)}))

			requireTCP(t, client)
			requireUDP(t, client)
		})
	}
}

func TestUDPGWKeepsAssociationsApart(t *testing.T) {
	client := newProxy(t, testserver.Start(t, contract.Server{Protocol: "ssh", UDPGWPort: startUDPGW(t)}))
	destination := testserver.StartUDPEcho(t)
	_, err := listenUDP(t, client, destination).WriteToUDPAddrPort([]byte("first"), destination)
	require.NoError(t, err)

	response := exchangeDatagram(t, listenUDP(t, client, destination), []byte("second"), destination)

	require.Equal(t, "second", string(response))
}

func TestFullUDPGWRefusesTheUDPOfApps(t *testing.T) {
	closingGateway := testserver.StartTCP(t, func(net.Conn) {})
	app := startApp(t, newProxy(t, testserver.Start(t, contract.Server{Protocol: "ssh", UDPGWPort: int(closingGateway.Port())})))

	testapp.RequireUDPRefusal(t, app.ConnectUDP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, 443)))
}
