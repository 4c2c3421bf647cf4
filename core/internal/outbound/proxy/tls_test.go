package proxy_test

import (
	"crypto/ecdh"
	"crypto/rand"
	"crypto/tls"
	"encoding/base64"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/cryptobyte"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
)

// tlsObserver is a crypto/tls server that reports each handshake.
type tlsObserver struct {
	server contract.Server
	states chan tls.ConnectionState
}

func startTLSObserver(t *testing.T, config *tls.Config) tlsObserver {
	config.Certificates = append(config.Certificates, testserver.CreateCertificate(t, testserver.CertificateOptions{}).TLS)
	states := make(chan tls.ConnectionState, 8)
	address := testserver.StartTCP(t, func(conn net.Conn) {
		secured := tls.Server(conn, config)
		if _, err := secured.Read(make([]byte, 1)); err == nil {
			states <- secured.ConnectionState()
			testserver.EchoStream(secured)
		}
	})
	server := contract.Server{Protocol: "trojan", Host: "127.0.0.1", Port: int(address.Port()), Password: "secret", Security: "tls", SNI: testserver.ServerName}
	return tlsObserver{server, states}
}

func (observer tlsObserver) observeHandshake(t *testing.T, dialer outbound.Dialer) tls.ConnectionState {
	t.Helper()
	_, err := dialStream(t, dialer, testserver.StartTCPEcho(t)).Read(make([]byte, 1))
	require.NoError(t, err)
	return <-observer.states
}

func TestSecondHandshakeResumesSession(t *testing.T) {
	for _, version := range []uint16{tls.VersionTLS12, tls.VersionTLS13} {
		observer := startTLSObserver(t, &tls.Config{MaxVersion: version})
		client := newProxy(t, observer.server)
		observer.observeHandshake(t, client)

		require.True(t, observer.observeHandshake(t, client).DidResume, tls.VersionName(version))
	}
}

func TestSecondHandshakeSurvivesHelloRetryRequest(t *testing.T) {
	observer := startTLSObserver(t, &tls.Config{CurvePreferences: []tls.CurveID{tls.CurveP384}})
	client := newProxy(t, observer.server)
	observer.observeHandshake(t, client)

	require.True(t, observer.observeHandshake(t, client).HelloRetryRequest)
}

func TestLinkALPNIsOffered(t *testing.T) {
	observer := startTLSObserver(t, &tls.Config{NextProtos: []string{"h2", "http/1.1"}})
	observer.server.ALPN = "h3,http/1.1"

	require.Equal(t, "http/1.1", observer.observeHandshake(t, newProxy(t, observer.server)).NegotiatedProtocol)
}

func TestSNIFallsBackToHostHeader(t *testing.T) {
	observer := startTLSObserver(t, &tls.Config{})
	observer.server.SNI, observer.server.HostHeader = "", testserver.ServerName+":8443"

	require.Equal(t, testserver.ServerName, observer.observeHandshake(t, newProxy(t, observer.server)).ServerName)
}

const echPublicName = "public.example.test"

// generateECHKey returns a key for X25519, HKDF-SHA256 and AES-128-GCM, and its
// ECHConfigList in base64.
func generateECHKey(t *testing.T) (tls.EncryptedClientHelloKey, string) {
	key, err := ecdh.X25519().GenerateKey(rand.Reader)
	require.NoError(t, err)
	var builder cryptobyte.Builder
	builder.AddUint16LengthPrefixed(func(list *cryptobyte.Builder) {
		list.AddUint16(0xfe0d)
		list.AddUint16LengthPrefixed(func(config *cryptobyte.Builder) {
			config.AddBytes([]byte{1, 0, 0x20, 0, 32})
			config.AddBytes(key.PublicKey().Bytes())
			config.AddBytes([]byte{0, 4, 0, 1, 0, 1, 0, byte(len(echPublicName))})
			config.AddBytes([]byte(echPublicName + "\x00\x00"))
		})
	})
	configList := builder.BytesOrPanic()
	return tls.EncryptedClientHelloKey{Config: configList[2:], PrivateKey: key.Bytes(), SendAsRetry: true}, base64.StdEncoding.EncodeToString(configList)
}

func startDoHServer(t *testing.T, resolve func(query []byte) ([]byte, error)) string {
	server := httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		query, _ := io.ReadAll(request.Body)
		response, _ := resolve(query)
		_, _ = writer.Write(response)
	}))
	server.TLS = &tls.Config{Certificates: []tls.Certificate{testserver.CreateCertificate(t, testserver.CertificateOptions{Name: "doh.example.test"}).TLS}}
	server.StartTLS()
	t.Cleanup(server.Close)
	return strings.Replace(server.URL, "127.0.0.1", "doh.example.test", 1)
}

func TestEncryptedClientHelloIsAccepted(t *testing.T) {
	key, configList := generateECHKey(t)
	_, outdatedConfigList := generateECHKey(t)
	resolve := testplatform.NewResolver(testserver.ServerName + `. 60 IN HTTPS 1 . ech="` + configList + `"`)
	udpResolver := testserver.StartUDP(t, func(query []byte, _ netip.AddrPort) []byte {
		response, _ := resolve(query)
		return response
	})
	settings := map[string]string{
		"fixed":    configList,
		"outdated": outdatedConfigList,
		"over UDP": "udp://" + udpResolver.String(),
		"over DoH": testserver.ServerName + "+" + startDoHServer(t, resolve),
	}
	runConcurrently(t, settings, func(t *testing.T, setting string) {
		observer := startTLSObserver(t, &tls.Config{
			Certificates:             []tls.Certificate{testserver.CreateCertificate(t, testserver.CertificateOptions{Name: echPublicName}).TLS},
			EncryptedClientHelloKeys: []tls.EncryptedClientHelloKey{key},
		})
		observer.server.ECHConfigList = setting
		platform := &testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver("doh.example.test. 60 IN A 127.0.0.1")}

		require.True(t, observer.observeHandshake(t, newProxyOnPlatform(t, observer.server, platform)).ECHAccepted)
	})
}

func TestFailedECHLookupPreventsHandshake(t *testing.T) {
	observer := startTLSObserver(t, &tls.Config{})
	observer.server.ECHConfigList = "https://missing.example.test/dns-query"

	require.Equal(t, newFailure(contract.FailureTLSFailed, contract.StageTLS), getFailure(t, newProxy(t, observer.server), testTimeout))
}

func TestEncryptedClientHelloIsAcceptedWithEveryFingerprint(t *testing.T) {
	key, configList := generateECHKey(t)
	for _, fingerprint := range []string{"firefox", "safari", "ios", "android", "edge", "360", "qq", "random", "randomized", "unsafe"} {
		observer := startTLSObserver(t, &tls.Config{EncryptedClientHelloKeys: []tls.EncryptedClientHelloKey{key}})
		observer.server.ECHConfigList, observer.server.ClientHelloFingerprint = configList, fingerprint

		require.True(t, observer.observeHandshake(t, newProxy(t, observer.server)).ECHAccepted, fingerprint)
	}
}
