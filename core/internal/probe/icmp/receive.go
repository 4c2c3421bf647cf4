package icmp

import (
	"encoding/binary"
	"errors"
	"net/netip"
	"time"

	"golang.org/x/sys/unix"
)

const controlBufferSize = 256

// receiveReplies runs until the socket closes.
func (socket *Socket) receiveReplies() error {
	for {
		err := socket.conn.Read(func(fileDescriptor uintptr) bool {
			hadError := socket.receiveMessage(int(fileDescriptor), unix.MSG_ERRQUEUE)
			return socket.receiveMessage(int(fileDescriptor), 0) || hadError
		})
		if err != nil {
			return err
		}
	}
}

// receiveMessage returns false when the queue that flags selects is empty. A
// message of the error queue holds the request that caused the error.
func (socket *Socket) receiveMessage(fileDescriptor, flags int) bool {
	packet, control := make([]byte, headerSize), make([]byte, controlBufferSize)
	length, controlLength, _, source, err := unix.Recvmsg(fileDescriptor, packet, control, flags)
	receiveTime := time.Now()
	if err != nil || length < headerSize {
		return !errors.Is(err, unix.EAGAIN)
	}
	var reply Reply
	if flags == unix.MSG_ERRQUEUE {
		if reply = socket.family.parseError(control[:controlLength]); reply.Error == "" {
			return true
		}
	} else {
		reply = socket.family.parseEchoReply(source, control[:controlLength])
	}
	if request, isPending := socket.removeRequest(binary.BigEndian.Uint16(packet[sequenceOffset:])); isPending {
		reply.RTT = receiveTime.Sub(request.sendTime)
		request.replies <- reply
	}
	return true
}

// parseError reads sock_extended_err and the sender's sockaddr that follows it.
func (family *family) parseError(control []byte) Reply {
	data := family.findControlData(control, family.receiveErrorOption)
	var extendedError unix.SockExtendedErr
	errorSize, err := binary.Decode(data, binary.NativeEndian, &extendedError)
	addressStart := errorSize + family.addressOffset
	if err != nil || len(data) < addressStart+family.addressSize {
		return Reply{}
	}
	source, _ := netip.AddrFromSlice(data[addressStart : addressStart+family.addressSize])
	return Reply{Source: source, Error: family.classifyError(extendedError)}
}

func (family *family) parseEchoReply(source unix.Sockaddr, control []byte) Reply {
	var reply Reply
	switch source := source.(type) {
	case *unix.SockaddrInet4:
		reply.Source = netip.AddrFrom4(source.Addr)
	case *unix.SockaddrInet6:
		reply.Source = netip.AddrFrom16(source.Addr)
	}
	if data := family.findControlData(control, family.ttlMessageType); data != nil {
		reply.TTL = new(int(binary.NativeEndian.Uint32(data)))
	}
	return reply
}

// findControlData returns nil when control has no message of messageType.
func (family *family) findControlData(control []byte, messageType int) []byte {
	messages, _ := unix.ParseSocketControlMessage(control)
	for _, message := range messages {
		if int(message.Header.Level) == family.optionLevel && int(message.Header.Type) == messageType {
			return message.Data
		}
	}
	return nil
}
