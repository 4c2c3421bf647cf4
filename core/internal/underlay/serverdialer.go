package underlay

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"slices"
	"sync"
	"syscall"
	"time"
)

const (
	// dialStallTime applies to the lookup, and then to the TCP handshake.
	dialStallTime = 1500 * time.Millisecond
	// Without TLS, only a relayed reply shows progress. It is overdue after
	// replyStallTime plus replyRoundTrips.
	replyStallTime  = 3 * time.Second
	replyRoundTrips = 8
	// assumedRoundTripTime applies to UDP, which has no handshake to measure.
	assumedRoundTripTime = 150 * time.Millisecond
)

// DialPlan is how one attempt reaches its server. The zero value follows the
// system resolver and changes no write.
type DialPlan struct {
	// Addresses, if any, replace the system resolver's answer for Host.
	Host      string
	Addresses []netip.Addr
	// PreferredAddress is dialed first if it is one of the addresses of Host.
	PreferredAddress netip.Addr
	// Split, if set, divides the first write of each TCP connection.
	Split *Split
	// IsSequential is for the attempts that follow a failure. It keeps even the
	// first two paced handshakes apart, and halves the time until the first is overdue.
	IsSequential bool
	// OnStall, if set, is called from any goroutine.
	OnStall func(Stall)
}

// Progress is how far the connections to the Host of a DialPlan got.
type Progress struct {
	// Addresses must not be modified.
	Addresses []netip.Addr
	// Address accepted a TCP connection, or was chosen for UDP.
	Address             netip.Addr
	HasStartedHandshake bool
	// IsAuthenticated is true once a handshake has proved the server's identity.
	IsAuthenticated bool
	// QueueTime is how long the first handshake waited for its slot.
	QueueTime time.Duration

	isQueued  bool
	stallTime time.Time
}

// GetTimeUntilStall is not positive when the current step is overdue.
func (progress Progress) GetTimeUntilStall() time.Duration {
	if progress.isQueued || progress.IsAuthenticated {
		return handshakeStallTime
	}
	// The next step can be overdue sooner than this one.
	return min(time.Until(progress.stallTime), handshakeStallTime)
}

// ServerDialer opens the sockets of one outbound to its server, and counts and
// paces their handshakes together with those of every other ServerDialer. It is
// safe for concurrent use.
type ServerDialer struct {
	network *Network
	plan    DialPlan
	// firstDone is closed once firstErr holds the result of the first paced handshake.
	firstDone chan struct{}
	firstErr  error

	mutex      sync.Mutex
	progress   Progress
	handshakes handshakeLog
	// roundTripTime is the duration of the latest TCP handshake.
	roundTripTime time.Duration
}

// NewServerDialer performs no I/O.
func (network *Network) NewServerDialer(plan DialPlan) *ServerDialer {
	return &ServerDialer{
		network:       network,
		plan:          plan,
		firstDone:     make(chan struct{}),
		progress:      Progress{stallTime: time.Now().Add(dialStallTime)},
		roundTripTime: assumedRoundTripTime,
	}
}

// GetNetwork returns the network that the sockets are opened on.
func (dialer *ServerDialer) GetNetwork() *Network {
	return dialer.network
}

// GetProgress returns a snapshot.
func (dialer *ServerDialer) GetProgress() Progress {
	dialer.mutex.Lock()
	defer dialer.mutex.Unlock()
	return dialer.progress
}

// ResolveHost returns the addresses to dial for host, the one in use first.
func (dialer *ServerDialer) ResolveHost(ctx context.Context, host string) ([]netip.Addr, error) {
	if host != dialer.plan.Host {
		return dialer.network.ResolveHost(ctx, host)
	}
	// A forged or withheld answer must not break a connection that works.
	if progress := dialer.GetProgress(); progress.Address.IsValid() {
		return moveToFront(progress.Addresses, progress.Address), nil
	}
	addresses := dialer.plan.Addresses
	if len(addresses) == 0 {
		var err error
		if addresses, err = dialer.network.ResolveHost(ctx, host); err != nil {
			return nil, err
		}
	}
	dialer.updateProgress(func(progress *Progress) {
		if progress.Addresses == nil {
			progress.Addresses, progress.stallTime = addresses, time.Now().Add(dialStallTime)
		}
	})
	return moveToFront(addresses, dialer.plan.PreferredAddress), nil
}

func moveToFront(addresses []netip.Addr, first netip.Addr) []netip.Addr {
	index := slices.Index(addresses, first)
	if index <= 0 {
		return addresses
	}
	return slices.Concat(addresses[index:index+1], addresses[:index], addresses[index+1:])
}

// DialTCP connects to the first of addresses that answers.
func (dialer *ServerDialer) DialTCP(ctx context.Context, addresses []netip.Addr, port uint16) (*net.TCPConn, error) {
	startTime := time.Now()
	conn, address, err := dialWithNAT64(ctx, dialer.network, addresses, func(addresses []netip.Addr) (*net.TCPConn, error) {
		return dialer.network.DialAddresses(ctx, addresses, port)
	})
	if err == nil {
		dialer.recordAddress(address, time.Since(startTime))
	}
	return conn, err
}

// SelectUDPAddress returns the first of addresses that has a route.
func (dialer *ServerDialer) SelectUDPAddress(ctx context.Context, addresses []netip.Addr, port uint16) (netip.AddrPort, error) {
	socket, address, err := dialWithNAT64(ctx, dialer.network, addresses, func(addresses []netip.Addr) (socket *net.UDPConn, err error) {
		for _, address := range addresses {
			// Connecting a UDP socket looks up the route and sends nothing.
			if socket, err = dialer.network.DialUDP(ctx, netip.AddrPortFrom(address, port)); err == nil {
				break
			}
		}
		return socket, err
	})
	if err != nil {
		return netip.AddrPort{}, err
	}
	dialer.recordAddress(address, assumedRoundTripTime)
	return netip.AddrPortFrom(GetRemoteAddress(socket), port), socket.Close()
}

// ApplySplit wraps conn so that its first write is divided as the plan says.
func (dialer *ServerDialer) ApplySplit(conn net.Conn) net.Conn {
	if dialer.plan.Split == nil {
		return conn
	}
	return &splitConn{Conn: conn, split: *dialer.plan.Split}
}

func (dialer *ServerDialer) recordAddress(address netip.Addr, roundTripTime time.Duration) {
	dialer.updateProgress(func(progress *Progress) {
		dialer.roundTripTime = roundTripTime
		if !slices.Contains(progress.Addresses, address) {
			return
		}
		if !progress.Address.IsValid() {
			progress.stallTime = time.Now().Add(replyStallTime + replyRoundTrips*roundTripTime)
		}
		progress.Address = address
	})
}

func (dialer *ServerDialer) updateProgress(update func(progress *Progress)) {
	dialer.mutex.Lock()
	defer dialer.mutex.Unlock()
	update(&dialer.progress)
}

// GetRemoteAddress returns the IP address that conn is connected to.
func GetRemoteAddress(conn net.Conn) netip.Addr {
	address, _ := netip.ParseAddrPort(conn.RemoteAddr().String())
	return address.Addr().Unmap()
}

// hasNoRoute matches the errors of a socket whose address family the network lacks.
func hasNoRoute(err error) bool {
	return errors.Is(err, syscall.ENETUNREACH) || errors.Is(err, syscall.EADDRNOTAVAIL)
}
