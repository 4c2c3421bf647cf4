package tunnel

import (
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
)

// applyNetworkCause blames a captive portal for what it can cause. That includes
// an unknown fingerprint, which the user must not be asked to trust.
func (t *Tunnel) applyNetworkCause(failure *contract.Failure) *contract.Failure {
	if t.network.IsCaptivePortal && (!health.IsTerminal(failure) || failure.Fingerprint != nil) {
		return &contract.Failure{Code: contract.FailureCaptivePortal, Stage: contract.StageNetwork}
	}
	return failure
}

// applyExpiryCause blames an expired plan for what a provider can cause.
func (t *Tunnel) applyExpiryCause(failure *contract.Failure) *contract.Failure {
	expiryTime, err := time.Parse(time.RFC3339, t.status.ActiveServer.ExpiresAt)
	if err != nil || t.config.Clock.Now().Before(expiryTime) || failure.Stage == contract.StageNetwork {
		return failure
	}
	if health.IsTerminal(failure) && failure.Code != contract.FailureLoginRejected {
		return failure
	}
	return &contract.Failure{Code: contract.FailurePlanExpired, Stage: failure.Stage}
}
