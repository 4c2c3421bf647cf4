package relay

import (
	"context"
	"net/netip"
	"sync/atomic"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// Upstream is an outbound together with the flows that use it.
type Upstream struct {
	outbound outbound.Outbound
	ctx      context.Context
	cancel   context.CancelFunc

	hasIPv6Response    atomic.Bool
	hasIPv6ProbeFailed atomic.Bool
}

// NewUpstream takes ownership of target.
func NewUpstream(target outbound.Outbound) *Upstream {
	ctx, cancel := context.WithCancel(context.Background())
	context.AfterFunc(ctx, func() { _ = panics.Catch(target.Close) })
	return &Upstream{outbound: target, ctx: ctx, cancel: cancel}
}

// GetContext returns a context that Close cancels.
func (upstream *Upstream) GetContext() context.Context {
	return upstream.ctx
}

// DialTCP opens a flow for the core itself.
func (upstream *Upstream) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	return upstream.outbound.DialTCP(ctx, address)
}

// SetIPv6Support records the result of a probe. Without support, IPv6 flows
// are refused at once, so that apps use IPv4.
func (upstream *Upstream) SetIPv6Support(isSupported bool) {
	if isSupported {
		upstream.hasIPv6Response.Store(true)
	} else {
		upstream.hasIPv6ProbeFailed.Store(true)
	}
}

// Close resets the flows and closes the outbound. It does not block.
func (upstream *Upstream) Close() {
	upstream.cancel()
}

func (upstream *Upstream) isFamilyProven(address netip.Addr) bool {
	return address.Is4() || upstream.hasIPv6Response.Load()
}

func (upstream *Upstream) isFamilyRefused(address netip.Addr) bool {
	return !upstream.isFamilyProven(address) && upstream.hasIPv6ProbeFailed.Load()
}

func (upstream *Upstream) recordResponse(sender netip.Addr) {
	if !upstream.isFamilyProven(sender) {
		upstream.SetIPv6Support(true)
	}
}
