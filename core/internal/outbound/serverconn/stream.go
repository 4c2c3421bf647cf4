package serverconn

import (
	"bufio"
	"context"
	"errors"
	"io"
	"net"
	"time"
)

const streamBufferSize = 32 << 10

// stream is a multiplexed stream as a Carrier, and as the net.Conn that Xray's
// codecs take. They use neither its addresses nor its deadlines.
type stream struct {
	io.Reader
	download      io.Reader
	upload        io.WriteCloser
	cancel        func()
	beforeReceive func() error
}

// NewStreamConn buffers a multiplexed stream as Socket does a socket. Close calls cancel.
// download may be a KeepAliveSender and an InteractionRecorder. upload may be a Flusher
// and have a Reset method.
func NewStreamConn(download io.Reader, upload io.WriteCloser, cancel func()) *Conn {
	created := &stream{download: download, upload: upload, cancel: cancel, beforeReceive: func() error { return nil }}
	created.Reader = bufio.NewReaderSize(ReaderFunc(func(payload []byte) (int, error) {
		if err := created.beforeReceive(); err != nil {
			return 0, err
		}
		return download.Read(payload)
	}), streamBufferSize)
	return &Conn{created, created}
}

// NewDatagramConn returns a Conn in which each read or write is one datagram of conn.
func NewDatagramConn(conn net.Conn) *Conn {
	return &Conn{conn, &stream{upload: conn, cancel: func() { conn.Close() }}}
}

func (stream *stream) Close() error {
	stream.cancel()
	return nil
}

func (stream *stream) Reset() {
	if upload, canReset := stream.upload.(interface{ Reset() }); canReset {
		upload.Reset()
	}
	stream.cancel()
}

func (stream *stream) Flush(ctx context.Context) {
	if upload, canFlush := stream.upload.(Flusher); canFlush {
		upload.Flush(ctx)
	}
}

func (stream *stream) SendKeepAlive() {
	if sender, canSend := stream.download.(KeepAliveSender); canSend {
		sender.SendKeepAlive()
	}
}

func (stream *stream) RecordInteraction() {
	if recorder, canRecord := stream.download.(InteractionRecorder); canRecord {
		recorder.RecordInteraction()
	}
}

func (*stream) EnableUserTimeout() (disable func())           { return func() {} }
func (stream *stream) Write(payload []byte) (int, error)      { return stream.upload.Write(payload) }
func (stream *stream) CloseWrite() error                      { return stream.upload.Close() }
func (stream *stream) SetBeforeReceive(callback func() error) { stream.beforeReceive = callback }
func (*stream) BatchWrites(write func() error) error          { return write() }
func (*stream) SetKeepAliveEnabled(bool)                      {}
func (*stream) IsClosed() bool                                { return false }
func (*stream) LocalAddr() net.Addr                           { return &net.TCPAddr{} }
func (*stream) RemoteAddr() net.Addr                          { return &net.TCPAddr{} }
func (*stream) SetDeadline(time.Time) error                   { return errors.ErrUnsupported }
func (*stream) SetReadDeadline(time.Time) error               { return errors.ErrUnsupported }
func (*stream) SetWriteDeadline(time.Time) error              { return errors.ErrUnsupported }
