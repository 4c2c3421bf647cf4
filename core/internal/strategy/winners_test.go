package strategy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

// runAfterSearch starts test once record splitting has won.
func runAfterSearch(t *testing.T, test func(f *fixture)) {
	runWithFixture(t, func(f *fixture) {
		f.allowOnlyForm("records", resetFailure)
		f.connectServer()
		test(f)
	})
}

func TestFirstFormAfterASearch(t *testing.T) {
	for name, test := range map[string]struct {
		change   func(f *fixture)
		expected string
	}{
		"new process":                 {(*fixture).restartProcess, "records"},
		"same network joined again":   {func(f *fixture) { f.network.SetState(contract.Network{ID: "2", OperatorCode: "00101"}) }, "records"},
		"another server of the group": {func(f *fixture) { f.request.Server.Host = "second.example.net" }, "records"},
		"another network":             {func(f *fixture) { f.network.SetState(contract.Network{ID: "2", OperatorCode: "00102"}) }, "plain"},
		"another group":               {func(f *fixture) { f.request.Server.Port, f.request.Server.SubscriptionID = 8443, "other" }, "plain"},
		"expired winner":              {func(*fixture) { time.Sleep(winnerLifetime) }, "plain"},
	} {
		runAfterSearch(t, func(f *fixture) {
			test.change(f)

			f.connectServer()

			assert.Equal(t, test.expected, f.forms[0], name)
		})
	}
}

func TestWinnerThatFailsGivesWayToTheServersOwnSettings(t *testing.T) {
	runAfterSearch(t, func(f *fixture) {
		f.allowOnlyForm("plain", resetFailure)

		assert.Nil(t, f.connectServer().Workaround)
		assert.Equal(t, []string{"records", "plain"}, f.forms)
	})
}

func TestDamagedBlobCountsAsEmpty(t *testing.T) {
	runAfterSearch(t, func(f *fixture) {
		assert.NoError(t, f.platform.WriteBlob(winnersBlobName, []byte("{")))
		f.restartProcess()

		assert.Nil(t, f.connectServer().Failure)
		assert.Equal(t, "plain", f.forms[0])
	})
}
