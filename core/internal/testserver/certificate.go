package testserver

import (
	"cmp"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// CertificateOptions selects a certificate. The zero value is a valid one for
// ServerName, issued by the test authority.
type CertificateOptions struct {
	Name         string
	IsExpired    bool
	IsSelfSigned bool
	PaddingSize  int
}

// Certificate is a server certificate in the forms that servers and links need.
type Certificate struct {
	TLS              tls.Certificate
	ChainPEM, KeyPEM string
	// Pin and IssuerPin are lower-case hex SHA-256 digests.
	Pin, IssuerPin string
}

var getAuthority = sync.OnceValues(func() (*tls.Certificate, error) {
	return issueCertificate(&x509.Certificate{
		Subject:               pkix.Name{CommonName: "Test authority"},
		NotAfter:              time.Now().Add(24 * time.Hour),
		KeyUsage:              x509.KeyUsageCertSign,
		IsCA:                  true,
		BasicConstraintsValid: true,
	}, nil)
})

// TrustAuthority makes the test authority Go's system pool for this process. Call
// it from TestMain, since Go loads that pool once.
func TrustAuthority() error {
	authority, err := getAuthority()
	if err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", "authority")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "authority.pem")
	writeErr := os.WriteFile(path, []byte(encodeChain(authority.Certificate)), 0o600)
	if err := cmp.Or(writeErr, os.Setenv("SSL_CERT_FILE", path), os.Setenv("SSL_CERT_DIR", directory)); err != nil {
		return err
	}
	_, err = x509.SystemCertPool()
	return err
}

// CreateCertificate issues a certificate with a new key.
func CreateCertificate(t testing.TB, options CertificateOptions) Certificate {
	t.Helper()
	issuer, err := getAuthority()
	require.NoError(t, err)
	if options.IsSelfSigned {
		issuer = nil
	}
	template := &x509.Certificate{
		Subject:  pkix.Name{CommonName: "Test server" + strings.Repeat(".", options.PaddingSize)},
		DNSNames: []string{cmp.Or(options.Name, ServerName)},
		NotAfter: time.Now().Add(time.Hour),
	}
	if options.IsExpired {
		template.NotAfter = time.Now().Add(-time.Hour)
	}
	issued, err := issueCertificate(template, issuer)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(issued.PrivateKey)
	require.NoError(t, err)
	chain := issued.Certificate
	return Certificate{
		TLS:       *issued,
		ChainPEM:  encodeChain(chain),
		KeyPEM:    string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		Pin:       fmt.Sprintf("%x", sha256.Sum256(chain[0])),
		IssuerPin: fmt.Sprintf("%x", sha256.Sum256(chain[len(chain)-1])),
	}
}

// issueCertificate signs template with issuer, or with its own key if issuer is nil.
func issueCertificate(template *x509.Certificate, issuer *tls.Certificate) (*tls.Certificate, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	template.NotBefore = time.Now().Add(-24 * time.Hour)
	issuer = cmp.Or(issuer, &tls.Certificate{Leaf: template, PrivateKey: key})
	encoded, err := x509.CreateCertificate(rand.Reader, template, issuer.Leaf, key.Public(), issuer.PrivateKey)
	if err != nil {
		return nil, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return &tls.Certificate{Certificate: append([][]byte{encoded}, issuer.Certificate...), PrivateKey: key, Leaf: leaf}, err
}

func encodeChain(chain [][]byte) string {
	var text strings.Builder
	for _, certificate := range chain {
		text.Write(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate}))
	}
	return text.String()
}
