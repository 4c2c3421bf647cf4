package xray

import (
	"context"
	"hash/crc32"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/proxy/vmess"
	"github.com/xtls/xray-core/proxy/vmess/encoding"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

type vmessClient struct {
	dialer  serverDialer
	account *vmess.MemoryAccount
}

func newVMessClient(server contract.Server, dialer serverDialer) (protocolClient, error) {
	settings := conf.VMessAccount{ID: server.UUID, Security: server.Encryption}
	account, err := settings.Build().AsAccount()
	if err != nil {
		return nil, transport.NewInvalidFieldError("uuid")
	}
	return &vmessClient{dialer: dialer, account: account.(*vmess.MemoryAccount)}, nil
}

func (client *vmessClient) openRequest(ctx context.Context, destination xnet.Destination) (*request, error) {
	header := newRequestHeader(encoding.Version, &protocol.MemoryUser{Account: client.account}, destination)
	header.Security = client.account.Security
	header.Option = protocol.RequestOptionChunkStream | protocol.RequestOptionChunkMasking | protocol.RequestOptionGlobalPadding
	// The seed fixes, per account, how much of an invalid response is drained.
	session := encoding.NewClientSession(ctx, int64(crc32.ChecksumIEEE(client.account.ID.CmdKey())))

	return dialRequest(ctx, client.dialer.dialConnection, func(opened *request) error {
		if err := session.EncodeRequestHeader(header, &opened.output); err != nil {
			return err
		}
		encoder, err := session.EncodeRequestBody(header, &opened.output)
		if err != nil {
			return err
		}
		opened.encoder = skipEmptyPayloads(encoder)
		opened.newDecoder = func() (buf.Reader, error) {
			reader := &buf.BufferedReader{Reader: opened.newReader()}
			if _, err := session.DecodeResponseHeader(reader); err != nil {
				return nil, err
			}
			return session.DecodeResponseBody(header, reader)
		}
		if header.Command == protocol.RequestCommandMux {
			addXUDP(opened, destination)
		}
		return nil
	})
}
