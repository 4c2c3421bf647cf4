package serverconn

import (
	"context"
	"io"
	"math"
	"net"
	"time"
)

// Dialer is a transport as a protocol uses it.
type Dialer interface {
	// Prepare performs the handshakes with the server that precede the first Dial.
	Prepare(ctx context.Context) error
	// Dial opens a connection. ctx bounds only the dial.
	Dial(ctx context.Context) (*Conn, error)
}

// DialFunc is the Dial method of a Dialer.
type DialFunc func(ctx context.Context) (*Conn, error)

// Layer wraps conn in one protocol, and performs its handshake.
type Layer func(ctx context.Context, conn net.Conn) (net.Conn, error)

// Carrier is the Socket or the multiplexed stream beneath the layers of a Conn.
// Socket documents the methods. Only BatchWrites and Flush block.
type Carrier interface {
	Poolable
	Flusher
	KeepAliveSender
	InteractionRecorder
	CloseWrite() error
	SetKeepAliveEnabled(isEnabled bool)
	SetBeforeReceive(callback func() error)
	BatchWrites(write func() error) error
}

// KeepAliveSender refreshes the NAT mappings of a connection without blocking.
type KeepAliveSender interface {
	SendKeepAlive()
}

// GetUnusedTimeout returns how long a connection that cannot pause its keepalives stays
// open without a flow.
func GetUnusedTimeout(keepAlivePeriod time.Duration) time.Duration {
	return keepAlivePeriod - keepAlivePeriod/10
}

// Conn is a connection to a server. Reads and writes use its outermost layer.
type Conn struct {
	net.Conn
	Carrier
}

// Close skips the closing messages of the layers, such as TLS's alert, which can block.
func (conn *Conn) Close() error {
	return conn.Carrier.Close()
}

// CloseWrite sends TLS's close alert, if TLS is the outermost layer, and then ends the
// upload. Without the alert, some servers keep the connection for 30 seconds. It can block.
func (conn *Conn) CloseWrite() error {
	if secured, isTLS := conn.Conn.(interface {
		Handshake() error
		CloseWrite() error
	}); isTLS {
		// The FIN ends the upload even if the alert failed.
		_ = secured.CloseWrite()
	}
	return conn.Carrier.CloseWrite()
}

// ReaderFunc adapts a function to io.Reader.
type ReaderFunc func(payload []byte) (int, error)

func (read ReaderFunc) Read(payload []byte) (int, error) {
	return read(payload)
}

// ReaderConn is a connection whose reads go through Reader.
type ReaderConn struct {
	net.Conn
	Reader io.Reader
}

func (conn *ReaderConn) Read(payload []byte) (int, error) {
	return conn.Reader.Read(payload)
}

// LimitReads makes reads end after byteCount bytes, until removeLimit is called.
func LimitReads(conn net.Conn, byteCount int64) (limited net.Conn, removeLimit func()) {
	reader := &io.LimitedReader{R: conn, N: byteCount}
	return &ReaderConn{conn, reader}, func() { reader.N = math.MaxInt64 }
}
