package strategy

import (
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// recallWinner returns the way to try first, within what the setting allows.
func (s *Search) recallWinner() winner {
	if s.isOff() {
		return winner{}
	}
	entry, isCurrent := s.searcher.store.getWinner(s.serverKey)
	if !s.isAutomatic() {
		entry.handshakeChoice = handshakeChoice{Strategies: combine(contract.Strategy(s.request.Setting.Mode))}
	} else if !isCurrent {
		groupWinner, _ := s.searcher.store.getWinner(s.groupKey)
		entry.handshakeChoice = groupWinner.handshakeChoice
	}
	entry.Strategies = entry.Strategies.restrictTo(s.request.Server)
	return entry
}

// adoptWinner stores the way of winning, and returns nil if it is the server's own.
func (s *Search) adoptWinner(winning *attempt) *contract.Workaround {
	entry := winner{addressChoice: s.describeAddress(winning), handshakeChoice: s.describeHandshake(winning)}
	if s.request.IsRetry && s.remembered.AddressCause == "" {
		entry.AddressCause = ""
	}
	if s.request.IsRetry && entry.HandshakeCause != "" {
		entry.HandshakeCause = s.remembered.HandshakeCause
	}
	if entry.Strategies.has(contract.StrategyPacing) {
		winning.candidate.Dialer.PaceFlows(getPacingInterval(s.request.Setting))
	}
	s.storeWinner(entry)
	if entry.skipsSystemResolver() {
		go panics.Run(func() { s.recheckSystemResolver(entry.addressChoice) })
	}
	if len(entry.Strategies) == 0 && entry.AddressSource == "" {
		return nil
	}
	causes := []contract.Interference{entry.AddressCause, entry.HandshakeCause}
	if s.isAutomatic() && entry.Strategies.has(contract.StrategyPacing) {
		causes = append(causes, contract.InterferenceBurstFrozen)
	}
	causes = slices.DeleteFunc(slices.Compact(causes), func(cause contract.Interference) bool { return cause == "" })
	return &contract.Workaround{Interferences: causes, Strategies: entry.Strategies, AddressSource: entry.AddressSource}
}

func (s *Search) storeWinner(entry winner) {
	if !s.isAutomatic() {
		entry.handshakeChoice = handshakeChoice{}
	}
	s.searcher.store.putWinner(s.serverKey, entry)
	isFilterShown := entry.HandshakeCause != "" || entry.Strategies.has(contract.StrategyPacing)
	if isFilterShown && !slices.Equal(entry.Strategies, s.remembered.Strategies) {
		s.searcher.store.putWinner(s.groupKey, winner{handshakeChoice: entry.handshakeChoice})
	}
}

func (s *Search) describeHandshake(winning *attempt) handshakeChoice {
	isUnchanged := slices.Equal(winning.strategies, s.remembered.Strategies)
	// Any other winner of a freeze was merely running when the freeze ended.
	isSpared := !isUnchanged && !winning.isSettled && slices.Equal(winning.strategies, s.remembered.Strategies.with(contract.StrategyFirefox))
	switch {
	case s.isFrozen() && isSpared:
		return handshakeChoice{winning.strategies, contract.InterferenceBurstFrozen}
	case s.isFrozen():
		return handshakeChoice{winning.strategies.with(contract.StrategyPacing), s.remembered.HandshakeCause}
	case len(winning.strategies) == 0:
		return handshakeChoice{}
	case isUnchanged:
		return s.remembered.handshakeChoice
	default:
		return handshakeChoice{winning.strategies, s.getReference().symptom}
	}
}

func (s *Search) describeAddress(winning *attempt) addressChoice {
	address := winning.candidate.Dialer.GetProgress().Address
	isInSystemAnswer := slices.Contains(s.lookups.system, address)
	switch {
	case address == s.remembered.Address && s.remembered.AddressSource != "":
		return s.remembered.addressChoice
	case winning.source == "", isInSystemAnswer && s.attempts[0].source != "":
		return addressChoice{Address: address}
	case isInSystemAnswer:
		return addressChoice{address, contract.AddressSourceSystem, contract.InterferenceAddressBlocked}
	case len(s.lookups.system) == 0:
		return addressChoice{address, winning.source, contract.InterferenceDNSWithheld}
	default:
		return addressChoice{address, winning.source, contract.InterferenceDNSForged}
	}
}

// rememberFreeze stores pacing after a search that a freeze has outlasted, so
// that the server is not frozen again as soon as it answers.
func (s *Search) rememberFreeze() {
	if s.isFrozen() {
		entry := s.remembered
		entry.Strategies = entry.Strategies.with(contract.StrategyPacing)
		s.storeWinner(entry)
	}
}

// concludeFailure names the cause when no candidate has worked.
func (s *Search) concludeFailure() *contract.Failure {
	reference := s.getReference()
	siblings := s.listAttemptsLike(reference)
	// A strategy that reached the server shows the real cause, unless split records can have caused it.
	for _, sibling := range siblings {
		if sibling.hasCode(identityCodes...) && (sibling.symptom == "" || !sibling.strategies.has(contract.StrategyTLSRecords)) {
			reference = sibling
		}
	}
	failure := reference.getFailure()
	switch {
	case s.isFrozen(), s.isStillFrozen():
		failure.Interference = contract.InterferenceBurstFrozen
	case s.isSystemAnswerSuspect() && !reference.progress.IsAuthenticated:
		failure.Interference = contract.InterferenceDNSForged
	case len(siblings) > 1 && failure.Code == contract.FailureTimeout:
		// A reset or a rejection is already named by its code.
		failure.Interference = reference.symptom
	}
	return &failure
}

// isSystemAnswerSuspect reports a private address for a public name, which has
// never been verified and which no DoH resolver has commented on.
func (s *Search) isSystemAnswerSuspect() bool {
	isPrivate := func(address netip.Addr) bool { return !outbound.IsPublicAddress(address) }
	return s.hasPublicName() && len(s.lookups.doh) == 0 && !s.isOff() &&
		slices.ContainsFunc(s.lookups.system, isPrivate) && !slices.Contains(s.lookups.system, s.remembered.Address)
}
