// Package testserver runs proxy servers and destinations on loopback, by default
// inside the test process. Every server stops when its test ends.
package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/netip"
	"testing"

	"homeport/core/internal/contract"
)

// ServerName is the name in the certificate of a TLS server.
const ServerName = "vpn.example.test"

// Option changes the server that Start runs.
type Option func(*options)

type options struct {
	ctx           context.Context
	redirect      netip.AddrPort
	certificate   *Certificate
	ssh           SSHOptions
	closesOnEOF   bool
	usesShoes     bool
	shoesSettings object
}

// RedirectTo sends every flow to destination. Port 0 keeps the requested port.
func RedirectTo(destination netip.AddrPort) Option {
	return func(options *options) { options.redirect = destination }
}

// StopWith stops the server when ctx ends.
func StopWith(ctx context.Context) Option {
	return func(options *options) { options.ctx = ctx }
}

// CloseOnEOF makes Xray end a flow with its first direction. Otherwise Xray starts
// a 1 s timer, which deadlocks if the second direction ends just as it fires.
func CloseOnEOF() Option {
	return func(options *options) { options.closesOnEOF = true }
}

// WithCertificate replaces the generated certificate, and omits the pin for it.
func WithCertificate(certificate Certificate) Option {
	return func(options *options) { options.certificate = &certificate }
}

// WithSSH configures an SSH server.
func WithSSH(ssh SSHOptions) Option {
	return func(options *options) { options.ssh = ssh }
}

// WithShoes runs the installed program shoes, with settings added to those of the protocol.
func WithShoes(settings map[string]any) Option {
	return func(options *options) { options.usesShoes, options.shoesSettings = true, settings }
}

// Start runs a server for the protocol, transport and security layer of template.
// It returns template completed with the address, credentials and pins. SSH is
// served by x/crypto, WireGuard by wireguard-go, AnyTLS by shoes, and the others by
// Xray's inbounds.
func Start(t testing.TB, template contract.Server, optionList ...Option) contract.Server {
	t.Helper()
	settings := options{ctx: t.Context()}
	for _, apply := range optionList {
		apply(&settings)
	}
	server := template
	server.ID = cmp.Or(server.ID, rand.Text())
	server.Name = cmp.Or(server.Name, server.Protocol)
	server.Host = "127.0.0.1"
	if server.Protocol == "hysteria2" || (server.Security == "" && (server.Protocol == "trojan" || server.Protocol == "anytls")) {
		server.Security = "tls"
	}
	if server.Security == "tls" || server.Security == "reality" {
		server.SNI = cmp.Or(server.SNI, ServerName)
	}
	if server.Security == "tls" && settings.certificate == nil {
		settings.certificate = new(CreateCertificate(t, CertificateOptions{IsSelfSigned: true}))
		server.PinnedCertificateSHA256 = settings.certificate.Pin
	}
	switch {
	case settings.usesShoes || server.Protocol == "anytls":
		startShoes(t, &server, settings)
	case server.Protocol == "ssh":
		startSSH(t, &server, settings)
	case server.Protocol == "wireguard":
		startWireGuard(t, &server, settings)
	default:
		startXray(t, &server, settings)
	}
	return server
}
