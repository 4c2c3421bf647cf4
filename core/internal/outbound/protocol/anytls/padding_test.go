package anytls

import (
	"bytes"
	"fmt"
	"io"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDefaultSchemeHasTheDigestOfTheSpecification(t *testing.T) {
	require.Equal(t, "75cff2ad89aadf5e257059ee571ebe11", fmt.Sprintf("%x", defaultPaddingScheme.digest))
}

func TestRecordSizesFollowTheRule(t *testing.T) {
	cases := []struct {
		rule          string
		framesSize    int
		expectedSizes []int
	}{
		{"100-100", 10, []int{100}},
		{"100-100", 97, []int{97}},
		{"100-100", 250, []int{100, 150}},
		{"100-100,200-200", 10, []int{100, 200}},
		{"100-100,c,200-200", 10, []int{100}},
		{"100-100,c,200-200", 110, []int{100, 200}},
		{"0-0,many,70000-70000", 10, []int{10}},
	}
	for _, testCase := range cases {
		var sizes []int
		for _, record := range splitPacket(make([]byte, testCase.framesSize), parsePaddingScheme("stop=2\n1="+testCase.rule).generateRecordSizes(1)) {
			sizes = append(sizes, len(record))
		}
		require.Equal(t, testCase.expectedSizes, sizes, "%d bytes under %s", testCase.framesSize, testCase.rule)
	}
}

func TestPaddingEndsAtTheStopIndex(t *testing.T) {
	require.Empty(t, parsePaddingScheme("stop=2\n2=100-100").generateRecordSizes(2))
}

func TestSchemeWithoutAStopLineIsInvalid(t *testing.T) {
	require.Nil(t, parsePaddingScheme("0=30-30"))
}

func TestPaddingPreservesTheFramesUnderAnySizes(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 2000 {
		data := bytes.Repeat([]byte{0xff}, random.IntN(60))
		sizes := []int{random.IntN(40), random.IntN(40), random.IntN(40)}
		reader := &frameReader{conn: bytes.NewReader(slices.Concat(splitPacket(appendFrame(nil, commandPush, 1, data), sizes)...))}

		header, err := reader.readHeader()
		require.NoError(t, err)
		received, _ := io.ReadAll(reader)

		require.Equal(t, frameHeader{commandPush, 1, len(data)}, header)
		require.Equal(t, data, received)
		for err == nil {
			header, err = reader.readHeader()
			require.Equal(t, commandWaste, header.command)
		}
		require.Zero(t, reader.headerLength+reader.unreadSize, "padding ends inside a frame")
	}
}
