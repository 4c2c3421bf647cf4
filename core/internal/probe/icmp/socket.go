// Package icmp sends echo requests on an unprivileged ICMP datagram socket.
package icmp

import (
	"context"
	"encoding/binary"
	"errors"
	"net/netip"
	"os"
	"sync"
	"syscall"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

const (
	// DefaultTTL selects the system's TTL.
	DefaultTTL = -1

	replyTimeout   = 5 * time.Second
	headerSize     = 8
	payloadSize    = 56
	sequenceOffset = 6
	// maxSendCount allows for sends that fail with the ICMP error of an earlier
	// request, which the kernel reports once on the next socket call.
	maxSendCount = 3
)

// Reply is the outcome of one echo request.
type Reply struct {
	// Source is the host that answered. It is invalid when no host did.
	Source netip.Addr
	RTT    time.Duration
	// TTL is that of an echo reply, and otherwise nil.
	TTL *int
	// Error is empty for an echo reply.
	Error ErrorCode
}

// Socket sends requests to one destination. It is safe for concurrent use.
type Socket struct {
	file        *os.File
	conn        syscall.RawConn
	family      *family
	destination unix.Sockaddr

	mutex        sync.Mutex
	lastSequence uint16
	pending      map[uint16]pendingRequest
}

type pendingRequest struct {
	sendTime time.Time
	replies  chan Reply
}

// Open returns a protected socket for destination.
func Open(network *underlay.Network, destination netip.Addr) (*Socket, error) {
	fileDescriptor, address, err := underlay.CreateICMPSocket(destination)
	if err != nil {
		return nil, err
	}
	family := &ipv6
	if destination.Is4() {
		family = &ipv4
	}
	socket := &Socket{family: family, destination: address, pending: map[uint16]pendingRequest{}}
	socket.file = os.NewFile(uintptr(fileDescriptor), "icmp")
	if socket.conn, err = socket.file.SyscallConn(); err == nil {
		err = errors.Join(
			network.ProtectSocket("", "", socket.conn),
			unix.SetsockoptInt(fileDescriptor, family.optionLevel, family.receiveErrorOption, 1),
			unix.SetsockoptInt(fileDescriptor, family.optionLevel, family.receiveTTLOption, 1),
		)
	}
	if err != nil {
		socket.Close()
		return nil, err
	}
	// Without a receiver every request times out, which is all that a caller can report.
	go func() { _ = panics.Catch(socket.receiveReplies) }()
	return socket, nil
}

// Close releases the socket.
func (socket *Socket) Close() {
	socket.file.Close()
}

// SendEcho sends one request and waits for its first reply, for 5 seconds or
// until ctx ends. Either gives ErrorTimeout.
func (socket *Socket) SendEcho(ctx context.Context, ttl int) Reply {
	replies := make(chan Reply, 1)
	sequence, err := socket.sendRequest(ttl, replies)
	defer socket.removeRequest(sequence)
	if err != nil {
		return Reply{Error: classifySendError(err)}
	}
	select {
	case reply := <-replies:
		return reply
	case <-time.After(replyTimeout):
	case <-ctx.Done():
	}
	return Reply{Error: ErrorTimeout}
}

func (socket *Socket) sendRequest(ttl int, replies chan Reply) (uint16, error) {
	socket.mutex.Lock()
	defer socket.mutex.Unlock()
	socket.lastSequence++
	packet := newEchoRequest(socket.family.echoRequestType, socket.lastSequence)
	var sendErr error
	controlErr := socket.conn.Control(func(fileDescriptor uintptr) {
		if sendErr = unix.SetsockoptInt(int(fileDescriptor), socket.family.optionLevel, socket.family.ttlOption, ttl); sendErr != nil {
			return
		}
		socket.pending[socket.lastSequence] = pendingRequest{time.Now(), replies}
		for range maxSendCount {
			if sendErr = unix.Sendto(int(fileDescriptor), packet, 0, socket.destination); sendErr == nil {
				return
			}
		}
	})
	return socket.lastSequence, errors.Join(controlErr, sendErr)
}

func (socket *Socket) removeRequest(sequence uint16) (pendingRequest, bool) {
	socket.mutex.Lock()
	defer socket.mutex.Unlock()
	request, isPending := socket.pending[sequence]
	delete(socket.pending, sequence)
	return request, isPending
}

// newEchoRequest leaves the identifier and the checksum to the kernel. The
// payload starts with the complement of sequence, so that the checksum is
// constant and load balancers keep all requests on one path.
func newEchoRequest(messageType byte, sequence uint16) []byte {
	packet := make([]byte, headerSize+payloadSize)
	packet[0] = messageType
	binary.BigEndian.PutUint16(packet[sequenceOffset:], sequence)
	binary.BigEndian.PutUint16(packet[headerSize:], ^sequence)
	return packet
}
