//go:build interop

package proxy_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

func TestInteropOneSocketReaches200PeersOnV2Ray(t *testing.T) {
	t.Parallel()
	server := startV2Ray(t, contract.Server{Protocol: "vless", Network: "tcp", Security: "none"})
	conn := listenUDP(t, newProxy(t, server), testserver.StartUDPEcho(t))

	// Replies are left out: V2Ray's sockets can share a port, and then get each other's.
	for range 200 {
		peer, destination := testapp.ListenUDP(t, testapp.LoopbackAddress)
		_, err := conn.WriteToUDPAddrPort([]byte("x"), destination)
		require.NoError(t, err)
		_, err = peer.Read(make([]byte, 1))
		require.NoError(t, err)
	}
}

func TestInteropFlowsBehaveAsOnTheDirectPath(t *testing.T) {
	t.Parallel()
	servers := map[string]func(t *testing.T) contract.Server{
		"V2Ray": func(t *testing.T) contract.Server {
			return startV2Ray(t, contract.Server{Protocol: "vmess", Network: "ws", Security: "tls"})
		},
		"shoes": startShoesHysteria2,
		"shadowsocks-rust": func(t *testing.T) contract.Server {
			server := completeTemplate(t, streamTemplates["Shadowsocks 2022"])
			server.Password = base64.StdEncoding.EncodeToString(testserver.GenerateBytes(16))
			startShadowsocksRust(t, server)
			return server
		},
		"simple-obfs": func(t *testing.T) contract.Server {
			return startPluginServer(t, "obfs-local", "obfs-server", "obfs=tls")
		},
		"v2ray-plugin": func(t *testing.T) contract.Server {
			return startPluginServer(t, "v2ray-plugin", "ss-v2ray-plugin", "server")
		},
		"trojan": startTrojan,
		"shadowsocks-libev": func(t *testing.T) contract.Server {
			return startShadowsocks(t, contract.Server{Protocol: "shadowsocks", Method: "aes-128-gcm"})
		},
		"OpenSSH":  func(t *testing.T) contract.Server { return startSSHDaemon(t, newOpenSSH(), "") },
		"Dropbear": func(t *testing.T) contract.Server { return startSSHDaemon(t, newDropbear(), "") },
	}
	runConcurrently(t, servers, func(t *testing.T, startServer func(t *testing.T) contract.Server) {
		server := startServer(t)
		path := differentialPath{newDialer: func(t *testing.T) outbound.Dialer { return newProxy(t, server) }, differences: xrayDifferences}
		if server.Protocol == "ssh" {
			path.differences = []forcedDifference{convertResetToClose}
		}
		requireDirectPathBehaviour(t, path)
	})
}

func startPluginServer(t *testing.T, plugin, program, options string) contract.Server {
	template := contract.Server{Protocol: "shadowsocks", Method: "aes-128-gcm", Plugin: plugin, PluginOptions: options}
	return startShadowsocks(t, template, "--plugin", program, "--plugin-opts", options)
}

func startShoesHysteria2(t *testing.T) contract.Server {
	return startShoes(t, contract.Server{Protocol: "hysteria2", Security: "tls"}, nil)
}

func TestInteropHysteria2CarriesDatagramsAroundThePacketSize(t *testing.T) {
	t.Parallel()
	destination := testserver.StartUDPEcho(t)
	conn := listenUDP(t, newProxy(t, startShoesHysteria2(t)), destination)

	for size := 1150; size <= 1500; size++ {
		payload := testserver.GenerateBytes(size)
		require.Equal(t, payload, exchangeDatagram(t, conn, payload, destination))
	}
}
