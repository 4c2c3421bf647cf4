// Package systemui derives the notification and the tile from the session.
package systemui

import (
	"cmp"
	"strings"

	"homeport/core/internal/contract"
)

// The app's links, as src/constants/app.ts declares them.
const (
	vpnURL         = "homeport://vpn"
	controlURL     = "homeport://control"
	switchToVPNURL = "homeport://switch-to-vpn"
)

// Input is everything that the status depends on.
type Input struct {
	Session contract.Session
	Text    contract.SystemText
	// ServerName is the name of the active server.
	ServerName string
	// HasStoredServer is true when the tile can start the tunnel without the app.
	HasStoredServer bool
	// Reminder is nil when the server has no expiry.
	Reminder *contract.Reminder
}

// BuildStatus returns what Android shows outside the app.
func BuildStatus(input Input) contract.SystemStatus {
	status := contract.SystemStatus{State: input.Session.State, Tile: buildTile(input)}
	if input.Session.State != contract.StateDisconnected {
		status.Notification = buildNotification(input)
	}
	if input.Session.State == contract.StateConnected && input.Session.Mode == contract.ModeTunnel {
		status.Reminder = input.Reminder
	}
	return status
}

func buildTile(input Input) contract.Tile {
	tile := contract.Tile{Label: input.Text.AppName, Subtitle: getStateText(input), Action: contract.ActionOpen, LaunchURL: vpnURL}
	switch {
	case input.Session.Mode == contract.ModeTunnel:
		tile.IsActive, tile.Action = true, contract.ActionStop
	case input.Session.Mode == contract.ModeControl:
		tile.LaunchURL = switchToVPNURL
	case input.HasStoredServer:
		tile.Action = contract.ActionStart
	}
	return tile
}

func buildNotification(input Input) *contract.Notification {
	notification := &contract.Notification{
		ChannelName: input.Text.ChannelName,
		Title:       getStateText(input),
		Body:        getBodyText(input),
		LaunchURL:   vpnURL,
	}
	stopButton := contract.NotificationButton{Action: contract.ActionStop, Label: input.Text.Disconnect}
	if input.Session.Mode == contract.ModeControl {
		notification.LaunchURL, stopButton.Label = controlURL, input.Text.TurnOff
	}
	if input.Session.State == contract.StateError && !isFingerprintNew(input.Session) {
		notification.Buttons = []contract.NotificationButton{{Action: contract.ActionRetry, Label: input.Text.Retry}}
	}
	notification.Buttons = append(notification.Buttons, stopButton)
	return notification
}

func getStateText(input Input) string {
	switch input.Session.State {
	case contract.StateConnecting:
		return input.Text.Connecting
	case contract.StateReconnecting:
		return input.Text.Reconnecting
	case contract.StateError:
		return input.Text.Error
	case contract.StateConnected:
		return getConnectedText(input)
	default:
		return input.Text.Disconnected
	}
}

func getConnectedText(input Input) string {
	working, limited := input.Text.Connected, input.Text.Limited
	if input.Session.Mode == contract.ModeControl {
		working, limited = input.Text.ControlOn, input.Text.ControlLimited
	}
	if input.Session.Failure == nil {
		return working
	}
	// A profile that an older version stored has no text for a limited connection.
	return cmp.Or(limited, input.Text.Error)
}

func getBodyText(input Input) string {
	session, text := input.Session, input.Text
	switch {
	case requiresFingerprint(session):
		return joinText(text.TrafficBlocked, text.ConfirmFingerprint)
	case session.State == contract.StateError && session.IsTunOpen:
		return text.TrafficBlocked
	case session.State == contract.StateError, session.State != contract.StateConnected && session.Failure == nil:
		return input.ServerName
	case session.State != contract.StateConnected:
		return cmp.Or(text.TrafficHeld, text.TrafficBlocked)
	case session.Failure != nil && session.Failure.Code == contract.FailureConnectionFrozen:
		return text.ConnectionFrozen
	case session.Failure != nil:
		return cmp.Or(text.LimitedCauses[session.Failure.Code], input.ServerName)
	case session.Mode == contract.ModeControl:
		return text.ControlSummary
	case session.FailedServerID != "":
		return joinText(text.FailedOver, input.ServerName)
	default:
		return input.ServerName
	}
}

func requiresFingerprint(session contract.Session) bool {
	return session.Failure != nil && session.Failure.Fingerprint != nil
}

// isFingerprintNew is false for a changed one, which another network may not show.
func isFingerprintNew(session contract.Session) bool {
	return requiresFingerprint(session) && session.Failure.Fingerprint.Expected == ""
}

func joinText(parts ...string) string {
	return strings.Join(parts, " ")
}
