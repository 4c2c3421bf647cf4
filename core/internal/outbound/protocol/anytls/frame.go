package anytls

import (
	"encoding/binary"
	"errors"
	"io"
	"math"
)

// The commands of the session layer.
const (
	commandWaste byte = iota
	commandSYN
	commandPush
	commandFIN
	commandSettings
	commandAlert
	commandUpdatePaddingScheme
	commandSYNACK
	commandHeartbeatRequest
	commandHeartbeatResponse
	commandServerSettings
)

const (
	frameHeaderSize  = 7
	maxFrameDataSize = math.MaxUint16
)

type frameHeader struct {
	command  byte
	streamID uint32
	dataSize int
}

func appendFrame(frames []byte, command byte, streamID uint32, data []byte) []byte {
	frames = binary.BigEndian.AppendUint32(append(frames, command), streamID)
	return append(binary.BigEndian.AppendUint16(frames, uint16(len(data))), data...)
}

// frameReader keeps its position when a read times out, so that the next stream
// of the session can continue.
type frameReader struct {
	conn         io.Reader
	header       [frameHeaderSize]byte
	headerLength int
	// unreadSize counts the remaining data bytes of the current frame.
	unreadSize int
}

// readHeader discards the rest of the current frame, and starts the next one.
func (reader *frameReader) readHeader() (frameHeader, error) {
	if _, err := io.Copy(io.Discard, reader); err != nil {
		return frameHeader{}, err
	}
	length, err := io.ReadFull(reader.conn, reader.header[reader.headerLength:])
	if reader.headerLength += length; err != nil {
		return frameHeader{}, markUnexpected(err)
	}
	reader.headerLength, reader.unreadSize = 0, int(binary.BigEndian.Uint16(reader.header[5:]))
	return frameHeader{reader.header[0], binary.BigEndian.Uint32(reader.header[1:]), reader.unreadSize}, nil
}

// Read returns the data of the current frame, and io.EOF at its end.
func (reader *frameReader) Read(data []byte) (int, error) {
	if reader.unreadSize == 0 {
		return 0, io.EOF
	}
	length, err := reader.conn.Read(data[:min(len(data), reader.unreadSize)])
	reader.unreadSize -= length
	return length, markUnexpected(err)
}

// markUnexpected applies to an error of the connection, since only FIN ends a stream in order.
func markUnexpected(err error) error {
	if errors.Is(err, io.EOF) {
		return io.ErrUnexpectedEOF
	}
	return err
}
