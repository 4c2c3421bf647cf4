package mobile

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

func TestStoredProfileStartsNothing(t *testing.T) {
	h := newHost(t)
	h.profile.Mode = contract.ModeControl

	h.storeProfile()

	assert.Equal(t, contract.ModeControl, h.waitForState(contract.StateDisconnected).LastMode)
}

func TestSystemStartsTheLastMode(t *testing.T) {
	h := newHost(t)
	h.profile.Mode = contract.ModeControl
	h.storeProfile()

	require.NoError(t, StartStoredSession("system"))

	assert.Equal(t, contract.ModeControl, h.waitForState(contract.StateConnected).Mode)
}

func TestTileStartsTheTunnelAndStoresItAsTheLastMode(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.profile.Mode = contract.ModeControl
	h.storeProfile()

	require.NoError(t, StartStoredSession("tile"))

	assert.Equal(t, contract.ModeTunnel, h.waitForState(contract.StateConnected).Mode)
	h.savedProfiles.waitFor(t, func(saved contract.Profile) bool { return saved.Mode == contract.ModeTunnel })
}

func TestStoredProfileOfSeveralMegabytesConnects(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.profile.Tunnel.IsAutomatic = true
	for index := range 10_000 {
		server := h.profile.Tunnel.Server
		server.ID, server.Name = strconv.Itoa(index), strings.Repeat("x", 300)
		h.profile.Tunnel.FailoverServers = append(h.profile.Tunnel.FailoverServers, server)
	}
	h.storeProfile()

	require.NoError(t, StartStoredSession("system"))

	assert.Nil(t, h.waitForState(contract.StateConnected).Failure)
}

func TestStoredStartFailsWithoutAProfileOrAServer(t *testing.T) {
	h := newHost(t)
	assert.ErrorContains(t, StartStoredSession("system"), "no start profile")

	h.profile.Tunnel = nil
	h.storeProfile()

	assert.ErrorContains(t, StartStoredSession("tile"), "no server")
}
