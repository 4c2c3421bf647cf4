package transport

import (
	"bufio"
	"errors"
	"io"
	"net"
	"os"
	"sync"

	"golang.org/x/sys/unix"

	"homeport/core/internal/outbound"
)

// readBufferSize is the most that a Socket reads with one system call.
const readBufferSize = 128 << 10

// handshakeReceiveCount covers the longest handshake, which is an SSH key login.
const handshakeReceiveCount = 16

var readBuffers = sync.Pool{New: func() any { return new([readBufferSize]byte) }}

// Socket is a TCP connection to a server. It reads many TLS records with one
// system call, and holds a buffer only while that buffer has data. It hides the
// file descriptor, since reading from that would skip the buffer.
type Socket struct {
	net.Conn
	tcp   *net.TCPConn
	scope *outbound.Scope

	buffer        *[readBufferSize]byte
	unread        []byte
	beforeReceive func() error
	receiveCount  int
	// hasBacklog is true when the last system call filled the buffer.
	hasBacklog bool

	writeMutex sync.Mutex
	batch      *bufio.Writer
}

// Read must not be called concurrently with itself.
func (socket *Socket) Read(payload []byte) (int, error) {
	if len(socket.unread) == 0 {
		if err := socket.receiveData(); err != nil {
			return 0, err
		}
		if socket.receiveCount < handshakeReceiveCount {
			socket.receiveCount++
			socket.sendAcknowledgement()
		}
	}
	length := copy(payload, socket.unread)
	socket.setUnread(socket.unread[length:])
	return length, nil
}

// SetBeforeReceive makes Read call callback before it waits for the server. It
// must be called from the goroutine that reads.
func (socket *Socket) SetBeforeReceive(callback func() error) {
	socket.beforeReceive = callback
}

// CloseWrite sends a FIN after the pending data.
func (socket *Socket) CloseWrite() error {
	return socket.tcp.CloseWrite()
}

// Close closes the socket and removes it from its Connector.
func (socket *Socket) Close() error {
	return socket.scope.Release(socket.tcp)
}

func (socket *Socket) receiveData() error {
	if socket.hasBacklog {
		if err := socket.fillBuffer(false); !errors.Is(err, unix.EAGAIN) {
			return err
		}
	}
	if err := socket.beforeReceive(); err != nil {
		return err
	}
	return socket.fillBuffer(true)
}

func (socket *Socket) fillBuffer(isBlocking bool) error {
	rawConn, err := socket.tcp.SyscallConn()
	if err != nil {
		return err
	}
	var readErr error
	err = rawConn.Read(func(fileDescriptor uintptr) bool {
		socket.buffer = readBuffers.Get().(*[readBufferSize]byte)
		var length int
		length, readErr = unix.Read(int(fileDescriptor), socket.buffer[:])
		socket.setUnread(socket.buffer[:max(length, 0)])
		socket.hasBacklog = length == readBufferSize
		return !isBlocking || !errors.Is(readErr, unix.EAGAIN)
	})
	switch {
	case err != nil:
		return err
	case readErr != nil:
		return os.NewSyscallError("read", readErr)
	case len(socket.unread) == 0:
		return io.EOF
	}
	return nil
}

func (socket *Socket) setUnread(unread []byte) {
	socket.unread = unread
	if len(unread) == 0 {
		readBuffers.Put(socket.buffer)
		socket.buffer, socket.unread = nil, nil
	}
}

// PacketSocket is an unconnected UDP socket for datagrams to a server.
type PacketSocket struct {
	*net.UDPConn
	scope *outbound.Scope
}

// Close closes the socket and removes it from its Connector.
func (socket *PacketSocket) Close() error {
	return socket.scope.Release(socket.UDPConn)
}
