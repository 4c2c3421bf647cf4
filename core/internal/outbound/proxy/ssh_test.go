package proxy_test

import (
	"context"
	"crypto"
	"crypto/ecdsa"
	"crypto/ed25519"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/youmark/pkcs8"
	"golang.org/x/crypto/ssh"
	"golang.org/x/sync/semaphore"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

func startSSH(t *testing.T, options testserver.SSHOptions) contract.Server {
	return testserver.Start(t, contract.Server{Protocol: "ssh"}, testserver.WithSSH(options))
}

func generateEd25519Key() crypto.Signer {
	return ed25519.NewKeyFromSeed(testserver.GenerateBytes(ed25519.SeedSize))
}

// startSSHWithKey returns a server that has key in OpenSSH format and no password.
func startSSHWithKey(t *testing.T, key crypto.Signer, options testserver.SSHOptions) contract.Server {
	var err error
	options.AuthorizedKey, err = ssh.NewPublicKey(key.Public())
	require.NoError(t, err)
	block, err := ssh.MarshalPrivateKey(key, "")
	require.NoError(t, err)
	server := startSSH(t, options)
	server.Password, server.PrivateKey = "", string(pem.EncodeToMemory(block))
	return server
}

func TestSSHAnswersKeyboardInteractivePromptWithPassword(t *testing.T) {
	requireConnection(t, startSSH(t, testserver.SSHOptions{UsesKeyboardInteractive: true}))
}

func TestSSHWrongKeyboardInteractiveAnswerIsLoginRejected(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{UsesKeyboardInteractive: true})
	server.Password = "wrong"

	require.Equal(t, contract.FailureLoginRejected, getFailure(t, newProxy(t, server), testTimeout).Code)
}

func TestSSHLogsInWithEachKeyTypeInPKCS8(t *testing.T) {
	ecdsaKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	rsaKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	keys := map[string]crypto.Signer{"Ed25519": generateEd25519Key(), "ECDSA": ecdsaKey, "RSA": rsaKey}
	runConcurrently(t, keys, func(t *testing.T, key crypto.Signer) {
		encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
		require.NoError(t, err)
		server := startSSHWithKey(t, key, testserver.SSHOptions{})
		server.PrivateKey = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))

		requireConnection(t, server)
	})
}

func TestSSHAcceptsIndentedKeyWithCRLF(t *testing.T) {
	server := startSSHWithKey(t, generateEd25519Key(), testserver.SSHOptions{})
	server.PrivateKey = "\uFEFF  " + strings.ReplaceAll(server.PrivateKey, "\n", "\r\n  ")

	requireConnection(t, server)
}

func TestSSHIgnoresPassphraseOfUnencryptedKey(t *testing.T) {
	server := startSSHWithKey(t, generateEd25519Key(), testserver.SSHOptions{})
	server.PrivateKeyPassphrase = "unused"

	requireConnection(t, server)
}

func TestSSHWrongOrMissingPassphraseIsPassphraseIncorrect(t *testing.T) {
	block, err := ssh.MarshalPrivateKeyWithPassphrase(generateEd25519Key(), "", []byte("right"))
	require.NoError(t, err)
	encryptedKey, err := pkcs8.MarshalPrivateKey(generateEd25519Key(), []byte("right"), nil)
	require.NoError(t, err)
	server := startSSH(t, testserver.SSHOptions{})
	for _, format := range []*pem.Block{block, {Type: "ENCRYPTED PRIVATE KEY", Bytes: encryptedKey}} {
		server.PrivateKey = string(pem.EncodeToMemory(format))
		for _, server.PrivateKeyPassphrase = range []string{"", "wrong"} {
			require.Equal(t, contract.FailurePassphraseIncorrect, getFailure(t, newProxy(t, server), testTimeout).Code, format.Type)
		}
	}
}

func TestSSHPublicKeyAsPrivateKeyIsPrivateKeyInvalid(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{})
	server.PrivateKey = server.ConfirmedHostKey

	require.Equal(t, contract.FailurePrivateKeyInvalid, getFailure(t, newProxy(t, server), testTimeout).Code)
}

func TestSSHBannerIsAvailableAfterLogin(t *testing.T) {
	client := newProxy(t, startSSH(t, testserver.SSHOptions{Banner: "No torrents\n"}))

	require.NoError(t, client.Connect(t.Context()))

	require.Equal(t, "No torrents\n", client.GetBanner())
}

