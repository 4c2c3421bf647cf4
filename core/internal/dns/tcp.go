package dns

import (
	"bufio"
	"context"
	"encoding/binary"
	"io"
	"net/netip"

	"homeport/core/internal/outbound"
)

// streamConn frames messages with a length prefix.
type streamConn struct {
	outbound.Stream
	reader *bufio.Reader
}

func newTCPDialFunc(dialer outbound.Dialer, address netip.AddrPort) dialFunc {
	return func(ctx context.Context) (connection, error) {
		stream, err := dialer.DialTCP(ctx, address.String())
		if err != nil {
			return nil, err
		}
		return newPipeline(streamConn{stream, bufio.NewReader(stream)}, 0), nil
	}
}

func (conn streamConn) writeQueries(queries [][]byte) error {
	var frames []byte
	for _, query := range queries {
		frames = append(frames, encodeFrame(query)...)
	}
	_, err := conn.Write(frames)
	return err
}

func (conn streamConn) readResponse() ([]byte, error) {
	// Text read as a length prefix announces a frame that never completes.
	prefix, err := conn.reader.Peek(lengthPrefixSize + headerSize)
	if err != nil {
		return nil, err
	}
	if binary.BigEndian.Uint16(prefix) < headerSize || !isResponseHeader(prefix[lengthPrefixSize:]) {
		return nil, ErrInvalidResponse
	}
	return readFrame(conn.reader)
}

const lengthPrefixSize = 2

func encodeFrame(message []byte) []byte {
	return append(binary.BigEndian.AppendUint16(nil, uint16(len(message))), message...)
}

func readFrame(reader io.Reader) ([]byte, error) {
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return nil, err
	}
	message := make([]byte, length)
	_, err := io.ReadFull(reader, message)
	return message, err
}
