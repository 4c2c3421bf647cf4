package systemui

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

const (
	dueTimeMs    = 1000
	expiryTimeMs = 2000
)

var (
	expiringStatus     = newConnectedStatus(&contract.Reminder{TimeMs: dueTimeMs, ExpiryTimeMs: expiryTimeMs, Body: "Oslo"})
	disconnectedStatus = contract.SystemStatus{State: contract.StateDisconnected}
)

func newConnectedStatus(reminder *contract.Reminder) contract.SystemStatus {
	return contract.SystemStatus{State: contract.StateConnected, Reminder: reminder}
}

func newAlertedTracker(t *testing.T) *ReminderTracker {
	tracker := &ReminderTracker{}
	require.NotNil(t, tracker.TakeUpdate(expiringStatus, dueTimeMs, true).Alert)
	return tracker
}

func TestReminderIsShownBetweenItsTimeAndTheExpiry(t *testing.T) {
	cases := map[int64]contract.ReminderUpdate{
		dueTimeMs - 1:    {ShouldDismiss: true, AlarmTimeMs: dueTimeMs},
		dueTimeMs:        {Alert: expiringStatus.Reminder},
		expiryTimeMs - 1: {Alert: expiringStatus.Reminder},
		expiryTimeMs:     {},
	}
	for nowMs, expected := range cases {
		assert.Equal(t, expected, new(ReminderTracker).TakeUpdate(expiringStatus, nowMs, true), "nowMs %d", nowMs)
	}
}

func TestReminderWithoutAnExpiryTimeIsShown(t *testing.T) {
	status := newConnectedStatus(&contract.Reminder{TimeMs: dueTimeMs})

	assert.NotNil(t, new(ReminderTracker).TakeUpdate(status, dueTimeMs, true).Alert)
}

func TestDueReminderWaitsForTheNotificationPermission(t *testing.T) {
	var tracker ReminderTracker

	assert.Nil(t, tracker.TakeUpdate(expiringStatus, dueTimeMs, false).Alert)
	assert.NotNil(t, tracker.TakeUpdate(expiringStatus, dueTimeMs, true).Alert)
}

func TestFailoverNeitherDismissesNorRepeatsTheAlert(t *testing.T) {
	tracker := newAlertedTracker(t)

	assert.Zero(t, tracker.TakeUpdate(contract.SystemStatus{State: contract.StateReconnecting}, dueTimeMs, true))
	assert.Zero(t, tracker.TakeUpdate(newConnectedStatus(&contract.Reminder{TimeMs: dueTimeMs, Body: "Riga"}), dueTimeMs, true))
}

func TestObsoleteAlertIsDismissed(t *testing.T) {
	cases := map[string]contract.SystemStatus{
		"disconnect":            disconnectedStatus,
		"server without expiry": newConnectedStatus(nil),
		"renewal":               newConnectedStatus(&contract.Reminder{TimeMs: 2 * expiryTimeMs}),
	}
	for name, status := range cases {
		assert.True(t, newAlertedTracker(t).TakeUpdate(status, dueTimeMs, true).ShouldDismiss, name)
	}
}

func TestNextSessionRepeatsTheAlert(t *testing.T) {
	tracker := newAlertedTracker(t)

	tracker.TakeUpdate(disconnectedStatus, dueTimeMs, true)

	assert.NotNil(t, tracker.TakeUpdate(expiringStatus, dueTimeMs, true).Alert)
}
