package contract

// DeviceState tells a kill of the process from a reboot and from an update.
type DeviceState struct {
	BootCount int `json:"bootCount"`
	// AppUpdateTimeMs is the epoch time at which this version of the app was installed.
	AppUpdateTimeMs  int64 `json:"appUpdateTimeMs"`
	IsOtherVPNActive bool  `json:"isOtherVpnActive"`
}

// RecoveryAction is what the host does about a session that ended with its process.
type RecoveryAction string

// The recovery actions.
const (
	RecoveryNone RecoveryAction = "none"
	// RecoveryStart starts the stored session. The host stops it if that fails.
	RecoveryStart RecoveryAction = "start"
	// RecoveryNotify tells the user that the session did not start.
	RecoveryNotify RecoveryAction = "notify"
)
