package wireguard

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net"
	"net/netip"
	"os"
	"sync"
	"syscall"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/underlay"
)

// keepAliveDelay precedes the one probe that SendKeepAlive causes.
const keepAliveDelay = time.Second

var downloadBuffers = sync.Pool{New: func() any { return new([flow.DownloadChunkSize]byte) }}

// stream is a TCP connection with the destination itself, so it has every TCP semantic.
type stream struct {
	*gonet.TCPConn
	socket *socket
}

var _ outbound.StreamControl = (*stream)(nil)

// DialTCP tries the addresses of a hostname in order.
func (proxy *proxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	host, port, err := underlay.SplitHostPort(address)
	if err != nil {
		return nil, err
	}
	destinations, err := proxy.resolveDestination(ctx, host)
	for _, destination := range destinations {
		dialed, dialErr := proxy.dialAddress(ctx, netip.AddrPortFrom(destination, port))
		if dialErr == nil {
			return dialed, nil
		}
		if !errors.Is(dialErr, outbound.ErrNoRoute) {
			err = dialErr
		}
	}
	return nil, cmp.Or(err, outbound.ErrNoRoute)
}

func (proxy *proxy) resolveDestination(ctx context.Context, host string) ([]netip.Addr, error) {
	if address, err := netip.ParseAddr(host); err == nil {
		return []netip.Addr{address.Unmap()}, nil
	}
	return (*proxy.resolveHost.Load())(ctx, host)
}

func (proxy *proxy) dialAddress(ctx context.Context, destination netip.AddrPort) (*stream, error) {
	socket, err := proxy.openSocket(ctx, destination.Addr(), tcp.ProtocolNumber, getNetworkProtocol(destination.Addr()))
	if err != nil {
		return nil, err
	}
	stackErr := socket.endpoint.Connect(toFullAddress(destination))
	if _, isPending := stackErr.(*tcpip.ErrConnectStarted); isPending {
		err = socket.waitForEvents(ctx, waiter.WritableEvents)
		stackErr = socket.endpoint.LastError()
	}
	if err := cmp.Or(err, toError(stackErr)); err != nil {
		_ = socket.release()
		return nil, err
	}
	return &stream{gonet.NewTCPConn(&socket.queue, socket.endpoint), socket}, nil
}

func (stream *stream) Read(payload []byte) (int, error) {
	length, err := stream.TCPConn.Read(payload)
	return length, stream.normalizeError(err)
}

// WriteTo holds a buffer only while it has data.
func (stream *stream) WriteTo(writer io.Writer) (byteCount int64, _ error) {
	for firstByte := make([]byte, 1); ; {
		if _, err := stream.Read(firstByte); errors.Is(err, io.EOF) {
			return byteCount, nil
		} else if err != nil {
			return byteCount, err
		}
		buffer := downloadBuffers.Get().(*[flow.DownloadChunkSize]byte)
		buffer[0] = firstByte[0]
		// This does not block, and the next Read reports any error.
		result, _ := stream.socket.endpoint.Read(new(tcpip.SliceWriter(buffer[1:])), tcpip.ReadOptions{})
		length, err := writer.Write(buffer[:1+result.Count])
		downloadBuffers.Put(buffer)
		if byteCount += int64(length); err != nil {
			return byteCount, err
		}
	}
}

func (stream *stream) Write(payload []byte) (int, error) {
	length, err := stream.TCPConn.Write(payload)
	return length, stream.normalizeError(err)
}

// normalizeError returns the errors that net.Conn specifies, without addresses.
func (stream *stream) normalizeError(err error) error {
	operationErr, hasAddresses := errors.AsType[*net.OpError](err)
	switch {
	case err != nil && stream.socket.ctx.Err() != nil:
		return net.ErrClosed
	case errors.Is(err, io.EOF) && tcp.EndpointState(stream.socket.endpoint.State()) == tcp.StateError:
		// The stack reports a reset only to the first call that follows it.
		return syscall.ECONNRESET
	case !hasAddresses:
		return err
	case operationErr.Timeout():
		return os.ErrDeadlineExceeded
	}
	return operationErr.Err
}

func (stream *stream) Close() error {
	stream.socket.isClosedGracefully.Store(true)
	return stream.socket.release()
}

// SendKeepAlive turns keepalives on for long enough to send one probe.
func (stream *stream) SendKeepAlive() {
	endpoint := stream.socket.endpoint
	_ = endpoint.SetSockOpt(new(tcpip.KeepaliveIdleOption(keepAliveDelay)))
	endpoint.SocketOptions().SetKeepAlive(true)
	time.AfterFunc(keepAliveDelay*3/2, func() { endpoint.SocketOptions().SetKeepAlive(false) })
}

func (stream *stream) Reset()         { _ = stream.socket.release() }
func (*stream) HasHalfClose() bool    { return true }
func (*stream) Flush(context.Context) {}
