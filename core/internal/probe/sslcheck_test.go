package probe

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startTLSServer(t *testing.T, config *tls.Config) (*httptest.Server, sslCheckRequest) {
	server := httptest.NewUnstartedServer(http.NotFoundHandler())
	server.TLS = config
	server.Config.ErrorLog = log.New(io.Discard, "", 0)
	server.StartTLS()
	t.Cleanup(server.Close)
	return server, sslCheckRequest{"127.0.0.1", getPort(server.Listener), routeDirect}
}

func TestSSLCheckTrustsTheRootsOfThePlatform(t *testing.T) {
	server, request := startTLSServer(t, nil)
	fixture := newFixture(t)
	fixture.platform.GetRootCertificatesFunc = func() (string, error) {
		return string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw})), nil
	}

	assert.Equal(t, []string{}, getResult[sslCheckResult](fixture, "sslCheck", request).Findings)
}

func TestSSLCheckReachesAServerWithOnlyTLS10AndRSAKeyExchange(t *testing.T) {
	_, request := startTLSServer(t, &tls.Config{
		MinVersion:   tls.VersionTLS10,
		MaxVersion:   tls.VersionTLS10,
		CipherSuites: []uint16{tls.TLS_RSA_WITH_AES_128_CBC_SHA},
	})

	result := getResult[sslCheckResult](newFixture(t), "sslCheck", request)

	assert.Equal(t, "TLS 1.0", result.TLSVersion)
	assert.Contains(t, result.Findings, "outdated_tls")
}

func TestSSLCheckShowsAServerThatRequiresAClientCertificate(t *testing.T) {
	_, request := startTLSServer(t, &tls.Config{MaxVersion: tls.VersionTLS12, ClientAuth: tls.RequireAnyClientCert})

	assert.Len(t, getResult[sslCheckResult](newFixture(t), "sslCheck", request).Chain, 1)
}

func TestSSLCheckNamesEachConnectionError(t *testing.T) {
	t.Parallel()
	for expected, request := range map[errorCode]sslCheckRequest{
		errRefused:      {"127.0.0.1", reserveClosedPort(t), routeDirect},
		errNotTLS:       {"127.0.0.1", getPort(startHTTPServer(t, http.NotFound).Listener), routeDirect},
		errTimeout:      {"127.0.0.1", getPort(listenSilently(t)), routeDirect},
		errNameNotFound: {"missing.test", 443, routeDirect},
	} {
		assert.Equal(t, expected, newFixture(t).getErrorCode("sslCheck", request))
	}
}

// createCertificate signs with one key throughout. Without issuer the result is self-signed.
func createCertificate(t *testing.T, name string, fromYear, toYear int, issuer *x509.Certificate) *x509.Certificate {
	key := ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		DNSNames:              []string{name},
		NotBefore:             getYearStart(fromYear),
		NotAfter:              getYearStart(toYear),
		IsCA:                  true,
		BasicConstraintsValid: true,
	}
	if issuer == nil {
		issuer = template
	}
	encoded, err := x509.CreateCertificate(rand.Reader, template, issuer, key.Public(), key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(encoded)
	require.NoError(t, err)
	return certificate
}

func getYearStart(year int) time.Time {
	return time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)
}

func TestListFindingsIn2030(t *testing.T) {
	type chain = []*x509.Certificate
	root := createCertificate(t, "root.test", 2000, 2050, nil)
	intermediate := createCertificate(t, "ca.test", 2020, 2040, root)
	expiredIntermediate := createCertificate(t, "ca.test", 2020, 2029, root)
	leaf := createCertificate(t, "site.test", 2028, 2031, intermediate)
	roots := x509.NewCertPool()
	roots.AddCert(root)
	for name, testCase := range map[string]struct {
		chain    chain
		expected []string
	}{
		"valid":                         {chain{leaf, intermediate}, []string{}},
		"an unused expired certificate": {chain{leaf, expiredIntermediate, intermediate}, []string{}},
		"missing intermediate":          {chain{leaf}, []string{"unknown_issuer"}},
		"expired intermediate":          {chain{leaf, expiredIntermediate}, []string{"expired"}},
		"expired":                       {chain{createCertificate(t, "site.test", 2020, 2021, root)}, []string{"expired"}},
		"not yet valid":                 {chain{createCertificate(t, "site.test", 2031, 2060, root)}, []string{"not_yet_valid"}},
		"three faults":                  {chain{createCertificate(t, "other.test", 2020, 2021, nil)}, []string{"expired", "name_mismatch", "self_signed"}},
	} {
		t.Run(name, func(t *testing.T) {
			state := tls.ConnectionState{Version: tls.VersionTLS12, PeerCertificates: testCase.chain}

			assert.Equal(t, testCase.expected, listFindings(state, "site.test", roots, getYearStart(2030)))
		})
	}
}
