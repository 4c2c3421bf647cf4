package tunnel

import (
	"slices"

	"homeport/core/internal/outbound"
)

// limitLogins applies to c, a candidate of the search that began with attempt.
func (t *Tunnel) limitLogins(c, attempt *connection) {
	if attempt.loginPermit != nil {
		attempt.loginPermit.ApplyTo(c.proxy)
	} else if gated, isGated := c.proxy.(outbound.GatedProxy); isGated {
		gated.SetLoginGate(func() error { return t.authorizeLogin(c, attempt) })
	}
}

// authorizeLogin fails if the login of another attempt has closed attempt. Once c
// has won the search, it no longer depends on attempt.
func (t *Tunnel) authorizeLogin(c, attempt *connection) (err error) {
	t.runLocked(func() {
		if !c.hasBeenConnected {
			t.handleEvent(loginStarted{attempt})
			err = attempt.ctx.Err()
		}
	})
	return err
}

// closeOtherAttempts keeps attempts that overlapped during an outage from all
// logging in when it ends. One whose flows have made progress keeps them.
func (s *connectingState) closeOtherAttempts(t *Tunnel, kept *connection) {
	kept.advancesBackoff = slices.ContainsFunc(s.attempts, func(attempt *connection) bool { return attempt.advancesBackoff })
	others := removeConnection(s.attempts, kept)
	s.attempts = []*connection{kept}
	s.activateNewestAttempt(t)
	for _, other := range others {
		t.drainConnection(other)
	}
}
