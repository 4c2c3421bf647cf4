package tunnel

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

var unconfirmed = behavior{failure: &contract.Failure{Code: contract.FailureFingerprintUnconfirmed, Fingerprint: &contract.Fingerprint{}}}

func TestRetriesFollowTheBackoffAndEndInError(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(refusing)
		f.advanceClock(time.Minute - clockStep)
		f.requireStatus(contract.StateConnecting, contract.FailurePortRefused)

		f.advanceClock(5 * time.Minute)

		var delaySeconds []float64
		for index, proxy := range f.proxies[1:] {
			delaySeconds = append(delaySeconds, proxy.createTime.Sub(f.proxies[index].createTime).Seconds())
		}
		assert.Equal(t, []float64{2, 4, 8, 16, 30}, delaySeconds)
		f.requireStatus(contract.StateError, contract.FailurePortRefused)
	})
}

func TestRetryResetsTheBackoff(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(refusing)
		f.advanceClock(time.Minute)

		f.runAndWait(f.tunnel.Retry)
		f.setBehavior("first", working)
		f.advanceClock(2 * time.Second)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestNetworkChangeLeavesError(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.startWith(refusing)
		f.advanceClock(time.Minute)
		f.setBehavior("first", working)

		f.setNetwork(cellular)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestTrafficFindsAReturnedServerWithinTwoSeconds(t *testing.T) {
	for name, outage := range map[string]behavior{"refusing": refusing, "silent": silent} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.startWith(outage)
				f.openFlowsFor(2 * time.Minute)
				assert.Equal(t, contract.StateError, f.status.State)

				f.setBehavior("first", working)
				f.openFlowsFor(2 * time.Second)

				f.requireStatus(contract.StateConnected, "")
			})
		})
	}
}

func TestTrafficCausesAtMostOneAttemptPerSecond(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(refusing)
		f.advanceClock(time.Minute)
		f.proxies = nil

		f.openFlowsFor(10 * time.Second)

		assert.Len(t, f.proxies, 10)
	})
}

func TestTrafficDoesNotOverlapAnAttemptThatTheServerIsAnswering(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(refusing)
		f.setBehavior("first", behavior{delay: 5 * time.Second, roundTripTime: 600 * time.Millisecond})

		f.openFlowsFor(7 * time.Second)

		f.requireStatus(contract.StateConnected, "")
		assert.Len(t, f.proxies, 2)
	})
}

func TestOnlyRetryDialsAgain(t *testing.T) {
	cases := map[string]struct {
		server           behavior
		hasAutoReconnect bool
	}{
		"after a rejected login":           {rejecting, true},
		"after an unconfirmed fingerprint": {unconfirmed, true},
		"without auto-reconnect":           {refusing, false},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.profile.AutoReconnect = test.hasAutoReconnect
				f.startWith(test.server)
				f.setBehavior("first", working)
				f.setNetwork(cellular)
				f.applyProfile()
				f.openFlowsFor(time.Minute)
				f.requireStatus(contract.StateError, test.server.failure.Code)
				assert.Len(t, f.proxies, 1)

				f.runAndWait(f.tunnel.Retry)

				f.requireStatus(contract.StateConnected, "")
			})
		})
	}
}

func TestCauseIsNamedWithinTenSeconds(t *testing.T) {
	portal := contract.Network{ID: wifi.ID, IsCaptivePortal: true}
	expired, unexpired := contract.Server{ExpiresAt: "2029-12-31T23:59:59.000Z"}, contract.Server{ExpiresAt: "2030-06-01T00:00:00.000Z"}
	cases := map[string]struct {
		network       contract.Network
		server        contract.Server
		behavior      behavior
		expectedState contract.State
		expectedCode  contract.FailureCode
	}{
		"silent server":            {wifi, unexpired, silent, contract.StateConnecting, contract.FailureTimeout},
		"no network":               {contract.Network{}, expired, working, contract.StateConnecting, contract.FailureNoNetwork},
		"captive portal":           {portal, expired, silent, contract.StateConnecting, contract.FailureCaptivePortal},
		"certificate of a portal":  {portal, unexpired, unconfirmed, contract.StateConnecting, contract.FailureCaptivePortal},
		"portal that lets it pass": {portal, unexpired, working, contract.StateConnected, ""},
		"expired plan":             {wifi, expired, isolated, contract.StateConnecting, contract.FailurePlanExpired},
		"wrong host after expiry":  {wifi, expired, silent, contract.StateConnecting, contract.FailureTimeout},
		"expired login":            {wifi, expired, rejecting, contract.StateError, contract.FailurePlanExpired},
		"expired plan that works":  {wifi, expired, working, contract.StateConnected, ""},
		"frozen connections":       {wifi, unexpired, behavior{isFrozen: true}, contract.StateConnected, contract.FailureConnectionFrozen},
		"unsupported server":       {wifi, contract.Server{Protocol: "unsupported"}, working, contract.StateError, contract.FailureUnsupportedFeature},
		"panic in the outbound":    {wifi, contract.Server{Protocol: "faulty"}, working, contract.StateConnecting, contract.FailureInternalError},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.setNetwork(test.network)
				f.profile.Server = test.server

				f.startWith(test.behavior)
				f.advanceClock(10 * time.Second)

				f.requireStatus(test.expectedState, test.expectedCode)
			})
		})
	}
}

func TestSigningInToAPortalRetriesAtOnce(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.setNetwork(contract.Network{ID: wifi.ID, IsCaptivePortal: true})
		f.startWith(refusing)
		f.setBehavior("first", working)

		f.setNetwork(wifi)

		f.requireStatus(contract.StateConnected, "")
	})
}

func TestLateResultOfAnOverlappedAttemptIsIgnored(t *testing.T) {
	for name, slow := range map[string]behavior{"success": {delay: 4 * time.Second}, "failure": silent} {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(t *testing.T, f *fixture) {
				f.startWith(refusing)
				f.setBehavior("first", slow)
				f.advanceClock(2 * time.Second)
				f.openFlow()()
				f.setBehavior("first", working)
				f.advanceClock(time.Second)
				expected := f.tunnel.verified.Load()

				f.advanceClock(time.Minute)

				assert.Equal(t, []contract.State{contract.StateConnected}, f.states)
				assert.Same(t, expected, f.tunnel.verified.Load())
			})
		})
	}
}

func TestTrafficDialsAThrottlingServerLessOften(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.startWith(behavior{failure: &contract.Failure{Code: contract.FailureServerThrottled, Stage: contract.StageLogin}})

		f.openFlowsFor(time.Minute)

		assert.LessOrEqual(t, len(f.proxies), 1+len(retryDelays)+int(time.Minute/throttledDemandInterval))
	})
}

func TestSlowAttemptToAnAddressLiteralIsNotDuplicated(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.profile.Server.Host = "192.0.2.9"

		f.startWith(behavior{delay: 3 * time.Second})
		f.advanceClock(3 * time.Second)

		assert.Len(t, f.proxies, 1)
	})
}
