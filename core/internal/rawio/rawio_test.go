package rawio

import (
	"bytes"
	"crypto/rand"
	"io"
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"
)

func connectPair(t *testing.T) (TCPConn, net.Conn) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	conn, err := net.DialTCP("tcp", nil, listener.Addr().(*net.TCPAddr))
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	peer, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { peer.Close() })
	return TCPConn{conn}, peer
}

func TestWriteSendsAPayloadLargerThanTheSocketBuffer(t *testing.T) {
	conn, peer := connectPair(t)
	payload := make([]byte, 16<<20)
	_, _ = rand.Read(payload)
	go func() {
		_, _ = conn.Write(payload)
		conn.Close()
	}()

	received, err := io.ReadAll(peer)

	require.NoError(t, err)
	require.True(t, bytes.Equal(payload, received))
}

func TestBlockedWriteEndsAtItsDeadline(t *testing.T) {
	conn, _ := connectPair(t)
	require.NoError(t, conn.SetWriteDeadline(time.Now().Add(20*time.Millisecond)))

	_, err := conn.Write(make([]byte, 64<<20))

	require.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestWriteReturnsTheErrorOfTheSystemCall(t *testing.T) {
	conn, _ := connectPair(t)
	require.NoError(t, conn.CloseWrite())

	_, err := conn.Write([]byte("a"))

	require.ErrorIs(t, err, unix.EPIPE)
}

func TestIsReadableReportsPendingData(t *testing.T) {
	reader, writer, err := os.Pipe()
	require.NoError(t, err)
	defer reader.Close()
	defer writer.Close()
	require.False(t, IsReadable(reader.Fd()))

	_, err = writer.WriteString("a")

	require.NoError(t, err)
	require.True(t, IsReadable(reader.Fd()))
}
