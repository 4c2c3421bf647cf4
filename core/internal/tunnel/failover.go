package tunnel

import (
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
)

const (
	// failoverGracePeriod is how long a working candidate waits for better ones.
	failoverGracePeriod = 500 * time.Millisecond
	// An answer within promptAnswerTimeout needed no SYN retransmission.
	promptAnswerTimeout = time.Second
	// failoverInterval separates the rounds that attempts outside the backoff cause.
	failoverInterval = 30 * time.Second
)

// failover verifies the other servers of the group at once. They carry no flow
// until one is chosen, so the exit address never changes without notice.
type failover struct {
	// candidates are pending or verified, best first.
	candidates []*connection
	// rejectedServers failed in a way that only the user can fix.
	rejectedServers []contract.Server
	lastStartTime   time.Time
	graceTimer      timer
}

func (t *Tunnel) startFailover(ignoresInterval bool) {
	isDue := ignoresInterval || t.config.Clock.Since(t.failover.lastStartTime) >= failoverInterval
	if !isDue || len(t.profile.FailoverServers) == 0 || len(t.failover.candidates) > 0 {
		return
	}
	t.failover.lastStartTime = t.config.Clock.Now()
	skippedServers := append([]contract.Server{t.status.ActiveServer}, t.failover.rejectedServers...)
	for _, server := range append([]contract.Server{t.profile.Server}, t.profile.FailoverServers...) {
		if !slices.ContainsFunc(skippedServers, func(skipped contract.Server) bool { return isSameServer(skipped, server) }) {
			skippedServers = append(skippedServers, server)
			t.failover.candidates = append(t.failover.candidates, t.openConnection(server, t.handleCandidateResult))
		}
	}
}

func (t *Tunnel) handleCandidateResult(candidate *connection, failure *contract.Failure) {
	if failure != nil {
		candidate.close()
		t.failover.candidates = removeConnection(t.failover.candidates, candidate)
		if health.IsTerminal(failure) {
			t.failover.rejectedServers = append(t.failover.rejectedServers, candidate.server)
		}
		t.updateFailureState()
		return
	}
	if candidate == t.failover.candidates[0] && t.config.Clock.Since(t.failover.lastStartTime) < promptAnswerTimeout {
		t.completeFailover()
	} else if !t.failover.graceTimer.isPending() {
		// A late answer can mean that the outage was the network's own, so the
		// active server gets the grace period too.
		t.requestAttempt()
		t.startTimer(&t.failover.graceTimer, failoverGracePeriod, t.completeFailover)
	}
}

func (t *Tunnel) completeFailover() {
	index := slices.IndexFunc(t.failover.candidates, func(candidate *connection) bool { return candidate.isVerified })
	best := t.failover.candidates[index]
	t.failover.candidates = removeConnection(t.failover.candidates, best)
	t.closeConnections()
	t.status.FailedServerID, t.status.ActiveServer = t.status.ActiveServer.ID, best.server
	t.enterConnected(best)
}

func (t *Tunnel) cancelDisabledFailover() {
	if len(t.profile.FailoverServers) == 0 && len(t.failover.candidates) > 0 {
		t.cancelFailover()
		t.updateFailureState()
	}
}

func (t *Tunnel) cancelFailover() {
	t.failover.graceTimer.stop()
	for _, candidate := range t.failover.candidates {
		candidate.close()
	}
	t.failover.candidates = nil
}
