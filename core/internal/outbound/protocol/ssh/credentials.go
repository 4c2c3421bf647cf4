package ssh

import (
	"crypto/x509"
	"encoding/pem"
	"errors"
	"strings"

	"github.com/youmark/pkcs8"
	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
)

// buildAuthMethods returns the methods that hold no state of one login.
func buildAuthMethods(options Options) ([]ssh.AuthMethod, error) {
	var methods []ssh.AuthMethod
	if options.PrivateKey != "" {
		signer, err := parsePrivateKey(options.PrivateKey, options.PrivateKeyPassphrase)
		if err != nil {
			return nil, err
		}
		methods = append(methods, ssh.PublicKeys(signer))
	}
	if options.Password != "" {
		methods = append(methods, ssh.Password(options.Password))
	}
	return methods, nil
}

func parsePrivateKey(text, passphrase string) (ssh.Signer, error) {
	// A pasted key is often indented, which PEM does not allow.
	var encodedKey []byte
	for line := range strings.Lines(strings.TrimPrefix(text, "\uFEFF")) {
		encodedKey = append(encodedKey, strings.TrimSpace(line)+"\n"...)
	}
	if block, _ := pem.Decode(encodedKey); block != nil && block.Type == "ENCRYPTED PRIVATE KEY" {
		return parseEncryptedPKCS8(block.Bytes, passphrase)
	}
	signer, err := ssh.ParsePrivateKey(encodedKey)
	_, isEncrypted := errors.AsType[*ssh.PassphraseMissingError](err)
	if isEncrypted {
		signer, err = ssh.ParsePrivateKeyWithPassphrase(encodedKey, []byte(passphrase))
	}
	if err != nil {
		return nil, newKeyFailure(isEncrypted && (passphrase == "" || errors.Is(err, x509.IncorrectPasswordError)))
	}
	return signer, nil
}

// parseEncryptedPKCS8 reads OpenSSL's default format, which the SSH library does not.
func parseEncryptedPKCS8(encodedKey []byte, passphrase string) (ssh.Signer, error) {
	key, err := pkcs8.ParsePKCS8PrivateKey(encodedKey, []byte(passphrase))
	if err != nil {
		return nil, newKeyFailure(passphrase == "" || strings.Contains(err.Error(), "incorrect password"))
	}
	signer, err := ssh.NewSignerFromKey(key)
	if err != nil {
		return nil, newKeyFailure(false)
	}
	return signer, nil
}

func newKeyFailure(isPassphraseIncorrect bool) error {
	if isPassphraseIncorrect {
		return &contract.Failure{Code: contract.FailurePassphraseIncorrect}
	}
	return &contract.Failure{Code: contract.FailurePrivateKeyInvalid}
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
