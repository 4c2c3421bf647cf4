package policy

import (
	"net/netip"
	"slices"

	"go4.org/netipx"

	"homeport/core/internal/contract"
)

// TunMTU is large because each packet costs a system call, and TCP terminates
// in the core, so no packet of this size reaches the network.
const TunMTU = 9000

// ResolverAddress is the DNS server that the TUN announces to apps.
var ResolverAddress = netip.MustParseAddrPort("198.18.0.2:53")

var (
	// With a unique local IPv6 source, RFC 6724 makes apps prefer IPv4, which
	// every server carries.
	tunPrefixes   = []netip.Prefix{netip.MustParsePrefix("198.18.0.1/30"), netip.MustParsePrefix("fd68:6f6d:6570::1/126")}
	groupPrefixes = []netip.Prefix{
		netip.MustParsePrefix("224.0.0.0/4"),
		netip.PrefixFrom(broadcastAddress, broadcastAddress.BitLen()),
		netip.MustParsePrefix("ff00::/8"),
	}
)

// PackageChecker is the part of contract.Platform that BuildTunConfig uses.
type PackageChecker interface {
	IsPackageInstalled(packageName string) (bool, error)
}

// BuildTunConfig returns the interface for profile's mode. It fails with
// FailureNoInstalledApp when include mode selects no installed app.
func BuildTunConfig(profile contract.Profile, packages PackageChecker) (contract.TunConfig, error) {
	isControl := profile.Mode == contract.ModeControl
	config := contract.TunConfig{
		SessionName:        profile.Text.AppName,
		MTU:                TunMTU,
		Addresses:          convertPrefixes(tunPrefixes),
		Routes:             buildRoutes(isControl || profile.Tunnel.LANBypass),
		DNSServers:         []string{ResolverAddress.Addr().String()},
		AllowedPackages:    []string{},
		DisallowedPackages: []string{},
	}
	if isControl || profile.Tunnel.SplitMode == contract.SplitModeOff {
		return config, nil
	}
	installedApps, err := getInstalledApps(profile, packages)
	switch {
	case err != nil:
		return contract.TunConfig{}, err
	case profile.Tunnel.SplitMode == contract.SplitModeExclude:
		config.DisallowedPackages = installedApps
	case len(installedApps) == 0:
		return contract.TunConfig{}, &contract.Failure{Code: contract.FailureNoInstalledApp}
	default:
		config.AllowedPackages = append(installedApps, profile.AppPackageName)
	}
	return config, nil
}

// getInstalledApps returns the selected apps in sorted order, without this app.
func getInstalledApps(profile contract.Profile, packages PackageChecker) ([]string, error) {
	installedApps := []string{}
	for _, packageName := range profile.Tunnel.SplitApps {
		isInstalled, err := packages.IsPackageInstalled(packageName)
		if err != nil {
			return nil, err
		}
		if isInstalled && packageName != profile.AppPackageName {
			installedApps = append(installedApps, packageName)
		}
	}
	slices.Sort(installedApps)
	return slices.Compact(installedApps), nil
}

func buildRoutes(excludesGroupAddresses bool) []contract.Prefix {
	var builder netipx.IPSetBuilder
	if excludesGroupAddresses {
		for _, prefix := range groupPrefixes {
			builder.AddPrefix(prefix)
		}
	}
	builder.Complement()
	// IPSet fails only for invalid prefixes.
	routes, _ := builder.IPSet()
	return convertPrefixes(routes.Prefixes())
}

func convertPrefixes(prefixes []netip.Prefix) []contract.Prefix {
	converted := make([]contract.Prefix, len(prefixes))
	for index, prefix := range prefixes {
		converted[index] = contract.Prefix{Address: prefix.Addr().String(), PrefixLength: prefix.Bits()}
	}
	return converted
}
