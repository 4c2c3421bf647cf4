package contract

// The types of the events that the session emits.
const (
	EventState      = "state"
	EventStatistics = "statistics"
)

// Event is a message to the app. src/types/nativeCore.ts lists the fields of each Type.
type Event struct {
	Type       string      `json:"type"`
	Session    *Session    `json:"session,omitempty"`
	Statistics *Statistics `json:"statistics,omitempty"`
	ProbeID    string      `json:"probeId,omitempty"`
	Sample     any         `json:"sample,omitempty"`
	Result     any         `json:"result,omitempty"`
	Code       string      `json:"code,omitempty"`
}
