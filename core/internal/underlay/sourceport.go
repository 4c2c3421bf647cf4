package underlay

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"syscall"

	"golang.org/x/sys/unix"
)

var errPortNotShared = errors.New("port of source is not held by an open socket with SO_REUSEADDR on the TUN")

// listenUDPOnSourcePort returns a protected socket that has the port of source, an
// app's socket. Linux lets two users share a port only if both set SO_REUSEADDR.
func (network *Network) listenUDPOnSourcePort(ctx context.Context, source, destination netip.AddrPort) (*net.UDPConn, error) {
	// Holding the port of any other socket would make the app's next bind fail.
	isPortShared := source.IsValid() && canBindUDP(ctx, source.Port(), enableAddressReuse) && !canBindUDP(ctx, source.Port(), nil)
	if !isPortShared {
		return nil, errPortNotShared
	}
	// Connecting a UDP socket looks up the route and sends nothing.
	route, err := network.DialUDP(ctx, destination)
	if err != nil {
		return nil, err
	}
	defer route.Close()
	// A specific address leaves broadcast and loopback datagrams to the app.
	localAddress := route.LocalAddr().(*net.UDPAddr).AddrPort().Addr().Unmap()
	if localAddress.WithZone("") == source.Addr() {
		// Each reply that is written to the TUN would arrive at this socket again.
		return nil, errPortNotShared
	}
	config := net.ListenConfig{Control: func(protocol, address string, rawConn syscall.RawConn) error {
		return errors.Join(network.ProtectSocket(protocol, address, rawConn), enableAddressReuse(protocol, address, rawConn))
	}}
	socket, err := config.ListenPacket(ctx, "udp", netip.AddrPortFrom(localAddress, source.Port()).String())
	if err != nil {
		return nil, err
	}
	return socket.(*net.UDPConn), nil
}

func canBindUDP(ctx context.Context, port uint16, control func(string, string, syscall.RawConn) error) bool {
	socket, err := (&net.ListenConfig{Control: control}).ListenPacket(ctx, "udp", fmt.Sprintf(":%d", port))
	return err == nil && socket.Close() == nil
}

func enableAddressReuse(_, _ string, rawConn syscall.RawConn) error {
	var optionErr error
	err := rawConn.Control(func(fileDescriptor uintptr) {
		optionErr = unix.SetsockoptInt(int(fileDescriptor), unix.SOL_SOCKET, unix.SO_REUSEADDR, 1)
	})
	return errors.Join(err, optionErr)
}
