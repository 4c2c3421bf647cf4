package probe

import (
	"crypto/tls"
	"errors"
	"net"
	"syscall"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/probe/serverlatency"
	"homeport/core/internal/underlay"
)

// errorCode is a ProbeErrorCode of src/types/probes.ts.
type errorCode string

const (
	errCancelled          errorCode = "cancelled"
	errNoNetwork          errorCode = "no_network"
	errNetworkChanged     errorCode = "network_changed"
	errTunnelUnavailable  errorCode = "tunnel_unavailable"
	errNameNotFound       errorCode = "name_not_found"
	errDNSFailure         errorCode = "dns_failure"
	errTimeout            errorCode = "timeout"
	errRefused            errorCode = "refused"
	errUnreachable        errorCode = "unreachable"
	errNotTLS             errorCode = "not_tls"
	errCertificateInvalid errorCode = "certificate_invalid"
	errRateLimited        errorCode = "rate_limited"
	errBadResponse        errorCode = "bad_response"
	errResponseTooLarge   errorCode = "response_too_large"
	errInvalidRequest     errorCode = "invalid_request"
	errInternal           errorCode = "internal_error"
)

func (code errorCode) Error() string {
	return "probe failed with code " + string(code)
}

// knownCauses is searched in order.
var knownCauses = []struct {
	cause error
	code  errorCode
}{
	{underlay.ErrNetworkChanged, errNetworkChanged},
	{serverlatency.ErrNetworkLost, errNoNetwork},
	{panics.ErrRecovered, errInternal},
	{underlay.ErrProtectFailed, errInternal},
	{underlay.ErrHostNotFound, errNameNotFound},
	{underlay.ErrResolveFailed, errDNSFailure},
	{backend.ErrRateLimited, errRateLimited},
	{syscall.ECONNREFUSED, errRefused},
	{syscall.ECONNRESET, errRefused},
}

// classifyError gives errBadResponse for what remains once the network is ruled
// out: a peer that closed early or broke the protocol.
func classifyError(err error) errorCode {
	if code, isCode := errors.AsType[errorCode](err); isCode {
		return code
	}
	for _, known := range knownCauses {
		if errors.Is(err, known.cause) {
			return known.code
		}
	}
	switch {
	case isTimeout(err):
		return errTimeout
	case hasCause[syscall.Errno](err), hasCause[*contract.Failure](err):
		return errUnreachable
	case hasCause[*tls.CertificateVerificationError](err):
		return errCertificateInvalid
	case hasCause[tls.RecordHeaderError](err):
		return errNotTLS
	default:
		return errBadResponse
	}
}

func isTimeout(err error) bool {
	networkError, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError && networkError.Timeout()
}

func hasCause[Cause error](err error) bool {
	_, isFound := errors.AsType[Cause](err)
	return isFound
}
