// Package ssh carries flows over SSH port forwarding.
package ssh

import (
	"context"
	"net/netip"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

const (
	maxSessionCount = 4
	// extraLoginInterval spaces the retries of an additional login, which some
	// providers refuse or drop.
	extraLoginInterval = 5 * time.Minute
)

// Options are the contract.Server fields of the same names.
type Options struct {
	User, Password, PrivateKey, PrivateKeyPassphrase string
	HostKeys, ConfirmedHostKey, ConnectionPool       string
	UDPGWPort                                        int
}

type proxy struct {
	*serverconn.Connector
	login   *login
	gateway *gatewayDialer
	// primary is always used. extras, if the server permits them, give parallel
	// flows their own congestion windows.
	primary       *serverconn.Shared[*session]
	extras        []*serverconn.Shared[*session]
	isPoolEnabled atomic.Bool

	// selectionMutex makes flows that open together see each other's choice.
	selectionMutex sync.Mutex

	suspendDetector *underlay.SuspendDetector
	// wakeCheckMutex makes every flow wait for a running check.
	wakeCheckMutex sync.Mutex
	// hasUnresponsiveSession is true from a failed check until a flow opens on another login.
	hasUnresponsiveSession atomic.Bool
}

// New returns a Proxy that logs in over the connections of dialer.
func New(connector *serverconn.Connector, dialer serverconn.Dialer, options Options) (outbound.Proxy, error) {
	login, err := newLogin(options, connector, dialer.Dial)
	if err != nil {
		return nil, err
	}
	created := &proxy{Connector: connector, login: login, primary: serverconn.NewShared(connector, login.openSession)}
	created.suspendDetector = connector.Network.NewSuspendDetector()
	created.gateway = newGatewayDialer(options, connector, created)
	if options.ConnectionPool == "on" || (options.ConnectionPool == "" && options.PrivateKey != "") {
		for range maxSessionCount - 1 {
			created.extras = append(created.extras, serverconn.NewShared(connector, login.openSession))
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
	proxy.retireUnresponsiveSessions()
	primary, err := proxy.primary.GetConnection(ctx)
	if err != nil {
		return nil, err
	}
	selected := proxy.acquireSession(primary)
	stream, err := selected.openStream(ctx, address, func() {
		selected.flowCount.Add(-1)
		selected.closeIfDrained()
	})
	if err != nil && selected.IsClosed() && selected.isUnverified() {
		// The login was lost while it was unused.
		return proxy.DialTCP(ctx, address)
	}
	if err == nil && proxy.hasUnresponsiveSession.Swap(false) {
		proxy.CloseUnresponsiveSockets()
	}
	return stream, err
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
	primary.startCheckIfUnverified()
	for _, extra := range proxy.listExtraSessions() {
		extra.startCheckIfUnverified()
		if extra.flowCount.Load() < selected.flowCount.Load() {
			selected = extra
		}
	}
	selected.flowCount.Add(1)
	return selected
}

// listExtraSessions returns the open ones. While the screen is on, it starts the logins of the others.
func (proxy *proxy) listExtraSessions() []*session {
	if !proxy.isPoolEnabled.Load() {
		return nil
	}
	var sessions []*session
	for _, extra := range proxy.extras {
		if session, isOpen := extra.PeekConnection(); isOpen {
			sessions = append(sessions, session)
		} else if proxy.Network.IsScreenOn() {
			extra.ConnectInBackground(extraLoginInterval)
		}
	}
	return sessions
}
