package testserver

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"net"
	"testing"

	"github.com/cloudflare/circl/sign/mldsa/mldsa65"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

func buildStreamSettings(t testing.TB, server *contract.Server, settings options) object {
	stream := object{"network": cmp.Or(server.Network, "tcp"), "security": server.Security, "finalmask": buildFinalMask(t, server)}
	switch {
	case server.Protocol == "hysteria2":
		stream["network"], stream["hysteriaSettings"] = "hysteria", object{"version": 2}
	case server.HeaderType == "http":
		request := object{"path": []string{cmp.Or(server.Path, "/")}}
		stream["tcpSettings"] = object{"header": object{"type": "http", "request": request}}
	case server.Network != "":
		stream[server.Network+"Settings"] = object{
			"path":        server.Path,
			"host":        server.HostHeader,
			"serviceName": server.ServiceName,
			"mode":        server.Mode,
			"extra":       json.RawMessage(cmp.Or(server.XHTTPOptions, "{}")),
		}
	}
	switch server.Security {
	case "tls":
		stream["tlsSettings"] = buildTLSSettings(server, settings)
	case "reality":
		stream["realitySettings"] = buildRealitySettings(t, server)
	}
	return stream
}

func buildFinalMask(t testing.TB, server *contract.Server) object {
	var finalMask object
	require.NoError(t, json.Unmarshal([]byte(cmp.Or(server.FinalMask, "{}")), &finalMask))
	if server.Obfs != "" {
		server.ObfsPassword = cmp.Or(server.ObfsPassword, server.Password)
		settings := object{"password": server.ObfsPassword}
		if server.Obfs == "gecko" {
			settings["packetSize"] = "512-1200"
		}
		finalMask["udp"] = []object{{"type": "salamander", "settings": settings}}
	}
	return finalMask
}

func buildTLSSettings(server *contract.Server, settings options) object {
	certificate := settings.certificate
	tlsSettings := object{"certificates": []object{{"certificate": []string{certificate.ChainPEM}, "key": []string{certificate.KeyPEM}}}}
	if server.Protocol == "hysteria2" {
		tlsSettings["alpn"] = "h3"
	} else if server.ALPN != "" {
		tlsSettings["alpn"] = server.ALPN
	}
	return tlsSettings
}

// buildRealitySettings replaces any non-empty server.MLDSA65VerifyKey with a real key.
func buildRealitySettings(t testing.TB, server *contract.Server) object {
	// REALITY fits its own certificate, with an ML-DSA signature, into this one's size.
	certificate := CreateCertificate(t, CertificateOptions{Name: server.SNI, PaddingSize: 4000})
	coverSite := StartTLS(t, certificate, func(net.Conn) {})
	privateKey, publicKey := GenerateX25519Keys(t)
	server.PublicKey, server.ShortID = publicKey, cmp.Or(server.ShortID, "0123abcd")
	settings := object{
		"target":      coverSite.String(),
		"serverNames": []string{server.SNI},
		"privateKey":  privateKey,
		"shortIds":    []string{server.ShortID},
	}
	if server.MLDSA65VerifyKey != "" {
		seed := GenerateBytes(mldsa65.SeedSize)
		verifyKey, _ := mldsa65.NewKeyFromSeed((*[mldsa65.SeedSize]byte)(seed))
		settings["mldsa65Seed"] = base64.RawURLEncoding.EncodeToString(seed)
		server.MLDSA65VerifyKey = base64.RawURLEncoding.EncodeToString(verifyKey.Bytes())
	}
	return settings
}
