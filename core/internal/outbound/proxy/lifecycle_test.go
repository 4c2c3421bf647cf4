package proxy_test

import (
	"errors"
	"net"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
)

func getInode(fileDescriptor int32) uint64 {
	var status syscall.Stat_t
	_ = syscall.Fstat(int(fileDescriptor), &status)
	return status.Ino
}

func TestCloseReleasesEverySocket(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		var socketInodes sync.Map
		platform := &testplatform.Platform{ProtectSocketFunc: func(fileDescriptor int32) error {
			socketInodes.Store(getInode(fileDescriptor), fileDescriptor)
			return nil
		}}
		template.UDPGWPort = startUDPGW(t)
		client := newProxyOnPlatform(t, testserver.Start(t, template), platform)
		requireEcho(t, dialStream(t, client, testserver.StartTCPEcho(t)), 100)
		requireUDP(t, client)

		require.NoError(t, client.Close())

		require.Positive(t, platform.ProtectCount.Load())
		for inode, fileDescriptor := range socketInodes.Range {
			require.Eventually(t, func() bool { return getInode(fileDescriptor.(int32)) != inode }, testTimeout, time.Millisecond)
		}
	})
}

func TestCloseUnblocksRead(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		client := newProxy(t, testserver.Start(t, template))
		stream := dialStream(t, client, testserver.StartTCPEcho(t))
		time.AfterFunc(10*time.Millisecond, func() { client.Close() })

		_, err := stream.Read(make([]byte, 1))

		require.ErrorIs(t, err, net.ErrClosed)
	})
}

func TestDialAfterCloseFails(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		client := newProxy(t, testserver.Start(t, template))
		require.NoError(t, client.Connect(t.Context()))
		require.NoError(t, client.Close())

		_, err := client.DialTCP(t.Context(), testserver.StartTCPEcho(t).String())

		require.Error(t, err)
	})
}

func TestUnprotectedSocketIsNeverUsed(t *testing.T) {
	platform := &testplatform.Platform{ProtectSocketFunc: func(int32) error { return errors.New("protect failed") }}
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		client := newProxyOnPlatform(t, testserver.Start(t, template), platform)

		require.Equal(t, contract.FailureInternalError, getFailure(t, client, testTimeout).Code)
	})
}

func TestServerNameIsResolvedByPlatform(t *testing.T) {
	platform := &testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver(testserver.ServerName + ". 60 IN A 127.0.0.1")}
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		server := testserver.Start(t, template)
		server.Host = testserver.ServerName

		requireEcho(t, dialStream(t, newProxyOnPlatform(t, server, platform), testserver.StartTCPEcho(t)), 100)
	})
}

func TestDestinationNameIsLeftToServer(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		platform := &testplatform.Platform{}
		server := testserver.Start(t, template, testserver.RedirectTo(testserver.StartTCPEcho(t)))

		stream, err := newProxyOnPlatform(t, server, platform).DialTCP(t.Context(), "site.example.test:80")

		require.NoError(t, err)
		requireEcho(t, stream, 100)
		require.Zero(t, platform.QueryCount.Load())
	})
}

func TestFirstFlowUsesConnectionOfConnect(t *testing.T) {
	for _, name := range []string{"Trojan", "VMess WebSocket", "gRPC", "XHTTP stream-up", "SSH"} {
		relay := startRelay(t, testserver.Start(t, streamTemplates[name]))
		client := newProxy(t, relay.server)
		require.NoError(t, client.Connect(t.Context()))
		require.NoError(t, client.Connect(t.Context()))

		requireEcho(t, dialStream(t, client, testserver.StartTCPEcho(t)), 100)

		require.EqualValues(t, 1, relay.connectionCount.Load(), name)
	}
}
