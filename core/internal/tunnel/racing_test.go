package tunnel

import (
	"context"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

// setGroup selects Automatic with one server per behavior. Each ID is its index.
func (f *fixture) setGroup(protocol string, behaviors ...behavior) {
	servers := make([]contract.Server, len(behaviors))
	for index, serverBehavior := range behaviors {
		servers[index] = contract.Server{ID: strconv.Itoa(index), Protocol: protocol}
		f.setBehavior(servers[index].ID, serverBehavior)
	}
	f.profile.IsAutomatic, f.profile.Server, f.profile.FailoverServers = true, servers[0], servers[1:]
}

func (f *fixture) raceFor(duration time.Duration, behaviors ...behavior) {
	f.setGroup("", behaviors...)
	f.applyProfile()
	f.advanceClock(duration)
}

func (f *fixture) requireConnectedTo(serverID string) {
	f.t.Helper()
	f.requireStatus(contract.StateConnected, "")
	require.Equal(f.t, serverID, f.status.ActiveServer.ID)
}

func repeatBehavior(repeated behavior, count int) []behavior {
	return slices.Repeat([]behavior{repeated}, count)
}

func TestAutomaticFindsTheLastOfSixtyServersWithinTwoSeconds(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(2*time.Second, append(repeatBehavior(silent, 59), working)...)

		f.requireConnectedTo("59")
	})
}

func TestAutomaticCoversMoreServersThanRunAtOnce(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(15*time.Second, append(repeatBehavior(silent, 300), working)...)

		f.requireConnectedTo("300")
	})
}

func TestAutomaticDialsOnlyTheBestServerWhenThatAnswersQuickly(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(time.Minute, repeatBehavior(behavior{delay: 200 * time.Millisecond}, 50)...)

		assert.Len(t, f.proxies, 1)
	})
}

func TestAutomaticSlowsDownWhileServersAnswer(t *testing.T) {
	for name, answering := range distantServers {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.raceFor(time.Minute, repeatBehavior(answering, 300)...)

				assert.Less(t, len(f.proxies), 20)
			})
		})
	}
}

func TestAutomaticClosesTheLosingCandidates(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(time.Second, silent, working)

		assert.True(t, f.proxies[0].isClosed.Load())
	})
}

func TestFlowWaitsForTheWinnerOfTheRace(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(0, silent, working)

		upstream, err := f.tunnel.GetUpstream(t.Context())

		require.NoError(t, err)
		verified, _ := f.tunnel.GetVerifiedUpstream()
		assert.Same(t, verified, upstream)
	})
}

func TestRaceHoldsAtMostTwoSSHLogins(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.setGroup("ssh", repeatBehavior(withoutInternet, 6)...)
		f.applyProfile()
		f.advanceClock(2 * time.Second)

		loggedIn := slices.DeleteFunc(f.proxies, func(proxy *fakeProxy) bool { return !proxy.hasSentCredential.Load() || proxy.isClosed.Load() })
		assert.Len(t, loggedIn, 2)
	})
}

func TestSilentSSHServersHoldNoLogin(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setGroup("ssh", append(repeatBehavior(silent, 12), working)...)
		f.applyProfile()
		f.advanceClock(time.Second)

		f.requireConnectedTo("12")
	})
}

func TestWaitForAnSSHLoginDoesNotUseUpTheTimeout(t *testing.T) {
	for name, isAutomatic := range map[string]bool{"Automatic": true, "Failover": false} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.setGroup("ssh", append(repeatBehavior(behavior{hasSilentUpstream: true}, 6), working)...)
				f.profile.IsAutomatic, f.profile.AutoReconnect = isAutomatic, false

				f.applyProfile()
				f.advanceClock(time.Minute)

				f.requireConnectedTo("6")
			})
		})
	}
}

func TestLimitedSSHServersLeaveALoginForAWorkingOne(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.setGroup("ssh", withoutInternet, withoutInternet, working)

		f.applyProfile()
		f.advanceClock(time.Minute)

		assert.Equal(t, Status{State: contract.StateConnected, ActiveServer: f.profile.FailoverServers[1]}, f.status)
	})
}

func TestAutomaticPrefersAWorkingServerToALimitedOne(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(20*time.Second, withoutInternet, behavior{delay: 6 * time.Second})

		f.requireConnectedTo("1")
	})
}

func TestAutomaticUsesALimitedServerWhenNoneIsBetter(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(10*time.Second, refusing, withoutDNS)

		f.requireStatus(contract.StateConnected, contract.FailureTunnelDNSFailed)
	})
}

func TestAutomaticKeepsItsServer(t *testing.T) {
	changes := map[string]func(*fixture){
		"applied profile":   (*fixture).applyProfile,
		"refreshed profile": func(f *fixture) { f.tunnel.RefreshProfile(f.profile) },
		"network change":    func(f *fixture) { f.setNetwork(cellular) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.raceFor(time.Second, silent, working)
				f.setBehavior("0", working)

				applyChange(f)
				f.advanceClock(time.Minute)

				f.requireConnectedTo("1")
			})
		})
	}
}

