package serverconn

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"homeport/core/internal/testapp"
	"homeport/core/internal/underlay"
)

func connectLoopback(t *testing.T) *net.TCPConn {
	_, address := testapp.ListenTCP(t, testapp.LoopbackAddress)
	client, err := net.DialTCP("tcp", nil, net.TCPAddrFromAddrPort(address))
	require.NoError(t, err)
	t.Cleanup(func() { client.Close() })
	return client
}

func dropIncomingPackets(t *testing.T, conn *net.TCPConn) {
	drop := unix.SockFilter{Code: unix.BPF_RET | unix.BPF_K}
	controlSocket(conn, func(fileDescriptor int) {
		require.NoError(t, unix.SetsockoptSockFprog(fileDescriptor, unix.SOL_SOCKET, unix.SO_ATTACH_FILTER, &unix.SockFprog{Len: 1, Filter: &drop}))
	})
}

func TestKeepAliveRevealsOnlyTheSocketThatLostItsPath(t *testing.T) {
	working, lost := connectLoopback(t), connectLoopback(t)
	dropIncomingPackets(t, lost)

	require.Eventually(t, func() bool {
		underlay.ProbeConnection(working)
		underlay.ProbeConnection(lost)
		return isUnresponsive(lost, time.Second) && !isUnresponsive(working, time.Second)
	}, testapp.Timeout, 100*time.Millisecond)
}
