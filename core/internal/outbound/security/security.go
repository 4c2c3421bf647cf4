// Package security selects the layers between a TCP socket and its transport.
package security

import (
	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/mask"
	"homeport/core/internal/outbound/security/reality"
	"homeport/core/internal/outbound/security/tls"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/outbound/serverconn"
)

// The ALPN lists that a transport can offer.
var (
	BrowserProtocols = []string{"h2", "http/1.1"}
	HTTP1Protocols   = []string{"http/1.1"}
)

// NewEndpoint applies the masks of server and its TLS, which offers protocols by
// ALPN, or REALITY.
func NewEndpoint(server contract.Server, connector *serverconn.Connector, protocols []string) (*serverconn.Endpoint, error) {
	masks, err := mask.New(mask.Options{FinalMask: server.FinalMask})
	if err != nil {
		return nil, err
	}
	endpoint := &serverconn.Endpoint{Connector: connector, Host: server.Host, Port: server.Port, Mask: masks.GetTCPLayer(), ServerName: trust.GetServerName(server)}
	switch server.Security {
	case "", "none":
	case "tls":
		endpoint.Security, err = tls.NewLayer(server, connector.Network, protocols)
	case "reality":
		endpoint.Security, err = reality.NewLayer(server)
	default:
		err = serverconn.NewUnsupportedError("Security layer")
	}
	return endpoint, err
}
