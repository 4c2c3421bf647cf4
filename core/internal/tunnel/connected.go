package tunnel

import (
	"cmp"
	"reflect"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/panics"
)

const (
	// searchInterval bounds the searches that stalled handshakes cause.
	searchInterval = 10 * time.Second
	// toleratedDNSFailureCount checks span a resolver's short outage, which must not change the server.
	toleratedDNSFailureCount = 3
)

// connectedState carries every new flow on one connection whose login works.
// While that lacks the internet or the tunnel DNS, it is limited, and is checked
// again after each of retryDelays and then when it carries traffic.
type connectedState struct {
	// connection is nil once it has been lost.
	connection       *connection
	isCheckingHealth bool
	// limitedCount counts the consecutive limited results.
	limitedCount int
	backoffTimer timer
	// hasCheckedAfterLookup makes further lookups wait for backoffTimer, since a
	// resolver may answer its private names and fail every probe.
	hasCheckedAfterLookup bool
	// replacements holds the search that a stalled handshake started, if any. It carries no flow.
	replacements   []*connection
	lastSearchTime time.Time
}

func (t *Tunnel) enterConnected(verified *connection) {
	verified = verified.takeWinner()
	t.hasConnected, verified.hasBeenConnected = true, true
	t.status.State, t.status.SSHBanner = contract.StateConnected, verified.getBanner()
	connected := &connectedState{connection: verified}
	t.enterState(connected, verified)
	connected.reportResult(t)
	for _, replaced := range slices.Clone(t.draining) {
		t.drainReplacedConnection(replaced)
	}
	verified.proxy.EnablePreconnect()
	t.startFreezeCheck(verified)
}

func (s *connectedState) handleEvent(t *Tunnel, event event) {
	switch event := event.(type) {
	case responseTimedOut:
		if event.connection == s.connection && !s.backoffTimer.isPending() {
			s.startHealthCheck(t)
		}
	case trafficObserved:
		if s.limitedCount > 0 && !s.backoffTimer.isPending() {
			s.startHealthCheck(t)
		}
	case backoffElapsed:
		if s.limitedCount <= len(retryDelays) {
			s.startHealthCheck(t)
		}
	case lookupAnswered:
		lacksOnlyDNS := s.connection.result.IsInternetReachable && s.connection.result.DNSPath == nil
		if lacksOnlyDNS && (!s.hasCheckedAfterLookup || !s.backoffTimer.isPending()) {
			s.hasCheckedAfterLookup = true
			s.startHealthCheck(t)
		}
	case verificationEnded:
		if event.connection == s.connection {
			s.completeHealthCheck(t)
		} else if slices.Contains(s.replacements, event.connection) {
			s.completeSearch(t, event.connection)
		}
	case handshakeStalled:
		if event.candidate == s.connection.candidate && len(s.replacements) == 0 && t.config.Clock.Since(s.lastSearchTime) >= searchInterval {
			s.startSearch(t)
		}
	case networkChanged:
		if t.network.ID != event.previous.ID {
			t.restart()
		}
	case profileApplied:
		if event.hasResolversChanged || event.hasStrategyChanged || !isSameServer(s.connection.server, t.status.ActiveServer) {
			t.restart()
		}
	case serverRefreshed:
		if s.limitedCount > 0 {
			s.startHealthCheck(t)
		}
	case groupRefreshed:
		if s.limitedCount > 0 && s.requiresFailover(t) {
			t.restartFailover()
		}
	case retryRequested:
		if s.limitedCount > 0 {
			s.startHealthCheck(t)
		} else if t.status.Failure != nil {
			t.restart()
		}
	}
}

func (s *connectedState) exit() {
	s.backoffTimer.stop()
	closeConnections(s.replacements)
	if s.connection != nil {
		s.connection.close()
	}
}

func (s *connectedState) startHealthCheck(t *Tunnel) {
	if s.isCheckingHealth {
		return
	}
	s.isCheckingHealth = true
	s.backoffTimer.stop()
	checked, previous := s.connection, s.connection.result
	go func() {
		result := health.Result{Failure: &contract.Failure{Code: contract.FailureInternalError}}
		panics.Run(func() { result = checked.verifier.Recheck(checked.ctx, previous) })
		t.runIfActive(checked.ctx, func() {
			s.isCheckingHealth, checked.result = false, result
			t.handleEvent(verificationEnded{checked, result.Failure})
		})
	}()
}

