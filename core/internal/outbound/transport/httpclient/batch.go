package httpclient

import (
	"net"
	"sync"
	"sync/atomic"
	"time"
)

const (
	// batchTime covers the flows that an app opens together.
	batchTime = 8 * time.Millisecond
	// initialWriteCount covers a TLS handshake and its first requests.
	initialWriteCount = 8
)

type corkable interface {
	SetCorked(isCorked bool)
}

// StreamBatcher packs the first writes of streams that open together into full
// segments. The congestion window counts segments, and after a pause allows 10, so
// one segment per write costs a round trip. The zero value is ready for use.
type StreamBatcher struct {
	mutex         sync.Mutex
	lastStream    *batchedStream
	lastWriteTime time.Time
	corked        sync.Map
}

type batchedStream struct {
	net.Conn
	batcher    *StreamBatcher
	carrier    corkable
	writeCount atomic.Int64
}

// AddStream returns stream, the upload of exchange, with its first writes batched.
// A stream is not delayed unless another new one is writing too.
func (batcher *StreamBatcher) AddStream(stream net.Conn, exchange *Exchange) net.Conn {
	if carrier := exchange.conn.Load(); carrier != nil {
		return batcher.addStreamOn(stream, carrier)
	}
	return stream
}

func (batcher *StreamBatcher) addStreamOn(stream net.Conn, carrier corkable) net.Conn {
	batched := &batchedStream{Conn: stream, batcher: batcher, carrier: carrier}
	// The request's headers are its first write.
	batcher.recordWrite(batched)
	return batched
}

func (stream *batchedStream) Write(payload []byte) (int, error) {
	if stream.writeCount.Add(1) <= initialWriteCount {
		stream.batcher.recordWrite(stream)
	}
	return stream.Conn.Write(payload)
}

func (batcher *StreamBatcher) recordWrite(stream *batchedStream) {
	batcher.mutex.Lock()
	defer batcher.mutex.Unlock()
	isInBurst := stream != batcher.lastStream && time.Since(batcher.lastWriteTime) < batchTime
	batcher.lastStream, batcher.lastWriteTime = stream, time.Now()
	if !isInBurst {
		return
	}
	if _, isCorked := batcher.corked.LoadOrStore(stream.carrier, true); !isCorked {
		stream.carrier.SetCorked(true)
		time.AfterFunc(batchTime, func() {
			stream.carrier.SetCorked(false)
			batcher.corked.Delete(stream.carrier)
		})
	}
}
