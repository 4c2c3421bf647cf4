package proxy_test

import (
	"bytes"
	"context"
	"io"
	"math/rand/v2"
	"net"
	"net/netip"
	"os"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func newFailure(code contract.FailureCode, stage contract.Stage) *contract.Failure {
	return &contract.Failure{Code: code, Stage: stage}
}

// replaceServer points a valid configuration at a TCP server that runs handle.
func replaceServer(t *testing.T, template contract.Server, handle func(conn net.Conn)) contract.Server {
	server := testserver.Start(t, template)
	server.Port = int(testserver.StartTCP(t, handle).Port())
	return server
}

func respondWith(response []byte) func(conn net.Conn) {
	return func(conn net.Conn) {
		_, _ = conn.Read(make([]byte, 4096))
		_, _ = conn.Write(response)
		_ = conn.(*net.TCPConn).CloseWrite()
		_, _ = io.Copy(io.Discard, conn)
	}
}

func TestUnknownNameIsNameNotFound(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		server := testserver.Start(t, template)
		server.Host = "missing.example.test"

		require.Equal(t, newFailure(contract.FailureNameNotFound, contract.StageName), getFailure(t, newProxy(t, server), testTimeout))
	})
}

func TestClosedPortIsPortRefused(t *testing.T) {
	for name, template := range streamTemplates {
		t.Run(name, func(t *testing.T) {
			if name == "Hysteria2" && runtime.GOOS != "linux" {
				t.Skip("ICMP errors on an unconnected socket need Linux")
			}
			server := testserver.Start(t, template)
			server.Port = testserver.GetFreePort(t)

			require.Equal(t, newFailure(contract.FailurePortRefused, contract.StagePort), getFailure(t, newProxy(t, server), testTimeout))
		})
	}
}

func TestStallingServerIsBlamedAtItsStage(t *testing.T) {
	t.Parallel()
	type stallCase struct {
		template contract.Server
		code     contract.FailureCode
		stage    contract.Stage
	}
	cases := map[string]stallCase{
		"Trojan":          {streamTemplates["Trojan"], contract.FailureTimeout, contract.StageTLS},
		"XHTTP stream-up": {streamTemplates["XHTTP stream-up"], contract.FailureTimeout, contract.StageTLS},
		"VMess WebSocket": {streamTemplates["VMess WebSocket"], contract.FailureTimeout, contract.StageLogin},
		"SSH":             {streamTemplates["SSH"], contract.FailureTimeout, contract.StageLogin},
		"Shadowsocks":     {streamTemplates["Shadowsocks"], contract.FailureNoResponse, contract.StageLogin},
		"gRPC":            {streamTemplates["gRPC"], contract.FailureNoResponse, contract.StageLogin},
	}
	runConcurrently(t, cases, func(t *testing.T, expected stallCase) {
		server := replaceServer(t, expected.template, func(conn net.Conn) { _, _ = io.Copy(io.Discard, conn) })

		require.Equal(t, newFailure(expected.code, expected.stage), getFailure(t, newProxy(t, server), 3*stallTimeout))
	})
}

func TestQUICServerThatSendsGarbageIsPortTimeout(t *testing.T) {
	t.Parallel()
	garbage := testserver.StartUDP(t, func([]byte, netip.AddrPort) []byte { return []byte("not a QUIC packet") })
	server := contract.Server{Protocol: "hysteria2", Host: "127.0.0.1", Port: int(garbage.Port())}

	require.Equal(t, newFailure(contract.FailureTimeout, contract.StagePort), getFailure(t, newProxy(t, server), stallTimeout))
}

func TestResetAfterClientHelloIsHandshakeReset(t *testing.T) {
	for _, security := range []string{"tls", "reality"} {
		server := replaceServer(t, contract.Server{Protocol: "vless", Security: security}, func(conn net.Conn) {
			_, _ = conn.Read(make([]byte, 1))
			_ = conn.(*net.TCPConn).SetLinger(0)
		})

		require.Equal(t, newFailure(contract.FailureHandshakeReset, contract.StageTLS), getFailure(t, newProxy(t, server), testTimeout), security)
	}
}

func TestOtherProtocolOnPortIsProtocolMismatch(t *testing.T) {
	responses := map[string]string{
		"Trojan":          "HTTP/1.1 400 Bad Request\r\n\r\n",
		"SSH":             "HTTP/1.1 400 Bad Request\r\n\r\n",
		"gRPC":            "HTTP/1.1 400 Bad Request\r\n\r\n",
		"VMess WebSocket": "SSH-2.0-OpenSSH_9.2\r\n",
		"HTTPUpgrade":     "SSH-2.0-OpenSSH_9.2\r\n",
	}
	for name, response := range responses {
		t.Run(name, func(t *testing.T) {
			server := replaceServer(t, streamTemplates[name], respondWith([]byte(response)))

			require.Equal(t, contract.FailureProtocolMismatch, getFailure(t, newProxy(t, server), testTimeout).Code)
		})
	}
}

func TestWrongPathIsHTTPStatus404(t *testing.T) {
	for _, name := range []string{"VMess WebSocket", "WebSocket early data", "gRPC", "XHTTP packet-up", "XHTTP stream-up"} {
		t.Run(name, func(t *testing.T) {
			template := streamTemplates[name]
			query := template.Path
			template.Path = "/right" + query
			server := testserver.Start(t, template)
			server.Path, server.ServiceName = "/wrong"+query, "wrong"

			expected := &contract.Failure{Code: contract.FailureHTTPStatus, Stage: contract.StageLogin, HTTPStatus: 404}
			require.Equal(t, expected, getFailure(t, newProxy(t, server), testTimeout))
		})
	}
}

