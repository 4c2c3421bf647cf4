package strategy

import (
	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

// maxToleratedCount is how many handshakes deep in bursts may have succeeded on
// a network that is still suspected of counting them.
const maxToleratedCount = 12

// reportStall keeps a stall within a burst for the next search. It is safe for concurrent use.
func (s *Search) reportStall(stalled Candidate, stall underlay.Stall) {
	if stall.IsInBurst {
		s.searcher.burstStalls.Store(s.serverKey, stall)
	}
	if s.request.OnStall != nil {
		s.request.OnStall(stalled)
	}
}

// isFrozen reports whether handshakes worked until a burst, and the first attempt
// since has failed too. Pacing delays every flow, so an outage must not pass for
// a freeze: either the port still answers, or no burst has ever succeeded.
func (s *Search) isFrozen() bool {
	first := s.attempts[0]
	if s.burstStall == nil || !first.isSettled || !s.isAutomatic() {
		return false
	}
	if first.symptom == contract.InterferenceHandshakeDropped {
		return s.burstStall.ToleratedCount <= maxToleratedCount
	}
	return s.burstStall.ToleratedCount == 0 && (first.isPending() || first.hasCode(contract.FailureTimeout))
}

// isStillFrozen reports a dropped handshake where an earlier freeze has led to pacing.
func (s *Search) isStillFrozen() bool {
	return s.isAutomatic() && s.remembered.Strategies.has(contract.StrategyPacing) && s.attempts[0].symptom == contract.InterferenceHandshakeDropped
}
