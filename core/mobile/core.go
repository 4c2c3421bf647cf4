package mobile

import (
	"errors"
	"sync/atomic"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/probe"
	"homeport/core/internal/recovery"
	"homeport/core/internal/session"
	"homeport/core/internal/underlay"
	"homeport/core/internal/widget"
)

var (
	errNotInitialized = errors.New("InitializeCore must be called first")
	currentCore       atomic.Pointer[core]
)

// core holds the parts that live as long as the process.
type core struct {
	network    *underlay.Network
	controller *session.Controller
	probes     *probe.Runner
	recovery   *recovery.Tracker
}

func newCore(platform contract.Platform) *core {
	network := underlay.New(platform)
	created := &core{network: network, controller: session.NewController(platform, network, clockwork.NewRealClock())}
	created.probes = probe.NewRunner(platform, network, created.controller.GetSearcher(), created.controller.EmitEvent, created.getVerifiedTunnel)
	created.probes.GetRoutes = created.controller.GetRoutes
	created.probes.GetControlDNS = created.controller.GetControlDNS
	created.recovery = recovery.NewTracker(platform)
	return created
}

// callCore turns a panic into an error, so that it does not end the host's process.
func callCore(call func(*core) error) error {
	current := currentCore.Load()
	if current == nil {
		return errNotInitialized
	}
	return panics.Catch(func() error { return call(current) })
}

// notifyCore is callCore for the calls that have no error result.
func notifyCore(call func(*core)) {
	_ = callCore(func(current *core) error {
		call(current)
		return nil
	})
}

func (c *core) getVerifiedTunnel() *probe.Tunnel {
	tunnel, exchangeDNS := c.controller.GetTunnel()
	if tunnel == nil {
		return nil
	}
	upstream, server := tunnel.GetVerifiedUpstream()
	if upstream == nil {
		return nil
	}
	return &probe.Tunnel{Server: server, Dialer: upstream, IPTunnel: upstream.IPTunnel, ExchangeDNS: exchangeDNS, Done: upstream.GetContext().Done()}
}

func (c *core) getWidgetStatus() contract.WidgetStatus {
	var dialer outbound.Dialer
	tunnel, _ := c.controller.GetTunnel()
	if verified := c.getVerifiedTunnel(); verified != nil && verified.Server.GetHomeRanges() != nil {
		// The internet is reached as if no tunnel ran.
		tunnel = nil
	} else if verified != nil {
		dialer = verified.Dialer
	}
	return widget.GetStatus(c.controller.GetStartProfile(), c.network, dialer, tunnel != nil)
}
