//go:build interop

package proxy_test

import (
	"fmt"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

func startV2Ray(t *testing.T, template contract.Server) contract.Server {
	server := completeTemplate(t, template)
	chainPath, keyPath := writeCertificate(t)
	stream := object{
		"network":     server.Network,
		"security":    server.Security,
		"wsSettings":  object{"path": server.Path},
		"tlsSettings": object{"certificates": []object{{"certificateFile": chainPath, "keyFile": keyPath}}},
	}
	if server.HeaderType == "http" {
		stream["tcpSettings"] = object{"header": object{"type": "http"}}
	}
	settings := object{"clients": []object{{"id": server.UUID, "password": server.Password}}, "decryption": "none"}
	testserver.StartProgram(t, server.Port, "v2ray", "-config", testserver.WriteJSON(t, object{
		"inbounds":  []object{{"listen": server.Host, "port": server.Port, "protocol": server.Protocol, "settings": settings, "streamSettings": stream}},
		"outbounds": []object{{"protocol": "freedom"}},
	}))
	return server
}

func TestInteropV2Ray(t *testing.T) {
	t.Parallel()
	templates := map[string]contract.Server{}
	for _, protocol := range []string{"vless", "vmess", "trojan"} {
		templates[protocol+" HTTP header"] = contract.Server{Protocol: protocol, Network: "tcp", HeaderType: "http"}
		for _, network := range []string{"tcp", "ws"} {
			for _, security := range []string{"none", "tls"} {
				templates[protocol+" "+network+" "+security] = contract.Server{Protocol: protocol, Network: network, Security: security}
			}
		}
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		server := startV2Ray(t, template)

		requireStreamBehaviour(t, server)
		if server.Protocol == "trojan" && server.Network == "ws" {
			// V2Ray writes the replies of two destinations to a WebSocket without
			// a lock, and panics when those writes overlap.
			requireUDPEcho(t, newProxy(t, server))
		} else {
			requireUDP(t, newProxy(t, server))
		}
	})
}

func requireUDPEcho(t *testing.T, client outbound.Outbound) {
	t.Helper()
	destination, payload := testserver.StartUDPEcho(t), testserver.GenerateBytes(1400)
	require.Equal(t, payload, exchangeDatagram(t, listenUDP(t, client, destination), payload, destination))
}

func startTrojan(t *testing.T) contract.Server {
	server := completeTemplate(t, contract.Server{Protocol: "trojan", Security: "tls"})
	chainPath, keyPath := writeCertificate(t)
	fallback := testserver.StartTCP(t, respondWith([]byte("HTTP/1.1 400 Bad Request\r\n\r\n")))
	testserver.StartProgram(t, server.Port, "trojan", testserver.WriteJSON(t, object{
		"run_type": "server", "password": []string{server.Password}, "ssl": object{"cert": chainPath, "key": keyPath},
		"local_addr": server.Host, "local_port": server.Port, "remote_addr": server.Host, "remote_port": fallback.Port(),
	}))
	return server
}

func TestInteropTrojan(t *testing.T) {
	t.Parallel()
	server := startTrojan(t)

	requireStreamBehaviour(t, server)
	requireUDP(t, newProxy(t, server))
}

func startShadowsocks(t *testing.T, template contract.Server, arguments ...string) contract.Server {
	server := completeTemplate(t, template)
	arguments = append(arguments, "-s", server.Host, "-p", strconv.Itoa(server.Port), "-u", "-k", server.Password, "-m", server.Method)
	testserver.StartProgram(t, server.Port, "ss-server", arguments...)
	return server
}

func TestInteropShadowsocks(t *testing.T) {
	t.Parallel()
	templates := map[string]contract.Server{"Outline prefix": {Protocol: "shadowsocks", Method: "chacha20-ietf-poly1305", Prefix: "POST "}}
	for _, method := range []string{"aes-128-gcm", "aes-256-gcm", "chacha20-ietf-poly1305", "xchacha20-ietf-poly1305"} {
		templates[method] = contract.Server{Protocol: "shadowsocks", Method: method}
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		server := startShadowsocks(t, template)

		requireStreamBehaviour(t, server)
		requireUDP(t, newProxy(t, server))
	})
}

