package relay

import (
	"cmp"
	"context"
	"net/netip"
	"os"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
	"homeport/core/internal/underlay"
)

const (
	echoTimeout         = 5 * time.Second
	maxPendingEchoCount = 512
)

// HandleEcho forwards request as a flow without an owner, since Android reports
// none for ICMP. Among the servers, only an outbound.IPTunnel carries it.
func (relay *Relay) HandleEcho(request *netstack.EchoRequest) {
	rules, destination := relay.getPolicy(), netip.AddrPortFrom(request.Destination, 0)
	action := rules.GetAction(destination, rules.IdentifyHost(relay.ctx, destination, ""), func() contract.ConnectionOwner {
		return contract.ConnectionOwner{UID: contract.UnknownUID}
	})
	if (action != policy.ActionDirect && action != policy.ActionProxy) || relay.pendingEchoCount.Load() >= maxPendingEchoCount {
		return
	}
	relay.pendingEchoCount.Add(1)
	go panics.Run(func() {
		defer relay.pendingEchoCount.Add(-1)
		if reply, err := relay.exchangeEcho(action, request); err == nil {
			_ = request.Reply(reply)
		}
	})
}

func (relay *Relay) exchangeEcho(action policy.Action, request *netstack.EchoRequest) ([]byte, error) {
	if action == policy.ActionDirect {
		return exchangeDirectEcho(relay.config.Platform, request)
	}
	ctx, cancel := context.WithTimeout(relay.ctx, echoTimeout)
	defer cancel()
	upstream, err := relay.config.GetProxy(ctx)
	if err != nil || upstream.IPTunnel == nil {
		return nil, cmp.Or(err, outbound.ErrNoRoute)
	}
	reply, err := upstream.IPTunnel.ExchangeEcho(ctx, request.Destination, request.Message)
	return reply.Message, err
}

func exchangeDirectEcho(platform contract.Platform, request *netstack.EchoRequest) ([]byte, error) {
	fileDescriptor, destination, err := underlay.CreateICMPSocket(request.Destination)
	if err != nil {
		return nil, err
	}
	socket := os.NewFile(uintptr(fileDescriptor), "icmp")
	defer socket.Close()
	if err := socket.SetReadDeadline(time.Now().Add(echoTimeout)); err != nil {
		return nil, err
	}
	if err := platform.ProtectSocket(int32(fileDescriptor)); err != nil {
		return nil, err
	}
	if err := unix.Sendto(fileDescriptor, request.Message, 0, destination); err != nil {
		return nil, err
	}
	reply := make([]byte, len(request.Message))
	size, err := socket.Read(reply)
	return reply[:size], err
}
