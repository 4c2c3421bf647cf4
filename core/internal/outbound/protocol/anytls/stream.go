package anytls

import (
	"cmp"
	"errors"
	"io"
	"net"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/xtls/xray-core/common/bytespool"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

const (
	// releaseTimeout bounds the wait for a write of a closed stream, after which its session is closed.
	releaseTimeout = time.Second
	// finResponseTimeout bounds each read after CloseWrite. The specification lets a server
	// close the stream on FIN without a reply, while others continue the download.
	finResponseTimeout = time.Minute
)

var errDestinationUnreachable = errors.New("server could not connect to the destination")

// stream is one flow. It replaces the methods of its session's connection that
// carry data or end it.
type stream struct {
	*serverconn.Conn
	session  *session
	id       uint32
	isClosed atomic.Bool

	// deadlineMutex keeps a read deadline of this stream from the session's next stream.
	deadlineMutex sync.Mutex
	isWriteClosed bool

	readMutex sync.Mutex
	// hasCurrentFrame is true while session.frames holds data of this stream.
	hasCurrentFrame bool

	writeMutex sync.Mutex
	isFINSent  bool
}

func (stream *stream) Read(payload []byte) (int, error) {
	stream.readMutex.Lock()
	defer stream.readMutex.Unlock()
	for !stream.isClosed.Load() {
		stream.limitReadAfterFIN()
		if stream.hasCurrentFrame && stream.session.frames.unreadSize > 0 {
			length, err := stream.session.frames.Read(payload)
			return length, stream.recordReadError(err)
		}
		header, err := stream.session.readFrame()
		stream.hasCurrentFrame = header.streamID == stream.id && header.command == commandPush
		switch {
		case err != nil:
			return 0, stream.recordReadError(err)
		case header.streamID != stream.id:
		case header.command == commandFIN:
			return 0, io.EOF
		case header.command == commandSYNACK && header.dataSize > 0:
			return 0, serverconn.StepTraffic.ClassifyError(errDestinationUnreachable)
		}
	}
	return 0, net.ErrClosed
}

// recordReadError keeps the session only after the timeout that Close causes.
func (stream *stream) recordReadError(err error) error {
	if err != nil && !errors.Is(err, os.ErrDeadlineExceeded) {
		stream.session.isBroken.Store(true)
	}
	return err
}

func (stream *stream) Write(payload []byte) (int, error) {
	stream.writeMutex.Lock()
	defer stream.writeMutex.Unlock()
	if stream.isFINSent {
		return 0, net.ErrClosed
	}
	frames := bytespool.Alloc(int32(len(payload) + 2*frameHeaderSize))[:0]
	defer bytespool.Free(frames)
	for data := range slices.Chunk(payload, maxFrameDataSize) {
		frames = appendFrame(frames, commandPush, stream.id, data)
	}
	if err := stream.session.writePacket(frames); err != nil {
		return 0, err
	}
	return len(payload), nil
}

// SetBeforeReceive must not affect the session's next stream.
func (stream *stream) SetBeforeReceive(callback func() error) {
	stream.readMutex.Lock()
	defer stream.readMutex.Unlock()
	if !stream.isClosed.Load() {
		stream.Conn.SetBeforeReceive(func() error {
			// callback blocks while the app is not reading.
			defer stream.limitReadAfterFIN()
			return callback()
		})
	}
}

// BatchWrites leaves batching to the session, whose socket outlives the stream.
func (*stream) BatchWrites(write func() error) error {
	return write()
}

// CloseWrite may end the download too, since the protocol has no half-close.
func (stream *stream) CloseWrite() error {
	stream.deadlineMutex.Lock()
	stream.isWriteClosed = true
	stream.deadlineMutex.Unlock()
	stream.limitReadAfterFIN()
	go panics.Run(stream.sendFIN)
	return nil
}

func (stream *stream) limitReadAfterFIN() {
	stream.deadlineMutex.Lock()
	defer stream.deadlineMutex.Unlock()
	if stream.isWriteClosed && !stream.isClosed.Load() {
		// After an error, the next read fails too.
		_ = stream.session.conn.SetReadDeadline(time.Now().Add(finResponseTimeout))
	}
}

func (stream *stream) sendFIN() {
	stream.writeMutex.Lock()
	defer stream.writeMutex.Unlock()
	if !stream.isFINSent {
		stream.isFINSent = true
		// A failure marks the session as broken.
		_ = stream.session.writePacket(appendFrame(nil, commandFIN, stream.id, nil))
	}
}

// Close interrupts Read, and then offers the session to the next stream.
func (stream *stream) Close() error {
	stream.deadlineMutex.Lock()
	defer stream.deadlineMutex.Unlock()
	if !stream.isClosed.Swap(true) {
		go panics.Run(stream.releaseSession)
	}
	return nil
}

// Reset ends the session, which may still be carrying the download of this stream.
func (stream *stream) Reset() {
	if !stream.isClosed.Swap(true) {
		stream.Conn.Reset()
	}
}

func (stream *stream) releaseSession() {
	session := stream.session
	if cmp.Or(session.conn.SetReadDeadline(time.Now()), session.conn.SetWriteDeadline(time.Now().Add(releaseTimeout))) != nil {
		session.conn.Close()
		return
	}
	stream.sendFIN()
	stream.readMutex.Lock()
	defer stream.readMutex.Unlock()
	session.conn.SetBeforeReceive(func() error { return nil })
	if session.isBroken.Load() || !session.hasReply || session.conn.SetDeadline(time.Time{}) != nil {
		session.conn.Close()
		return
	}
	// A leased stream that ended before any response leaves its timeout on.
	disableUserTimeout := session.conn.EnableUserTimeout()
	disableUserTimeout()
	session.client.idleSessions.addSession(session)
}
