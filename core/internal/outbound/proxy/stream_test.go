package proxy_test

import (
	"bytes"
	"io"
	"maps"
	"net"
	"net/netip"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

// streamTemplates has each protocol and each way in which a transport ends a flow.
var streamTemplates = map[string]contract.Server{
	"VLESS Vision":         {Protocol: "vless", Security: "tls", Flow: vision},
	"VMess WebSocket":      {Protocol: "vmess", Network: "ws"},
	"WebSocket early data": {Protocol: "vless", Network: "ws", Path: "/?ed=2048"},
	"HTTPUpgrade":          {Protocol: "vless", Network: "httpupgrade"},
	"Trojan":               {Protocol: "trojan"},
	"Shadowsocks":          {Protocol: "shadowsocks"},
	"Shadowsocks 2022":     {Protocol: "shadowsocks", Method: "2022-blake3-aes-128-gcm"},
	"gRPC":                 {Protocol: "vless", Network: "grpc", ServiceName: "tunnel"},
	"XHTTP packet-up":      {Protocol: "vless", Network: "xhttp"},
	"XHTTP stream-up":      {Protocol: "vless", Network: "xhttp", Security: "tls", Mode: "stream-up"},
	"Hysteria2":            {Protocol: "hysteria2"},
	"SSH":                  {Protocol: "ssh"},
}

func getTemplatesExcept(names ...string) map[string]contract.Server {
	templates := maps.Clone(streamTemplates)
	for _, name := range names {
		delete(templates, name)
	}
	return templates
}

func requireWholeUploadAfterClose(t *testing.T, dialer outbound.Dialer) {
	payload := testserver.GenerateBytes(2 << 20)
	uploads := make(chan []byte, 1)
	stream := dialFromApp(t, dialer, testserver.StartTCP(t, func(conn net.Conn) {
		_ = conn.SetDeadline(time.Now().Add(testTimeout))
		_, _ = conn.Write([]byte("banner"))
		received, _ := io.ReadAll(io.LimitReader(conn, int64(len(payload))))
		uploads <- received
	}))

	// TCP resets a connection that is closed with unread data.
	_, err := io.ReadFull(stream, make([]byte, len("banner")))
	require.NoError(t, err)

	_, err = stream.Write(payload)
	require.NoError(t, err)
	require.NoError(t, stream.Close())

	require.True(t, bytes.Equal(payload, <-uploads), "upload is incomplete")
}

func requireLateReplyAfterHalfClose(t *testing.T, dialer outbound.Dialer) {
	stream := dialFromApp(t, dialer, testserver.StartTCP(t, func(conn net.Conn) {
		_, _ = io.ReadFull(conn, make([]byte, len("request")))
		time.Sleep(10 * time.Second)
		_, _ = conn.Write([]byte("reply"))
	}))

	_, err := stream.Write([]byte("request"))
	require.NoError(t, err)
	require.NoError(t, stream.CloseWrite())

	reply, err := io.ReadAll(io.LimitReader(stream, int64(len("reply"))))
	require.NoError(t, err)
	require.Equal(t, "reply", string(reply))
}

func TestUploadArrivesWholeAfterImmediateClose(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		requireWholeUploadAfterClose(t, newProxy(t, testserver.Start(t, template)))
	})
}

func TestReplyTenSecondsAfterHalfCloseIsDelivered(t *testing.T) {
	t.Parallel()
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		requireLateReplyAfterHalfClose(t, newProxy(t, testserver.Start(t, template)))
	})
}

func TestHalfCloseReachesDestination(t *testing.T) {
	t.Parallel()
	// Xray's Shadowsocks 2022 server does not pass a half-close on.
	runConcurrently(t, getTemplatesExcept("Shadowsocks 2022"), func(t *testing.T, template contract.Server) {
		readErrors := make(chan error, 1)
		stream := dialFromApp(t, newProxy(t, testserver.Start(t, template)), testserver.StartTCP(t, func(conn net.Conn) {
			_ = conn.SetDeadline(time.Now().Add(testTimeout))
			_, err := io.ReadAll(conn)
			readErrors <- err
		}))
		_, err := stream.Write([]byte("request"))
		require.NoError(t, err)

		require.NoError(t, stream.CloseWrite())

		require.NoError(t, <-readErrors)
	})
}

