//go:build !linux

package underlay

import "net"

// GetTCPState returns the zero value. It lets the tests run on development
// machines that are not Linux; Android uses tcpstate_linux.go.
func GetTCPState(*net.TCPConn) TCPState {
	return TCPState{}
}
