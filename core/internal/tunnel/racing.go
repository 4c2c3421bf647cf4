package tunnel

import (
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

// limitedGracePeriod is how long a limited candidate waits for a fully working one.
const limitedGracePeriod = 3 * time.Second

var stageOrder = []contract.Stage{contract.StageName, contract.StagePort, contract.StageTLS, contract.StageLogin, contract.StageTraffic}

// racingState looks for the server of Automatic, while flows wait. It repeats a
// lost race with the backoff of connectingState.
type racingState struct {
	race race
	// furthestFailed is the candidate of this race whose failure is reported.
	furthestFailed *connection
	failureCount   int
	backoffTimer   timer
}

func (s *racingState) handleEvent(t *Tunnel, event event) {
	hasFailed := t.status.Failure != nil
	switch event := event.(type) {
	case verificationEnded:
		s.completeCandidate(t, event.connection)
	case backoffElapsed:
		s.startRace(t, t.listRaceServers())
	case trafficObserved:
		if !s.race.isRunning() && !s.backoffTimer.isPending() && t.isRaceDue() {
			s.startRace(t, t.limitRaceSize(t.listRaceServers()))
		}
	case networkChanged:
		if t.network.ID != event.previous.ID || (hasFailed && hasGainedAccess(event.previous, t.network)) {
			t.restart()
		}
	case retryRequested:
		if hasFailed {
			t.restart()
		}
	case groupRefreshed:
		t.restart()
	}
}

func (s *racingState) exit() {
	s.backoffTimer.stop()
	s.race.cancel()
}

func (s *racingState) startRace(t *Tunnel, servers []contract.Server) {
	if len(servers) == 0 {
		// Every server has been rejected. One attempt yields the cause to report.
		servers = []contract.Server{t.profile.Server}
	}
	// A rejected server does not race again, so its failure still holds.
	if s.furthestFailed != nil && !t.rejectedServers[getConnectionFields(s.furthestFailed.server)] {
		s.furthestFailed = nil
	}
	s.race.start(t, servers, outbound.MaxSSHLoginCount, func(candidate *connection) {
		t.handleEvent(verificationEnded{candidate, candidate.result.Failure})
	})
}

func (s *racingState) completeCandidate(t *Tunnel, candidate *connection) {
	switch {
	case candidate.isVerified:
		s.connectBestCandidate(t)
	case candidate.result.IsLoginVerified:
		s.race.closeOutrankedCandidates()
		if !s.race.graceTimer.isPending() {
			t.startTimer(&s.race.graceTimer, limitedGracePeriod, func() { s.connectBestCandidate(t) })
		}
	default:
		if s.furthestFailed == nil || getProgress(candidate.result.Failure) > getProgress(s.furthestFailed.result.Failure) {
			s.furthestFailed = candidate
		}
		if !s.race.isRunning() {
			s.reportLostRace(t)
		}
	}
}

func (s *racingState) connectBestCandidate(t *Tunnel) {
	best := s.race.takeBestCandidate()
	t.status = Status{ActiveServer: best.server}
	t.enterConnected(best)
}

func (s *racingState) reportLostRace(t *Tunnel) {
	failed := s.furthestFailed
	t.status = Status{State: t.getPendingState(), ActiveServer: failed.server, HasGroupFailed: true, SSHBanner: failed.getBanner()}
	t.status.Failure = t.applyExpiryCause(t.applyNetworkCause(failed.result.Failure))
	s.failureCount++
	switch {
	case !t.profile.AutoReconnect || len(t.listRaceServers()) == 0:
		t.resetState(errorState{isTerminal: t.profile.AutoReconnect}, contract.StateError, t.status.Failure)
	case s.failureCount > len(retryDelays):
		t.status.State = contract.StateError
	default:
		t.startTimer(&s.backoffTimer, retryDelays[s.failureCount-1], func() { t.handleEvent(backoffElapsed{}) })
	}
}

// getProgress orders failures by how near their server is to working. One that
// needs only a confirmation is nearest.
func getProgress(failure *contract.Failure) int {
	if failure.Code == contract.FailureFingerprintUnconfirmed {
		return len(stageOrder)
	}
	return slices.Index(stageOrder, failure.Stage)
}
