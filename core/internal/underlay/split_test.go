package underlay

import (
	"bytes"
	"encoding/binary"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

// forEachHello passes a Split with random sizes, and a record with its name at a random offset.
func forEachHello(check func(split Split, record []byte)) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 200 {
		body := slices.Concat(make([]byte, 1+random.IntN(1500)), []byte("vpn.example.net"), make([]byte, random.IntN(500)))
		record := append(binary.BigEndian.AppendUint16([]byte{recordTypeHandshake, 3, 1}, uint16(len(body))), body...)
		check(Split{ServerName: "vpn.example.net", Length: contract.Range{Max: random.IntN(2) * random.IntN(300)}}, record)
	}
}

func TestSegmentsKeepTheBytesAndHideTheDomain(t *testing.T) {
	forEachHello(func(split Split, record []byte) {
		segments := split.dividePayload(record)

		require.Equal(t, record, slices.Concat(segments...))
		require.NotContains(t, string(bytes.Join(segments, []byte("|"))), "example.net")
	})
}

func TestRecordsKeepTheMessageAndHideTheDomainFromReassembly(t *testing.T) {
	forEachHello(func(split Split, record []byte) {
		split.UsesRecords = true

		records := split.dividePayload(record)

		var message []byte
		for _, piece := range records {
			require.Greater(t, len(piece), recordHeaderSize)
			require.EqualValues(t, len(piece)-recordHeaderSize, binary.BigEndian.Uint16(piece[recordLengthOffset:]))
			message = append(message, piece[recordHeaderSize:]...)
		}
		require.Equal(t, record[recordHeaderSize:], message)
		require.NotContains(t, string(slices.Concat(records...)), "example.net")
	})
}
