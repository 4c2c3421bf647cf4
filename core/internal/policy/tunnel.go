package policy

import (
	"net/netip"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
)

type tunnelPolicy struct {
	routes        Routes
	names         NameSource
	isIncludeMode bool
	isExcludeMode bool
	hasPrivateDNS bool
}

// NewTunnel returns the rules of the tunnel on network. names may be nil when
// routes has no domain rule.
func NewTunnel(profile contract.TunnelProfile, network contract.Network, routes Routes, names NameSource) Policy {
	return tunnelPolicy{
		routes:        routes,
		names:         names,
		isIncludeMode: profile.SplitMode == contract.SplitModeInclude,
		isExcludeMode: profile.SplitMode == contract.SplitModeExclude && len(profile.SplitApps) > 0,
		hasPrivateDNS: network.PrivateDNSName != "",
	}
}

func (tunnelPolicy) IsResolverAddress(destination netip.AddrPort) bool {
	return destination == ResolverAddress
}

func (policy tunnelPolicy) IsDirectSenderAllowed(sender netip.Addr) bool {
	peer := netip.AddrPortFrom(sender, 0)
	return !isUnroutable(sender) && policy.decideFlow(policy.getResolvedHostname(peer), peer).Route == routing.RouteDirect
}

func (policy tunnelPolicy) GetAction(destination netip.AddrPort, hostname string, getOwner OwnerLookup) Action {
	address := destination.Addr()
	decision := policy.decideFlow(hostname, destination)
	switch {
	case isGroupAddress(address):
		return ActionDrop
	case policy.requiresOwner(destination) && getOwner().UID == contract.UnknownUID:
		return ActionRefuse
	case policy.IsResolverAddress(destination):
		return ActionResolve
	case isUnroutable(address), decision.Route == routing.RouteBlock:
		return ActionRefuse
	case decision.Source == routing.SourceLANBypass && isDNSPort(destination.Port()):
		return ActionRefuse
	case decision.Route == routing.RouteDirect:
		return ActionDirect
	case address.IsLinkLocalUnicast():
		return ActionRefuse
	default:
		return ActionProxy
	}
}

// requiresOwner reports whether a flow must prove that it is from a tunneled
// app. An app outside the VPN can bind to its interface, and Android reports no
// owner for it. In include mode that is also true of the system resolver.
func (policy tunnelPolicy) requiresOwner(destination netip.AddrPort) bool {
	if !policy.isIncludeMode {
		return policy.isExcludeMode
	}
	isPrivateDNS := policy.hasPrivateDNS && destination.Port() == dnsOverTLSPort
	return !isPrivateDNS && !policy.IsResolverAddress(destination)
}
