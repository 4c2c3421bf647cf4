package serverconn

import (
	"context"
	"errors"
	"io"
	"net"
	"syscall"

	utls "github.com/refraction-networking/utls"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

// Step is a part of a connection attempt. It determines what an error means.
type Step int

// The steps, in order.
const (
	StepName Step = iota
	StepPort
	StepTLS
	// StepHandshake precedes the credential: an HTTP upgrade or a key exchange.
	StepHandshake
	StepLogin
	// StepTraffic is reached only by protocols that confirm a login.
	StepTraffic
)

// defaultFailures holds the meaning of an error that has no more specific one.
var defaultFailures = [...]contract.Failure{
	StepName:      {Stage: contract.StageName, Code: contract.FailureNameNotFound},
	StepPort:      {Stage: contract.StagePort, Code: contract.FailureTimeout},
	StepTLS:       {Stage: contract.StageTLS, Code: contract.FailureTLSFailed},
	StepHandshake: {Stage: contract.StageLogin, Code: contract.FailureProtocolMismatch},
	StepLogin:     {Stage: contract.StageLogin, Code: contract.FailureNoResponse},
	StepTraffic:   {Stage: contract.StageTraffic, Code: contract.FailureServerOffline},
}

// classifiedError hides the text of its cause, which can contain an address.
type classifiedError struct {
	failure *contract.Failure
	cause   error
}

func (err *classifiedError) Error() string   { return err.failure.Error() }
func (err *classifiedError) Unwrap() []error { return []error{err.failure, err.cause} }

// WrapFailure returns an error that matches both failure and cause.
func WrapFailure(failure *contract.Failure, cause error) error {
	return &classifiedError{failure, cause}
}

// NewInvalidFieldError reports a ServerConfig field, by its JSON name.
func NewInvalidFieldError(field string) error {
	return &contract.Failure{Code: contract.FailureInvalidConfiguration, Feature: field}
}

// NewUnsupportedError reports a value for which the core has no implementation.
func NewUnsupportedError(feature string) error {
	return &contract.Failure{Code: contract.FailureUnsupportedFeature, Feature: feature}
}

// NewHTTPStatusError reports that an HTTP-based transport was refused.
func NewHTTPStatusError(statusCode int) error {
	return &contract.Failure{Code: contract.FailureHTTPStatus, Stage: contract.StageLogin, HTTPStatus: statusCode}
}

// GetFailureCode returns the code of the Failure that err wraps, if any.
func GetFailureCode(err error) contract.FailureCode {
	if failure, isClassified := errors.AsType[*contract.Failure](err); isClassified {
		return failure.Code
	}
	return ""
}

// ClassifyError wraps cause with its meaning at step.
func (step Step) ClassifyError(cause error) error {
	return WrapFailure(step.GetFailure(cause), cause)
}

// GetFailure returns the meaning of cause at step.
func (step Step) GetFailure(cause error) *contract.Failure {
	if failure, isClassified := errors.AsType[*contract.Failure](cause); isClassified {
		return failure
	}
	failure := defaultFailures[step]
	_, isNotTLS := errors.AsType[utls.RecordHeaderError](cause)
	switch {
	case errors.Is(cause, underlay.ErrProtectFailed):
		return &contract.Failure{Code: contract.FailureInternalError}
	case step >= StepLogin:
		// After the credential, silence, a close and a reset all mean the same.
	case errors.Is(cause, context.Canceled) || isTimeout(cause):
		failure.Code = contract.FailureTimeout
	case step == StepName:
		// A socket error at this step concerns the resolver, not the server.
	case errors.Is(cause, syscall.ECONNREFUSED):
		return &contract.Failure{Code: contract.FailurePortRefused, Stage: contract.StagePort}
	case isReset(cause):
		failure.Code = contract.FailureHandshakeReset
	case isNotTLS:
		failure.Code = contract.FailureProtocolMismatch
	}
	return &failure
}

func isTimeout(err error) bool {
	networkErr, isNetworkErr := errors.AsType[net.Error](err)
	return isNetworkErr && networkErr.Timeout()
}

func isReset(err error) bool {
	return errors.Is(err, syscall.ECONNRESET) || errors.Is(err, syscall.EPIPE) ||
		errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
}
