package netstack

import (
	"fmt"
	"net/netip"
	"slices"

	"gvisor.dev/gvisor/pkg/tcpip/header"
)

// EchoRequest is an ICMP echo request from an app.
type EchoRequest struct {
	Source      netip.Addr
	Destination netip.Addr
	// Message is the ICMP header and the data.
	Message []byte
	link    *linkEndpoint
}

// handleICMP keeps message from gVisor, which would answer an echo request itself.
func (s *Stack) handleICMP(packet, message []byte) {
	source, destination := getAddresses(packet)
	requestType := byte(header.ICMPv4Echo)
	if source.Is6() {
		requestType = byte(header.ICMPv6EchoRequest)
	}
	if len(message) < transportHeaderSize || message[0] != requestType {
		return
	}
	(*s.handler.Load()).HandleEcho(&EchoRequest{source, destination, slices.Clone(message), s.link})
}

// Reply delivers the destination's echo reply with the identifier of the request.
func (request *EchoRequest) Reply(message []byte) error {
	if len(message) < transportHeaderSize {
		return fmt.Errorf("message must have at least %d bytes, got %d", transportHeaderSize, len(message))
	}
	// Both versions of ICMP have the same echo header.
	icmpHeader, data := header.ICMPv4(message[:transportHeaderSize]), message[transportHeaderSize:]
	icmpHeader.SetIdent(header.ICMPv4(request.Message).Ident())
	return request.link.writeFragments(encodeICMPHeaders(request.Destination, request.Source, icmpHeader, data), data)
}
