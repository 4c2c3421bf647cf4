// Package tunnel is the state machine that keeps one verified connection to the
// user's server: attempts, backoff, health checks and failover.
package tunnel

import (
	"context"
	"reflect"
	"slices"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
)

// Config holds the dependencies of a Tunnel.
type Config struct {
	Clock clockwork.Clock
	// Synchronize runs update under the lock that guards the Tunnel. The owner
	// reads GetStatus after each update.
	Synchronize  func(update func())
	NewProxy     func(server contract.Server) (outbound.Proxy, error)
	Verify       func(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver) error
	DetectFreeze func(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver, reopen func() (outbound.Outbound, error)) bool
}

// Status is what the user sees of a Tunnel.
type Status struct {
	State   contract.State
	Failure *contract.Failure
	// ActiveServer is the selected server, or the one that failover moved to.
	ActiveServer   contract.Server
	FailedServerID string
	SSHBanner      string
}

// Tunnel starts in StateDisconnected. The methods in flows.go are safe for
// concurrent use, and all others require the lock of Config.Synchronize.
type Tunnel struct {
	config    Config
	profile   contract.TunnelProfile
	network   contract.Network
	status    Status
	forwarder dns.Forwarder

	// verified is set exactly in StateConnected.
	verified atomic.Pointer[connection]
	// attempts are the unverified connections to the active server, oldest first.
	attempts []*connection
	// draining connections take no new flows, and stay open while theirs make progress.
	draining []*connection
	// activeConnection takes the new flows. connectionChanged is closed when it or the state changes.
	activeConnection  *connection
	connectionChanged chan struct{}

	hasConnected        bool
	isFailureTerminal   bool
	isFailureAfterLogin bool
	// failureCount counts the failures that advance the backoff.
	failureCount    int
	lastAttemptTime time.Time
	retryTimer      timer
	demandTimer     timer
	failover        failover
	freeze          freezeCheck
}

// New returns a Tunnel that waits for ApplyProfile.
func New(config Config, network contract.Network) *Tunnel {
	return &Tunnel{
		config:            config,
		network:           network,
		status:            Status{State: contract.StateDisconnected},
		connectionChanged: make(chan struct{}),
	}
}

// GetStatus returns the current status.
func (t *Tunnel) GetStatus() Status {
	return t.status
}

// ApplyProfile starts the tunnel, or applies what changed in profile.
func (t *Tunnel) ApplyProfile(profile contract.TunnelProfile) {
	previous := t.profile
	t.profile = profile
	t.cancelDisabledFailover()
	isActiveServer := isSameServer(profile.Server, t.status.ActiveServer)
	if isActiveServer {
		t.status.ActiveServer = profile.Server
	}
	switch {
	case t.status.State == contract.StateDisconnected, !isActiveServer && !isSameServer(profile.Server, previous.Server):
		t.status = Status{ActiveServer: profile.Server}
		t.restart()
	case t.isFailureTerminal:
	case !reflect.DeepEqual(profile.Resolvers, previous.Resolvers), t.isConnectionOutdated():
		t.restart()
	case t.hasFailed() && profile.AutoReconnect && !previous.AutoReconnect:
		t.restart()
	case t.hasFailed() && !profile.AutoReconnect && previous.AutoReconnect:
		t.closeConnections()
		t.updateFailureState()
	}
}

// RefreshProfile adopts a background change of the active server and its group.
// A working connection keeps its fields until the next reconnect.
func (t *Tunnel) RefreshProfile(profile contract.TunnelProfile) {
	if t.status.State == contract.StateDisconnected || profile.Server.ID != t.status.ActiveServer.ID {
		return
	}
	hasChanged := !isSameServer(profile.Server, t.status.ActiveServer)
	t.status.ActiveServer, t.profile.Server, t.profile.FailoverServers = profile.Server, profile.Server, profile.FailoverServers
	t.cancelDisabledFailover()
	if hasChanged && t.status.State != contract.StateConnected {
		t.restart()
	}
}

// SetNetwork reconnects at once when the network changes, or when it gains
// internet access after a failure.
func (t *Tunnel) SetNetwork(network contract.Network) {
	previous := t.network
	t.network = network
	isWaitingForUser := t.status.State == contract.StateError && (t.isFailureTerminal || !t.profile.AutoReconnect)
	if t.status.State == contract.StateDisconnected || isWaitingForUser {
		return
	}
	hasGainedAccess := (network.IsValidated && !previous.IsValidated) || (previous.IsCaptivePortal && !network.IsCaptivePortal)
	switch {
	case network.ID != previous.ID, t.hasFailed() && hasGainedAccess:
		t.restart()
	case t.hasFailed():
		t.status.Failure = t.applyNetworkCause(t.status.Failure)
	}
}

// Retry dials again after a failure, and resets the backoff.
func (t *Tunnel) Retry() {
	if t.status.Failure != nil {
		t.failover.rejectedServers = nil
		t.restart()
	}
}

// Stop closes every connection. ApplyProfile can start the tunnel again.
func (t *Tunnel) Stop() {
	t.closeConnections()
	t.status = Status{}
	t.setState(contract.StateDisconnected)
	t.forwarder.Close()
}

func (t *Tunnel) restart() {
	t.closeConnections()
	t.status.Failure, t.isFailureTerminal, t.failureCount = nil, false, 0
	if t.hasConnected {
		t.setState(contract.StateReconnecting)
	} else {
		t.setState(contract.StateConnecting)
	}
	if t.network.ID == "" {
		t.status.Failure = &contract.Failure{Code: contract.FailureNoNetwork, Stage: contract.StageNetwork}
		t.updateFailureState()
		return
	}
	t.startAttempt().advancesBackoff = true
}

// closeConnections also cancels everything that is scheduled.
func (t *Tunnel) closeConnections() {
	t.retryTimer.stop()
	t.demandTimer.stop()
	t.cancelFailover()
	t.resetFreezeCheck()
	connections := slices.Concat(t.attempts, t.draining)
	if verified := t.verified.Swap(nil); verified != nil {
		connections = append(connections, verified)
	}
	t.attempts, t.draining, t.activeConnection = nil, nil, nil
	t.resetForwarder()
	for _, open := range connections {
		open.close()
	}
}

func (t *Tunnel) setState(state contract.State) {
	t.status.State = state
	t.updateActiveConnection()
}

func (t *Tunnel) hasFailed() bool {
	return t.status.Failure != nil && t.status.State != contract.StateConnected
}

func (t *Tunnel) isConnectionOutdated() bool {
	verified := t.verified.Load()
	return verified != nil && !isSameServer(verified.server, t.status.ActiveServer)
}

// isSameServer ignores the fields that do not affect a connection.
func isSameServer(first, second contract.Server) bool {
	first.Name, first.SubscriptionID = second.Name, second.SubscriptionID
	first.CreatedAt, first.ExpiresAt = second.CreatedAt, second.ExpiresAt
	return first == second
}

// updateActiveConnection gives new flows to the verified connection or the newest attempt.
func (t *Tunnel) updateActiveConnection() {
	active := t.verified.Load()
	if last := len(t.attempts) - 1; active == nil && last >= 0 && t.attempts[last].upstream != nil {
		active = t.attempts[last]
	}
	if active != t.activeConnection {
		t.activeConnection = active
		t.resetForwarder()
	}
	close(t.connectionChanged)
	t.connectionChanged = make(chan struct{})
}

// resetForwarder moves the pending lookups to the next activeConnection.
func (t *Tunnel) resetForwarder() {
	t.forwarder.UseTunnel(t, t.profile.Resolvers)
}
