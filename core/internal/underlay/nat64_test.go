package underlay

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func synthesizeExample(answer string) []netip.Addr {
	return synthesizeAddresses([]netip.Addr{netip.MustParseAddr(answer)}, []netip.Addr{netip.MustParseAddr("192.0.2.33")})
}

// The expected values are the examples of RFC 6052, section 2.4.
func TestSynthesizeAddressesSupportsEveryPrefixLength(t *testing.T) {
	for answer, expected := range map[string]string{
		"2001:db8:c000:aa::":            "2001:db8:c000:221::",
		"2001:db8:1c0:0:aa::":           "2001:db8:1c0:2:21::",
		"2001:db8:122:c000:0:aa00::":    "2001:db8:122:c000:2:2100::",
		"2001:db8:122:3c0:0:aa::":       "2001:db8:122:3c0:0:221::",
		"2001:db8:122:344:c0:0:aa00:0":  "2001:db8:122:344:c0:2:2100:0",
		"2001:db8:122:344::192.0.0.171": "2001:db8:122:344::192.0.2.33",
	} {
		require.Equal(t, []netip.Addr{netip.MustParseAddr(expected)}, synthesizeExample(answer))
	}
}

func TestSynthesizeAddressesIgnoresAnAnswerWithoutTheWellKnownAddress(t *testing.T) {
	require.Empty(t, synthesizeExample("2001:db8::1"))
}
