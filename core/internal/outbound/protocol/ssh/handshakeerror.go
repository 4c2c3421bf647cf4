package ssh

import (
	"errors"
	"slices"
	"strings"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

// throttlingLines are what OpenSSH sends in place of its version under
// MaxStartups or PerSourcePenalties.
var throttlingLines = []string{"Not allowed at this time", "Exceeded MaxStartups"}

// classifyHandshakeError takes the first bytes that the server sent as initialData.
func classifyHandshakeError(err error, initialData string) error {
	_, hasNoCommonAlgorithm := errors.AsType[*ssh.AlgorithmNegotiationError](err)
	// The library has no error types for a server that accepts none of our
	// methods, or that disconnects after a refusal.
	text := strings.ToLower(err.Error())
	switch {
	case hasNoCommonAlgorithm:
		return newLoginFailure(contract.FailureAlgorithmUnsupported)
	case strings.Contains(text, "unable to authenticate") || strings.Contains(text, "too many authentication"):
		return newLoginFailure(contract.FailureLoginRejected)
	case slices.Contains(throttlingLines, strings.TrimSpace(initialData)):
		return newLoginFailure(contract.FailureServerThrottled)
	case initialData != "" && !strings.HasPrefix(initialData, "SSH-") && serverconn.GetFailureCode(err) == "":
		return newLoginFailure(contract.FailureProtocolMismatch)
	default:
		return err
	}
}
