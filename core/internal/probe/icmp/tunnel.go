package icmp

import (
	"context"
	"errors"
	"net/netip"
	"time"

	"homeport/core/internal/outbound"
)

// TunnelSocket is a Socket whose requests pass through Tunnel. It receives no ICMP errors.
type TunnelSocket struct {
	Tunnel      outbound.IPTunnel
	Destination netip.Addr
}

// SendEcho is Socket.SendEcho with the default TTL.
func (socket TunnelSocket) SendEcho(ctx context.Context) Reply {
	ctx, cancel := context.WithTimeout(ctx, replyTimeout)
	defer cancel()
	family := ipv6
	if socket.Destination.Is4() {
		family = ipv4
	}
	startTime := time.Now()
	reply, err := socket.Tunnel.ExchangeEcho(ctx, socket.Destination, newEchoRequest(family.echoRequestType, 1))
	switch {
	case errors.Is(err, outbound.ErrNoRoute):
		return Reply{Error: ErrorNetworkUnreachable}
	case err != nil:
		return Reply{Error: ErrorTimeout}
	}
	return Reply{Source: socket.Destination, RTT: time.Since(startTime), TTL: &reply.TTL}
}
