package xray

import (
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/xudp"
)

const (
	dnsPort  = 53
	quicPort = 443
)

// newRequestHeader returns the VLESS or VMess header for destination. UDP uses
// XUDP, except for DNS and QUIC, which never change their destination.
func newRequestHeader(version byte, user *protocol.MemoryUser, destination xnet.Destination) *protocol.RequestHeader {
	header := &protocol.RequestHeader{Version: version, User: user, Address: destination.Address, Port: destination.Port}
	switch {
	case destination.Network == xnet.Network_TCP:
		header.Command = protocol.RequestCommandTCP
	case destination.Port == dnsPort || destination.Port == quicPort:
		header.Command = protocol.RequestCommandUDP
	default:
		header.Command = protocol.RequestCommandMux
	}
	return header
}

// addXUDP frames the datagrams of a request whose command is Mux.
func addXUDP(opened *request, destination xnet.Destination) {
	opened.encoder = xudp.NewPacketWriter(opened.encoder, destination, [8]byte{})
	newStreamDecoder := opened.newDecoder
	opened.newDecoder = func() (buf.Reader, error) {
		decoder, err := newStreamDecoder()
		return xudp.NewPacketReader(&buf.BufferedReader{Reader: decoder}), err
	}
}
