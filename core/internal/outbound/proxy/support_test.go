package proxy_test

import (
	"bytes"
	"context"
	"crypto/tls"
	"errors"
	"io"
	"log"
	"net"
	"net/netip"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

const (
	testTimeout = 30 * time.Second
	// stallTimeout ends attempts against servers that never answer.
	stallTimeout = time.Second
	vision       = "xtls-rprx-vision"
)

func TestMain(m *testing.M) {
	if err := testserver.TrustAuthority(); err != nil {
		log.Fatal(err)
	}
	testserver.VerifyNoLeaks(m)
}

func newProxy(t testing.TB, server contract.Server) outbound.Proxy {
	return newProxyOnPlatform(t, server, &testplatform.Platform{})
}

func newProxyOnPlatform(t testing.TB, server contract.Server, platform contract.Platform) outbound.Proxy {
	t.Helper()
	created, err := proxy.New(server, underlay.New(platform))
	require.NoError(t, err)
	t.Cleanup(func() { created.Close() })
	return created
}

func dialStream(t testing.TB, dialer outbound.Dialer, destination netip.AddrPort) outbound.Stream {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	defer cancel()
	stream, err := dialer.DialTCP(ctx, destination.String())
	require.NoError(t, err)
	t.Cleanup(func() { stream.Close() })
	require.NoError(t, stream.SetDeadline(time.Now().Add(testTimeout)))
	return stream
}

func requireEcho(t testing.TB, conn net.Conn, size int) {
	t.Helper()
	sent, received := testserver.GenerateBytes(size), make([]byte, size)
	writeErrors := make(chan error, 1)
	go func() {
		_, err := conn.Write(sent)
		writeErrors <- err
	}()
	_, err := io.ReadFull(conn, received)
	require.NoError(t, err)
	require.NoError(t, <-writeErrors)
	require.True(t, bytes.Equal(sent, received), "echo differs from the payload")
}

// requireTCP echoes plain data and TLS, which Vision treats differently.
func requireTCP(t *testing.T, dialer outbound.Dialer) {
	t.Helper()
	requireEcho(t, dialStream(t, dialer, testserver.StartTCPEcho(t)), 1<<20)

	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	stream := dialStream(t, dialer, testserver.StartTLS(t, certificate, testserver.EchoStream))
	secured := tls.Client(stream, &tls.Config{ServerName: testserver.ServerName})
	requireEcho(t, secured, 100)
	requireEcho(t, secured, 1<<20)
}

func listenUDP(t *testing.T, client outbound.Outbound, destination netip.AddrPort) outbound.PacketConn {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	t.Cleanup(cancel)
	conn, err := client.ListenUDP(ctx, destination)
	require.NoError(t, err)
	context.AfterFunc(ctx, func() { conn.Close() })
	return conn
}

func exchangeDatagram(t *testing.T, conn outbound.PacketConn, payload []byte, destination netip.AddrPort) []byte {
	t.Helper()
	_, err := conn.WriteToUDPAddrPort(payload, destination)
	require.NoError(t, err)
	response := make([]byte, 65535)
	length, source, err := conn.ReadFromUDPAddrPort(response)
	require.NoError(t, err)
	require.Equal(t, destination, source)
	return response[:length]
}

// requireUDP reaches two destinations with different answers from one association.
func requireUDP(t *testing.T, client outbound.Outbound) {
	t.Helper()
	first := testserver.StartUDPEcho(t)
	second := testserver.StartUDP(t, func([]byte, netip.AddrPort) []byte { return []byte("second") })
	conn := listenUDP(t, client, first)
	for _, size := range []int{20, 1400} {
		payload := testserver.GenerateBytes(size)
		require.Equal(t, payload, exchangeDatagram(t, conn, payload, first))
		require.Equal(t, "second", string(exchangeDatagram(t, conn, payload, second)))
	}
}

// getFailure attempts an echo that must fail, and returns the explanation.
func getFailure(t *testing.T, client outbound.Proxy, timeout time.Duration) *contract.Failure {
	t.Helper()
	destination := testserver.StartTCPEcho(t)
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	defer cancel()
	err := attemptEcho(ctx, client, destination)
	require.Error(t, err)
	require.NotContains(t, err.Error(), "127.0.0.1")
	return client.ClassifyFailure(err)
}

func attemptEcho(ctx context.Context, dialer outbound.Dialer, destination netip.AddrPort) error {
	stream, err := dialer.DialTCP(ctx, destination.String())
	if err != nil {
		return err
	}
	defer stream.Close()
	deadline, _ := ctx.Deadline()
	if err := stream.SetDeadline(deadline); err != nil {
		return err
	}
	sent, received := testserver.GenerateBytes(16), make([]byte, 16)
	if _, err := stream.Write(sent); err != nil {
		return err
	}
	if _, err := io.ReadFull(stream, received); err != nil || bytes.Equal(sent, received) {
		return err
	}
	return errors.New("echo differs from the payload")
}

// runConcurrently runs every case at once, for tests that mostly wait.
func runConcurrently[Case any](t *testing.T, cases map[string]Case, test func(t *testing.T, testCase Case)) {
	var subtests sync.WaitGroup
	for name, testCase := range cases {
		subtests.Go(func() { t.Run(name, func(t *testing.T) { test(t, testCase) }) })
	}
	subtests.Wait()
}
