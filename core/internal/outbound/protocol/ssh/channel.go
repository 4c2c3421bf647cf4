package ssh

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net"
	"sync"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
)

const (
	initialBufferSize = 4 << 10
	// maxPacketSize is the largest payload of an SSH packet.
	maxPacketSize = 32 << 10
	// fullReadsPerGrowth keeps the buffers of short flows small.
	fullReadsPerGrowth = 8
)

// channel is the flow.Channel of a direct-tcpip channel. Its upload passes
// through a goroutine, because nothing interrupts a write of the SSH library.
type channel struct {
	session    *session
	conn       outbound.Stream
	upload     *io.PipeWriter
	uploadDone chan struct{}
	closeOnce  sync.Once
	release    func()
}

func startChannel(session *session, conn outbound.Stream, release func()) *channel {
	reader, writer := io.Pipe()
	started := &channel{
		session:    session,
		conn:       conn,
		upload:     writer,
		uploadDone: make(chan struct{}),
		release:    release,
	}
	go func() {
		defer close(started.uploadDone)
		defer reader.Close()
		if errors.Is(copyUntilError(conn, reader), io.EOF) {
			_ = conn.CloseWrite()
		}
	}()
	return started
}

// copyUntilError doubles its buffer for as long as reads keep filling it.
func copyUntilError(writer io.Writer, reader io.Reader) error {
	fullReadCount := 0
	for buffer := make([]byte, initialBufferSize); ; {
		length, readErr := reader.Read(buffer)
		if _, writeErr := writer.Write(buffer[:length]); readErr != nil || writeErr != nil {
			return cmp.Or(readErr, writeErr)
		}
		if length == len(buffer) && length < flow.DownloadChunkSize {
			if fullReadCount++; fullReadCount%fullReadsPerGrowth == 0 {
				buffer = make([]byte, min(2*length, flow.DownloadChunkSize))
			}
		}
	}
}

func (channel *channel) CopyDownload(writer io.Writer) error {
	err := copyUntilError(writer, channel.conn)
	// The library also reports a lost connection as the end of each channel.
	if errors.Is(err, io.EOF) && channel.session.IsClosed() {
		return io.ErrUnexpectedEOF
	}
	return err
}

func (channel *channel) WriteChunk(chunk []byte) error {
	channel.session.conn.RecordInteraction()
	_, err := channel.upload.Write(chunk)
	return err
}

func (channel *channel) CloseWrite() error {
	return channel.upload.Close()
}

// Close still sends the last chunk, which may be waiting for the server's window.
func (channel *channel) Close() error {
	channel.closeOnce.Do(func() {
		channel.release()
		go func() {
			<-channel.uploadDone
			channel.conn.Close()
		}()
	})
	return channel.upload.Close()
}

func (channel *channel) Reset() {
	channel.upload.CloseWithError(net.ErrClosed)
	channel.Close()
	go channel.conn.Close()
}

func (channel *channel) SendKeepAlive() {
	channel.session.conn.SendKeepAlive()
}

func (*channel) HasHalfClose() bool    { return true }
func (*channel) Flush(context.Context) {}
