package probe

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"math"
	"net"
	"slices"
	"strconv"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
)

type sslCheckRequest struct {
	Host  string `json:"host"`
	Port  int    `json:"port"`
	Route string `json:"route"`
}

type sslCheckResult struct {
	TLSVersion string               `json:"tlsVersion"`
	Chain      []certificateDetails `json:"chain"`
	Findings   []string             `json:"findings"`
}

func runSSLCheck(ctx context.Context, run *run, request sslCheckRequest) (sslCheckResult, error) {
	if request.Host == "" || request.Port < 1 || request.Port > math.MaxUint16 {
		return sslCheckResult{}, errInvalidRequest
	}
	route, err := run.openDeviceRoute(ctx, request.Route)
	if err != nil {
		return sslCheckResult{}, err
	}
	state, err := fetchConnectionState(ctx, route.dialer, request)
	if err != nil {
		return sslCheckResult{}, classifyHandshakeError(ctx, err, route, request)
	}
	roots, err := run.loadRootCertificates()
	if err != nil {
		return sslCheckResult{}, err
	}
	result := sslCheckResult{TLSVersion: tls.VersionName(state.Version), Findings: listFindings(state, request.Host, roots, time.Now())}
	for _, certificate := range state.PeerCertificates {
		result.Chain = append(result.Chain, describeCertificate(certificate))
	}
	return result, nil
}

// fetchConnectionState accepts any certificate, version and cipher suite, since
// it sends no data. The state has at least one peer certificate.
func fetchConnectionState(ctx context.Context, dialer outbound.Dialer, request sslCheckRequest) (state tls.ConnectionState, err error) {
	ctx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	stream, err := dialer.DialTCP(ctx, net.JoinHostPort(request.Host, strconv.Itoa(request.Port)))
	if err != nil {
		return state, err
	}
	isClientCertificateRequested := false
	client := tls.Client(stream, &tls.Config{
		// crypto/tls sends no SNI for an IP address.
		ServerName:         request.Host,
		InsecureSkipVerify: true,
		MinVersion:         tls.VersionTLS10,
		CipherSuites:       listAllCipherSuites(),
		GetClientCertificate: func(*tls.CertificateRequestInfo) (*tls.Certificate, error) {
			isClientCertificateRequested = true
			return &tls.Certificate{}, nil
		},
	})
	defer client.Close()
	err = client.HandshakeContext(ctx)
	// A server that requires a client certificate has already presented its own.
	if state = client.ConnectionState(); isClientCertificateRequested && len(state.PeerCertificates) > 0 {
		return state, nil
	}
	return state, err
}

func classifyHandshakeError(ctx context.Context, err error, route route, request sslCheckRequest) error {
	isClosed := errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
	switch {
	case request.Route == routeTunnel && (isClosed || classifyError(err) == errUnreachable):
		// Proxy protocols report a failed lookup and a failed connection alike, most as a close.
		return classifyUnreachableHost(ctx, route, request.Host)
	case isClosed:
		return errNotTLS
	default:
		return err
	}
}

// classifyUnreachableHost asks the DNS of route whether the name host is the cause.
func classifyUnreachableHost(ctx context.Context, route route, host string) errorCode {
	if net.ParseIP(host) != nil {
		return errUnreachable
	}
	response, err := dns.Lookup(ctx, route.exchangeDNS, host, wire.TypeA)
	switch {
	case err == nil && response.Rcode == wire.RcodeSuccess:
		return errUnreachable
	case err == nil && response.Rcode == wire.RcodeNameError:
		return errNameNotFound
	default:
		return errDNSFailure
	}
}

func listAllCipherSuites() []uint16 {
	var ids []uint16
	for _, suite := range slices.Concat(tls.CipherSuites(), tls.InsecureCipherSuites()) {
		ids = append(ids, suite.ID)
	}
	return ids
}

func (run *run) loadRootCertificates() (*x509.CertPool, error) {
	rootsPEM, err := run.platform.GetRootCertificates()
	if err != nil {
		return nil, errInternal
	}
	roots := x509.NewCertPool()
	roots.AppendCertsFromPEM([]byte(rootsPEM))
	return roots, nil
}
