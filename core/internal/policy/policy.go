// Package policy decides which apps and addresses enter the TUN, and where each
// flow goes from there.
package policy

import (
	"context"
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
)

// Action is the treatment of one flow.
type Action int

// The zero value refuses.
const (
	// ActionRefuse answers with a TCP reset or ICMP port unreachable.
	ActionRefuse Action = iota
	// ActionDrop discards silently, as multicast and broadcast require.
	ActionDrop
	// ActionResolve answers from the session's DNS forwarder.
	ActionResolve
	// ActionProxy sends the flow through the user's server.
	ActionProxy
	// ActionDirect sends the flow over the underlying network.
	ActionDirect
)

// DNSPort is the port of unencrypted DNS.
const DNSPort = 53

const dnsOverTLSPort = 853

var (
	broadcastAddress = netip.MustParseAddr("255.255.255.255")
	lanPrefixes      = []netip.Prefix{
		netip.MustParsePrefix("10.0.0.0/8"),
		netip.MustParsePrefix("172.16.0.0/12"),
		netip.MustParsePrefix("192.168.0.0/16"),
		netip.MustParsePrefix("169.254.0.0/16"),
		netip.MustParsePrefix("fe80::/10"),
	}
)

// OwnerLookup returns the owner of the flow that is being decided. It costs a
// call to the system, so a Policy uses it only when a rule depends on the owner.
type OwnerLookup func() contract.ConnectionOwner

// Policy is an immutable set of rules.
type Policy interface {
	// IsResolverAddress reports whether the forwarder serves destination.
	IsResolverAddress(destination netip.AddrPort) bool
	// DependsOnHostname reports whether a flow's SNI or Host can change its action.
	DependsOnHostname(destination netip.AddrPort) bool
	// IdentifyHost returns the hostname argument of GetAction. claimedName is the
	// flow's SNI or Host. Unless that is empty, the call may wait for a lookup.
	IdentifyHost(ctx context.Context, destination netip.AddrPort, claimedName string) string
	GetAction(destination netip.AddrPort, hostname string, getOwner OwnerLookup) Action
	// IsDirectSenderAllowed reports whether a direct UDP flow may receive from sender.
	IsDirectSenderAllowed(sender netip.Addr) bool
}

func isGroupAddress(address netip.Addr) bool {
	return address.IsMulticast() || address == broadcastAddress
}

// isUnroutable reports whether address has no meaning beyond this device.
func isUnroutable(address netip.Addr) bool {
	return address.IsLoopback() || address.IsUnspecified() || address.Is4In6() || containsAddress(tunPrefixes, address)
}

func containsAddress(prefixes []netip.Prefix, address netip.Addr) bool {
	return slices.ContainsFunc(prefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// RefuseAll is the policy of a session whose TUN does not match its profile.
type RefuseAll struct{ withoutHostnames }

// IsResolverAddress is always false.
func (RefuseAll) IsResolverAddress(netip.AddrPort) bool { return false }

// IsDirectSenderAllowed is always false.
func (RefuseAll) IsDirectSenderAllowed(netip.Addr) bool { return false }

// GetAction lets no flow through.
func (RefuseAll) GetAction(destination netip.AddrPort, _ string, _ OwnerLookup) Action {
	if isGroupAddress(destination.Addr()) {
		return ActionDrop
	}
	return ActionRefuse
}
