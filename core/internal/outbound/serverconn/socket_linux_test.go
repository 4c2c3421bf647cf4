package serverconn

import (
	"io"
	"net"
	"os"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

func connectSocket(t *testing.T) (*Connector, *Socket, net.Conn) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	connector := NewConnector(underlay.New(&testplatform.Platform{}))
	t.Cleanup(func() { connector.Close() })
	socket, err := connector.dialSocket(t.Context(), "127.0.0.1", listener.Addr().(*net.TCPAddr).Port)
	require.NoError(t, err)
	peer, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { peer.Close() })
	return connector, socket, peer
}

func TestSocketWithUnreadDataIsNotClosed(t *testing.T) {
	_, socket, peer := connectSocket(t)

	_, err := peer.Write([]byte("session ticket"))

	require.NoError(t, err)
	require.False(t, socket.IsClosed())
}

func TestSocketDetectsCloseBehindUnreadData(t *testing.T) {
	_, socket, peer := connectSocket(t)
	_, err := peer.Write([]byte("session ticket"))
	require.NoError(t, err)

	peer.Close()

	require.Eventually(t, socket.IsClosed, 30*time.Second, time.Millisecond)
}

func TestBufferedReadsSkipBeforeReceive(t *testing.T) {
	_, socket, peer := connectSocket(t)
	callCount := 0
	socket.SetBeforeReceive(func() error {
		callCount++
		return nil
	})
	_, err := peer.Write([]byte("abc"))
	require.NoError(t, err)

	_, err = io.ReadFull(iotest.OneByteReader(socket), make([]byte, 3))

	require.NoError(t, err)
	require.Equal(t, 1, callCount)
}

func TestDrainedBacklogCallsBeforeReceive(t *testing.T) {
	_, socket, _ := connectSocket(t)
	socket.hasBacklog = true
	socket.SetBeforeReceive(func() error { return io.ErrClosedPipe })

	_, err := socket.Read(make([]byte, 1))

	require.ErrorIs(t, err, io.ErrClosedPipe)
}

func TestBatchedWritesAreSentWhenTheBatchEnds(t *testing.T) {
	_, socket, peer := connectSocket(t)
	received := make([]byte, len("record"))

	err := socket.BatchWrites(func() error {
		_, writeErr := socket.Write([]byte("record"))
		require.NoError(t, peer.SetReadDeadline(time.Now().Add(20*time.Millisecond)))
		_, readErr := peer.Read(received)
		require.ErrorIs(t, readErr, os.ErrDeadlineExceeded)
		return writeErr
	})

	require.NoError(t, err)
	require.NoError(t, peer.SetReadDeadline(time.Time{}))
	_, err = io.ReadFull(peer, received)
	require.NoError(t, err)
	require.Equal(t, "record", string(received))
}

func TestBatchWritesReportsAClosedSocket(t *testing.T) {
	_, socket, _ := connectSocket(t)
	socket.Close()

	err := socket.BatchWrites(func() error {
		_, err := socket.Write([]byte("record"))
		return err
	})

	require.ErrorIs(t, err, net.ErrClosed)
}

func TestRoundTripTimeComesFromOpenSockets(t *testing.T) {
	connector, socket, _ := connectSocket(t)
	require.Positive(t, connector.GetRoundTripTime())

	socket.Close()

	require.Zero(t, connector.GetRoundTripTime())
}

func TestSingleByteIsReadAfterABulkDownload(t *testing.T) {
	_, socket, peer := connectSocket(t)
	socket.setCoalescing(true)
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(30*time.Second)))
	time.AfterFunc(50*time.Millisecond, func() { _, _ = peer.Write([]byte("a")) })

	length, err := socket.Read(make([]byte, 8))

	require.NoError(t, err)
	require.Equal(t, 1, length)
}
