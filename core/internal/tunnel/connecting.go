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
	// throttledDemandInterval applies while the server turns connections away.
	throttledDemandInterval = 5 * time.Second
	// failoverDelay is how long failover waits for the search that follows a failure.
	failoverDelay = 500 * time.Millisecond
)

var retryDelays = []time.Duration{2 * time.Second, 4 * time.Second, 8 * time.Second, 16 * time.Second, 30 * time.Second}

// connectingState dials the active server. After the last of retryDelays it is
// reported as StateError, and only traffic and network changes cause attempts.
type connectingState struct {
	// attempts are the unverified connections, oldest first.
	attempts []*connection
	// failureCount counts the failures that advance the backoff.
	failureCount  int
	isThrottled   bool
	backoffTimer  timer
	demandTimer   timer
	failoverTimer timer
	// confirmsSilence passes to the next attempt.
	confirmsSilence bool
	overdueState
}

func (s *connectingState) handleEvent(t *Tunnel, event event) {
	hasFailed := t.status.Failure != nil
	switch event := event.(type) {
	case verificationEnded:
		if slices.Contains(s.attempts, event.connection) {
			s.completeAttempt(t, event.connection, event.failure)
		}
	case searchAdvanced:
		if slices.Contains(s.attempts, event.connection) {
			s.handleSearchProgress(t, event)
		}
	case loginStarted:
		if slices.Contains(s.attempts, event.connection) {
			s.closeOtherAttempts(t, event.connection)
		}
	case backoffElapsed:
		if len(s.attempts) == 0 {
			s.startAttempt(t)
		}
		s.attempts[len(s.attempts)-1].advancesBackoff = true
	case trafficObserved:
		if s.isOverdue || (hasFailed && t.profile.AutoReconnect) {
			s.requestAttempt(t)
		}
	case failoverExhausted:
		if hasFailed {
			s.reportFailure(t)
		}
	case networkChanged:
		if t.network.ID != event.previous.ID || (hasFailed && hasGainedAccess(event.previous, t.network)) {
			t.restart()
		} else if hasFailed {
			t.status.Failure = t.applyNetworkCause(t.status.Failure)
		}
	case profileApplied:
		if event.hasResolversChanged || event.hasStrategyChanged || (hasFailed && event.hasAutoReconnectChanged && t.profile.AutoReconnect) {
			t.restart()
		} else if hasFailed && event.hasAutoReconnectChanged {
			t.resetState(errorState{}, contract.StateError, t.status.Failure)
		}
	case retryRequested:
		if hasFailed {
			t.restart()
		}
	case serverRefreshed:
		t.restart()
	case groupRefreshed:
		if t.failover.isRunning() || (hasFailed && t.status.Failure.Stage != contract.StageNetwork) {
			t.restartFailover()
		}
	}
}

func (s *connectingState) exit() {
	s.backoffTimer.stop()
	s.demandTimer.stop()
	s.failoverTimer.stop()
	closeConnections(s.attempts)
}

func (s *connectingState) startAttempt(t *Tunnel) *connection {
	s.demandTimer.stop()
	t.lastAttemptTime = t.config.Clock.Now()
	attempt := t.newConnection(t.status.ActiveServer)
	attempt.confirmsSilence, s.confirmsSilence = s.confirmsSilence, false
	t.verifyConnection(attempt, func(result verificationEnded) { t.handleEvent(result) })
	s.attempts = append(s.attempts, attempt)
	s.activateNewestAttempt(t)
	return attempt
}

// requestAttempt starts an attempt outside the backoff. It overlaps an attempt
// only while the server does not answer that one, whose SYN retransmissions
// grow further and further apart.
func (s *connectingState) requestAttempt(t *Tunnel) {
	interval := demandInterval
	if s.isThrottled {
		interval = throttledDemandInterval
	}
	if delay := interval - t.config.Clock.Since(t.lastAttemptTime); delay > 0 {
		t.startTimer(&s.demandTimer, delay, func() { t.handleEvent(trafficObserved{}) })
	} else if !slices.ContainsFunc(s.attempts, func(attempt *connection) bool { return attempt.isSearching || attempt.isServerReachable() }) {
		s.startAttempt(t)
	}
}

func (s *connectingState) handleSearchProgress(t *Tunnel, event searchAdvanced) {
	s.activateNewestAttempt(t)
	if event.failure != nil && !t.network.IsCaptivePortal {
		t.startTimer(&s.failoverTimer, failoverDelay, func() { t.startFailover(event.connection.advancesBackoff) })
	}
}

func (s *connectingState) completeAttempt(t *Tunnel, attempt *connection, failure *contract.Failure) {
	s.failoverTimer.stop()
	s.attempts, s.isOverdue = removeConnection(s.attempts, attempt), false
	if attempt.result.IsLoginVerified {
		t.draining, s.attempts = append(t.draining, s.attempts...), nil
		t.enterConnected(attempt)
		return
	}
	t.status.SSHBanner = cmp.Or(attempt.getBanner(), t.status.SSHBanner)
	s.activateNewestAttempt(t)
	t.drainConnection(attempt)
	s.handleFailure(t, failure, attempt.advancesBackoff)
}

func (s *connectingState) activateNewestAttempt(t *Tunnel) {
	if last := len(s.attempts) - 1; last >= 0 && s.attempts[last].upstream != nil && !s.attempts[last].holdsFlows && !s.isOverdue {
		t.setActiveConnection(s.attempts[last])
	} else {
		t.setActiveConnection(nil)
	}
}

func (s *connectingState) handleFailure(t *Tunnel, failure *contract.Failure, advancesBackoff bool) {
	failure = t.applyNetworkCause(failure)
	s.isThrottled = failure.Code == contract.FailureServerThrottled
	t.status.Failure = t.applyExpiryCause(failure)
	if health.IsTerminal(failure) && t.profile.IsAutomatic {
		t.rejectedServers[getConnectionFields(t.status.ActiveServer)] = true
		if len(t.listRaceServers()) > 0 {
			t.restartAutomatic()
			return
		}
		t.status.HasGroupFailed = true
	}
	if health.IsTerminal(failure) {
		t.resetState(errorState{isTerminal: true}, contract.StateError, t.status.Failure)
		return
	}
	if advancesBackoff && t.profile.AutoReconnect {
		if s.failureCount++; s.failureCount <= len(retryDelays) {
			t.startTimer(&s.backoffTimer, retryDelays[s.failureCount-1], func() { t.handleEvent(backoffElapsed{}) })
		}
	}
	if failure.Stage != contract.StageNetwork {
		t.startFailover(advancesBackoff)
	}
	s.reportFailure(t)
}

func (s *connectingState) reportFailure(t *Tunnel) {
	switch {
	case !t.profile.AutoReconnect && !t.failover.isRunning():
		t.resetState(errorState{}, contract.StateError, t.status.Failure)
	case s.failureCount > len(retryDelays):
		t.status.State = contract.StateError
	default:
		t.status.State = t.getPendingState()
	}
}

func hasGainedAccess(previous, current contract.Network) bool {
	return (current.IsValidated && !previous.IsValidated) || (previous.IsCaptivePortal && !current.IsCaptivePortal)
}
