package tunnel

import (
	"cmp"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
)

const (
	// demandInterval bounds the attempts that the traffic of apps causes.
	demandInterval = time.Second
	// loginDemandInterval applies when each failed attempt includes a login.
	loginDemandInterval = 5 * time.Second
)

var retryDelays = []time.Duration{2 * time.Second, 4 * time.Second, 8 * time.Second, 16 * time.Second, 30 * time.Second}

func (t *Tunnel) startAttempt() *connection {
	t.demandTimer.stop()
	t.lastAttemptTime = t.config.Clock.Now()
	attempt := t.openConnection(t.status.ActiveServer, t.handleAttemptResult)
	t.attempts = append(t.attempts, attempt)
	t.updateActiveConnection()
	return attempt
}

func (t *Tunnel) handleAttemptResult(attempt *connection, failure *contract.Failure) {
	if !slices.Contains(t.attempts, attempt) {
		// Another attempt was verified first, and this one is only draining.
		return
	}
	t.attempts = removeConnection(t.attempts, attempt)
	if failure == nil {
		t.enterConnected(attempt)
		return
	}
	t.status.SSHBanner = cmp.Or(attempt.getBanner(), t.status.SSHBanner)
	t.drainConnection(attempt, stalledFlowTimeout)
	t.handleFailure(failure, attempt.advancesBackoff)
}

func (t *Tunnel) handleFailure(failure *contract.Failure, advancesBackoff bool) {
	failure = t.applyNetworkCause(failure)
	t.isFailureTerminal = health.IsTerminal(failure)
	t.isFailureAfterLogin = failure.Code == contract.FailureServerOffline
	t.status.Failure = t.applyExpiryCause(failure)
	if !t.isReconnectAllowed() {
		t.closeConnections()
	} else if advancesBackoff {
		t.scheduleRetry()
	}
	if !t.isFailureTerminal && failure.Stage != contract.StageNetwork {
		t.startFailover(advancesBackoff)
	}
	t.updateFailureState()
}

func (t *Tunnel) updateFailureState() {
	hasRetries := t.profile.AutoReconnect && !t.isFailureTerminal && t.failureCount <= len(retryDelays)
	isFailingOver := !t.profile.AutoReconnect && len(t.failover.candidates) > 0
	if hasRetries || isFailingOver {
		t.setState(contract.StateReconnecting)
	} else {
		t.setState(contract.StateError)
	}
}

func (t *Tunnel) scheduleRetry() {
	t.failureCount++
	if t.failureCount > len(retryDelays) {
		return
	}
	t.startTimer(&t.retryTimer, retryDelays[t.failureCount-1], func() {
		if len(t.attempts) == 0 {
			t.startAttempt()
		}
		t.attempts[len(t.attempts)-1].advancesBackoff = true
	})
}

// requestAttempt starts an attempt outside the backoff, because an app has
// traffic. It overlaps an attempt only while the server does not answer that
// one, whose SYN retransmissions grow further and further apart.
func (t *Tunnel) requestAttempt() {
	if !t.hasFailed() || !t.isReconnectAllowed() || t.demandTimer.isPending() {
		return
	}
	interval := demandInterval
	if t.isFailureAfterLogin {
		interval = loginDemandInterval
	}
	if delay := interval - t.config.Clock.Since(t.lastAttemptTime); delay > 0 {
		t.startTimer(&t.demandTimer, delay, t.requestAttempt)
	} else if !slices.ContainsFunc(t.attempts, (*connection).isServerReachable) {
		t.startAttempt()
	}
}

func (t *Tunnel) isReconnectAllowed() bool {
	return t.profile.AutoReconnect && !t.isFailureTerminal && t.network.ID != "" && t.status.State != contract.StateDisconnected
}

func removeConnection(connections []*connection, removed *connection) []*connection {
	return slices.DeleteFunc(connections, func(candidate *connection) bool { return candidate == removed })
}
