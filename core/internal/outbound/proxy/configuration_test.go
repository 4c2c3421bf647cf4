package proxy_test

import (
	"io"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

func getConfigurationFailure(t *testing.T, server contract.Server) *contract.Failure {
	t.Helper()
	_, err := proxy.New(server, underlay.New(&testplatform.Platform{}))
	var failure *contract.Failure
	require.ErrorAs(t, err, &failure)
	return failure
}

func TestNewNamesAValueThatHasNoImplementation(t *testing.T) {
	servers := map[string]contract.Server{
		"VMess alterId":                {Protocol: "vmess", UnsupportedFeature: "VMess alterId"},
		"Shadowsocks none without TLS": {Protocol: "shadowsocks", Method: "none", Network: "ws"},
		"Transport":                    {Protocol: "vless", Network: "kcp"},
		"Security layer":               {Protocol: "trojan", Security: "xtls"},
		"VLESS flow":                   {Protocol: "vless", Security: "tls", Flow: "xtls-rprx-direct"},
		"Shadowsocks cipher":           {Protocol: "shadowsocks", Method: "rc4-md5"},
		"Shadowsocks plugin":           {Protocol: "shadowsocks", Method: "aes-256-gcm", Plugin: "kcptun"},
		"finalmask xicmp":              {Protocol: "hysteria2", FinalMask: `{"UDP":[{"Type":"xicmp"}]}`},
		"finalmask xmc":                {Protocol: "vless", FinalMask: `{"tcp":[{"type":"xmc"}]}`},
	}
	for feature, server := range servers {
		t.Run(feature, func(t *testing.T) {
			server.Host, server.Port, server.UUID, server.Password = "vpn.example.test", 443, "id", "secret"

			require.Equal(t, &contract.Failure{Code: contract.FailureUnsupportedFeature, Feature: feature}, getConfigurationFailure(t, server))
		})
	}
}

func TestNewNamesInvalidField(t *testing.T) {
	_, publicKey := testserver.GenerateX25519Keys(t)
	servers := map[string]contract.Server{
		"uuid":                    {Protocol: "vless", UUID: strings.Repeat("z", 40)},
		"encryption":              {Protocol: "vless", UUID: "id", Encryption: "mlkem768x25519plus.native.0rtt.short"},
		"password":                {Protocol: "shadowsocks", Method: "2022-blake3-aes-128-gcm", Password: "not base64"},
		"prefix":                  {Protocol: "shadowsocks", Method: "aes-128-gcm", Password: "secret", Prefix: "123456789"},
		"user":                    {Protocol: "ssh"},
		"hostKeys":                {Protocol: "ssh", User: "tester", HostKeys: "ssh-ed25519 truncated"},
		"obfsPassword":            {Protocol: "hysteria2", Obfs: "salamander"},
		"portRanges":              {Protocol: "hysteria2", PortRanges: "443,many"},
		"finalMask":               {Protocol: "hysteria2", FinalMask: "{"},
		"pinnedCertificateSha256": {Protocol: "hysteria2", PinnedCertificateSHA256: "abcd"},
		"echConfigList":           {Protocol: "hysteria2", ECHConfigList: "ftp://resolver.example.test"},
		"xhttpOptions":            {Protocol: "vless", UUID: "id", Network: "xhttp", XHTTPOptions: `{"sessionIDTable":"hex","sessionIDLength":"1-2000000000"}`},
		"clientHelloFingerprint":  {Protocol: "vless", UUID: "id", Security: "tls", ClientHelloFingerprint: "hellolynx"},
		"publicKey":               {Protocol: "vless", UUID: "id", Security: "reality", PublicKey: "short"},
		"shortId":                 {Protocol: "vless", UUID: "id", Security: "reality", PublicKey: publicKey, ShortID: "xyz"},
		"mldsa65VerifyKey":        {Protocol: "vless", UUID: "id", Security: "reality", PublicKey: publicKey, MLDSA65VerifyKey: "short"},
		"spiderX":                 {Protocol: "vless", UUID: "id", Security: "reality", PublicKey: publicKey, SpiderX: "/%zz"},
	}
	for field, server := range servers {
		t.Run(field, func(t *testing.T) {
			server.Host, server.Port = "vpn.example.test", 443

			require.Equal(t, &contract.Failure{Code: contract.FailureInvalidConfiguration, Feature: field}, getConfigurationFailure(t, server))
		})
	}
}

func TestOutlinePrefixStartsConnection(t *testing.T) {
	prefixes := make(chan []byte, 1)
	server := replaceServer(t, contract.Server{Protocol: "shadowsocks", Prefix: "\u0016\u0003\u0001\u0000\u00a8"}, func(conn net.Conn) {
		prefix, _ := io.ReadAll(io.LimitReader(conn, 5))
		prefixes <- prefix
	})

	dialStream(t, newProxy(t, server), testserver.StartTCPEcho(t))

	require.Equal(t, []byte{0x16, 3, 1, 0, 0xa8}, <-prefixes)
}
