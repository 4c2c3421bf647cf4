package dns

import (
	"context"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

// UseControl sends names to one of resolvers, on protected sockets. Local names go
// to the network's resolver, unless a custom resolver knows them. Several resolvers
// mean Auto-fastest, and none means the network's resolver. Call it again after
// a network change: it reconnects, and Auto-fastest measures again.
//
// onStatusChange is called on a goroutine of its own whenever the value of
// GetStatus or IsResolverFailing changes after UseControl has returned.
func (forwarder *Forwarder) UseControl(network *underlay.Network, resolvers []contract.Resolver, onStatusChange func()) {
	next := newUpstream()
	reportChange := func() {
		if next.lifetime.Err() == nil {
			go onStatusChange()
		}
	}
	next.selector = newSelector(next.lifetime, network, resolvers, reportChange)
	if status := forwarder.GetStatus(); status != nil {
		next.selector.selectProvider(status.ID)
	}
	exchangeOnNetwork := validateResponses(network.ExchangeDNS)
	exchangeLocal := exchangeOnNetwork
	next.health = &resolverHealth{lifetime: next.lifetime, resolver: next.selector.exchange, onStatusChange: reportChange}
	if len(resolvers) == 0 {
		next.health.resolver = exchangeOnNetwork
	} else if resolvers[0].ID == contract.CustomResolverID {
		exchangeLocal = newPrivateNameExchange(next.selector.exchange, exchangeOnNetwork)
	}
	next.exchange = func(ctx context.Context, query []byte) ([]byte, error) {
		question, _, err := parseQuestion(query)
		if err != nil {
			return nil, err
		}
		if isLocalQuestion(question, network.GetState().SearchDomains) {
			return exchangeLocal(ctx, query)
		}
		return next.health.exchange(ctx, query)
	}
	forwarder.replaceUpstream(next)
	if network.GetState().ID != "" {
		next.selector.start()
		next.health.startCheck()
	}
}

// IsResolverFailing reports whether the resolver of Control has stopped answering.
func (forwarder *Forwarder) IsResolverFailing() bool {
	current := forwarder.getUpstream()
	return current != nil && current.health != nil && current.health.hasFailure()
}

// RecheckResolver tests the resolver of Control in the background.
func (forwarder *Forwarder) RecheckResolver() {
	if current := forwarder.getUpstream(); current != nil && current.health != nil {
		go panics.Run(current.health.testResolver)
	}
}

// GetStatus returns the resolver that Control uses. It is nil in the tunnel,
// and until Auto-fastest has made its first choice.
func (forwarder *Forwarder) GetStatus() *contract.ResolverStatus {
	current := forwarder.getUpstream()
	if current == nil || current.selector == nil {
		return nil
	}
	chosen := current.selector.chosen.Load()
	if chosen == nil {
		return nil
	}
	return new(chosen.getStatus())
}
