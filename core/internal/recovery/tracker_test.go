package recovery

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testplatform"
)

// newInterruptedPlatform returns a platform whose last process had a session, and that is now in state.
func newInterruptedPlatform(state contract.DeviceState) *testplatform.Platform {
	platform := &testplatform.Platform{}
	NewTracker(platform).RecordStart()
	platform.DeviceState = state
	return platform
}

func TestActionAndKillReportFollowTheInterruption(t *testing.T) {
	for name, testCase := range map[string]struct {
		state               contract.DeviceState
		connectAfterRestart bool
		expectedAction      contract.RecoveryAction
		isKillExpected      bool
	}{
		"kill":                    {contract.DeviceState{}, false, contract.RecoveryStart, true},
		"update":                  {contract.DeviceState{AppUpdateTimeMs: 1}, false, contract.RecoveryStart, false},
		"reboot":                  {contract.DeviceState{BootCount: 1}, false, contract.RecoveryNone, false},
		"reboot and update":       {contract.DeviceState{BootCount: 1, AppUpdateTimeMs: 1}, false, contract.RecoveryNone, false},
		"reboot with the setting": {contract.DeviceState{BootCount: 1}, true, contract.RecoveryStart, false},
		"kill and another VPN":    {contract.DeviceState{IsOtherVPNActive: true}, false, contract.RecoveryNotify, true},
	} {
		t.Run(name, func(t *testing.T) {
			tracker := NewTracker(newInterruptedPlatform(testCase.state))

			assert.Equal(t, testCase.expectedAction, tracker.GetAction(testCase.connectAfterRestart))
			assert.Equal(t, testCase.isKillExpected, tracker.TakeKillReport())
		})
	}
}

func TestRunningSessionNeedsNoAction(t *testing.T) {
	tracker := NewTracker(newInterruptedPlatform(contract.DeviceState{}))

	tracker.RecordStart()

	assert.Equal(t, contract.RecoveryNone, tracker.GetAction(true))
}

func TestKillDuringRecoveryLeavesTheSessionExpected(t *testing.T) {
	platform := newInterruptedPlatform(contract.DeviceState{})
	NewTracker(platform).GetAction(false)

	assert.Equal(t, contract.RecoveryStart, NewTracker(platform).GetAction(false))
}

func TestSessionDoesNotRestartOnceAnotherVPNHasEnded(t *testing.T) {
	platform := newInterruptedPlatform(contract.DeviceState{IsOtherVPNActive: true})
	NewTracker(platform).GetAction(false)

	platform.DeviceState.IsOtherVPNActive = false

	assert.Equal(t, contract.RecoveryNone, NewTracker(platform).GetAction(false))
}

func TestUnreadableRecordNotifiesOnce(t *testing.T) {
	platform := &testplatform.Platform{}
	require.NoError(t, platform.WriteBlob(expectedSessionName, []byte("damaged")))

	assert.Equal(t, contract.RecoveryNotify, NewTracker(platform).GetAction(false))
	assert.Equal(t, contract.RecoveryNone, NewTracker(platform).GetAction(false))
}

func TestKillReportPersistsUntilItIsTaken(t *testing.T) {
	platform := newInterruptedPlatform(contract.DeviceState{})
	NewTracker(platform).RecordStop()
	tracker := NewTracker(platform)

	assert.True(t, tracker.TakeKillReport())
	assert.False(t, tracker.TakeKillReport())
}
