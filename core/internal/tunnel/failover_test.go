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
				assert.Equal(t, expected, f.tunnel.GetStatus())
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
				expected := f.tunnel.GetStatus()

				f.profile.Server.ID = selectedID
				f.applyProfile()

				assert.Equal(t, reconnectStates, f.states)
				assert.Equal(t, expected, f.tunnel.GetStatus())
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

		assert.Equal(t, Status{State: contract.StateConnected, ActiveServer: f.profile.Server}, f.tunnel.GetStatus())
	})
}

func TestTurningFailoverOffCancelsItsCandidates(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.loseFirstServer(behavior{delay: 5 * time.Second}, silent)

		f.profile.FailoverServers = nil
		f.applyProfile()
		f.advanceClock(10 * time.Second)

		assert.Equal(t, "first", f.tunnel.GetStatus().ActiveServer.ID)
	})
}
