package tunnel

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

func (f *fixture) respondFor(duration time.Duration, respond func()) {
	for range duration / time.Second {
		respond()
		f.advanceClock(time.Second)
	}
}

func TestIdleTunnelSendsNoProbe(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.openFlow()()

		f.advanceClock(5 * time.Minute)

		assert.EqualValues(t, 1, f.verifyCount.Load())
	})
}

func TestSilentServerIsDetectedWithinEightSeconds(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", silent)

		f.openFlow()
		f.advanceClock(8 * time.Second)

		f.requireStatus(contract.StateReconnecting, contract.FailureConnectionLost)
	})
}

func TestDropWithoutAutoReconnectEndsInError(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.profile.AutoReconnect = false
		f.startWith(working)
		f.setBehavior("first", silent)

		f.openFlowsFor(time.Minute)

		assert.Equal(t, []contract.State{contract.StateError}, f.states)
		assert.True(t, f.proxies[0].isClosed.Load())
	})
}

func TestDeadDestinationIsNoDrop(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)

		f.openFlowsFor(time.Minute)

		assert.Empty(t, f.states)
	})
}

func TestSlowProbeOnASaturatedLinkIsNoDrop(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", behavior{delay: 15 * time.Second, roundTripTime: 2 * time.Second})

		f.openFlowsFor(time.Minute)

		assert.Empty(t, f.states)
	})
}

func TestOneLostProbeIsNoDrop(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", silent)
		f.openFlow()
		f.advanceClock(3 * time.Second)

		f.setBehavior("first", working)
		f.advanceClock(time.Minute)

		assert.Empty(t, f.states)
	})
}

func TestProbeTimeoutIsNoDropWhileAFlowMakesProgress(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", silent)
		respond := f.openFlow()
		f.advanceClock(3 * time.Second)

		f.respondFor(time.Minute, respond)

		assert.Empty(t, f.states)
	})
}

func TestFlowThatMakesProgressOutlivesAFailedProbe(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", refusing)
		respond := f.openFlow()
		respond()
		f.openFlow()
		f.advanceClock(3 * time.Second)
		f.setBehavior("first", working)

		f.respondFor(time.Minute, respond)
		assert.Equal(t, reconnectStates, f.states)
		assert.False(t, f.proxies[0].isClosed.Load())
	})
}

func TestResponseOnAnOldFlowTriggersVerification(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.openFlow()()
		f.setBehavior("first", silent)
		respond := f.openFlow()
		f.advanceClock(8 * time.Second)
		f.setBehavior("first", working)

		respond()

		assert.Equal(t, reconnectStates, f.states)
	})
}

func TestLoginRejectedDuringAHealthCheckIsNotRepeated(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", rejecting)

		f.openFlowsFor(time.Minute)

		f.requireStatus(contract.StateError, contract.FailureLoginRejected)
		assert.EqualValues(t, 2, f.verifyCount.Load())
	})
}

func TestFreezeCheckOutlivesTheReconnectThatItCauses(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(behavior{isFrozen: true})
		f.setBehavior("first", silent)
		f.openFlowsFor(7 * time.Second)
		f.setBehavior("first", working)

		f.advanceClock(3 * time.Second)

		assert.Equal(t, reconnectStates, f.states)
		f.requireStatus(contract.StateConnected, contract.FailureConnectionFrozen)
	})
}

func TestNetworkChangeClearsTheFreezeWarning(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(behavior{isFrozen: true})
		f.advanceClock(freezeCheckDuration)
		f.setBehavior("first", working)

		f.setNetwork(cellular)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestSilentUpstreamIsNamedWithinTenSeconds(t *testing.T) {
	cases := map[string]struct {
		confirmsLogin bool
		expectedState contract.State
		expectedCode  contract.FailureCode
	}{
		"confirmed login":   {true, contract.StateConnected, contract.FailureServerOffline},
		"unconfirmed login": {false, contract.StateReconnecting, contract.FailureNoResponse},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.startWith(working)
				f.setBehavior("first", behavior{delay: 400 * time.Millisecond, hasSilentUpstream: true, confirmsLogin: test.confirmsLogin})

				f.openFlow()
				f.advanceClock(10 * time.Second)

				f.requireStatus(test.expectedState, test.expectedCode)
			})
		})
	}
}

func TestSlowLoginAfterASilentUpstreamGetsItsFullTimeout(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setBehavior("first", behavior{hasSilentUpstream: true})
		f.openFlow()
		f.advanceClock(6 * time.Second)

		f.setBehavior("first", behavior{delay: 6 * time.Second})
		f.advanceClock(10 * time.Second)

		f.requireStatus(contract.StateConnected, "")
		assert.Len(t, f.proxies, 2)
	})
}

func TestPanicInAHealthCheckCausesAReconnect(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.proxies[0].panicsOnClassify.Store(true)
		f.setBehavior("first", behavior{delay: time.Second})

		f.openFlowsFor(10 * time.Second)

		assert.Equal(t, reconnectStates, f.states)
	})
}
