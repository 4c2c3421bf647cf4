package icmp

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gvisor.dev/gvisor/pkg/tcpip/checksum"
)

func TestEchoRequestsShareOneChecksum(t *testing.T) {
	expected := checksum.Checksum(newEchoRequest(ipv4.echoRequestType, 1), 0)

	for sequence := range uint16(1000) {
		assert.Equal(t, expected, checksum.Checksum(newEchoRequest(ipv4.echoRequestType, sequence), 0))
	}
}
