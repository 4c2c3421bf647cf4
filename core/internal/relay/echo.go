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

// exchangeEcho uses an unprivileged ICMP socket, which receives only its own replies.
func exchangeEcho(platform contract.Platform, request *netstack.EchoRequest) ([]byte, error) {
	domain, protocol := unix.AF_INET6, unix.IPPROTO_ICMPV6
	var destination unix.Sockaddr = &unix.SockaddrInet6{Addr: request.Destination.As16()}
	if request.Destination.Is4() {
		domain, protocol, destination = unix.AF_INET, unix.IPPROTO_ICMP, &unix.SockaddrInet4{Addr: request.Destination.As4()}
	}
	fileDescriptor, err := unix.Socket(domain, unix.SOCK_DGRAM, protocol)
	if err != nil {
		return nil, err
	}
	// A blocking descriptor makes SetReadDeadline fail below.
	_ = unix.SetNonblock(fileDescriptor, true)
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
