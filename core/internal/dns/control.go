package dns

import (
	"context"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

// UseControl sends local names to the network's resolver and all others to one
// of resolvers, on protected sockets. Several resolvers mean Auto-fastest, and
// none means the network's resolver. Call it again after a network change: it
// reconnects, and Auto-fastest measures again.
//
// onStatusChange is called on a goroutine of its own whenever the value of
// GetStatus changes after UseControl has returned.
func (forwarder *Forwarder) UseControl(network *underlay.Network, resolvers []contract.Resolver, onStatusChange func()) {
	next := newUpstream()
	next.selector = newSelector(next.lifetime, network, resolvers, func() {
		if next.lifetime.Err() == nil {
			go onStatusChange()
		}
	})
	if status := forwarder.GetStatus(); status != nil {
		next.selector.selectProvider(status.ID)
	}
	next.exchange = func(ctx context.Context, query []byte) ([]byte, error) {
		question, _, err := parseQuestion(query)
		if err != nil {
			return nil, err
		}
		if len(resolvers) > 0 && !isLocalQuestion(question, network.GetState().SearchDomains) {
			return next.selector.exchange(ctx, query)
		}
		response, err := network.ExchangeDNS(ctx, query)
		if err != nil {
			return nil, err
		}
		return restoreID(query, response)
	}
	forwarder.replaceUpstream(next)
	if network.GetState().ID != "" {
		next.selector.start()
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
