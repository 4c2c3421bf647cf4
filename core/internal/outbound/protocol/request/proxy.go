// Package request is the outbound.Proxy of the protocols that open one request
// per flow. Such a protocol supplies only its Codec.
//
// Xray supplies the wire formats. Its handlers and dialers are not used: they
// keep connections in process-global pools, hide the cause of a failure, and
// decode on goroutines whose panics cannot be recovered.
package request

import (
	"context"
	"net/netip"

	"github.com/xtls/xray-core/common/log"
	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

// Xray's default log handler writes to standard output.
func init() {
	log.RegisterHandler(discardingLogHandler{})
}

type discardingLogHandler struct{}

func (discardingLogHandler) Handle(log.Message) {}

// OpenFunc starts a request for destination, whose network is TCP or UDP.
type OpenFunc func(ctx context.Context, destination xnet.Destination) (*Request, error)

type proxy struct {
	*serverconn.Connector
	dialer serverconn.Dialer
	open   OpenFunc
}

// NewProxy returns a Proxy for a protocol whose open function dials with dialer.
func NewProxy(connector *serverconn.Connector, dialer serverconn.Dialer, open OpenFunc) outbound.Proxy {
	return &proxy{Connector: connector, dialer: dialer, open: open}
}

func (proxy *proxy) Connect(ctx context.Context) error {
	ctx, cancel := proxy.BindContext(ctx)
	defer cancel()
	return proxy.dialer.Prepare(ctx)
}

func (proxy *proxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	host, port, err := underlay.SplitHostPort(address)
	if err != nil {
		return nil, err
	}
	opened, err := proxy.openChannel(ctx, xnet.TCPDestination(xnet.ParseAddress(host), xnet.Port(port)))
	if err != nil {
		return nil, err
	}
	return flow.NewStream(proxy.GetContext(), opened), nil
}

func (proxy *proxy) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	return openAssociation(ctx, proxy, destination)
}

func (proxy *proxy) EnablePreconnect() {
	// The other transports multiplex flows on a connection that is already open.
	if dialer, hasPool := proxy.dialer.(serverconn.PooledDialer); hasPool {
		dialer.EnablePreconnect()
	}
}

func (proxy *proxy) StartEarlyDial() {
	if dialer, hasPool := proxy.dialer.(serverconn.PooledDialer); hasPool {
		dialer.StartEarlyDial()
	}
}

func (proxy *proxy) openRequest(ctx context.Context, destination xnet.Destination) (opened *Request, err error) {
	defer panics.Recover(&err)
	ctx, cancel := proxy.BindContext(ctx)
	defer cancel()
	if opened, err = proxy.open(ctx, destination); err == nil {
		proxy.RecordStep(serverconn.StepLogin)
	}
	return opened, err
}
