package underlay

import (
	"context"
	"errors"
	"net"
	"net/netip"

	"golang.org/x/sys/unix"

	"homeport/core/internal/outbound"
)

// Arguments of net.TCPConn.SetLinger.
const (
	lingerReset   = 0
	lingerDeliver = -1
)

// direct is an Outbound whose flows use protected sockets and no server.
type direct struct {
	network     *Network
	resolveHost ResolveFunc
	scope       *outbound.Scope
}

// NewDirect returns an Outbound that reaches destinations on the underlying network.
func (network *Network) NewDirect() outbound.Outbound {
	return network.NewDirectWithResolver(network.ResolveHost)
}

// NewDirectWithResolver is NewDirect with resolveHost in place of the network's resolver.
func (network *Network) NewDirectWithResolver(resolveHost ResolveFunc) outbound.Outbound {
	return &direct{network: network, resolveHost: resolveHost, scope: outbound.NewScope()}
}

func (direct *direct) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	ctx, cancel := direct.scope.BindContext(ctx)
	defer cancel()
	socket, err := direct.network.resolveAndDial(ctx, address, direct.resolveHost)
	if err != nil {
		return nil, err
	}
	if err := direct.scope.Add(socket); err != nil {
		return nil, err
	}
	// Until the upload is complete, closing the scope must not look like its end.
	_ = socket.SetLinger(lingerReset)
	return &directStream{socket, direct.scope}, nil
}

func (direct *direct) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	socket, err := direct.network.listenUDPOnSourcePort(ctx, outbound.GetSourceAddress(ctx), destination)
	if err != nil {
		socket, err = direct.network.ListenUDP(ctx)
	}
	if err != nil {
		return nil, err
	}
	if err := direct.scope.Add(socket); err != nil {
		return nil, err
	}
	return &directPacketConn{socket, direct.scope}, nil
}

func (direct *direct) Close() error {
	return direct.scope.Close()
}

type directStream struct {
	*net.TCPConn
	scope *outbound.Scope
}

var _ outbound.StreamControl = (*directStream)(nil)

func (stream *directStream) CloseWrite() error {
	return errors.Join(stream.SetLinger(lingerDeliver), stream.TCPConn.CloseWrite())
}

func (stream *directStream) Close() error {
	_ = stream.SetLinger(lingerDeliver)
	return stream.scope.Release(stream.TCPConn)
}

func (stream *directStream) Reset() {
	_ = stream.SetLinger(lingerReset)
	_ = stream.scope.Release(stream.TCPConn)
}

func (stream *directStream) SendKeepAlive() { SendKeepAlive(stream.TCPConn) }
func (*directStream) HasHalfClose() bool    { return true }
func (*directStream) Flush(context.Context) {}

type directPacketConn struct {
	*net.UDPConn
	scope *outbound.Scope
}

func (conn *directPacketConn) WaitReadable() {
	// After an error, the next read reports that the socket is closed.
	if rawConn, err := conn.SyscallConn(); err == nil {
		_ = rawConn.Read(func(fileDescriptor uintptr) bool {
			_, _, err := unix.Recvfrom(int(fileDescriptor), nil, unix.MSG_PEEK)
			return !errors.Is(err, unix.EAGAIN)
		})
	}
}

func (conn *directPacketConn) ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error) {
	length, source, err := conn.UDPConn.ReadFromUDPAddrPort(payload)
	return length, netip.AddrPortFrom(source.Addr().Unmap(), source.Port()), err
}

func (conn *directPacketConn) Close() error {
	return conn.scope.Release(conn.UDPConn)
}
