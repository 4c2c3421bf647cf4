package testapp

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// PollInterval separates the checks of a condition that a test waits for.
const PollInterval = 2 * time.Millisecond

const message = "test message"

// MessageSize is the number of bytes that RequireDelivery writes.
const MessageSize = int64(len(message))

// RequireDelivery writes a message to sender and expects it from receiver.
func RequireDelivery(t require.TestingT, sender io.Writer, receiver io.Reader) {
	_, err := io.WriteString(sender, message)
	require.NoError(t, err)
	received := make([]byte, len(message))
	_, err = io.ReadFull(receiver, received)
	require.NoError(t, err)
	require.Equal(t, message, string(received))
}

// RequireEcho sends a message on a TCP or UDP socket and expects it back.
func RequireEcho(t require.TestingT, conn net.Conn) {
	RequireDelivery(t, conn, conn)
}

// RequireReset expects the core to reset a TCP connection.
func RequireReset(t require.TestingT, conn net.Conn) {
	_, err := io.ReadAll(conn)
	require.ErrorContains(t, err, "reset")
}

// RequireUDPRefusal sends on conn until it reports ICMP port unreachable.
func RequireUDPRefusal(t testing.TB, conn net.Conn) {
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		_, err := io.WriteString(conn, "datagram")
		assert.ErrorContains(collect, err, "refused")
	}, Timeout, PollInterval)
}
