package policy

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
)

// Values of android.os.Process and android.os.UserHandle.
const (
	rootUID             = 0
	dnsResolverUID      = 1051
	firstApplicationUID = 10000
	uidsPerUser         = 100000
)

type controlPolicy struct {
	withoutHostnames
	appMode        string
	appPackageName string
	isSelected     map[string]bool
}

// NewControl returns the rules of Control.
func NewControl(profile contract.Profile) Policy {
	isSelected := make(map[string]bool, len(profile.Control.Apps))
	for _, packageName := range profile.Control.Apps {
		isSelected[packageName] = true
	}
	return controlPolicy{appMode: profile.Control.AppMode, appPackageName: profile.AppPackageName, isSelected: isSelected}
}

// IsResolverAddress includes the resolvers that apps name themselves, so that
// only the chosen provider receives unencrypted lookups.
func (controlPolicy) IsResolverAddress(destination netip.AddrPort) bool {
	return destination.Port() == DNSPort && !isGroupAddress(destination.Addr())
}

// IsDirectSenderAllowed accepts every peer, as a socket does without Control.
func (controlPolicy) IsDirectSenderAllowed(sender netip.Addr) bool {
	return !isUnroutable(sender)
}

func (policy controlPolicy) GetAction(destination netip.AddrPort, _ string, getOwner OwnerLookup) Action {
	switch {
	case isGroupAddress(destination.Addr()):
		return ActionDrop
	case policy.hasAppRule() && !policy.isAllowed(destination, getOwner()):
		return ActionRefuse
	case policy.IsResolverAddress(destination):
		return ActionResolve
	case isUnroutable(destination.Addr()):
		return ActionRefuse
	default:
		return ActionDirect
	}
}

func (policy controlPolicy) hasAppRule() bool {
	return policy.appMode == contract.AppModeAllow || (policy.appMode == contract.AppModeBlock && len(policy.isSelected) > 0)
}

func (policy controlPolicy) isAllowed(destination netip.AddrPort, owner contract.ConnectionOwner) bool {
	if isSystemLookup(destination, owner) || slices.Contains(owner.PackageNames, policy.appPackageName) {
		return true
	}
	if owner.UID == contract.UnknownUID {
		return false
	}
	isSelected := slices.ContainsFunc(owner.PackageNames, func(packageName string) bool { return policy.isSelected[packageName] })
	return isSelected == (policy.appMode == contract.AppModeAllow)
}

// isSystemLookup reports whether Android may be resolving a name on behalf of
// an allowed app: on Android 10, and with Private DNS, it uses its own UID.
func isSystemLookup(destination netip.AddrPort, owner contract.ConnectionOwner) bool {
	if destination == ResolverAddress {
		return owner.UID == contract.UnknownUID || owner.UID%uidsPerUser < firstApplicationUID
	}
	return destination.Port() == dnsOverTLSPort && (owner.UID == rootUID || owner.UID == dnsResolverUID)
}
