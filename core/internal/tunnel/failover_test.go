package tunnel

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

// loseFirstServer runs the 10 seconds within which failover must restore traffic.
func (f *fixture) loseFirstServer(second, third behavior) {
	f.profile.FailoverServers = []contract.Server{{ID: "second"}, {ID: "third"}}
	f.startWith(working)
	f.setBehavior("first", silent)
	f.setBehavior("second", second)
	f.setBehavior("third", third)
	f.openFlowsFor(10 * time.Second)
}

func TestFailoverMovesToTheBestWorkingServer(t *testing.T) {
	cases := map[string]struct {
		second     behavior
		expectedID string
	}{
		"best one answers later": {behavior{delay: 300 * time.Millisecond}, "second"},
		"best one is silent":     {silent, "third"},
		"best one refuses":       {refusing, "third"},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.loseFirstServer(test.second, working)

				expected := Status{State: contract.StateConnected, ActiveServer: contract.Server{ID: test.expectedID}, FailedServerID: "first"}
				assert.Equal(t, expected, f.status)
			})
		})
	}
}

func TestFailoverWorksWithoutAutoReconnect(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.profile.AutoReconnect = false

		f.loseFirstServer(working, working)

		assert.Equal(t, reconnectStates, f.states)
	})
}

func TestProfileAfterFailoverDoesNotReconnect(t *testing.T) {
	for _, selectedID := range []string{"first", "second"} {
		t.Run(selectedID, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.loseFirstServer(working, working)
				expected := f.status

				f.profile.Server.ID = selectedID
				f.applyProfile()

				assert.Equal(t, reconnectStates, f.states)
				assert.Equal(t, expected, f.status)
			})
		})
	}
}

func TestFailoverDoesNotRepeatARejectedLogin(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.loseFirstServer(rejecting, refusing)

		f.setNetwork(cellular)
		f.advanceClock(3 * time.Minute)

		f.requireStatus(contract.StateError, contract.FailureTimeout)
		assert.Len(t, slices.DeleteFunc(f.proxies, func(proxy *fakeProxy) bool { return proxy.server.ID != "second" }), 1)
	})
}

func TestActiveServerIsKeptWhenItReturnsWithTheCandidates(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.loseFirstServer(behavior{delay: 5 * time.Second}, silent)

		f.setBehavior("first", working)
		f.advanceClock(5 * time.Second)

		assert.Equal(t, Status{State: contract.StateConnected, ActiveServer: f.profile.Server}, f.status)
	})
}

func TestTurningFailoverOffCancelsItsCandidates(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.loseFirstServer(behavior{delay: 5 * time.Second}, silent)

		f.profile.FailoverServers = nil
		f.applyProfile()
		f.advanceClock(10 * time.Second)

		assert.Equal(t, "first", f.status.ActiveServer.ID)
	})
}

func TestExhaustedFailoverLetsTheSearchFinishWithoutAutoReconnect(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.profile.AutoReconnect, f.profile.Server.Host, f.profile.FailoverServers = false, resolvableHost, []contract.Server{{ID: "second"}}
		f.setBehavior("second", refusing)
		// The first candidate stalls for long enough to start a second one.
		f.startWith(behavior{failure: refusing.failure, delay: 2 * time.Second})
		f.setBehavior("first", behavior{delay: 3 * time.Second})

		f.advanceClock(5 * time.Second)

		f.requireConnectedTo("first")
	})
}

func TestFailoverLeavesAServerThatReconnectsWithoutItsInternetAccess(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.profile.FailoverServers = []contract.Server{{ID: "second"}}
		f.startWith(working)
		f.setBehavior("first", withoutInternet)

		f.setNetwork(cellular)
		f.advanceClock(10 * time.Second)

		f.requireConnectedTo("second")
	})
}

func TestShortResolverOutageCausesNoFailover(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.profile.FailoverServers = []contract.Server{{ID: "second"}}
		f.startWith(working)
		f.setBehavior("first", withoutDNS)
		f.openFlowsFor(12 * time.Second)

		f.setBehavior("first", working)
		f.advanceClock(time.Minute)

		f.requireConnectedTo("first")
	})
}

func TestFlowOutlivesAFailoverForTheTunnelDNS(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.profile.FailoverServers = []contract.Server{{ID: "second"}}
		f.startWith(working)
		f.setBehavior("first", withoutDNS)

		f.openFlow()
		f.advanceClock(time.Minute)

		f.requireConnectedTo("second")
		assert.False(t, f.proxies[0].isClosed.Load())
	})
}

func TestLateSuccessOfTheFirstCandidateKeepsTheWinnerOfItsSearch(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		slow := behavior{delay: 1200 * time.Millisecond, unreachable: withoutInternet.unreachable}
		f.profile.FailoverServers = []contract.Server{{ID: "second", Host: resolvableHost}}
		f.setBehavior("second", slow)
		f.startWith(refusing)
		f.proxies[1].fixedBehavior.Store(&slow)
		f.setBehavior("second", working)

		f.advanceClock(2200 * time.Millisecond)

		f.requireConnectedTo("second")
		assert.False(t, f.proxies[2].isClosed.Load())
	})
}
