package wireguard

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"net"
	"net/netip"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound"
)

// packetConn is an unconnected UDP socket for both address families.
type packetConn struct {
	socket *socket
}

func (proxy *proxy) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	socket, err := proxy.openSocket(ctx, destination.Addr(), header.UDPProtocolNumber, header.IPv6ProtocolNumber)
	if errors.Is(err, outbound.ErrNoRoute) {
		return nil, outbound.ErrUDPRefused
	}
	if err != nil {
		return nil, err
	}
	return packetConn{socket}, nil
}

func (conn packetConn) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	if !conn.socket.proxy.HasRoute(destination.Addr()) {
		return 0, outbound.ErrUDPRefused
	}
	return len(payload), conn.socket.sendDatagram(payload, destination)
}

func (conn packetConn) WaitReadable() {
	// After an error, the next read reports that the socket is closed.
	_ = conn.socket.waitForEvents(context.Background(), waiter.ReadableEvents)
}

func (conn packetConn) ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error) {
	result, source, err := conn.socket.receiveDatagram(context.Background(), payload)
	return result.Count, source, err
}

func (conn packetConn) Close() error {
	return conn.socket.release()
}

func (proxy *proxy) ExchangeEcho(ctx context.Context, destination netip.Addr, message []byte) (outbound.EchoReply, error) {
	transport := header.ICMPv6ProtocolNumber
	if destination.Is4() {
		transport = header.ICMPv4ProtocolNumber
	}
	socket, err := proxy.openSocket(ctx, destination, transport, getNetworkProtocol(destination))
	if err != nil {
		return outbound.EchoReply{}, err
	}
	defer socket.release() //nolint:errcheck // It returns no error.
	socket.endpoint.SocketOptions().SetReceiveTTL(true)
	socket.endpoint.SocketOptions().SetReceiveHopLimit(true)
	if err := socket.sendDatagram(message, netip.AddrPortFrom(destination, 0)); err != nil {
		return outbound.EchoReply{}, err
	}
	reply := make([]byte, len(message))
	result, _, err := socket.receiveDatagram(ctx, reply)
	return outbound.EchoReply{Message: reply[:result.Count], TTL: int(cmp.Or(result.ControlMessages.TTL, result.ControlMessages.HopLimit))}, err
}

// sendDatagram drops payload if it is too large or the link is congested.
func (socket *socket) sendDatagram(payload []byte, destination netip.AddrPort) error {
	_, stackErr := socket.endpoint.Write(bytes.NewReader(payload), tcpip.WriteOptions{To: new(toFullAddress(destination))})
	switch stackErr.(type) {
	case *tcpip.ErrNoBufferSpace, *tcpip.ErrWouldBlock, *tcpip.ErrMessageTooLong:
		return nil
	}
	return toError(stackErr)
}

// receiveDatagram skips the datagrams of sources outside AllowedIPs.
func (socket *socket) receiveDatagram(ctx context.Context, payload []byte) (tcpip.ReadResult, netip.AddrPort, error) {
	for {
		if err := socket.waitForEvents(ctx, waiter.ReadableEvents); err != nil {
			return tcpip.ReadResult{}, netip.AddrPort{}, err
		}
		result, stackErr := socket.endpoint.Read(new(tcpip.SliceWriter(payload)), tcpip.ReadOptions{NeedRemoteAddr: true})
		if _, isClosed := stackErr.(*tcpip.ErrClosedForReceive); isClosed {
			return result, netip.AddrPort{}, net.ErrClosed
		}
		source, _ := netip.AddrFromSlice(result.RemoteAddr.Addr.AsSlice())
		if stackErr != nil || socket.proxy.HasRoute(source.Unmap()) {
			return result, netip.AddrPortFrom(source.Unmap(), result.RemoteAddr.Port), toError(stackErr)
		}
	}
}
