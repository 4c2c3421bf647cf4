//go:build linux

package main

import (
	"homeport/core/internal/contract"
	"homeport/core/internal/session"
	"homeport/core/mobile"
)

func (platform *linuxPlatform) GetDeviceState() (string, error) {
	return platform.deviceStateJSON, nil
}

// recoverSession does what ServiceLifecycle.kt does in a new process, and returns the outcome.
func recoverSession() contract.RecoveryAction {
	action := contract.RecoveryAction(mobile.GetRecoveryAction())
	if action == contract.RecoveryStart && mobile.StartStoredSession(session.TriggerSystem) != nil {
		mobile.StopSession()
		return contract.RecoveryNotify
	}
	return action
}
