package anytls

import (
	"io"
	"net"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound/serverconn"
)

// pipeCarrier stores the callback that a serverconn.Socket calls inside each Read.
type pipeCarrier struct {
	serverconn.Carrier
	beforeReceive func() error
}

func (carrier *pipeCarrier) SetBeforeReceive(callback func() error) { carrier.beforeReceive = callback }

// openPipeStream returns a stream whose server sends download, and does not answer FIN.
func openPipeStream(t *testing.T, download []byte) *stream {
	client, server := net.Pipe()
	t.Cleanup(func() { server.Close() })
	go func() { _, _ = io.Copy(io.Discard, server) }()
	go func() { _, _ = server.Write(appendFrame(nil, commandPush, 1, download)) }()
	carrier := &pipeCarrier{beforeReceive: func() error { return nil }}
	reader := serverconn.ReaderFunc(func(payload []byte) (int, error) {
		require.NoError(t, carrier.beforeReceive())
		return client.Read(payload)
	})
	conn := &serverconn.Conn{Conn: &serverconn.ReaderConn{Conn: client, Reader: reader}, Carrier: carrier}
	return &stream{Conn: conn, id: 1, session: &session{conn: conn, frames: frameReader{conn: conn}, paddingScheme: defaultPaddingScheme}}
}

func TestUnansweredFINEndsAPendingRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream := openPipeStream(t, nil)
		time.AfterFunc(time.Hour, func() { _ = stream.CloseWrite() })
		startTime := time.Now()

		_, err := stream.Read(make([]byte, 1))

		require.ErrorIs(t, err, os.ErrDeadlineExceeded)
		require.Equal(t, time.Hour+finResponseTimeout, time.Since(startTime))
	})
}

func TestPausedReaderGetsTheDataThatFollowsFIN(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream := openPipeStream(t, []byte("reply"))
		stream.SetBeforeReceive(func() error {
			time.Sleep(time.Hour)
			return nil
		})
		require.NoError(t, stream.CloseWrite())

		download, err := io.ReadAll(stream)

		require.ErrorIs(t, err, os.ErrDeadlineExceeded)
		require.Equal(t, "reply", string(download))
	})
}
