package xray

import (
	"net"
	"sync/atomic"
	"time"

	"golang.org/x/net/ipv4"

	"homeport/core/internal/outbound/transport"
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

func (clock *idleClock) observeSocket(socket *transport.PacketSocket) net.PacketConn {
	return &observedSocket{PacketSocket: socket, batchConn: ipv4.NewPacketConn(socket.UDPConn), clock: clock}
}

// observedSocket reports its reads to clock. QUIC calls ReadBatch, and masks and
// port hopping call ReadFrom.
type observedSocket struct {
	*transport.PacketSocket
	batchConn *ipv4.PacketConn
	clock     *idleClock
}

func (socket *observedSocket) ReadFrom(payload []byte) (int, net.Addr, error) {
	defer socket.clock.recordReceive()
	return socket.PacketSocket.ReadFrom(payload)
}

func (socket *observedSocket) ReadBatch(messages []ipv4.Message, flags int) (int, error) {
	defer socket.clock.recordReceive()
	return socket.batchConn.ReadBatch(messages, flags)
}
