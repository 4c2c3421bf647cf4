package relay

import (
	"errors"
	"net/netip"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/policy"
)

const (
	associationQueueLength = 256
	// RFC 4787 recommends keeping a mapping for five minutes of silence.
	associationTimeout = 5 * time.Minute
	// shortAssociationTimeout applies to sockets that only sent lookups or were refused.
	shortAssociationTimeout = 15 * time.Second
	// An owner is looked up again after ownerCacheTimeout, because another app
	// can bind the same port once the socket is closed.
	ownerCacheTimeout = 5 * time.Second
	maxCachedOwners   = 1024
)

// association carries the datagrams of one source socket. It has one udpFlow
// per action, so the socket keeps one external port for all of its peers.
type association struct {
	relay  *Relay
	source netip.AddrPort
	queue  chan *netstack.Datagram
	// hasTraffic is true when a datagram has moved since the last idle check.
	hasTraffic atomic.Bool

	// Only the goroutine of run uses the remaining fields.
	flows           map[policy.Action]*udpFlow
	idleTimeout     time.Duration
	owners          map[netip.AddrPort]contract.ConnectionOwner
	ownerExpiryTime time.Time
}

func newAssociation(relay *Relay, source netip.AddrPort) *association {
	return &association{
		relay:       relay,
		source:      source,
		queue:       make(chan *netstack.Datagram, associationQueueLength),
		flows:       map[policy.Action]*udpFlow{},
		idleTimeout: shortAssociationTimeout,
		owners:      map[netip.AddrPort]contract.ConnectionOwner{},
	}
}

func (a *association) run() {
	defer a.close()
	idleTimer := a.relay.config.Clock.NewTimer(a.idleTimeout)
	defer idleTimer.Stop()
	for {
		select {
		case datagram := <-a.queue:
			a.hasTraffic.Store(true)
			a.handleDatagram(datagram)
		case <-idleTimer.Chan():
			if !a.hasTraffic.Swap(false) && len(a.queue) == 0 {
				return
			}
			idleTimer.Reset(a.idleTimeout)
		case <-a.relay.ctx.Done():
			return
		}
	}
}

func (a *association) handleDatagram(datagram *netstack.Datagram) {
	err := a.sendDatagram(datagram)
	if errors.Is(err, outbound.ErrUDPRefused) && datagram.Destination.Port() == policy.DNSPort {
		// The server carries no UDP, and resolvers do not fall back to TCP.
		a.relay.startQuery(datagram, func() bool { return true })
		return
	}
	if isRefusal(err) {
		datagram.Refuse()
	}
	datagram.Release()
}

func (a *association) sendDatagram(datagram *netstack.Datagram) error {
	rules := a.relay.rules.Load()
	action := (*rules).GetAction(datagram.Destination, func() contract.ConnectionOwner { return a.getCachedOwner(datagram) })
	if action == policy.ActionDrop {
		return nil
	}
	if action != policy.ActionProxy && action != policy.ActionDirect {
		return errFlowRefused
	}
	current := a.flows[action]
	if current == nil || current.isReplaceable() {
		var err error
		if current, err = a.openFlow(datagram, action, rules); err != nil {
			return err
		}
		a.flows[action] = current
	}
	if datagram.Destination.Port() != policy.DNSPort {
		a.idleTimeout = associationTimeout
	}
	return current.sendDatagram(datagram)
}

func (a *association) getCachedOwner(datagram *netstack.Datagram) contract.ConnectionOwner {
	if now := a.relay.config.Clock.Now(); now.After(a.ownerExpiryTime) || len(a.owners) >= maxCachedOwners {
		clear(a.owners)
		a.ownerExpiryTime = now.Add(ownerCacheTimeout)
	}
	owner, isCached := a.owners[datagram.Destination]
	if !isCached {
		owner = getOwner(a.relay.config.Platform, getFlowID(datagram))
		a.owners[datagram.Destination] = owner
	}
	return owner
}

func (a *association) close() {
	a.relay.removeAssociation(a)
	for _, current := range a.flows {
		current.cancel()
	}
	for len(a.queue) > 0 {
		(<-a.queue).Release()
	}
}
