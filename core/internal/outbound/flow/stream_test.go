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

	"homeport/core/internal/panics"
)

type fakeChannel struct {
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

// measureLinger uploads payload, closes, and returns the time until channel closes.
func measureLinger(t *testing.T, channel *fakeChannel, payloads ...string) time.Duration {
	stream := NewStream(t.Context(), channel)
	for _, payload := range payloads {
		_, err := io.WriteString(stream, payload)
		require.NoError(t, err)
	}
	closeTime := time.Now()
	require.NoError(t, stream.Close())
	<-channel.closed
	return time.Since(closeTime)
}

func TestCloseWithoutUploadDoesNotLinger(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Zero(t, measureLinger(t, newSilentChannel()))
	})
}

func TestLingerOnSilentServerEndsAtTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, lingerTimeout, measureLinger(t, newSilentChannel(), "upload"))
	})
}

func TestCloseAbandonsEndlessDownload(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		channel := newSilentChannel()
		channel.readChunk = func() ([]byte, error) { return make([]byte, 1024), nil }

		require.Zero(t, measureLinger(t, channel, "request"))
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
