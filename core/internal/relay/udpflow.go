package relay

import (
	"cmp"
	"context"
	"errors"
	"sync"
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
}

// openFlow returns an error only when the app must be told of a refusal.
func (a *association) openFlow(first *netstack.Datagram, action policy.Action, rules *policy.Policy) (*udpFlow, error) {
	opened, err := a.relay.openFlow(getFlowID(first), action, rules)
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
	ctx, cancel := context.WithTimeout(opened.ctx, dialTimeout)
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
	if current.upstream.ctx.Err() != nil {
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
	defer current.association.relay.closeFlow(current.flow)
	for {
		current.conn.WaitReadable()
		if current.copyReply(first) != nil {
			return
		}
	}
}

// copyReply returns an error only when the flow has ended.
func (current *udpFlow) copyReply(first *netstack.Datagram) error {
	relay := current.association.relay
	payload := replyBuffers.Get().(*[netstack.MaxDatagramSize]byte)
	defer replyBuffers.Put(payload)
	size, sender, err := current.conn.ReadFromUDPAddrPort(payload[:])
	if err := cmp.Or(err, current.ctx.Err()); err != nil {
		return err
	}
	if current.action == policy.ActionDirect && !relay.getPolicy().IsDirectSenderAllowed(sender.Addr()) {
		return nil
	}
	current.association.hasTraffic.Store(true)
	current.upstream.recordResponse(sender.Addr())
	relay.bytesIn.Add(int64(size))
	_ = first.Reply(sender, payload[:size])
	return nil
}

// isRefusal reports whether err is permanent. Other errors are packet loss.
func isRefusal(err error) bool {
	return errors.Is(err, errFlowRefused) || errors.Is(err, outbound.ErrUDPRefused) || errors.Is(err, syscall.ENETUNREACH)
}
