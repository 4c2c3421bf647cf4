// Package httpclient holds what the HTTP-based transports share.
package httpclient

import (
	"cmp"
	"net"
	"strings"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/trust"
)

// GetHost returns the Host header: server.HostHeader, else the SNI.
func GetHost(server contract.Server) string {
	host, _, _ := strings.Cut(cmp.Or(server.HostHeader, trust.GetServerName(server)), ",")
	if net.ParseIP(host) != nil && strings.Contains(host, ":") {
		return "[" + host + "]"
	}
	return host
}

// GetScheme returns the URL scheme that matches server.Security.
func GetScheme(server contract.Server) string {
	if cmp.Or(server.Security, "none") == "none" {
		return "http"
	}
	return "https"
}
