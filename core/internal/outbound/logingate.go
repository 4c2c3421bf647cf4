package outbound

import "context"

// LoginGate blocks until a Proxy may send its credential, or until ctx ends.
type LoginGate func(ctx context.Context) error

// GatedProxy is a Proxy whose provider may limit the logins of an account.
type GatedProxy interface {
	// SetLoginGate must precede every dial. gate is called once the server has
	// proven its identity, so a silent server never waits in it.
	SetLoginGate(gate LoginGate)
}
