package serverconn

import (
	"net"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/rawio"
)

// These are smaller than TCP's, because a delayed datagram also delays its
// acknowledgement, and a full socket buffer drops datagrams.
const (
	udpBatchSize    = 48 << 10
	maxUDPReadDelay = 10 * time.Millisecond
)

// PacketSocket is an unconnected UDP socket for datagrams to a server.
type PacketSocket struct {
	*net.UDPConn
	scope     *outbound.Scope
	coalescer *readCoalescer
}

// EnableCoalescing must precede the first call of CoalesceRead.
func (socket *PacketSocket) EnableCoalescing(clock *InteractionClock) {
	socket.coalescer = newReadCoalescer(clock, udpBatchSize, maxUDPReadDelay)
}

// CoalesceRead calls read, which returns the size of the datagrams that it received.
// During a bulk download, it first waits for a batch if no datagram is pending.
// Calls must not overlap.
func (socket *PacketSocket) CoalesceRead(read func() (byteCount int)) {
	if socket.coalescer.isBulk() && !socket.hasPendingDatagram() {
		if delay := socket.coalescer.getReadDelay(); delay > 0 {
			socket.coalescer.waitForInteraction(delay)
		}
	}
	socket.coalescer.recordRead(read())
}

func (socket *PacketSocket) hasPendingDatagram() (isPending bool) {
	controlSocket(socket, func(fileDescriptor int) { isPending = rawio.IsReadable(uintptr(fileDescriptor)) })
	return isPending
}

// Close closes the socket and removes it from its Connector.
func (socket *PacketSocket) Close() error {
	return socket.scope.Release(socket.UDPConn)
}
