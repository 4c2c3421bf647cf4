package session

import (
	"reflect"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/policy"
	"homeport/core/internal/relay"
	"homeport/core/internal/tunnel"
	"homeport/core/internal/underlay"
)

// activeSession is one run of one mode. The lock of the Controller guards it.
type activeSession struct {
	network *underlay.Network
	profile contract.Profile
	relay   *relay.Relay
	// Exactly one of tunnel and control is set.
	tunnel  *tunnel.Tunnel
	control *controlDNS
	// blockingFailure is set while the TUN could not be made to match profile,
	// and after a panic.
	blockingFailure *contract.Failure
	// isManagedByApp is true once the app has applied a profile.
	isManagedByApp bool
	// connectTimeMs is the elapsed real time at the first StateConnected.
	connectTimeMs *int64
}

// controlDNS is the forwarder of Control.
type controlDNS struct {
	dns.Forwarder
	resolvers      []contract.Resolver
	isStarted      bool
	onStatusChange func()
}

func (c *Controller) newActiveSession(mode contract.Mode) *activeSession {
	active := &activeSession{network: c.network}
	config := relay.Config{Platform: c.platform, Clock: c.clock, NewDirect: c.network.NewDirect, FlowLimit: relay.DefaultFlowLimit}
	if mode == contract.ModeControl {
		active.control = &controlDNS{onStatusChange: func() { c.synchronize(func() {}) }}
		config.Resolver = active.control
	} else {
		active.tunnel = tunnel.New(tunnel.Config{
			Clock:        c.clock,
			Synchronize:  c.synchronize,
			NewProxy:     func(server contract.Server) (outbound.Proxy, error) { return proxy.New(server, c.network) },
			Verify:       dns.Verify,
			DetectFreeze: dns.DetectConnectionFreeze,
		}, c.network.GetState())
		config.Resolver, config.GetProxy = active.tunnel, active.tunnel.GetUpstream
	}
	active.relay = relay.New(config)
	return active
}

func (active *activeSession) applyPolicy() {
	active.relay.SetPolicy(policy.New(active.profile, active.network.GetState()))
}

// startUpstream follows the opening of the TUN, because Android can protect a
// socket only while the VPN service runs.
func (active *activeSession) startUpstream() {
	active.blockingFailure = nil
	if active.tunnel != nil {
		active.tunnel.ApplyProfile(*active.profile.Tunnel)
	} else if !active.control.isStarted || !reflect.DeepEqual(active.control.resolvers, active.profile.Control.Resolvers) {
		active.connectControlDNS()
	}
}

func (active *activeSession) connectControlDNS() {
	control := active.control
	control.resolvers, control.isStarted = active.profile.Control.Resolvers, true
	control.UseControl(active.network, control.resolvers, control.onStatusChange)
}

func (active *activeSession) applyNetwork(hasChanged bool) {
	if active.blockingFailure == nil {
		active.applyPolicy()
	}
	if hasChanged {
		active.relay.ResetDirectFlows()
	}
	if active.tunnel != nil {
		active.tunnel.SetNetwork(active.network.GetState())
	} else if hasChanged && active.control.isStarted {
		active.connectControlDNS()
	}
}

func (active *activeSession) blockTraffic(blockingFailure *contract.Failure) {
	active.blockingFailure = blockingFailure
	active.relay.SetPolicy(policy.RefuseAll{})
	active.stopUpstream()
}

func (active *activeSession) stopUpstream() {
	if active.tunnel != nil {
		active.tunnel.Stop()
		return
	}
	active.control.isStarted = false
	active.control.Close()
}

func (active *activeSession) close() {
	active.relay.Close()
	active.stopUpstream()
}

// getStatus describes Control as a tunnel without a server.
func (active *activeSession) getStatus() tunnel.Status {
	switch {
	case active.blockingFailure != nil && active.tunnel != nil:
		return tunnel.Status{State: contract.StateError, Failure: active.blockingFailure, ActiveServer: active.profile.Tunnel.Server}
	case active.blockingFailure != nil:
		return tunnel.Status{State: contract.StateError, Failure: active.blockingFailure}
	case active.tunnel != nil:
		return active.tunnel.GetStatus()
	default:
		return tunnel.Status{State: contract.StateConnected}
	}
}
