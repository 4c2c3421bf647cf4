// Package tunnel is the state machine that keeps one verified connection to the
// user's server. state.go lists its states and events.
package tunnel

import (
	"context"
	"reflect"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/strategy"
	"homeport/core/internal/underlay"
)

// Config holds the dependencies of a Tunnel.
type Config struct {
	Clock        clockwork.Clock
	Searcher     *strategy.Searcher
	NewProxy     func(server contract.Server, dialer *underlay.ServerDialer) (outbound.Proxy, error)
	DetectFreeze func(ctx context.Context, proxy outbound.Outbound, path *dns.Path, reopen func() (outbound.Outbound, error)) bool
	// OnStatusChange runs on its own goroutine when TakeStatusChanges has a result.
	OnStatusChange func()
	// OnConnectionChange runs under the lock when new flows move to another
	// connection, or to none with a nil origin.
	OnConnectionChange func(origin *dns.Origin)
}

// Status is what the user sees of a Tunnel.
type Status struct {
	State   contract.State
	Failure *contract.Failure
	// ActiveServer is the selected server, or the winner of a race. It is unset
	// during the first race of Automatic.
	ActiveServer   contract.Server
	FailedServerID string
	// HasGroupFailed means that Automatic found no server. ActiveServer is then the one of Failure.
	HasGroupFailed bool
	SSHBanner      string
	IsSearching    bool
	Workaround     *contract.Workaround
}

// Tunnel starts in StateDisconnected. It is safe for concurrent use.
type Tunnel struct {
	config Config
	// verified is set exactly in connectedState, so that its flows take no lock.
	verified atomic.Pointer[connection]

	mutex         sync.Mutex
	state         state
	profile       contract.TunnelProfile
	network       contract.Network
	status        Status
	statusChanges []Status
	// activeConnection takes the new flows. connectionChanged is closed when it or the state changes.
	activeConnection  *connection
	connectionChanged chan struct{}
	// draining connections take no new flows, and stay open until theirs have ended.
	draining        []*connection
	hasConnected    bool
	lastAttemptTime time.Time
	lastRaceTime    time.Time
	failover        race
	freeze          freezeCheck
	// lastLongRaceTime is the start of the last race of more than shortRaceSize servers.
	lastLongRaceTime time.Time
	// longRaceInterval grows with each result of that race.
	longRaceInterval time.Duration
	// lastVerifiedServerID is the server that was last connected without a limitation.
	lastVerifiedServerID string
	// rejectedServers failed in a way that only the user can fix, so no race repeats them.
	rejectedServers map[contract.Server]bool
}

// New returns a Tunnel that waits for ApplyProfile.
func New(config Config, network contract.Network) *Tunnel {
	return &Tunnel{
		config:            config,
		network:           network,
		state:             disconnectedState{},
		status:            Status{State: contract.StateDisconnected},
		connectionChanged: make(chan struct{}),
		rejectedServers:   map[contract.Server]bool{},
	}
}

// TakeStatusChanges returns each status since its last call, oldest first.
func (t *Tunnel) TakeStatusChanges() (changes []Status) {
	t.runLocked(func() { changes, t.statusChanges = t.statusChanges, nil })
	return changes
}

// ApplyProfile starts the tunnel, or applies what changed in profile.
func (t *Tunnel) ApplyProfile(profile contract.TunnelProfile) {
	t.runLocked(func() {
		previous, previousResolvers := t.profile, t.getResolvers()
		hasServer := t.selectActiveServer(&profile)
		t.profile = profile
		isActiveServer := t.hasChosenServer() && isSameServer(profile.Server, t.status.ActiveServer)
		// After a failover, the app may still name the previous server.
		isPreviousSelection := !previous.IsAutomatic && isSameServer(profile.Server, previous.Server)
		if !hasServer {
			t.restartAutomatic()
			return
		}
		if t.status.State == contract.StateDisconnected || (!isActiveServer && !isPreviousSelection) {
			t.status = Status{ActiveServer: profile.Server}
			t.restart()
			return
		}
		if isActiveServer {
			t.status.ActiveServer = profile.Server
		}
		t.cancelDisabledFailover()
		t.handleEvent(profileApplied{
			hasResolversChanged:     !reflect.DeepEqual(t.getResolvers(), previousResolvers),
			hasStrategyChanged:      profile.Strategy != previous.Strategy,
			hasAutoReconnectChanged: profile.AutoReconnect != previous.AutoReconnect,
		})
	})
}

// RefreshProfile adopts a background change of the active server and its group.
// A working connection keeps its fields until the next reconnect.
func (t *Tunnel) RefreshProfile(profile contract.TunnelProfile) {
	t.runLocked(func() {
		previous, previousServer := t.profile, t.status.ActiveServer
		// Automatic also adopts a group that lacks the active server.
		if t.selectActiveServer(&profile) || !previous.IsAutomatic {
			if t.status.State == contract.StateDisconnected || profile.Server.ID != previousServer.ID {
				return
			}
			t.status.ActiveServer = profile.Server
		}
		t.profile.Server, t.profile.FailoverServers = profile.Server, profile.FailoverServers
		t.cancelDisabledFailover()
		if !isSameServer(t.status.ActiveServer, previousServer) {
			t.handleEvent(serverRefreshed{})
		}
		t.reportGroupChange(previous)
	})
}

// SetNetwork records the underlying network.
func (t *Tunnel) SetNetwork(network contract.Network) {
	t.runLocked(func() {
		previous := t.network
		t.network = network
		t.handleEvent(networkChanged{previous})
	})
}

// Retry dials again after a failure, and resets the backoff.
func (t *Tunnel) Retry() {
	t.runLocked(func() {
		clear(t.rejectedServers)
		t.handleEvent(retryRequested{})
	})
}

// Stop closes every connection. ApplyProfile can start the tunnel again.
func (t *Tunnel) Stop() {
	t.runLocked(func() {
		t.status = Status{}
		t.resetState(disconnectedState{}, contract.StateDisconnected, nil)
	})
}

// runLocked runs task under the lock and queues the status that results. A panic
// blocks traffic, because the end of the process would close the TUN.
func (t *Tunnel) runLocked(task func()) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	previous := t.status
	if panics.Catch(func() error { task(); return nil }) != nil {
		t.resetState(errorState{}, contract.StateError, &contract.Failure{Code: contract.FailureInternalError})
	}
	t.updateSearchStatus()
	if !reflect.DeepEqual(t.status, previous) {
		t.statusChanges = append(t.statusChanges, t.status)
		go t.config.OnStatusChange()
	}
}

// runIfActive is runLocked for the result of background work, which is dropped once ctx has ended.
func (t *Tunnel) runIfActive(ctx context.Context, task func()) {
	t.runLocked(func() {
		if ctx.Err() == nil {
			task()
		}
	})
}

// sendEvent is handleEvent for a caller that does not hold the lock.
func (t *Tunnel) sendEvent(event event) {
	t.runLocked(func() { t.handleEvent(event) })
}

func (t *Tunnel) handleEvent(event event) {
	t.state.handleEvent(t, event)
}

func (t *Tunnel) getResolvers() []contract.Resolver {
	return t.status.ActiveServer.GetResolvers(t.profile.Resolvers)
}
