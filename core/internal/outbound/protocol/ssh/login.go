package ssh

import (
	"context"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
)

const maxBannerLength = 4096

// keyExchanges adds group 16 and group exchange to the library's defaults.
var keyExchanges = append(ssh.SupportedAlgorithms().KeyExchanges, ssh.InsecureKeyExchangeDH14SHA1)

// login opens authenticated sessions with one server.
type login struct {
	options   Options
	connector *serverconn.Connector
	dial      serverconn.DialFunc
	hostKeys  trustedHostKeys
	gate      outbound.LoginGate
	// getAuthMethods runs once, and not in New, since decrypting a key is slow.
	getAuthMethods func() ([]ssh.AuthMethod, error)
	banner         atomic.Value
}

func newLogin(options Options, connector *serverconn.Connector, dial serverconn.DialFunc) (*login, error) {
	if options.User == "" {
		return nil, serverconn.NewInvalidFieldError("user")
	}
	hostKeys, err := parseHostKeys(options)
	if err != nil {
		return nil, err
	}
	getAuthMethods := sync.OnceValues(func() ([]ssh.AuthMethod, error) { return buildAuthMethods(options) })
	return &login{options: options, connector: connector, dial: dial, hostKeys: hostKeys, getAuthMethods: getAuthMethods}, nil
}

func (login *login) openSession(ctx context.Context) (*session, error) {
	authMethods, err := login.getAuthMethods()
	if err != nil {
		return nil, err
	}
	dialed, err := login.dial(ctx)
	if err != nil {
		return nil, err
	}
	conn := &observedConn{Conn: dialed}
	var client *ssh.Client
	err = login.connector.RunStep(ctx, serverconn.StepHandshake, conn, func() (err error) {
		client, err = login.runHandshake(conn, authMethods)
		return err
	})
	if err != nil {
		conn.Close()
		return nil, err
	}
	login.connector.RecordStep(serverconn.StepTraffic)
	return startSession(login.connector, client, conn), nil
}

func (login *login) runHandshake(conn *observedConn, authMethods []ssh.AuthMethod) (*ssh.Client, error) {
	if login.options.Password != "" {
		authMethods = append(slices.Clip(authMethods), newKeyboardInteractive(login.options.Password))
	}
	isCredentialRefused := false
	clientConn, channels, requests, err := ssh.NewClientConn(conn, "", &ssh.ClientConfig{
		Config:            ssh.Config{KeyExchanges: keyExchanges},
		User:              login.options.User,
		Auth:              authMethods,
		HostKeyCallback:   login.authorizeLogin,
		HostKeyAlgorithms: login.hostKeys.listAlgorithms(),
		BannerCallback:    login.storeBanner,
		AuthCallback: func(attempts *ssh.ClientAuthContext) (ssh.AuthMethod, error) {
			// The first method is "none". A lost connection also counts as a try.
			isCredentialRefused = isCredentialRefused || (len(attempts.TriedMethods) > 1 && !conn.isClosed.Load())
			return nil, nil
		},
	})
	if err != nil && isCredentialRefused {
		return nil, newLoginFailure(contract.FailureLoginRejected)
	}
	if err != nil {
		return nil, classifyHandshakeError(err, conn.getInitialData())
	}
	return ssh.NewClient(clientConn, channels, requests), nil
}

// authorizeLogin is the last step before the credential is sent.
func (login *login) authorizeLogin(hostname string, remote net.Addr, key ssh.PublicKey) error {
	if err := login.hostKeys.verifyHostKey(hostname, remote, key); err != nil || login.gate == nil {
		return err
	}
	return login.gate()
}

func (login *login) storeBanner(banner string) error {
	login.banner.Store(strings.ToValidUTF8(banner[:min(len(banner), maxBannerLength)], ""))
	return nil
}

func (login *login) getBanner() string {
	banner, _ := login.banner.Load().(string)
	return banner
}

func newLoginFailure(code contract.FailureCode) *contract.Failure {
	return &contract.Failure{Code: code, Stage: contract.StageLogin}
}

// SetLoginGate implements outbound.GatedProxy.
func (proxy *proxy) SetLoginGate(gate outbound.LoginGate) {
	proxy.login.gate = gate
}
