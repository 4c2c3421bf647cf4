package strategy

import (
	"net/netip"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/underlay"
)

// identityCodes mean that a TLS server answered and failed to prove its identity.
var identityCodes = []contract.FailureCode{
	contract.FailureCertificateExpired,
	contract.FailureCertificateNameMismatch,
	contract.FailureCertificateUnknownIssuer,
	contract.FailureCertificatePinMismatch,
	contract.FailureRealityRejected,
}

// route is a set of addresses with their origin. Without any, the dialer asks
// the system resolver.
type route struct {
	addresses []netip.Addr
	source    contract.AddressSource
}

// attempt is one started Candidate. Only the goroutine of its search changes it.
type attempt struct {
	route
	strategies combination
	candidate  Candidate
	startTime  time.Time

	failure *contract.Failure
	// isSettled is true once the attempt has failed or stalled. progress and
	// symptom describe that moment.
	isSettled bool
	progress  underlay.Progress
	symptom   contract.Interference
}

// getTimeUntilNext is positive while the next attempt has to wait for this one.
func (attempt *attempt) getTimeUntilNext() time.Duration {
	if !attempt.isSettled {
		progress := attempt.candidate.Dialer.GetProgress()
		if delay := progress.GetTimeUntilStall(); delay > 0 {
			return delay
		}
		// Providers lock an SSH account for simultaneous logins.
		if attempt.candidate.Server.Protocol == "ssh" && progress.Address.IsValid() && !progress.HasStartedHandshake {
			return searchTimeout
		}
		attempt.settle(nil)
	}
	if !attempt.progress.Address.IsValid() {
		return 0
	}
	return underlay.HandshakeInterval - time.Since(attempt.startTime)
}

// settle records a failure, or a stall when failure is nil.
func (attempt *attempt) settle(failure *contract.Failure) {
	attempt.isSettled, attempt.failure, attempt.progress = true, failure, attempt.candidate.Dialer.GetProgress()
	attempt.symptom = attempt.classifySymptom()
}

// classifySymptom returns an empty value unless a strategy could help.
func (attempt *attempt) classifySymptom() contract.Interference {
	isSilent := attempt.failure == nil || attempt.hasCode(contract.FailureTimeout)
	switch {
	case !attempt.progress.Address.IsValid() || attempt.progress.IsAuthenticated:
		return ""
	case isSilent && usesQUIC(attempt.candidate.Server):
		return contract.InterferenceQUICDropped
	case isSilent:
		return contract.InterferenceHandshakeDropped
	case attempt.hasCode(contract.FailureHandshakeReset):
		return contract.InterferenceHandshakeReset
	case attempt.hasCode(contract.FailureTLSFailed, contract.FailureRealityRejected):
		return contract.InterferenceHelloRejected
	default:
		return ""
	}
}

// isConclusive reports whether the failure is the server's own answer, which no
// other address or strategy would change.
func (attempt *attempt) isConclusive() bool {
	if attempt.source == contract.AddressSourceLastVerified && attempt.failure.Code != contract.FailureLoginRejected {
		// The address may belong to another host by now.
		return false
	}
	return attempt.progress.IsAuthenticated || attempt.failure.Stage == contract.StageTraffic || health.IsTerminal(attempt.failure)
}

// hasTried reports whether a settled attempt has shown how address behaves.
func (attempt *attempt) hasTried(address netip.Addr) bool {
	if attempt.progress.Address.IsValid() {
		return attempt.progress.Address == address
	}
	return slices.Contains(attempt.addresses, address) || slices.Contains(attempt.progress.Addresses, address)
}

// getFailure describes an attempt that is still stalled as a timeout.
func (attempt *attempt) getFailure() contract.Failure {
	switch {
	case attempt.failure != nil:
		return *attempt.failure
	case !attempt.progress.Address.IsValid() || usesQUIC(attempt.candidate.Server):
		return contract.Failure{Code: contract.FailureTimeout, Stage: contract.StagePort}
	case attempt.progress.HasStartedHandshake:
		return contract.Failure{Code: contract.FailureTimeout, Stage: contract.StageTLS}
	default:
		return contract.Failure{Code: contract.FailureNoResponse, Stage: contract.StageLogin}
	}
}

func (attempt *attempt) hasCode(codes ...contract.FailureCode) bool {
	return attempt.failure != nil && slices.Contains(codes, attempt.failure.Code)
}

func (attempt *attempt) isPending() bool {
	return attempt.failure == nil
}

func (attempt *attempt) isAuthenticated() bool {
	return attempt.candidate.Dialer.GetProgress().IsAuthenticated
}