func TestInteropShadowsocksPlugins(t *testing.T) {
	t.Parallel()
	type pluginCase struct{ client, program, options string }
	chainPath, keyPath := writeCertificate(t)
	cases := map[string]pluginCase{
		"obfs http":           {"obfs-local", "obfs-server", "obfs=http;obfs-host=www.example.test"},
		"obfs tls":            {"obfs-local", "obfs-server", "obfs=tls;obfs-host=www.example.test"},
		"v2ray with defaults": {"v2ray-plugin", "ss-v2ray-plugin", "server"},
		"v2ray without mux":   {"v2ray-plugin", "ss-v2ray-plugin", "server;mux=0;path=/tunnel"},
		"v2ray over TLS":      {"v2ray-plugin", "ss-v2ray-plugin", "server;tls;host=" + testserver.ServerName + ";cert=" + chainPath + ";key=" + keyPath},
	}
	runConcurrently(t, cases, func(t *testing.T, plugin pluginCase) {
		template := contract.Server{Protocol: "shadowsocks", Method: "aes-128-gcm", Plugin: plugin.client, PluginOptions: plugin.options}
		server := startShadowsocks(t, template, "--plugin", plugin.program, "--plugin-opts", plugin.options)

		requireStreamBehaviour(t, server)
		if plugin.client == "obfs-local" || plugin.options == "server" {
			requireUDP(t, newProxy(t, server))
		}
	})
}

const nginxConfig = `daemon off; master_process off; pid nginx.pid; events {}
http {
	access_log off; client_max_body_size 0;
	client_body_temp_path .; proxy_temp_path .; fastcgi_temp_path .; uwsgi_temp_path .; scgi_temp_path .;
	server {
		listen 127.0.0.1:%d ssl http2; ssl_certificate %s; ssl_certificate_key %s;
		proxy_http_version 1.1; proxy_set_header Upgrade $http_upgrade; proxy_set_header Connection upgrade;
		location /tunnel { %s://127.0.0.1:%d; }
	}
}`

// startNginx terminates TLS in front of server, and forwards the path /tunnel.
func startNginx(t *testing.T, server contract.Server, directive string) contract.Server {
	upstreamPort := server.Port
	server.Port, server.Security, server.SNI = testserver.GetFreePort(t), "tls", testserver.ServerName
	chainPath, keyPath := writeCertificate(t)
	configPath := testserver.WriteFile(t, "nginx.conf", fmt.Sprintf(nginxConfig, server.Port, chainPath, keyPath, directive, upstreamPort))
	testserver.StartProgram(t, server.Port, "nginx", "-e", "stderr", "-p", t.TempDir(), "-c", configPath)
	return server
}

func TestInteropV2RayWebSocketBehindNginx(t *testing.T) {
	t.Parallel()
	server := startNginx(t, startV2Ray(t, contract.Server{Protocol: "vmess", Network: "ws", Path: "/tunnel"}), "proxy_pass http")

	requireStreamBehaviour(t, server)
	requireUDP(t, newProxy(t, server))
}

func TestInteropXrayBehindNginx(t *testing.T) {
	t.Parallel()
	type transportCase struct{ network, mode, directive string }
	cases := map[string]transportCase{
		"HTTPUpgrade":     {"httpupgrade", "", "proxy_pass http"},
		"gRPC":            {"grpc", "", "grpc_pass grpc"},
		"XHTTP packet-up": {"xhttp", "packet-up", "proxy_pass http"},
		"XHTTP stream-up": {"xhttp", "stream-up", "grpc_pass grpc"},
	}
	runConcurrently(t, cases, func(t *testing.T, transport transportCase) {
		template := contract.Server{Protocol: "vless", Network: transport.network, Mode: transport.mode, Path: "/tunnel", ServiceName: "tunnel"}
		server := startNginx(t, testserver.Start(t, template), transport.directive)

		requireStreamBehaviour(t, server)
		requireUDP(t, newProxy(t, server))
	})
}
