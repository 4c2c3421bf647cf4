package policy

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

const (
	publicAddress   = "203.0.113.1:443"
	resolverAddress = "198.18.0.2:53"
	appPackageName  = "app.homeport.vpn"
)

var (
	unknownOwner   = contract.ConnectionOwner{UID: contract.UnknownUID}
	selectedOwner  = contract.ConnectionOwner{UID: 10001, PackageNames: []string{"com.example.selected"}}
	otherOwner     = contract.ConnectionOwner{UID: 10002, PackageNames: []string{"com.example.other"}}
	sharedOwner    = contract.ConnectionOwner{UID: 10003, PackageNames: []string{"com.example.other", "com.example.selected"}}
	appOwner       = contract.ConnectionOwner{UID: 10004, PackageNames: []string{appPackageName}}
	systemResolver = contract.ConnectionOwner{UID: dnsResolverUID}
)

func newTunnelProfile(hasLANBypass bool, splitMode string, splitApps ...string) contract.Profile {
	tunnel := &contract.TunnelProfile{LANBypass: hasLANBypass, SplitMode: splitMode, SplitApps: splitApps}
	return contract.Profile{Mode: contract.ModeTunnel, Tunnel: tunnel, AppPackageName: appPackageName}
}

func newControlProfile(appMode string) contract.Profile {
	control := contract.ControlProfile{AppMode: appMode, Apps: selectedOwner.PackageNames}
	return contract.Profile{Mode: contract.ModeControl, Control: control, AppPackageName: appPackageName}
}

func newPolicy(profile contract.Profile, network contract.Network) Policy {
	if profile.Mode == contract.ModeControl {
		return NewControl(profile)
	}
	return NewTunnel(*profile.Tunnel, network, Routes{hasLANBypass: profile.Tunnel.LANBypass}, nil)
}

type actionCase struct {
	name        string
	rules       Policy
	destination string
	owner       contract.ConnectionOwner
	expected    Action
}

func runActionCases(t *testing.T, cases []actionCase) {
	for _, test := range cases {
		t.Run(test.name, func(t *testing.T) {
			action := test.rules.GetAction(netip.MustParseAddrPort(test.destination), "", func() contract.ConnectionOwner { return test.owner })
			assert.Equal(t, test.expected, action)
		})
	}
}

func TestTunnelRoutesByDestination(t *testing.T) {
	plain := newPolicy(newTunnelProfile(false, contract.SplitModeOff), contract.Network{})
	bypass := newPolicy(newTunnelProfile(true, contract.SplitModeOff), contract.Network{})
	runActionCases(t, []actionCase{
		{"public IPv4", plain, publicAddress, unknownOwner, ActionProxy},
		{"public IPv6", plain, "[2001:db8::1]:443", unknownOwner, ActionProxy},
		{"announced resolver", plain, resolverAddress, unknownOwner, ActionResolve},
		{"DNS over TLS to the announced resolver", plain, "198.18.0.2:853", unknownOwner, ActionRefuse},
		{"resolver chosen by an app", plain, "203.0.113.1:53", unknownOwner, ActionProxy},
		{"LAN without bypass", plain, "192.168.1.10:80", unknownOwner, ActionProxy},
		{"link-local without bypass", plain, "169.254.1.1:80", unknownOwner, ActionRefuse},
		{"loopback", plain, "127.0.0.1:80", unknownOwner, ActionRefuse},
		{"IPv4-mapped", bypass, "[::ffff:192.168.1.10]:80", unknownOwner, ActionRefuse},
		{"multicast", plain, "224.0.0.251:5353", unknownOwner, ActionDrop},
		{"broadcast", plain, "255.255.255.255:67", unknownOwner, ActionDrop},
		{"bypass of 10/8", bypass, "10.1.2.3:80", unknownOwner, ActionDirect},
		{"bypass of 172.16/12", bypass, "172.31.255.1:80", unknownOwner, ActionDirect},
		{"bypass of 192.168/16", bypass, "192.168.1.10:80", unknownOwner, ActionDirect},
		{"bypass of 169.254/16", bypass, "169.254.1.1:80", unknownOwner, ActionDirect},
		{"bypass of fe80::/10", bypass, "[fe80::1]:80", unknownOwner, ActionDirect},
		{"address after 172.16/12", bypass, "172.32.0.1:80", unknownOwner, ActionProxy},
		{"LAN DNS", bypass, "192.168.1.1:53", unknownOwner, ActionRefuse},
		{"LAN DNS over TLS", bypass, "192.168.1.1:853", unknownOwner, ActionRefuse},
	})
}

