package tunnel

import (
	"context"
	"errors"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/relay"
)

// connectionWaitTimeout keeps abandoned flows from filling the flow limit during
// an outage, and from dialing all at once after it.
const connectionWaitTimeout = 30 * time.Second

var errBlocked = errors.New("tunnel has no connection")

// GetVerifiedUpstream returns a nil upstream unless the state is StateConnected.
func (t *Tunnel) GetVerifiedUpstream() (*relay.Upstream, contract.Server) {
	if verified := t.verified.Load(); verified != nil {
		return verified.upstream, verified.server
	}
	return nil, contract.Server{}
}

// GetUpstream returns the upstream for a new flow, which need not be verified yet.
func (t *Tunnel) GetUpstream(ctx context.Context) (*relay.Upstream, error) {
	active, err := t.waitForConnection(ctx)
	if err != nil {
		return nil, err
	}
	return active.upstream, nil
}

// DialTCP opens a flow on the upstream of GetUpstream.
func (t *Tunnel) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	upstream, err := t.GetUpstream(ctx)
	if err != nil {
		return nil, err
	}
	return upstream.DialTCP(ctx, address)
}

// ExchangeDNS sends query to the tunnel DNS, on the connection of GetUpstream.
func (t *Tunnel) ExchangeDNS(ctx context.Context, query []byte) ([]byte, error) {
	active, err := t.waitForConnection(ctx)
	if err != nil {
		return nil, err
	}
	return active.exchangeDNS(ctx, query)
}

// StartEarlyDial begins the handshake of the flow that a pending lookup precedes.
func (t *Tunnel) StartEarlyDial() {
	if verified := t.verified.Load(); verified != nil {
		if dialer, canDialEarly := verified.proxy.(outbound.EarlyDialer); canDialEarly {
			dialer.StartEarlyDial()
		}
	}
}

// RecordLookup checks the server when a lookup fails. A Trojan server that has
// revoked a password answers with a web page, which otherwise counts as progress.
func (t *Tunnel) RecordLookup(isAnswered bool) {
	if isAnswered {
		t.sendEvent(lookupAnswered{})
	} else if verified := t.verified.Load(); verified != nil {
		verified.monitor.RecordFailure()
	}
}

// waitForConnection requests an attempt after a failure, and waits for that to start.
func (t *Tunnel) waitForConnection(ctx context.Context) (*connection, error) {
	if verified := t.verified.Load(); verified != nil {
		return verified, nil
	}
	timeout := t.config.Clock.NewTimer(connectionWaitTimeout)
	defer timeout.Stop()
	for ctx.Err() == nil {
		active, connectionChanged := t.requestActiveConnection()
		if active != nil {
			return active, nil
		}
		if connectionChanged == nil {
			return nil, errBlocked
		}
		select {
		case <-connectionChanged:
		case <-timeout.Chan():
			return nil, errBlocked
		case <-ctx.Done():
		}
	}
	return nil, ctx.Err()
}

// requestActiveConnection returns neither value when no attempt will start by itself.
func (t *Tunnel) requestActiveConnection() (active *connection, connectionChanged <-chan struct{}) {
	t.runLocked(func() {
		t.handleEvent(trafficObserved{})
		_, isConnecting := t.state.(*connectingState)
		_, isRacing := t.state.(*racingState)
		if active = t.activeConnection; isRacing || (isConnecting && (t.profile.AutoReconnect || t.status.Failure == nil)) {
			connectionChanged = t.connectionChanged
		}
	})
	return active, connectionChanged
}

// setActiveConnection gives new flows to active, which may be nil, and wakes the waiting ones.
func (t *Tunnel) setActiveConnection(active *connection) {
	if _, isConnected := t.state.(*connectedState); isConnected {
		t.verified.Store(active)
	} else {
		t.verified.Store(nil)
	}
	if active == nil || active != t.activeConnection {
		t.activeConnection = active
		t.config.OnConnectionChange(t.getDNSOrigin(active))
	}
	close(t.connectionChanged)
	t.connectionChanged = make(chan struct{})
}

func (t *Tunnel) getDNSOrigin(active *connection) *dns.Origin {
	if active == nil {
		return nil
	}
	return &dns.Origin{Server: getConnectionFields(active.server), Resolvers: active.server.GetResolvers(t.profile.Resolvers)}
}
