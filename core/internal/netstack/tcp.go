package netstack

import (
	"context"
	"fmt"
	"net/netip"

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
}

func (s *Stack) handleTCP(pending *tcp.ForwarderRequest) {
	request := &TCPRequest{pending: pending}
	request.Source, request.Destination = getEndpoints(pending.ID())
	panics.Run(func() { (*s.handler.Load()).HandleTCP(request) })
	if request.pending != nil {
		request.pending.Complete(true)
	}
}

// Accept completes the handshake. It may be called once.
func (request *TCPRequest) Accept() (*TCPConn, error) {
	queue := &waiter.Queue{}
	endpoint, err := request.pending.CreateEndpoint(queue)
	request.pending.Complete(false)
	request.pending = nil
	if err != nil {
		return nil, fmt.Errorf("complete the handshake: %s", err)
	}
	return &TCPConn{TCPConn: gonet.NewTCPConn(queue, endpoint), endpoint: endpoint, queue: queue}, nil
}

// TCPConn is the core's end of an app's connection.
type TCPConn struct {
	*gonet.TCPConn
	endpoint tcpip.Endpoint
	queue    *waiter.Queue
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
