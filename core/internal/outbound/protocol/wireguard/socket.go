package wireguard

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"sync/atomic"
	"syscall"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
)

// socket is an endpoint of the session's stack, which its Proxy owns.
type socket struct {
	proxy    *proxy
	endpoint tcpip.Endpoint
	queue    waiter.Queue
	ctx      context.Context
	cancel   context.CancelFunc

	isClosedGracefully atomic.Bool
}

// openSocket implies Connect, and refuses a destination that has no route.
func (proxy *proxy) openSocket(ctx context.Context, destination netip.Addr, transport tcpip.TransportProtocolNumber, network tcpip.NetworkProtocolNumber) (*socket, error) {
	attached, err := proxy.shared.GetConnection(ctx)
	if err != nil {
		return nil, err
	}
	if !proxy.HasRoute(destination) {
		return nil, outbound.ErrNoRoute
	}
	opened := &socket{proxy: proxy}
	endpoint, stackErr := attached.link.newEndpoint(transport, network, &opened.queue)
	if stackErr != nil {
		return nil, toError(stackErr)
	}
	opened.endpoint = endpoint
	opened.ctx, opened.cancel = context.WithCancel(context.Background())
	return opened, proxy.Add(opened)
}

// waitForEvents returns the cause if ctx ends before the endpoint has one of events.
func (socket *socket) waitForEvents(ctx context.Context, events waiter.EventMask) error {
	entry, notifications := waiter.NewChannelEntry(events)
	socket.queue.EventRegister(&entry)
	defer socket.queue.EventUnregister(&entry)
	for socket.endpoint.Readiness(events)&events == 0 {
		select {
		case <-notifications:
		case <-socket.ctx.Done():
			return net.ErrClosed
		case <-ctx.Done():
			return serverconn.GetContextError(ctx)
		}
	}
	return nil
}

// Close resets a TCP connection unless its stream was closed first.
func (socket *socket) Close() error {
	socket.cancel()
	if socket.isClosedGracefully.Load() {
		socket.endpoint.Close()
	} else {
		socket.endpoint.Abort()
	}
	return nil
}

func (socket *socket) release() error {
	return socket.proxy.Release(socket)
}

func toFullAddress(address netip.AddrPort) tcpip.FullAddress {
	return tcpip.FullAddress{Addr: tcpip.AddrFromSlice(address.Addr().AsSlice()), Port: address.Port()}
}

func toError(stackErr tcpip.Error) error {
	switch stackErr.(type) {
	case nil:
		return nil
	case *tcpip.ErrConnectionRefused:
		return syscall.ECONNREFUSED
	}
	return errors.New(stackErr.String())
}
