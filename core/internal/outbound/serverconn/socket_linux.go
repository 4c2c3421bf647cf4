package serverconn

import (
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/underlay"
)

const maxAcknowledgementAgeMs = 3000

// minUserTimeout allows for a mobile radio that has to leave its idle state.
const minUserTimeout = time.Second

// GetRoundTripTime implements outbound.Proxy.
func (connector *Connector) GetRoundTripTime() time.Duration {
	var largest time.Duration
	for _, socket := range connector.listTCPSockets() {
		controlSocket(socket, func(fileDescriptor int) {
			info, err := unix.GetsockoptTCPInfo(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_INFO)
			if err == nil && info.State == unix.BPF_TCP_ESTABLISHED && info.Last_ack_recv < maxAcknowledgementAgeMs {
				largest = max(largest, time.Duration(info.Rtt)*time.Microsecond)
			}
		})
	}
	return largest
}

// IsClosed reports, without reading, whether either side closed the connection.
func (socket *Socket) IsClosed() bool {
	isClosed := true
	controlSocket(socket.tcp, func(fileDescriptor int) {
		eventCount, _ := unix.Poll([]unix.PollFd{{Fd: int32(fileDescriptor), Events: unix.POLLRDHUP}}, 0)
		isClosed = eventCount > 0
	})
	return isClosed
}

// EnableUserTimeout makes the connection fail when written data and its first
// retransmission stay unacknowledged, until disable is called.
func (socket *Socket) EnableUserTimeout() (disable func()) {
	setTimeout := func(timeout time.Duration) {
		controlSocket(socket.tcp, func(fileDescriptor int) {
			_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_USER_TIMEOUT, int(timeout.Milliseconds()))
		})
	}
	setTimeout(max(2*underlay.GetTCPState(socket.tcp).RetransmissionTimeout, minUserTimeout))
	return func() { setTimeout(0) }
}

// sendAcknowledgement skips the kernel's 40 ms delay. A server that uses Nagle's
// algorithm, such as OpenSSH, holds its next message until the ACK arrives.
func (socket *Socket) sendAcknowledgement() {
	controlSocket(socket.tcp, func(fileDescriptor int) {
		_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_QUICKACK, 1)
	})
}

func (socket *Socket) setLowWaterMark(byteCount int) {
	controlSocket(socket.tcp, func(fileDescriptor int) {
		_ = unix.SetsockoptInt(fileDescriptor, unix.SOL_SOCKET, unix.SO_RCVLOWAT, byteCount)
	})
}

// ReportICMPErrors makes reads fail on errors such as port unreachable, until
// stop is called. Where the kernel refuses that, such errors remain timeouts.
func (socket *PacketSocket) ReportICMPErrors() (stop func()) {
	setOption := func(value int) {
		controlSocket(socket, func(fileDescriptor int) {
			_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_IP, unix.IP_RECVERR, value)
			_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_IPV6, unix.IPV6_RECVERR, value)
		})
	}
	setOption(1)
	return func() { setOption(0) }
}
