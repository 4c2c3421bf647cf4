package mobile

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

const (
	firstExpiry  = "2030-01-01T00:00:00.000Z"
	secondExpiry = "2030-02-01T00:00:00.000Z"
)

func takeReminderUpdate(t *testing.T) (update contract.ReminderUpdate) {
	require.NoError(t, json.Unmarshal([]byte(TakeReminderUpdateJSON(true)), &update))
	return update
}

// newExpiringHost has reminders that are already due.
func newExpiringHost(t *testing.T) *host {
	h := newTunnelHost(t, "ssh")
	h.profile.Tunnel.Server.Name, h.profile.Tunnel.Server.ExpiresAt = "Oslo", firstExpiry
	h.profile.Tunnel.Reminders = map[string]*contract.Reminder{
		firstExpiry:  {TimeMs: 1, Body: "{{name}} expires in January"},
		secondExpiry: {TimeMs: 2, Body: "{{name}} expires in February"},
	}
	return h
}

func TestStatusHasTheReminderFromConnectUntilDisconnect(t *testing.T) {
	h := newExpiringHost(t)
	h.storeProfile()
	h.startSession()
	h.statuses.waitFor(t, func(status contract.SystemStatus) bool { return status.Reminder != nil })

	StopSession()

	h.statuses.waitFor(t, func(status contract.SystemStatus) bool { return status.Reminder == nil })
}

func TestReminderOfAStoredStartDescribesTheActiveServer(t *testing.T) {
	for name, isAutomatic := range map[string]bool{"Automatic": true, "Failover": false} {
		t.Run(name, func(t *testing.T) {
			working := startServer(t, "vless")
			working.Name, working.ExpiresAt = "Riga", secondExpiry
			h := newExpiringHost(t)
			h.profile.Tunnel.Server.Port = testserver.GetFreePort(t)
			h.profile.Tunnel.FailoverServers, h.profile.Tunnel.IsAutomatic = []contract.Server{working}, isAutomatic
			h.storeProfile()

			require.NoError(t, StartStoredSession("tile"))
			h.waitForState(contract.StateConnected)

			assert.Equal(t, &contract.Reminder{TimeMs: 2, Body: "Riga expires in February"}, takeReminderUpdate(t).Alert)
		})
	}
}

func TestReminderFollowsARefreshedExpiry(t *testing.T) {
	h := newExpiringHost(t)
	h.connect()

	h.profile.Tunnel.Server.ExpiresAt = secondExpiry
	h.storeProfile()

	assert.Equal(t, &contract.Reminder{TimeMs: 2, Body: "Oslo expires in February"}, takeReminderUpdate(t).Alert)
}
