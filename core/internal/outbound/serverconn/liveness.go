package serverconn

import (
	"context"
	"net"
	"time"

	"homeport/core/internal/underlay"
)

const (
	// keepAliveRetryInterval is Go's default for TCP_KEEPINTVL.
	keepAliveRetryInterval = 15 * time.Second
	acknowledgementTimeout = 5 * time.Second
)

// TakeSuspend reports each suspend once among all users of the connector.
func (connector *Connector) TakeSuspend() bool {
	return connector.suspendDetector.TakeSuspendedTime() > 0
}

// CloseUnresponsiveSockets implements outbound.Proxy. Each socket has until its next
// retransmission, of data or of a keepalive, to get an acknowledgement.
func (connector *Connector) CloseUnresponsiveSockets() {
	for _, socket := range connector.listTCPSockets() {
		underlay.ProbeConnection(socket)
		timeout := max(underlay.GetTCPState(socket).RetransmissionTimeout, keepAliveRetryInterval) + acknowledgementTimeout
		ctx, cancel := context.WithTimeout(connector.GetContext(), timeout)
		context.AfterFunc(ctx, func() {
			defer cancel()
			if isUnresponsive(socket, timeout) {
				_ = connector.Release(socket)
			}
		})
	}
}

func isUnresponsive(socket *net.TCPConn, period time.Duration) bool {
	state := underlay.GetTCPState(socket)
	return state.UnansweredCount > 0 && state.AcknowledgementAge >= period
}

func (connector *Connector) listTCPSockets() []*net.TCPConn {
	var sockets []*net.TCPConn
	for _, resource := range connector.ListResources() {
		if socket, isTCP := resource.(*net.TCPConn); isTCP {
			sockets = append(sockets, socket)
		}
	}
	return sockets
}
