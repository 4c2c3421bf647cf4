package tunnel

import (
	"slices"

	"homeport/core/internal/contract"
)

// canRoam reports whether the flows of c continue over the next connection to the active server.
func (t *Tunnel) canRoam(c *connection) bool {
	return c != nil && c.hasBeenConnected && c.upstream.IPTunnel != nil && isSameServer(c.server, t.status.ActiveServer)
}

// takeRoamingConnections removes from their owners the connections that outlive a
// reconnect, such as the one after a network change.
func (t *Tunnel) takeRoamingConnections() (roaming []*connection) {
	if t.status.State != contract.StateReconnecting {
		return nil
	}
	if connected, isConnected := t.state.(*connectedState); isConnected && t.canRoam(connected.connection) {
		roaming = append(roaming, connected.takeConnection())
	}
	for _, drained := range slices.Clone(t.draining) {
		if t.canRoam(drained) {
			roaming, t.draining = append(roaming, drained), removeConnection(t.draining, drained)
		}
	}
	return roaming
}