func TestSSHUnknownHostKeyAsksForConfirmation(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{OnCredential: func() { t.Error("server received a credential") }})
	hostKey := server.ConfirmedHostKey
	server.ConfirmedHostKey = ""

	failure := getFailure(t, newProxy(t, server), testTimeout)

	require.Equal(t, contract.FailureFingerprintUnconfirmed, failure.Code)
	require.Equal(t, hostKey, failure.Fingerprint.Pin)
}

func TestSSHChangedHostKeyReportsBothFingerprints(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{OnCredential: func() { t.Error("server received a credential") }})
	previousKey, err := ssh.NewPublicKey(generateEd25519Key().Public())
	require.NoError(t, err)
	server.ConfirmedHostKey = string(ssh.MarshalAuthorizedKey(previousKey))

	failure := getFailure(t, newProxy(t, server), testTimeout)

	require.Equal(t, contract.FailureFingerprintChanged, failure.Code)
	require.Equal(t, ssh.FingerprintSHA256(previousKey), failure.Fingerprint.Expected)
	require.NotEqual(t, failure.Fingerprint.Expected, failure.Fingerprint.Observed)
}

func TestSSHTrustsHostKeysOfLink(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{})
	server.HostKeys = startSSH(t, testserver.SSHOptions{}).ConfirmedHostKey + "\n" + server.ConfirmedHostKey
	server.ConfirmedHostKey = ""

	requireConnection(t, server)
}

func TestSSHDoesNotRepeatRejectedLogin(t *testing.T) {
	var credentialCount atomic.Int32
	server := startSSH(t, testserver.SSHOptions{OnCredential: func() { credentialCount.Add(1) }})
	server.Password = "wrong"
	client := newProxy(t, server)

	require.Error(t, client.Connect(t.Context()))
	require.Error(t, client.Connect(t.Context()))

	require.EqualValues(t, 1, credentialCount.Load())
}

func TestSSHProhibitedChannelIsForwardingDisabled(t *testing.T) {
	server := startSSH(t, testserver.SSHOptions{IsForwardingDisabled: true})

	require.Equal(t, newFailure(contract.FailureForwardingDisabled, contract.StageTraffic), getFailure(t, newProxy(t, server), testTimeout))
}

func TestSSHKeyLoginSpreadsFlowsOverFourLogins(t *testing.T) {
	clientAddresses := make(chan string, 1)
	options := testserver.SSHOptions{OnChannel: func(clientAddress string) { clientAddresses <- clientAddress }}
	client, destination := newProxy(t, startSSHWithKey(t, generateEd25519Key(), options)), testserver.StartTCPEcho(t)
	client.EnablePreconnect()

	logins := map[string]bool{}
	require.Eventually(t, func() bool {
		dialStream(t, client, destination)
		logins[<-clientAddresses] = true
		return len(logins) == 4
	}, testTimeout, 20*time.Millisecond)
}

func TestSSHUsesOneLoginWithoutPool(t *testing.T) {
	keyServer := startSSHWithKey(t, generateEd25519Key(), testserver.SSHOptions{})
	keyServer.ConnectionPool = "off"
	servers := map[string]contract.Server{"password by default": startSSH(t, testserver.SSHOptions{}), "key with the pool off": keyServer}
	runConcurrently(t, servers, func(t *testing.T, server contract.Server) {
		relay := startRelay(t, server)
		client := newProxy(t, relay.server)
		client.EnablePreconnect()

		requireTCP(t, client)

		require.EqualValues(t, 1, relay.connectionCount.Load())
	})
}

func TestSSHLogsInOnceALoginIsFree(t *testing.T) {
	client, logins := newProxy(t, startSSH(t, testserver.SSHOptions{})), semaphore.NewWeighted(1)
	require.True(t, logins.TryAcquire(1))
	releaseLogin := sync.OnceFunc(func() { logins.Release(1) })
	permit := outbound.NewLoginPermit(t.Context(), logins)
	permit.ApplyTo(client)

	var successes []bool
	permit.RunAttempt(t.Context(), func() {
		successes = append(successes, client.Connect(t.Context()) == nil)
		releaseLogin()
	})

	require.Equal(t, []bool{false, true}, successes)
}

func TestSSHSendsNoCredentialWhenItsLoginGateFails(t *testing.T) {
	var credentialCount atomic.Int64
	client := newProxy(t, startSSH(t, testserver.SSHOptions{OnCredential: func() { credentialCount.Add(1) }}))
	client.(outbound.GatedProxy).SetLoginGate(func() error { return context.DeadlineExceeded })

	require.Error(t, client.Connect(t.Context()))

	require.Zero(t, credentialCount.Load())
}
