package mobile

import "homeport/core/internal/contract"

// GetRecoveryAction returns a contract.RecoveryAction. The host calls it in
// every new process, after SetStartProfile and before it prepares the VPN.
func GetRecoveryAction() string {
	action := contract.RecoveryNone
	notifyCore(func(c *core) { action = c.recovery.GetAction(c.controller.GetStartProfile().ConnectAfterRestart) })
	return string(action)
}

// TakeKillReport reports whether a session was killed since the last call.
func TakeKillReport() bool {
	wasKilled := false
	notifyCore(func(c *core) { wasKilled = c.recovery.TakeKillReport() })
	return wasKilled
}
