package probe

import (
	"bytes"
	"crypto/sha256"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"fmt"
	"slices"
	"strings"
	"time"

	"homeport/core/internal/contract"
)

// attributeNames covers the common attributes that pkix prints as an OID and hex.
var attributeNames = map[string]string{
	"1.2.840.113549.1.9.1":       "emailAddress",
	"0.9.2342.19200300.100.1.25": "DC",
	"2.5.4.15":                   "businessCategory",
	"2.5.4.97":                   "organizationIdentifier",
	"1.3.6.1.4.1.311.60.2.1.1":   "jurisdictionL",
	"1.3.6.1.4.1.311.60.2.1.2":   "jurisdictionST",
	"1.3.6.1.4.1.311.60.2.1.3":   "jurisdictionC",
}

type certificateDetails struct {
	Subject          string   `json:"subject"`
	Issuer           string   `json:"issuer"`
	NotBeforeMs      int64    `json:"notBeforeMs"`
	NotAfterMs       int64    `json:"notAfterMs"`
	AlternativeNames []string `json:"alternativeNames"`
	SHA256           string   `json:"sha256"`
}

func describeCertificate(certificate *x509.Certificate) certificateDetails {
	alternativeNames := append([]string{}, certificate.DNSNames...)
	for _, address := range certificate.IPAddresses {
		alternativeNames = append(alternativeNames, address.String())
	}
	digest := sha256.Sum256(certificate.Raw)
	return certificateDetails{
		Subject:          formatDistinguishedName(certificate.Subject),
		Issuer:           formatDistinguishedName(certificate.Issuer),
		NotBeforeMs:      certificate.NotBefore.UnixMilli(),
		NotAfterMs:       certificate.NotAfter.UnixMilli(),
		AlternativeNames: alternativeNames,
		SHA256:           contract.FormatCertificateDigest(digest[:]),
	}
}

// formatDistinguishedName follows RFC 2253. pkix.Name.String would reorder the attributes.
func formatDistinguishedName(name pkix.Name) string {
	var parts []string
	for _, attribute := range slices.Backward(name.Names) {
		if attributeName, isKnown := attributeNames[attribute.Type.String()]; isKnown {
			parts = append(parts, fmt.Sprintf("%s=%v", attributeName, attribute.Value))
		} else {
			parts = append(parts, pkix.RDNSequence{{attribute}}.String())
		}
	}
	return strings.Join(parts, ",")
}

// listFindings returns every SslFinding that applies, where a TLS client would
// stop at the first.
func listFindings(state tls.ConnectionState, host string, roots *x509.CertPool, now time.Time) []string {
	leaf := state.PeerCertificates[0]
	path, isTrusted := buildPath(state.PeerCertificates, roots, now)
	findings := []string{}
	addFinding := func(finding string, isPresent bool) {
		if isPresent {
			findings = append(findings, finding)
		}
	}
	addFinding("expired", slices.ContainsFunc(path, func(certificate *x509.Certificate) bool { return now.After(certificate.NotAfter) }))
	addFinding("not_yet_valid", slices.ContainsFunc(path, func(certificate *x509.Certificate) bool { return now.Before(certificate.NotBefore) }))
	addFinding("name_mismatch", leaf.VerifyHostname(host) != nil)
	addFinding("self_signed", !isTrusted && isSelfSigned(leaf))
	addFinding("unknown_issuer", !isTrusted && !isSelfSigned(leaf))
	addFinding("outdated_tls", state.Version < tls.VersionTLS12)
	return findings
}

// buildPath returns a path from the leaf to roots, or chain when there is none.
// It also tries the bounds of each validity period, so that a wrong date does
// not read as an unknown issuer.
func buildPath(chain []*x509.Certificate, roots *x509.CertPool, now time.Time) (path []*x509.Certificate, isTrusted bool) {
	options := x509.VerifyOptions{Roots: roots, Intermediates: x509.NewCertPool()}
	for _, certificate := range chain[1:] {
		options.Intermediates.AddCert(certificate)
	}
	verificationTimes := []time.Time{now}
	for _, certificate := range chain {
		verificationTimes = append(verificationTimes, certificate.NotAfter, certificate.NotBefore)
	}
	for _, options.CurrentTime = range verificationTimes {
		if paths, err := chain[0].Verify(options); err == nil {
			return paths[0], true
		}
	}
	return chain, false
}

func isSelfSigned(certificate *x509.Certificate) bool {
	return bytes.Equal(certificate.RawSubject, certificate.RawIssuer) &&
		certificate.CheckSignature(certificate.SignatureAlgorithm, certificate.RawTBSCertificate, certificate.Signature) == nil
}
