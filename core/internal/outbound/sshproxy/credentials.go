package sshproxy

import (
	"crypto/x509"
	"errors"
	"strings"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
)

// buildAuthMethods returns the methods that hold no state of one login.
func buildAuthMethods(server contract.Server) ([]ssh.AuthMethod, error) {
	var methods []ssh.AuthMethod
	if server.PrivateKey != "" {
		signer, err := parsePrivateKey(server.PrivateKey, server.PrivateKeyPassphrase)
		if err != nil {
			return nil, err
		}
		methods = append(methods, ssh.PublicKeys(signer))
	}
	if server.Password != "" {
		methods = append(methods, ssh.Password(server.Password))
	}
	return methods, nil
}

func parsePrivateKey(text, passphrase string) (ssh.Signer, error) {
	// A pasted key is often indented, which PEM does not allow.
	var encodedKey []byte
	for line := range strings.Lines(strings.TrimPrefix(text, "\uFEFF")) {
		encodedKey = append(encodedKey, strings.TrimSpace(line)+"\n"...)
	}
	signer, err := ssh.ParsePrivateKey(encodedKey)
	_, isEncrypted := errors.AsType[*ssh.PassphraseMissingError](err)
	if isEncrypted {
		signer, err = ssh.ParsePrivateKeyWithPassphrase(encodedKey, []byte(passphrase))
	}
	switch {
	case err == nil:
		return signer, nil
	case isEncrypted && (passphrase == "" || errors.Is(err, x509.IncorrectPasswordError)):
		return nil, &contract.Failure{Code: contract.FailurePassphraseIncorrect}
	}
	return nil, &contract.Failure{Code: contract.FailurePrivateKeyInvalid}
}

// newKeyboardInteractive answers one hidden prompt with password. Any other
// prompt asks for something that the app does not have, such as a one-time code.
func newKeyboardInteractive(password string) ssh.AuthMethod {
	isAnswered := false
	return ssh.KeyboardInteractive(func(_, _ string, prompts []string, echoes []bool) ([]string, error) {
		if len(prompts) == 0 {
			return nil, nil
		}
		if isAnswered || len(prompts) > 1 || echoes[0] {
			return nil, newLoginFailure(contract.FailureLoginRejected)
		}
		isAnswered = true
		return []string{password}, nil
	})
}
