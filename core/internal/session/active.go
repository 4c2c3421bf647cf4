package session

import (
	"reflect"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/hostname"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/policy"
	"homeport/core/internal/relay"
	"homeport/core/internal/routing"
	"homeport/core/internal/tunnel"
	"homeport/core/internal/underlay"
)

// activeSession is one run of one mode. The lock of the Controller guards it.
type activeSession struct {
	network        *underlay.Network
	profile        contract.Profile
	relay          *relay.Relay
	forwarder      dns.Forwarder
	onStatusChange func()
	// tunnel is nil in Control.
	tunnel       *tunnel.Tunnel
	tunnelStatus tunnel.Status
	// dnsRouter is nil in Control.
	dnsRouter *dns.Router
	rules     routing.Rules
	// routedServer is the server for which the policy was built.
	routedServer contract.Server
	// controlResolvers is nil until the forwarder of Control runs.
	controlResolvers *[]contract.Resolver
	// blockingFailure is set while the TUN could not be made to match profile,
	// and after a panic.
	blockingFailure *contract.Failure
	// connectTimeMs is the elapsed real time at the first StateConnected.
	connectTimeMs *int64
}

func (c *Controller) newActiveSession(mode contract.Mode) *activeSession {
	active := &activeSession{network: c.network, onStatusChange: func() { c.synchronize(func() {}) }}
	config := relay.Config{
		Platform:  c.platform,
		Clock:     c.clock,
		Resolver:  &active.forwarder,
		NewDirect: c.network.NewDirect,
		FlowLimit: relay.DefaultFlowLimit,
	}
	if mode == contract.ModeTunnel {
		active.tunnel = tunnel.New(tunnel.Config{
			Clock:              c.clock,
			NewProxy:           proxy.NewWithDialer,
			Searcher:           c.searcher,
			DetectFreeze:       dns.DetectConnectionFreeze,
			OnStatusChange:     active.onStatusChange,
			OnConnectionChange: func(origin *dns.Origin) { active.forwarder.UseTunnel(active.tunnel.ExchangeDNS, origin) },
		}, c.network.GetState())
		active.forwarder.OnLookup, config.GetProxy = active.tunnel.RecordLookup, active.tunnel.GetUpstream
		active.forwarder.OnCacheMiss = active.tunnel.StartEarlyDial
		active.dnsRouter = dns.NewRouter(&active.forwarder, c.network.ExchangeDNS, hostname.NewTable(c.clock))
		config.Resolver = active.dnsRouter
	}
	active.relay = relay.New(config)
	return active
}

// startUpstream follows the opening of the TUN, because Android can protect a
// socket only while the VPN service runs.
func (active *activeSession) startUpstream() {
	active.blockingFailure = nil
	if active.tunnel != nil {
		active.tunnel.ApplyProfile(*active.profile.Tunnel)
	} else if !reflect.DeepEqual(active.controlResolvers, &active.profile.Control.Resolvers) {
		active.connectControlDNS()
	}
}

func (active *activeSession) connectControlDNS() {
	active.controlResolvers = new(active.profile.Control.Resolvers)
	active.forwarder.UseControl(active.network, *active.controlResolvers, active.onStatusChange)
}

func (active *activeSession) applyNetwork(hasChanged bool) {
	active.refreshPolicy()
	if hasChanged {
		active.relay.ResetDirectFlows()
	}
	if hasChanged && active.dnsRouter != nil {
		active.dnsRouter.ResetDirectCache()
	}
	if active.tunnel != nil {
		active.tunnel.SetNetwork(active.network.GetState())
	} else if hasChanged && active.controlResolvers != nil {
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
	}
	active.controlResolvers = nil
	active.forwarder.Close()
}

func (active *activeSession) close() {
	active.relay.Close()
	if active.dnsRouter != nil {
		active.dnsRouter.Close()
	}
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
		return active.tunnelStatus
	default:
		return tunnel.Status{State: contract.StateConnected, Failure: active.getControlLimitation()}
	}
}

// getControlLimitation returns the reason why lookups fail in Control, or nil.
func (active *activeSession) getControlLimitation() *contract.Failure {
	switch network := active.network.GetState(); {
	case network.ID == "":
		return &contract.Failure{Code: contract.FailureNoNetwork, Stage: contract.StageNetwork}
	case !active.forwarder.IsResolverFailing():
		return nil
	case network.IsCaptivePortal:
		return &contract.Failure{Code: contract.FailureCaptivePortal, Stage: contract.StageNetwork}
	default:
		return &contract.Failure{Code: contract.FailureResolverFailed, Stage: contract.StageTraffic}
	}
}
