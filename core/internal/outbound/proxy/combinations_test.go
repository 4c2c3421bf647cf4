package proxy_test

import (
	"fmt"
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func TestEveryTransportCarriesTCPAndUDP(t *testing.T) {
	for _, protocol := range []string{"vless", "vmess", "trojan"} {
		for _, network := range []string{"tcp", "ws", "grpc", "httpupgrade", "xhttp"} {
			for _, security := range []string{"none", "tls", "reality"} {
				if security == "reality" && (network == "ws" || network == "httpupgrade") {
					continue
				}
				t.Run(protocol+" "+network+" "+security, func(t *testing.T) {
					template := contract.Server{Protocol: protocol, Network: network, Security: security, Path: "/tunnel", ServiceName: "tunnel"}
					client := newProxy(t, testserver.Start(t, template))

					requireTCP(t, client)
					requireUDP(t, client)
				})
			}
		}
	}
}

var optionTemplates = map[string]contract.Server{
	"Vision over TLS":         {Protocol: "vless", Security: "tls", Flow: vision},
	"Vision over REALITY":     {Protocol: "vless", Security: "reality", Flow: vision, SpiderX: "/news"},
	"Vision with UDP 443":     {Protocol: "vless", Security: "tls", Flow: vision + "-udp443"},
	"REALITY with ML-DSA":     {Protocol: "vless", Security: "reality", MLDSA65VerifyKey: "generated"},
	"VLESS custom id":         {Protocol: "vless", UUID: "custom-id"},
	"VLESS encryption native": {Protocol: "vless", Encryption: "mlkem768x25519plus.native.0rtt"},
	"VLESS encryption xorpub": {Protocol: "vless", Encryption: "mlkem768x25519plus.xorpub.1rtt", Flow: vision, Network: "ws"},
	"VLESS encryption random": {Protocol: "vless", Encryption: "mlkem768x25519plus.random.0rtt", Flow: vision},
	"VMess aes-128-gcm":       {Protocol: "vmess", Encryption: "aes-128-gcm"},
	"VMess chacha20-poly1305": {Protocol: "vmess", Encryption: "chacha20-poly1305"},
	"VMess none":              {Protocol: "vmess", Encryption: "none"},

	"HTTP header":            {Protocol: "vless", HeaderType: "http", HostHeader: "a.example.test,b.example.test", Path: "/video"},
	"WebSocket early data":   {Protocol: "vless", Network: "ws", Security: "tls", Path: "/ws?ed=2048", HostHeader: "cdn.example.test"},
	"WebSocket with ALPN h2": {Protocol: "vless", Network: "ws", Security: "tls", ALPN: "h2,http/1.1"},
	"HTTPUpgrade early data": {Protocol: "vless", Network: "httpupgrade", Security: "tls", Path: "/up?ed=2048"},
	"gRPC multi":             {Protocol: "vless", Network: "grpc", Security: "tls", ServiceName: "my service", Mode: "multi"},
	"gRPC custom path":       {Protocol: "vless", Network: "grpc", Security: "tls", ServiceName: "/api/v1/stream"},
	"gRPC empty name":        {Protocol: "vless", Network: "grpc", Security: "tls"},
	"XHTTP stream-up":        {Protocol: "vless", Network: "xhttp", Security: "tls", Mode: "stream-up"},
	"XHTTP stream-one":       {Protocol: "vless", Network: "xhttp", Security: "tls", Mode: "stream-one"},
	"XHTTP plain stream-up":  {Protocol: "vless", Network: "xhttp", Mode: "stream-up"},
	"XHTTP over HTTP 1.1":    {Protocol: "vless", Network: "xhttp", Security: "tls", ALPN: "http/1.1"},
	"XHTTP over HTTP 3":      {Protocol: "vless", Network: "xhttp", Security: "tls", ALPN: "h3"},
	"XHTTP options": {
		Protocol: "vless", Network: "xhttp", Security: "tls",
		XHTTPOptions: `{"xPaddingBytes":"10-20","sessionIDPlacement":"header","seqPlacement":"query","scMaxEachPostBytes":200000}`,
	},
	"XHTTP connection rotation": {
		Protocol: "vless", Network: "xhttp", Security: "tls",
		XHTTPOptions: `{"scMaxEachPostBytes":100000,"scMinPostsIntervalMs":1,"xmux":{"hMaxRequestTimes":4}}`,
	},
	"fragment mask": {
		Protocol: "vless", Security: "tls", Flow: vision,
		FinalMask: `{"tcp":[{"type":"fragment","settings":{"packets":"tlshello","length":"100-200","delay":"1"}}]}`,
	},
	"sudoku mask":          {Protocol: "vless", FinalMask: `{"tcp":[{"type":"sudoku","settings":{"password":"secret"}}]}`},
	"Shadowsocks UDP mask": {Protocol: "shadowsocks", FinalMask: `{"udp":[{"type":"salamander","settings":{"password":"secret"}}]}`},

	"Shadowsocks aes-128-gcm":   {Protocol: "shadowsocks", Method: "aes-128-gcm"},
	"Shadowsocks aes-256-gcm":   {Protocol: "shadowsocks", Method: "aes-256-gcm"},
	"Shadowsocks xchacha20":     {Protocol: "shadowsocks", Method: "xchacha20-ietf-poly1305"},
	"Shadowsocks prefix":        {Protocol: "shadowsocks", Method: "chacha20-ietf-poly1305", Prefix: "POST "},
	"Shadowsocks 2022 aes-128":  {Protocol: "shadowsocks", Method: "2022-blake3-aes-128-gcm"},
	"Shadowsocks 2022 aes-256":  {Protocol: "shadowsocks", Method: "2022-blake3-aes-256-gcm"},
	"Shadowsocks 2022 chacha20": {Protocol: "shadowsocks", Method: "2022-blake3-chacha20-poly1305"},

	"Hysteria2":            {Protocol: "hysteria2"},
	"Hysteria2 salamander": {Protocol: "hysteria2", Obfs: "salamander"},
	"Hysteria2 gecko":      {Protocol: "hysteria2", Obfs: "gecko"},
	"Hysteria2 Brutal":     {Protocol: "hysteria2", FinalMask: `{"quicParams":{"brutalUp":"500 mbps","brutalDown":"500 mbps"}}`},
}

func TestEveryOptionCarriesTCPAndUDP(t *testing.T) {
	for name, template := range optionTemplates {
		t.Run(name, func(t *testing.T) {
			client := newProxy(t, testserver.Start(t, template))

			requireTCP(t, client)
			requireUDP(t, client)
		})
	}
}

func TestEveryFingerprintConnectsTwice(t *testing.T) {
	fingerprints := map[string][]string{
		"tls":     {"chrome", "firefox", "safari", "ios", "android", "edge", "360", "qq", "random", "randomized", "randomizednoalpn", "unsafe"},
		"reality": {"chrome", "firefox", "safari", "ios", "edge", "qq", "random"},
	}
	for security, names := range fingerprints {
		server := testserver.Start(t, contract.Server{Protocol: "vless", Security: security})
		for _, server.ClientHelloFingerprint = range names {
			t.Run(security+" "+server.ClientHelloFingerprint, func(t *testing.T) {
				client, destination := newProxy(t, server), testserver.StartTCPEcho(t)

				requireEcho(t, dialStream(t, client, destination), 100)
				requireEcho(t, dialStream(t, client, destination), 100)
			})
		}
	}
}

func TestXHTTPDownloadsThroughSecondEndpoint(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "vless", Network: "xhttp", Security: "tls", Path: "/split"})
	relay := startRelay(t, server)
	server.XHTTPOptions = fmt.Sprintf(`{"downloadSettings": {
		"address": "127.0.0.1", "port": %d, "network": "xhttp", "security": "tls",
		"tlsSettings": {"serverName": %q, "pinnedPeerCertSha256": %q}, "xhttpSettings": {"path": "/split"}}}`,
		relay.server.Port, server.SNI, server.PinnedCertificateSHA256)

	requireEcho(t, dialStream(t, newProxy(t, server), testserver.StartTCPEcho(t)), 1<<20)

	require.EqualValues(t, 1, relay.connectionCount.Load())
}

// relay forwards TCP connections to a server.
type relay struct {
	// server is the original server with the relay's port.
	server          contract.Server
	connectionCount atomic.Int32
	// downloadLimit is the number of bytes after which a new connection is cut.
	downloadLimit atomic.Int64
}

func startRelay(t *testing.T, server contract.Server) *relay {
	started := &relay{server: server}
	started.downloadLimit.Store(1 << 40)
	started.server.Port = int(testserver.StartTCP(t, func(client net.Conn) {
		started.connectionCount.Add(1)
		upstream, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", server.Port))
		if err != nil {
			return
		}
		defer upstream.Close()
		go func() {
			_, _ = io.Copy(upstream, client)
			upstream.Close()
		}()
		_, _ = io.CopyN(client, upstream, started.downloadLimit.Load())
	}).Port())
	return started
}
