//go:build interop

package proxy_test

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

type object = map[string]any

func findProgram(t *testing.T, name string) string {
	t.Helper()
	path, err := exec.LookPath(name)
	require.NoError(t, err, "the interop tests need the program %s", name)
	return path
}

func runProgram(t *testing.T, name string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), findProgram(t, name), arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
	return string(bytes.TrimSpace(output))
}

// startProgram waits until the program listens on port, and ends it with the test.
func startProgram(t *testing.T, port int, name string, arguments ...string) {
	t.Helper()
	var output bytes.Buffer
	command := exec.Command(findProgram(t, name), arguments...)
	command.Stdout, command.Stderr = &output, &output
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		_ = syscall.Kill(-command.Process.Pid, syscall.SIGKILL)
		_ = command.Wait()
		if t.Failed() {
			t.Logf("output of %s:\n%s", name, &output)
		}
	})
	require.Eventually(t, func() bool {
		conn, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		return err == nil && conn.Close() == nil
	}, testTimeout, 10*time.Millisecond, "%s does not listen", name)
}

func writeFile(t *testing.T, name, content string) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func readFile(t *testing.T, path string) string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

func writeJSON(t *testing.T, config object) string {
	content, err := json.Marshal(config)
	require.NoError(t, err)
	return writeFile(t, "config.json", string(content))
}

func writeCertificate(t *testing.T) (chainPath, keyPath string) {
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	return writeFile(t, "chain.pem", certificate.ChainPEM), writeFile(t, "key.pem", certificate.KeyPEM)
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
