//go:build interop

package proxy_test

import (
	"bytes"
	"crypto/rand"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

type object = map[string]any

func runProgram(t *testing.T, name string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), testserver.FindProgram(t, name), arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
	return string(bytes.TrimSpace(output))
}

func writeCertificate(t *testing.T) (chainPath, keyPath string) {
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	return testserver.WriteFile(t, "chain.pem", certificate.ChainPEM), testserver.WriteFile(t, "key.pem", certificate.KeyPEM)
}

func completeTemplate(t *testing.T, server contract.Server) contract.Server {
	server.Host, server.Port, server.SNI = "127.0.0.1", testserver.GetFreePort(t), testserver.ServerName
	server.User, server.Password, server.UUID = "tester", rand.Text(), "8f6c2f0e-3b1a-4c55-9d7e-0a1b2c3d4e5f"
	return server
}

func requireStreamBehaviour(t *testing.T, server contract.Server) {
	client := newProxy(t, server)
	client.EnablePreconnect()
	checks := map[string]func(t *testing.T, dialer outbound.Dialer){
		"echo":              requireTCP,
		"upload then close": requireWholeUploadAfterClose,
		"half-close":        requireLateReplyAfterHalfClose,
	}
	runConcurrently(t, checks, func(t *testing.T, check func(t *testing.T, dialer outbound.Dialer)) { check(t, client) })
}
