// Package proxy creates the outbound.Proxy for one of the user's servers.
package proxy

import (
	"math"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

// New performs no I/O and starts no goroutine. Its errors wrap a
// *contract.Failure. A Proxy serves one network, and does not repeat an SSH or
// Hysteria2 login that was refused: create a new one to try again.
func New(server contract.Server, network *underlay.Network) (outbound.Proxy, error) {
	return NewWithDialer(server, network.NewServerDialer(underlay.DialPlan{}))
}

// NewWithDialer is New for a Proxy that reaches server as dialer was planned to.
func NewWithDialer(server contract.Server, dialer *underlay.ServerDialer) (outbound.Proxy, error) {
	construct, isKnown := constructors[server.Protocol]
	if !isKnown {
		return nil, serverconn.NewInvalidFieldError("protocol")
	}
	if server.Host == "" {
		return nil, serverconn.NewInvalidFieldError("host")
	}
	if server.Port < 1 || server.Port > math.MaxUint16 {
		return nil, serverconn.NewInvalidFieldError("port")
	}
	connector := serverconn.NewConnector(dialer.GetNetwork())
	connector.ServerDialer = dialer
	created, err := construct(server, connector)
	if err != nil && serverconn.GetFailureCode(err) == "" {
		return nil, serverconn.WrapFailure(&contract.Failure{Code: contract.FailureInvalidConfiguration}, err)
	}
	return created, err
}
