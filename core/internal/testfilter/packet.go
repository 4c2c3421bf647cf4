package testfilter

import (
	"net/netip"
	"slices"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

const (
	resetHopLimit      = 64
	minQUICInitialSize = 1200
)

type flowKey struct {
	protocol            tcpip.TransportProtocolNumber
	source, destination netip.AddrPort
}

type packet struct {
	key flowKey
	ip  header.Network
	// tcp is nil for UDP.
	tcp     header.TCP
	payload []byte
}

// parsePacket expects a well-formed packet, as the kernel writes to a TUN.
func parsePacket(data []byte) (parsed packet, isTransport bool) {
	parsed.ip = header.IPv6(data)
	if ipv4 := header.IPv4(data); header.IPVersion(data) == header.IPv4Version {
		if ipv4.FragmentOffset() > 0 {
			return parsed, false
		}
		parsed.ip = ipv4
	}
	var transport header.Transport
	switch parsed.ip.TransportProtocol() {
	case header.TCPProtocolNumber:
		parsed.tcp = parsed.ip.Payload()
		transport = parsed.tcp
	case header.UDPProtocolNumber:
		transport = header.UDP(parsed.ip.Payload())
	default:
		return parsed, false
	}
	parsed.payload = transport.Payload()
	parsed.key = flowKey{
		protocol:    parsed.ip.TransportProtocol(),
		source:      toAddrPort(parsed.ip.SourceAddress(), transport.SourcePort()),
		destination: toAddrPort(parsed.ip.DestinationAddress(), transport.DestinationPort()),
	}
	return parsed, true
}

func toAddrPort(address tcpip.Address, port uint16) netip.AddrPort {
	converted, _ := netip.AddrFromSlice(address.AsSlice())
	return netip.AddrPortFrom(converted, port)
}

func (packet packet) isSYN() bool {
	return packet.tcp != nil && packet.tcp.Flags().Contains(header.TCPFlagSyn)
}

// isQUICInitial matches the long header of an Initial packet of QUIC version 1.
func (packet packet) isQUICInitial() bool {
	payload := packet.payload
	return packet.tcp == nil && len(payload) >= minQUICInitialSize && payload[0]&0xf0 == 0xc0 && slices.Equal(payload[1:5], []byte{0, 0, 0, 1})
}

// buildReset forges the server's RST in response to packet.
func (packet packet) buildReset() []byte {
	source, destination := packet.ip.DestinationAddress(), packet.ip.SourceAddress()
	segment := make(header.TCP, header.TCPMinimumSize)
	segment.Encode(&header.TCPFields{
		SrcPort:    packet.tcp.DestinationPort(),
		DstPort:    packet.tcp.SourcePort(),
		SeqNum:     packet.tcp.AckNumber(),
		DataOffset: header.TCPMinimumSize,
		Flags:      header.TCPFlagRst,
	})
	segment.SetChecksum(^segment.CalculateChecksum(header.PseudoHeaderChecksum(header.TCPProtocolNumber, source, destination, header.TCPMinimumSize)))
	if packet.key.source.Addr().Is6() {
		ip := make(header.IPv6, header.IPv6MinimumSize)
		ip.Encode(&header.IPv6Fields{PayloadLength: header.TCPMinimumSize, TransportProtocol: header.TCPProtocolNumber, HopLimit: resetHopLimit, SrcAddr: source, DstAddr: destination})
		return append(ip, segment...)
	}
	ip := make(header.IPv4, header.IPv4MinimumSize)
	ip.Encode(&header.IPv4Fields{TotalLength: header.IPv4MinimumSize + header.TCPMinimumSize, Protocol: uint8(header.TCPProtocolNumber), TTL: resetHopLimit, SrcAddr: source, DstAddr: destination})
	ip.SetChecksum(^ip.CalculateChecksum())
	return append(ip, segment...)
}
