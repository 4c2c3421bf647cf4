package outbound

import (
	"context"
	"errors"
	"net/netip"
)

// ErrNoRoute means that an IPTunnel does not cover a destination.
var ErrNoRoute = errors.New("destination is outside the routes of the tunnel")

// HostResolver returns the addresses of host.
type HostResolver func(ctx context.Context, host string) ([]netip.Addr, error)

// EchoReply is an ICMP echo reply, from its ICMP header on, with the TTL of its packet.
type EchoReply struct {
	Message []byte
	TTL     int
}

// IPTunnel is a Proxy that carries IP packets, as WireGuard does. Its flows depend
// on no socket: they continue when another Proxy connects to the same server.
type IPTunnel interface {
	Proxy
	// VerifyPeer completes a new handshake, which proves that the server accepts the key.
	VerifyPeer(ctx context.Context) error
	// SetHostResolver must precede a DialTCP to a hostname, because the server resolves none.
	SetHostResolver(resolveHost HostResolver)
	// HasRoute reports whether the other methods accept destination.
	HasRoute(destination netip.Addr) bool
	// ExchangeEcho sends the ICMP echo request message, and waits for its reply.
	ExchangeEcho(ctx context.Context, destination netip.Addr, message []byte) (EchoReply, error)
}
