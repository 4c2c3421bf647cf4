package xray

import (
	"context"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/proxy/trojan"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

type trojanClient struct {
	dialer  serverDialer
	account *trojan.MemoryAccount
}

func newTrojanClient(server contract.Server, dialer serverDialer) (protocolClient, error) {
	account, err := (&trojan.Account{Password: server.Password}).AsAccount()
	if err != nil || server.Password == "" {
		return nil, transport.NewInvalidFieldError("password")
	}
	return &trojanClient{dialer: dialer, account: account.(*trojan.MemoryAccount)}, nil
}

func (client *trojanClient) openRequest(ctx context.Context, destination xnet.Destination) (*request, error) {
	return dialRequest(ctx, client.dialer.dialConnection, func(opened *request) error {
		opened.decoder = opened.newReader()
		if destination.Network == xnet.Network_UDP {
			opened.hasPacketAddresses = true
			opened.encoder = &trojan.PacketWriter{Writer: &opened.output, Target: destination}
			opened.decoder = &trojan.PacketReader{Reader: opened.conn}
		}
		// The first write of a ConnWriter produces the header.
		headerWriter := trojan.ConnWriter{Writer: &opened.output, Target: destination, Account: client.account}
		_, err := headerWriter.Write(nil)
		return err
	})
}
