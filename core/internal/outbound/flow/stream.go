// Package flow adapts the channels of proxy protocols to outbound.Stream and
// outbound.PacketConn.
package flow

import (
	"cmp"
	"context"
	"io"
	"net"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/transport/v4/deadline"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// Channel is one TCP flow through a server. Its calls block without deadlines.
type Channel interface {
	outbound.StreamControl
	// CopyDownload writes the download to writer until either fails. It returns
	// io.EOF at the orderly end.
	CopyDownload(writer io.Writer) error
	// WriteChunk uploads all of chunk and does not retain it.
	WriteChunk(chunk []byte) error
	// CloseWrite ends the upload. It does not block.
	CloseWrite() error
	// Close releases the channel and unblocks WriteChunk. It is idempotent and
	// does not block.
	Close() error
}

// Stream adds deadlines to a Channel. As with a TLS connection, a Write that times
// out while it is blocked ends the flow.
type Stream struct {
	channel Channel
	ctx     context.Context
	cancel  context.CancelFunc

	readDeadline   *deadline.Deadline
	chunks         chan []byte
	consumedCounts chan int
	sinks          chan *sink
	downloadDone   chan struct{}
	downloadErr    error

	writeMutex    sync.Mutex
	writeDeadline atomic.Pointer[time.Time]
	writeTimer    *time.Timer
	isWriting     atomic.Bool
	isUploadEnded atomic.Bool
	isReset       atomic.Bool
}

var (
	_ outbound.Stream        = (*Stream)(nil)
	_ outbound.StreamControl = (*Stream)(nil)
	_ io.WriterTo            = (*Stream)(nil)
)

// NewStream takes ownership of channel. The end of ctx closes the Stream.
func NewStream(ctx context.Context, channel Channel) *Stream {
	stream := &Stream{
		channel:        channel,
		readDeadline:   deadline.New(),
		chunks:         make(chan []byte),
		consumedCounts: make(chan int),
		sinks:          make(chan *sink),
		downloadDone:   make(chan struct{}),
	}
	stream.ctx, stream.cancel = context.WithCancel(ctx)
	stream.writeDeadline.Store(&time.Time{})
	stream.writeTimer = time.AfterFunc(time.Hour, stream.interruptWrite)
	stream.writeTimer.Stop()
	context.AfterFunc(stream.ctx, stream.releaseChannel)
	go stream.runDownload()
	return stream
}

// Write passes payload to the channel on the caller's goroutine, without a copy.
func (stream *Stream) Write(payload []byte) (length int, err error) {
	defer panics.Recover(&err)
	stream.writeMutex.Lock()
	defer stream.writeMutex.Unlock()
	stream.isWriting.Store(true)
	defer stream.isWriting.Store(false)
	if err := stream.getWriteError(); err != nil {
		return 0, err
	}
	if err := stream.channel.WriteChunk(payload); err != nil {
		return 0, cmp.Or(stream.getWriteError(), err)
	}
	return len(payload), nil
}

// CloseWrite ends the upload.
func (stream *Stream) CloseWrite() error {
	if stream.isUploadEnded.Swap(true) {
		return nil
	}
	return stream.channel.CloseWrite()
}

// Close ends the flow and returns at once.
func (stream *Stream) Close() error {
	stream.cancel()
	return nil
}

// Reset implements outbound.StreamControl.
func (stream *Stream) Reset() {
	stream.isReset.Store(true)
	stream.cancel()
}

// HasHalfClose implements outbound.StreamControl.
func (stream *Stream) HasHalfClose() bool { return stream.channel.HasHalfClose() }

// Flush implements outbound.StreamControl.
func (stream *Stream) Flush(ctx context.Context) { stream.channel.Flush(ctx) }

// SendKeepAlive implements outbound.StreamControl.
func (stream *Stream) SendKeepAlive() { stream.channel.SendKeepAlive() }

// LocalAddr returns the unspecified address: a flow has no socket of its own.
func (stream *Stream) LocalAddr() net.Addr { return &net.TCPAddr{} }

// RemoteAddr returns the unspecified address: the server resolves the destination.
func (stream *Stream) RemoteAddr() net.Addr { return &net.TCPAddr{} }

// SetDeadline sets the read and write deadlines.
func (stream *Stream) SetDeadline(expiry time.Time) error {
	stream.readDeadline.Set(expiry)
	return stream.SetWriteDeadline(expiry)
}

// SetReadDeadline applies to Read and WriteTo.
func (stream *Stream) SetReadDeadline(expiry time.Time) error {
	stream.readDeadline.Set(expiry)
	return nil
}

// SetWriteDeadline applies to Write.
func (stream *Stream) SetWriteDeadline(expiry time.Time) error {
	stream.writeDeadline.Store(&expiry)
	if expiry.IsZero() {
		stream.writeTimer.Stop()
	} else {
		stream.writeTimer.Reset(time.Until(expiry))
	}
	return nil
}

func (stream *Stream) getWriteError() error {
	expiry := stream.writeDeadline.Load()
	switch {
	case stream.ctx.Err() != nil:
		return net.ErrClosed
	case stream.isUploadEnded.Load():
		return io.ErrClosedPipe
	case !expiry.IsZero() && time.Until(*expiry) <= 0:
		return os.ErrDeadlineExceeded
	}
	return nil
}

func (stream *Stream) interruptWrite() {
	if stream.isWriting.Load() && stream.getWriteError() != nil {
		stream.channel.Reset()
	}
}

func (stream *Stream) releaseChannel() {
	_ = stream.SetDeadline(time.Time{})
	if stream.isReset.Load() || stream.isWriting.Load() {
		stream.channel.Reset()
	} else {
		stream.channel.Close()
	}
}
