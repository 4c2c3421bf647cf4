package serverconn

import (
	"bufio"
	"cmp"
	"sync"
)

const (
	// MaxPayloadSize is the most payload that a protocol sends with one write.
	MaxPayloadSize = 64 << 10
	// batchBufferSize adds room for the framing of any protocol.
	batchBufferSize = MaxPayloadSize + 8<<10
)

var batchWriters = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, batchBufferSize) }}

// Write is safe for concurrent use.
func (socket *Socket) Write(payload []byte) (int, error) {
	socket.writeMutex.Lock()
	defer socket.writeMutex.Unlock()
	if socket.batch != nil {
		return socket.batch.Write(payload)
	}
	return socket.Conn.Write(payload)
}

// BatchWrites calls write, and sends the records that it produced with one system
// call. write must not wait for a response. Calls must not overlap.
func (socket *Socket) BatchWrites(write func() error) error {
	socket.recordSendWindow()
	batch := batchWriters.Get().(*bufio.Writer)
	batch.Reset(socket.Conn)
	socket.writeMutex.Lock()
	socket.batch = batch
	socket.writeMutex.Unlock()

	writeErr := write()

	socket.writeMutex.Lock()
	defer socket.writeMutex.Unlock()
	socket.batch = nil
	flushErr := batch.Flush()
	batch.Reset(nil)
	batchWriters.Put(batch)
	return cmp.Or(writeErr, flushErr)
}
