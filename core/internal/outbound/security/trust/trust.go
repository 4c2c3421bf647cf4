// Package trust decides whether a certificate chain identifies the user's server.
package trust

import (
	"cmp"
	"crypto/sha256"
	"crypto/x509"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

// Verifier checks chains against the pins of one server or the system's authorities.
type Verifier struct {
	names          []string
	linkPins       []string
	canBeConfirmed bool
	confirmedPin   string
}

// GetServerName returns the SNI: server.SNI, else its Host header, else its host.
func GetServerName(server contract.Server) string {
	hostHeader, _, _ := strings.Cut(server.HostHeader, ",")
	if host, _, err := underlay.SplitHostPort(hostHeader); err == nil {
		hostHeader = host
	}
	return cmp.Or(server.SNI, hostHeader, server.Host)
}

// NewVerifier reads the names and the pins of server.
func NewVerifier(server contract.Server) (*Verifier, error) {
	linkPins := contract.SplitList(strings.ToLower(strings.ReplaceAll(server.PinnedCertificateSHA256, ":", "")))
	for _, pin := range linkPins {
		if digest, err := hex.DecodeString(pin); err != nil || len(digest) != sha256.Size {
			return nil, serverconn.NewInvalidFieldError("pinnedCertificateSha256")
		}
	}
	return &Verifier{
		names:          contract.SplitList(cmp.Or(server.CertificateVerifyName, GetServerName(server))),
		linkPins:       linkPins,
		canBeConfirmed: server.AllowInsecure,
		confirmedPin:   server.ConfirmedCertificateSHA256,
	}, nil
}

// VerifyPeerCertificate has the signature of tls.Config.VerifyPeerCertificate.
func (verifier *Verifier) VerifyPeerCertificate(encodedChain [][]byte, _ [][]*x509.Certificate) error {
	chain, err := x509.ParseCertificates(slices.Concat(encodedChain...))
	if err != nil || len(chain) == 0 {
		return newTLSFailure(contract.FailureTLSFailed)
	}
	if len(verifier.linkPins) > 0 {
		return verifier.verifyLinkPins(chain)
	}
	err = verifier.verifyChain(chain, nil)
	if err != nil && verifier.canBeConfirmed {
		return verifier.verifyConfirmedPin(chain[0])
	}
	return err
}

// verifyLinkPins accepts a pinned leaf, or a valid chain to a pinned authority.
func (verifier *Verifier) verifyLinkPins(chain []*x509.Certificate) error {
	index := slices.IndexFunc(chain, func(certificate *x509.Certificate) bool {
		return slices.Contains(verifier.linkPins, getPin(certificate))
	})
	switch index {
	case -1:
		return newTLSFailure(contract.FailureCertificatePinMismatch)
	case 0:
		return nil
	}
	roots := x509.NewCertPool()
	roots.AddCert(chain[index])
	return verifier.verifyChain(chain, roots)
}

// verifyChain uses the system pool when roots is nil.
func (verifier *Verifier) verifyChain(chain []*x509.Certificate, roots *x509.CertPool) error {
	intermediates := x509.NewCertPool()
	for _, certificate := range chain[1:] {
		intermediates.AddCert(certificate)
	}
	_, err := chain[0].Verify(x509.VerifyOptions{Roots: roots, Intermediates: intermediates})
	if invalidErr, isInvalid := errors.AsType[x509.CertificateInvalidError](err); isInvalid && invalidErr.Reason == x509.Expired {
		return newTLSFailure(contract.FailureCertificateExpired)
	}
	if err != nil {
		return newTLSFailure(contract.FailureCertificateUnknownIssuer)
	}
	if !slices.ContainsFunc(verifier.names, func(name string) bool { return chain[0].VerifyHostname(name) == nil }) {
		return newTLSFailure(contract.FailureCertificateNameMismatch)
	}
	return nil
}

func (verifier *Verifier) verifyConfirmedPin(leaf *x509.Certificate) error {
	pin := getPin(leaf)
	if pin == verifier.confirmedPin {
		return nil
	}
	failure := newTLSFailure(contract.FailureFingerprintUnconfirmed)
	failure.Fingerprint = &contract.Fingerprint{Kind: "certificate", Pin: pin, Observed: formatPin(pin)}
	if verifier.confirmedPin != "" {
		failure.Code = contract.FailureFingerprintChanged
		failure.Fingerprint.Expected = formatPin(verifier.confirmedPin)
	}
	return failure
}

func getPin(certificate *x509.Certificate) string {
	return fmt.Sprintf("%x", sha256.Sum256(certificate.Raw))
}

func formatPin(pin string) string {
	digest, _ := hex.DecodeString(pin)
	return contract.FormatCertificateDigest(digest)
}

func newTLSFailure(code contract.FailureCode) *contract.Failure {
	return &contract.Failure{Code: code, Stage: contract.StageTLS}
}
