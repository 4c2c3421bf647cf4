// Package netstack turns the IP packets of a TUN device into TCP connections,
// UDP datagrams and echo requests. It never answers an echo request itself.
package netstack

import (
	"fmt"
	"net/netip"
	"sync/atomic"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv6"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"
)

const (
	nicID                = 1
	maxPendingHandshakes = 8192
	// The buffer sizes are limits: a connection holds memory only for queued data.
	receiveBufferSize = 512 << 10
	sendBufferSize    = 512 << 10
	// The link to the kernel neither delays nor reorders segments.
	timeWaitTimeout = time.Second
)

// Handler receives the traffic of apps.
type Handler interface {
	// HandleTCP runs on its own goroutine. A request that it has not accepted
	// when it returns is refused with a reset.
	HandleTCP(request *TCPRequest)
	// HandleUDP runs on the goroutine that reads the device and must not block.
	// It owns datagram.
	HandleUDP(datagram *Datagram)
	// HandleEcho must not block either.
	HandleEcho(request *EchoRequest)
}

// Stack terminates the connections that arrive on a TUN device.
type Stack struct {
	network *stack.Stack
	link    *linkEndpoint
	handler atomic.Pointer[Handler]
}

// New returns a Stack without a device.
func New(handler Handler) (*Stack, error) {
	s := &Stack{
		network: stack.New(stack.Options{
			NetworkProtocols:   []stack.NetworkProtocolFactory{ipv4.NewProtocol, ipv6.NewProtocol},
			TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol},
		}),
	}
	s.link = &linkEndpoint{handleICMP: s.handleICMP}
	s.SetHandler(handler)
	forwarder := tcp.NewForwarder(s.network, receiveBufferSize, maxPendingHandshakes, s.handleTCP)
	s.network.SetTransportProtocolHandler(tcp.ProtocolNumber, forwarder.HandlePacket)
	s.network.SetTransportProtocolHandler(udp.ProtocolNumber, s.handleUDP)
	if err := s.configureNetwork(); err != nil {
		s.Close()
		return nil, fmt.Errorf("configure the network stack: %s", err)
	}
	return s, nil
}

func (s *Stack) configureNetwork() tcpip.Error {
	options := []tcpip.SettableTransportProtocolOption{
		&tcpip.TCPReceiveBufferSizeRangeOption{Min: tcp.MinBufferSize, Default: receiveBufferSize, Max: receiveBufferSize},
		&tcpip.TCPSendBufferSizeRangeOption{Min: flushBufferSize, Default: sendBufferSize, Max: sendBufferSize},
		new(tcpip.TCPModerateReceiveBufferOption(false)),
		new(tcpip.TCPSACKEnabled(true)),
		// RACK mistakes scheduling delays for loss at a round-trip time near zero.
		new(tcpip.TCPRecovery(0)),
		new(tcpip.TCPTimeWaitTimeoutOption(timeWaitTimeout)),
	}
	for _, option := range options {
		if err := s.network.SetTransportProtocolOption(tcp.ProtocolNumber, option); err != nil {
			return err
		}
	}
	if err := s.network.CreateNIC(nicID, s.link); err != nil {
		return err
	}
	s.network.SetRouteTable([]tcpip.Route{
		{Destination: header.IPv4EmptySubnet, NIC: nicID},
		{Destination: header.IPv6EmptySubnet, NIC: nicID},
	})
	if err := s.network.SetPromiscuousMode(nicID, true); err != nil {
		return err
	}
	return s.network.SetSpoofing(nicID, true)
}

// SetHandler directs new connections and datagrams to handler.
func (s *Stack) SetHandler(handler Handler) {
	s.handler.Store(&handler)
}

// SetDevice takes ownership of fileDescriptor, moves the open connections to
// it and then closes the previous device.
func (s *Stack) SetDevice(fileDescriptor int) error {
	next, err := newDevice(fileDescriptor)
	if err != nil {
		return err
	}
	s.link.replaceDevice(next)
	return nil
}

// Close resets every connection and closes the device.
func (s *Stack) Close() {
	// Reading stops first, so that no connection is created during the resets.
	s.link.stopReading()
	s.network.Close()
	s.link.replaceDevice(nil)
	s.network.RemoveNIC(nicID)
	// A handler may have started to accept a request meanwhile.
	for _, endpoint := range s.network.RegisteredEndpoints() {
		endpoint.Abort()
	}
}

func getEndpoints(id stack.TransportEndpointID) (source, destination netip.AddrPort) {
	sourceAddress, _ := netip.AddrFromSlice(id.RemoteAddress.AsSlice())
	destinationAddress, _ := netip.AddrFromSlice(id.LocalAddress.AsSlice())
	return netip.AddrPortFrom(sourceAddress, id.RemotePort), netip.AddrPortFrom(destinationAddress, id.LocalPort)
}
