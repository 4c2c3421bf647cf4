// Package mobile is the API that gomobile binds. Structured values cross as
// JSON, and every function is safe for concurrent use.
package mobile

import (
	"encoding/json"
	"fmt"

	"homeport/core/internal/contract"
	"homeport/core/internal/memlimit"
)

// InitializeCore must be called once, before any other function.
func InitializeCore(platform Platform) {
	memlimit.Enable()
	currentCore.Store(newCore(platform))
}

// SetNetwork reports the underlying network. Until then the core assumes none.
func SetNetwork(networkJSON string) error {
	return callCore(func(c *core) error {
		var network contract.Network
		if err := json.Unmarshal([]byte(networkJSON), &network); err != nil {
			return fmt.Errorf("decode networkJSON: %w", err)
		}
		c.controller.SetNetwork(network)
		return nil
	})
}

// SetStartProfile reports the stored profile, at process start and on every
// save. It refreshes the system status and never starts a session.
func SetStartProfile(profileJSON string) error {
	return callCore(func(c *core) error {
		profile, err := contract.ParseProfile(profileJSON)
		if err == nil {
			c.controller.SetStartProfile(profile)
		}
		return err
	})
}

// StartSession starts a profile, or applies it to the running session. It fails
// only for an invalid profile; a failure to connect is a state of the session.
func StartSession(profileJSON string) error {
	return callCore(func(c *core) error {
		profile, err := contract.ParseProfile(profileJSON)
		if err != nil {
			return err
		}
		if err = c.controller.Start(profile); err == nil {
			c.recovery.RecordStart()
		}
		return err
	})
}

// StartStoredSession starts the tunnel for the trigger "tile", and the last mode
// for "system". It fails when there is nothing to start.
func StartStoredSession(trigger string) error {
	return callCore(func(c *core) error {
		err := c.controller.StartStored(trigger)
		if err == nil {
			c.recovery.RecordStart()
		}
		return err
	})
}

// RetrySession tries again after a failure.
func RetrySession() {
	notifyCore(func(c *core) { c.controller.Retry() })
}

// StopSession disconnects. The TUN is closed when it returns.
func StopSession() {
	notifyCore(func(c *core) {
		c.recovery.RecordStop()
		c.controller.Stop()
	})
}

// RevokeSession disconnects because Android gave the VPN to another app.
func RevokeSession() {
	notifyCore(func(c *core) {
		c.recovery.RecordStop()
		c.controller.Revoke()
	})
}

// GetSessionJSON returns a snapshot of the session.
func GetSessionJSON() string {
	var snapshot contract.Session
	notifyCore(func(c *core) { snapshot = c.controller.GetSession() })
	return contract.EncodeJSON(snapshot)
}

// TakeReminderUpdateJSON returns a contract.ReminderUpdate. The host calls it after
// each system status and at the alarm, with its permission to post notifications.
func TakeReminderUpdateJSON(canNotify bool) string {
	var update contract.ReminderUpdate
	notifyCore(func(c *core) { update = c.controller.TakeReminderUpdate(canNotify) })
	return contract.EncodeJSON(update)
}

// SetStatisticsEnabled turns the statistics event of each second on or off.
func SetStatisticsEnabled(isEnabled bool) {
	notifyCore(func(c *core) { c.controller.SetStatisticsEnabled(isEnabled) })
}

// StartProbe starts a probe, which ends with one probeResult or probeError event.
func StartProbe(probeID string, requestJSON string) error {
	return callCore(func(c *core) error {
		c.probes.Start(probeID, requestJSON)
		return nil
	})
}

// CancelProbe stops a running probe.
func CancelProbe(probeID string) {
	notifyCore(func(c *core) { c.probes.Cancel(probeID) })
}

// GetWidgetStatusJSON returns the content of the widget. It blocks for up to 5 seconds.
func GetWidgetStatusJSON() string {
	var status contract.WidgetStatus
	notifyCore(func(c *core) { status = c.getWidgetStatus() })
	return contract.EncodeJSON(status)
}
