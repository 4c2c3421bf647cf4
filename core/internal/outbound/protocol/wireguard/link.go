package wireguard

import (
	"cmp"
	"context"
	"net/netip"
	"os"

	"golang.zx2c4.com/wireguard/tun"
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/link/channel"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv6"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/stack/gro"
	"gvisor.dev/gvisor/pkg/tcpip/transport/icmp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

const (
	nicID           = 1
	sendQueueLength = 2048
	groBucketSize   = 8
	// The buffer sizes are limits: a connection holds memory only for queued data.
	receiveBufferSize = 8 << 20
	// The stack grows a send buffer to two congestion windows. During a loss recovery it
	// scans that buffer for each ACK, which takes seconds with a larger one.
	initialSendBufferSize = 128 << 10
	maxSendBufferSize     = 1280 << 10
)

// link is the tun.Device of a session: a TCP/IP stack that has the addresses of the client.
type link struct {
	stack        *stack.Stack
	endpoint     *linkEndpoint
	events       chan tun.Event
	beforeSend   func()
	interactions serverconn.InteractionRecorder
}

// linkEndpoint merges the TCP segments of one batch before the stack sees them, and
// paces those that it sends.
type linkEndpoint struct {
	*channel.Endpoint
	gro gro.GRO
}

func (endpoint *linkEndpoint) Attach(dispatcher stack.NetworkDispatcher) {
	if dispatcher != nil {
		endpoint.gro.Dispatcher = dispatcher
		endpoint.gro.Init(true)
	}
	endpoint.Endpoint.Attach(dispatcher)
}

// WritePackets gives the packets of a TCP connection to its pacer.
func (endpoint *linkEndpoint) WritePackets(packets stack.PacketBufferList) (int, tcpip.Error) {
	var unpaced stack.PacketBufferList
	for _, packet := range packets.AsSlice() {
		if pacer, isPaced := packet.Owner.(*pacer); isPaced {
			pacer.enqueuePacket(packet)
		} else {
			unpaced.PushBack(packet)
		}
	}
	count, err := endpoint.Endpoint.WritePackets(unpaced)
	return packets.Len() - unpaced.Len() + count, err
}

func newLink(config deviceConfig, clock tcpip.Clock, beforeSend func(), interactions serverconn.InteractionRecorder) (*link, error) {
	created := &link{
		// As with the other protocols, the server decides what its loopback address reaches.
		stack: stack.New(stack.Options{
			Clock: clock,
			NetworkProtocols: []stack.NetworkProtocolFactory{
				ipv4.NewProtocolWithOptions(ipv4.Options{AllowExternalLoopbackTraffic: true}),
				ipv6.NewProtocolWithOptions(ipv6.Options{AllowExternalLoopbackTraffic: true}),
			},
			TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol, icmp.NewProtocol4, icmp.NewProtocol6},
		}),
		endpoint:     &linkEndpoint{Endpoint: channel.New(sendQueueLength, uint32(config.mtu), "")},
		events:       make(chan tun.Event),
		beforeSend:   beforeSend,
		interactions: interactions,
	}
	// As in Linux, the authentication of a packet replaces its checksums.
	created.endpoint.LinkEPCapabilities = stack.CapabilityRXChecksumOffload
	if created.configureStack(config.addresses) != nil {
		created.Close()
		return nil, serverconn.NewInvalidFieldError("localAddresses")
	}
	return created, nil
}

