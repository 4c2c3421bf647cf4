package transport

import (
	"net"
	"syscall"
	"time"

	"golang.org/x/sys/unix"
)

const maxAcknowledgementAgeMs = 3000

// GetRoundTripTime implements outbound.Proxy.
func (connector *Connector) GetRoundTripTime() time.Duration {
	var largest time.Duration
	for _, resource := range connector.ListResources() {
		socket, isTCP := resource.(*net.TCPConn)
		if !isTCP {
			continue
		}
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

// sendAcknowledgement skips the kernel's 40 ms delay. A server that uses Nagle's
// algorithm, such as OpenSSH, holds its next message until the ACK arrives.
func (socket *Socket) sendAcknowledgement() {
	controlSocket(socket.tcp, func(fileDescriptor int) {
		_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_QUICKACK, 1)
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

// controlSocket calls control unless socket is closed.
func controlSocket(socket syscall.Conn, control func(fileDescriptor int)) {
	if rawConn, err := socket.SyscallConn(); err == nil {
		_ = rawConn.Control(func(fileDescriptor uintptr) { control(int(fileDescriptor)) })
	}
}
