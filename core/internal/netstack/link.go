package netstack

import (
	"os"
	"sync/atomic"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/stack"

	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

const (
	maxPacketSize = 65535
	// headChunkSize leaves at most 8 KB, one of gVisor's chunk sizes, of a packet
	// of 9,000 bytes.
	headChunkSize = 1024
)

// linkEndpoint connects gVisor to a replaceable device.
type linkEndpoint struct {
	device     atomic.Pointer[device]
	dispatcher stack.NetworkDispatcher
	handleICMP func(packet, message []byte)
	observers  observerTable

	lastFragmentID atomic.Uint32
}

var _ stack.LinkEndpoint = (*linkEndpoint)(nil)

func (link *linkEndpoint) replaceDevice(next *device) {
	previous := link.device.Swap(next)
	if next != nil {
		next.startReading(func(packet []byte) {
			panics.Run(func() { link.deliverPacket(packet) })
		})
	}
	if previous != nil {
		previous.close()
	}
}

func (link *linkEndpoint) stopReading() {
	if current := link.device.Load(); current != nil {
		current.stopReading()
	}
}

func (link *linkEndpoint) writePacket(parts ...[]byte) error {
	current := link.device.Load()
	if current == nil {
		return os.ErrClosed
	}
	return current.writePacket(parts)
}

// writeFragments writes one IP packet in fragments that fit the MTU. The kernels
// of many phones refuse a larger write with ENOBUFS.
func (link *linkEndpoint) writeFragments(headers, payload []byte) error {
	if len(headers)+len(payload) <= policy.TunMTU {
		return link.writePacket(headers, payload)
	}
	for fragmentHeaders, data := range splitPacket(append(headers, payload...), policy.TunMTU, link.lastFragmentID.Add(1)) {
		if err := link.writePacket(fragmentHeaders, data); err != nil {
			return err
		}
	}
	return nil
}

func (link *linkEndpoint) deliverPacket(packet []byte) {
	networkProtocol, transportProtocol, segment := parsePacket(packet)
	switch transportProtocol {
	case header.TCPProtocolNumber:
		link.observers.observeSegment(packet, segment)
	case header.UDPProtocolNumber:
	case header.ICMPv4ProtocolNumber, header.ICMPv6ProtocolNumber:
		link.handleICMP(packet, segment)
		return
	default:
		return
	}
	packetBuffer := stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: copyPacket(packet)})
	defer packetBuffer.DecRef()
	link.dispatcher.DeliverNetworkPacket(networkProtocol, packetBuffer)
}

// copyPacket gives the headers a small chunk of their own, since gVisor copies a
// shared chunk as a whole when it reads a header again.
func copyPacket(packet []byte) buffer.Buffer {
	if len(packet) <= 2*headChunkSize {
		return buffer.MakeWithData(packet)
	}
	copied := buffer.MakeWithData(packet[:headChunkSize])
	// Append fails only for a nil view.
	_ = copied.Append(buffer.NewViewWithData(packet[headChunkSize:]))
	return copied
}

// parsePacket returns zero protocols for a malformed packet, and no segment for a fragment.
func parsePacket(packet []byte) (tcpip.NetworkProtocolNumber, tcpip.TransportProtocolNumber, []byte) {
	if ip := header.IPv4(packet); ip.IsValid(len(packet)) {
		if ip.More() || ip.FragmentOffset() != 0 {
			return header.IPv4ProtocolNumber, ip.TransportProtocol(), nil
		}
		return header.IPv4ProtocolNumber, ip.TransportProtocol(), ip.Payload()
	}
	if ip := header.IPv6(packet); ip.IsValid(len(packet)) {
		fragment := header.IPv6Fragment(ip.Payload())
		if ip.NextHeader() == header.IPv6FragmentHeader && fragment.IsValid() {
			return header.IPv6ProtocolNumber, fragment.TransportProtocol(), nil
		}
		return header.IPv6ProtocolNumber, ip.TransportProtocol(), ip.Payload()
	}
	return 0, 0, nil
}

// WritePackets treats a failed write as packet loss, which TCP repairs.
func (link *linkEndpoint) WritePackets(packets stack.PacketBufferList) (int, tcpip.Error) {
	for _, packet := range packets.AsSlice() {
		_ = link.writePacket(packet.AsSlices()...)
	}
	return packets.Len(), nil
}

// Capabilities skips the checksums of packets from the local kernel.
func (*linkEndpoint) Capabilities() stack.LinkEndpointCapabilities {
	return stack.CapabilityRXChecksumOffload
}

// Attach is called only while no device is being read.
func (link *linkEndpoint) Attach(dispatcher stack.NetworkDispatcher) {
	link.dispatcher = dispatcher
}

func (link *linkEndpoint) IsAttached() bool                   { return link.dispatcher != nil }
func (*linkEndpoint) MTU() uint32                             { return policy.TunMTU }
func (*linkEndpoint) SetMTU(uint32)                           {}
func (*linkEndpoint) MaxHeaderLength() uint16                 { return 0 }
func (*linkEndpoint) LinkAddress() tcpip.LinkAddress          { return "" }
func (*linkEndpoint) SetLinkAddress(tcpip.LinkAddress)        {}
func (*linkEndpoint) ARPHardwareType() header.ARPHardwareType { return header.ARPHardwareNone }
func (*linkEndpoint) AddHeader(*stack.PacketBuffer)           {}
func (*linkEndpoint) ParseHeader(*stack.PacketBuffer) bool    { return true }
func (*linkEndpoint) SetOnCloseAction(func())                 {}
func (*linkEndpoint) Wait()                                   {}
func (*linkEndpoint) Close()                                  {}
