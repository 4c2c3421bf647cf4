package relay

import (
	"context"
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
	// minEvictionIdleTime spares the sockets of calls and games when TCP needs room.
	minEvictionIdleTime = 2 * time.Second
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
	// ctx ends when the association is evicted.
	ctx                context.Context
	cancel             context.CancelFunc
	lastActivityTimeNs atomic.Int64
	isProxied          atomic.Bool
	peers              udpPeers

	// Only the goroutine of run uses the remaining fields.
	flows           map[policy.Action]*udpFlow
	idleTimeout     time.Duration
	owners          map[netip.AddrPort]contract.ConnectionOwner
	ownerExpiryTime time.Time
}

func newAssociation(relay *Relay, source netip.AddrPort) *association {
	ctx, cancel := context.WithCancel(relay.ctx)
	return &association{
		ctx:         ctx,
		cancel:      cancel,
		relay:       relay,
		source:      source,
		peers:       newUDPPeers(),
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
			peer := a.peers.getPeer(datagram.Destination)
			for _, ready := range peer.inspectDatagram(a.ctx, datagram, a.relay.rules.Load()) {
				a.handleDatagram(ready, peer)
			}
		case <-idleTimer.Chan():
			remainder := a.idleTimeout - a.getIdleTime()
			if remainder <= 0 && len(a.queue) == 0 {
				return
			}
			idleTimer.Reset(remainder)
		case <-a.ctx.Done():
			return
		}
	}
}

func (a *association) recordActivity() {
	a.lastActivityTimeNs.Store(a.relay.config.Clock.Now().UnixNano())
}

func (a *association) getIdleTime() time.Duration {
	return a.relay.config.Clock.Since(time.Unix(0, a.lastActivityTimeNs.Load()))
}

func (a *association) handleDatagram(datagram *netstack.Datagram, peer *udpPeer) {
	err := a.sendDatagram(datagram, peer)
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

func (a *association) sendDatagram(datagram *netstack.Datagram, peer *udpPeer) error {
	action := (*peer.rules).GetAction(datagram.Destination, peer.hostname, func() contract.ConnectionOwner { return a.getCachedOwner(datagram) })
	peer.isDirect.Store(action == policy.ActionDirect)
	if action == policy.ActionDrop {
		return nil
	}
	if action != policy.ActionProxy && action != policy.ActionDirect {
		return errFlowRefused
	}
	current := a.flows[action]
	if current == nil || current.isReplaceable() {
		var err error
		if current, err = a.openFlow(datagram, action, peer); err != nil {
			return err
		}
		a.flows[action] = current
		a.isProxied.Store(a.flows[policy.ActionProxy] != nil)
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
		owner = a.relay.newDatagramFlowID(datagram).getOwner()
		a.owners[datagram.Destination] = owner
	}
	return owner
}

func (a *association) close() {
	a.relay.removeAssociation(a)
	a.cancel()
	for len(a.queue) > 0 {
		(<-a.queue).Release()
	}
}
