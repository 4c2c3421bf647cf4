package wireguard

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"golang.zx2c4.com/wireguard/conn"
	"golang.zx2c4.com/wireguard/device"

	"homeport/core/internal/outbound/serverconn"
)

// The device holds a 64 KB buffer per packet of a batch, and a test opens hundreds of
// devices at once. So only a session that carries flows receives in batches.
const (
	receiveBatchSize = 32
	sendBatchSize    = 4
)

// placeholderEndpoint is the only endpoint that the device knows.
var placeholderEndpoint = &conn.StdNetEndpoint{}

// bind is the conn.Bind of a session. It sends over the path that completed a
// handshake last, and tries new paths with handshakes alone.
type bind struct {
	reserved [3]byte
	// onHandshake is called when the device first uses a new key.
	onHandshake  func()
	interactions *serverconn.InteractionClock
	isBatching   atomic.Bool

	mutex sync.Mutex
	// verified ends with the active path. pending paths have had no handshake yet.
	verified, pending []*path
	receiving         []*path
	// peerIndex identifies the key of the last data message.
	peerIndex uint32
}

func (bind *bind) addPath(added *path) {
	added.conn.Socket.EnableCoalescing(bind.interactions)
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	bind.pending = append(bind.pending, added)
}

func (bind *bind) removePath(removed *path) (remainingCount int) {
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	isRemoved := func(candidate *path) bool { return candidate == removed }
	bind.verified, bind.pending = slices.DeleteFunc(bind.verified, isRemoved), slices.DeleteFunc(bind.pending, isRemoved)
	return len(bind.verified) + len(bind.pending)
}

// listActivePaths returns one path, or none before the first handshake.
func (bind *bind) listActivePaths() []*path {
	return bind.verified[max(len(bind.verified)-1, 0):]
}

func (bind *bind) Open(uint16) ([]conn.ReceiveFunc, uint16, error) {
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	bind.receiving = slices.Concat(bind.listActivePaths(), bind.pending)
	var receivers []conn.ReceiveFunc
	for _, path := range bind.receiving {
		_ = path.conn.Socket.SetReadDeadline(time.Time{})
		receivers = append(receivers, path.receiveMessages)
	}
	return receivers, 0, nil
}

// Close ends the receivers of Open, and leaves the sockets open.
func (bind *bind) Close() error {
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	for _, path := range bind.receiving {
		_ = path.conn.Socket.SetReadDeadline(time.Now())
	}
	return nil
}

func (bind *bind) Send(messages [][]byte, _ conn.Endpoint) (err error) {
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	for _, message := range messages {
		copy(message[reservedOffset:], bind.reserved[:])
		for _, path := range bind.selectPaths(message) {
			_, err = path.conn.Write(message)
		}
	}
	return err
}

func (bind *bind) selectPaths(message []byte) []*path {
	switch {
	case message[0] == device.MessageInitiationType && len(bind.pending) > 0:
		return bind.listNewestPendingPaths()
	case message[0] == device.MessageTransportType && getPeerIndex(message) != bind.peerIndex:
		bind.completeHandshake(getPeerIndex(message))
	}
	return bind.listActivePaths()
}

// listNewestPendingPaths returns one path per address of the peer.
func (bind *bind) listNewestPendingPaths() []*path {
	newest := map[string]*path{}
	for _, path := range bind.pending {
		newest[path.conn.RemoteAddr().String()] = path
	}
	return slices.Collect(maps.Values(newest))
}

// completeHandshake verifies the path that brought the response with peerIndex.
// The device addresses data to an index only after it authenticated that response.
func (bind *bind) completeHandshake(peerIndex uint32) {
	bind.peerIndex = peerIndex
	bind.onHandshake()
	index := slices.IndexFunc(bind.pending, func(path *path) bool { return path.responseIndex.Load() == peerIndex })
	if index >= 0 {
		bind.verified = append(bind.verified, bind.pending[index])
		bind.pending = slices.Delete(bind.pending, index, index+1)
	}
	for _, path := range bind.verified {
		close(path.nextHandshake)
		path.nextHandshake = make(chan struct{})
	}
}

func (bind *bind) getNextHandshake(path *path) <-chan struct{} {
	bind.mutex.Lock()
	defer bind.mutex.Unlock()
	select {
	case <-path.refusals:
		// It answered an earlier handshake.
	default:
	}
	return path.nextHandshake
}

// BatchSize takes effect with the next Open.
func (bind *bind) BatchSize() int {
	if bind.isBatching.Load() {
		return receiveBatchSize
	}
	return 1
}

func (*bind) ParseEndpoint(string) (conn.Endpoint, error) { return placeholderEndpoint, nil }
func (*bind) SetMark(uint32) error                        { return nil }
