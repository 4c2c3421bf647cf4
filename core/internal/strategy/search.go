package strategy

import (
	"context"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

const (
	// searchTimeout ends the wait for stalled attempts once no candidate is left,
	// so that the app can name the cause within 10 seconds.
	searchTimeout = 9 * time.Second
	// maxQueueTime is the share of an attempt's timeout that pacing may use up.
	maxQueueTime = 2 * time.Second
)

type outcome struct {
	attempt *attempt
	failure *contract.Failure
}

// Search is the state of one call of Connect.
type Search struct {
	request             Request
	searcher            *Searcher
	serverKey, groupKey string
	// remembered is what the first attempt uses.
	remembered winner
	// burstStall is the stall within a burst that preceded this search, if any.
	burstStall *underlay.Stall

	attempts []*attempt
	outcomes chan outcome
	lookups  addressLookups
}

// NewSearch plans the first candidate and sends nothing.
func (searcher *Searcher) NewSearch(request Request) *Search {
	network := searcher.network.GetState()
	created := &Search{
		request:   request,
		searcher:  searcher,
		serverKey: getServerKey(network, request.Server),
		groupKey:  getGroupKey(network, request.Server),
		outcomes:  make(chan outcome),
	}
	created.remembered = created.recallWinner()
	created.addAttempt(created.getFirstRoute(), created.remembered.Strategies)
	return created
}

// GetFirstCandidate returns the way that is expected to work. It must precede Connect.
func (s *Search) GetFirstCandidate() Candidate {
	return s.attempts[0].candidate
}

func (s *Search) isAutomatic() bool {
	return s.request.Setting.Mode == "" || s.request.Setting.Mode == contract.StrategyModeAutomatic
}

func (s *Search) isOff() bool {
	return s.request.Setting.Mode == contract.StrategyModeOff
}

// run returns the first attempt that succeeds. runAttempt sends to s.outcomes.
func (s *Search) run(ctx context.Context, runAttempt func(*attempt)) (*attempt, *contract.Failure) {
	if stall, isPresent := s.searcher.burstStalls.LoadAndDelete(s.serverKey); isPresent {
		s.burstStall = new(stall.(underlay.Stall))
	}
	go runAttempt(s.attempts[0])
	for {
		delay := s.attempts[len(s.attempts)-1].getTimeUntilNext()
		if delay <= 0 {
			s.startLookups(ctx)
			if next := s.addNextAttempt(); next != nil {
				go runAttempt(next)
				continue
			}
			if s.isExhausted() {
				return nil, s.concludeFailure()
			}
			delay = underlay.HandshakeInterval
		}
		select {
		case ended := <-s.outcomes:
			if ended.failure == nil {
				return ended.attempt, nil
			}
			ended.attempt.settle(ended.failure)
			if s.wasStarved(ended.attempt) {
				s.attempts = slices.DeleteFunc(s.attempts, func(other *attempt) bool { return other == ended.attempt })
				go runAttempt(s.addAttempt(ended.attempt.route, ended.attempt.strategies))
			} else if ended.attempt.isConclusive() {
				return nil, ended.failure
			}
		case answer := <-s.lookups.answers:
			s.lookups.addAnswer(answer)
		case <-time.After(delay):
		case <-ctx.Done():
			return nil, &contract.Failure{Code: contract.FailureTimeout}
		}
	}
}

// wasStarved reports whether failed may have run out of time behind the
// handshakes of other servers with the same address and SNI.
func (s *Search) wasStarved(failed *attempt) bool {
	return failed.progress.QueueTime > maxQueueTime &&
		failed.hasCode(contract.FailureTimeout, contract.FailureNoResponse, contract.FailureHandshakeReset)
}

func (s *Search) isExhausted() bool {
	first := s.attempts[0]
	if first.isPending() {
		// Only a new handshake detects the end of a freeze promptly.
		return s.request.IsRetry && s.isStillFrozen() && !slices.ContainsFunc(s.attempts, (*attempt).isAuthenticated)
	}
	isWaiting := s.lookups.pendingCount > 0 || slices.ContainsFunc(s.attempts, (*attempt).isPending)
	return !isWaiting || time.Since(first.startTime) >= searchTimeout
}

// addNextAttempt returns nil when no candidate is left for now. Addresses go
// first, but a name with many does not hold the strategies back for long.
func (s *Search) addNextAttempt() *attempt {
	reference := s.getReference()
	untried := s.getUntriedRoute(reference)
	strategies, hasStrategies := s.getUntriedStrategies(reference)
	isAddressDue := untried.source != contract.AddressSourceSystem || len(s.attempts) == 1
	switch {
	case len(untried.addresses) > 0 && (isAddressDue || !hasStrategies):
		return s.addAttempt(untried, s.remembered.Strategies)
	case hasStrategies:
		return s.addAttempt(newRoute(reference.source, reference.progress.Address), strategies)
	default:
		return nil
	}
}

// getUntriedStrategies returns the next combination for the address of reference.
func (s *Search) getUntriedStrategies(reference *attempt) (_ combination, isAvailable bool) {
	if !s.isAutomatic() || reference.symptom == "" {
		return nil, false
	}
	siblings := s.listAttemptsLike(reference)
	if last := siblings[len(siblings)-1]; last.symptom == "" {
		// The server has answered, or the address has stopped doing so.
		return nil, false
	}
	for _, row := range s.listRows(reference) {
		row = row.restrictTo(s.request.Server)
		if reference.strategies.has(contract.StrategyPacing) {
			row = row.with(contract.StrategyPacing)
		}
		if !slices.ContainsFunc(siblings, func(sibling *attempt) bool { return slices.Equal(sibling.strategies, row) }) {
			return row, true
		}
	}
	return nil, false
}

// listRows may repeat a combination. The empty one is the server's own settings.
func (s *Search) listRows(reference *attempt) []combination {
	withFirefox := reference.strategies.with(contract.StrategyFirefox)
	if reference.hasCode(contract.FailureRealityRejected) {
		return []combination{withFirefox, nil}
	}
	groupWinner, _ := s.searcher.store.getWinner(s.groupKey)
	rows := append([]combination{groupWinner.Strategies, nil}, searchOrder...)
	if s.isFrozen() {
		// Burst filters are reported to spare Firefox, which costs less than pacing.
		return slices.Insert(rows, 0, withFirefox)
	}
	return rows
}

// listAttemptsLike returns the attempts on the address of reference, oldest first.
func (s *Search) listAttemptsLike(reference *attempt) []*attempt {
	return slices.DeleteFunc(slices.Clone(s.attempts), func(other *attempt) bool {
		return other != reference && !other.hasTried(reference.progress.Address)
	})
}

func (s *Search) addAttempt(route route, strategies combination) *attempt {
	isFirst := len(s.attempts) == 0
	if len(s.attempts) == 1 && s.request.OnSearch != nil {
		s.request.OnSearch()
	}
	candidate := Candidate{Server: strategies.applyToServer(s.request.Server, s.request.Setting)}
	candidate.Dialer = s.searcher.network.NewServerDialer(underlay.DialPlan{
		Host:             getDialedHost(s.request.Server),
		Addresses:        route.addresses,
		PreferredAddress: s.remembered.Address,
		Split:            strategies.getSplit(s.request.Server, s.request.Setting),
		IsSequential:     !isFirst,
		OnStall:          func(stall underlay.Stall) { s.reportStall(candidate, stall) },
	})
	if strategies.has(contract.StrategyPacing) {
		candidate.Dialer.PaceFlows(getPacingInterval(s.request.Setting))
	}
	added := &attempt{route: route, strategies: strategies, candidate: candidate, startTime: time.Now()}
	s.attempts = append(s.attempts, added)
	return added
}
