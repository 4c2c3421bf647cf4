package testserver

import (
	"cmp"
	"context"
	"crypto/ecdh"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.zx2c4.com/wireguard/conn"
	"golang.zx2c4.com/wireguard/device"
	"golang.zx2c4.com/wireguard/tun/tuntest"

	"homeport/core/internal/contract"
)

func startWireGuard(t testing.TB, server *contract.Server, settings options) {
	serverKey, serverErr := ecdh.X25519().GenerateKey(rand.Reader)
	clientKey, clientErr := ecdh.X25519().GenerateKey(rand.Reader)
	socket, socketErr := net.ListenUDP("udp", &net.UDPAddr{IP: net.ParseIP(server.Host)})
	require.NoError(t, errors.Join(serverErr, clientErr, socketErr))
	presharedKey, encode := GenerateBytes(device.NoisePresharedKeySize), base64.StdEncoding.EncodeToString
	server.PrivateKey, server.PublicKey, server.PresharedKey = encode(clientKey.Bytes()), encode(serverKey.PublicKey().Bytes()), encode(presharedKey)
	server.Port = socket.LocalAddr().(*net.UDPAddr).Port
	server.LocalAddresses = cmp.Or(server.LocalAddresses, "10.8.0.2/24,fd08::2")

	packets := tuntest.NewChannelTUN()
	peer := device.NewDevice(packets.TUN(), loopbackBind{socket}, device.NewLogger(device.LogLevelSilent, ""))
	stopRouter := startRouter(t, packets, settings.redirect)
	context.AfterFunc(settings.ctx, func() {
		socket.Close()
		peer.Close()
		stopRouter()
	})
	config := "private_key=%x\npublic_key=%x\npreshared_key=%x\nallowed_ip=0.0.0.0/0\nallowed_ip=::/0\n"
	require.NoError(t, peer.IpcSet(fmt.Sprintf(config, serverKey.Bytes(), clientKey.PublicKey().Bytes(), presharedKey)))
	require.NoError(t, peer.Up())
}

// loopbackBind replaces the library's conn.Bind, which listens on every interface.
type loopbackBind struct {
	socket *net.UDPConn
}

func (bind loopbackBind) Open(uint16) ([]conn.ReceiveFunc, uint16, error) {
	receive := func(buffers [][]byte, sizes []int, endpoints []conn.Endpoint) (int, error) {
		size, source, err := bind.socket.ReadFromUDPAddrPort(buffers[0])
		if err != nil {
			return 0, net.ErrClosed
		}
		sizes[0], endpoints[0] = size, &conn.StdNetEndpoint{AddrPort: source}
		return 1, nil
	}
	return []conn.ReceiveFunc{receive}, 0, errors.Join(bind.socket.SetReadBuffer(4<<20), bind.socket.SetReadDeadline(time.Time{}))
}

func (bind loopbackBind) Send(messages [][]byte, endpoint conn.Endpoint) error {
	_, err := bind.socket.WriteToUDPAddrPort(messages[0], endpoint.(*conn.StdNetEndpoint).AddrPort)
	return err
}

func (bind loopbackBind) Close() error                           { return bind.socket.SetReadDeadline(time.Now()) }
func (loopbackBind) ParseEndpoint(string) (conn.Endpoint, error) { return nil, errors.ErrUnsupported }
func (loopbackBind) SetMark(uint32) error                        { return nil }
func (loopbackBind) BatchSize() int                              { return 1 }
