package underlay

import (
	"net"
	"time"
)

const (
	// minKeepAliveIdle is the smallest TCP_KEEPIDLE that the kernel accepts.
	minKeepAliveIdle       = time.Second
	keepAliveCheckInterval = 500 * time.Millisecond
)

// TCPState is the kernel's view of the sending half of a connection. It is the
// zero value once the connection can send nothing more.
type TCPState struct {
	// PendingByteCount is the written data that the peer has not acknowledged.
	PendingByteCount      int
	AcknowledgedByteCount uint64
	// UnansweredCount is the probes and retransmissions since the last acknowledgement.
	UnansweredCount    int
	AcknowledgementAge time.Duration
	// SendWindow is the peer's receive window. It is 0 before Linux 5.4.
	SendWindow            int
	RetransmissionTimeout time.Duration
}

// SendKeepAlive makes the kernel probe conn now if it has been idle for a second,
// and repeat the probe until it is answered. It does not block.
func SendKeepAlive(conn *net.TCPConn) {
	if conn.SetKeepAlivePeriod(minKeepAliveIdle) == nil {
		scheduleKeepAliveReset(conn)
	}
}

func scheduleKeepAliveReset(conn *net.TCPConn) {
	time.AfterFunc(keepAliveCheckInterval, func() {
		if GetTCPState(conn).UnansweredCount > 0 {
			scheduleKeepAliveReset(conn)
		} else {
			_ = conn.SetKeepAlivePeriod(keepAliveIdle)
		}
	})
}
