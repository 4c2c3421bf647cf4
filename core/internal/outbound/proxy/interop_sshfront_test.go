//go:build interop

package proxy_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

type startFrontFunc func(t *testing.T, server contract.Server) contract.Server

var sshFronts = map[string]startFrontFunc{"websockify": startWebsockify, "tinyproxy": startTinyproxy}

func startWebsockify(t *testing.T, server contract.Server) contract.Server {
	target := fmt.Sprintf("%s:%d", server.Host, server.Port)
	server.Network, server.Port = "ws", testserver.GetFreePort(t)
	testserver.StartProgram(t, server.Port, "websockify", fmt.Sprintf("%s:%d", server.Host, server.Port), target)
	return server
}

func startTinyproxy(t *testing.T, server contract.Server) contract.Server {
	server.Network, server.HTTPProxyHost, server.HTTPProxyPort = "httpconnect", "127.0.0.1", testserver.GetFreePort(t)
	server.HTTPProxyUser, server.HTTPProxyPassword = "proxyuser", "proxypassword"
	config := fmt.Sprintf("Listen 127.0.0.1\nPort %d\nConnectPort %d\nBasicAuth proxyuser proxypassword\n", server.HTTPProxyPort, server.Port)
	testserver.StartProgram(t, server.HTTPProxyPort, "tinyproxy", "-d", "-c", testserver.WriteFile(t, "tinyproxy.conf", config))
	return server
}

// startTLSFront terminates TLS with socat in front of the first hop of server.
func startTLSFront(t *testing.T, server contract.Server) contract.Server {
	port := &server.Port
	if server.Network == "httpconnect" {
		port = &server.HTTPProxyPort
	}
	target := fmt.Sprintf("TCP:127.0.0.1:%d", *port)
	*port, server.Security = testserver.GetFreePort(t), "tls"
	chainPath, keyPath := writeCertificate(t)
	testserver.StartProgram(t, *port, "socat", fmt.Sprintf("OPENSSL-LISTEN:%d,bind=127.0.0.1,fork,verify=0,cert=%s,key=%s", *port, chainPath, keyPath), target)
	return server
}

func TestInteropSSHBehindAFrontWithAndWithoutTLS(t *testing.T) {
	t.Parallel()
	runConcurrently(t, sshFronts, func(t *testing.T, startFront startFrontFunc) {
		server := startFront(t, startSSHDaemon(t, newOpenSSH(), ""))

		requireTCP(t, newProxy(t, server))
		requireTCP(t, newProxy(t, startTLSFront(t, server)))
	})
}

func TestInteropHTTPProxyRefusalHasItsStatus(t *testing.T) {
	server := startTinyproxy(t, completeTemplate(t, contract.Server{Protocol: "ssh"}))
	changes := map[int]func(*contract.Server){
		http.StatusProxyAuthRequired: func(server *contract.Server) { server.HTTPProxyUser = "" },
		http.StatusUnauthorized:      func(server *contract.Server) { server.HTTPProxyPassword = "wrong" },
		http.StatusForbidden:         func(server *contract.Server) { server.Port = server.HTTPProxyPort },
	}
	for status, change := range changes {
		changed := server
		change(&changed)

		require.Equal(t, status, getFailure(t, newProxy(t, changed), testTimeout).HTTPStatus)
	}
}

func TestInteropSSHBehindAFrontBehavesAsOnTheDirectPath(t *testing.T) {
	t.Parallel()
	runConcurrently(t, sshFronts, func(t *testing.T, startFront startFrontFunc) {
		newDialer := func(t *testing.T) outbound.Dialer {
			return newProxy(t, startFront(t, testserver.Start(t, streamTemplates["SSH"])))
		}

		requireDirectPathBehaviour(t, differentialPath{newDialer: newDialer, differences: differentialPaths["SSH"].differences})
	})
}
