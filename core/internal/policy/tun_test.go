package policy

import (
	"net/netip"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

type installedPackages []string

func (packages installedPackages) IsPackageInstalled(packageName string) (bool, error) {
	return slices.Contains(packages, packageName), nil
}

var packages = installedPackages{"com.example.browser", appPackageName}

func buildConfig(t *testing.T, profile contract.Profile) contract.TunConfig {
	config, err := BuildTunConfig(profile, packages)
	require.NoError(t, err)
	return config
}

func isRouted(config contract.TunConfig, address string) bool {
	return slices.ContainsFunc(config.Routes, func(route contract.Prefix) bool {
		return netip.PrefixFrom(netip.MustParseAddr(route.Address), route.PrefixLength).Contains(netip.MustParseAddr(address))
	})
}

func TestTunnelRoutesBothFamiliesInFull(t *testing.T) {
	config := buildConfig(t, newTunnelProfile(false, contract.SplitModeOff))

	assert.Equal(t, []contract.Prefix{{Address: "0.0.0.0"}, {Address: "::"}}, config.Routes)
}

func TestLANBypassAndControlExcludeOnlyMulticastAndBroadcast(t *testing.T) {
	for _, profile := range []contract.Profile{newTunnelProfile(true, contract.SplitModeOff), newControlProfile(contract.AppModeOff)} {
		config := buildConfig(t, profile)
		for _, address := range []string{"224.0.0.251", "239.255.255.250", "255.255.255.255", "ff02::fb"} {
			assert.False(t, isRouted(config, address), address)
		}
		for _, address := range []string{"192.168.1.10", "203.0.113.1", "223.255.255.255", "240.0.0.1", "2001:db8::1", "fe80::1"} {
			assert.True(t, isRouted(config, address), address)
		}
	}
}

func TestIncludeModeListsInstalledAppsAndThisApp(t *testing.T) {
	config := buildConfig(t, newTunnelProfile(false, contract.SplitModeInclude, "com.example.removed", "com.example.browser"))

	assert.Equal(t, []string{"com.example.browser", appPackageName}, config.AllowedPackages)
	assert.Empty(t, config.DisallowedPackages)
}

func TestExcludeModeNeverExcludesThisApp(t *testing.T) {
	config := buildConfig(t, newTunnelProfile(false, contract.SplitModeExclude, appPackageName, "com.example.browser"))

	assert.Equal(t, []string{"com.example.browser"}, config.DisallowedPackages)
	assert.Empty(t, config.AllowedPackages)
}

func TestIncludeModeWithoutInstalledAppIsRefused(t *testing.T) {
	_, err := BuildTunConfig(newTunnelProfile(false, contract.SplitModeInclude, "com.example.removed"), packages)

	assert.Equal(t, &contract.Failure{Code: contract.FailureNoInstalledApp}, err)
}