func TestSplitTunnelRefusesAppsOutsideTheVPN(t *testing.T) {
	includeProfile := newTunnelProfile(true, contract.SplitModeInclude, selectedOwner.PackageNames...)
	include := newPolicy(includeProfile, contract.Network{})
	includeWithPrivateDNS := newPolicy(includeProfile, contract.Network{PrivateDNSName: "dns.example"})
	exclude := newPolicy(newTunnelProfile(false, contract.SplitModeExclude, selectedOwner.PackageNames...), contract.Network{})
	runActionCases(t, []actionCase{
		{"included app", include, publicAddress, selectedOwner, ActionProxy},
		{"app that is not included", include, publicAddress, unknownOwner, ActionRefuse},
		{"LAN flow of an app that is not included", include, "192.168.1.10:80", unknownOwner, ActionRefuse},
		{"system resolver in include mode", include, resolverAddress, unknownOwner, ActionResolve},
		{"strict Private DNS in include mode", includeWithPrivateDNS, "203.0.113.1:853", unknownOwner, ActionProxy},
		{"port 853 without Private DNS", include, "203.0.113.1:853", unknownOwner, ActionRefuse},
		{"app that is not excluded", exclude, publicAddress, otherOwner, ActionProxy},
		{"excluded app", exclude, publicAddress, unknownOwner, ActionRefuse},
		{"lookup of an excluded app", exclude, resolverAddress, unknownOwner, ActionRefuse},
	})
}

func TestControlAppliesTheAppRule(t *testing.T) {
	off := newPolicy(newControlProfile(contract.AppModeOff), contract.Network{})
	block := newPolicy(newControlProfile(contract.AppModeBlock), contract.Network{})
	allow := newPolicy(newControlProfile(contract.AppModeAllow), contract.Network{})
	runActionCases(t, []actionCase{
		{"off: any app", off, publicAddress, unknownOwner, ActionDirect},
		{"off: LAN", off, "192.168.1.10:80", otherOwner, ActionDirect},
		{"off: resolver chosen by an app", off, "203.0.113.1:53", otherOwner, ActionResolve},
		{"off: DNS over TLS to the announced resolver", off, "198.18.0.2:853", systemResolver, ActionRefuse},
		{"block: selected app", block, publicAddress, selectedOwner, ActionRefuse},
		{"block: lookup of a selected app", block, resolverAddress, selectedOwner, ActionRefuse},
		{"block: DNS over TLS of a selected app", block, "203.0.113.1:853", selectedOwner, ActionRefuse},
		{"block: shared UID", block, publicAddress, sharedOwner, ActionRefuse},
		{"block: other app", block, publicAddress, otherOwner, ActionDirect},
		{"block: unknown owner", block, publicAddress, unknownOwner, ActionRefuse},
		{"allow: selected app", allow, "[2001:db8::1]:443", selectedOwner, ActionDirect},
		{"allow: newly installed app", allow, publicAddress, otherOwner, ActionRefuse},
		{"allow: unknown owner", allow, publicAddress, unknownOwner, ActionRefuse},
		{"allow: this app", allow, publicAddress, appOwner, ActionDirect},
		{"allow: system resolver", allow, resolverAddress, systemResolver, ActionResolve},
		{"allow: Private DNS", allow, "203.0.113.1:853", systemResolver, ActionDirect},
	})
}

func TestOwnerIsNotLookedUpWithoutAnAppRule(t *testing.T) {
	for _, profile := range []contract.Profile{newTunnelProfile(true, contract.SplitModeOff), newControlProfile(contract.AppModeOff)} {
		lookupCount := 0
		newPolicy(profile, contract.Network{}).GetAction(netip.MustParseAddrPort(publicAddress), "", func() contract.ConnectionOwner {
			lookupCount++
			return otherOwner
		})
		assert.Zero(t, lookupCount, profile.Mode)
	}
}

func TestLANBypassAcceptsDatagramsFromTheLANOnly(t *testing.T) {
	rules := newPolicy(newTunnelProfile(true, contract.SplitModeOff), contract.Network{})

	assert.True(t, rules.IsDirectSenderAllowed(netip.MustParseAddr("192.168.1.10")))
	assert.False(t, rules.IsDirectSenderAllowed(netip.MustParseAddr("203.0.113.1")))
	assert.False(t, rules.IsDirectSenderAllowed(netip.MustParseAddr("127.0.0.1")))
}
