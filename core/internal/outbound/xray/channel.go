package xray

import (
	"cmp"
	"errors"
	"io"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/xtls/xray-core/common/buf"
)

const (
	// headerDelay is how long the request header waits for a first payload. A
	// header alone has a recognisable length, but some destinations speak first.
	headerDelay = 25 * time.Millisecond
	// halfCloseDelay is the download silence after which the end of the upload
	// is passed on. Servers end the whole flow within 2 seconds of receiving it.
	halfCloseDelay = 5 * time.Second
	// replyTimeout replaces halfCloseDelay while the last upload has no reply. It
	// also delays a destination that waits for the end of the upload, as FTP does.
	replyTimeout   = 15 * time.Second
	maxPayloadSize = 64 << 10
)

// channel is the flow.Channel of a TCP request.
type channel struct {
	request *request

	writeMutex   sync.Mutex
	isHeaderSent bool
	headerTimer  *time.Timer

	halfCloseMutex sync.Mutex
	isDelivering   bool
	halfCloseTimer *time.Timer

	isReplyPending  atomic.Bool
	isHalfCloseSent atomic.Bool
}

func newChannel(request *request) *channel {
	created := &channel{request: request}
	created.headerTimer = time.AfterFunc(headerDelay, created.sendHeader)
	return created
}

// CopyDownload decodes everything that has already arrived before it writes,
// since large writes become large packets on the TUN interface.
func (channel *channel) CopyDownload(writer io.Writer) error {
	pending := downloadBuffer{target: writerFunc(func(chunk []byte) (int, error) {
		channel.setDelivering(true)
		defer channel.setDelivering(false)
		return writer.Write(chunk)
	})}
	// Until the first payload, a postponed handshake may read on another goroutine.
	payload, err := channel.request.readPayload()
	if err == nil {
		channel.request.setBeforeReceive(pending.flush)
	}
	for {
		if !payload.IsEmpty() {
			channel.isReplyPending.Store(false)
		}
		if errors.Is(err, io.EOF) && channel.isHalfCloseSent.Load() {
			// The server may have ended the flow before the destination did.
			err = io.ErrUnexpectedEOF
		}
		if writeErr := pending.writeBuffers(payload); writeErr != nil || err != nil {
			return cmp.Or(writeErr, pending.flush(), err)
		}
		payload, err = channel.request.readPayload()
	}
}

func (channel *channel) WriteChunk(chunk []byte) error {
	channel.writeMutex.Lock()
	defer channel.writeMutex.Unlock()
	channel.isReplyPending.Store(true)
	for payload := range slices.Chunk(chunk, maxPayloadSize) {
		channel.isHeaderSent = true
		if err := channel.request.writePayload(buf.MultiBuffer{buf.FromBytes(payload)}); err != nil {
			return err
		}
	}
	return nil
}

func (channel *channel) CloseWrite() error {
	channel.halfCloseMutex.Lock()
	defer channel.halfCloseMutex.Unlock()
	channel.halfCloseTimer = time.AfterFunc(channel.getHalfCloseDelay(), channel.sendHalfClose)
	if channel.isDelivering {
		channel.halfCloseTimer.Stop()
	}
	return nil
}

func (channel *channel) Close() error {
	channel.headerTimer.Stop()
	channel.halfCloseMutex.Lock()
	defer channel.halfCloseMutex.Unlock()
	if channel.halfCloseTimer != nil {
		channel.halfCloseTimer.Stop()
		channel.halfCloseTimer = nil
	}
	return channel.request.Close()
}

func (channel *channel) sendHeader() {
	channel.writeMutex.Lock()
	defer channel.writeMutex.Unlock()
	if !channel.isHeaderSent && channel.request.writePayload(nil) != nil {
		channel.request.Close()
	}
}

func (channel *channel) sendHalfClose() {
	channel.isHalfCloseSent.Store(true)
	_ = channel.request.closeWrite()
}

func (channel *channel) getHalfCloseDelay() time.Duration {
	if channel.isReplyPending.Load() {
		return replyTimeout
	}
	return halfCloseDelay
}

// setDelivering pauses halfCloseTimer while the app has not taken a chunk.
func (channel *channel) setDelivering(isDelivering bool) {
	channel.halfCloseMutex.Lock()
	defer channel.halfCloseMutex.Unlock()
	channel.isDelivering = isDelivering
	switch {
	case channel.halfCloseTimer == nil:
	case isDelivering:
		channel.halfCloseTimer.Stop()
	default:
		channel.halfCloseTimer.Reset(channel.getHalfCloseDelay())
	}
}
