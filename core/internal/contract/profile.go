package contract

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
)

// ProfileFormatVersion is the only Profile format that this core reads.
const ProfileFormatVersion = 1

// Mode selects the tunnel or Control.
type Mode string

// The session modes.
const (
	ModeTunnel  Mode = "tunnel"
	ModeControl Mode = "control"
)

// The values of TunnelProfile.SplitMode.
const (
	SplitModeOff     = "off"
	SplitModeInclude = "include"
	SplitModeExclude = "exclude"
)

// The values of ControlProfile.AppMode.
const (
	AppModeOff   = "off"
	AppModeBlock = "block"
	AppModeAllow = "allow"
)

// Profile holds everything that a session needs. src/types/profile.ts documents
// each field.
type Profile struct {
	FormatVersion       int            `json:"formatVersion"`
	Mode                Mode           `json:"mode"`
	Tunnel              *TunnelProfile `json:"tunnel"`
	Control             ControlProfile `json:"control"`
	ConnectAfterRestart bool           `json:"connectAfterRestart,omitempty"`
	AppPackageName      string         `json:"appPackageName"`
	RoutingRevision     string         `json:"routingRevision,omitempty"`
	BackendURL          string         `json:"backendUrl"`
	Text                SystemText     `json:"text"`
}

// ParseProfile decodes a Profile. Its errors quote no credential.
func ParseProfile(profileJSON string) (Profile, error) {
	var profile Profile
	switch {
	case json.Unmarshal([]byte(profileJSON), &profile) != nil:
		return Profile{}, errors.New("profileJSON is not a JSON profile")
	case profile.FormatVersion != ProfileFormatVersion:
		return Profile{}, fmt.Errorf("formatVersion must be %d, got %d", ProfileFormatVersion, profile.FormatVersion)
	case profile.Mode != ModeTunnel && profile.Mode != ModeControl:
		return Profile{}, fmt.Errorf("mode must be tunnel or control, got %q", profile.Mode)
	case !slices.Contains([]string{AppModeOff, AppModeBlock, AppModeAllow}, profile.Control.AppMode):
		return Profile{}, fmt.Errorf("appMode must be off, block or allow, got %q", profile.Control.AppMode)
	case profile.Tunnel != nil && !slices.Contains([]string{SplitModeOff, SplitModeInclude, SplitModeExclude}, profile.Tunnel.SplitMode):
		return Profile{}, fmt.Errorf("splitMode must be off, include or exclude, got %q", profile.Tunnel.SplitMode)
	}
	return profile, nil
}

// TunnelProfile configures ModeTunnel.
type TunnelProfile struct {
	Server          Server          `json:"server"`
	FailoverServers []Server        `json:"failoverServers"`
	IsAutomatic     bool            `json:"isAutomatic,omitempty"`
	AutoReconnect   bool            `json:"autoReconnect"`
	LANBypass       bool            `json:"lanBypass"`
	SplitMode       string          `json:"splitMode"`
	SplitApps       []string        `json:"splitApps"`
	ProbeHosts      []ProbeHost     `json:"probeHosts,omitempty"`
	Resolvers       []Resolver      `json:"resolvers"`
	Strategy        StrategySetting `json:"strategy,omitzero"`

	Reminders map[string]*Reminder `json:"reminders,omitempty"`
	// LegacyReminder names Server. Only a profile that an older version stored has it.
	LegacyReminder *Reminder `json:"reminder,omitempty"`
}

// ControlProfile configures ModeControl.
type ControlProfile struct {
	Resolvers []Resolver `json:"resolvers"`
	AppMode   string     `json:"appMode"`
	Apps      []string   `json:"apps"`
}

// Resolver is one DNS provider.
type Resolver struct {
	ID        string   `json:"id"`
	Addresses []string `json:"addresses"`
	DoHURL    string   `json:"dohUrl,omitempty"`
	// BootstrapResolvers resolve the hostname of DoHURL inside an IP tunnel.
	BootstrapResolvers []Resolver `json:"bootstrapResolvers,omitempty"`
}

// SystemText is translated text for the notification, the tile and the widget.
type SystemText struct {
	AppName            string                 `json:"appName"`
	ChannelName        string                 `json:"channelName"`
	Disconnected       string                 `json:"disconnected"`
	Connecting         string                 `json:"connecting"`
	Connected          string                 `json:"connected"`
	Reconnecting       string                 `json:"reconnecting"`
	Error              string                 `json:"error"`
	TrafficBlocked     string                 `json:"trafficBlocked"`
	ConnectionFrozen   string                 `json:"connectionFrozen"`
	Limited            string                 `json:"limited,omitempty"`
	ControlLimited     string                 `json:"controlLimited,omitempty"`
	LimitedCauses      map[FailureCode]string `json:"limitedCauses,omitempty"`
	TrafficHeld        string                 `json:"trafficHeld,omitempty"`
	ConfirmFingerprint string                 `json:"confirmFingerprint"`
	FailedOver         string                 `json:"failedOver"`
	ControlOn          string                 `json:"controlOn"`
	ControlSummary     string                 `json:"controlSummary"`
	Disconnect         string                 `json:"disconnect"`
	Retry              string                 `json:"retry"`
	TurnOff            string                 `json:"turnOff"`
	Online             string                 `json:"online"`
	Offline            string                 `json:"offline"`
}
