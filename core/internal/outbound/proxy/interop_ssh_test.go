//go:build interop

package proxy_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

// accountScript runs inside private mount and PID namespaces, so the machine's
// accounts stay unchanged. Its arguments are the password hash, the authorized
// key and the server's command line.
const accountScript = `set -e
mount -t tmpfs -o mode=755 tmpfs /run
mkdir -p /run/sshd /run/tester/.ssh /run/pam.d
printf '%s\n' root:x:0:0::/:/bin/false sshd:x:900:900::/run/sshd:/bin/false tester:x:901:901::/run/tester:/bin/sh > /run/passwd
echo "tester:$1:::::::" > /run/shadow
echo "$2" > /run/tester/.ssh/authorized_keys
printf '%s\n' 'auth required pam_unix.so nodelay' 'account required pam_permit.so' 'session required pam_permit.so' > /run/pam.d/sshd
for name in passwd shadow pam.d; do mount --bind /run/$name /etc/$name; done
shift 2
exec "$@"`

// sshDaemon returns a command line that serves hostKeyPath on address.
type sshDaemon func(t *testing.T, hostKeyPath, address string) []string

func newOpenSSH(options ...string) sshDaemon {
	return func(t *testing.T, hostKeyPath, address string) []string {
		return append([]string{testserver.FindProgram(t, "sshd"), "-D", "-e", "-f", os.DevNull, "-h", hostKeyPath, "-oPidFile=none", "-oListenAddress=" + address}, options...)
	}
}

func newDropbear(options ...string) sshDaemon {
	return func(t *testing.T, hostKeyPath, address string) []string {
		runProgram(t, "dropbearconvert", "openssh", "dropbear", hostKeyPath, hostKeyPath+".dropbear")
		return append([]string{testserver.FindProgram(t, "dropbear"), "-F", "-E", "-p", address, "-r", hostKeyPath + ".dropbear"}, options...)
	}
}

var sshDaemons = map[string]sshDaemon{"OpenSSH": newOpenSSH(), "Dropbear": newDropbear()}

func generateSSHKey(t *testing.T, passphrase string, arguments ...string) string {
	path := filepath.Join(t.TempDir(), "key")
	runProgram(t, "ssh-keygen", append([]string{"-N", passphrase, "-f", path}, arguments...)...)
	return path
}

func startSSHDaemon(t *testing.T, daemon sshDaemon, authorizedKey string) contract.Server {
	require.Zero(t, os.Geteuid(), "the SSH interop tests need root for a mount namespace")
	server := completeTemplate(t, contract.Server{Protocol: "ssh"})
	hostKeyPath := generateSSHKey(t, "", "-t", "ecdsa")
	server.HostKeys = testserver.ReadFile(t, hostKeyPath+".pub")
	passwordHash := runProgram(t, "openssl", "passwd", "-6", server.Password)
	arguments := []string{"--mount", "--pid", "--kill-child", "sh", "-c", accountScript, "sh", passwordHash, authorizedKey}
	command := daemon(t, hostKeyPath, fmt.Sprintf("%s:%d", server.Host, server.Port))
	testserver.StartProgram(t, server.Port, "unshare", append(arguments, command...)...)
	return server
}

func TestInteropSSHPassword(t *testing.T) {
	t.Parallel()
	runConcurrently(t, sshDaemons, func(t *testing.T, daemon sshDaemon) {
		requireStreamBehaviour(t, startSSHDaemon(t, daemon, ""))
	})
}

func TestInteropSSHWrongPasswordIsLoginRejected(t *testing.T) {
	runConcurrently(t, sshDaemons, func(t *testing.T, daemon sshDaemon) {
		server := startSSHDaemon(t, daemon, "")
		server.Password = "wrong"

		require.Equal(t, contract.FailureLoginRejected, getFailure(t, newProxy(t, server), testTimeout).Code)
	})
}

func TestInteropSSHKeyboardInteractive(t *testing.T) {
	requireConnection(t, startSSHDaemon(t, newOpenSSH("-oUsePAM=yes", "-oPasswordAuthentication=no"), ""))
}

func TestInteropSSHKeysWithPassphrase(t *testing.T) {
	t.Parallel()
	keyArguments := map[string]string{
		"OpenSSH Ed25519": "-t ed25519",
		"OpenSSH ECDSA":   "-t ecdsa",
		"OpenSSH RSA":     "-t rsa -b 2048",
		"PEM ECDSA":       "-t ecdsa -m PEM",
		"PKCS8 RSA":       "-t rsa -b 2048 -m PKCS8",
		"PEM RSA":         "-t rsa -b 2048 -m PEM",
	}
	runConcurrently(t, keyArguments, func(t *testing.T, arguments string) {
		keyPath := generateSSHKey(t, "pass phrase", strings.Fields(arguments)...)
		runConcurrently(t, sshDaemons, func(t *testing.T, daemon sshDaemon) {
			server := startSSHDaemon(t, daemon, testserver.ReadFile(t, keyPath+".pub"))
			server.Password, server.PrivateKey, server.PrivateKeyPassphrase = "", testserver.ReadFile(t, keyPath), "pass phrase"

			requireConnection(t, server)
		})
	})
}

func TestInteropSSHForwardingDisabled(t *testing.T) {
	daemons := map[string]sshDaemon{"OpenSSH": newOpenSSH("-oAllowTcpForwarding=no"), "Dropbear": newDropbear("-j")}
	runConcurrently(t, daemons, func(t *testing.T, daemon sshDaemon) {
		require.Equal(t, contract.FailureForwardingDisabled, getFailure(t, newProxy(t, startSSHDaemon(t, daemon, "")), testTimeout).Code)
	})
}

func TestInteropSSHPreferredSecondHostKeyIsNoChange(t *testing.T) {
	requireConnection(t, startSSHDaemon(t, newOpenSSH("-h", generateSSHKey(t, "", "-t", "ed25519")), ""))
}

func TestInteropSSHFingerprintMatchesSSHKeygen(t *testing.T) {
	hostKeyPath := generateSSHKey(t, "", "-t", "ed25519")
	server := startSSHDaemon(t, newOpenSSH("-h", hostKeyPath), "")
	server.HostKeys = ""

	failure := getFailure(t, newProxy(t, server), testTimeout)

	require.Equal(t, strings.Fields(runProgram(t, "ssh-keygen", "-l", "-f", hostKeyPath))[1], failure.Fingerprint.Observed)
}
