package relay

import (
	"context"
	"time"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

// serverCloseDelay is how long a server keeps a connection that the client has closed.
const serverCloseDelay = 2 * time.Second

// HandleTCP relays one connection until it ends.
func (relay *Relay) HandleTCP(request *netstack.TCPRequest) {
	rules := relay.rules.Load()
	id := relay.newFlowID(protocolTCP, request.Source, request.Destination)
	id.hostname = (*rules).IdentifyHost(relay.ctx, id.destination, "")
	switch {
	case (*rules).IsResolverAddress(id.destination):
		relay.serveLookups(request, id, rules)
	case (*rules).DependsOnHostname(id.destination) && relay.canAcceptEarly(id, *rules):
		relay.relayInspectedTCP(request, id, rules)
	default:
		relay.runTCPFlow(relay.ctx, id, rules, func(connection *tcpFlow) error { return connection.connect(request) })
	}
}

func (relay *Relay) serveLookups(request *netstack.TCPRequest, id flowID, rules *policy.Policy) {
	if id.getAction(*rules) != policy.ActionResolve {
		return
	}
	opened, err := relay.openFlow(relay.ctx, id, policy.ActionResolve, rules)
	if err != nil {
		return
	}
	defer relay.closeFlow(opened)
	if app, err := request.Accept(); err == nil {
		relay.config.Resolver.ServeTCP(opened.ctx, app)
	}
}

// runTCPFlow opens the flow that rules give id, lets connect establish its ends, and
// relays it until it ends.
func (relay *Relay) runTCPFlow(ctx context.Context, id flowID, rules *policy.Policy, connect func(*tcpFlow) error) (hasConnected bool) {
	action := id.getAction(*rules)
	if action != policy.ActionProxy && action != policy.ActionDirect {
		return false
	}
	opened, err := relay.openFlow(ctx, id, action, rules)
	if err != nil {
		return false
	}
	defer relay.closeFlow(opened)
	upstream, err := relay.attachUpstream(opened)
	if err != nil {
		return false
	}
	connection := &tcpFlow{flow: opened, relay: relay, upstream: upstream}
	defer connection.close()
	// The stack that the handshakes grow ends with their goroutine, instead of with the flow.
	result := make(chan error)
	go func() { result <- panics.Catch(func() error { return connect(connection) }) }()
	if <-result != nil {
		return false
	}
	connection.copyBothDirections()
	return true
}

// connect establishes both ends. In the tunnel the app's handshake comes first,
// so that its request travels with the protocol's header. Otherwise it comes
// last, so that the app sees a refusal and can try its next address.
func (connection *tcpFlow) connect(request *netstack.TCPRequest) (err error) {
	if connection.action == policy.ActionProxy {
		if connection.app, err = request.Accept(); err != nil {
			return err
		}
		return connection.dialStream()
	}
	if err = connection.dialStream(); err != nil {
		return err
	}
	connection.app, err = request.Accept()
	return err
}

func (connection *tcpFlow) dialStream() error {
	ctx, cancel := context.WithTimeout(connection.ctx, dialTimeout)
	defer cancel()
	if connection.app != nil {
		ctx = withReplayLimit(ctx, connection.app)
	}
	address := connection.id.destination.String()
	stream, err := connection.upstream.DialTCP(ctx, address)
	// Idle UDP flows may hold all connections that the server allows.
	if outbound.IsRefusedByServer(err) && connection.relay.evictIdleAssociations() {
		select {
		case <-connection.relay.config.Clock.After(serverCloseDelay):
			stream, err = connection.upstream.DialTCP(ctx, address)
		case <-ctx.Done():
		}
	}
	if err == nil {
		connection.stream = stream
	}
	return err
}
