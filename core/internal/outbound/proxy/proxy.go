// Package proxy creates the outbound.Proxy for one of the user's servers.
package proxy

import (
	"math"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/sshproxy"
	"homeport/core/internal/outbound/transport"
	"homeport/core/internal/outbound/xray"
	"homeport/core/internal/underlay"
)

// New performs no I/O and starts no goroutine. Its errors wrap a
// *contract.Failure. A Proxy serves one network, and does not repeat an SSH or
// Hysteria2 login that was refused: create a new one to try again.
func New(server contract.Server, network *underlay.Network) (outbound.Proxy, error) {
	if feature := getUnsupportedFeature(server); feature != "" {
		return nil, &contract.Failure{Code: contract.FailureUnsupportedFeature, Feature: feature}
	}
	if server.Host == "" {
		return nil, transport.NewInvalidFieldError("host")
	}
	if server.Port < 1 || server.Port > math.MaxUint16 {
		return nil, transport.NewInvalidFieldError("port")
	}
	created, err := newProtocolProxy(server, transport.NewConnector(network))
	if err != nil && transport.GetFailureCode(err) == "" {
		return nil, transport.WrapFailure(&contract.Failure{Code: contract.FailureInvalidConfiguration}, err)
	}
	return created, err
}

func newProtocolProxy(server contract.Server, connector *transport.Connector) (_ outbound.Proxy, err error) {
	defer outbound.RecoverPanic(&err)
	if server.Protocol != "ssh" {
		return xray.New(server, connector)
	}
	dial, err := xray.NewSecureDialer(server, connector)
	if err != nil {
		return nil, err
	}
	return sshproxy.New(server, connector, dial)
}
