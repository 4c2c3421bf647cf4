package testserver

import (
	"crypto/rand"
	"fmt"
	"maps"
	"testing"

	"homeport/core/internal/contract"
)

// startShoes writes its configuration as JSON, which shoes reads as YAML.
func startShoes(t testing.TB, server *contract.Server, settings options) {
	server.Port, server.Password, server.UUID = GetFreePort(t), rand.Text(), "8f6c2f0e-3b1a-4c55-9d7e-0a1b2c3d4e5f"
	protocol := object{"type": server.Protocol}
	switch server.Protocol {
	case "anytls":
		protocol["users"] = []object{{"name": "tester", "password": server.Password}}
	case "hysteria2":
		protocol["password"] = server.Password
	case "vless":
		protocol["user_id"] = server.UUID
	}
	maps.Copy(protocol, settings.shoesSettings)
	target := object{"protocol": protocol, "vision": server.Flow != ""}
	if server.Security == "reality" {
		coverSite := StartTLS(t, CreateCertificate(t, CertificateOptions{}), EchoStream)
		server.ShortID = "0123456789abcdef"
		target["private_key"], server.PublicKey = GenerateX25519Keys(t)
		target["short_ids"], target["dest"] = []string{server.ShortID}, fmt.Sprintf("localhost:%d", coverSite.Port())
	} else {
		target["cert"], target["key"] = WriteFile(t, "chain.pem", settings.certificate.ChainPEM), WriteFile(t, "key.pem", settings.certificate.KeyPEM)
	}
	listener := object{
		"address":  fmt.Sprintf("%s:%d", server.Host, server.Port),
		"protocol": object{"type": "tls", server.Security + "_targets": object{server.SNI: target}},
	}
	if settings.redirect.IsValid() {
		listener["rules"] = []object{{"masks": "0.0.0.0/0", "action": "allow", "override_address": settings.redirect.String()}}
	}
	start := StartProgram
	if server.Protocol == "hysteria2" {
		start, listener["transport"], listener["protocol"] = startUDPProgram, "quic", protocol
		// A second socket that binds the port later would take over packets of a handshake.
		listener["quic_settings"] = object{"cert": target["cert"], "key": target["key"], "alpn_protocols": "h3", "num_endpoints": 1}
	}
	start(t, server.Port, "shoes", "--no-reload", WriteJSON(t, []object{listener}))
}
