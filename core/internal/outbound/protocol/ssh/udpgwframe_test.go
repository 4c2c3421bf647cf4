package ssh

import (
	"bytes"
	"math/rand/v2"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFrameHasByteOrderOfBadVPN(t *testing.T) {
	encoded := encodeFrame(frame{flags: flagRebind, connectionID: 0x0102, address: netip.MustParseAddrPort("192.0.2.1:53"), payload: []byte("x")})

	require.Equal(t, []byte{10, 0, 2, 2, 1, 192, 0, 2, 1, 0, 53, 'x'}, encoded)
}

func TestIPv6FrameSurvivesRoundTrip(t *testing.T) {
	message := frame{flags: flagIPv6, connectionID: 7, address: netip.MustParseAddrPort("[2001:db8::1]:443"), payload: []byte("payload")}

	decoded, err := readFrame(bytes.NewReader(encodeFrame(message)))

	require.NoError(t, err)
	require.Equal(t, message, decoded)
}

func TestReadFrameNeverPanicsOnRandomBytes(t *testing.T) {
	generator := rand.NewChaCha8([32]byte{})
	for index := range 2000 {
		body := make([]byte, index%32)
		_, _ = generator.Read(body)

		require.NotPanics(t, func() { _, _ = readFrame(bytes.NewReader(append([]byte{byte(len(body)), 0}, body...))) })
	}
}
