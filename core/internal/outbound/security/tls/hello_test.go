package tls

import (
	"crypto/tls"
	"errors"
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

const extensionALPS uint16 = 17613

func captureClientHello(t *testing.T, server contract.Server, protocols ...string) (hello *tls.ClientHelloInfo) {
	server.SNI = "vpn.test"
	layer, err := NewLayer(server, nil, protocols)
	require.NoError(t, err)
	clientConn, serverConn := net.Pipe()
	defer serverConn.Close()
	go func() { _, _ = layer(t.Context(), clientConn) }()
	_ = tls.Server(serverConn, &tls.Config{GetConfigForClient: func(received *tls.ClientHelloInfo) (*tls.Config, error) {
		hello = received
		return nil, errors.New("ClientHello is captured")
	}}).Handshake()
	return hello
}

func TestChromeSendsALPSOnlyWithH2(t *testing.T) {
	require.Contains(t, captureClientHello(t, contract.Server{}, "h2", "http/1.1").Extensions, extensionALPS)
	require.NotContains(t, captureClientHello(t, contract.Server{}, "http/1.1").Extensions, extensionALPS)
}

func TestCipherSuitesLimitTheUnsafeFingerprint(t *testing.T) {
	hello := captureClientHello(t, contract.Server{ClientHelloFingerprint: "unsafe", CipherSuites: "TLS_ECDHE_RSA_WITH_AES_256_GCM_SHA384:UNKNOWN"}, "h2")

	require.Contains(t, hello.CipherSuites, tls.TLS_ECDHE_RSA_WITH_AES_256_GCM_SHA384)
	require.NotContains(t, hello.CipherSuites, tls.TLS_ECDHE_RSA_WITH_AES_128_GCM_SHA256)
}

func TestCipherSuitesLeaveABrowserFingerprintUnchanged(t *testing.T) {
	hello := captureClientHello(t, contract.Server{ClientHelloFingerprint: "firefox", CipherSuites: "TLS_ECDHE_RSA_WITH_AES_256_GCM_SHA384"}, "h2")

	require.Equal(t, captureClientHello(t, contract.Server{ClientHelloFingerprint: "firefox"}, "h2").CipherSuites, hello.CipherSuites)
}