func (s *connectedState) completeHealthCheck(t *Tunnel) {
	result := s.connection.result
	isOutdated := !isSameServer(s.connection.server, t.status.ActiveServer)
	switch {
	case isOutdated && result.Failure != nil && (t.profile.AutoReconnect || !result.IsLoginVerified):
		// The failure concerns fields that a refresh has replaced.
		s.handleLoss(t, newConnectionLostFailure())
	case result.IsLoginVerified:
		s.reportResult(t)
	default:
		s.handleLoss(t, result.Failure)
	}
}

func (s *connectedState) startSearch(t *Tunnel) {
	replacement := t.newConnection(s.connection.server)
	s.replacements, s.lastSearchTime = []*connection{replacement}, t.config.Clock.Now()
	t.verifyConnection(replacement, func(result verificationEnded) { t.handleEvent(result) })
}

// completeSearch keeps the connection when the stall did not repeat, and leaves
// a failure that suggests no filter to the health check.
func (s *connectedState) completeSearch(t *Tunnel, replacement *connection) {
	s.replacements = nil
	result := replacement.result
	if result.IsLoginVerified && (replacement.winner != nil || !reflect.DeepEqual(replacement.workaround, s.connection.workaround)) {
		replaced := s.takeConnection()
		t.enterConnected(replacement)
		t.drainConnection(replaced)
		return
	}
	replacement.close()
	if !result.IsLoginVerified && (result.Failure.Interference != "" || result.Failure.Code == contract.FailureHandshakeReset) {
		s.handleLoss(t, result.Failure)
	}
}

// reportResult shows a verification that the login has passed.
func (s *connectedState) reportResult(t *Tunnel) {
	t.updateFamilies(s.connection)
	limitation := s.connection.result.Failure
	if limitation == nil {
		s.limitedCount, s.hasCheckedAfterLookup = 0, false
		t.status.Failure, t.lastVerifiedServerID = t.freeze.failure, s.connection.server.ID
		t.failover.cancel()
		return
	}
	t.status.Failure = t.applyExpiryCause(limitation)
	s.connection.monitor.ReportTraffic()
	t.startTimer(&s.backoffTimer, retryDelays[min(s.limitedCount, len(retryDelays)-1)], func() { t.handleEvent(backoffElapsed{}) })
	s.limitedCount++
	if s.requiresFailover(t) {
		t.startFailover(s.limitedCount == 1)
	} else {
		t.failover.cancel()
	}
}

// requiresFailover applies to a limited connection.
func (s *connectedState) requiresFailover(t *Tunnel) bool {
	return t.isInternetExpected() && (!s.connection.result.IsInternetReachable || s.limitedCount > toleratedDNSFailureCount)
}

func (s *connectedState) handleLoss(t *Tunnel, failure *contract.Failure) {
	// On open sockets, a silent upstream looks like a silent server. New ones tell them apart.
	isCauseUnknown := !contract.IsServerFailure(failure)
	if !health.IsTerminal(failure) && failure.Interference == "" {
		failure = cmp.Or(t.freeze.failure, newConnectionLostFailure())
	}
	lost := s.takeConnection()
	connecting := &connectingState{attempts: s.replacements, confirmsSilence: isCauseUnknown && isSameServer(lost.server, t.status.ActiveServer)}
	s.replacements = nil
	t.enterState(connecting, nil)
	t.drainConnection(lost)
	connecting.handleFailure(t, failure, true)
	if isCauseUnknown {
		t.handleEvent(trafficObserved{})
	}
}

// takeConnection passes the ownership of the connection to the caller, who must leave the state.
func (s *connectedState) takeConnection() (taken *connection) {
	taken, s.connection = s.connection, nil
	return taken
}

func newConnectionLostFailure() *contract.Failure {
	return &contract.Failure{Code: contract.FailureConnectionLost, Stage: contract.StageTraffic}
}
