package ssh

import (
	"encoding/binary"
	"errors"
	"io"
	"net/netip"
)

// A udpgw frame is a 16-bit length, flags, a 16-bit connection ID, an address, a
// port and the payload. Only the address and the port are in network byte order.
const (
	flagKeepAlive = 1
	flagRebind    = 2
	flagIPv6      = 8

	frameHeaderSize = 3
	portSize        = 2
	// maxUDPPayloadSize keeps a frame within udpgw's default limit.
	maxUDPPayloadSize = 65000
)

var (
	keepAliveFrame = []byte{frameHeaderSize, 0, flagKeepAlive, 0, 0}
	errShortFrame  = errors.New("udpgw frame is shorter than its header")
)

type frame struct {
	flags        byte
	connectionID uint16
	address      netip.AddrPort
	payload      []byte
}

func encodeFrame(message frame) []byte {
	address := message.address.Addr().Unmap()
	if address.Is6() {
		message.flags |= flagIPv6
	}
	length := frameHeaderSize + address.BitLen()/8 + portSize + len(message.payload)
	encoded := binary.LittleEndian.AppendUint16(make([]byte, 0, 2+length), uint16(length))
	encoded = binary.LittleEndian.AppendUint16(append(encoded, message.flags), message.connectionID)
	encoded = binary.BigEndian.AppendUint16(append(encoded, address.AsSlice()...), message.address.Port())
	return append(encoded, message.payload...)
}

func readFrame(reader io.Reader) (frame, error) {
	var length uint16
	if err := binary.Read(reader, binary.LittleEndian, &length); err != nil {
		return frame{}, err
	}
	encoded := make([]byte, length)
	if _, err := io.ReadFull(reader, encoded); err != nil {
		return frame{}, err
	}
	if length < frameHeaderSize {
		return frame{}, errShortFrame
	}
	message := frame{flags: encoded[0], connectionID: binary.LittleEndian.Uint16(encoded[1:])}
	if message.flags&flagKeepAlive != 0 {
		return message, nil
	}
	body, addressSize := encoded[frameHeaderSize:], 4
	if message.flags&flagIPv6 != 0 {
		addressSize = 16
	}
	if len(body) < addressSize+portSize {
		return frame{}, errShortFrame
	}
	address, _ := netip.AddrFromSlice(body[:addressSize])
	message.address = netip.AddrPortFrom(address, binary.BigEndian.Uint16(body[addressSize:]))
	message.payload = body[addressSize+portSize:]
	return message, nil
}
