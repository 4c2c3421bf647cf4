package relay

import (
	"context"
	"errors"
	"io"
	"os"
	"time"

	"homeport/core/internal/netstack"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

const (
	httpPort  = 80
	httpsPort = 443

	maxInitialDataSize = 2048
)

// canAcceptEarly reports whether the app's handshake may complete before the route is
// known. It may not when the server lacks the address family, since the app must then try the other.
func (relay *Relay) canAcceptEarly(id flowID, rules policy.Policy) bool {
	if id.getAction(rules) != policy.ActionProxy {
		return true
	}
	// With an ended context, GetProxy returns a connected upstream or fails at once.
	ctx, cancel := context.WithCancel(relay.ctx)
	cancel()
	upstream, err := relay.config.GetProxy(ctx)
	return err != nil || !errors.Is(upstream.admitFlow(upstream.ctx, id), errFlowRefused)
}

// relayInspectedTCP relays a connection whose SNI or Host can change its route. A
// destination may send the first byte, so only the web ports wait for the app. Other
// flows start on a provisional route, which gets no data before the inspection ends.
func (relay *Relay) relayInspectedTCP(request *netstack.TCPRequest, id flowID, rules *policy.Policy) {
	app, err := request.Accept()
	if err != nil {
		return
	}
	ctx, cancel := context.WithCancel(relay.ctx)
	defer cancel()
	current := relay.startInspection(ctx, app, id, rules)
	isWebPort := id.destination.Port() == httpPort || id.destination.Port() == httpsPort
	isFinal := isWebPort && current.waitForResult(requestTimeout)
	if !isFinal {
		if relay.runTCPFlow(current.provisionalContext, id, rules, current.connectProvisional) {
			return
		}
		isFinal = current.waitForResult(requestTimeout) && current.hasChangedAction
	}
	if !isFinal || !relay.runTCPFlow(ctx, current.id, rules, current.connectFinal) {
		app.Reset()
		app.Close()
	}
}

func (current *inspection) connectFinal(connection *tcpFlow) error {
	connection.app = current.app
	return connection.dialStream()
}

// connectProvisional dials, and waits until either end sends. It gives the app to
// connection only if the route stands.
func (current *inspection) connectProvisional(connection *tcpFlow) error {
	if err := connection.dialStream(); err != nil {
		return err
	}
	initialData, err := current.readUntilInspected(connection)
	if err != nil {
		return err
	}
	if current.finish(); connection.ctx.Err() != nil {
		return errFlowRefused
	}
	if connection.app = current.app; len(initialData) > 0 {
		_, err = connection.writeToApp(initialData)
	}
	return err
}

// readUntilInspected returns the destination's first data, or none when the app sent first.
func (current *inspection) readUntilInspected(connection *tcpFlow) ([]byte, error) {
	ctx, cancel := context.WithCancel(connection.ctx)
	isInterrupted := make(chan struct{})
	go panics.Run(func() {
		defer close(isInterrupted)
		select {
		case <-current.done:
		case <-ctx.Done():
		}
		_ = connection.stream.SetReadDeadline(time.Now())
	})
	initialData := make([]byte, maxInitialDataSize)
	size, err := connection.stream.Read(initialData)
	cancel()
	<-isInterrupted
	if size == 0 && err != nil && !errors.Is(err, os.ErrDeadlineExceeded) && !errors.Is(err, io.EOF) {
		return nil, err
	}
	return initialData[:size], connection.stream.SetReadDeadline(time.Time{})
}
