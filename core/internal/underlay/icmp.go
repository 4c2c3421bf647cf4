package underlay

import (
	"net/netip"

	"golang.org/x/sys/unix"
)

// CreateICMPSocket returns a non-blocking, unprivileged ICMP socket, which
// receives only its own replies, and the socket address of destination. The
// caller owns fileDescriptor and must protect it before sending.
func CreateICMPSocket(destination netip.Addr) (fileDescriptor int, address unix.Sockaddr, err error) {
	domain, protocol := unix.AF_INET6, unix.IPPROTO_ICMPV6
	address = &unix.SockaddrInet6{Addr: destination.As16()}
	if destination.Is4() {
		domain, protocol = unix.AF_INET, unix.IPPROTO_ICMP
		address = &unix.SockaddrInet4{Addr: destination.As4()}
	}
	fileDescriptor, err = unix.Socket(domain, unix.SOCK_DGRAM|unix.SOCK_NONBLOCK|unix.SOCK_CLOEXEC, protocol)
	return fileDescriptor, address, err
}
