package relay

import (
	"context"
	"net/netip"
	"sync/atomic"

	lru "github.com/hashicorp/golang-lru/v2"

	"homeport/core/internal/hostname"
	"homeport/core/internal/netstack"
	"homeport/core/internal/policy"
)

const (
	maxPeerCount = 1024
	// maxHeldDatagramCount holds a QUIC ClientHello with post-quantum key shares.
	maxHeldDatagramCount = 4
)

// udpPeers holds the hostname of each destination of one socket, so that later
// lookups of other names do not move its traffic to another route.
type udpPeers struct {
	peers *lru.Cache[netip.AddrPort, *udpPeer]
}

// udpPeer belongs to the goroutine of its association, except for isDirect.
type udpPeer struct {
	// heldDatagrams wait for the rest of a QUIC ClientHello.
	heldDatagrams []*netstack.Datagram
	claimedName   string
	// rules identified hostname, and is nil until then.
	rules    *policy.Policy
	hostname string
	isDirect atomic.Bool
}

func newUDPPeers() udpPeers {
	// New fails only for a size below 1.
	peers, _ := lru.New[netip.AddrPort, *udpPeer](maxPeerCount)
	return udpPeers{peers}
}

func (table udpPeers) getPeer(destination netip.AddrPort) *udpPeer {
	peer, isFound := table.peers.Get(destination)
	if !isFound {
		peer = &udpPeer{}
		table.peers.Add(destination, peer)
	}
	return peer
}

// isDirect reports whether the latest datagram to address went direct.
func (table udpPeers) isDirect(address netip.AddrPort) bool {
	peer, isFound := table.peers.Peek(address)
	return isFound && peer.isDirect.Load()
}

// inspectDatagram takes ownership of datagram, and returns the datagrams that can
// be sent now. Once it returns any, peer.hostname is valid under peer.rules.
func (peer *udpPeer) inspectDatagram(ctx context.Context, datagram *netstack.Datagram, rules *policy.Policy) []*netstack.Datagram {
	peer.heldDatagrams = append(peer.heldDatagrams, datagram)
	if peer.rules == nil && (*rules).DependsOnHostname(datagram.Destination) && !peer.readClaimedName() {
		return nil
	}
	if peer.rules != rules {
		peer.rules, peer.hostname = rules, (*rules).IdentifyHost(ctx, datagram.Destination, peer.claimedName)
	}
	ready := peer.heldDatagrams
	peer.heldDatagrams = nil
	return ready
}

func (peer *udpPeer) readClaimedName() (isComplete bool) {
	var payloads [][]byte
	for _, datagram := range peer.heldDatagrams {
		payloads = append(payloads, datagram.GetPayload())
	}
	var needsMoreData bool
	peer.claimedName, needsMoreData = hostname.SniffQUIC(payloads)
	return !needsMoreData || len(payloads) == maxHeldDatagramCount
}
