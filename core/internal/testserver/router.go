package testserver

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net"
	"net/netip"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.zx2c4.com/wireguard/tun/tuntest"
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/link/channel"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv6"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound"
)

const routerNICID = 1

// router stands in for the NAT behind a WireGuard server. It moves each flow to a
// socket on loopback, and refuses every other destination.
type router struct {
	ctx      context.Context
	redirect netip.AddrPort
}

func startRouter(t testing.TB, packets *tuntest.ChannelTUN, redirect netip.AddrPort) (stop func()) {
	ctx, stop := context.WithCancel(context.Background())
	started := router{ctx, redirect}
	network := stack.New(stack.Options{
		NetworkProtocols:   []stack.NetworkProtocolFactory{ipv4.NewProtocolWithOptions(ipv4.Options{AllowExternalLoopbackTraffic: true}), ipv6.NewProtocol},
		TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol},
	})
	context.AfterFunc(ctx, network.Close)
	link := channel.New(4096, tuntest.DefaultMTU, "")
	network.SetTransportProtocolHandler(tcp.ProtocolNumber, tcp.NewForwarder(network, 0, 1024, started.forwardTCP).HandlePacket)
	network.SetTransportProtocolHandler(udp.ProtocolNumber, udp.NewForwarder(network, started.forwardUDP).HandlePacket)
	network.SetRouteTable([]tcpip.Route{{Destination: header.IPv4EmptySubnet, NIC: routerNICID}, {Destination: header.IPv6EmptySubnet, NIC: routerNICID}})
	require.Nil(t, cmp.Or(network.CreateNIC(routerNICID, link), network.SetPromiscuousMode(routerNICID, true), network.SetSpoofing(routerNICID, true)))
	go started.injectPackets(link, packets.Inbound)
	go started.extractPackets(link, packets.Outbound)
	return stop
}

func (router router) injectPackets(link *channel.Endpoint, packets <-chan []byte) {
	protocols := map[int]tcpip.NetworkProtocolNumber{header.IPv4Version: ipv4.ProtocolNumber, header.IPv6Version: ipv6.ProtocolNumber}
	for {
		select {
		case packet := <-packets:
			link.InjectInbound(protocols[header.IPVersion(packet)], stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithData(packet)}))
		case <-router.ctx.Done():
			return
		}
	}
}

func (router router) extractPackets(link *channel.Endpoint, packets chan<- []byte) {
	for packet := link.ReadContext(router.ctx); packet != nil; packet = link.ReadContext(router.ctx) {
		select {
		case packets <- slices.Concat(packet.AsSlices()...):
		case <-router.ctx.Done():
		}
		packet.DecRef()
	}
}

func (router router) dialDestination(network string, id stack.TransportEndpointID) (net.Conn, error) {
	address, _ := netip.AddrFromSlice(id.LocalAddress.AsSlice())
	destination := netip.AddrPortFrom(cmp.Or(router.redirect.Addr(), address), cmp.Or(router.redirect.Port(), id.LocalPort))
	if !destination.Addr().IsLoopback() {
		return nil, errors.New("destination is not on loopback")
	}
	return net.Dial(network, destination.String())
}

func (router router) forwardTCP(request *tcp.ForwarderRequest) {
	dialed, err := router.dialDestination("tcp", request.ID())
	if err != nil {
		request.Complete(true)
		return
	}
	defer dialed.Close()
	defer context.AfterFunc(router.ctx, func() { dialed.Close() })()
	var queue waiter.Queue
	endpoint, stackErr := request.CreateEndpoint(&queue)
	if request.Complete(stackErr != nil); stackErr != nil {
		return
	}
	defer endpoint.Close()
	client, destination := gonet.NewTCPConn(&queue, endpoint), dialed.(*net.TCPConn)
	copyStream := func(target outbound.Stream, source io.Reader) {
		if _, err := io.Copy(target, source); err != nil {
			_ = destination.SetLinger(0)
			destination.Close()
			endpoint.Abort()
		}
		_ = target.CloseWrite()
	}
	var upload sync.WaitGroup
	upload.Go(func() { copyStream(destination, client) })
	copyStream(client, destination)
	upload.Wait()
}

func (router router) forwardUDP(request *udp.ForwarderRequest) (isHandled bool) {
	destination, err := router.dialDestination("udp", request.ID())
	if err != nil {
		return false
	}
	context.AfterFunc(router.ctx, func() { destination.Close() })
	var queue waiter.Queue
	endpoint, stackErr := request.CreateEndpoint(&queue)
	if stackErr != nil {
		return false
	}
	client := gonet.NewUDPConn(&queue, endpoint)
	// Closing the stack misses an endpoint that is created at the same time.
	context.AfterFunc(router.ctx, func() { client.Close() })
	go func() { _, _ = io.Copy(client, destination) }()
	go func() { _, _ = io.Copy(destination, client) }()
	return true
}
