package tunnel

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

// These servers work, behind a link with a round trip of 600 ms.
var (
	distant        = behavior{delay: 3 * time.Second, roundTripTime: 600 * time.Millisecond}
	distantServers = map[string]behavior{"over TCP": distant, "over UDP": {delay: 2400 * time.Millisecond, isAuthenticated: true}}
)

// changeNetwork connects Automatic to server 0, and then moves to a network on
// which the servers have behaviors. It forgets the proxies of the first network.
func (f *fixture) changeNetwork(network contract.Network, behaviors ...behavior) {
	f.raceFor(time.Minute, repeatBehavior(working, len(behaviors))...)
	f.setGroup("", behaviors...)
	f.proxies = nil
	f.setNetwork(network)
}

func (f *fixture) listDialedServerIDs() (serverIDs []string) {
	for _, proxy := range f.proxies {
		serverIDs = append(serverIDs, proxy.server.ID)
	}
	return serverIDs
}

func TestAutomaticLeavesAServerThatTheNewNetworkBlocks(t *testing.T) {
	blocks := map[string]behavior{
		"by address":          silent,
		"during a handshake":  {delay: silent.delay, roundTripTime: 80 * time.Millisecond},
		"after the handshake": {hasSilentUpstream: true, roundTripTime: 80 * time.Millisecond},
	}
	for name, blocked := range blocks {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.changeNetwork(cellular, blocked, working)

				f.advanceClock(2 * time.Second)

				f.requireConnectedTo("1")
			})
		})
	}
}

func TestFailoverLeavesAServerThatTheNewNetworkBlocks(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.profile.FailoverServers = []contract.Server{{ID: "second"}}
		f.startWith(working)
		f.setBehavior("first", silent)

		f.setNetwork(cellular)
		f.advanceClock(2 * time.Second)

		f.requireConnectedTo("second")
	})
}

func TestSlowServerThatAnswersOnTheNewNetworkCausesNoOtherDial(t *testing.T) {
	for name, active := range distantServers {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.changeNetwork(cellular, active, working)

				f.advanceClock(time.Minute)

				assert.Equal(t, []string{"0"}, f.listDialedServerIDs())
			})
		})
	}
}

func TestSlowSSHLoginOnTheNewNetworkKeepsItsServer(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setGroup("ssh", working, working)
		f.applyProfile()
		f.setBehavior("0", behavior{delay: 13 * distant.roundTripTime, roundTripTime: distant.roundTripTime})

		f.setNetwork(cellular)
		f.advanceClock(time.Minute)

		f.requireConnectedTo("0")
	})
}

func TestActiveServerIsKeptWhenTheNewNetworkDropsItsFirstPackets(t *testing.T) {
	for _, outage := range []time.Duration{time.Second, 1600 * time.Millisecond} {
		t.Run(outage.String(), func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.changeNetwork(cellular, silent, silent, silent)
				f.advanceClock(outage)
				for _, proxy := range f.proxies {
					proxy.fixedBehavior.Store(&silent)
				}

				faster := behavior{delay: time.Second}
				f.setGroup("", distant, faster, faster)
				f.advanceClock(time.Minute)

				f.requireConnectedTo("0")
			})
		})
	}
}

func TestFlowWaitsForTheServerThatReplacesAnOverdueOne(t *testing.T) {
	for name, autoReconnect := range map[string]bool{"with auto-reconnect": true, "without auto-reconnect": false} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.profile.AutoReconnect = autoReconnect
				f.changeNetwork(cellular, silent, behavior{delay: time.Second})
				f.advanceClock(2 * time.Second)

				upstream, err := f.tunnel.GetUpstream(t.Context())

				require.NoError(t, err)
				verified, _ := f.tunnel.GetVerifiedUpstream()
				assert.Same(t, verified, upstream)
			})
		})
	}
}

func TestCaptivePortalCausesNoRace(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.changeNetwork(contract.Network{ID: "hotel", IsCaptivePortal: true}, silent, silent)

		f.advanceClock(time.Minute)

		assert.Equal(t, []string{"0"}, slices.Compact(f.listDialedServerIDs()))
	})
}

func TestOverlappingAttemptsHoldAtMostTwoSSHLogins(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.setGroup("ssh", working, working, working)
		f.applyProfile()
		recovering := behavior{outageEndTime: f.clock.Now().Add(5 * time.Second), hasSilentUpstream: true}
		f.setGroup("ssh", recovering, recovering, recovering)

		f.setNetwork(cellular)
		f.openFlowsFor(5*time.Second + clockStep)

		loggedIn := slices.DeleteFunc(f.proxies, func(proxy *fakeProxy) bool { return !proxy.hasSentCredential.Load() || proxy.isClosed.Load() })
		assert.Len(t, loggedIn, 2)
	})
}

func TestBackoffContinuesAfterALoginHasClosedTheFirstAttempt(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setGroup("ssh", working, refusing)
		f.applyProfile()
		f.setBehavior("0", silent)
		f.setNetwork(cellular)
		f.proxies[len(f.proxies)-1].fixedBehavior.Store(&silent)
		f.setBehavior("0", isolated)
		f.advanceClock(8 * time.Second)

		f.setBehavior("0", working)
		f.advanceClock(time.Minute)

		f.requireConnectedTo("0")
	})
}
