package dnstest

import (
	"crypto/tls"
	"io"
	"net"

	wire "github.com/miekg/dns"

	"homeport/core/internal/outbound"
)

// CertificateName is a hostname in the certificate of TrustCertificate.
const CertificateName = "example.com"

var trustedCertificates []tls.Certificate

type pipeStream struct{ net.Conn }

func (pipeStream) CloseWrite() error { return nil }

// OpenPipe returns an in-memory stream, whose other end closes when serve returns.
func OpenPipe(serve func(net.Conn)) outbound.Stream {
	clientEnd, serverEnd := net.Pipe()
	go func() {
		defer serverEnd.Close()
		serve(serverEnd)
	}()
	return pipeStream{clientEnd}
}

// OpenResolverPipe returns an in-memory stream to a DNS server.
func OpenResolverPipe(handler Handler) outbound.Stream {
	return OpenPipe(func(conn net.Conn) { (&Server{handler: handler}).serveConnection(&wire.Conn{Conn: conn}) })
}

// OpenTLSPipe returns an in-memory stream to a TLS server. It needs TrustCertificate.
func OpenTLSPipe() outbound.Stream {
	return OpenPipe(func(conn net.Conn) {
		_, _ = io.Copy(io.Discard, tls.Server(conn, &tls.Config{Certificates: trustedCertificates, SessionTicketsDisabled: true}))
	})
}
