package relay

import (
	"context"
	"time"

	"homeport/core/internal/hostname"
	"homeport/core/internal/netstack"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

const (
	// requestTimeout bounds the wait for the first bytes of a web request, and then
	// for the rest of its ClientHello or header.
	requestTimeout = 300 * time.Millisecond
	// maxInspectedSize holds the largest TLS record.
	maxInspectedSize = 17 << 10
)

// inspection reads the SNI or Host of one TCP connection, and consumes no data.
type inspection struct {
	relay *Relay
	rules *policy.Policy
	app   *netstack.TCPConn
	// provisionalContext ends when the name selects another action than the flow had without it.
	provisionalContext context.Context
	stopWaiting        context.CancelFunc
	// done is closed once id and hasChangedAction are final.
	done             chan struct{}
	id               flowID
	hasChangedAction bool
}

// startInspection waits in the background for the app's first bytes. ctx must end with the flow.
func (relay *Relay) startInspection(ctx context.Context, app *netstack.TCPConn, id flowID, rules *policy.Policy) *inspection {
	current := &inspection{relay: relay, rules: rules, app: app, id: id, done: make(chan struct{})}
	provisionalContext, cancelProvisional := context.WithCancel(ctx)
	waitContext, stopWaiting := context.WithCancel(ctx)
	current.provisionalContext, current.stopWaiting = provisionalContext, stopWaiting
	go panics.Run(func() {
		defer close(current.done)
		app.WaitReadable(waitContext)
		if current.identifyHost(ctx); current.hasChangedAction {
			cancelProvisional()
		}
	})
	return current
}

// waitForResult returns at once when the app has sent nothing within timeout. The
// inspection then continues.
func (current *inspection) waitForResult(timeout time.Duration) (isDone bool) {
	timer := current.relay.config.Clock.NewTimer(timeout)
	defer timer.Stop()
	select {
	case <-current.done:
	case <-timer.Chan():
		if current.app.Peek(make([]byte, 1)) == 0 {
			return false
		}
		<-current.done
	}
	return true
}

// finish inspects what the app has sent so far, and ignores what it sends later.
func (current *inspection) finish() {
	current.stopWaiting()
	<-current.done
}

func (current *inspection) identifyHost(ctx context.Context) {
	claimedName := current.readClaimedName(ctx)
	if claimedName == "" || claimedName == current.id.hostname {
		return
	}
	rules := *current.rules
	provisionalAction := current.id.getAction(rules)
	current.id.hostname = rules.IdentifyHost(ctx, current.id.destination, claimedName)
	current.hasChangedAction = current.id.getAction(rules) != provisionalAction
}

func (current *inspection) readClaimedName(ctx context.Context) (name string) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	defer current.relay.config.Clock.AfterFunc(requestTimeout, cancel).Stop()
	buffer := uploadBuffers.Get().(*[uploadBufferSize]byte)
	defer uploadBuffers.Put(buffer)
	current.app.PeekUntil(ctx, buffer[:maxInspectedSize], func(data []byte) bool {
		var needsMoreData bool
		name, needsMoreData = hostname.SniffStream(data)
		return len(data) == 0 || !needsMoreData
	})
	return name
}
