package netstack

import (
	"fmt"
	"net/netip"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

// MaxDatagramSize is the largest UDP payload that fits an IPv4 packet.
const MaxDatagramSize = maxPacketSize - header.IPv4MinimumSize - header.UDPMinimumSize

// Datagram is one UDP datagram from an app.
type Datagram struct {
	Source      netip.AddrPort
	Destination netip.AddrPort
	payload     *buffer.View
	link        *linkEndpoint
}

func (s *Stack) handleUDP(id stack.TransportEndpointID, packet *stack.PacketBuffer) bool {
	payloadSize := int(header.UDP(packet.TransportHeader().Slice()).Length()) - header.UDPMinimumSize
	if payloadSize < 0 || payloadSize > packet.Data().Size() {
		return true
	}
	datagram := &Datagram{payload: packet.ToView(), link: s.link}
	datagram.payload.TrimFront(packet.HeaderSize())
	datagram.payload.CapLength(payloadSize)
	datagram.Source, datagram.Destination = getEndpoints(id)
	(*s.handler.Load()).HandleUDP(datagram)
	return true
}

// GetPayload returns a slice that is valid until Release.
func (datagram *Datagram) GetPayload() []byte {
	return datagram.payload.AsSlice()
}

// Release returns the payload to its pool. It must be called once.
func (datagram *Datagram) Release() {
	datagram.payload.Release()
}

// Reply sends payload to the socket that sent datagram, as if from sender,
// which has the address family of Source. It remains usable after Release.
func (datagram *Datagram) Reply(sender netip.AddrPort, payload []byte) error {
	if sender.Addr().BitLen() != datagram.Source.Addr().BitLen() {
		return fmt.Errorf("sender must have a %d-bit address, got %d bits", datagram.Source.Addr().BitLen(), sender.Addr().BitLen())
	}
	if len(payload) > MaxDatagramSize {
		return fmt.Errorf("payload must have at most %d bytes, got %d", MaxDatagramSize, len(payload))
	}
	return datagram.link.writeFragments(encodeUDPHeaders(sender, datagram.Source, payload), payload)
}

// Refuse answers with ICMP port unreachable. It remains usable after Release.
func (datagram *Datagram) Refuse() {
	quotedHeaders := encodeUDPHeaders(datagram.Source, datagram.Destination, nil)
	icmpHeader := []byte{byte(header.ICMPv4DstUnreachable), byte(header.ICMPv4PortUnreachable)}
	if datagram.Source.Addr().Is6() {
		icmpHeader = []byte{byte(header.ICMPv6DstUnreachable), byte(header.ICMPv6PortUnreachable)}
	}
	headers := encodeICMPHeaders(datagram.Destination.Addr(), datagram.Source.Addr(), icmpHeader, quotedHeaders)
	_ = datagram.link.writePacket(headers, quotedHeaders)
}