func TestCDNErrorIsReportedWithItsStatus(t *testing.T) {
	for _, name := range []string{"VMess WebSocket", "HTTPUpgrade", "XHTTP packet-up"} {
		server := replaceServer(t, streamTemplates[name], respondWith([]byte("HTTP/1.1 521 Web Server Is Down\r\nContent-Length: 0\r\nConnection: close\r\n\r\n")))

		require.Equal(t, 521, getFailure(t, newProxy(t, server), testTimeout).HTTPStatus, name)
	}
}

func TestWrongRealitySettingIsRealityRejected(t *testing.T) {
	otherServer := testserver.Start(t, optionTemplates["REALITY with ML-DSA"])
	changes := map[string]func(server *contract.Server){
		"public key": func(server *contract.Server) { server.PublicKey = otherServer.PublicKey },
		"short ID":   func(server *contract.Server) { server.ShortID = "ffff" },
		"ML-DSA key": func(server *contract.Server) { server.MLDSA65VerifyKey = otherServer.MLDSA65VerifyKey },
	}
	runConcurrently(t, changes, func(t *testing.T, change func(server *contract.Server)) {
		server := testserver.Start(t, optionTemplates["REALITY with ML-DSA"])
		change(&server)

		require.Equal(t, newFailure(contract.FailureRealityRejected, contract.StageTLS), getFailure(t, newProxy(t, server), testTimeout))
	})
}

func TestWrongCredentialWithoutRefusalIsNoResponse(t *testing.T) {
	t.Parallel()
	runConcurrently(t, getTemplatesExcept("Hysteria2", "SSH"), func(t *testing.T, template contract.Server) {
		server := testserver.Start(t, template)
		server.UUID, server.Password = "wrong-id", "AAAAAAAAAAAAAAAAAAAAAA=="

		require.Equal(t, newFailure(contract.FailureNoResponse, contract.StageLogin), getFailure(t, newProxy(t, server), 3*stallTimeout))
	})
}

func TestRefusedCredentialIsLoginRejected(t *testing.T) {
	for _, protocol := range []string{"ssh", "hysteria2"} {
		server := testserver.Start(t, contract.Server{Protocol: protocol})
		server.Password = "wrong"

		require.Equal(t, newFailure(contract.FailureLoginRejected, contract.StageLogin), getFailure(t, newProxy(t, server), testTimeout), protocol)
	}
}

func TestUnreachableDestinationAfterLoginIsServerOffline(t *testing.T) {
	for _, protocol := range []string{"ssh", "hysteria2"} {
		closedPort := netip.AddrPortFrom(netip.MustParseAddr("127.0.0.1"), uint16(testserver.GetFreePort(t)))
		server := testserver.Start(t, contract.Server{Protocol: protocol}, testserver.RedirectTo(closedPort))

		require.Equal(t, newFailure(contract.FailureServerOffline, contract.StageTraffic), getFailure(t, newProxy(t, server), testTimeout), protocol)
	}
}

func TestGarbageFromServerEndsFlowBeforeTimeout(t *testing.T) {
	templates := getTemplatesExcept("Hysteria2")
	for _, name := range []string{"HTTP header", "VLESS encryption xorpub", "Vision over REALITY"} {
		templates[name] = optionTemplates[name]
	}
	templates["obfs-local"] = contract.Server{Protocol: "shadowsocks", Plugin: "obfs-local", PluginOptions: "obfs=tls"}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		server := testserver.Start(t, template)
		generator := rand.NewChaCha8([32]byte{})
		for _, size := range []int{0, 1, 17, 300, 70_000} {
			garbage := make([]byte, size)
			_, _ = generator.Read(garbage)
			server.Port = int(testserver.StartTCP(t, respondWith(garbage)).Port())
			ctx, cancel := context.WithTimeout(t.Context(), testTimeout)

			require.Error(t, attemptEcho(ctx, newProxy(t, server), testserver.StartTCPEcho(t)))

			require.NoError(t, ctx.Err(), "garbage of %d bytes", size)
			cancel()
		}
	})
}

func TestEndlessResponseHeaderEndsFlowBeforeTimeout(t *testing.T) {
	for _, name := range []string{"VMess WebSocket", "HTTPUpgrade", "XHTTP packet-up", "SSH"} {
		server := replaceServer(t, streamTemplates[name], func(conn net.Conn) {
			_, _ = conn.Read(make([]byte, 1))
			_, err := io.WriteString(conn, "HTTP/1.1 200 OK\r\nHeader: ")
			for err == nil {
				_, err = conn.Write(bytes.Repeat([]byte("x"), 4096))
			}
		})

		require.NotEqual(t, contract.FailureTimeout, getFailure(t, newProxy(t, server), testTimeout).Code, name)
	}
}

func TestCloseInMidStreamEndsDownloadBeforeTimeout(t *testing.T) {
	payload := testserver.GenerateBytes(1 << 20)
	runConcurrently(t, getTemplatesExcept("Hysteria2"), func(t *testing.T, template contract.Server) {
		relay := startRelay(t, testserver.Start(t, template))
		relay.downloadLimit.Store(100_000)
		destination := testserver.StartTCP(t, func(conn net.Conn) { _, _ = conn.Write(payload) })

		received, err := io.ReadAll(dialStream(t, newProxy(t, relay.server), destination))

		require.NotErrorIs(t, err, os.ErrDeadlineExceeded)
		require.NotEmpty(t, received)
		require.True(t, bytes.HasPrefix(payload[:100_000], received), "download is not a prefix of the payload")
	})
}
