package countries

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const sampleCSV = `2001:db8::,2001:db8:0:ffff:ffff:ffff:ffff:ffff,IR
203.0.113.8,203.0.113.20,IR
198.51.100.0,198.51.100.255,RU
192.0.2.0,192.0.2.255,IR
2001:db8:5::1,2001:db8:5::9,IR
`

func TestAnArchiveKeepsTheBoundsOfEachRange(t *testing.T) {
	rangesByCountry, err := ParseCSV(strings.NewReader(sampleCSV))
	require.NoError(t, err)
	archive, err := EncodeArchive(rangesByCountry)
	require.NoError(t, err)

	ranges, err := DecodeArchive(archive, "IR")

	require.NoError(t, err)
	for _, address := range []string{"192.0.2.0", "203.0.113.8", "203.0.113.20", "2001:db8::", "2001:db8:5::9"} {
		assert.True(t, ranges.Contains(netip.MustParseAddr(address)), address)
	}
	for _, address := range []string{"198.51.100.1", "203.0.113.7", "203.0.113.21", "2001:db8:1::", "2001:db8:5::a"} {
		assert.False(t, ranges.Contains(netip.MustParseAddr(address)), address)
	}
}

func TestParseCSVNamesAnInvalidRow(t *testing.T) {
	_, err := ParseCSV(strings.NewReader(sampleCSV + "16777216,16777471,AU\n"))

	assert.ErrorContains(t, err, "row 6")
}
