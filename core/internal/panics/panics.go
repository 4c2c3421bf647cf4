// Package panics turns a panic into an error. An unrecovered panic in any
// goroutine terminates the whole app, including a running tunnel.
package panics

import "errors"

// ErrRecovered omits the panic value, which could hold a host or a credential.
var ErrRecovered = errors.New("recovered from a panic")

// Catch returns the error of task, or ErrRecovered when task panics.
func Catch(task func() error) (err error) {
	defer func() {
		if recover() != nil {
			err = ErrRecovered
		}
	}()
	return task()
}
