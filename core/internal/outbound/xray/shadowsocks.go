package xray

import (
	"cmp"
	"context"
	"net"
	"strings"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/transport/internet"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
)

// shadowsocksCipher is one edition of the protocol: AEAD or 2022.
type shadowsocksCipher interface {
	initializeStream(opened *request, destination xnet.Destination) error
	initializePackets(opened *request)
}

type shadowsocksClient struct {
	server    contract.Server
	connector *transport.Connector
	dialer    serverDialer
	cipher    shadowsocksCipher
	masks     *masks
}

func newShadowsocksClient(server contract.Server, connector *transport.Connector, dialer serverDialer) (protocolClient, error) {
	newCipher := newAEADCipher
	if strings.HasPrefix(server.Method, "2022-") {
		newCipher = new2022Cipher
	}
	cipher, err := newCipher(server)
	if err != nil {
		return nil, err
	}
	masks, err := newMasks(server)
	if err != nil {
		return nil, err
	}
	return &shadowsocksClient{server: server, connector: connector, dialer: dialer, cipher: cipher, masks: masks}, nil
}

func (client *shadowsocksClient) openRequest(ctx context.Context, destination xnet.Destination) (*request, error) {
	if destination.Network == xnet.Network_TCP {
		return dialRequest(ctx, client.dialer.dialConnection, func(opened *request) error {
			return client.cipher.initializeStream(opened, destination)
		})
	}
	if !isReachableOverUDP(client.server) {
		return nil, outbound.ErrUDPRefused
	}
	return dialRequest(ctx, client.dialUDP, func(opened *request) error {
		opened.hasPacketAddresses = true
		client.cipher.initializePackets(opened)
		return nil
	})
}

// isReachableOverUDP is false where a transport, TLS or a path suggests a web server
// or a CDN in front of server. UDP bypasses the transport and the plugin (SIP003).
func isReachableOverUDP(server contract.Server) bool {
	isDirect := cmp.Or(server.Network, "tcp") == "tcp"
	if server.Plugin == "v2ray-plugin" {
		server = applyV2RayPluginOptions(server)
		isDirect = cmp.Or(server.Path, "/") == "/"
	}
	return isDirect && cmp.Or(server.Security, "none") == "none"
}

func (client *shadowsocksClient) dialUDP(ctx context.Context) (*connection, error) {
	address, err := client.connector.ResolveUDPAddress(ctx, client.server.Host, client.server.Port)
	if err != nil {
		return nil, err
	}
	socket, err := client.connector.ListenUDP(ctx)
	if err != nil {
		return nil, err
	}
	masked, err := client.masks.wrapPacketConn(socket)
	if err != nil {
		return nil, err
	}
	conn := &internet.PacketConnWrapper{PacketConn: masked, Dest: net.UDPAddrFromAddrPort(address)}
	return &connection{Closer: conn, conn: conn}, nil
}
