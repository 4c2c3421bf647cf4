//go:build interop

package session

import "testing"

func TestInteropEveryServerFaultShowsItsCauseOnAnyTLS(t *testing.T) {
	checkProtocol(t, "anytls")
}
