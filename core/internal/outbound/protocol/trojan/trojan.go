// Package trojan implements the Trojan protocol.
package trojan

import (
	"context"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/proxy/trojan"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
)

// Options are the contract.Server fields of the same names.
type Options struct {
	Password string
}

type client struct {
	dialer  serverconn.Dialer
	account *trojan.MemoryAccount
}

// New returns a Proxy that sends its requests over the connections of dialer.
func New(connector *serverconn.Connector, dialer serverconn.Dialer, options Options) (outbound.Proxy, error) {
	account, err := (&trojan.Account{Password: options.Password}).AsAccount()
	if err != nil || options.Password == "" {
		return nil, serverconn.NewInvalidFieldError("password")
	}
	created := &client{dialer: dialer, account: account.(*trojan.MemoryAccount)}
	return request.NewProxy(connector, dialer, created.openRequest), nil
}

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	return request.Open(ctx, client.dialer.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
		codec := request.NewPlainCodec(conn, output)
		if destination.Network == xnet.Network_UDP {
			codec.HasPacketAddresses = true
			codec.Encoder = &trojan.PacketWriter{Writer: output, Target: destination}
			codec.NewDecoder = func() (buf.Reader, error) { return &trojan.PacketReader{Reader: conn}, nil }
		}
		// The first write of a ConnWriter produces the header.
		headerWriter := trojan.ConnWriter{Writer: output, Target: destination, Account: client.account}
		_, err := headerWriter.Write(nil)
		return codec, err
	})
}
