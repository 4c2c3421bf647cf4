package contract

// Range is an inclusive range of integers, from which a value is drawn at random.
type Range struct {
	Min int `json:"min"`
	Max int `json:"max"`
}

// Strategy is one change to the way in which a handshake is sent.
type Strategy string

// The strategies. src/types/strategy.ts documents each.
const (
	StrategyTCPSegments Strategy = "tcpSegments"
	StrategyTLSRecords  Strategy = "tlsRecords"
	StrategyFirefox     Strategy = "firefox"
	StrategyPacing      Strategy = "pacing"
	StrategyNoise       Strategy = "noise"
)

// The values of StrategySetting.Mode that are not a Strategy.
const (
	StrategyModeAutomatic = "automatic"
	StrategyModeOff       = "off"
)

// StrategySetting is the user's choice. The zero value means StrategyModeAutomatic.
type StrategySetting struct {
	Mode string `json:"mode"`
	// Length is the size in bytes of a piece or of the noise.
	Length  Range `json:"length,omitzero"`
	DelayMs Range `json:"delayMs,omitzero"`
}

// Interference is what a network was observed to do to a connection.
type Interference string

// The kinds of interference. src/types/strategy.ts documents each.
const (
	InterferenceDNSForged        Interference = "dns_forged"
	InterferenceDNSWithheld      Interference = "dns_withheld"
	InterferenceAddressBlocked   Interference = "address_blocked"
	InterferenceHandshakeReset   Interference = "handshake_reset"
	InterferenceHandshakeDropped Interference = "handshake_dropped"
	InterferenceBurstFrozen      Interference = "burst_frozen"
	InterferenceQUICDropped      Interference = "quic_dropped"
	// InterferenceHelloRejected is the server's doing, not the network's.
	InterferenceHelloRejected Interference = "hello_rejected"
)

// AddressSource is where an address came from, when the first one failed.
type AddressSource string

// The address sources.
const (
	AddressSourceSystem       AddressSource = "system"
	AddressSourceLastVerified AddressSource = "lastVerified"
	AddressSourceDoH          AddressSource = "doh"
)

// Workaround says why a server's own settings failed, and what worked instead.
type Workaround struct {
	Interferences []Interference `json:"interferences,omitempty"`
	Strategies    []Strategy     `json:"strategies,omitempty"`
	AddressSource AddressSource  `json:"addressSource,omitempty"`
}
