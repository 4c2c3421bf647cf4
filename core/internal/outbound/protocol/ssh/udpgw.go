package ssh

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"net/netip"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/serverconn"
)

const (
	defaultUDPGWPort = 7300
	// refusalLifetime is how long UDP is refused without asking the server again.
	refusalLifetime = time.Minute
	// udpgwKeepAliveInterval is half the silence after which udpgw disconnects.
	udpgwKeepAliveInterval = 10 * time.Second
)

// gatewayDialer reaches badvpn-udpgw on the loopback address of the server.
type gatewayDialer struct {
	shared      *serverconn.Shared[*gateway]
	refusalTime atomic.Pointer[time.Time]
}

func newGatewayDialer(options Options, connector *serverconn.Connector, dialer outbound.Dialer) *gatewayDialer {
	address := fmt.Sprintf("127.0.0.1:%d", cmp.Or(options.UDPGWPort, defaultUDPGWPort))
	return &gatewayDialer{shared: serverconn.NewShared(connector, func(ctx context.Context) (*gateway, error) {
		stream, err := dialer.DialTCP(ctx, address)
		if err != nil {
			return nil, err
		}
		return startGateway(stream), nil
	})}
}

func (dialer *gatewayDialer) openAssociation(ctx context.Context) (outbound.PacketConn, error) {
	if refusalTime := dialer.refusalTime.Load(); refusalTime != nil && time.Since(*refusalTime) < refusalLifetime {
		return nil, outbound.ErrUDPRefused
	}
	gateway, err := dialer.shared.GetConnection(ctx)
	if _, isRefused := errors.AsType[*ssh.OpenChannelError](err); isRefused {
		dialer.refusalTime.Store(new(time.Now()))
		return nil, outbound.ErrUDPRefused
	}
	if err != nil {
		return nil, err
	}
	opened := &association{PacketQueue: flow.NewPacketQueue(gateway.ctx), gateway: gateway}
	context.AfterFunc(opened.GetContext(), func() { gateway.removeRoutes(opened) })
	return opened, nil
}

// gateway is one connection to udpgw, which all associations share.
type gateway struct {
	ctx    context.Context
	stream outbound.Stream

	mutex            sync.Mutex
	lastConnectionID uint16
	connectionIDs    map[route]uint16
	routes           map[uint16]route
}

// route is what udpgw calls a connection. Each has its own external port.
type route struct {
	association *association
	destination netip.AddrPort
}

type association struct {
	*flow.PacketQueue
	gateway *gateway
}

func startGateway(stream outbound.Stream) *gateway {
	ctx, cancel := context.WithCancelCause(context.Background())
	started := &gateway{ctx: ctx, stream: stream, connectionIDs: map[route]uint16{}, routes: map[uint16]route{}}
	go func() {
		cancel(started.receiveFrames())
		stream.Close()
	}()
	go started.sendKeepAlives()
	return started
}

func (gateway *gateway) IsClosed() bool {
	return gateway.ctx.Err() != nil
}

func (gateway *gateway) receiveFrames() error {
	reader := bufio.NewReaderSize(gateway.stream, maxPacketSize)
	for {
		message, err := readFrame(reader)
		if err != nil {
			return err
		}
		gateway.mutex.Lock()
		target, isOpen := gateway.routes[message.connectionID]
		gateway.mutex.Unlock()
		if isOpen && message.address.IsValid() {
			target.association.OfferDatagram(message.payload, message.address)
		}
	}
}

// sendKeepAlives sends nothing while no association is open.
func (gateway *gateway) sendKeepAlives() {
	for {
		select {
		case <-gateway.ctx.Done():
			return
		case <-time.After(udpgwKeepAliveInterval):
		}
		gateway.mutex.Lock()
		routeCount := len(gateway.routes)
		gateway.mutex.Unlock()
		if routeCount > 0 {
			// receiveFrames detects a failed stream.
			_, _ = gateway.stream.Write(keepAliveFrame)
		}
	}
}

// newFrame returns the header for target, and assigns its ID on first use.
func (gateway *gateway) newFrame(target route) frame {
	gateway.mutex.Lock()
	defer gateway.mutex.Unlock()
	if connectionID, exists := gateway.connectionIDs[target]; exists {
		return frame{connectionID: connectionID, address: target.destination}
	}
	gateway.lastConnectionID++
	connectionID := gateway.lastConnectionID
	// After the ID wraps around, its previous route gets a new one on its next use.
	delete(gateway.connectionIDs, gateway.routes[connectionID])
	gateway.connectionIDs[target], gateway.routes[connectionID] = connectionID, target
	return frame{flags: flagRebind, connectionID: connectionID, address: target.destination}
}

func (gateway *gateway) removeRoutes(closed *association) {
	gateway.mutex.Lock()
	defer gateway.mutex.Unlock()
	maps.DeleteFunc(gateway.connectionIDs, func(target route, _ uint16) bool { return target.association == closed })
	maps.DeleteFunc(gateway.routes, func(_ uint16, target route) bool { return target.association == closed })
}

// WriteToUDPAddrPort drops a datagram that udpgw cannot frame.
func (association *association) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	if err := association.GetError(); err != nil {
		return 0, err
	}
	if len(payload) > maxUDPPayloadSize {
		return len(payload), nil
	}
	message := association.gateway.newFrame(route{association, destination})
	message.payload = payload
	if _, err := association.gateway.stream.Write(encodeFrame(message)); err != nil {
		return 0, err
	}
	return len(payload), nil
}
