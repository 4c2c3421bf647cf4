// Package vless implements the VLESS protocol, with Vision and VLESS encryption.
package vless

import (
	"cmp"
	"context"
	"encoding/base64"
	"io"
	"net"
	"slices"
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

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

var flows = []string{"", "none", vless.XRV, vless.XRV + "-udp443"}

// Options are the contract.Server fields of the same names.
type Options struct {
	UUID, Encryption, Flow string
}

type client struct {
	connector *serverconn.Connector
	dialer    serverconn.Dialer
	user      *protocol.MemoryUser
	flow      string
	// encryption is nil for encryption=none.
	encryption      *encryption.ClientInstance
	suspendDetector *underlay.SuspendDetector
}

// New returns a Proxy that sends its requests over the connections of dialer.
func New(connector *serverconn.Connector, dialer serverconn.Dialer, options Options) (outbound.Proxy, error) {
	if _, err := uuid.ParseString(options.UUID); err != nil {
		return nil, serverconn.NewInvalidFieldError("uuid")
	}
	if !slices.Contains(flows, options.Flow) {
		return nil, serverconn.NewUnsupportedError("VLESS flow")
	}
	created := &client{connector: connector, dialer: dialer, flow: options.Flow, suspendDetector: connector.Network.NewSuspendDetector()}
	if err := created.loadAccount(options); err != nil {
		return nil, serverconn.NewInvalidFieldError("encryption")
	}
	return request.NewProxy(connector, dialer, created.openRequest), nil
}

func (client *client) loadAccount(options Options) (err error) {
	defer panics.Recover(&err)
	settings := conf.VLessOutboundConfig{
		// Build requires an address, which the account does not contain.
		Address:    &conf.Address{Address: xnet.LocalHostIP},
		Id:         options.UUID,
		Encryption: cmp.Or(options.Encryption, "none"),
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

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	header := request.NewHeader(encoding.Version, client.user, destination)
	addons := &encoding.Addons{}
	if strings.HasPrefix(client.flow, vless.XRV) {
		addons.Flow = vless.XRV
	}
	if addons.Flow == vless.XRV && header.Command == protocol.RequestCommandUDP {
		// Only the flow xtls-rprx-vision-udp443 carries QUIC.
		if client.flow == vless.XRV && destination.Port == request.QUICPort {
			return nil, outbound.ErrUDPRefused
		}
		header.Command = protocol.RequestCommandMux
	}
	return request.Open(ctx, client.dialer.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
		secured, err := client.encryptConn(ctx, conn)
		if err != nil {
			return request.Codec{}, err
		}
		codec := request.Codec{Encoder: output, Upload: secured, NewDecoder: newDecoder(secured, header)}
		if addons.Flow == vless.XRV {
			codec = newVisionCodec(secured, output, header)
		}
		switch header.Command {
		case protocol.RequestCommandUDP:
			codec.Encoder = encoding.NewMultiLengthPacketWriter(codec.Encoder)
		case protocol.RequestCommandMux:
			codec = request.WithXUDP(codec, destination)
		}
		return codec, encoding.EncodeRequestHeader(output, header, addons)
	})
}

// encryptConn returns the outermost layer of conn, inside VLESS encryption if that is on.
func (client *client) encryptConn(ctx context.Context, conn *serverconn.Conn) (encrypted net.Conn, err error) {
	if client.encryption == nil {
		return conn.Conn, nil
	}
	client.adjustTicketExpiry()
	err = client.connector.RunStep(ctx, serverconn.StepLogin, conn, func() (err error) {
		encrypted, err = client.encryption.Handshake(conn.Conn)
		return err
	})
	return encrypted, err
}

// adjustTicketExpiry counts suspend against the ticket of VLESS encryption, which Xray
// times on the monotonic clock. The server drops a request with an expired ticket.
func (client *client) adjustTicketExpiry() {
	client.encryption.RWLock.Lock()
	defer client.encryption.RWLock.Unlock()
	client.encryption.Expire = client.encryption.Expire.Add(-client.suspendDetector.TakeSuspendedTime())
}

func newDecoder(reader io.Reader, header *protocol.RequestHeader) func() (buf.Reader, error) {
	return func() (buf.Reader, error) {
		_, err := encoding.DecodeResponseHeader(reader, header)
		if header.Command == protocol.RequestCommandUDP {
			return encoding.NewLengthPacketReader(reader), err
		}
		return &buf.SingleReader{Reader: reader}, err
	}
}
