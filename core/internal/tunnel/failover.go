package tunnel

import (
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	// failoverGracePeriod is how long a working candidate waits for better ones.
	failoverGracePeriod = 500 * time.Millisecond
	// An answer within fastResponseThreshold needed no SYN retransmission.
	fastResponseThreshold = time.Second
)

// isInternetExpected is false for a server chosen by hand that has never reached
// the internet, since it may be a home server.
func (t *Tunnel) isInternetExpected() bool {
	return t.profile.IsAutomatic || t.lastVerifiedServerID == t.status.ActiveServer.ID
}

// startFailover races the other servers of the group, while the state keeps
// trying the active one, which takes one of the SSH logins.
func (t *Tunnel) startFailover(ignoresRateLimit bool) {
	if len(t.profile.FailoverServers) == 0 || t.failover.isRunning() || (!ignoresRateLimit && !t.isRaceDue()) {
		return
	}
	servers := slices.DeleteFunc(t.listRaceServers(), func(server contract.Server) bool { return isSameServer(server, t.status.ActiveServer) })
	if !ignoresRateLimit {
		servers = t.limitRaceSize(servers)
	}
	t.failover.start(t, servers, outbound.MaxSSHLoginCount-1, t.handleFailoverResult)
}

func (t *Tunnel) handleFailoverResult(candidate *connection) {
	switch {
	case !candidate.isVerified:
		t.failover.takeCandidate(candidate).close()
		if !t.failover.isRunning() {
			t.handleEvent(failoverExhausted{})
		}
	case candidate == t.failover.candidates[0] && t.config.Clock.Since(t.lastRaceTime) < fastResponseThreshold:
		t.completeFailover()
	case !t.failover.graceTimer.isPending():
		// A late answer can mean that the outage was the network's own, so the
		// active server gets the grace period too.
		t.handleEvent(trafficObserved{})
		t.startTimer(&t.failover.graceTimer, failoverGracePeriod, t.completeFailover)
	}
}

func (t *Tunnel) completeFailover() {
	if connecting, isConnecting := t.state.(*connectingState); isConnecting {
		if remaining := connecting.extendDeadline(t); remaining > 0 {
			t.startTimer(&t.failover.graceTimer, remaining, t.completeFailover)
			return
		}
	}
	best := t.failover.takeBestCandidate()
	// The open flows of a connection that lacks only the tunnel DNS still work.
	if connected, isConnected := t.state.(*connectedState); isConnected && connected.connection.result.IsInternetReachable {
		defer t.drainConnection(connected.takeConnection())
	}
	t.resetState(disconnectedState{}, contract.StateDisconnected, nil)
	t.status.FailedServerID, t.status.ActiveServer = t.status.ActiveServer.ID, best.server
	t.enterConnected(best)
}

// restartFailover races the current group in place of the one that may be racing.
func (t *Tunnel) restartFailover() {
	t.failover.cancel()
	if t.startFailover(true); !t.failover.isRunning() {
		t.handleEvent(failoverExhausted{})
	}
}

func (t *Tunnel) cancelDisabledFailover() {
	if len(t.profile.FailoverServers) == 0 && t.failover.isRunning() {
		t.failover.cancel()
		t.handleEvent(failoverExhausted{})
	}
}
