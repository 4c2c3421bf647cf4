// Package vmess implements the VMess protocol with AEAD headers.
package vmess

import (
	"context"
	"hash/crc32"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/proxy/vmess"
	"github.com/xtls/xray-core/proxy/vmess/encoding"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
)

// Options are the contract.Server fields of the same names.
type Options struct {
	UUID, Encryption string
}

type client struct {
	dialer  serverconn.Dialer
	account *vmess.MemoryAccount
}

// New returns a Proxy that sends its requests over the connections of dialer.
func New(connector *serverconn.Connector, dialer serverconn.Dialer, options Options) (outbound.Proxy, error) {
	settings := conf.VMessAccount{ID: options.UUID, Security: options.Encryption}
	account, err := settings.Build().AsAccount()
	if err != nil {
		return nil, serverconn.NewInvalidFieldError("uuid")
	}
	created := &client{dialer: dialer, account: account.(*vmess.MemoryAccount)}
	return request.NewProxy(connector, dialer, created.openRequest), nil
}

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	header := request.NewHeader(encoding.Version, &protocol.MemoryUser{Account: client.account}, destination)
	header.Security = client.account.Security
	header.Option = protocol.RequestOptionChunkStream | protocol.RequestOptionChunkMasking | protocol.RequestOptionGlobalPadding
	// The seed fixes, per account, how much of an invalid response is drained.
	session := encoding.NewClientSession(ctx, int64(crc32.ChecksumIEEE(client.account.ID.CmdKey())))

	return request.Open(ctx, client.dialer.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
		if err := session.EncodeRequestHeader(header, output); err != nil {
			return request.Codec{}, err
		}
		encoder, err := session.EncodeRequestBody(header, output)
		codec := request.Codec{Encoder: request.SkipEmptyPayloads(encoder), Upload: conn, NewDecoder: func() (buf.Reader, error) {
			reader := &buf.BufferedReader{Reader: &buf.SingleReader{Reader: conn}}
			if _, err := session.DecodeResponseHeader(reader); err != nil {
				return nil, err
			}
			return session.DecodeResponseBody(header, reader)
		}}
		if header.Command == protocol.RequestCommandMux {
			codec = request.WithXUDP(codec, destination)
		}
		return codec, err
	})
}
