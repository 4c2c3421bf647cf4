// Package recovery stores that a session is expected, and decides whether a
// later process restarts it.
package recovery

import (
	"encoding/json"
	"errors"
	"sync"

	"homeport/core/internal/contract"
)

// The blob names. Each fact has its own blob, because a deletion cannot fail on the Keystore.
const (
	// expectedSessionName holds the DeviceState at the start of the session.
	expectedSessionName = "expected-session"
	// killReportName exists from the detection of a kill until the app has shown it.
	killReportName = "kill-report"
)

// interruption is the reason why the session of an earlier process ended.
type interruption int

const (
	interruptionNone interruption = iota
	interruptionKill
	interruptionUpdate
	interruptionReboot
	interruptionUnknown
)

// Tracker lives as long as the process. It is safe for concurrent use. It
// ignores write errors, because a session must run without storage.
type Tracker struct {
	platform contract.Platform

	mutex        sync.Mutex
	interruption interruption
	// isStored is true while the blob describes a session of this process.
	isStored bool
}

// NewTracker reads what the previous process stored.
func NewTracker(platform contract.Platform) *Tracker {
	tracker := &Tracker{platform: platform}
	tracker.interruption = tracker.detectInterruption()
	if tracker.interruption == interruptionKill {
		_ = platform.WriteBlob(killReportName, []byte{1})
	}
	return tracker
}

// RecordStart stores that a session is expected.
func (t *Tracker) RecordStart() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.interruption = interruptionNone
	if t.isStored {
		return
	}
	if state, err := t.getDeviceState(); err == nil {
		t.isStored = t.platform.WriteBlob(expectedSessionName, []byte(contract.EncodeJSON(state))) == nil
	}
}

// RecordStop stores that no session is expected.
func (t *Tracker) RecordStop() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.clearExpectation()
}

// GetAction returns what to do about an interrupted session. Unless it returns
// RecoveryStart, that session is no longer expected.
func (t *Tracker) GetAction(connectAfterRestart bool) contract.RecoveryAction {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.interruption == interruptionNone {
		return contract.RecoveryNone
	}
	if t.interruption == interruptionReboot && !connectAfterRestart {
		t.clearExpectation()
		return contract.RecoveryNone
	}
	// A start would disconnect another app's VPN.
	if state, err := t.getDeviceState(); err != nil || state.IsOtherVPNActive || t.interruption == interruptionUnknown {
		t.clearExpectation()
		return contract.RecoveryNotify
	}
	return contract.RecoveryStart
}

// TakeKillReport reports whether a session was killed since the last call.
func (t *Tracker) TakeKillReport() bool {
	report, _ := t.platform.ReadBlob(killReportName)
	_ = t.platform.WriteBlob(killReportName, nil)
	return len(report) > 0
}

func (t *Tracker) detectInterruption() interruption {
	storedJSON, readErr := t.platform.ReadBlob(expectedSessionName)
	if readErr == nil && len(storedJSON) == 0 {
		return interruptionNone
	}
	var stored contract.DeviceState
	current, stateErr := t.getDeviceState()
	switch {
	case errors.Join(readErr, stateErr, json.Unmarshal(storedJSON, &stored)) != nil:
		return interruptionUnknown
	case current.BootCount != stored.BootCount:
		return interruptionReboot
	case current.AppUpdateTimeMs != stored.AppUpdateTimeMs:
		return interruptionUpdate
	default:
		return interruptionKill
	}
}

func (t *Tracker) clearExpectation() {
	t.interruption, t.isStored = interruptionNone, false
	_ = t.platform.WriteBlob(expectedSessionName, nil)
}

func (t *Tracker) getDeviceState() (state contract.DeviceState, err error) {
	stateJSON, err := t.platform.GetDeviceState()
	if err == nil {
		err = json.Unmarshal([]byte(stateJSON), &state)
	}
	return state, err
}