func (link *link) configureStack(addresses []netip.Addr) tcpip.Error {
	link.stack.SetRouteTable([]tcpip.Route{{Destination: header.IPv4EmptySubnet, NIC: nicID}, {Destination: header.IPv6EmptySubnet, NIC: nicID}})
	err := link.stack.CreateNIC(nicID, link.endpoint)
	for _, option := range []tcpip.SettableTransportProtocolOption{
		&tcpip.TCPReceiveBufferSizeRangeOption{Min: tcp.MinBufferSize, Default: receiveBufferSize, Max: receiveBufferSize},
		&tcpip.TCPSendBufferSizeRangeOption{Min: tcp.MinBufferSize, Default: initialSendBufferSize, Max: maxSendBufferSize},
		new(tcpip.TCPSACKEnabled(true)),
		new(cubic),
		new(lossRecovery),
		new(tcpip.TCPMinRTOOption(minRetransmissionTimeout)),
	} {
		err = cmp.Or(err, link.stack.SetTransportProtocolOption(tcp.ProtocolNumber, option))
	}
	for _, address := range addresses {
		local := tcpip.ProtocolAddress{Protocol: getNetworkProtocol(address), AddressWithPrefix: tcpip.AddrFromSlice(address.AsSlice()).WithPrefix()}
		err = cmp.Or(err, link.stack.AddProtocolAddress(nicID, local, stack.AddressProperties{}))
	}
	return err
}

func (link *link) newEndpoint(transport tcpip.TransportProtocolNumber, network tcpip.NetworkProtocolNumber, queue *waiter.Queue) (tcpip.Endpoint, tcpip.Error) {
	endpoint, err := link.stack.NewEndpoint(transport, network, queue)
	if err == nil && transport == tcp.ProtocolNumber {
		endpoint.SetOwner(newPacer(endpoint, link.endpoint.Endpoint, link.stack.Clock()))
	}
	return endpoint, err
}

func getNetworkProtocol(address netip.Addr) tcpip.NetworkProtocolNumber {
	if address.Is4() {
		return ipv4.ProtocolNumber
	}
	return ipv6.ProtocolNumber
}

// Read waits for one packet of the stack, and adds those that are already queued.
func (link *link) Read(buffers [][]byte, sizes []int, offset int) (count int, _ error) {
	packet := link.endpoint.ReadContext(context.Background())
	if packet == nil {
		return 0, os.ErrClosed
	}
	link.beforeSend()
	for ; packet != nil; packet = link.endpoint.Read() {
		if !isAcknowledgement(packet) {
			link.interactions.RecordInteraction()
		}
		sizes[count] = 0
		for _, part := range packet.AsSlices() {
			sizes[count] += copy(buffers[count][offset+sizes[count]:], part)
		}
		packet.DecRef()
		if count++; count == len(buffers) {
			break
		}
	}
	return count, nil
}

func isAcknowledgement(packet *stack.PacketBuffer) bool {
	segment := header.TCP(packet.TransportHeader().Slice())
	isTCP := packet.TransportProtocolNumber == tcp.ProtocolNumber && len(segment) >= header.TCPMinimumSize
	return isTCP && segment.Flags() == header.TCPFlagAck && packet.Data().Size() == 0
}

// Write delivers decrypted packets. The device calls it from one goroutine.
func (link *link) Write(buffers [][]byte, offset int) (_ int, err error) {
	defer panics.Recover(&err)
	for _, message := range buffers {
		packet := stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithData(message[offset:])})
		packet.NetworkProtocolNumber, packet.RXChecksumValidated = ipv4.ProtocolNumber, true
		transport := header.IPv4(message[offset:]).TransportProtocol()
		if header.IPVersion(message[offset:]) == header.IPv6Version {
			packet.NetworkProtocolNumber, transport = ipv6.ProtocolNumber, header.IPv6(message[offset:]).TransportProtocol()
		}
		if transport != tcp.ProtocolNumber {
			link.interactions.RecordInteraction()
		}
		link.endpoint.gro.Enqueue(packet)
		packet.DecRef()
	}
	// Each call delivers only the first packet of each hash bucket.
	for range groBucketSize {
		link.endpoint.gro.Flush()
	}
	return len(buffers), nil
}

func (link *link) Close() error {
	link.stack.Close()
	link.endpoint.Close()
	close(link.events)
	return nil
}

func (link *link) MTU() (int, error)        { return int(link.endpoint.MTU()), nil }
func (link *link) Events() <-chan tun.Event { return link.events }
func (*link) File() *os.File                { return nil }
func (*link) Name() (string, error)         { return "wireguard", nil }
func (*link) BatchSize() int                { return sendBatchSize }
