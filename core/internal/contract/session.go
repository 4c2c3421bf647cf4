package contract

// State is the state of the session.
type State string

// The five states.
const (
	StateDisconnected State = "disconnected"
	StateConnecting   State = "connecting"
	StateConnected    State = "connected"
	StateReconnecting State = "reconnecting"
	StateError        State = "error"
)

// Session is a snapshot of the session. src/types/session.ts documents each field.
type Session struct {
	State             State           `json:"state"`
	Mode              Mode            `json:"mode,omitempty"`
	LastMode          Mode            `json:"lastMode"`
	ActiveServerID    string          `json:"activeServerId,omitempty"`
	FailedServerID    string          `json:"failedServerId,omitempty"`
	HasGroupFailed    bool            `json:"hasGroupFailed,omitempty"`
	Failure           *Failure        `json:"failure,omitempty"`
	PanicFrames       []string        `json:"panicFrames,omitempty"`
	IsSearching       bool            `json:"isSearching,omitempty"`
	Workaround        *Workaround     `json:"workaround,omitempty"`
	IsTunOpen         bool            `json:"isTunOpen"`
	HasRoutingFailure bool            `json:"hasRoutingFailure,omitempty"`
	IsRevoked         bool            `json:"isRevoked"`
	SSHBanner         string          `json:"sshBanner,omitempty"`
	Resolver          *ResolverStatus `json:"resolver,omitempty"`
	Network           Network         `json:"network"`
	Statistics        Statistics      `json:"statistics"`
}

// ResolverStatus names the resolver that Control uses.
type ResolverStatus struct {
	ID          string `json:"id"`
	IsEncrypted bool   `json:"isEncrypted"`
}

// Statistics counts the payload of the session's flows. Rates are bytes per second.
type Statistics struct {
	BytesIn   int64 `json:"bytesIn"`
	BytesOut  int64 `json:"bytesOut"`
	RateIn    int64 `json:"rateIn"`
	RateOut   int64 `json:"rateOut"`
	ElapsedMs int64 `json:"elapsedMs"`
}
