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
	// A verified tunnel proves access on a network that blocks Android's own check.
	if state := network.GetState(); state.ID == "" || (!state.IsValidated && tunnel == nil) {
		return contract.WidgetStatus{StatusText: profile.Text.Offline}
	}
	status := contract.WidgetStatus{IsOnline: true, StatusText: profile.Text.Online}
	if tunnel != nil {
		status.Address = getPublicAddress(tunnel, profile.BackendURL)
	} else if !isTunnelTunOpen {
		direct := network.NewDirect()
		defer direct.Close()
		status.Address = getPublicAddress(direct, profile.BackendURL)
	}
	return status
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
