package flow

import (
	"errors"
	"io"
	"net"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

type fakeChannel struct {
	outbound.StreamControl
	readChunk func() ([]byte, error)
	closeOnce sync.Once
	closed    chan struct{}
}

func (channel *fakeChannel) CopyDownload(writer io.Writer) error {
	for {
		chunk, readErr := channel.readChunk()
		if _, writeErr := writer.Write(chunk); readErr != nil || writeErr != nil {
			return errors.Join(readErr, writeErr)
		}
	}
}

func (channel *fakeChannel) WriteChunk([]byte) error { return nil }
func (channel *fakeChannel) CloseWrite() error       { return nil }

func (channel *fakeChannel) Close() error {
	channel.closeOnce.Do(func() { close(channel.closed) })
	return nil
}

func newSilentChannel() *fakeChannel {
	channel := &fakeChannel{closed: make(chan struct{})}
	channel.readChunk = func() ([]byte, error) {
		<-channel.closed
		return nil, net.ErrClosed
	}
	return channel
}

func TestCloseReleasesTheChannelAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		channel, startTime := newSilentChannel(), time.Now()
		stream := NewStream(t.Context(), channel)
		_, err := io.WriteString(stream, "upload")
		require.NoError(t, err)

		require.NoError(t, stream.Close())

		<-channel.closed
		require.Zero(t, time.Since(startTime))
	})
}

func TestCloseUnblocksWriteTo(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream := NewStream(t.Context(), newSilentChannel())
		time.AfterFunc(time.Second, func() { stream.Close() })

		_, err := stream.WriteTo(io.Discard)

		require.ErrorIs(t, err, net.ErrClosed)
	})
}

func TestPanicInDecoderBecomesReadError(t *testing.T) {
	channel := newSilentChannel()
	channel.readChunk = func() ([]byte, error) { panic("index out of range") }

	_, err := NewStream(t.Context(), channel).Read(make([]byte, 1))

	require.ErrorIs(t, err, panics.ErrRecovered)
}
