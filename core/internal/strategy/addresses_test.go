package strategy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

func newAddressWorkaround(interference contract.Interference, source contract.AddressSource) *contract.Workaround {
	return &contract.Workaround{Interferences: []contract.Interference{interference}, AddressSource: source}
}

func TestSecondAddressIsTriedWhenTheFirstDropsHandshakes(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = []string{otherAddress, serverAddress}
		f.blockAddress(otherAddress, timeoutFailure)

		assert.Equal(t, newAddressWorkaround(contract.InterferenceAddressBlocked, contract.AddressSourceSystem), f.connectServer().Workaround)
	})
}

func TestDoHReplacesAForgedAnswerHoweverItsAddressFails(t *testing.T) {
	for _, failure := range []*contract.Failure{
		timeoutFailure,
		{Code: contract.FailurePortRefused},
		{Code: contract.FailureProtocolMismatch},
		{Code: contract.FailureCertificateNameMismatch},
	} {
		runWithFixture(t, func(f *fixture) {
			f.systemAnswer = []string{otherAddress}
			f.blockAddress(otherAddress, failure)

			assert.Equal(t, newAddressWorkaround(contract.InterferenceDNSForged, contract.AddressSourceDoH), f.connectServer().Workaround)
		})
	}
}

func TestLastVerifiedAddressReplacesAWithheldAnswer(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.connectServer()
		f.systemAnswer, f.dohAnswer = nil, nil

		assert.Equal(t, newAddressWorkaround(contract.InterferenceDNSWithheld, contract.AddressSourceLastVerified), f.connectServer().Workaround)
	})
}

func TestWithheldAnswerDelaysOnlyTheFirstConnection(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = nil
		f.connectServer()
		startTime := time.Now().Add(time.Second)

		f.connectServer()

		assert.Equal(t, []time.Time{startTime}, f.times)
	})
}

func TestAnotherHostOnTheRememberedAddressDoesNotEndTheSearch(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = nil
		f.connectServer()
		f.dohAnswer = []string{otherAddress}
		f.blockAddress(serverAddress, &contract.Failure{Code: contract.FailureFingerprintChanged})

		assert.Nil(t, f.connectServer().Failure)
	})
}

func TestStrategiesAreSearchedOnTheAddressFromDoH(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = []string{otherAddress}
		f.allowOnlyForm("records", resetFailure)
		f.blockAddress(otherAddress, timeoutFailure)

		assert.Equal(t, &contract.Workaround{
			Interferences: []contract.Interference{contract.InterferenceDNSForged, contract.InterferenceHandshakeReset},
			Strategies:    []contract.Strategy{contract.StrategyTLSRecords},
			AddressSource: contract.AddressSourceDoH,
		}, f.connectServer().Workaround)
	})
}

func TestLocalNamesAndAddressesAreNeverSentToDoH(t *testing.T) {
	for _, host := range []string{"nas", "NAS.lan", "vpn.corp.example.com", serverAddress} {
		runWithFixture(t, func(f *fixture) {
			f.request.Server.Host = host
			f.allowOnlyForm("", resetFailure)

			f.connectServer()

			assert.Empty(t, f.dohHosts)
		})
	}
}

func TestPrivateAddressForAPublicNameIsNamedWhenDoHIsBlocked(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.dohAnswer = nil
		f.allowOnlyForm("", &contract.Failure{Code: contract.FailurePortRefused})

		assert.Equal(t, contract.InterferenceDNSForged, f.connectServer().Failure.Interference)
	})
}

func TestSystemResolverIsUsedAgainOnceItAnswers(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.systemAnswer = nil
		f.connectServer()
		time.Sleep(time.Minute)
		f.systemAnswer = []string{serverAddress}

		f.connectServer()

		assert.Nil(t, f.connectServer().Workaround)
	})
}

func TestFailureOfTheRealServerOutranksThatOfAForgedAddress(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.connectServer()
		f.systemAnswer, f.dohAnswer = []string{otherAddress}, nil
		f.blockAddress(otherAddress, &contract.Failure{Code: contract.FailurePortRefused})
		f.loginFailure = &contract.Failure{Code: contract.FailureNoResponse}

		assert.Equal(t, f.loginFailure, f.connectServer().Failure)
	})
}
