package xray

import (
	"cmp"
	"context"
	"encoding/base64"
	"io"
	"strings"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/uuid"
	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/proxy/vless"
	"github.com/xtls/xray-core/proxy/vless/encoding"
	"github.com/xtls/xray-core/proxy/vless/encryption"
	vlessoutbound "github.com/xtls/xray-core/proxy/vless/outbound"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
)

type vlessClient struct {
	connector *transport.Connector
	dialer    serverDialer
	user      *protocol.MemoryUser
	flow      string
	// encryption is nil for encryption=none.
	encryption *encryption.ClientInstance
}

func newVLESSClient(server contract.Server, connector *transport.Connector, dialer serverDialer) (protocolClient, error) {
	if _, err := uuid.ParseString(server.UUID); err != nil {
		return nil, transport.NewInvalidFieldError("uuid")
	}
	client := &vlessClient{connector: connector, dialer: dialer, flow: server.Flow}
	if err := client.loadAccount(server); err != nil {
		return nil, transport.NewInvalidFieldError("encryption")
	}
	return client, nil
}

func (client *vlessClient) loadAccount(server contract.Server) (err error) {
	defer outbound.RecoverPanic(&err)
	settings := conf.VLessOutboundConfig{
		Address:    &conf.Address{Address: xnet.ParseAddress(server.Host)},
		Id:         server.UUID,
		Encryption: cmp.Or(server.Encryption, "none"),
	}
	config, err := settings.Build()
	if err != nil {
		return err
	}
	if client.user, err = config.(*vlessoutbound.Config).Vnext.User.ToMemoryUser(); err != nil {
		return err
	}
	account := client.user.Account.(*vless.MemoryAccount)
	if account.Encryption == "none" {
		return nil
	}
	var publicKeys [][]byte
	for text := range strings.SplitSeq(account.Encryption, ".") {
		publicKey, err := base64.RawURLEncoding.DecodeString(text)
		if err != nil {
			return err
		}
		publicKeys = append(publicKeys, publicKey)
	}
	client.encryption = &encryption.ClientInstance{}
	return client.encryption.Init(publicKeys, account.XorMode, account.Seconds, account.Padding)
}

func (client *vlessClient) openRequest(ctx context.Context, destination xnet.Destination) (*request, error) {
	header := newRequestHeader(encoding.Version, client.user, destination)
	addons := &encoding.Addons{}
	if strings.HasPrefix(client.flow, vless.XRV) {
		addons.Flow = vless.XRV
	}
	if addons.Flow == vless.XRV && header.Command == protocol.RequestCommandUDP {
		// Only the flow xtls-rprx-vision-udp443 carries QUIC.
		if client.flow == vless.XRV && destination.Port == quicPort {
			return nil, outbound.ErrUDPRefused
		}
		header.Command = protocol.RequestCommandMux
	}
	return dialRequest(ctx, client.dialer.dialConnection, func(opened *request) error {
		if err := client.addEncryption(ctx, opened.connection); err != nil {
			return err
		}
		opened.newDecoder = newVLESSDecoder(opened.conn, header)
		if addons.Flow == vless.XRV {
			addVision(opened, header)
		}
		switch header.Command {
		case protocol.RequestCommandUDP:
			opened.encoder = encoding.NewMultiLengthPacketWriter(opened.encoder)
		case protocol.RequestCommandMux:
			addXUDP(opened, destination)
		}
		return encoding.EncodeRequestHeader(&opened.output, header, addons)
	})
}

func (client *vlessClient) addEncryption(ctx context.Context, connection *connection) error {
	if client.encryption == nil {
		return nil
	}
	return client.connector.RunStep(ctx, transport.StepLogin, connection, func() (err error) {
		connection.conn, err = client.encryption.Handshake(connection.conn)
		return err
	})
}

func newVLESSDecoder(reader io.Reader, header *protocol.RequestHeader) func() (buf.Reader, error) {
	return func() (buf.Reader, error) {
		_, err := encoding.DecodeResponseHeader(reader, header)
		if header.Command == protocol.RequestCommandUDP {
			return encoding.NewLengthPacketReader(reader), err
		}
		return &buf.SingleReader{Reader: reader}, err
	}
}
