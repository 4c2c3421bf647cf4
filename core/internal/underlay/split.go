package underlay

import (
	"bytes"
	"encoding/binary"
	"math/rand/v2"
	"net"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
)

const (
	recordHeaderSize    = 5
	recordLengthOffset  = 3
	recordTypeHandshake = 22
	// maxSizedPieceCount bounds the delay that Split.Length adds, as in v2rayNG.
	maxSizedPieceCount = 10
)

// Split divides a ClientHello or an HTTP request so that no piece holds the
// whole ServerName. Each piece is sent as its own TCP segment.
type Split struct {
	ServerName string
	// UsesRecords also makes each piece of a ClientHello its own TLS record.
	UsesRecords bool
	// Length, unless zero, is the size in bytes of the leading pieces.
	Length  contract.Range
	DelayMs contract.Range
}

type splitConn struct {
	net.Conn
	split      Split
	hasWritten atomic.Bool
}

func (conn *splitConn) Write(payload []byte) (int, error) {
	if conn.hasWritten.Swap(true) {
		return conn.Conn.Write(payload)
	}
	for index, piece := range conn.split.dividePayload(payload) {
		if index > 0 {
			time.Sleep(time.Duration(pickValue(conn.split.DelayMs)) * time.Millisecond)
		}
		if _, err := conn.Conn.Write(piece); err != nil {
			return 0, err
		}
	}
	return len(payload), nil
}

func (split Split) dividePayload(payload []byte) [][]byte {
	isOneRecord := len(payload) > recordHeaderSize && payload[0] == recordTypeHandshake &&
		int(binary.BigEndian.Uint16(payload[recordLengthOffset:])) == len(payload)-recordHeaderSize
	if !split.UsesRecords || !isOneRecord {
		return split.cutPieces(payload)
	}
	var records [][]byte
	for _, piece := range split.cutPieces(payload[recordHeaderSize:]) {
		header := binary.BigEndian.AppendUint16(slices.Clone(payload[:recordLengthOffset]), uint16(len(piece)))
		records = append(records, append(header, piece...))
	}
	return records
}

func (split Split) cutPieces(data []byte) (pieces [][]byte) {
	ends := []int{split.findNameOffset(data), len(data)}
	for count, end := 0, 0; count < maxSizedPieceCount; count++ {
		end = min(end+pickValue(split.Length), len(data))
		ends = append(ends, end)
	}
	slices.Sort(ends)
	start := 0
	for _, end := range ends {
		if end > start {
			pieces, start = append(pieces, data[start:end]), end
		}
	}
	return pieces
}

// findNameOffset returns an offset inside the label before the last, since
// filters match suffixes. Without the name, as with ECH, it returns the middle.
func (split Split) findNameOffset(data []byte) int {
	nameOffset := bytes.Index(data, []byte(split.ServerName))
	if nameOffset <= 0 {
		return len(data) / 2
	}
	return nameOffset + max(strings.LastIndexByte(split.ServerName, '.')-1, 1)
}

func pickValue(bounds contract.Range) int {
	return bounds.Min + rand.IntN(max(bounds.Max-bounds.Min, 0)+1)
}
