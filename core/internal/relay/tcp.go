package relay

import (
	"context"
	"errors"
	"os"
	"time"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/policy"
)

const (
	// refusalTimeout covers the dial retries of a server that has no IPv6 route.
	refusalTimeout  = 2500 * time.Millisecond
	maxGreetingSize = 2048
)

// HandleTCP relays one connection until it ends.
func (relay *Relay) HandleTCP(request *netstack.TCPRequest) {
	id := flowID{protocolTCP, request.Source, request.Destination}
	rules := relay.rules.Load()
	action := relay.getAction(*rules, id)
	if action == policy.ActionRefuse || action == policy.ActionDrop {
		return
	}
	opened, err := relay.openFlow(id, action, rules)
	if err != nil {
		return
	}
	defer relay.closeFlow(opened)
	if action == policy.ActionResolve {
		if app, err := request.Accept(); err == nil {
			relay.config.Resolver.ServeTCP(opened.ctx, app)
		}
		return
	}
	upstream, err := relay.attachUpstream(opened)
	if err != nil {
		return
	}
	connection := &tcpFlow{flow: opened, relay: relay, upstream: upstream}
	defer connection.close()
	if connection.connect(request) == nil {
		connection.copyBothDirections()
	}
}

// connect establishes both ends. In the tunnel the app's handshake comes first,
// so that its request travels with the protocol's header. Otherwise it comes
// last, so that the app sees a refusal and can try its next address.
func (connection *tcpFlow) connect(request *netstack.TCPRequest) (err error) {
	isProxied := connection.action == policy.ActionProxy
	if isProxied && connection.upstream.isFamilyProven(request.Destination.Addr()) {
		if connection.app, err = request.Accept(); err != nil {
			return err
		}
		return connection.dialStream()
	}
	if err = connection.dialStream(); err != nil {
		return err
	}
	var greeting []byte
	if isProxied {
		if greeting, err = waitForRefusal(connection.stream); err != nil {
			return err
		}
	}
	if connection.app, err = request.Accept(); err == nil && len(greeting) > 0 {
		_, err = connection.Write(greeting)
	}
	return err
}

func (connection *tcpFlow) dialStream() error {
	ctx, cancel := context.WithTimeout(connection.ctx, dialTimeout)
	defer cancel()
	stream, err := connection.upstream.DialTCP(ctx, connection.id.destination.String())
	if err == nil {
		connection.stream = stream
	}
	return err
}

// waitForRefusal fails when the server closes stream, which is how the proxy
// protocols report an unreachable destination. It returns any data that it read.
func waitForRefusal(stream outbound.Stream) ([]byte, error) {
	if err := stream.SetReadDeadline(time.Now().Add(refusalTimeout)); err != nil {
		return nil, err
	}
	greeting := make([]byte, maxGreetingSize)
	size, err := stream.Read(greeting)
	if size == 0 && err != nil && !errors.Is(err, os.ErrDeadlineExceeded) {
		return nil, err
	}
	return greeting[:size], stream.SetReadDeadline(time.Time{})
}
