package testserver

import (
	"testing"

	"go.uber.org/goleak"
)

// serverFunctions are in the stacks of goroutines that outlive an Xray server.
// The core runs none of them.
var serverFunctions = []string{}

// GetLeakOptions returns the goleak options that ignore Xray's servers.
func GetLeakOptions() []goleak.Option {
	var leakOptions []goleak.Option
	for _, name := range serverFunctions {
		leakOptions = append(leakOptions, goleak.IgnoreAnyFunction(name))
	}
	return leakOptions
}

// VerifyNoLeaks is goleak.VerifyTestMain for a package that calls Start.
func VerifyNoLeaks(m *testing.M) {
	goleak.VerifyTestMain(m, GetLeakOptions()...)
}
