package underlay

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"strconv"
	"syscall"
	"time"
)

// attemptDelay separates connection attempts to a host's addresses (RFC 8305).
const attemptDelay = 250 * time.Millisecond

var errInvalidAddress = errors.New("address must have the form host:port")

// SplitHostPort parses "host:port". Its error does not repeat address.
func SplitHostPort(address string) (string, uint16, error) {
	host, portText, err := net.SplitHostPort(address)
	if err != nil || host == "" {
		return "", 0, errInvalidAddress
	}
	port, err := strconv.ParseUint(portText, 10, 16)
	if err != nil {
		return "", 0, errInvalidAddress
	}
	return host, uint16(port), nil
}

// DialTCP resolves address ("host:port") and connects a protected socket to it.
func (network *Network) DialTCP(ctx context.Context, address string) (*net.TCPConn, error) {
	return network.resolveAndDial(ctx, address, network.ResolveHost)
}

func (network *Network) resolveAndDial(ctx context.Context, address string, resolveHost ResolveFunc) (*net.TCPConn, error) {
	host, port, err := SplitHostPort(address)
	if err != nil {
		return nil, err
	}
	addresses, err := resolveHost(ctx, host)
	if err != nil {
		return nil, err
	}
	return network.DialAddresses(ctx, addresses, port)
}

// DialAddresses connects a protected socket to the first of addresses that
// answers. addresses must not be empty. Each attempt starts when the previous
// one fails, or 250 ms after it.
func (network *Network) DialAddresses(ctx context.Context, addresses []netip.Addr, port uint16) (*net.TCPConn, error) {
	if len(addresses) == 1 {
		dialer := net.Dialer{Control: network.ProtectSocket, KeepAliveConfig: natKeepAlive}
		return dialer.DialTCP(ctx, "tcp", netip.AddrPort{}, netip.AddrPortFrom(addresses[0], port))
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	var primary *net.TCPConn
	var primaryErr error
	primaryDone := make(chan struct{})
	go func() {
		defer close(primaryDone)
		if primary, primaryErr = network.DialAddresses(ctx, addresses[:1], port); primaryErr == nil {
			cancel()
		}
	}()
	select {
	case <-primaryDone:
		if primaryErr == nil || ctx.Err() != nil {
			return primary, primaryErr
		}
	case <-time.After(attemptDelay):
	}
	fallback, fallbackErr := network.DialAddresses(ctx, addresses[1:], port)
	if fallbackErr == nil {
		cancel()
	}
	<-primaryDone
	if primaryErr == nil {
		if fallbackErr == nil {
			fallback.Close()
		}
		return primary, nil
	}
	if fallbackErr == nil || errors.Is(primaryErr, syscall.ENETUNREACH) {
		return fallback, fallbackErr
	}
	return nil, primaryErr
}

// DialUDP returns a protected socket that is connected to destination.
func (network *Network) DialUDP(ctx context.Context, destination netip.AddrPort) (*net.UDPConn, error) {
	dialer := net.Dialer{Control: network.ProtectSocket}
	return dialer.DialUDP(ctx, "udp", netip.AddrPort{}, destination)
}

// ListenUDP returns a protected, unconnected socket for both address families.
func (network *Network) ListenUDP(ctx context.Context) (*net.UDPConn, error) {
	config := net.ListenConfig{Control: network.ProtectSocket}
	socket, err := config.ListenPacket(ctx, "udp", ":0")
	if err != nil {
		return nil, err
	}
	return socket.(*net.UDPConn), nil
}
