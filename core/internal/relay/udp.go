package relay

import (
	"homeport/core/internal/netstack"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

// maxPendingQueryCount is separate from the flow limit, so that lookups keep
// working when that is reached.
const maxPendingQueryCount = 1024

// HandleUDP passes datagram to the resolver or to the association of its source.
func (relay *Relay) HandleUDP(datagram *netstack.Datagram) {
	rules := relay.getPolicy()
	if rules.IsResolverAddress(datagram.Destination) {
		relay.startQuery(datagram, func() bool {
			return relay.newDatagramFlowID(datagram).getAction(rules) == policy.ActionResolve
		})
		return
	}
	if !relay.enqueueDatagram(datagram) {
		datagram.Release()
	}
}

// startQuery takes ownership of query and answers it in the background.
func (relay *Relay) startQuery(query *netstack.Datagram, isPermitted func() bool) {
	if relay.pendingQueryCount.Load() >= maxPendingQueryCount {
		query.Release()
		return
	}
	relay.pendingQueryCount.Add(1)
	go panics.Run(func() {
		defer relay.pendingQueryCount.Add(-1)
		defer query.Release()
		if !isPermitted() {
			query.Refuse()
		} else if response := relay.config.Resolver.AnswerUDP(relay.ctx, query.GetPayload()); response != nil {
			_ = query.Reply(query.Destination, response)
		}
	})
}

func (relay *Relay) enqueueDatagram(datagram *netstack.Datagram) (isQueued bool) {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	target := relay.associations[datagram.Source]
	// The idle time is on the wall clock, and the idle timer stops during suspend.
	if target != nil && target.getIdleTime() >= associationTimeout {
		relay.evictAssociation(target)
		target = nil
	}
	if target == nil {
		if len(relay.associations) >= relay.config.AssociationLimit {
			relay.evictOldestAssociation()
		}
		target = newAssociation(relay, datagram.Source)
		relay.associations[datagram.Source] = target
		go panics.Run(target.run)
	}
	target.recordActivity()
	select {
	case target.queue <- datagram:
		return true
	default:
		return false
	}
}

// evictOldestAssociation requires relay.mutex. No packet tells that a UDP socket was
// closed, so the one that has been silent longest makes room.
func (relay *Relay) evictOldestAssociation() {
	var oldest *association
	for _, candidate := range relay.associations {
		if oldest == nil || candidate.lastActivityTimeNs.Load() < oldest.lastActivityTimeNs.Load() {
			oldest = candidate
		}
	}
	relay.evictAssociation(oldest)
}

// evictAssociation requires relay.mutex.
func (relay *Relay) evictAssociation(evicted *association) {
	delete(relay.associations, evicted.source)
	evicted.cancel()
}

// evictIdleAssociations ends the idle UDP flows that use the server.
func (relay *Relay) evictIdleAssociations() (hasEvicted bool) {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	for _, candidate := range relay.associations {
		if candidate.isProxied.Load() && candidate.getIdleTime() >= minEvictionIdleTime {
			relay.evictAssociation(candidate)
			hasEvicted = true
		}
	}
	return hasEvicted
}

func (relay *Relay) removeAssociation(removed *association) {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	if relay.associations[removed.source] == removed {
		delete(relay.associations, removed.source)
	}
}

func (relay *Relay) newDatagramFlowID(datagram *netstack.Datagram) flowID {
	return relay.newFlowID(protocolUDP, datagram.Source, datagram.Destination)
}
