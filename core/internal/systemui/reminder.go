package systemui

import "homeport/core/internal/contract"

// ReminderTracker decides when the expiry reminder is scheduled, shown and
// dismissed. The zero value is ready for use.
type ReminderTracker struct {
	// shownTimeMs is the TimeMs of the last alert, or 0 once that is dismissed.
	shownTimeMs int64
}

// TakeUpdate returns what status requires at the epoch time nowMs. It returns an
// alert once per reminder time, so a reconnect or a failover does not repeat it.
func (t *ReminderTracker) TakeUpdate(status contract.SystemStatus, nowMs int64, canNotify bool) contract.ReminderUpdate {
	switch reminder := status.Reminder; {
	case status.State != contract.StateConnected && status.State != contract.StateDisconnected:
		return contract.ReminderUpdate{}
	case reminder == nil:
		t.shownTimeMs = 0
		return contract.ReminderUpdate{ShouldDismiss: true}
	case nowMs < reminder.TimeMs:
		t.shownTimeMs = 0
		return contract.ReminderUpdate{ShouldDismiss: true, AlarmTimeMs: reminder.TimeMs}
	case !canNotify, reminder.TimeMs == t.shownTimeMs, reminder.ExpiryTimeMs != 0 && nowMs >= reminder.ExpiryTimeMs:
		return contract.ReminderUpdate{}
	default:
		t.shownTimeMs = reminder.TimeMs
		return contract.ReminderUpdate{Alert: reminder}
	}
}
