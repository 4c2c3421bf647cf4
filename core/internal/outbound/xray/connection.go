package xray

import (
	"io"
	"net"

	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound/transport"
)

// connection carries one request to the server. Close and closeWrite act on the
// socket or multiplexed stream beneath its layers, and do not block.
type connection struct {
	io.Closer
	closeWrite func() error
	// conn is the outermost layer.
	conn net.Conn
	// resumableSocket is set when conn can continue to read after a timeout.
	resumableSocket *transport.Socket
}

func (connection *connection) addLayer(conn net.Conn) {
	connection.conn, connection.resumableSocket = conn, nil
}

func (connection *connection) newReader() buf.Reader {
	return &chunkReader{reader: connection.conn, socket: connection.resumableSocket}
}

// chunkReader waits with a small buffer, and then adds whatever else has already
// arrived on socket. Large chunks become large packets on the TUN interface.
type chunkReader struct {
	reader io.Reader
	socket *transport.Socket
}

func (reader *chunkReader) ReadMultiBuffer() (buf.MultiBuffer, error) {
	head, err := buf.ReadBuffer(reader.reader)
	if head == nil {
		return nil, err
	}
	if err != nil || reader.socket == nil || (!head.IsFull() && !reader.socket.HasBufferedData()) {
		return buf.MultiBuffer{head}, err
	}
	defer head.Release()
	chunk := buf.NewWithSize(buf.Size + transport.ReadBufferSize)
	_, err = chunk.ReadFrom(readerFunc(func(payload []byte) (int, error) {
		length := copy(payload, head.Bytes())
		return length + reader.socket.ReadBuffered(reader.reader, payload[length:]), nil
	}))
	return buf.MultiBuffer{chunk}, err
}

type readerFunc func(payload []byte) (int, error)

func (read readerFunc) Read(payload []byte) (int, error) {
	return read(payload)
}
