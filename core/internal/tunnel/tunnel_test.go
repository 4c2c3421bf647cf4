package tunnel

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

var reconnectStates = []contract.State{contract.StateReconnecting, contract.StateConnected}

func TestConnectedRequiresVerification(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(behavior{delay: time.Second})
		f.requireStatus(contract.StateConnecting, "")

		f.advanceClock(time.Second)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestSwitchReconnectsAndClosesThePreviousServer(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.openFlow()()

		f.profile.Server.ID = "second"
		f.applyProfile()

		assert.Equal(t, reconnectStates, f.states)
		assert.Equal(t, "second", f.status.ActiveServer.ID)
		assert.True(t, f.proxies[0].isClosed.Load())
	})
}

func TestSwitchIgnoresTheResultOfTheCancelledAttempt(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(behavior{delay: time.Second})

		f.profile.Server.ID = "second"
		f.startWith(silent)
		f.advanceClock(2 * time.Second)

		f.requireStatus(contract.StateConnecting, "")
	})
}

func TestProfileWithTheSameConnectionDoesNotReconnect(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)

		f.profile.Server.Name, f.profile.Server.ExpiresAt = "Renamed", "2031-01-01T00:00:00Z"
		f.profile.Reminders, f.profile.FailoverServers = map[string]*contract.Reminder{f.profile.Server.ExpiresAt: {}}, []contract.Server{{ID: "second"}}
		f.applyProfile()

		assert.Len(t, f.proxies, 1)
		assert.Equal(t, "Renamed", f.status.ActiveServer.Name)
	})
}

func TestChangedTunnelDNSIsVerified(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)

		f.profile.Resolvers = []contract.Resolver{{Addresses: []string{"192.0.2.53"}}}
		f.applyProfile()

		assert.Equal(t, reconnectStates, f.states)
	})
}

func TestRefreshedServerIsUsedFromTheNextReconnect(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.rotatePassword()
		assert.Len(t, f.proxies, 1)

		f.setNetwork(cellular)

		assert.Equal(t, "rotated", f.proxies[1].server.Password)
	})
}

func TestEditedServerReconnectsEvenWhenItWasSavedFirst(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.profile.Server.Password = "edited"
		f.runAndWait(func() { f.tunnel.RefreshProfile(f.profile) })

		f.applyProfile()

		assert.Equal(t, reconnectStates, f.states)
	})
}

func TestRefreshedServerIsDialedAtOnceAfterAFailure(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(rejecting)

		f.rotatePassword()

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestRefreshedServerReplacesAConnectionWhoseOldFieldsFail(t *testing.T) {
	for name, fault := range map[string]behavior{"rejected login": rejecting, "no internet": withoutInternet} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.startWith(working)
				f.rotatePassword()

				f.setBehavior("first", fault)
				f.openFlowsFor(10 * time.Second)

				f.requireStatus(contract.StateConnected, "")
			})
		})
	}
}

func TestRefreshedServerReplacesALimitedConnection(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(withoutInternet)
		f.advanceClock(time.Hour)

		f.rotatePassword()
		f.advanceClock(10 * time.Second)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestNetworkChangeReconnectsAtOnce(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)

		f.setNetwork(cellular)

		assert.Equal(t, reconnectStates, f.states)
	})
}

func TestChangedPropertiesOfTheSameNetworkDoNotReconnect(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)

		f.setNetwork(contract.Network{ID: wifi.ID, IsMetered: true})
		f.setNetwork(wifi)

		assert.Len(t, f.proxies, 1)
	})
}

func TestNoRetryIsSpentWithoutANetwork(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(working)
		f.setNetwork(contract.Network{})
		f.openFlowsFor(2 * time.Minute)
		f.requireStatus(contract.StateReconnecting, contract.FailureNoNetwork)
		assert.Len(t, f.proxies, 1)

		f.setNetwork(wifi)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestStopClosesEverythingAndRefusesFlows(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(silent)

		f.runAndWait(f.tunnel.Stop)
		f.setNetwork(cellular)
		f.advanceClock(time.Minute)

		_, err := f.tunnel.GetUpstream(t.Context())
		assert.ErrorIs(t, err, errBlocked)
		assert.Len(t, f.proxies, 1)
		assert.True(t, f.proxies[0].isClosed.Load())
	})
}
