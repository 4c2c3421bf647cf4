package netstack

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/netip"
	"syscall"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/panics"
)

// gVisor signals writability when the queued data falls below half of the send
// buffer. At this size, the signal means that the queue is empty.
const flushBufferSize = 2

// TCPRequest is an app's SYN that has not been answered yet.
type TCPRequest struct {
	Source      netip.AddrPort
	Destination netip.AddrPort
	pending     *tcp.ForwarderRequest
	link        *linkEndpoint
}

func (s *Stack) handleTCP(pending *tcp.ForwarderRequest) {
	request := &TCPRequest{pending: pending, link: s.link}
	request.Source, request.Destination = getEndpoints(pending.ID())
	panics.Run(func() { (*s.handler.Load()).HandleTCP(request) })
	if request.pending != nil {
		request.pending.Complete(true)
	}
}

// Accept completes the handshake. It may be called once.
func (request *TCPRequest) Accept() (*TCPConn, error) {
	observer := startObserver(request.link, connectionID{request.Source, request.Destination})
	queue := &waiter.Queue{}
	queue.EventRegister(new(waiter.NewFunctionEntry(waiter.EventHUp, func(waiter.EventMask) { observer.stop() })))
	endpoint, err := request.pending.CreateEndpoint(queue)
	request.pending.Complete(false)
	request.pending = nil
	if err != nil {
		observer.stop()
		return nil, fmt.Errorf("complete the handshake: %s", err)
	}
	return &TCPConn{TCPConn: gonet.NewTCPConn(queue, endpoint), endpoint: endpoint, queue: queue, observer: observer}, nil
}

// TCPConn is the core's end of an app's connection.
type TCPConn struct {
	*gonet.TCPConn
	endpoint tcpip.Endpoint
	queue    *waiter.Queue
	observer *observer
}

// GetContext returns a context that ends when the app can receive nothing more: it
// has closed its socket, or the connection has ended. A half-close does not end it.
// Data that the app sent earlier remains readable.
func (conn *TCPConn) GetContext() context.Context {
	return conn.observer.ctx
}

// Read returns io.EOF only after a FIN. gVisor reports a reset to one caller, which
// can be Write, and an orderly end to the next.
func (conn *TCPConn) Read(buffer []byte) (int, error) {
	size, err := conn.TCPConn.Read(buffer)
	if errors.Is(err, io.EOF) && !conn.observer.hasFIN.Load() {
		err = syscall.ECONNRESET
	}
	return size, err
}

// Peek copies the data that has arrived to buffer, and leaves it for Read. It does
// not block.
func (conn *TCPConn) Peek(buffer []byte) int {
	result, _ := conn.endpoint.Read(new(tcpip.SliceWriter(buffer)), tcpip.ReadOptions{Peek: true})
	return result.Count
}

// SetKeepAliveHandler calls handle, on a new goroutine, for each keepalive of the app.
func (conn *TCPConn) SetKeepAliveHandler(handle func()) {
	conn.observer.keepAliveHandler.Store(&handle)
}

// WaitReadable blocks until Read would not block or ctx ends, so that the
// caller needs no buffer while the connection is idle.
func (conn *TCPConn) WaitReadable(ctx context.Context) {
	conn.waitForEvents(ctx, waiter.ReadableEvents)
}

// Flush blocks until the app has acknowledged the written data or ctx ends.
// No Write may follow it.
func (conn *TCPConn) Flush(ctx context.Context) {
	conn.endpoint.SocketOptions().SetSendBufferSize(flushBufferSize, true)
	conn.waitForEvents(ctx, waiter.WritableEvents)
}

// Reset discards queued data and sends a reset to the app.
func (conn *TCPConn) Reset() {
	conn.endpoint.Abort()
}

// Close releases the connection. The stack still delivers the written data.
func (conn *TCPConn) Close() error {
	conn.observer.stop()
	return conn.TCPConn.Close()
}

func (conn *TCPConn) waitForEvents(ctx context.Context, events waiter.EventMask) {
	if conn.endpoint.Readiness(events)&events != 0 {
		return
	}
	entry, notifications := waiter.NewChannelEntry(events)
	conn.queue.EventRegister(&entry)
	defer conn.queue.EventUnregister(&entry)
	for conn.endpoint.Readiness(events)&events == 0 {
		select {
		case <-notifications:
		case <-ctx.Done():
			return
		}
	}
}
