package xray

import (
	"bufio"
	"errors"
	"io"
	"net"
	"time"

	"github.com/xtls/xray-core/common/buf"
)

const streamBufferSize = 32 << 10

// connection carries one request to the server. Its functions act on the socket
// or multiplexed stream beneath its layers. Only batchWrites blocks.
type connection struct {
	io.Closer
	closeWrite       func() error
	setBeforeReceive func(callback func() error)
	// batchWrites is transport.Socket's BatchWrites, or nil.
	batchWrites func(write func() error) error
	// conn is the outermost layer.
	conn net.Conn
}

func (connection *connection) newReader() buf.Reader {
	return &buf.SingleReader{Reader: connection.conn}
}

// newStreamConnection buffers a multiplexed stream as transport.Socket does a socket.
func newStreamConnection(reader io.Reader, writer io.WriteCloser, cancel func()) *connection {
	beforeReceive := func() error { return nil }
	receive := readerFunc(func(payload []byte) (int, error) {
		if err := beforeReceive(); err != nil {
			return 0, err
		}
		return reader.Read(payload)
	})
	conn := &streamConn{Reader: bufio.NewReaderSize(receive, streamBufferSize), Writer: writer, cancel: cancel}
	return &connection{
		Closer:           conn,
		closeWrite:       writer.Close,
		setBeforeReceive: func(callback func() error) { beforeReceive = callback },
		conn:             conn,
	}
}

// streamConn presents a multiplexed stream as the net.Conn that Xray's codecs
// take. They use neither its addresses nor its deadlines.
type streamConn struct {
	io.Reader
	io.Writer
	cancel func()
}

func (conn *streamConn) Close() error {
	conn.cancel()
	return nil
}

func (*streamConn) LocalAddr() net.Addr              { return &net.TCPAddr{} }
func (*streamConn) RemoteAddr() net.Addr             { return &net.TCPAddr{} }
func (*streamConn) SetDeadline(time.Time) error      { return errors.ErrUnsupported }
func (*streamConn) SetReadDeadline(time.Time) error  { return errors.ErrUnsupported }
func (*streamConn) SetWriteDeadline(time.Time) error { return errors.ErrUnsupported }

type writerFunc func(payload []byte) (int, error)

func (write writerFunc) Write(payload []byte) (int, error) {
	return write(payload)
}

type readerFunc func(payload []byte) (int, error)

func (read readerFunc) Read(payload []byte) (int, error) {
	return read(payload)
}
