package contract

import "strings"

// serverNamePlaceholder stands for the server's name in TunnelProfile.Reminders.
const serverNamePlaceholder = "{{name}}"

// Reminder is the notification that precedes a server's expiry.
type Reminder struct {
	TimeMs int64 `json:"timeMs"`
	// ExpiryTimeMs is 0 in TunnelProfile.LegacyReminder.
	ExpiryTimeMs int64  `json:"expiryTimeMs,omitempty"`
	Title        string `json:"title"`
	Body         string `json:"body"`
	ChannelName  string `json:"channelName"`
}

// ReminderUpdate lists the host's next calls for the reminder.
type ReminderUpdate struct {
	// ShouldDismiss removes an earlier Alert.
	ShouldDismiss bool `json:"shouldDismiss"`
	// Alert is to be shown now.
	Alert *Reminder `json:"alert,omitempty"`
	// AlarmTimeMs is the epoch time of the next update. Its absence cancels the alarm.
	AlarmTimeMs int64 `json:"alarmTimeMs,omitempty"`
}

// BuildReminder returns the reminder that names server, or nil if it has none.
func (p *TunnelProfile) BuildReminder(server Server) *Reminder {
	template, placeholder := p.Reminders[server.ExpiresAt], serverNamePlaceholder
	if template == nil && server.ExpiresAt == p.Server.ExpiresAt {
		template, placeholder = p.LegacyReminder, p.Server.Name
	}
	if template == nil {
		return nil
	}
	reminder := *template
	reminder.Body = strings.Replace(reminder.Body, placeholder, server.Name, 1)
	return &reminder
}
