package serverconn

import "golang.org/x/sys/unix"

// SetCorked makes the kernel send only full segments, and send the rest when it is
// cleared. It does nothing beneath a mask, which decides the size of each segment.
func (conn *Conn) SetCorked(isCorked bool) {
	socket, isSocket := conn.Carrier.(*Socket)
	if !isSocket {
		return
	}
	value := 0
	if isCorked {
		value = 1
	}
	controlSocket(socket.tcp, func(fileDescriptor int) {
		_ = unix.SetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_CORK, value)
	})
}
