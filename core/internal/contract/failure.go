package contract

import (
	"errors"
	"fmt"
	"strings"
)

// Stage is the step of a connection attempt at which a Failure occurred.
type Stage string

// The stages, in order.
const (
	StageNetwork Stage = "network"
	StageName    Stage = "name"
	StagePort    Stage = "port"
	StageTLS     Stage = "tls"
	StageLogin   Stage = "login"
	StageTraffic Stage = "traffic"
)

// FailureCode is the cause of a Failure. src/types/session.ts documents each.
type FailureCode string

// The causes that the app can name.
const (
	FailureNoNetwork                FailureCode = "no_network"
	FailureCaptivePortal            FailureCode = "captive_portal"
	FailureNetworkRestored          FailureCode = "network_restored"
	FailureNameNotFound             FailureCode = "name_not_found"
	FailurePortRefused              FailureCode = "port_refused"
	FailureTimeout                  FailureCode = "timeout"
	FailureHandshakeReset           FailureCode = "handshake_reset"
	FailureTLSFailed                FailureCode = "tls_failed"
	FailureCertificateExpired       FailureCode = "certificate_expired"
	FailureCertificateNameMismatch  FailureCode = "certificate_name_mismatch"
	FailureCertificateUnknownIssuer FailureCode = "certificate_unknown_issuer"
	FailureCertificatePinMismatch   FailureCode = "certificate_pin_mismatch"
	FailureRealityRejected          FailureCode = "reality_rejected"
	FailureFingerprintUnconfirmed   FailureCode = "fingerprint_unconfirmed"
	FailureFingerprintChanged       FailureCode = "fingerprint_changed"
	FailureHTTPStatus               FailureCode = "http_status"
	FailureProtocolMismatch         FailureCode = "protocol_mismatch"
	FailureAlgorithmUnsupported     FailureCode = "algorithm_unsupported"
	FailureServerThrottled          FailureCode = "server_throttled"
	FailureLoginRejected            FailureCode = "login_rejected"
	FailurePrivateKeyInvalid        FailureCode = "private_key_invalid"
	FailurePassphraseIncorrect      FailureCode = "passphrase_incorrect"
	FailureForwardingDisabled       FailureCode = "forwarding_disabled"
	FailureNoResponse               FailureCode = "no_response"
	FailureServerOffline            FailureCode = "server_offline"
	FailureTunnelDNSFailed          FailureCode = "tunnel_dns_failed"
	FailureClockIncorrect           FailureCode = "clock_incorrect"
	FailureResolverFailed           FailureCode = "resolver_failed"
	FailureConnectionLost           FailureCode = "connection_lost"
	FailureConnectionFrozen         FailureCode = "connection_frozen"
	FailurePlanExpired              FailureCode = "plan_expired"
	FailureUnsupportedFeature       FailureCode = "unsupported_feature"
	FailureInvalidConfiguration     FailureCode = "invalid_configuration"
	FailureNoInstalledApp           FailureCode = "no_installed_app"
	FailureTunFailed                FailureCode = "tun_failed"
	FailureInternalError            FailureCode = "internal_error"
)

// Fingerprint is a server identity that the user has to confirm.
type Fingerprint struct {
	// Kind is "certificate" or "hostKey".
	Kind     string `json:"kind"`
	Pin      string `json:"pin"`
	Observed string `json:"observed"`
	Expected string `json:"expected,omitempty"`
}

// FormatCertificateDigest returns digest as `openssl x509 -fingerprint` prints it.
func FormatCertificateDigest(digest []byte) string {
	return strings.ReplaceAll(fmt.Sprintf("% X", digest), " ", ":")
}

// Failure is a classified connection error. It holds no address or credential.
type Failure struct {
	Code         FailureCode  `json:"code"`
	Stage        Stage        `json:"stage,omitempty"`
	HTTPStatus   int          `json:"httpStatus,omitempty"`
	Feature      string       `json:"feature,omitempty"`
	Fingerprint  *Fingerprint `json:"fingerprint,omitempty"`
	Interference Interference `json:"interference,omitempty"`
}

// IsServerFailure reports whether err concerns the user's server, so that a
// flow to another destination would fail in the same way.
func IsServerFailure(err error) bool {
	failure, isFailure := errors.AsType[*Failure](err)
	return isFailure && failure.Stage != StageTraffic && failure.Code != FailureNoResponse
}

func (failure *Failure) Error() string {
	return "connection failed with code " + string(failure.Code)
}
