package health

import (
	"errors"
	"slices"

	"homeport/core/internal/contract"
)

var terminalCodes = []contract.FailureCode{
	contract.FailureAlgorithmUnsupported,
	contract.FailureLoginRejected,
	contract.FailureFingerprintUnconfirmed,
	contract.FailureFingerprintChanged,
	contract.FailureForwardingDisabled,
	contract.FailurePrivateKeyInvalid,
	contract.FailurePassphraseIncorrect,
	contract.FailureUnsupportedFeature,
	contract.FailureInvalidConfiguration,
}

// IsTerminal reports whether err needs the user. Another attempt cannot fix it,
// and servers ban clients for repeated logins.
func IsTerminal(err error) bool {
	failure, isFailure := errors.AsType[*contract.Failure](err)
	return isFailure && slices.Contains(terminalCodes, failure.Code)
}
