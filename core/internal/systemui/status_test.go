package systemui

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

var text = contract.SystemText{
	Disconnected: "Disconnected", Connecting: "Connecting", Connected: "Connected", Reconnecting: "Reconnecting", Error: "Error",
	TrafficBlocked: "Traffic is blocked.", ConnectionFrozen: "Connections freeze.", ConfirmFingerprint: "Confirm the fingerprint.",
	FailedOver: "Moved to", ControlOn: "Control is on", ControlSummary: "Rules are active.",
	Disconnect: "Disconnect", Retry: "Retry", TurnOff: "Turn off",
	Limited: "Connected, limited", ControlLimited: "Control is on, limited", TrafficHeld: "Blocked while trying.",
	LimitedCauses: map[contract.FailureCode]string{contract.FailureServerOffline: "No internet.", contract.FailureResolverFailed: "No DNS."},
}

var (
	disconnectedSession = contract.Session{State: contract.StateDisconnected}
	offlineSession      = newTunnelSession(contract.StateConnected, &contract.Failure{Code: contract.FailureServerOffline})
	controlSession      = contract.Session{State: contract.StateConnected, Mode: contract.ModeControl, IsTunOpen: true}
)

func newTunnelSession(state contract.State, failure *contract.Failure) contract.Session {
	return contract.Session{State: state, Mode: contract.ModeTunnel, Failure: failure, IsTunOpen: true}
}

func TestNotificationDescribesTheSession(t *testing.T) {
	failedOver := newTunnelSession(contract.StateConnected, nil)
	failedOver.FailedServerID = "first"
	withoutTun := newTunnelSession(contract.StateError, &contract.Failure{Code: contract.FailureTunFailed})
	withoutTun.IsTunOpen = false
	frozen := newTunnelSession(contract.StateConnected, &contract.Failure{Code: contract.FailureConnectionFrozen})
	changed := newTunnelSession(contract.StateError, &contract.Failure{Fingerprint: &contract.Fingerprint{Expected: "SHA256:old"}})
	controlWithoutDNS := controlSession
	controlWithoutDNS.Failure = &contract.Failure{Code: contract.FailureResolverFailed}
	unconfirmed := newTunnelSession(contract.StateError, &contract.Failure{Fingerprint: &contract.Fingerprint{}})
	cases := map[string]struct {
		session contract.Session
		// expected lists the title, the body and the button labels.
		expected []string
	}{
		"connecting":          {newTunnelSession(contract.StateConnecting, nil), []string{"Connecting", "Oslo", "Disconnect"}},
		"connected":           {newTunnelSession(contract.StateConnected, nil), []string{"Connected", "Oslo", "Disconnect"}},
		"reconnecting":        {newTunnelSession(contract.StateReconnecting, nil), []string{"Reconnecting", "Oslo", "Disconnect"}},
		"error":               {newTunnelSession(contract.StateError, &contract.Failure{}), []string{"Error", "Traffic is blocked.", "Retry", "Disconnect"}},
		"error without TUN":   {withoutTun, []string{"Error", "Oslo", "Retry", "Disconnect"}},
		"fingerprint":         {unconfirmed, []string{"Error", "Traffic is blocked. Confirm the fingerprint.", "Disconnect"}},
		"frozen":              {frozen, []string{"Connected, limited", "Connections freeze.", "Disconnect"}},
		"no internet":         {offlineSession, []string{"Connected, limited", "No internet.", "Disconnect"}},
		"failed attempt":      {newTunnelSession(contract.StateConnecting, &contract.Failure{}), []string{"Connecting", "Blocked while trying.", "Disconnect"}},
		"changed fingerprint": {changed, []string{"Error", "Traffic is blocked. Confirm the fingerprint.", "Retry", "Disconnect"}},
		"Control without DNS": {controlWithoutDNS, []string{"Control is on, limited", "No DNS.", "Turn off"}},
		"failover":            {failedOver, []string{"Connected", "Moved to Oslo", "Disconnect"}},
		"Control":             {controlSession, []string{"Control is on", "Rules are active.", "Turn off"}},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			notification := BuildStatus(Input{Session: test.session, Text: text, ServerName: "Oslo"}).Notification

			actual := []string{notification.Title, notification.Body}
			for _, button := range notification.Buttons {
				actual = append(actual, button.Label)
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestNotificationIsAbsentWhileDisconnected(t *testing.T) {
	assert.Nil(t, BuildStatus(Input{Session: disconnectedSession}).Notification)
}

func TestTileActionFollowsTheSession(t *testing.T) {
	cases := map[string]struct {
		input    Input
		expected contract.Tile
	}{
		"no server":     {Input{Session: disconnectedSession}, contract.Tile{Action: contract.ActionOpen, LaunchURL: vpnURL}},
		"stored server": {Input{Session: disconnectedSession, HasStoredServer: true}, contract.Tile{Action: contract.ActionStart, LaunchURL: vpnURL}},
		"tunnel":        {Input{Session: newTunnelSession(contract.StateError, nil)}, contract.Tile{IsActive: true, Action: contract.ActionStop, LaunchURL: vpnURL}},
		"Control":       {Input{Session: controlSession, HasStoredServer: true}, contract.Tile{Action: contract.ActionOpen, LaunchURL: switchToVPNURL}},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, BuildStatus(test.input).Tile)
		})
	}
}

func TestReminderIsPresentOnlyWhileTheTunnelIsConnected(t *testing.T) {
	reminder := &contract.Reminder{TimeMs: 1}

	assert.Equal(t, reminder, BuildStatus(Input{Session: newTunnelSession(contract.StateConnected, nil), Reminder: reminder}).Reminder)
	assert.Nil(t, BuildStatus(Input{Session: newTunnelSession(contract.StateError, nil), Reminder: reminder}).Reminder)
	assert.Nil(t, BuildStatus(Input{Session: controlSession, Reminder: reminder}).Reminder)
}

func TestTileNamesALimitedConnection(t *testing.T) {
	assert.Equal(t, "Connected, limited", BuildStatus(Input{Session: offlineSession, Text: text}).Tile.Subtitle)
}

func TestLimitedConnectionIsNotConnectedWithoutItsText(t *testing.T) {
	olderText := contract.SystemText{Connected: "Connected", Error: "Error"}

	assert.Equal(t, "Error", BuildStatus(Input{Session: offlineSession, Text: olderText}).Notification.Title)
}
