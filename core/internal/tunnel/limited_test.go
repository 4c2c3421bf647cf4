package tunnel

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

var limitations = map[contract.FailureCode]behavior{
	contract.FailureServerOffline:   withoutInternet,
	contract.FailureTunnelDNSFailed: withoutDNS,
}

func runForEachLimitation(t *testing.T, test func(t *testing.T, f *fixture, limited behavior, code contract.FailureCode)) {
	for code, limited := range limitations {
		t.Run(string(code), func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) { test(t, f, limited, code) })
		})
	}
}

// receiveFromHomeNetwork completes one request to a private address.
func (f *fixture) receiveFromHomeNetwork() {
	stream, err := f.tunnel.DialTCP(f.t.Context(), "192.168.1.20:80")
	require.NoError(f.t, err)
	_, err = stream.Read(make([]byte, 1))
	require.NoError(f.t, err)
}

func TestLimitationOfARunningSessionKeepsItsConnection(t *testing.T) {
	runForEachLimitation(t, func(t *testing.T, f *fixture, limited behavior, code contract.FailureCode) {
		f.profile.AutoReconnect = false
		f.startWith(working)
		f.setBehavior("first", limited)

		f.openFlowsFor(10 * time.Second)

		f.requireStatus(contract.StateConnected, code)
		assert.False(t, f.proxies[0].isClosed.Load())
	})
}

func TestLimitationEndsWithoutTraffic(t *testing.T) {
	runForEachLimitation(t, func(t *testing.T, f *fixture, limited behavior, code contract.FailureCode) {
		f.startWith(limited)
		f.advanceClock(10 * time.Second)
		f.requireStatus(contract.StateConnected, code)

		f.setBehavior("first", working)
		f.advanceClock(20 * time.Second)

		f.requireStatus(contract.StateConnected, "")
		assert.Len(t, f.proxies, 1)
	})
}

func TestIdleLimitedSessionStopsProbing(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(withoutInternet)
		f.advanceClock(3 * time.Minute)
		expectedCount := f.verifyCount.Load()

		f.advanceClock(time.Hour)

		assert.Equal(t, expectedCount, f.verifyCount.Load())
	})
}

func TestLimitedSessionIsCheckedAgainOnEachTrigger(t *testing.T) {
	for name, trigger := range map[string]func(*fixture){
		"Retry":              func(f *fixture) { f.tunnel.Retry() },
		"an answered lookup": func(f *fixture) { f.tunnel.RecordLookup(true) },
		"traffic":            func(f *fixture) { f.openFlow() },
	} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.startWith(withoutDNS)
				f.advanceClock(time.Hour)
				f.setBehavior("first", working)

				f.runAndWait(func() { trigger(f) })

				f.requireStatus(contract.StateConnected, "")
				assert.Len(t, f.proxies, 1)
			})
		})
	}
}

func TestHomeServerWithoutInternetStaysConnected(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(isolated)
		f.receiveFromHomeNetwork()

		f.openFlowsFor(3 * time.Minute)

		assert.Equal(t, []contract.State{contract.StateConnected}, f.states)
		f.requireStatus(contract.StateConnected, contract.FailureServerOffline)
	})
}

func TestLossOfAHomeServerIsDetected(t *testing.T) {
	for name, outage := range map[string]behavior{"refusing": refusing, "silent": silent} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.startWith(isolated)
				f.receiveFromHomeNetwork()
				f.advanceClock(time.Hour)
				f.setBehavior("first", outage)

				f.openFlowsFor(10 * time.Second)

				assert.Equal(t, contract.StateReconnecting, f.status.State)
			})
		})
	}
}

func TestReturnedNetworkReplacesItsCauseWithoutAutoReconnect(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.profile.AutoReconnect = false
		f.startWith(working)
		f.setNetwork(contract.Network{})
		f.requireStatus(contract.StateError, contract.FailureNoNetwork)

		f.setNetwork(wifi)

		f.requireStatus(contract.StateError, contract.FailureNetworkRestored)
	})
}

func TestResolverThatAnswersOnlyPrivateNamesIsNotProbedForEachLookup(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(withoutDNS)
		f.advanceClock(time.Hour)
		f.verifyCount.Store(0)

		f.respondFor(time.Minute, func() { f.tunnel.RecordLookup(true) })

		assert.EqualValues(t, 2, f.verifyCount.Load())
	})
}
