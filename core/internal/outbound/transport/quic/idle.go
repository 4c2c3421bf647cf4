package quic

import (
	"net"
	"sync/atomic"
	"time"

	"golang.org/x/net/ipv4"

	"homeport/core/internal/outbound/serverconn"
)

// idleClock measures the silence of a QUIC connection on the wall clock. QUIC's
// own idle timer stops while the device is suspended, and the server's does not.
type idleClock struct {
	timeout           time.Duration
	lastReceiveTimeMs atomic.Int64
}

func (clock *idleClock) isExpired() bool {
	return time.Since(time.UnixMilli(clock.lastReceiveTimeMs.Load())) > clock.timeout
}

func (clock *idleClock) recordReceive() {
	clock.lastReceiveTimeMs.Store(time.Now().UnixMilli())
}

func (conn *Conn) observeSocket(socket *serverconn.PacketSocket) net.PacketConn {
	socket.EnableCoalescing(conn.InteractionClock)
	return &observedSocket{PacketSocket: socket, batchConn: ipv4.NewPacketConn(socket.UDPConn), clock: conn.idle}
}

// observedSocket coalesces its reads and reports them to clock. QUIC calls ReadBatch,
// and masks and port hopping call ReadFrom.
type observedSocket struct {
	*serverconn.PacketSocket
	batchConn *ipv4.PacketConn
	clock     *idleClock
}

func (socket *observedSocket) ReadFrom(payload []byte) (length int, source net.Addr, err error) {
	defer socket.clock.recordReceive()
	socket.CoalesceRead(func() int {
		length, source, err = socket.PacketSocket.ReadFrom(payload)
		return length
	})
	return length, source, err
}

func (socket *observedSocket) ReadBatch(messages []ipv4.Message, flags int) (count int, err error) {
	defer socket.clock.recordReceive()
	socket.CoalesceRead(func() (byteCount int) {
		count, err = socket.batchConn.ReadBatch(messages, flags)
		for index := range count {
			byteCount += messages[index].N
		}
		return byteCount
	})
	return count, err
}
