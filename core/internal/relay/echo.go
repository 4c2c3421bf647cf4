package relay

import (
	"net/netip"
	"os"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
	"homeport/core/internal/underlay"
)

const (
	echoTimeout         = 5 * time.Second
	maxPendingEchoCount = 512
)

// HandleEcho forwards request where a flow without an owner may go direct. The
// proxy protocols carry no ICMP, and Android reports no owner for it.
func (relay *Relay) HandleEcho(request *netstack.EchoRequest) {
	action := relay.getPolicy().GetAction(netip.AddrPortFrom(request.Destination, 0), func() contract.ConnectionOwner {
		return contract.ConnectionOwner{UID: contract.UnknownUID}
	})
	if action != policy.ActionDirect || relay.pendingEchoCount.Load() >= maxPendingEchoCount {
		return
	}
	relay.pendingEchoCount.Add(1)
	go panics.Run(func() {
		defer relay.pendingEchoCount.Add(-1)
		if reply, err := exchangeEcho(relay.config.Platform, request); err == nil {
			_ = request.Reply(reply)
		}
	})
}

func exchangeEcho(platform contract.Platform, request *netstack.EchoRequest) ([]byte, error) {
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
