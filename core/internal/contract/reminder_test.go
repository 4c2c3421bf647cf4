package contract

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLegacyReminderServesOnlyServersWithItsExpiry(t *testing.T) {
	profile := TunnelProfile{
		Server:         Server{Name: "Oslo", ExpiresAt: "2030-01-01T00:00:00.000Z"},
		LegacyReminder: &Reminder{TimeMs: 1, Body: "Oslo expires"},
	}

	assert.Equal(t, profile.LegacyReminder, profile.BuildReminder(profile.Server))
	assert.Equal(t, &Reminder{TimeMs: 1, Body: "Riga expires"}, profile.BuildReminder(Server{Name: "Riga", ExpiresAt: profile.Server.ExpiresAt}))
	assert.Nil(t, profile.BuildReminder(Server{Name: "Bern"}))
}
