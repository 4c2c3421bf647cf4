package proxy_test

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

const pooledPayloadSize = 100

var pooledTemplates = map[string]contract.Server{
	"Vision over REALITY":  optionTemplates["Vision over REALITY"],
	"VLESS encryption":     optionTemplates["VLESS encryption xorpub"],
	"WebSocket early data": optionTemplates["WebSocket early data"],
	"Shadowsocks":          optionTemplates["Shadowsocks aes-128-gcm"],
}

// natFixture is a client with an enabled pool behind a NAT that can lose its mappings.
type natFixture struct {
	client      outbound.Proxy
	destination netip.AddrPort
	// generation is raised to make the NAT reset each open connection when it is next used.
	generation, resetCount, destinationCount atomic.Int32
}

func newNATFixture(t *testing.T, template contract.Server) *natFixture {
	f, server := &natFixture{}, testserver.Start(t, template)
	serverAddress := fmt.Sprintf("127.0.0.1:%d", server.Port)
	server.Port = int(testserver.StartTCP(t, func(client net.Conn) { f.forwardConnection(client.(*net.TCPConn), serverAddress) }).Port())
	f.client = newProxy(t, server)
	f.client.EnablePreconnect()
	f.destination = testserver.StartTCP(t, func(conn net.Conn) {
		f.destinationCount.Add(1)
		testserver.EchoStream(conn)
	})
	return f
}

func (f *natFixture) forwardConnection(client *net.TCPConn, serverAddress string) {
	generation := f.generation.Load()
	server, err := net.Dial("tcp", serverAddress)
	if err != nil {
		return
	}
	defer server.Close()
	go func() { _, _ = io.Copy(client, server) }()
	buffer := make([]byte, 4096)
	for size, err := client.Read(buffer); err == nil; size, err = client.Read(buffer) {
		if f.generation.Load() != generation {
			f.resetCount.Add(1)
			_ = client.SetLinger(0)
			return
		}
		_, _ = server.Write(buffer[:size])
	}
}

// echoAfterMappingLoss returns the error of an echo whose dial had replayLimit.
func (f *natFixture) echoAfterMappingLoss(t *testing.T, replayLimit int) error {
	// The pool's handshake is paced.
	time.Sleep(time.Second)
	f.generation.Add(1)
	ctx, cancel := context.WithTimeout(outbound.WithReplayLimit(t.Context(), replayLimit), testTimeout)
	defer cancel()
	return attemptEcho(ctx, f.client, f.destination)
}

func TestPayloadOnAStalePooledConnectionReachesItsDestinationOnce(t *testing.T) {
	t.Parallel()
	runConcurrently(t, pooledTemplates, func(t *testing.T, template contract.Server) {
		f, flowCount := newNATFixture(t, template), 0

		for ; f.resetCount.Load() < 2; flowCount++ {
			require.Less(t, flowCount, 30, "no flow got a pooled connection")
			require.NoError(t, f.echoAfterMappingLoss(t, pooledPayloadSize))
		}

		require.EqualValues(t, flowCount, f.destinationCount.Load())
	})
}

func TestPayloadAboveTheReplayLimitIsNotSentAgain(t *testing.T) {
	t.Parallel()
	f, successCount := newNATFixture(t, pooledTemplates["Shadowsocks"]), 0

	for ; f.echoAfterMappingLoss(t, 1) == nil; successCount++ {
		require.Less(t, successCount, 30, "no flow failed on a pooled connection")
	}

	require.EqualValues(t, successCount, f.destinationCount.Load())
}
