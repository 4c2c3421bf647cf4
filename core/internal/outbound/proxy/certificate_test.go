package proxy_test

import (
	"io"
	"net"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

var tlsTemplates = map[string]contract.Server{
	"TCP":   {Protocol: "trojan"},
	"XHTTP": {Protocol: "vless", Network: "xhttp", Security: "tls"},
	"QUIC":  {Protocol: "hysteria2"},
	"SSH":   {Protocol: "ssh", Security: "tls"},
}

var selfSigned = testserver.CertificateOptions{IsSelfSigned: true}

// runWithCertificate runs test against each kind of TLS server.
func runWithCertificate(t *testing.T, options testserver.CertificateOptions, test func(t *testing.T, server contract.Server, certificate testserver.Certificate)) {
	certificate := testserver.CreateCertificate(t, options)
	runConcurrently(t, tlsTemplates, func(t *testing.T, template contract.Server) {
		test(t, testserver.Start(t, template, testserver.WithCertificate(certificate)), certificate)
	})
}

func requireConnection(t *testing.T, server contract.Server) {
	t.Helper()
	requireEcho(t, dialStream(t, newProxy(t, server), testserver.StartTCPEcho(t)), 100)
}

func TestInvalidCertificateIsReportedWithItsCause(t *testing.T) {
	cases := map[contract.FailureCode]testserver.CertificateOptions{
		contract.FailureCertificateExpired:       {IsExpired: true},
		contract.FailureCertificateNameMismatch:  {Name: "other.example.test"},
		contract.FailureCertificateUnknownIssuer: {IsSelfSigned: true, Name: "other.example.test"},
	}
	for code, options := range cases {
		runWithCertificate(t, options, func(t *testing.T, server contract.Server, _ testserver.Certificate) {
			require.Equal(t, newFailure(code, contract.StageTLS), getFailure(t, newProxy(t, server), testTimeout))
		})
	}
}

func TestValidCertificateNeedsNoConfirmationWithAllowInsecure(t *testing.T) {
	runWithCertificate(t, testserver.CertificateOptions{}, func(t *testing.T, server contract.Server, _ testserver.Certificate) {
		server.AllowInsecure = true

		requireConnection(t, server)
	})
}

func TestSelfSignedCertificateAsksForConfirmation(t *testing.T) {
	runWithCertificate(t, selfSigned, func(t *testing.T, server contract.Server, certificate testserver.Certificate) {
		server.AllowInsecure = true
		client := newProxy(t, server)

		failure := client.ClassifyFailure(client.Connect(t.Context()))

		require.Equal(t, contract.FailureFingerprintUnconfirmed, failure.Code)
		require.Equal(t, certificate.Pin, failure.Fingerprint.Pin)
		require.Regexp(t, `^([0-9A-F]{2}:){31}[0-9A-F]{2}$`, failure.Fingerprint.Observed)
	})
}

func TestConfirmedCertificateConnects(t *testing.T) {
	runWithCertificate(t, selfSigned, func(t *testing.T, server contract.Server, certificate testserver.Certificate) {
		server.AllowInsecure, server.ConfirmedCertificateSHA256 = true, certificate.Pin

		requireConnection(t, server)
	})
}

func TestChangedCertificateReportsPreviousFingerprint(t *testing.T) {
	runWithCertificate(t, selfSigned, func(t *testing.T, server contract.Server, _ testserver.Certificate) {
		server.AllowInsecure, server.ConfirmedCertificateSHA256 = true, strings.Repeat("ab", 32)

		failure := getFailure(t, newProxy(t, server), testTimeout)

		require.Equal(t, contract.FailureFingerprintChanged, failure.Code)
		require.Equal(t, strings.Repeat("AB:", 31)+"AB", failure.Fingerprint.Expected)
	})
}

func TestUnconfirmedServerReceivesNoData(t *testing.T) {
	var receivedCount atomic.Int64
	t.Cleanup(func() { require.Zero(t, receivedCount.Load()) })
	address := testserver.StartTLS(t, testserver.CreateCertificate(t, selfSigned), func(conn net.Conn) {
		length, _ := io.CopyN(io.Discard, conn, 1)
		receivedCount.Add(length)
	})
	server := contract.Server{Protocol: "trojan", Host: "127.0.0.1", Port: int(address.Port()), Password: "secret", Security: "tls", AllowInsecure: true}

	require.Error(t, getFailure(t, newProxy(t, server), testTimeout))
}

func TestLinkPinOverridesValidCertificate(t *testing.T) {
	runWithCertificate(t, testserver.CertificateOptions{}, func(t *testing.T, server contract.Server, _ testserver.Certificate) {
		server.AllowInsecure, server.PinnedCertificateSHA256 = true, strings.Repeat("ab", 32)

		require.Equal(t, contract.FailureCertificatePinMismatch, getFailure(t, newProxy(t, server), testTimeout).Code)
	})
}

func TestPinnedAuthorityConnects(t *testing.T) {
	runWithCertificate(t, testserver.CertificateOptions{}, func(t *testing.T, server contract.Server, certificate testserver.Certificate) {
		server.PinnedCertificateSHA256 = strings.Repeat("AB:", 31) + "AB, " + strings.ToUpper(certificate.IssuerPin)

		requireConnection(t, server)
	})
}

func TestPinnedAuthorityMustHaveSignedLeaf(t *testing.T) {
	forged, genuine := testserver.CreateCertificate(t, selfSigned), testserver.CreateCertificate(t, testserver.CertificateOptions{})
	forged.ChainPEM += genuine.ChainPEM
	server := testserver.Start(t, contract.Server{Protocol: "trojan"}, testserver.WithCertificate(forged))
	server.PinnedCertificateSHA256 = genuine.IssuerPin

	require.Equal(t, contract.FailureCertificateUnknownIssuer, getFailure(t, newProxy(t, server), testTimeout).Code)
}

func TestCertificateVerifyNameReplacesSNIInVerification(t *testing.T) {
	runWithCertificate(t, testserver.CertificateOptions{}, func(t *testing.T, server contract.Server, _ testserver.Certificate) {
		server.SNI, server.CertificateVerifyName = "front.example.test", "other.example.test,"+testserver.ServerName

		requireConnection(t, server)
	})
}
