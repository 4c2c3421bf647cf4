package serverconn

import (
	"bufio"
	"errors"
	"io"
	"net"
	"os"
	"sync"
	"syscall"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/outbound"
	"homeport/core/internal/rawio"
	"homeport/core/internal/underlay"
)

// readBufferSize is the most that a Socket reads with one system call.
const readBufferSize = 128 << 10

const (
	tcpBatchSize    = 480 << 10
	maxTCPReadDelay = 20 * time.Millisecond
	// bulkLowWaterMark exceeds a batch. It also makes the kernel enlarge its buffer for one.
	bulkLowWaterMark = 512 << 10
)

// handshakeReceiveCount covers the longest handshake, which is an SSH key login.
const handshakeReceiveCount = 16

var readBuffers = sync.Pool{New: func() any { return new([readBufferSize]byte) }}

// Socket is a TCP connection to a server. It reads many TLS records with one
// system call, and holds a buffer only while that buffer has data. It hides the
// file descriptor, since reading from that would skip the buffer.
type Socket struct {
	net.Conn
	*readCoalescer
	tcp   *net.TCPConn
	scope *outbound.Scope

	buffer        *[readBufferSize]byte
	unread        []byte
	beforeReceive func() error
	receiveCount  int
	// hasBacklog is true when the last system call filled the buffer.
	hasBacklog   bool
	isCoalescing bool

	writeMutex sync.Mutex
	batch      *bufio.Writer

	largestSendWindow int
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

// Reset discards the pending data, sends a reset and closes the socket.
func (socket *Socket) Reset() {
	// Without TLS, Xray can miss a reset that no FIN precedes.
	_ = socket.CloseWrite()
	_ = socket.tcp.SetLinger(0)
	socket.Close()
}

// SendKeepAlive sends a TCP keepalive unless the connection is active.
func (socket *Socket) SendKeepAlive() {
	underlay.SendKeepAlive(socket.tcp)
}

// SetKeepAliveEnabled turns all TCP keepalives on or off. They are on initially.
func (socket *Socket) SetKeepAliveEnabled(isEnabled bool) {
	_ = socket.tcp.SetKeepAlive(isEnabled)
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
	if delay := socket.getReadDelay(); delay > 0 {
		socket.setCoalescing(true)
		socket.waitForInteraction(delay)
		if err := socket.fillBuffer(false); !errors.Is(err, unix.EAGAIN) {
			return err
		}
	}
	socket.setCoalescing(false)
	return socket.fillBuffer(true)
}

// setCoalescing keeps single packets from waking the runtime's poller. No read blocks
// meanwhile, because kernels before 4.18 do not wake it when the mark is lowered.
func (socket *Socket) setCoalescing(isCoalescing bool) {
	if isCoalescing == socket.isCoalescing {
		return
	}
	socket.isCoalescing = isCoalescing
	if isCoalescing {
		socket.setLowWaterMark(bulkLowWaterMark)
	} else {
		socket.setLowWaterMark(1)
	}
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
		length, readErr = rawio.Read(fileDescriptor, socket.buffer[:])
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
	socket.recordRead(len(socket.unread))
	return nil
}

func (socket *Socket) setUnread(unread []byte) {
	socket.unread = unread
	if len(unread) == 0 {
		readBuffers.Put(socket.buffer)
		socket.buffer, socket.unread = nil, nil
	}
}

// controlSocket calls control unless socket is closed.
func controlSocket(socket syscall.Conn, control func(fileDescriptor int)) {
	if rawConn, err := socket.SyscallConn(); err == nil {
		_ = rawConn.Control(func(fileDescriptor uintptr) { control(int(fileDescriptor)) })
	}
}
