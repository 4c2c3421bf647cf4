// Package sshproxy carries flows over SSH port forwarding.
package sshproxy

import (
	"context"
	"net"
	"net/netip"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
	"homeport/core/internal/underlay"
)

const (
	maxSessionCount = 4
	// extraLoginInterval spaces the retries of an additional login, which some
	// providers refuse or drop.
	extraLoginInterval = 5 * time.Minute
)

// DialFunc opens the connection that carries SSH: TCP, or TLS over TCP.
type DialFunc func(ctx context.Context) (net.Conn, error)

type proxy struct {
	*transport.Connector
	login   *login
	gateway *gatewayDialer
	// primary is always used. extras, if the server permits them, give parallel
	// flows their own congestion windows.
	primary       *transport.Shared[*session]
	extras        []*transport.Shared[*session]
	isPoolEnabled atomic.Bool

	// selectionMutex makes flows that open together see each other's choice.
	selectionMutex sync.Mutex
}

// New returns a Proxy that logs in to server over the connections of dial.
func New(server contract.Server, connector *transport.Connector, dial DialFunc) (outbound.Proxy, error) {
	login, err := newLogin(server, connector, dial)
	if err != nil {
		return nil, err
	}
	created := &proxy{Connector: connector, login: login, primary: transport.NewShared(connector, login.openSession)}
	created.gateway = newGatewayDialer(server, connector, created)
	if server.ConnectionPool == "on" || (server.ConnectionPool == "" && server.PrivateKey != "") {
		for range maxSessionCount - 1 {
			created.extras = append(created.extras, transport.NewShared(connector, login.openSession))
		}
	}
	return created, nil
}

func (proxy *proxy) Connect(ctx context.Context) error {
	_, err := proxy.primary.GetConnection(ctx)
	return err
}

func (proxy *proxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	if _, _, err := underlay.SplitHostPort(address); err != nil {
		return nil, err
	}
	primary, err := proxy.primary.GetConnection(ctx)
	if err != nil {
		return nil, err
	}
	selected := proxy.acquireSession(primary)
	return selected.openStream(ctx, address, func() { selected.flowCount.Add(-1) })
}

func (proxy *proxy) ListenUDP(ctx context.Context, _ netip.AddrPort) (outbound.PacketConn, error) {
	return proxy.gateway.openAssociation(ctx)
}

func (proxy *proxy) EnablePreconnect() {
	proxy.isPoolEnabled.Store(true)
	proxy.listExtraSessions()
}

func (proxy *proxy) GetBanner() string {
	return proxy.login.getBanner()
}

// acquireSession counts one flow on the open session that has the fewest.
func (proxy *proxy) acquireSession(primary *session) *session {
	proxy.selectionMutex.Lock()
	defer proxy.selectionMutex.Unlock()
	selected := primary
	for _, extra := range proxy.listExtraSessions() {
		if extra.flowCount.Load() < selected.flowCount.Load() {
			selected = extra
		}
	}
	selected.flowCount.Add(1)
	return selected
}

// listExtraSessions returns the open ones, and starts the logins of the others.
func (proxy *proxy) listExtraSessions() []*session {
	if !proxy.isPoolEnabled.Load() {
		return nil
	}
	var sessions []*session
	for _, extra := range proxy.extras {
		if session, isOpen := extra.PollConnection(extraLoginInterval); isOpen {
			sessions = append(sessions, session)
		}
	}
	return sessions
}
