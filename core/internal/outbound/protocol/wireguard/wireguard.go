// Package wireguard carries flows as IP packets to one WireGuard peer, through a
// TCP/IP stack of its own.
package wireguard

import (
	"cmp"
	"context"
	"net/netip"
	"slices"
	"sync/atomic"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/udp"
)

type proxy struct {
	*serverconn.Connector
	dialer     *udp.Dialer
	key        sessionKey
	config     deviceConfig
	allowedIPs []netip.Prefix
	shared     *serverconn.Shared[*attachment]
	// attached is nil until shared has connected.
	attached    atomic.Pointer[attachment]
	resolveHost atomic.Pointer[outbound.HostResolver]
}

var _ outbound.IPTunnel = (*proxy)(nil)

// New returns an outbound.IPTunnel over the sockets of dialer.
func New(connector *serverconn.Connector, dialer *udp.Dialer, options Options) (outbound.Proxy, error) {
	config, configErr := parseDeviceConfig(options)
	allowedIPs, _ := contract.ParsePrefixes(cmp.Or(options.AllowedIPs, defaultAllowedIPs))
	if err := cmp.Or(configErr, checkField("allowedIps", len(allowedIPs) > 0)); err != nil {
		return nil, err
	}
	options.AllowedIPs = ""
	key := sessionKey{connector.Network, dialer.Host, dialer.Port, options}
	created := &proxy{Connector: connector, dialer: dialer, key: key, config: config, allowedIPs: allowedIPs}
	created.shared = serverconn.NewShared(connector, created.attachSocket)
	created.SetHostResolver(func(context.Context, string) ([]netip.Addr, error) { return nil, outbound.ErrNoRoute })
	return created, nil
}

// attachSocket opens a socket, and completes a handshake over it.
func (proxy *proxy) attachSocket(ctx context.Context) (*attachment, error) {
	conn, err := proxy.dialer.Dial(ctx)
	if err != nil {
		return nil, err
	}
	attached, err := attachPath(proxy.key, proxy.config, newPath(conn))
	if err != nil {
		conn.Close()
		return nil, err
	}
	if err := proxy.Add(attached); err != nil {
		return nil, err
	}
	if err := attached.runHandshake(ctx); err != nil {
		_ = proxy.Release(attached)
		return nil, err
	}
	proxy.RecordStep(serverconn.StepTraffic)
	proxy.attached.Store(attached)
	return attached, nil
}

func (proxy *proxy) Connect(ctx context.Context) error {
	_, err := proxy.shared.GetConnection(ctx)
	return err
}

func (proxy *proxy) VerifyPeer(ctx context.Context) error {
	if attached := proxy.attached.Load(); attached != nil {
		return attached.runHandshake(ctx)
	}
	return proxy.Connect(ctx)
}

// EnablePreconnect opens no connection, but shows that flows will follow.
func (proxy *proxy) EnablePreconnect() {
	if attached := proxy.attached.Load(); attached != nil && !attached.bind.isBatching.Swap(true) {
		go attached.restartReceivers()
	}
}

func (proxy *proxy) SetHostResolver(resolveHost outbound.HostResolver) {
	proxy.resolveHost.Store(&resolveHost)
}

func (proxy *proxy) HasRoute(destination netip.Addr) bool {
	hasSourceAddress := slices.ContainsFunc(proxy.config.addresses, func(source netip.Addr) bool { return source.Is4() == destination.Is4() })
	return hasSourceAddress && slices.ContainsFunc(proxy.allowedIPs, func(prefix netip.Prefix) bool { return prefix.Contains(destination) })
}
