package underlay

import (
	"net"
	"time"

	"golang.org/x/sys/unix"
)

// GetTCPState returns the current state of conn.
func GetTCPState(conn *net.TCPConn) (state TCPState) {
	rawConn, err := conn.SyscallConn()
	if err != nil {
		return state
	}
	_ = rawConn.Control(func(fileDescriptor uintptr) {
		info, err := unix.GetsockoptTCPInfo(int(fileDescriptor), unix.IPPROTO_TCP, unix.TCP_INFO)
		if err != nil || info.State == unix.BPF_TCP_CLOSE {
			return
		}
		state = TCPState{
			UnansweredCount:       int(info.Probes) + int(info.Retransmits),
			AcknowledgementAge:    time.Duration(info.Last_ack_recv) * time.Millisecond,
			AcknowledgedByteCount: info.Bytes_acked,
			SendWindow:            int(info.Snd_wnd),
			RetransmissionTimeout: time.Duration(info.Rto) * time.Microsecond,
		}
		state.PendingByteCount, _ = unix.IoctlGetInt(int(fileDescriptor), unix.SIOCOUTQ)
	})
	return state
}
