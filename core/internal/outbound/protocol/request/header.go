package request

import (
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/xudp"
)

const (
	dnsPort = 53
	// QUICPort is the UDP port of HTTP/3.
	QUICPort = 443
)

// NewHeader returns the VLESS or VMess header for destination. UDP uses
// XUDP, except for DNS and QUIC, which never change their destination.
func NewHeader(version byte, user *protocol.MemoryUser, destination xnet.Destination) *protocol.RequestHeader {
	header := &protocol.RequestHeader{Version: version, User: user, Address: destination.Address, Port: destination.Port}
	switch {
	case destination.Network == xnet.Network_TCP:
		header.Command = protocol.RequestCommandTCP
	case destination.Port == dnsPort || destination.Port == QUICPort:
		header.Command = protocol.RequestCommandUDP
	default:
		header.Command = protocol.RequestCommandMux
	}
	return header
}

// WithXUDP returns codec with the datagram framing of the command Mux.
func WithXUDP(codec Codec, destination xnet.Destination) Codec {
	framed := codec
	framed.Encoder = xudp.NewPacketWriter(codec.Encoder, destination, [8]byte{})
	framed.NewDecoder = func() (buf.Reader, error) {
		decoder, err := codec.NewDecoder()
		return xudp.NewPacketReader(&buf.BufferedReader{Reader: decoder}), err
	}
	return framed
}
