package health

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"net"
	"net/netip"
	"strconv"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
)

const defaultProbePort = 443

// probeTarget is one address of a contract.ProbeHost.
type probeTarget struct {
	host contract.ProbeHost
	// address is the zero value when the server resolves the hostname.
	address netip.Addr
}

// listProbeTargets returns the first address of each of hosts, then the second, and so on.
func listProbeTargets(hosts []contract.ProbeHost) []probeTarget {
	var targets []probeTarget
	for index, hasMore := 0, true; hasMore; index++ {
		hasMore = false
		for _, host := range hosts {
			if index < len(host.Addresses) {
				targets, hasMore = append(targets, probeTarget{host, host.Addresses[index]}), true
			} else if index == 0 {
				targets = append(targets, probeTarget{host: host})
			}
		}
	}
	return targets
}

// runHandshake completes a certificate-verified TLS handshake through dialer,
// which neither the server nor its upstream can imitate. It takes one round trip.
func (target probeTarget) runHandshake(ctx context.Context, dialer outbound.Dialer) error {
	host := target.host.Hostname
	if target.address.IsValid() {
		host = target.address.String()
	}
	stream, err := dialer.DialTCP(ctx, net.JoinHostPort(host, strconv.Itoa(cmp.Or(target.host.Port, defaultProbePort))))
	if err != nil {
		return err
	}
	defer stream.Close()
	// No data follows, so the post-quantum key share would only add 2 KB.
	config := &tls.Config{ServerName: target.host.Hostname, CurvePreferences: []tls.CurveID{tls.X25519, tls.CurveP256}}
	return tls.Client(stream, config).HandshakeContext(ctx)
}

// isRelayedResponse reports whether a probe that ended with err received a valid
// message of its protocol, which a server sends only after a successful login.
func isRelayedResponse(err error) bool {
	_, isUntrusted := errors.AsType[*tls.CertificateVerificationError](err)
	return err == nil || isUntrusted || errors.Is(err, dns.ErrResolverRefused)
}

// isForeignResponse reports whether a probe received data of another protocol,
// such as the web page with which a Trojan server answers a wrong password.
func isForeignResponse(err error) bool {
	_, isNotTLS := errors.AsType[tls.RecordHeaderError](err)
	return isNotTLS || errors.Is(err, dns.ErrInvalidResponse)
}

func isOutsideValidityPeriod(err error) bool {
	invalid, isInvalid := errors.AsType[x509.CertificateInvalidError](err)
	return isInvalid && invalid.Reason == x509.Expired
}
