package outbound

import "homeport/core/internal/panics"

// RecoverPanic is panics.Catch for a function with further results, and must be
// deferred directly. Malformed data from a server ends one flow, not the process.
func RecoverPanic(err *error) {
	if recover() != nil {
		*err = panics.ErrRecovered
	}
}
