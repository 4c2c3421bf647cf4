package proxy

import (
	"cmp"
	"slices"
	"strings"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/plugin"
)

var (
	vmessCiphers       = []string{"", "auto", "aes-128-gcm", "chacha20-poly1305", "none", "zero"}
	visionFlows        = []string{"xtls-rprx-vision", "xtls-rprx-vision-udp443"}
	shadowsocksMethods = []string{
		"aes-128-gcm", "aes-256-gcm", "chacha20-ietf-poly1305", "xchacha20-ietf-poly1305",
		"2022-blake3-aes-128-gcm", "2022-blake3-aes-256-gcm", "2022-blake3-chacha20-poly1305",
	}
	fingerprints = []string{
		"", "chrome", "firefox", "safari", "ios", "android", "edge", "360", "qq",
		"random", "randomized", "randomizednoalpn", "unsafe",
	}
)

// getUnsupportedFeature names the first feature of server that the core cannot
// run, or returns "". It mirrors src/lib/validation/unsupportedFeature.ts, and
// both are tested against __tests__/fixtures/unsupported-features.json.
func getUnsupportedFeature(server contract.Server) string {
	return cmp.Or(getProtocolFeature(server), getTransportFeature(server), getSecurityFeature(server), getFinalMaskFeature(server.FinalMask))
}

func getProtocolFeature(server contract.Server) string {
	switch {
	case server.Protocol == "vless":
		return getVLESSFeature(server)
	case server.Protocol == "shadowsocks":
		return cmp.Or(getCipherFeature(server), getPluginFeature(server))
	case server.Protocol == "vmess" && server.AlterID > 0:
		return "VMess alterId"
	case server.Protocol == "vmess" && !slices.Contains(vmessCiphers, strings.ToLower(server.Encryption)):
		return "VMess cipher"
	case server.Protocol == "trojan" && cmp.Or(server.Flow, "none") != "none":
		return "Trojan flow"
	case server.Protocol == "hysteria2" && !slices.Contains([]string{"", "salamander", "gecko"}, server.Obfs):
		return "Hysteria2 obfs"
	case server.Protocol == "ssh" && strings.Contains(server.PrivateKey, "PuTTY-User-Key-File"):
		return "PuTTY key"
	}
	return ""
}

func getVLESSFeature(server contract.Server) string {
	isEncrypted := cmp.Or(server.Encryption, "none") != "none"
	switch {
	case isEncrypted && !strings.HasPrefix(server.Encryption, "mlkem768x25519plus."):
		return "VLESS encryption"
	case cmp.Or(server.Flow, "none") == "none":
		return ""
	case !slices.Contains(visionFlows, server.Flow):
		return "VLESS flow"
	case isEncrypted:
		return ""
	case getNetwork(server) != "tcp":
		return "Vision + " + server.Network
	case server.HeaderType == "http":
		return "Vision + HTTP header"
	case cmp.Or(server.Security, "none") == "none":
		return "Vision without TLS"
	}
	return ""
}

func getCipherFeature(server contract.Server) string {
	switch {
	case !slices.Contains(shadowsocksMethods, server.Method):
		return "Shadowsocks cipher"
	case server.Prefix != "" && strings.HasPrefix(server.Method, "2022-"):
		return "Shadowsocks 2022 + prefix"
	}
	return ""
}

func getPluginFeature(server contract.Server) string {
	options := plugin.ParseOptions(server.PluginOptions)
	switch {
	case server.Plugin == "":
		return ""
	case server.Plugin != "obfs-local" && server.Plugin != "v2ray-plugin":
		return "Shadowsocks plugin"
	case getNetwork(server) != "tcp":
		return server.Plugin + " + " + server.Network
	case server.Plugin == "obfs-local" && options["obfs"] != "http" && options["obfs"] != "tls":
		return "obfs-local mode"
	case server.Plugin == "v2ray-plugin" && cmp.Or(options["mode"], "websocket") != "websocket":
		return "v2ray-plugin mode"
	case server.Plugin == "v2ray-plugin" && options["certRaw"] != "":
		return "v2ray-plugin certRaw"
	}
	return ""
}

func getTransportFeature(server contract.Server) string {
	network := getNetwork(server)
	switch {
	case !slices.Contains([]string{"tcp", "ws", "grpc", "httpupgrade", "xhttp"}, network):
		return "Transport"
	case server.Protocol == "ssh" && network != "tcp":
		return "SSH + " + network
	case server.Protocol == "hysteria2" && network != "tcp":
		return "Hysteria2 + " + network
	case network == "tcp" && !slices.Contains([]string{"", "none", "http"}, server.HeaderType):
		return "TCP header"
	case network == "grpc" && !slices.Contains([]string{"", "gun", "multi"}, server.Mode):
		return "gRPC mode"
	case network == "xhttp" && !slices.Contains([]string{"", "auto", "packet-up", "stream-up", "stream-one"}, server.Mode):
		return "XHTTP mode"
	case network == "xhttp":
		return getXHTTPOptionFeature(server.XHTTPOptions)
	}
	return ""
}

func getSecurityFeature(server contract.Server) string {
	fingerprint := strings.ToLower(server.ClientHelloFingerprint)
	isReality := server.Security == "reality"
	switch {
	case cmp.Or(server.Security, "none") == "none":
		return ""
	case !isReality && server.Security != "tls":
		return "Security layer"
	case isReality && (server.Protocol == "ssh" || server.Protocol == "hysteria2"):
		return "REALITY + " + server.Protocol
	case isReality && (server.Network == "ws" || server.Network == "httpupgrade"):
		return "REALITY + " + server.Network
	// REALITY needs a ClientHello with TLS 1.3 from uTLS.
	case isReality && slices.Contains([]string{"android", "360", "unsafe"}, fingerprint):
		return "REALITY + fingerprint " + fingerprint
	case !slices.Contains(fingerprints, fingerprint) && !strings.HasPrefix(fingerprint, "hello"):
		return "TLS fingerprint"
	}
	return ""
}

func getNetwork(server contract.Server) string {
	return cmp.Or(server.Network, "tcp")
}
