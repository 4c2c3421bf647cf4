package proxy_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

// newHTTPFront answers one HTTP request with response, and then relays raw bytes to port.
func newHTTPFront(port int, response string) func(conn net.Conn) {
	return func(client net.Conn) {
		reader := bufio.NewReader(client)
		if _, err := http.ReadRequest(reader); err != nil {
			return
		}
		upstream, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		if err != nil {
			return
		}
		defer upstream.Close()
		go func() { _, _ = io.Copy(client, io.MultiReader(strings.NewReader(response), upstream)) }()
		_, _ = io.Copy(upstream, reader)
	}
}

// captureHTTPRequest returns the request that a client of template sends first.
func captureHTTPRequest(t *testing.T, template contract.Server) *http.Request {
	requests := make(chan *http.Request, 1)
	server := replaceServer(t, template, func(conn net.Conn) {
		request, _ := http.ReadRequest(bufio.NewReader(conn))
		requests <- request
	})
	server.HTTPProxyHost, server.HTTPProxyPort = server.Host, server.Port
	_ = getFailure(t, newProxy(t, server), testTimeout)
	return <-requests
}

func TestSSHRunsAfterABareHTTPUpgrade(t *testing.T) {
	// The scripts that providers run announce a body, and send raw bytes.
	const response = "HTTP/1.1 101 <b>Switching Protocols</b>\r\nContent-Length: 104857600000\r\n\r\n"
	plain := testserver.Start(t, contract.Server{Protocol: "ssh", Network: "httpupgrade", SNI: testserver.ServerName})
	secured, front := plain, newHTTPFront(plain.Port, response)
	plain.Port = int(testserver.StartTCP(t, front).Port())
	secured.Security, secured.Port = "tls", int(testserver.StartTLS(t, testserver.CreateCertificate(t, testserver.CertificateOptions{}), front).Port())

	requireTCP(t, newProxy(t, plain))
	requireTCP(t, newProxy(t, secured))
}

func TestHTTPProxyResolvesTheNameOfTheServer(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "ssh", Network: "httpconnect", HTTPProxyHost: "127.0.0.1"})
	server.HTTPProxyPort = int(testserver.StartTCP(t, newHTTPFront(server.Port, "HTTP/1.0 200 OK\r\n\r\n")).Port())
	server.Host = "internal.example.test"

	requireEcho(t, dialStream(t, newProxy(t, server), testserver.StartTCPEcho(t)), 100)
}

func TestCustomHeadersReplaceTheDefaults(t *testing.T) {
	for _, network := range []string{"ws", "httpupgrade", "httpconnect"} {
		request := captureHTTPRequest(t, contract.Server{Protocol: "ssh", Network: network, Headers: "x-token: a: b\r\n\r\naccept-language:fa\nUser-Agent: custom/1"})

		require.Equal(t, []string{"a: b"}, request.Header["X-Token"], network)
		require.Equal(t, []string{"fa"}, request.Header["Accept-Language"], network)
		require.Equal(t, []string{"custom/1"}, request.Header["User-Agent"], network)
	}
}

func TestUpgradeKeepsTheUserAgentOfABrowserBesideCustomHeaders(t *testing.T) {
	request := captureHTTPRequest(t, contract.Server{Protocol: "vless", Network: "ws", Headers: "X-Token: secret"})

	require.Contains(t, request.UserAgent(), "Chrome/")
}

func TestHeaderThatWouldChangeTheRequestIsInvalid(t *testing.T) {
	for _, headers := range []string{"GET / HTTP/1.1", "Bad Name: value", "X-Token: a\rb", "Content-Length: 5", "host: other.example.test"} {
		server := contract.Server{Protocol: "trojan", Host: "vpn.example.test", Port: 443, Password: "secret", Network: "ws", Headers: headers}

		require.Equal(t, "headers", getConfigurationFailure(t, server).Feature, headers)
	}
}
