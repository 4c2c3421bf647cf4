package tcp

import (
	"context"
	"net"

	"github.com/xtls/xray-core/infra/conf"
	httpheader "github.com/xtls/xray-core/transport/internet/headers/http"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

// NewHTTPHeaderLayer precedes each direction with an HTTP header.
func NewHTTPHeaderLayer(server contract.Server) serverconn.Layer {
	settings := conf.Authenticator{Request: conf.AuthenticatorRequest{Path: contract.SplitList(server.Path)}}
	hosts := contract.SplitList(server.HostHeader)
	return func(ctx context.Context, conn net.Conn) (net.Conn, error) {
		message, err := settings.Build()
		if err != nil {
			return nil, err
		}
		config := message.(*httpheader.Config)
		for _, header := range config.Request.Header {
			if header.Name == "Host" && len(hosts) > 0 {
				header.Value = hosts
			}
		}
		authenticator, err := httpheader.NewAuthenticator(ctx, config)
		return authenticator.Client(conn), err
	}
}
