package testserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const programStartTimeout = time.Minute

// FindProgram returns the path of the installed program name.
func FindProgram(t testing.TB, name string) string {
	t.Helper()
	path, err := exec.LookPath(name)
	require.NoError(t, err, "the interop tests need the program %s", name)
	return path
}

// StartProgram waits until the program listens on port, and ends it with the test.
func StartProgram(t testing.TB, port int, name string, arguments ...string) {
	t.Helper()
	spawnProgram(t, name, arguments...)
	require.Eventually(t, func() bool {
		conn, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		return err == nil && conn.Close() == nil
	}, programStartTimeout, 10*time.Millisecond, "%s does not listen", name)
}

// startUDPProgram is StartProgram for a program that binds only a UDP port.
func startUDPProgram(t testing.TB, port int, name string, arguments ...string) {
	t.Helper()
	spawnProgram(t, name, arguments...)
	isBound := func() bool {
		return strings.Contains(ReadFile(t, "/proc/net/udp"), fmt.Sprintf(":%04X 00000000:0000", port))
	}
	require.Eventually(t, isBound, programStartTimeout, 10*time.Millisecond, "%s does not listen", name)
}

// spawnProgram ends the program with the test.
func spawnProgram(t testing.TB, name string, arguments ...string) {
	t.Helper()
	var output bytes.Buffer
	command := exec.Command(FindProgram(t, name), arguments...)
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
}

// WriteFile returns the path of a new temporary file with content.
func WriteFile(t testing.TB, name, content string) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// ReadFile returns the content of path.
func ReadFile(t testing.TB, path string) string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

// WriteJSON is WriteFile for the JSON form of config.
func WriteJSON(t testing.TB, config any) string {
	content, err := json.Marshal(config)
	require.NoError(t, err)
	return WriteFile(t, "config.json", string(content))
}
