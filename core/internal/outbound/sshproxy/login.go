package sshproxy

import (
	"context"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

const maxBannerLength = 4096

// login opens authenticated sessions with one server.
type login struct {
	server    contract.Server
	connector *transport.Connector
	dial      DialFunc
	hostKeys  trustedHostKeys
	// getAuthMethods runs once, and not in New, since decrypting a key is slow.
	getAuthMethods func() ([]ssh.AuthMethod, error)
	banner         atomic.Value
}

func newLogin(server contract.Server, connector *transport.Connector, dial DialFunc) (*login, error) {
	if server.User == "" {
		return nil, transport.NewInvalidFieldError("user")
	}
	hostKeys, err := parseHostKeys(server)
	if err != nil {
		return nil, err
	}
	getAuthMethods := sync.OnceValues(func() ([]ssh.AuthMethod, error) { return buildAuthMethods(server) })
	return &login{server: server, connector: connector, dial: dial, hostKeys: hostKeys, getAuthMethods: getAuthMethods}, nil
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
	err = login.connector.RunStep(ctx, transport.StepHandshake, conn, func() (err error) {
		client, err = login.runHandshake(conn, authMethods)
		return err
	})
	if err != nil {
		conn.Close()
		return nil, err
	}
	login.connector.RecordStep(transport.StepTraffic)
	return startSession(login.connector, client, conn), nil
}

func (login *login) runHandshake(conn *observedConn, authMethods []ssh.AuthMethod) (*ssh.Client, error) {
	if login.server.Password != "" {
		authMethods = append(slices.Clip(authMethods), newKeyboardInteractive(login.server.Password))
	}
	isCredentialRefused := false
	clientConn, channels, requests, err := ssh.NewClientConn(conn, "", &ssh.ClientConfig{
		User:              login.server.User,
		Auth:              authMethods,
		HostKeyCallback:   login.hostKeys.verifyHostKey,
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
		return nil, classifyHandshakeError(err, conn)
	}
	return ssh.NewClient(clientConn, channels, requests), nil
}

func classifyHandshakeError(err error, conn *observedConn) error {
	// The library has no error types for a server that accepts none of our
	// methods, or that disconnects after a refusal.
	text := strings.ToLower(err.Error())
	if strings.Contains(text, "unable to authenticate") || strings.Contains(text, "too many authentication") {
		return newLoginFailure(contract.FailureLoginRejected)
	}
	if conn.isOtherProtocol.Load() && transport.GetFailureCode(err) == "" {
		return newLoginFailure(contract.FailureProtocolMismatch)
	}
	return err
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