func TestAutomaticLeavesAServerThatStopsWorking(t *testing.T) {
	for name, fault := range map[string]behavior{"silence": silent, "rejected login": rejecting} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.raceFor(time.Second, working, working)

				f.setBehavior("0", fault)
				f.openFlowsFor(10 * time.Second)

				f.requireConnectedTo("1")
			})
		})
	}
}

func TestServerChosenByHandReplacesTheChoiceOfAutomatic(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(time.Second, silent, working)
		f.setBehavior("0", working)

		f.profile.IsAutomatic, f.profile.FailoverServers = false, nil
		f.applyProfile()

		f.requireConnectedTo("0")
	})
}

func TestLostRaceReportsTheServerThatGotFurthest(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(10*time.Second, refusing, rejecting, refusing)

		expected := Status{State: contract.StateConnecting, Failure: rejecting.failure, ActiveServer: contract.Server{ID: "1"}, HasGroupFailed: true}
		assert.Equal(t, expected, f.status)
	})
}

func TestLostRaceIsRepeated(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(time.Second, refusing, refusing)

		f.setBehavior("1", working)
		f.advanceClock(3 * time.Second)

		f.requireConnectedTo("1")
	})
}

func TestTrafficStartsARaceAfterTheLastRetry(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(3*time.Minute, refusing, refusing)
		f.requireStatus(contract.StateError, contract.FailurePortRefused)

		f.setBehavior("1", working)
		f.openFlowsFor(time.Second)

		f.requireConnectedTo("1")
	})
}

func TestAutomaticDoesNotRepeatRejectedLogins(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(3*time.Minute, rejecting, rejecting)

		f.requireStatus(contract.StateError, contract.FailureLoginRejected)
		assert.Len(t, f.proxies, 2)
	})
}

func TestRejectionByTheLastServerRepeatsNoLogin(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(time.Second, rejecting, working)
		f.setBehavior("1", rejecting)
		f.proxies = nil

		f.setNetwork(cellular)
		f.advanceClock(time.Minute)

		f.requireStatus(contract.StateError, contract.FailureLoginRejected)
		assert.Equal(t, []string{"1"}, f.listDialedServerIDs())
	})
}

func TestRefreshWithANewServerRestartsALostRace(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(3*time.Minute, rejecting, rejecting)

		f.setGroup("", rejecting, rejecting, working)
		f.runAndWait(func() { f.tunnel.RefreshProfile(f.profile) })

		f.requireConnectedTo("2")
	})
}

func TestFailoverCoversTheWholeGroup(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setGroup("", append(repeatBehavior(silent, 59), working)...)
		f.profile.IsAutomatic = false

		f.applyProfile()
		f.advanceClock(12 * time.Second)

		f.requireConnectedTo("59")
	})
}

func TestFailoverKeepsAServerThatNeverHadInternetAccess(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setGroup("", withoutInternet, working)
		f.profile.IsAutomatic = false

		f.applyProfile()
		f.advanceClock(time.Minute)

		f.requireStatus(contract.StateConnected, contract.FailureServerOffline)
	})
}

func TestAutomaticLeavesALimitedServerOnceAnotherWorks(t *testing.T) {
	runForEachLimitation(t, func(_ *testing.T, f *fixture, limited behavior, code contract.FailureCode) {
		f.raceFor(10*time.Minute, limited, refusing)
		f.requireStatus(contract.StateConnected, code)

		f.setBehavior("1", working)
		f.openFlowsFor(10 * time.Second)

		f.requireConnectedTo("1")
	})
}

func TestTrafficRetriesTheBestServersOfALargeGroupEveryThirtySeconds(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		resetting := behavior{failure: &contract.Failure{Code: contract.FailureHandshakeReset, Stage: contract.StageTLS}}
		f.raceFor(2*time.Minute, repeatBehavior(resetting, 100)...)
		f.proxies = nil
		f.openFlowsFor(20 * time.Second)
		assert.Len(t, f.proxies, 10)

		f.setBehavior("2", working)
		f.openFlowsFor(15 * time.Second)

		f.requireConnectedTo("2")
	})
}

func TestTrafficRetriesAllOfALargeGroupThatCostsNoHandshake(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(2*time.Minute, repeatBehavior(refusing, 100)...)
		f.openFlowsFor(5 * time.Second)

		f.setBehavior("99", working)
		f.openFlowsFor(30 * time.Second)

		f.requireConnectedTo("99")
	})
}

func TestFlowStopsWaitingForAGroupThatStaysDown(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.raceFor(0, refusing, refusing)
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := f.tunnel.GetUpstream(ctx)

		assert.ErrorIs(t, err, errBlocked)
	})
}
