// Package xray carries flows over VLESS, VMess, Trojan, Shadowsocks and
// Hysteria2. It is the only package of the shipped core that imports Xray.
//
// Xray supplies the wire formats. Its handlers and dialers are not used: they
// keep connections in process-global pools, hide the cause of a failure, and
// decode on goroutines whose panics cannot be recovered.
package xray

import (
	"context"
	"net/netip"

	"github.com/xtls/xray-core/common/log"
	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/transport"
	"homeport/core/internal/underlay"
)

// Xray's default log handler writes to standard output.
func init() {
	log.RegisterHandler(discardingLogHandler{})
}

type discardingLogHandler struct{}

func (discardingLogHandler) Handle(log.Message) {}

// protocolClient is one proxy protocol on top of its transport.
type protocolClient interface {
	// openRequest starts a request for destination, whose network is TCP or UDP.
	openRequest(ctx context.Context, destination xnet.Destination) (*request, error)
}

// serverDialer opens the connections that carry one request each.
type serverDialer interface {
	// prepare performs the handshakes with the server before the first request.
	prepare(ctx context.Context) error
	dialConnection(ctx context.Context) (*connection, error)
}

type proxy struct {
	*transport.Connector
	dialer serverDialer
	client protocolClient
}

// New returns a Proxy for a server that has no unsupported feature.
func New(server contract.Server, connector *transport.Connector) (outbound.Proxy, error) {
	if server.Protocol == "hysteria2" {
		return newHysteriaProxy(server, connector)
	}
	dialer, err := newServerDialer(server, connector)
	if err != nil {
		return nil, err
	}
	client, err := newProtocolClient(server, connector, dialer)
	if err != nil {
		return nil, err
	}
	return &proxy{Connector: connector, dialer: dialer, client: client}, nil
}

func newServerDialer(server contract.Server, connector *transport.Connector) (serverDialer, error) {
	switch server.Network {
	case "grpc":
		return newGRPCDialer(server, connector)
	case "xhttp":
		return newXHTTPDialer(server, connector)
	}
	return newLayeredDialer(server, connector)
}

func newProtocolClient(server contract.Server, connector *transport.Connector, dialer serverDialer) (protocolClient, error) {
	switch server.Protocol {
	case "vless":
		return newVLESSClient(server, connector, dialer)
	case "vmess":
		return newVMessClient(server, dialer)
	case "trojan":
		return newTrojanClient(server, dialer)
	case "shadowsocks":
		return newShadowsocksClient(server, connector, dialer)
	}
	return nil, transport.NewInvalidFieldError("protocol")
}

func (proxy *proxy) Connect(ctx context.Context) error {
	ctx, cancel := proxy.BindContext(ctx)
	defer cancel()
	return proxy.dialer.prepare(ctx)
}

func (proxy *proxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	host, port, err := underlay.SplitHostPort(address)
	if err != nil {
		return nil, err
	}
	opened, err := proxy.openRequest(ctx, xnet.TCPDestination(xnet.ParseAddress(host), xnet.Port(port)))
	if err != nil {
		return nil, err
	}
	return flow.NewStream(proxy.GetContext(), newChannel(opened)), nil
}

func (proxy *proxy) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	return openAssociation(ctx, proxy, destination)
}

func (proxy *proxy) EnablePreconnect() {
	// The other transports multiplex flows on a connection that is already open.
	if dialer, hasPool := proxy.dialer.(*layeredDialer); hasPool {
		dialer.pool.Enable()
	}
}

func (proxy *proxy) GetBanner() string {
	return ""
}

func (proxy *proxy) openRequest(ctx context.Context, destination xnet.Destination) (opened *request, err error) {
	defer outbound.RecoverPanic(&err)
	ctx, cancel := proxy.BindContext(ctx)
	defer cancel()
	if opened, err = proxy.client.openRequest(ctx, destination); err == nil {
		proxy.RecordStep(transport.StepLogin)
	}
	return opened, err
}
