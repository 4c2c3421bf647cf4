// Package anytls implements version 2 of the AnyTLS protocol, as docs/protocol.md
// of github.com/anytls/anytls-go specifies it.
package anytls

import (
	"bytes"
	"cmp"
	"context"
	"crypto/sha256"
	"sync/atomic"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
)

// socksAddresses encodes a destination as RFC 1928 does.
var socksAddresses = protocol.NewAddressParser(
	protocol.AddressFamilyByte(1, xnet.AddressFamilyIPv4),
	protocol.AddressFamilyByte(3, xnet.AddressFamilyDomain),
	protocol.AddressFamilyByte(4, xnet.AddressFamilyIPv6),
)

// Options are the contract.Server fields of the same names.
type Options struct {
	Password, Security string
}

type client struct {
	connector    *serverconn.Connector
	dialer       serverconn.Dialer
	passwordHash [sha256.Size]byte
	// paddingScheme applies to new sessions. The server can replace it.
	paddingScheme atomic.Pointer[paddingScheme]
	sessionCount  atomic.Int64
	idleSessions  idleSessions
}

// New returns a Proxy that runs its sessions over the connections of dialer.
func New(connector *serverconn.Connector, dialer serverconn.Dialer, options Options) (outbound.Proxy, error) {
	if options.Password == "" {
		return nil, serverconn.NewInvalidFieldError("password")
	}
	if cmp.Or(options.Security, "none") == "none" {
		return nil, serverconn.NewInvalidFieldError("security")
	}
	created := &client{connector: connector, dialer: dialer, passwordHash: sha256.Sum256([]byte(options.Password))}
	created.paddingScheme.Store(defaultPaddingScheme)
	created.idleSessions.getElapsedRealtime = connector.Network.GetElapsedRealtime
	return request.NewProxy(connector, dialer, created.openRequest), nil
}

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	target := destination
	if destination.Network == xnet.Network_UDP {
		target = udpOverTCPTarget
	}
	dial := func(ctx context.Context) (*serverconn.Conn, error) { return client.dialStream(ctx, target) }
	return request.Open(ctx, dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
		if destination.Network == xnet.Network_UDP {
			return newDatagramCodec(conn, output, destination)
		}
		return request.NewPlainCodec(conn, output), nil
	})
}

// dialStream prefers an idle session. A flow that cannot be repeated first waits
// for that to answer a heartbeat.
func (client *client) dialStream(ctx context.Context, target xnet.Destination) (*serverconn.Conn, error) {
	var address bytes.Buffer
	if err := socksAddresses.WriteAddressPort(&address, target.Address, target.Port); err != nil {
		return nil, request.NormalizeError(err)
	}
	if idle := client.idleSessions.takeNewest(); idle != nil {
		if serverconn.GrantLease(ctx, idle.conn, client.idleSessions.closeAll) || idle.isResponsive(ctx) {
			client.growPool()
			return idle.openStream(address.Bytes())
		}
		// The older ones have been behind the same NAT for longer.
		idle.conn.Close()
		client.idleSessions.closeAll()
	}
	started, err := client.startSession(ctx)
	if err != nil {
		return nil, err
	}
	return started.openStream(address.Bytes())
}

// growPool treats the reuse of a session as the pool treats that of a connection.
func (client *client) growPool() {
	if dialer, hasPool := client.dialer.(serverconn.PooledDialer); hasPool {
		dialer.GrowPool()
	}
}
