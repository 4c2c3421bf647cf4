package strategy

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

func TestFreezeAfterABurstIsNamedAndLeadsToPacing(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.stallInBurst(f.connectServer().Connection, 0)
		f.allowOnlyForm("", timeoutFailure)
		assert.Equal(t, contract.InterferenceBurstFrozen, f.connectServer().Failure.Interference)

		f.allowOnlyForm("plain", timeoutFailure)

		assert.Equal(t, newWorkaround(contract.InterferenceBurstFrozen, contract.StrategyPacing), f.connectServer().Workaround)
	})
}

func TestFreezeThatSparesFirefoxNeedsNoPacing(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.stallInBurst(f.connectServer().Connection, 0)
		f.allowOnlyForm("firefox", timeoutFailure)

		assert.Equal(t, newWorkaround(contract.InterferenceBurstFrozen, contract.StrategyFirefox), f.connectServer().Workaround)
	})
}

func TestStallThatTheNextHandshakeDoesNotRepeatAddsNoPacing(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.stallInBurst(f.connectServer().Connection, 0)

		assert.Nil(t, f.connectServer().Workaround)
	})
}

func TestOutageOnANetworkThatToleratedBurstsAddsNoPacing(t *testing.T) {
	runWithFixture(t, func(f *fixture) {
		f.stallInBurst(f.connectServer().Connection, maxToleratedCount+1)
		f.allowOnlyForm("", timeoutFailure)
		f.connectServer()

		f.allowOnlyForm("plain", timeoutFailure)

		assert.Nil(t, f.connectServer().Workaround)
	})
}
