package testserver

import (
	"bytes"
	"cmp"
	"crypto/ed25519"
	"crypto/rand"
	"errors"
	"io"
	"net"
	"net/netip"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
)

// SSHOptions configures the SSH server. The zero value accepts a password.
type SSHOptions struct {
	Banner                  string
	AuthorizedKey           ssh.PublicKey
	UsesKeyboardInteractive bool
	IsForwardingDisabled    bool
	// OnCredential is called for each password, answer or key that a client sends.
	OnCredential func()
	// OnChannel is called for each flow, with the client address of its login.
	OnChannel func(clientAddress string)
}

func startSSH(t testing.TB, server *contract.Server, settings options) {
	server.User, server.Password = cmp.Or(server.User, "tester"), cmp.Or(server.Password, rand.Text())
	// The default port could belong to another program on this machine.
	server.UDPGWPort = cmp.Or(server.UDPGWPort, GetFreePort(t))
	hostKey, err := ssh.NewSignerFromKey(ed25519.NewKeyFromSeed(GenerateBytes(ed25519.SeedSize)))
	require.NoError(t, err)
	server.ConfirmedHostKey = strings.TrimSpace(string(ssh.MarshalAuthorizedKey(hostKey.PublicKey())))
	config := buildSSHConfig(*server, settings.ssh)
	config.AddHostKey(hostKey)

	handle := func(conn net.Conn) { serveSSH(conn, config, settings) }
	if server.Security == "tls" {
		handle = addTLS(*settings.certificate, handle)
	}
	server.Port = int(serveTCP(settings.ctx, t, handle).Port())
}

func buildSSHConfig(server contract.Server, options SSHOptions) *ssh.ServerConfig {
	checkCredential := func(client ssh.ConnMetadata, isValid bool) (*ssh.Permissions, error) {
		if options.OnCredential != nil {
			options.OnCredential()
		}
		if !isValid || client.User() != server.User {
			return nil, errors.New("credential is invalid")
		}
		return &ssh.Permissions{}, nil
	}
	config := &ssh.ServerConfig{BannerCallback: func(ssh.ConnMetadata) string { return options.Banner }}
	switch {
	case options.AuthorizedKey != nil:
		config.PublicKeyCallback = func(client ssh.ConnMetadata, key ssh.PublicKey) (*ssh.Permissions, error) {
			return checkCredential(client, bytes.Equal(key.Marshal(), options.AuthorizedKey.Marshal()))
		}
	case options.UsesKeyboardInteractive:
		config.KeyboardInteractiveCallback = func(client ssh.ConnMetadata, ask ssh.KeyboardInteractiveChallenge) (*ssh.Permissions, error) {
			answers, err := ask("", "", []string{"Password: "}, []bool{false})
			return checkCredential(client, err == nil && answers[0] == server.Password)
		}
	default:
		config.PasswordCallback = func(client ssh.ConnMetadata, password []byte) (*ssh.Permissions, error) {
			return checkCredential(client, string(password) == server.Password)
		}
	}
	return config
}

func serveSSH(conn net.Conn, config *ssh.ServerConfig, settings options) {
	_, channels, requests, err := ssh.NewServerConn(conn, config)
	if err != nil {
		return
	}
	go ssh.DiscardRequests(requests)
	for request := range channels {
		if settings.ssh.OnChannel != nil {
			settings.ssh.OnChannel(conn.RemoteAddr().String())
		}
		if settings.ssh.IsForwardingDisabled {
			_ = request.Reject(ssh.Prohibited, "forwarding is disabled")
		} else {
			go forwardChannel(request, settings.redirect)
		}
	}
}

func forwardChannel(request ssh.NewChannel, redirect netip.AddrPort) {
	destination, err := dialChannelTarget(request, redirect)
	if err != nil {
		_ = request.Reject(ssh.ConnectionFailed, "connection failed")
		return
	}
	defer destination.Close()
	channel, requests, err := request.Accept()
	if err != nil {
		return
	}
	defer channel.Close()
	// The download ends with the destination's data or with the client's channel.
	downloadDone := make(chan struct{}, 2)
	go func() {
		ssh.DiscardRequests(requests)
		downloadDone <- struct{}{}
	}()
	go func() {
		_, _ = io.Copy(channel, destination)
		_ = channel.CloseWrite()
		downloadDone <- struct{}{}
	}()
	_, _ = io.Copy(destination, channel)
	_ = destination.(*net.TCPConn).CloseWrite()
	<-downloadDone
}

func dialChannelTarget(request ssh.NewChannel, redirect netip.AddrPort) (net.Conn, error) {
	var target struct {
		Host string
		Port uint32
		Rest []byte `ssh:"rest"`
	}
	if err := ssh.Unmarshal(request.ExtraData(), &target); err != nil {
		return nil, err
	}
	if redirect.IsValid() {
		target.Host, target.Port = redirect.Addr().String(), cmp.Or(uint32(redirect.Port()), target.Port)
	}
	if target.Host != "localhost" && !net.ParseIP(target.Host).IsLoopback() {
		return nil, errors.New("destination must be on loopback")
	}
	return net.Dial("tcp", net.JoinHostPort(target.Host, strconv.Itoa(int(target.Port))))
}
