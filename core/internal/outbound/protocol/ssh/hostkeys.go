package ssh

import (
	"bytes"
	"net"
	"slices"
	"strings"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

// hostKeyAlgorithms has OpenSSH's order, so that users see the fingerprint they know.
var hostKeyAlgorithms = []struct{ name, keyType string }{
	{ssh.KeyAlgoED25519, ssh.KeyAlgoED25519},
	{ssh.KeyAlgoECDSA256, ssh.KeyAlgoECDSA256},
	{ssh.KeyAlgoECDSA384, ssh.KeyAlgoECDSA384},
	{ssh.KeyAlgoECDSA521, ssh.KeyAlgoECDSA521},
	{ssh.KeyAlgoRSASHA512, ssh.KeyAlgoRSA},
	{ssh.KeyAlgoRSASHA256, ssh.KeyAlgoRSA},
	{ssh.KeyAlgoRSA, ssh.KeyAlgoRSA},
}

// trustedHostKeys holds the key that the user confirmed, then those of the link.
type trustedHostKeys []ssh.PublicKey

func parseHostKeys(options Options) (trustedHostKeys, error) {
	var keys trustedHostKeys
	for line := range strings.Lines(options.ConfirmedHostKey + "\n" + options.HostKeys) {
		if strings.TrimSpace(line) == "" {
			continue
		}
		key, _, _, _, err := ssh.ParseAuthorizedKey([]byte(line))
		if err != nil {
			return nil, serverconn.NewInvalidFieldError("hostKeys")
		}
		keys = append(keys, key)
	}
	return keys, nil
}

// listAlgorithms puts the types of the trusted keys first. Otherwise a server's
// second key would look like a changed one.
func (keys trustedHostKeys) listAlgorithms() []string {
	var trusted, others []string
	for _, algorithm := range hostKeyAlgorithms {
		if slices.ContainsFunc(keys, func(key ssh.PublicKey) bool { return key.Type() == algorithm.keyType }) {
			trusted = append(trusted, algorithm.name)
		} else {
			others = append(others, algorithm.name)
		}
	}
	return append(trusted, others...)
}

// verifyHostKey is an ssh.HostKeyCallback. It runs before any credential is sent.
func (keys trustedHostKeys) verifyHostKey(_ string, _ net.Addr, observed ssh.PublicKey) error {
	if slices.ContainsFunc(keys, func(key ssh.PublicKey) bool { return bytes.Equal(key.Marshal(), observed.Marshal()) }) {
		return nil
	}
	failure := newLoginFailure(contract.FailureFingerprintUnconfirmed)
	failure.Fingerprint = &contract.Fingerprint{
		Kind:     "hostKey",
		Pin:      strings.TrimSpace(string(ssh.MarshalAuthorizedKey(observed))),
		Observed: ssh.FingerprintSHA256(observed),
	}
	if len(keys) > 0 {
		failure.Code = contract.FailureFingerprintChanged
		failure.Fingerprint.Expected = ssh.FingerprintSHA256(keys[0])
	}
	return failure
}