func TestDownloadWithoutUploadEndsWithEOF(t *testing.T) {
	t.Parallel()
	payload := testserver.GenerateBytes(300_000)
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		destination := testserver.StartTCP(t, func(conn net.Conn) { _, _ = conn.Write(payload) })
		var received bytes.Buffer

		_, err := io.Copy(&received, dialStream(t, newProxy(t, testserver.Start(t, template)), destination))

		require.NoError(t, err)
		require.True(t, bytes.Equal(payload, received.Bytes()), "download is incomplete")
	})
}

func TestStreamIsUsableAfterReadTimeout(t *testing.T) {
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		stream := dialStream(t, newProxy(t, testserver.Start(t, template)), testserver.StartTCPEcho(t))
		require.NoError(t, stream.SetReadDeadline(time.Now().Add(50*time.Millisecond)))
		_, err := stream.Read(make([]byte, 1))
		require.ErrorIs(t, err, os.ErrDeadlineExceeded)

		require.NoError(t, stream.SetReadDeadline(time.Now().Add(testTimeout)))

		requireEcho(t, stream, 100)
	})
}

func TestWriteDeadlineInterruptsBlockedWrite(t *testing.T) {
	payload := make([]byte, 256<<20)
	runConcurrently(t, streamTemplates, func(t *testing.T, template contract.Server) {
		destination := testserver.StartTCP(t, func(net.Conn) { <-t.Context().Done() })
		stream := dialStream(t, newProxy(t, testserver.Start(t, template)), destination)
		require.NoError(t, stream.SetWriteDeadline(time.Now().Add(stallTimeout)))

		_, err := stream.Write(payload)

		require.ErrorIs(t, err, os.ErrDeadlineExceeded)
	})
}

func TestAssociationKeepsOneExternalPort(t *testing.T) {
	reportSource := func(_ []byte, source netip.AddrPort) []byte { return []byte(source.String()) }
	for _, protocol := range []string{"vless", "vmess", "trojan", "shadowsocks", "hysteria2"} {
		t.Run(protocol, func(t *testing.T) {
			first, second := testserver.StartUDP(t, reportSource), testserver.StartUDP(t, reportSource)
			conn := listenUDP(t, newProxy(t, testserver.Start(t, contract.Server{Protocol: protocol})), first)

			require.Equal(t, exchangeDatagram(t, conn, []byte("x"), first), exchangeDatagram(t, conn, []byte("x"), second))
		})
	}
}

func TestDNSAndQUICPortsCarryUDP(t *testing.T) {
	templates := getTemplatesExcept("SSH", "VLESS Vision")
	templates["Vision"] = optionTemplates["Vision with UDP 443"]
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		client := newProxy(t, testserver.Start(t, template, testserver.RedirectTo(testserver.StartUDPEcho(t))))
		for _, address := range []string{"192.0.2.1:53", "[2001:db8::1]:443"} {
			destination := netip.MustParseAddrPort(address)

			require.Equal(t, "query", string(exchangeDatagram(t, listenUDP(t, client, destination), []byte("query"), destination)))
		}
	})
}

func TestShadowsocksSendsUDPAroundV2RayPlugin(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "shadowsocks"})
	server.Plugin, server.PluginOptions = "v2ray-plugin", "path=/"

	requireUDP(t, newProxy(t, server))
}

func TestUDPIsRefusedWhereItCannotBeCarried(t *testing.T) {
	templates := map[string]contract.Server{
		"QUIC over Vision":           {Protocol: "vless", Security: "tls", Flow: vision},
		"Shadowsocks over WebSocket": {Protocol: "shadowsocks", Network: "ws"},
		"v2ray-plugin over TLS":      {Protocol: "shadowsocks", Plugin: "v2ray-plugin", PluginOptions: "tls"},
		"v2ray-plugin with a path":   {Protocol: "shadowsocks", Plugin: "v2ray-plugin", PluginOptions: "path=/tunnel"},
		"SSH without udpgw":          {Protocol: "ssh"},
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		_, err := newProxy(t, testserver.Start(t, template)).ListenUDP(t.Context(), netip.MustParseAddrPort("127.0.0.1:443"))

		require.ErrorIs(t, err, outbound.ErrUDPRefused)
	})
}
