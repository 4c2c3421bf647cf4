package sshproxy

import (
	"errors"
	"io"
	"sync"
	"time"

	"homeport/core/internal/outbound"
)

const (
	idleBufferSize = 4 << 10
	// maxPacketSize is the largest payload of an SSH packet.
	maxPacketSize = 32 << 10
	// flushTimeout bounds how long a closed channel waits for the server's window.
	flushTimeout = 30 * time.Second
)

// channel is the flow.Channel of a direct-tcpip channel. Its upload passes
// through a goroutine, because nothing interrupts a write of the SSH library.
type channel struct {
	session    *session
	conn       outbound.Stream
	buffer     []byte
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
		buffer:     make([]byte, idleBufferSize),
		upload:     writer,
		uploadDone: make(chan struct{}),
		release:    release,
	}
	go func() {
		defer close(started.uploadDone)
		defer reader.Close()
		if _, err := io.Copy(conn, reader); err == nil {
			_ = conn.CloseWrite()
		}
	}()
	return started
}

func (channel *channel) ReadChunk() ([]byte, error) {
	length, err := channel.conn.Read(channel.buffer)
	chunk := channel.buffer[:length]
	if length == len(channel.buffer) && length < maxPacketSize {
		channel.buffer = make([]byte, maxPacketSize)
	}
	// The library also reports a lost connection as the end of each channel.
	if errors.Is(err, io.EOF) && channel.session.IsClosed() {
		err = io.ErrUnexpectedEOF
	}
	return chunk, err
}

func (channel *channel) WriteChunk(chunk []byte) error {
	_, err := channel.upload.Write(chunk)
	return err
}

func (channel *channel) CloseWrite() error {
	return channel.upload.Close()
}

func (channel *channel) Close() error {
	channel.closeOnce.Do(func() {
		channel.release()
		go func() {
			select {
			case <-channel.uploadDone:
			case <-time.After(flushTimeout):
			}
			channel.conn.Close()
		}()
	})
	return channel.upload.Close()
}
