package outbound

import "errors"

// ErrPanic replaces a recovered panic. The panic value is dropped, because it
// can contain a credential or a destination.
var ErrPanic = errors.New("recovered from a panic in protocol code")

// RecoverPanic must be deferred directly. It stores ErrPanic in *err, so that
// malformed data from a server ends one flow and not the process.
func RecoverPanic(err *error) {
	if recover() != nil {
		*err = ErrPanic
	}
}
