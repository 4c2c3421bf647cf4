package shadowsocks

import (
	"context"

	"github.com/sagernet/sing/common/metadata"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/singbridge"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
)

// newPlainProxy serves the method "none", which relies on the encryption of its
// transport. Datagrams would bypass that transport, so it refuses them.
func newPlainProxy(connector *serverconn.Connector, dialers Dialers) (outbound.Proxy, error) {
	if !dialers.IsStreamEncrypted {
		return nil, serverconn.NewUnsupportedError("Shadowsocks none without TLS")
	}
	return request.NewProxy(connector, dialers.Stream, func(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
		if destination.Network == xnet.Network_UDP {
			return nil, outbound.ErrUDPRefused
		}
		return request.Open(ctx, dialers.Stream.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
			return request.NewPlainCodec(conn, output), metadata.SocksaddrSerializer.WriteAddrPort(output, singbridge.ToSocksaddr(destination))
		})
	}), nil
}
