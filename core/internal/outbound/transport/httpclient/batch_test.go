package httpclient

import (
	"net"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// fakeSocket discards what is written.
type fakeSocket struct {
	net.Conn
	isCorked atomic.Bool
	batcher  StreamBatcher
}

func (socket *fakeSocket) SetCorked(isCorked bool)    { socket.isCorked.Store(isCorked) }
func (*fakeSocket) Write(payload []byte) (int, error) { return len(payload), nil }

// openStream opens a stream that writes writeCount times, and then lets batchTime pass.
func (socket *fakeSocket) openStream(t *testing.T, writeCount int) net.Conn {
	stream := socket.batcher.addStreamOn(socket, socket)
	for range writeCount {
		writeToEach(t, stream)
	}
	time.Sleep(batchTime)
	return stream
}

func writeToEach(t *testing.T, streams ...net.Conn) {
	for _, stream := range streams {
		_, err := stream.Write([]byte("frame"))
		require.NoError(t, err)
	}
}

func TestStreamThatWritesAloneIsNotCorked(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := &fakeSocket{}
		socket.openStream(t, 1)
		stream := socket.openStream(t, 0)

		writeToEach(t, stream, stream)

		require.False(t, socket.isCorked.Load())
	})
}

func TestNewStreamsThatWriteTogetherAreCorkedForTheBatchTime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := &fakeSocket{}

		writeToEach(t, socket.openStream(t, 1), socket.openStream(t, 1))

		require.True(t, socket.isCorked.Load())
		time.Sleep(batchTime)
		synctest.Wait()
		require.False(t, socket.isCorked.Load())
	})
}

func TestEstablishedStreamsAreNotCorked(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := &fakeSocket{}

		writeToEach(t, socket.openStream(t, initialWriteCount), socket.openStream(t, initialWriteCount))

		require.False(t, socket.isCorked.Load())
	})
}
