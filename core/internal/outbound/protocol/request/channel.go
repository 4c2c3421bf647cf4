package request

import (
	"cmp"
	"context"
	"io"
	"slices"
	"sync"
	"time"

	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

// headerDelay is how long the request header waits for a first payload. A header
// alone has a recognisable length, but some destinations send the first byte.
const headerDelay = 25 * time.Millisecond

// channel is the flow.Channel of a TCP request.
type channel struct {
	request *Request

	writeMutex   sync.Mutex
	isHeaderSent bool
	headerTimer  *time.Timer
}

func newChannel(request *Request) *channel {
	created := &channel{request: request}
	created.headerTimer = time.AfterFunc(headerDelay, created.sendHeader)
	return created
}

// CopyDownload decodes everything that has already arrived before it writes,
// since large writes fill the packets on the TUN interface.
func (channel *channel) CopyDownload(writer io.Writer) error {
	pending := downloadBuffer{target: writer}
	// Until the first payload, a postponed handshake may read on another goroutine.
	payload, err := channel.request.readPayload()
	if err == nil {
		channel.request.carrier.SetBeforeReceive(pending.flush)
	}
	for {
		if writeErr := pending.writeBuffers(payload); writeErr != nil || err != nil {
			return cmp.Or(writeErr, pending.flush(), err)
		}
		payload, err = channel.request.readPayload()
	}
}

func (channel *channel) WriteChunk(chunk []byte) error {
	channel.writeMutex.Lock()
	defer channel.writeMutex.Unlock()
	for payload := range slices.Chunk(chunk, serverconn.MaxPayloadSize) {
		channel.isHeaderSent = true
		if err := channel.request.writePayload(buf.MultiBuffer{buf.FromBytes(payload)}); err != nil {
			return err
		}
	}
	return nil
}

func (channel *channel) CloseWrite() error {
	go panics.Run(func() {
		channel.sendHeader()
		_ = channel.request.closeWrite()
	})
	return nil
}

func (channel *channel) Close() error {
	channel.headerTimer.Stop()
	return channel.request.Close()
}

func (channel *channel) Reset() {
	channel.request.carrier.Reset()
	channel.Close()
}

// HasHalfClose is false because V2Ray and Xray end the whole flow within 2 seconds
// of CloseWrite, and nothing tells them from a server that does not.
func (*channel) HasHalfClose() bool { return false }

func (channel *channel) Flush(ctx context.Context) { channel.request.carrier.Flush(ctx) }
func (channel *channel) SendKeepAlive()            { channel.request.carrier.SendKeepAlive() }

func (channel *channel) sendHeader() {
	channel.writeMutex.Lock()
	defer channel.writeMutex.Unlock()
	if !channel.isHeaderSent && channel.request.writePayload(nil) != nil {
		channel.request.Close()
	}
	channel.isHeaderSent = true
}
