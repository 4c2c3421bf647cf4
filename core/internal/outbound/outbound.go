// Package outbound declares how flows leave the device: through one of the
// user's servers, or directly.
package outbound

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"time"

	"homeport/core/internal/contract"
)

// ErrUDPRefused means that the outbound cannot carry UDP to that destination.
// The caller answers with ICMP port unreachable, so that apps fall back to TCP.
var ErrUDPRefused = errors.New("outbound does not carry UDP to this destination")

// IsRefusedByServer reports whether a dial failed as it does when the server has
// reached its connection limit.
func IsRefusedByServer(err error) bool {
	failure, isFailure := errors.AsType[*contract.Failure](err)
	return isFailure && (failure.Code == contract.FailurePortRefused || failure.Code == contract.FailureHandshakeReset)
}

// Stream is one TCP flow. Deadlines work as net.Conn specifies. CloseWrite ends
// the upload at once, and Close the flow; StreamControl tells when either loses data.
// A Stream may implement io.WriterTo and io.ReaderFrom.
type Stream interface {
	net.Conn
	CloseWrite() error
}

// PacketConn carries the datagrams of one source socket, to any destination,
// from one external port. One goroutine at a time may call WaitReadable or
// ReadFromUDPAddrPort, and Close unblocks both.
type PacketConn interface {
	// WaitReadable blocks until a datagram has arrived or the PacketConn has
	// ended, so that the reader of an idle flow needs no buffer.
	WaitReadable()
	ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error)
	WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error)
	Close() error
}

// Dialer opens TCP flows.
type Dialer interface {
	// DialTCP opens a flow to address ("host:port"); the far end resolves a
	// hostname. ctx bounds the dial only. Success does not prove the credential:
	// only received data does. When the cause of an error from DialTCP, Read or
	// Write is known, the error wraps a *contract.Failure.
	DialTCP(ctx context.Context, address string) (Stream, error)
}

// Outbound is safe for concurrent use.
type Outbound interface {
	Dialer
	// ListenUDP opens an association whose first datagram goes to destination.
	// It and WriteToUDPAddrPort may return ErrUDPRefused.
	ListenUDP(ctx context.Context, destination netip.AddrPort) (PacketConn, error)
	// Close ends every flow and releases every socket and goroutine.
	Close() error
}

// Proxy is an Outbound through one of the user's servers.
type Proxy interface {
	Outbound
	// Connect performs the work that precedes the first flow, such as the SSH
	// login or the check of a self-signed certificate. It is idempotent, and
	// DialTCP and ListenUDP imply it. No credential is ever sent to a server
	// whose fingerprint is unconfirmed or changed.
	Connect(ctx context.Context) error
	// ClassifyFailure classifies cause, an error of a failed attempt to get a
	// response through this proxy, using the furthest stage that the attempt
	// reached. It does not block and never returns nil.
	ClassifyFailure(cause error) *contract.Failure
	// EnablePreconnect permits opening server connections in advance while
	// flows are being opened. The session calls it after verification.
	EnablePreconnect()
	// GetRoundTripTime returns the largest smoothed RTT among the TCP connections
	// to the server that were acknowledged in the last 3 seconds, or 0.
	GetRoundTripTime() time.Duration
	// CloseUnresponsiveSockets probes each TCP connection to the server, and closes
	// those that stay silent, as they do after a NAT has dropped them. It does not block.
	CloseUnresponsiveSockets()
	// GetBanner returns the SSH server's banner, or an empty string.
	GetBanner() string
}

// EarlyDialer is a Proxy that may need a handshake for each flow.
type EarlyDialer interface {
	// StartEarlyDial begins the handshake of a flow whose destination is not known yet.
	// It does not block, and does nothing before EnablePreconnect or while the screen is off.
	StartEarlyDial()
}
