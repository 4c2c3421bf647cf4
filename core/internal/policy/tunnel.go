package policy

import (
	"net/netip"

	"homeport/core/internal/contract"
)

type tunnelPolicy struct {
	hasLANBypass  bool
	isIncludeMode bool
	isExcludeMode bool
	hasPrivateDNS bool
}

func (tunnelPolicy) IsResolverAddress(destination netip.AddrPort) bool {
	return destination == ResolverAddress
}

func (policy tunnelPolicy) IsDirectSenderAllowed(sender netip.Addr) bool {
	return policy.isBypassed(sender)
}

func (policy tunnelPolicy) GetAction(destination netip.AddrPort, getOwner OwnerLookup) Action {
	address, port := destination.Addr(), destination.Port()
	isBypassed := policy.isBypassed(address)
	switch {
	case isGroupAddress(address):
		return ActionDrop
	case policy.requiresOwner(destination) && getOwner().UID == contract.UnknownUID:
		return ActionRefuse
	case policy.IsResolverAddress(destination):
		return ActionResolve
	case isBypassed && (port == DNSPort || port == dnsOverTLSPort):
		return ActionRefuse
	case isBypassed:
		return ActionDirect
	case isUnroutable(address) || address.IsLinkLocalUnicast():
		return ActionRefuse
	default:
		return ActionProxy
	}
}

func (policy tunnelPolicy) isBypassed(address netip.Addr) bool {
	return policy.hasLANBypass && containsAddress(lanPrefixes, address)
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
