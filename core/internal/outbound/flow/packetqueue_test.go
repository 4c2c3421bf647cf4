package flow

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestWaitReadableConsumesNoDatagram(t *testing.T) {
	queue := NewPacketQueue(t.Context())
	expectedPayloads := []string{"first", "", "third"}
	for _, payload := range expectedPayloads {
		queue.PushDatagram([]byte(payload), netip.AddrPort{})
	}
	queue.Close()

	buffer := make([]byte, 16)
	for _, expected := range expectedPayloads {
		queue.WaitReadable()
		queue.WaitReadable()
		length, _, err := queue.ReadFromUDPAddrPort(buffer)
		require.NoError(t, err)
		require.Equal(t, expected, string(buffer[:length]))
	}
}

func TestCloseUnblocksWaitReadable(t *testing.T) {
	queue := NewPacketQueue(t.Context())
	go queue.Close()

	queue.WaitReadable()

	require.ErrorIs(t, queue.GetError(), net.ErrClosed)
}
