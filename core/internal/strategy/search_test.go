package strategy

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

var allTLSForms = []string{"plain", "segments", "records", "firefox", "firefox+segments", "firefox+records"}

func newWorkaround(interference contract.Interference, strategies ...contract.Strategy) *contract.Workaround {
	return &contract.Workaround{Interferences: []contract.Interference{interference}, Strategies: strategies}
}

func TestUnfilteredServerTakesOneAttemptAndNoDoHLookup(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		result := f.connectServer()

		assert.Nil(t, result.Failure)
		assert.Nil(t, result.Workaround)
		assert.Equal(t, []string{"plain"}, f.forms)
		assert.Empty(t, f.dohHosts)
	})
}

func TestSearchEndsAtTheFirstStrategyThatWorks(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.allowOnlyForm("records", resetFailure)

		result := f.connectServer()

		assert.Equal(t, allTLSForms[:3], f.forms)
		assert.Equal(t, newWorkaround(contract.InterferenceHandshakeReset, contract.StrategyTLSRecords), result.Workaround)
	})
}

func TestSearchKeepsItsHandshakesApart(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = []string{serverAddress, otherAddress}
		f.allowOnlyForm("", resetFailure)

		f.connectServer()

		assert.Len(t, f.times, 7)
		for index := range f.times[1:] {
			assert.InDelta(t, 500, f.times[index+1].Sub(f.times[index]).Milliseconds(), 5)
		}
	})
}

func TestExhaustedSearchNamesTheInterference(t *testing.T) {
	for failure, expected := range map[*contract.Failure]contract.Interference{
		resetFailure:   "",
		timeoutFailure: contract.InterferenceHandshakeDropped,
	} {
		runWithFixture(t, func(f *fixture) {
			f.allowOnlyForm("", failure)

			result := f.connectServer()

			assert.Equal(t, allTLSForms, f.forms)
			assert.Equal(t, &contract.Failure{Code: failure.Code, Stage: contract.StageTLS, Interference: expected}, result.Failure)
			assert.Less(t, time.Since(f.times[0]), 10*time.Second)
		})
	}
}

func TestSlowServerWinsWithItsOwnSettings(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.filter = func(hello) *contract.Failure {
			time.Sleep(6 * time.Second)
			return nil
		}

		result := f.connectServer()

		assert.Nil(t, result.Failure)
		assert.Nil(t, result.Workaround)
	})
}

func TestFailedLoginStartsNoSearch(t *testing.T) {
	for _, code := range []contract.FailureCode{contract.FailureLoginRejected, contract.FailureNoResponse} {
		runWithFixture(t, func(f *fixture) {
			f.systemAnswer = []string{serverAddress, otherAddress}
			f.loginFailure = &contract.Failure{Code: code, Stage: contract.StageLogin}

			assert.Equal(t, f.loginFailure, f.connectServer().Failure)
			assert.Equal(t, []string{"plain"}, f.forms)
		})
	}
}

func TestFailedCertificateCheckStartsNoSearch(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = []string{serverAddress, otherAddress}
		expired := &contract.Failure{Code: contract.FailureCertificateExpired, Stage: contract.StageTLS}
		f.allowOnlyForm("", expired)

		assert.Equal(t, expired, f.connectServer().Failure)
		assert.Equal(t, []string{"plain"}, f.forms)
	})
}

func TestCertificateFailureBehindAFilterEndsTheSearchAndIsReported(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		expired := &contract.Failure{Code: contract.FailureCertificateExpired, Stage: contract.StageTLS}
		f.filter = func(seen hello) *contract.Failure {
			return map[string]*contract.Failure{"plain": resetFailure, "segments": expired}[seen.form]
		}

		assert.Equal(t, expired, f.connectServer().Failure)
	})
}

func TestRealityRejectionIsRetriedOnceWithFirefox(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.request.Server.Security = "reality"
		rejected := &contract.Failure{Code: contract.FailureRealityRejected, Stage: contract.StageTLS}
		f.allowOnlyForm("", rejected)

		assert.Equal(t, rejected, f.connectServer().Failure)
		assert.Equal(t, []string{"plain", "firefox"}, f.forms)
	})
}

func TestQUICSearchesOnlyNoise(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.request.Server.Protocol = "hysteria2"
		f.allowOnlyForm("noise", timeoutFailure)

		result := f.connectServer()

		assert.Equal(t, []string{"plain", "noise"}, f.forms)
		assert.Equal(t, newWorkaround(contract.InterferenceQUICDropped, contract.StrategyNoise), result.Workaround)
	})
}

func TestOffUsesNoStrategyAndNoDoH(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.request.Setting.Mode = contract.StrategyModeOff
		f.allowOnlyForm("segments", resetFailure)

		assert.Equal(t, resetFailure, f.connectServer().Failure)
		assert.Empty(t, f.dohHosts)
	})
}

func TestFixedStrategyIsTheOnlyOneTried(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.request.Setting.Mode = string(contract.StrategyTLSRecords)
		f.allowOnlyForm("firefox", resetFailure)

		f.connectServer()

		assert.Equal(t, []string{"records"}, f.forms)
	})
}

func TestWaitingBehindOtherServersOfOneAddressIsNoFailure(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		var searches sync.WaitGroup
		for port := range 60 {
			request := f.request
			request.Server.Port = port
			searches.Go(func() {
				result := Connect(f.t.Context(), f.searcher.NewSearch(request), f.runAttempt, func(*underlay.ServerDialer) {})
				assert.Nil(t, result.Failure)
				assert.Nil(t, result.Workaround)
			})
		}
		searches.Wait()
	})
}

func TestWinnerOfARetryNamesNoInterference(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.request.IsRetry = true
		f.allowOnlyForm("records", timeoutFailure)

		assert.Empty(t, f.connectServer().Workaround.Interferences)
	})
}
