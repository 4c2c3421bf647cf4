package relay

import (
	"context"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// Upstream is an outbound together with the flows that use it.
type Upstream struct {
	IPv4, IPv6 FamilyGate
	// IPTunnel carries pings. It is nil for any other kind of outbound.
	IPTunnel outbound.IPTunnel

	outbound outbound.Outbound
	ctx      context.Context
	cancel   context.CancelFunc
	// udpContext ends with ctx, or earlier with CloseUDPFlows.
	udpContext context.Context
	cancelUDP  context.CancelFunc
	udpBackoff udpBackoff
}

// NewUpstream takes ownership of target.
func NewUpstream(target outbound.Outbound) *Upstream {
	ctx, cancel := context.WithCancel(context.Background())
	context.AfterFunc(ctx, func() { _ = panics.Catch(target.Close) })
	udpContext, cancelUDP := context.WithCancel(ctx)
	return &Upstream{outbound: target, ctx: ctx, cancel: cancel, udpContext: udpContext, cancelUDP: cancelUDP}
}

// GetContext returns a context that Close cancels.
func (upstream *Upstream) GetContext() context.Context {
	return upstream.ctx
}

// DialTCP opens a flow for the core itself.
func (upstream *Upstream) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	return upstream.outbound.DialTCP(ctx, address)
}

// Close resets the flows and closes the outbound. It does not block.
func (upstream *Upstream) Close() {
	upstream.cancel()
}

// CloseUDPFlows moves each UDP socket to the next upstream, and keeps the TCP flows,
// which cannot move.
func (upstream *Upstream) CloseUDPFlows() {
	upstream.cancelUDP()
}

func (upstream *Upstream) getFlowContext(protocol int32) context.Context {
	if protocol == protocolUDP {
		return upstream.udpContext
	}
	return upstream.ctx
}

// admitFlow lets every private address pass, because no probe covers the server's own network.
func (upstream *Upstream) admitFlow(ctx context.Context, id flowID) error {
	switch address := id.destination.Addr(); {
	case !outbound.IsPublicAddress(address):
		return nil
	case address.Is4():
		return upstream.IPv4.admitFlow(ctx, id.protocol)
	default:
		return upstream.IPv6.admitFlow(ctx, id.protocol)
	}
}
