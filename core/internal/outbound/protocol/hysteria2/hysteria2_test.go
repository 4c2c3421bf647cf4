package hysteria2

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xtls/xray-core/proxy/hysteria"
)

func TestReceiveRateOfZeroIsUnlimited(t *testing.T) {
	for text, expected := range map[string]uint64{"0": math.MaxUint64, "auto": 0, "": 0, "125000": 125_000} {
		require.Equal(t, expected, parseReceiveRate(text), text)
	}
}

func TestEveryFragmentFitsAFrameOf1200Bytes(t *testing.T) {
	for size := 1100; size < 2500; size++ {
		dataSize := 0
		for _, fragment := range splitMessage(hysteria.UDPMessage{FragCount: 1, Addr: "203.0.113.1:443", Data: make([]byte, size)}, maxMessageSize) {
			require.LessOrEqual(t, fragment.Size(), 1197)
			dataSize += len(fragment.Data)
		}
		require.Equal(t, size, dataSize)
	}
}
