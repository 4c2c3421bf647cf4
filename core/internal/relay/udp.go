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
			return relay.getAction(rules, getFlowID(datagram)) == policy.ActionResolve
		})
		return
	}
	isQueued, isRefused := relay.enqueueDatagram(datagram)
	if isRefused {
		datagram.Refuse()
	}
	if !isQueued {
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

func (relay *Relay) enqueueDatagram(datagram *netstack.Datagram) (isQueued, isRefused bool) {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	target := relay.associations[datagram.Source]
	if target == nil {
		if len(relay.associations) >= relay.config.FlowLimit {
			return false, true
		}
		target = newAssociation(relay, datagram.Source)
		relay.associations[datagram.Source] = target
		go panics.Run(target.run)
	}
	select {
	case target.queue <- datagram:
		return true, false
	default:
		return false, false
	}
}

func (relay *Relay) removeAssociation(removed *association) {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	delete(relay.associations, removed.source)
}

func getFlowID(datagram *netstack.Datagram) flowID {
	return flowID{protocolUDP, datagram.Source, datagram.Destination}
}
