package proxy_test

import (
	"crypto/tls"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func TestRejectedRealityDownloadsLittleOfTheCoverSite(t *testing.T) {
	writeErrors := make(chan error, 1)
	cover := httptest.NewUnstartedServer(http.HandlerFunc(func(response http.ResponseWriter, _ *http.Request) {
		_, err := response.Write(make([]byte, 8<<20))
		writeErrors <- err
	}))
	cover.EnableHTTP2 = true
	cover.TLS = &tls.Config{Certificates: []tls.Certificate{testserver.CreateCertificate(t, testserver.CertificateOptions{}).TLS}}
	cover.StartTLS()
	t.Cleanup(cover.Close)
	server := contract.Server{Protocol: "trojan", Password: "password", Security: "reality", SNI: testserver.ServerName}
	server.Host, server.Port = "127.0.0.1", cover.Listener.Addr().(*net.TCPAddr).Port
	_, server.PublicKey = testserver.GenerateX25519Keys(t)

	require.Equal(t, contract.FailureRealityRejected, getFailure(t, newProxy(t, server), testTimeout).Code)

	require.Error(t, <-writeErrors)
}

func TestVisionOverRealityWorksWithAFragmentedClientHello(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "vless", Security: "reality", Flow: vision})
	server.FinalMask = `{"tcp":[{"type":"fragment","settings":{"packets":"1-1","length":"100-200","delay":"1"}}]}`

	requireTCP(t, newProxy(t, server))
}
