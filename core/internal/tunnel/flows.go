package tunnel

import (
	"context"
	"errors"
	"net"

	wire "github.com/miekg/dns"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/relay"
)

// The position of RCODE in a DNS header.
const (
	rcodeOffset = 3
	rcodeMask   = 0x0f
)

var errBlocked = errors.New("tunnel has no connection and may not open one")

var _ relay.Resolver = (*Tunnel)(nil)

// GetVerifiedUpstream returns a nil upstream unless the state is StateConnected.
func (t *Tunnel) GetVerifiedUpstream() (*relay.Upstream, contract.Server) {
	if verified := t.verified.Load(); verified != nil {
		return verified.upstream, verified.server
	}
	return nil, contract.Server{}
}

// GetUpstream returns the upstream for a new flow, which need not be verified
// yet. After a failure it requests an attempt and waits for that to start.
func (t *Tunnel) GetUpstream(ctx context.Context) (*relay.Upstream, error) {
	if verified := t.verified.Load(); verified != nil {
		return verified.upstream, nil
	}
	for ctx.Err() == nil {
		active, connectionChanged := t.requestActiveConnection()
		if active != nil {
			return active.upstream, nil
		}
		if connectionChanged == nil {
			return nil, errBlocked
		}
		select {
		case <-connectionChanged:
		case <-ctx.Done():
		}
	}
	return nil, ctx.Err()
}

// DialTCP opens a flow on the upstream of GetUpstream.
func (t *Tunnel) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	upstream, err := t.GetUpstream(ctx)
	if err != nil {
		return nil, err
	}
	return upstream.DialTCP(ctx, address)
}

// AnswerUDP checks the server when a lookup fails. A Trojan server that has
// revoked a password answers with a web page, which otherwise counts as progress.
func (t *Tunnel) AnswerUDP(ctx context.Context, query []byte) []byte {
	verified := t.verified.Load()
	response := t.forwarder.AnswerUDP(ctx, query)
	if verified != nil && len(response) > rcodeOffset && response[rcodeOffset]&rcodeMask == wire.RcodeServerFailure {
		verified.monitor.RecordFailure()
	}
	return response
}

// ServeTCP answers the queries of client from the tunnel DNS.
func (t *Tunnel) ServeTCP(ctx context.Context, client net.Conn) {
	t.forwarder.ServeTCP(ctx, client)
}

// ExchangeDNS queries the tunnel DNS, bypassing the cache.
func (t *Tunnel) ExchangeDNS(ctx context.Context, query []byte) ([]byte, error) {
	return t.forwarder.Exchange(ctx, query)
}

// requestActiveConnection returns neither value when no attempt will start by itself.
func (t *Tunnel) requestActiveConnection() (active *connection, connectionChanged <-chan struct{}) {
	t.config.Synchronize(func() {
		t.requestAttempt()
		if active = t.activeConnection; active == nil && t.isReconnectAllowed() {
			connectionChanged = t.connectionChanged
		}
	})
	return active, connectionChanged
}
