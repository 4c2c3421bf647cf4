package policy

import (
	"context"
	"net/netip"

	"homeport/core/internal/routing"
)

// ambiguousHostname stands for several names whose routes differ. No name
// contains a backslash after hostname.Normalize.
const ambiguousHostname = `\ambiguous`

// NameSource knows the DNS answers of the session.
type NameSource interface {
	// GetNames returns the names that recently resolved to address, oldest first.
	GetNames(address netip.Addr) []string
	// HasAddress reports whether name resolves to address. It may look name up.
	HasAddress(ctx context.Context, name string, address netip.Addr) bool
}

func (policy tunnelPolicy) DependsOnHostname(destination netip.AddrPort) bool {
	if isDNSPort(destination.Port()) || isUnroutable(destination.Addr()) || isGroupAddress(destination.Addr()) {
		return false
	}
	return policy.routes.rules.CanHostnameOverride(policy.routes.DecideFlow("", destination))
}

// IdentifyHost ignores a claimedName that would send the flow direct and does not
// resolve to destination, since an app can put any name in an SNI.
func (policy tunnelPolicy) IdentifyHost(ctx context.Context, destination netip.AddrPort, claimedName string) string {
	resolvedName := policy.getResolvedHostname(destination)
	if claimedName == "" {
		return resolvedName
	}
	isDirect := func(hostname string) bool {
		return policy.decideFlow(hostname, destination).Route == routing.RouteDirect
	}
	if isDirect(claimedName) && !isDirect(resolvedName) && !policy.names.HasAddress(ctx, claimedName, destination.Addr()) {
		return resolvedName
	}
	return claimedName
}

// getResolvedHostname returns the latest name that resolved to destination.
func (policy tunnelPolicy) getResolvedHostname(destination netip.AddrPort) string {
	if policy.names == nil {
		return ""
	}
	names := policy.names.GetNames(destination.Addr())
	if len(names) == 0 {
		return ""
	}
	latestName, earlierNames := names[len(names)-1], names[:len(names)-1]
	for _, name := range earlierNames {
		if policy.decideFlow(name, destination).Route != policy.decideFlow(latestName, destination).Route {
			return ambiguousHostname
		}
	}
	return latestName
}

func (policy tunnelPolicy) decideFlow(hostname string, destination netip.AddrPort) routing.Decision {
	if hostname == ambiguousHostname {
		return routing.DefaultDecision
	}
	return policy.routes.DecideFlow(hostname, destination)
}

// withoutHostnames is part of each Policy that has no domain rules.
type withoutHostnames struct{}

func (withoutHostnames) DependsOnHostname(netip.AddrPort) bool { return false }

func (withoutHostnames) IdentifyHost(context.Context, netip.AddrPort, string) string { return "" }
