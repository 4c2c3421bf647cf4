package proxy_test

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

// isCoalescing reports whether any socket of client has a raised SO_RCVLOWAT.
func isCoalescing(client outbound.Proxy) (isRaised bool) {
	for _, resource := range client.(interface{ ListResources() []io.Closer }).ListResources() {
		if socket, isTCP := resource.(*net.TCPConn); isTCP {
			rawConn, _ := socket.SyscallConn()
			_ = rawConn.Control(func(fileDescriptor uintptr) {
				mark, _ := unix.GetsockoptInt(int(fileDescriptor), unix.SOL_SOCKET, unix.SO_RCVLOWAT)
				isRaised = isRaised || mark > 1
			})
		}
	}
	return isRaised
}

// startBulkDownload returns an endless download once its reads are coalesced.
func startBulkDownload(t *testing.T, client outbound.Proxy) outbound.Stream {
	stream := dialStream(t, client, testserver.StartTCP(t, func(conn net.Conn) {
		for range time.Tick(time.Millisecond) {
			if _, err := conn.Write(make([]byte, 8<<10)); err != nil {
				return
			}
		}
	}))
	go func() { _, _ = io.Copy(io.Discard, stream) }()
	require.Eventually(t, func() bool { return isCoalescing(client) }, testTimeout, time.Millisecond)
	return stream
}

// requireCoalescingEnds repeats interact until 50 calls in a row left no read coalesced.
func requireCoalescingEnds(t *testing.T, client outbound.Proxy, interact func()) {
	deadline := time.Now().Add(testTimeout)
	for count := 0; count < 50; count++ {
		require.True(t, time.Now().Before(deadline), "reads are still coalesced")
		interact()
		time.Sleep(2 * time.Millisecond)
		if isCoalescing(client) {
			count = 0
		}
	}
}

func TestUploadEndsTheCoalescingOfItsOwnDownload(t *testing.T) {
	t.Parallel()
	client := newProxy(t, testserver.Start(t, contract.Server{Protocol: "trojan", Security: "tls"}))
	download := startBulkDownload(t, client)

	requireCoalescingEnds(t, client, func() {
		_, err := download.Write([]byte("a"))
		require.NoError(t, err)
	})
}

func TestInteractiveFlowEndsCoalescingOnItsSharedConnection(t *testing.T) {
	t.Parallel()
	runConcurrently(t, map[string]contract.Server{
		"SSH":  {Protocol: "ssh"},
		"gRPC": {Protocol: "vless", Network: "grpc", ServiceName: "tunnel", Security: "tls"},
	}, func(t *testing.T, server contract.Server) {
		client := newProxy(t, testserver.Start(t, server))
		interactive := dialStream(t, client, testserver.StartTCPEcho(t))
		requireEcho(t, interactive, 16)
		startBulkDownload(t, client)

		requireCoalescingEnds(t, client, func() { requireEcho(t, interactive, 16) })
	})
}
