//go:build !linux

package serverconn

import "time"

// This file lets the tests run on development machines that are not Linux.
// Android uses socket_linux.go.

// GetRoundTripTime returns 0, which means unknown.
func (*Connector) GetRoundTripTime() time.Duration {
	return 0
}

// IsClosed detects only a local close.
func (socket *Socket) IsClosed() bool {
	return socket.SetWriteDeadline(time.Time{}) != nil
}

func (*Socket) sendAcknowledgement() {}
func (*Socket) setLowWaterMark(int)  {}

// ReportICMPErrors leaves ICMP errors to become timeouts.
func (*PacketSocket) ReportICMPErrors() (stop func()) {
	return func() {}
}

// EnableUserTimeout leaves a stale connection to TCP's own timeout.
func (*Socket) EnableUserTimeout() (disable func()) {
	return func() {}
}

// SetCorked leaves each write in a segment of its own.
func (*Conn) SetCorked(bool) {}
