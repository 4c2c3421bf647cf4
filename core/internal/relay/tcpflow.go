package relay

import (
	"context"
	"errors"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

const (
	uploadBufferSize = 64 << 10
	// halfCloseTimeout ends a flow that is closed in one direction and silent in the other.
	halfCloseTimeout = 2 * time.Minute
	// flushTimeout bounds the delivery of the last data of a broken stream.
	flushTimeout = 10 * time.Second
)

var uploadBuffers = sync.Pool{New: func() any { return new([uploadBufferSize]byte) }}

// tcpFlow joins an app's connection to a stream of the upstream.
type tcpFlow struct {
	*flow
	relay    *Relay
	upstream *Upstream
	app      *netstack.TCPConn
	stream   outbound.Stream

	byteCount  atomic.Int64
	isComplete bool
}

func (connection *tcpFlow) copyBothDirections() {
	stopReset := context.AfterFunc(connection.ctx, func() {
		panics.Run(func() {
			connection.app.Reset()
			connection.stream.Close()
		})
	})
	defer stopReset()
	uploadResult := make(chan error, 1)
	go func() { uploadResult <- connection.runDirection(connection.copyUpload) }()
	downloadErr := connection.runDirection(connection.copyDownload)
	connection.isComplete = <-uploadResult == nil && downloadErr == nil
}

func (connection *tcpFlow) runDirection(copyDirection func() error) error {
	err := panics.Catch(copyDirection)
	if errors.Is(err, panics.ErrRecovered) {
		connection.cancel()
	}
	return err
}

// copyUpload leaves the download running when the stream refuses data, since
// the destination may have answered before it closed.
func (connection *tcpFlow) copyUpload() error {
	for {
		connection.app.WaitReadable(connection.ctx)
		readErr, writeErr := connection.copyUploadChunk()
		switch {
		case writeErr != nil:
			connection.cancelWhenIdle(flushTimeout)
			return writeErr
		case errors.Is(readErr, io.EOF):
			connection.cancelWhenIdle(halfCloseTimeout)
			// A stream that has already ended needs no FIN.
			_ = connection.stream.CloseWrite()
			return nil
		case readErr != nil:
			connection.cancel()
			return readErr
		}
	}
}

func (connection *tcpFlow) copyUploadChunk() (readErr, writeErr error) {
	buffer := uploadBuffers.Get().(*[uploadBufferSize]byte)
	defer uploadBuffers.Put(buffer)
	size, readErr := connection.app.Read(buffer[:])
	if readErr != nil {
		return readErr, nil
	}
	size, writeErr = connection.stream.Write(buffer[:size])
	connection.byteCount.Add(int64(size))
	connection.relay.bytesOut.Add(int64(size))
	return nil, writeErr
}

// copyDownload ends a broken stream with a reset, so that the app cannot take
// a truncated download for a complete one.
func (connection *tcpFlow) copyDownload() error {
	_, err := io.Copy(connection, connection.stream)
	if err = errors.Join(err, connection.upstream.ctx.Err()); err == nil {
		connection.cancelWhenIdle(halfCloseTimeout)
		return connection.app.CloseWrite()
	}
	ctx, cancel := context.WithTimeout(connection.ctx, flushTimeout)
	defer cancel()
	connection.app.Flush(ctx)
	connection.cancel()
	return err
}

// Write sends downloaded data to the app.
func (connection *tcpFlow) Write(data []byte) (int, error) {
	connection.upstream.recordResponse(connection.id.destination.Addr())
	connection.relay.bytesIn.Add(int64(len(data)))
	size, err := connection.app.Write(data)
	connection.byteCount.Add(int64(size))
	return size, err
}

// cancelWhenIdle ends the flow unless data moves within timeout, and from then
// on within each halfCloseTimeout.
func (connection *tcpFlow) cancelWhenIdle(timeout time.Duration) {
	initialCount := connection.byteCount.Load()
	timer := connection.relay.config.Clock.AfterFunc(timeout, func() {
		if connection.byteCount.Load() == initialCount {
			connection.cancel()
		} else {
			connection.cancelWhenIdle(halfCloseTimeout)
		}
	})
	context.AfterFunc(connection.ctx, func() { timer.Stop() })
}

func (connection *tcpFlow) close() {
	if connection.app != nil {
		if !connection.isComplete {
			connection.app.Reset()
		}
		connection.app.Close()
	}
	if connection.stream != nil {
		connection.stream.Close()
	}
}
