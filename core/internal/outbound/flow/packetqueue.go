package flow

import (
	"context"
	"errors"
	"net"
	"net/netip"
)

const packetQueueLength = 128

type datagram struct {
	payload []byte
	source  netip.AddrPort
}

// PacketQueue is the receiving half of an outbound.PacketConn.
type PacketQueue struct {
	ctx       context.Context
	cancel    context.CancelCauseFunc
	datagrams chan datagram
	// next has left datagrams and is unread, if hasNext is true.
	next    datagram
	hasNext bool
}

// NewPacketQueue returns a queue that the end of ctx closes.
func NewPacketQueue(ctx context.Context) *PacketQueue {
	ctx, cancel := context.WithCancelCause(ctx)
	return &PacketQueue{ctx: ctx, cancel: cancel, datagrams: make(chan datagram, packetQueueLength)}
}

// GetContext returns a context that ends when the queue is closed.
func (queue *PacketQueue) GetContext() context.Context {
	return queue.ctx
}

// PushDatagram takes ownership of payload, and blocks while the queue is full.
func (queue *PacketQueue) PushDatagram(payload []byte, source netip.AddrPort) {
	select {
	case queue.datagrams <- datagram{payload, source}:
	case <-queue.ctx.Done():
	}
}

// OfferDatagram takes ownership of payload, and drops it if the queue is full.
func (queue *PacketQueue) OfferDatagram(payload []byte, source netip.AddrPort) {
	select {
	case queue.datagrams <- datagram{payload, source}:
	default:
	}
}

// WaitReadable implements outbound.PacketConn.
func (queue *PacketQueue) WaitReadable() {
	if queue.hasNext {
		return
	}
	select {
	case queue.next, queue.hasNext = <-queue.datagrams:
	case <-queue.ctx.Done():
		select {
		case queue.next, queue.hasNext = <-queue.datagrams:
		default:
		}
	}
}

// ReadFromUDPAddrPort returns the next datagram, truncated to len(payload). A
// closed queue first returns the datagrams that it still holds.
func (queue *PacketQueue) ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error) {
	if queue.WaitReadable(); !queue.hasNext {
		return 0, netip.AddrPort{}, queue.GetError()
	}
	next := queue.next
	queue.next, queue.hasNext = datagram{}, false
	return copy(payload, next.payload), netip.AddrPortFrom(next.source.Addr().Unmap(), next.source.Port()), nil
}

// GetError returns why the queue was closed, or nil while it is open.
func (queue *PacketQueue) GetError() error {
	err := context.Cause(queue.ctx)
	if errors.Is(err, context.Canceled) {
		return net.ErrClosed
	}
	return err
}

// CloseWithError makes reads return err.
func (queue *PacketQueue) CloseWithError(err error) {
	queue.cancel(err)
}

// Close makes reads return net.ErrClosed.
func (queue *PacketQueue) Close() error {
	queue.cancel(nil)
	return nil
}
