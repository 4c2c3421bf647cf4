package netstack

import (
	"math"
	"net/netip"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/checksum"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

const (
	hopLimit = 64
	// The UDP, ICMPv4 and ICMPv6 error headers all have this size.
	transportHeaderSize = 8
)

func convertAddress(address netip.Addr) tcpip.Address {
	if address.Is4() {
		return tcpip.AddrFrom4(address.As4())
	}
	return tcpip.AddrFrom16(address.As16())
}

// getAddresses returns the addresses of a valid IPv4 or IPv6 packet.
func getAddresses(packet []byte) (source, destination netip.Addr) {
	if ip := header.IPv4(packet); header.IPVersion(packet) == header.IPv4Version {
		return netip.AddrFrom4(ip.SourceAddress().As4()), netip.AddrFrom4(ip.DestinationAddress().As4())
	}
	ip := header.IPv6(packet)
	return netip.AddrFrom16(ip.SourceAddress().As16()), netip.AddrFrom16(ip.DestinationAddress().As16())
}

// encodeIPHeader returns headers, an IP header followed by the zeroed transportHeader.
func encodeIPHeader(source, destination netip.Addr, protocol tcpip.TransportProtocolNumber, payloadSize int) (headers, transportHeader []byte) {
	if source.Is6() {
		headers = make([]byte, header.IPv6MinimumSize+transportHeaderSize)
		header.IPv6(headers).Encode(&header.IPv6Fields{
			PayloadLength:     uint16(transportHeaderSize + payloadSize),
			TransportProtocol: protocol,
			HopLimit:          hopLimit,
			SrcAddr:           convertAddress(source),
			DstAddr:           convertAddress(destination),
		})
		return headers, headers[header.IPv6MinimumSize:]
	}
	ip := make(header.IPv4, header.IPv4MinimumSize+transportHeaderSize)
	ip.Encode(&header.IPv4Fields{
		TotalLength: uint16(len(ip) + payloadSize),
		TTL:         hopLimit,
		Protocol:    uint8(protocol),
		SrcAddr:     convertAddress(source),
		DstAddr:     convertAddress(destination),
	})
	ip.SetChecksum(^ip.CalculateChecksum())
	return ip, ip[header.IPv4MinimumSize:]
}

// encodeUDPHeaders returns the IP and UDP headers that precede payload.
func encodeUDPHeaders(source, destination netip.AddrPort, payload []byte) []byte {
	headers, transportHeader := encodeIPHeader(source.Addr(), destination.Addr(), header.UDPProtocolNumber, len(payload))
	length := uint16(header.UDPMinimumSize + len(payload))
	udp := header.UDP(transportHeader)
	udp.Encode(&header.UDPFields{SrcPort: source.Port(), DstPort: destination.Port(), Length: length})
	sum := header.PseudoHeaderChecksum(header.UDPProtocolNumber, convertAddress(source.Addr()), convertAddress(destination.Addr()), length)
	sum = udp.CalculateChecksum(checksum.Checksum(payload, sum))
	// RFC 768 transmits a checksum of zero as all ones.
	if sum != math.MaxUint16 {
		sum = ^sum
	}
	udp.SetChecksum(sum)
	return headers
}

// encodeTCPPacket returns a segment without options or data.
func encodeTCPPacket(source, destination netip.AddrPort, fields header.TCPFields) []byte {
	headers, transportHeader := encodeIPHeader(source.Addr(), destination.Addr(), header.TCPProtocolNumber, header.TCPMinimumSize-transportHeaderSize)
	fields.SrcPort, fields.DstPort, fields.DataOffset = source.Port(), destination.Port(), header.TCPMinimumSize
	segment := make(header.TCP, header.TCPMinimumSize)
	segment.Encode(&fields)
	sum := header.PseudoHeaderChecksum(header.TCPProtocolNumber, convertAddress(source.Addr()), convertAddress(destination.Addr()), header.TCPMinimumSize)
	segment.SetChecksum(^segment.CalculateChecksum(sum))
	return append(headers[:len(headers)-len(transportHeader)], segment...)
}

// encodeICMPHeaders returns the IP and ICMP headers that precede data. icmpHeader
// holds at least the type and the code.
func encodeICMPHeaders(source, destination netip.Addr, icmpHeader, data []byte) []byte {
	dataChecksum := checksum.Checksum(data, 0)
	if source.Is4() {
		headers, icmp := encodeIPHeader(source, destination, header.ICMPv4ProtocolNumber, len(data))
		copy(icmp, icmpHeader)
		header.ICMPv4(icmp).SetChecksum(header.ICMPv4Checksum(icmp, dataChecksum))
		return headers
	}
	headers, icmp := encodeIPHeader(source, destination, header.ICMPv6ProtocolNumber, len(data))
	copy(icmp, icmpHeader)
	header.ICMPv6(icmp).SetChecksum(header.ICMPv6Checksum(header.ICMPv6ChecksumParams{
		Header:      icmp,
		Src:         convertAddress(source),
		Dst:         convertAddress(destination),
		PayloadCsum: dataChecksum,
		PayloadLen:  len(data),
	}))
	return headers
}
