package wireguard

import (
	"encoding/binary"
	"errors"
	"net"
	"os"
	"sync/atomic"
	"syscall"

	"golang.zx2c4.com/wireguard/conn"
	"golang.zx2c4.com/wireguard/device"

	"homeport/core/internal/outbound/transport/udp"
	"homeport/core/internal/panics"
)

// A message begins with its type, three reserved bytes and an index. Cloudflare
// WARP identifies a client by the reserved bytes, which no MAC covers.
const (
	reservedOffset = 1
	indexOffset    = 4
)

// socketBufferSize absorbs a burst of the download. The kernel may grant less.
const socketBufferSize = 4 << 20

// path is one protected socket with one address of the peer.
type path struct {
	conn *udp.Conn
	// responseIndex is the peer's index in the last handshake response, which may be forged.
	responseIndex atomic.Uint32
	// nextHandshake is closed and replaced with each handshake, from the first one over this path.
	nextHandshake chan struct{}
	// refusals reports an ICMP port unreachable.
	refusals chan struct{}
}

func newPath(dialed *udp.Conn) *path {
	_ = dialed.Socket.SetReadBuffer(socketBufferSize)
	return &path{conn: dialed, nextHandshake: make(chan struct{}), refusals: make(chan struct{}, 1)}
}

// getPeerIndex returns the sender of a handshake response, or the receiver of a data message.
func getPeerIndex(message []byte) uint32 {
	return binary.LittleEndian.Uint32(message[indexOffset:])
}

// receiveMessages is a conn.ReceiveFunc. The device authenticates each message,
// so its source is ignored.
func (path *path) receiveMessages(buffers [][]byte, sizes []int, endpoints []conn.Endpoint) (count int, _ error) {
	err := panics.Catch(func() (err error) {
		count, err = path.conn.ReadBatch(buffers, sizes)
		return err
	})
	if errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, net.ErrClosed) {
		return 0, net.ErrClosed
	}
	if errors.Is(err, syscall.ECONNREFUSED) {
		select {
		case path.refusals <- struct{}{}:
		default:
		}
	}
	for index, message := range buffers[:count] {
		endpoints[index] = placeholderEndpoint
		clear(message[reservedOffset:indexOffset])
		if message[0] == device.MessageResponseType {
			path.responseIndex.Store(getPeerIndex(message))
		}
	}
	return count, nil
}
