package xray

import (
	"cmp"
	"context"
	"net"

	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/infra/conf"
	httpheader "github.com/xtls/xray-core/transport/internet/headers/http"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/plugin"
	"homeport/core/internal/outbound/transport"
)

// layeredDialer serves the transports that use one TCP connection per request.
type layeredDialer struct {
	*secureDialer
	pool *transport.Pool[*socketConnection]
	// layers completes every handshake. earlyDataLayers, for a flow that is
	// already waiting, may postpone one until it can carry the first payload.
	layers, earlyDataLayers []layer
}

func newLayeredDialer(server contract.Server, connector *transport.Connector) (serverDialer, error) {
	if server.Plugin == "v2ray-plugin" {
		server = applyV2RayPluginOptions(server)
	}
	protocols := http1Protocols
	if cmp.Or(server.Network, "tcp") == "tcp" {
		protocols = getTCPProtocols(server)
	}
	secure, err := newSecureDialer(server, connector, protocols)
	if err != nil {
		return nil, err
	}
	dialer := &layeredDialer{secureDialer: secure, layers: newLayers(server, false), earlyDataLayers: newLayers(server, true)}
	dialer.pool = transport.NewPool(connector.GetContext(), func(ctx context.Context) (*socketConnection, error) {
		return dialer.dialLayers(ctx, dialer.layers)
	})
	return dialer, nil
}

func newLayers(server contract.Server, allowsEarlyData bool) []layer {
	var layers []layer
	switch {
	case server.Network == "ws":
		layers = append(layers, newUpgrade(server, allowsEarlyData).addWebSocket)
	case server.Network == "httpupgrade":
		// Without TLS records between them, the server drops data after the header.
		layers = append(layers, newUpgrade(server, allowsEarlyData && server.Security == "tls").addHTTPUpgrade)
	case server.HeaderType == "http":
		layers = append(layers, newHTTPHeaderLayer(server))
	}
	options := plugin.ParseOptions(server.PluginOptions)
	switch {
	case server.Plugin == "obfs-local":
		layers = append(layers, func(_ context.Context, conn net.Conn) (net.Conn, error) {
			return plugin.NewObfsConn(conn, options, server.Port), nil
		})
	case server.Plugin == "v2ray-plugin" && options["mux"] != "0":
		layers = append(layers, addMuxSession)
	}
	return layers
}

func newHTTPHeaderLayer(server contract.Server) layer {
	settings := conf.Authenticator{Request: conf.AuthenticatorRequest{Path: transport.SplitList(server.Path)}}
	hosts := transport.SplitList(server.HostHeader)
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

func (dialer *layeredDialer) dialConnection(ctx context.Context) (*connection, error) {
	if pooled, isAvailable := dialer.pool.TakeConnection(); isAvailable {
		return pooled.connection, nil
	}
	dialed, err := dialer.dialLayers(ctx, dialer.earlyDataLayers)
	if err != nil {
		return nil, err
	}
	return dialed.connection, nil
}

func (dialer *layeredDialer) dialLayers(ctx context.Context, layers []layer) (*socketConnection, error) {
	dialed, err := dialer.dialSecured(ctx)
	if err != nil {
		return nil, err
	}
	for _, wrap := range layers {
		err := dialer.connector.RunStep(ctx, transport.StepHandshake, dialed.socket, func() (err error) {
			dialed.conn, err = wrap(ctx, dialed.conn)
			return err
		})
		if err != nil {
			dialed.Close()
			return nil, err
		}
		if postponed, isPostponed := dialed.conn.(*earlyDataConn); isPostponed {
			dialed.Closer = common.ChainedClosable{dialed.Closer, postponed}
		}
	}
	return dialed, nil
}
