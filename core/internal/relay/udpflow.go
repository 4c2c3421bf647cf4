package relay

import (
	"cmp"
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"syscall"
	"time"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

// reopenInterval keeps a socket from dialing a failing server for each datagram.
const reopenInterval = 500 * time.Millisecond

var replyBuffers = sync.Pool{New: func() any { return new([netstack.MaxDatagramSize]byte) }}

// udpFlow is the traffic of one association through one upstream.
type udpFlow struct {
	*flow
	association *association
	upstream    *Upstream
	openTime    time.Time
	// conn is nil when opening it failed, and ctx has then ended.
	conn outbound.PacketConn
	// isRefused is true when the server ended the flow without a reply.
	isRefused atomic.Bool
}

// openFlow returns an error only when the app must be told of a refusal.
func (a *association) openFlow(first *netstack.Datagram, action policy.Action, peer *udpPeer) (*udpFlow, error) {
	id := a.relay.newDatagramFlowID(first)
	id.hostname = peer.hostname
	opened, err := a.relay.openFlow(a.ctx, id, action, peer.rules)
	if err != nil {
		return nil, err
	}
	current := &udpFlow{flow: opened, association: a, openTime: a.relay.config.Clock.Now()}
	defer func() {
		if current.conn == nil {
			a.relay.closeFlow(opened)
		}
	}()
	if current.upstream, err = a.relay.attachUpstream(opened); err != nil {
		return nil, errFlowRefused
	}
	if current.upstream.udpBackoff.isRefused(opened.id, a.relay.config.Clock.Now()) {
		return nil, outbound.ErrUDPRefused
	}
	ctx, cancel := context.WithTimeout(outbound.WithSourceAddress(opened.ctx, a.source), dialTimeout)
	defer cancel()
	conn, err := current.upstream.outbound.ListenUDP(ctx, first.Destination)
	if isRefusal(err) {
		return nil, err
	}
	if err == nil {
		current.conn = conn
		context.AfterFunc(opened.ctx, func() { _ = panics.Catch(conn.Close) })
		go panics.Run(func() { current.copyReplies(first) })
	}
	return current, nil
}

func (current *udpFlow) isReplaceable() bool {
	if current.upstream.udpContext.Err() != nil || current.isRefused.Load() {
		return true
	}
	return current.ctx.Err() != nil && current.association.relay.config.Clock.Since(current.openTime) >= reopenInterval
}

func (current *udpFlow) sendDatagram(datagram *netstack.Datagram) error {
	if err := current.ctx.Err(); err != nil {
		return err
	}
	size, err := current.conn.WriteToUDPAddrPort(datagram.GetPayload(), datagram.Destination)
	if err == nil {
		current.association.relay.bytesOut.Add(int64(size))
	}
	return err
}

func (current *udpFlow) copyReplies(first *netstack.Datagram) {
	relay := current.association.relay
	defer relay.closeFlow(current.flow)
	startTime := relay.config.Clock.Now()
	if current.copyReply(first) != nil {
		if current.ctx.Err() == nil && current.upstream.ctx.Err() == nil && relay.config.Clock.Since(startTime) < refusalWindow {
			current.upstream.udpBackoff.recordRefusal(current.id, relay.config.Clock.Now())
			current.isRefused.Store(true)
		}
		return
	}
	current.upstream.udpBackoff.recordReply(current.id)
	for current.copyReply(first) == nil {
	}
}

// copyReply returns an error only when the flow has ended.
func (current *udpFlow) copyReply(first *netstack.Datagram) error {
	current.conn.WaitReadable()
	relay := current.association.relay
	payload := replyBuffers.Get().(*[netstack.MaxDatagramSize]byte)
	defer replyBuffers.Put(payload)
	size, sender, err := current.conn.ReadFromUDPAddrPort(payload[:])
	if err := cmp.Or(err, current.ctx.Err()); err != nil {
		return err
	}
	if current.action == policy.ActionDirect && !current.association.peers.isDirect(sender) && !relay.getPolicy().IsDirectSenderAllowed(sender.Addr()) {
		return nil
	}
	current.association.recordActivity()
	relay.bytesIn.Add(int64(size))
	_ = first.Reply(sender, payload[:size])
	return nil
}

// isRefusal reports whether err is permanent. Other errors are packet loss.
func isRefusal(err error) bool {
	return errors.Is(err, errFlowRefused) || errors.Is(err, outbound.ErrUDPRefused) || errors.Is(err, syscall.ENETUNREACH)
}
