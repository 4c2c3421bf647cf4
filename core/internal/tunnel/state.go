package tunnel

import (
	"homeport/core/internal/contract"
	"homeport/core/internal/strategy"
)

// state is disconnectedState, offlineState, *racingState, *connectingState,
// *connectedState or errorState. Its methods run under the lock of the Tunnel.
type state interface {
	// handleEvent ignores every event that it does not list.
	handleEvent(t *Tunnel, event event)
	// exit stops the timers of the state and closes the connections that it still owns.
	exit()
}

// event is one of the types below.
type event any

type (
	// profileApplied means that the user changed the profile, but not the selected server.
	profileApplied struct{ hasResolversChanged, hasStrategyChanged, hasAutoReconnectChanged bool }
	// serverRefreshed means that a background refresh changed the active server.
	serverRefreshed struct{}
	// groupRefreshed means that a background refresh added, changed or removed a server of the group.
	groupRefreshed struct{ hasNewServer bool }
	networkChanged struct{ previous contract.Network }
	retryRequested struct{}
	backoffElapsed struct{}
	// trafficObserved means that an app used the tunnel while it had no fully working connection.
	trafficObserved struct{}
	lookupAnswered  struct{}
	// responseTimedOut means that the flows of connection sent data and received none.
	responseTimedOut struct{ connection *connection }
	// verificationEnded follows an update of connection.result, whose failure it repeats.
	verificationEnded struct {
		connection *connection
		failure    *contract.Failure
	}
	// searchAdvanced means that the first candidate of connection has stalled, or ended with failure.
	searchAdvanced struct {
		connection *connection
		failure    *contract.Failure
	}
	// loginStarted means that connection is about to send its credential to an SSH server.
	loginStarted struct{ connection *connection }
	// handshakeStalled means that a candidate whose handshakes worked cannot open new connections.
	handshakeStalled struct{ candidate strategy.Candidate }
	// failoverExhausted means that no failover candidate is left.
	failoverExhausted struct{}
)

// disconnectedState lasts until ApplyProfile.
type disconnectedState struct{}

func (disconnectedState) handleEvent(*Tunnel, event) {}
func (disconnectedState) exit()                      {}

// offlineState waits for a network and spends no retry.
type offlineState struct{}

func (offlineState) handleEvent(t *Tunnel, event event) {
	switch event.(type) {
	case networkChanged, profileApplied:
		t.restart()
	}
}

func (offlineState) exit() {}

// errorState dials nothing until the user acts, because the failure is terminal
// or auto-reconnect is off.
type errorState struct{ isTerminal bool }

func (s errorState) handleEvent(t *Tunnel, event event) {
	switch event := event.(type) {
	case retryRequested, serverRefreshed:
		t.restart()
	case groupRefreshed:
		if event.hasNewServer && t.status.HasGroupFailed {
			t.restart()
		}
	case networkChanged:
		if t.status.Failure.Stage == contract.StageNetwork {
			t.status.Failure = t.getNetworkFailure()
		}
	case profileApplied:
		if !s.isTerminal && (event.hasResolversChanged || event.hasStrategyChanged || t.profile.AutoReconnect) {
			t.restart()
		}
	}
}

func (errorState) exit() {}

// enterState moves the flows to active before the previous state closes its connections.
func (t *Tunnel) enterState(next state, active *connection) {
	previous := t.state
	t.state = next
	t.setActiveConnection(active)
	previous.exit()
}

// resetState is enterState that also ends everything that outlives a state,
// except for the flows that can roam.
func (t *Tunnel) resetState(next state, reported contract.State, failure *contract.Failure) {
	t.status.State, t.status.Failure = reported, failure
	roaming := t.takeRoamingConnections()
	t.enterState(next, nil)
	t.failover.cancel()
	t.resetFreezeCheck()
	closeConnections(t.draining)
	t.draining = nil
	for _, kept := range roaming {
		t.drainConnection(kept)
	}
}

// restart closes every connection, resets the backoff and dials the active server,
// or races the group while Automatic has chosen none.
func (t *Tunnel) restart() {
	switch {
	case t.network.ID != "" && t.profile.IsAutomatic && !t.hasChosenServer():
		racing := &racingState{}
		t.status = Status{}
		t.resetState(racing, t.getPendingState(), nil)
		racing.startRace(t, t.listRaceServers())
	case t.network.ID != "":
		connecting := &connectingState{}
		t.resetState(connecting, t.getPendingState(), nil)
		connecting.startAttempt(t).advancesBackoff = true
		connecting.startOverdueTimer(t, overdueDelay)
	case t.profile.AutoReconnect:
		t.resetState(offlineState{}, t.getPendingState(), t.getNetworkFailure())
	default:
		t.resetState(errorState{}, contract.StateError, t.getNetworkFailure())
	}
}

// restartAutomatic makes Automatic choose again.
func (t *Tunnel) restartAutomatic() {
	t.status = Status{}
	t.restart()
}

// getNetworkFailure returns the current form of a failure that the network caused.
func (t *Tunnel) getNetworkFailure() *contract.Failure {
	if t.network.ID == "" {
		return &contract.Failure{Code: contract.FailureNoNetwork, Stage: contract.StageNetwork}
	}
	return t.applyNetworkCause(&contract.Failure{Code: contract.FailureNetworkRestored, Stage: contract.StageNetwork})
}

// getPendingState returns the reported state of a tunnel that will dial by itself.
func (t *Tunnel) getPendingState() contract.State {
	if t.hasConnected {
		return contract.StateReconnecting
	}
	return contract.StateConnecting
}
