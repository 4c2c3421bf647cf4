package strategy

import (
	"context"
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/panics"
)

// addressLookups holds the answers for the server's name that a search has received.
type addressLookups struct {
	system, doh []netip.Addr
	// answers is nil until the lookups start.
	answers      chan route
	pendingCount int
}

func newRoute(source contract.AddressSource, address netip.Addr) route {
	if !address.IsValid() {
		return route{}
	}
	return route{[]netip.Addr{address}, source}
}

func (lookups *addressLookups) startLookup(source contract.AddressSource, lookup lookupFunc) {
	lookups.pendingCount++
	go func() {
		answer := route{source: source}
		panics.Run(func() { answer.addresses, _ = lookup() })
		lookups.answers <- answer
	}()
}

func (lookups *addressLookups) addAnswer(answer route) {
	lookups.pendingCount--
	if answer.source == contract.AddressSourceDoH {
		lookups.doh = answer.addresses
	} else {
		lookups.system = answer.addresses
	}
}

// getFirstRoute skips the system resolver for an IP literal, and where it has misled an earlier search.
func (s *Search) getFirstRoute() route {
	if address, err := netip.ParseAddr(getDialedHost(s.request.Server)); err == nil {
		return newRoute("", address.Unmap())
	}
	if !s.remembered.skipsSystemResolver() {
		return route{}
	}
	return newRoute(contract.AddressSourceLastVerified, s.remembered.Address)
}

// recheckSystemResolver returns later searches to the system resolver if that
// names the address of choice after all, as it does after a passing delay.
func (s *Search) recheckSystemResolver(choice addressChoice) {
	addresses, _ := s.searcher.network.ResolveHost(context.Background(), getDialedHost(s.request.Server))
	if entry, _ := s.searcher.store.getWinner(s.serverKey); entry.addressChoice == choice && slices.Contains(addresses, choice.Address) {
		entry.addressChoice = addressChoice{Address: choice.Address}
		s.searcher.store.putWinner(s.serverKey, entry)
	}
}

// startLookups asks, once, the resolvers that the first attempt has no answer from.
func (s *Search) startLookups(ctx context.Context) {
	if s.lookups.answers != nil {
		return
	}
	s.lookups.answers = make(chan route, 2)
	host, network := getDialedHost(s.request.Server), s.searcher.network
	if first := s.attempts[0]; first.source == "" && (first.progress.Addresses != nil || !first.isPending()) {
		s.lookups.system = first.progress.Addresses
	} else {
		s.lookups.startLookup(contract.AddressSourceSystem, func() ([]netip.Addr, error) { return network.ResolveHost(ctx, host) })
	}
	if !s.isOff() && s.hasPublicName() && !network.GetState().IsCaptivePortal {
		s.lookups.startLookup(contract.AddressSourceDoH, func() ([]netip.Addr, error) { return s.searcher.lookupDoH(s.request.Resolvers, host) })
	}
}

func (s *Search) hasPublicName() bool {
	host := getDialedHost(s.request.Server)
	_, err := netip.ParseAddr(host)
	return err != nil && !dns.IsLocalName(host, s.searcher.network.GetState().SearchDomains)
}

// getUntriedRoute returns a route without addresses when all have been tried.
func (s *Search) getUntriedRoute(reference *attempt) route {
	routes := []route{
		{s.lookups.system, contract.AddressSourceSystem},
		newRoute(contract.AddressSourceLastVerified, s.remembered.Address),
		{s.lookups.doh, contract.AddressSourceDoH},
	}
	// After a server's own answer, only a forged DNS answer is left to rule out.
	isSystemRuledOut := slices.Contains(s.lookups.system, reference.progress.Address) &&
		(reference.progress.IsAuthenticated || reference.hasCode(identityCodes...))
	for _, next := range routes {
		next.addresses = slices.DeleteFunc(slices.Clone(next.addresses), func(address netip.Addr) bool {
			isTried := slices.ContainsFunc(s.attempts, func(earlier *attempt) bool { return earlier.hasTried(address) })
			return isTried || (isSystemRuledOut && slices.Contains(s.lookups.system, address))
		})
		if len(next.addresses) > 0 {
			return next
		}
	}
	return route{}
}

// getReference returns the earliest attempt on the address that is most likely
// the server's. Strategies are tried there, and its failure is the one to report.
func (s *Search) getReference() *attempt {
	return slices.MinFunc(s.attempts, func(first, second *attempt) int { return s.rankAttempt(first) - s.rankAttempt(second) })
}

// rankAttempt returns the index of the strongest evidence for the address of ranked.
func (s *Search) rankAttempt(ranked *attempt) int {
	hasConnected := ranked.progress.Address.IsValid()
	isInDoHAnswer := slices.ContainsFunc(s.lookups.doh, ranked.hasTried)
	isInSystemAnswer := ranked.source == "" || slices.ContainsFunc(s.lookups.system, ranked.hasTried)
	return slices.Index([]bool{
		ranked.progress.IsAuthenticated,
		isInDoHAnswer && hasConnected,
		isInSystemAnswer && hasConnected,
		isInDoHAnswer,
		ranked.symptom != "",
		isInSystemAnswer,
		true,
	}, true)
}
