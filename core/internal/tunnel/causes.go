package tunnel

import (
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
)

// applyNetworkCause attributes the failure to a captive portal if that can cause it.
// That includes an unknown fingerprint, which the user must not be asked to trust.
func (t *Tunnel) applyNetworkCause(failure *contract.Failure) *contract.Failure {
	if t.network.IsCaptivePortal && (!health.IsTerminal(failure) || failure.Fingerprint != nil) {
		return &contract.Failure{Code: contract.FailureCaptivePortal, Stage: contract.StageNetwork}
	}
	return failure
}

// expiryCodes are the ways in which a provider ends a plan.
var expiryCodes = []contract.FailureCode{contract.FailureLoginRejected, contract.FailureNoResponse, contract.FailureServerOffline}

// applyExpiryCause attributes the failure to an expired plan if that can cause it.
func (t *Tunnel) applyExpiryCause(failure *contract.Failure) *contract.Failure {
	expiryTime, err := time.Parse(time.RFC3339, t.status.ActiveServer.ExpiresAt)
	if err != nil || t.config.Clock.Now().Before(expiryTime) || !slices.Contains(expiryCodes, failure.Code) {
		return failure
	}
	return &contract.Failure{Code: contract.FailurePlanExpired, Stage: failure.Stage}
}
