// Package widget computes the content of the home screen widget.
package widget

import (
	"context"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/underlay"
)

// GetStatus asks the backend for the public address, which takes up to 5
// seconds. tunnel is nil unless a tunnel is verified. While a tunnel's TUN is
// open without one, nothing is sent, since a direct request would bypass it.
func GetStatus(profile contract.Profile, network *underlay.Network, tunnel outbound.Dialer, isTunnelTunOpen bool) contract.WidgetStatus {
	isValidated := network.GetState().IsValidated
	address := ""
	if tunnel != nil {
		address = getPublicAddress(tunnel, profile.BackendURL)
	} else if isValidated && !isTunnelTunOpen {
		direct := network.NewDirect()
		defer direct.Close()
		address = getPublicAddress(direct, profile.BackendURL)
	}
	// An answer through the tunnel proves access on a network that blocks Android's check.
	if !isValidated && address == "" {
		return contract.WidgetStatus{StatusText: profile.Text.Offline}
	}
	return contract.WidgetStatus{IsOnline: true, StatusText: profile.Text.Online, Address: address}
}

// getPublicAddress returns an empty string when the backend fails.
func getPublicAddress(dialer outbound.Dialer, backendURL string) string {
	client := backend.NewClient(dialer, backendURL)
	defer client.Close()
	address, err := client.GetPublicAddress(context.Background())
	if err != nil {
		return ""
	}
	return address.String()
}
