package underlay_test

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

func controlSocket(t *testing.T, conn *net.TCPConn, operation func(fileDescriptor int)) {
	rawConn, err := conn.SyscallConn()
	require.NoError(t, err)
	require.NoError(t, rawConn.Control(func(fileDescriptor uintptr) { operation(int(fileDescriptor)) }))
}

// dialIntoOutage returns a connection that receives no further packet.
func dialIntoOutage(t *testing.T) *net.TCPConn {
	conn, err := underlay.New(&testplatform.Platform{}).DialTCP(t.Context(), listenTCP(t).String())
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	dropAll := unix.SockFprog{Len: 1, Filter: &unix.SockFilter{Code: unix.BPF_RET | unix.BPF_K}}
	controlSocket(t, conn, func(fileDescriptor int) {
		require.NoError(t, unix.SetsockoptSockFprog(fileDescriptor, unix.SOL_SOCKET, unix.SO_ATTACH_FILTER, &dropAll))
	})
	return conn
}

// getKeepAliveTimeout returns how long the kernel probes conn before it ends the connection.
func getKeepAliveTimeout(t *testing.T, conn *net.TCPConn) (timeout time.Duration) {
	controlSocket(t, conn, func(fileDescriptor int) {
		probeCount, err := unix.GetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_KEEPCNT)
		require.NoError(t, err)
		intervalSeconds, err := unix.GetsockoptInt(fileDescriptor, unix.IPPROTO_TCP, unix.TCP_KEEPINTVL)
		require.NoError(t, err)
		timeout = time.Duration(probeCount*intervalSeconds) * time.Second
	})
	return timeout
}

func TestIdleConnectionOutlastsAnOutageOf15Minutes(t *testing.T) {
	assert.Equal(t, 15*time.Minute, getKeepAliveTimeout(t, dialIntoOutage(t)))
}

func TestProbeConnectionKeepsTheKeepAliveTimeout(t *testing.T) {
	conn := dialIntoOutage(t)

	underlay.ProbeConnection(conn)

	assert.Equal(t, 15*time.Minute, getKeepAliveTimeout(t, conn))
}

func TestKeepAliveOfAnAppTimesOutAfterNineProbes(t *testing.T) {
	conn := dialIntoOutage(t)

	underlay.SendKeepAlive(conn)

	assert.Equal(t, 135*time.Second, getKeepAliveTimeout(t, conn))
}

func TestProbeConnectionProbesAConnectionThatWasJustActive(t *testing.T) {
	conn := dialIntoOutage(t)

	underlay.ProbeConnection(conn)

	assert.Eventually(t, func() bool { return underlay.GetTCPState(conn).UnansweredCount > 0 }, 20*time.Second, 50*time.Millisecond)
}
