package contract

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGetHomeRangesReturnsTheConfirmedAllowedIPs(t *testing.T) {
	allowedIPs := "192.168.1.7/24, fd00::1"
	server := Server{Protocol: "wireguard", AllowedIPs: allowedIPs, ConfirmedAllowedIPs: allowedIPs}

	require.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.168.1.0/24"), netip.MustParsePrefix("fd00::1/128")}, server.GetHomeRanges())
}

func TestGetHomeRangesIsNilWithoutAMatchingConfirmation(t *testing.T) {
	servers := map[string]Server{
		"unconfirmed":   {Protocol: "wireguard", AllowedIPs: "10.0.0.0/8"},
		"changed":       {Protocol: "wireguard", AllowedIPs: "0.0.0.0/0", ConfirmedAllowedIPs: "10.0.0.0/8"},
		"no AllowedIPs": {Protocol: "wireguard"},
	}
	for name, server := range servers {
		require.Nil(t, server.GetHomeRanges(), name)
	}
}
