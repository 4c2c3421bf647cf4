// Package httpconnect reaches a server through the CONNECT method of an HTTP proxy.
package httpconnect

import (
	"bufio"
	"context"
	"encoding/base64"
	"maps"
	"math"
	"net"
	"net/http"
	"net/url"
	"strconv"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
)

// GetProxyServer returns server with the address of its HTTP proxy, to which the
// socket and the TLS settings apply.
func GetProxyServer(server contract.Server) (contract.Server, error) {
	server.Host, server.Port, server.HostHeader = server.HTTPProxyHost, server.HTTPProxyPort, ""
	switch {
	case server.Host == "":
		return server, serverconn.NewInvalidFieldError("httpProxyHost")
	case server.Port < 1 || server.Port > math.MaxUint16:
		return server, serverconn.NewInvalidFieldError("httpProxyPort")
	}
	return server, nil
}

// NewLayer asks the proxy for the host and port of server. The proxy resolves the host.
func NewLayer(server contract.Server, customHeader http.Header) serverconn.Layer {
	target := net.JoinHostPort(server.Host, strconv.Itoa(server.Port))
	// A nil User-Agent suppresses Go's default.
	header := http.Header{"User-Agent": nil}
	maps.Copy(header, customHeader)
	if server.HTTPProxyUser != "" {
		login := server.HTTPProxyUser + ":" + server.HTTPProxyPassword
		header.Set("Proxy-Authorization", "Basic "+base64.StdEncoding.EncodeToString([]byte(login)))
	}
	return func(_ context.Context, conn net.Conn) (net.Conn, error) {
		request := &http.Request{Method: http.MethodConnect, URL: &url.URL{Host: target}, Header: header}
		if err := request.Write(conn); err != nil {
			return nil, err
		}
		reader := bufio.NewReader(conn)
		return &serverconn.ReaderConn{Conn: conn, Reader: reader}, httpclient.ReadResponse(reader, http.StatusOK)
	}
}
