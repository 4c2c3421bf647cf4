// Package plugin implements the Shadowsocks plugins obfs-local and v2ray-plugin.
package plugin

import (
	"context"
	"net"
	"regexp"
	"strings"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

var (
	optionPattern = regexp.MustCompile(`(?:\\.|[^;\\])+`)
	escapePattern = regexp.MustCompile(`\\(.)`)
)

// NewLayers returns the layers that server.Plugin adds above the transport.
func NewLayers(server contract.Server) ([]serverconn.Layer, error) {
	options := parseOptions(server.PluginOptions)
	switch {
	case server.Plugin == "", server.Plugin == "v2ray-plugin" && options["mux"] == "0":
		return nil, nil
	case server.Plugin == "v2ray-plugin":
		return []serverconn.Layer{addMuxSession}, nil
	case server.Plugin == "obfs-local":
		return []serverconn.Layer{func(_ context.Context, conn net.Conn) (net.Conn, error) {
			return newObfsConn(conn, options, server.Port), nil
		}}, nil
	}
	return nil, serverconn.NewUnsupportedError("Shadowsocks plugin")
}

// parseOptions reads SIP003 options such as `tls;path=/a\;b`. An option without
// a value maps to an empty string.
func parseOptions(text string) map[string]string {
	options := map[string]string{}
	for _, option := range optionPattern.FindAllString(text, -1) {
		key, value, _ := strings.Cut(option, "=")
		options[strings.TrimSpace(key)] = escapePattern.ReplaceAllString(strings.TrimSpace(value), "$1")
	}
	return options
}
