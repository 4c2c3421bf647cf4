// Package transport selects how the bytes of a protocol reach its server.
package transport

import (
	"net/http"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/grpc"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/outbound/transport/httpconnect"
	"homeport/core/internal/outbound/transport/httpupgrade"
	"homeport/core/internal/outbound/transport/plugin"
	"homeport/core/internal/outbound/transport/tcp"
	"homeport/core/internal/outbound/transport/websocket"
	"homeport/core/internal/outbound/transport/xhttp"
)

// NewDialer returns the transport that server.Network and server.Plugin name.
func NewDialer(server contract.Server, connector *serverconn.Connector) (serverconn.Dialer, error) {
	server = plugin.ApplyV2RayOptions(server)
	switch server.Network {
	case "", "tcp":
		return newTCPDialer(server, server, connector, getALPNProtocols(server))
	case "ws", "httpupgrade":
		return newTCPDialer(server, server, connector, security.HTTP1Protocols)
	case "httpconnect":
		proxyServer, err := httpconnect.GetProxyServer(server)
		if err != nil {
			return nil, err
		}
		return newTCPDialer(server, proxyServer, connector, security.HTTP1Protocols)
	case "grpc":
		return grpc.NewDialer(server, connector)
	case "xhttp":
		return xhttp.NewDialer(server, connector)
	}
	return nil, serverconn.NewUnsupportedError("Transport")
}

// getALPNProtocols returns server.ALPN without h3, which exists only on QUIC.
func getALPNProtocols(server contract.Server) []string {
	protocols := slices.DeleteFunc(contract.SplitList(server.ALPN), func(protocol string) bool { return protocol == "h3" })
	if len(protocols) == 0 {
		return security.BrowserProtocols
	}
	return protocols
}

// newTCPDialer connects to firstHop, and adds the layers of server.
func newTCPDialer(server, firstHop contract.Server, connector *serverconn.Connector, protocols []string) (serverconn.Dialer, error) {
	endpoint, err := security.NewEndpoint(firstHop, connector, protocols)
	if err != nil {
		return nil, err
	}
	pluginLayers, err := plugin.NewLayers(server)
	if err != nil {
		return nil, err
	}
	header, err := httpclient.ParseHeaders(server.Headers)
	if err != nil {
		return nil, err
	}
	return tcp.NewDialer(endpoint, append(newLayers(server, header, false), pluginLayers...), append(newLayers(server, header, true), pluginLayers...)), nil
}

func newLayers(server contract.Server, header http.Header, allowsEarlyData bool) []serverconn.Layer {
	switch {
	case server.Network == "ws":
		return []serverconn.Layer{websocket.NewLayer(httpclient.NewUpgrade(server, header, allowsEarlyData))}
	case server.Network == "httpupgrade":
		// Without TLS records between them, the server drops data after the header.
		return []serverconn.Layer{httpupgrade.NewLayer(httpclient.NewUpgrade(server, header, allowsEarlyData && server.Security == "tls"))}
	case server.Network == "httpconnect":
		return []serverconn.Layer{httpconnect.NewLayer(server, header)}
	case server.HeaderType == "http":
		return []serverconn.Layer{tcp.NewHTTPHeaderLayer(server)}
	}
	return nil
}
