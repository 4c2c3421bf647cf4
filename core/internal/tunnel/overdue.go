package tunnel

import "time"

const (
	// overdueDelay covers a lookup and a TCP handshake on a slow link, or one SYN retransmission.
	overdueDelay = 1500 * time.Millisecond
	// A server that has answered is verified within this many round trips, with retransmissions.
	extensionRoundTrips    = 6
	sshExtensionRoundTrips = 14
)

// overdueState is the part of connectingState that lets failover start before the
// first attempt has timed out, as it does when a new network blocks the server.
type overdueState struct {
	// isOverdue is true from the start of that race to the first failure. Flows wait meanwhile.
	isOverdue bool
	// extensionEndTime is set once, when the server is first seen to answer.
	extensionEndTime time.Time
}

func (s *connectingState) startOverdueTimer(t *Tunnel, delay time.Duration) {
	t.startTimer(&s.failoverTimer, delay, func() { s.handleOverdueAttempt(t) })
}

func (s *connectingState) handleOverdueAttempt(t *Tunnel) {
	if len(t.profile.FailoverServers) == 0 || !t.isInternetExpected() || t.network.IsCaptivePortal {
		return
	}
	if remaining := s.extendDeadline(t); remaining > 0 {
		s.startOverdueTimer(t, remaining)
		return
	}
	s.isOverdue = true
	s.activateNewestAttempt(t)
	// The network may have dropped its first packets, so the active server enters the race too.
	s.requestAttempt(t)
	t.startFailover(true)
}

// extendDeadline returns how much longer failover must wait for an active server
// that is answering and has not failed yet.
func (s *connectingState) extendDeadline(t *Tunnel) time.Duration {
	if t.status.Failure != nil {
		return 0
	}
	for _, attempt := range s.attempts {
		if extension := attempt.getExtension(); extension > 0 && s.extensionEndTime.IsZero() {
			s.extensionEndTime = t.config.Clock.Now().Add(extension)
		}
	}
	return t.config.Clock.Until(s.extensionEndTime)
}

// getExtension returns 0 while the server is silent.
func (c *connection) getExtension() time.Duration {
	switch {
	case c.isServerReachable() && c.server.Protocol == "ssh":
		return sshExtensionRoundTrips * c.proxy.GetRoundTripTime()
	case c.isServerReachable():
		return extensionRoundTrips * c.proxy.GetRoundTripTime()
	case c.isServerAuthenticated():
		return overdueDelay
	default:
		return 0
	}
}
