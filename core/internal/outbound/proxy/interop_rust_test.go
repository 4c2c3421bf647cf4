//go:build interop

package proxy_test

import (
	"encoding/base64"
	"fmt"
	"testing"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func startShoes(t *testing.T, template contract.Server, settings object) contract.Server {
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	return testserver.Start(t, template, testserver.WithShoes(settings), testserver.WithCertificate(certificate))
}

func TestInteropShoes(t *testing.T) {
	t.Parallel()
	templates := map[string]contract.Server{
		"AnyTLS":              {Protocol: "anytls", Security: "tls"},
		"AnyTLS over REALITY": {Protocol: "anytls", Security: "reality"},
		"REALITY":             {Protocol: "vless", Security: "reality"},
		"Vision over REALITY": {Protocol: "vless", Security: "reality", Flow: vision},
		"Vision over TLS":     {Protocol: "vless", Security: "tls", Flow: vision},
		"Hysteria2":           {Protocol: "hysteria2", Security: "tls"},
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		server := startShoes(t, template, nil)

		requireStreamBehaviour(t, server)
		requireUDP(t, newProxy(t, server))
	})
}

func TestInteropShadowsocksRust(t *testing.T) {
	t.Parallel()
	type cipher struct {
		method  string
		keySize int
	}
	ciphers := map[string]cipher{
		"AES-128":  {"2022-blake3-aes-128-gcm", 16},
		"AES-256":  {"2022-blake3-aes-256-gcm", 32},
		"ChaCha20": {"2022-blake3-chacha20-poly1305", 32},
	}
	runConcurrently(t, ciphers, func(t *testing.T, cipher cipher) {
		server := completeTemplate(t, contract.Server{Protocol: "shadowsocks", Method: cipher.method})
		server.Password = base64.StdEncoding.EncodeToString(testserver.GenerateBytes(cipher.keySize))
		startShadowsocksRust(t, server, "-U")

		requireStreamBehaviour(t, server)
		requireUDP(t, newProxy(t, server))
	})
}

func startShadowsocksRust(t *testing.T, server contract.Server, arguments ...string) {
	arguments = append(arguments, "-s", fmt.Sprintf("%s:%d", server.Host, server.Port), "-m", server.Method, "--password="+server.Password)
	testserver.StartProgram(t, server.Port, "ssserver", arguments...)
}

func TestInteropShadowsocksWithoutACipherInsideTLS(t *testing.T) {
	chainPath, keyPath := writeCertificate(t)
	options := "server;tls;host=" + testserver.ServerName + ";cert=" + chainPath + ";key=" + keyPath
	server := completeTemplate(t, contract.Server{Protocol: "shadowsocks", Method: "none", Plugin: "v2ray-plugin", PluginOptions: options})
	startShadowsocksRust(t, server, "--plugin", "ss-v2ray-plugin", "--plugin-opts", options)

	requireTCP(t, newProxy(t, server))
}
