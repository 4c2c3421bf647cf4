package relay

import (
	"io"
	"net/netip"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testapp"
)

// tailSize exceeds the app's receive window, so that part of it waits in the core.
const tailSize = 400_000

// waitForRelease advances the clock until no flow is left.
func (f *fixture) waitForRelease(t *testing.T) {
	require.Eventually(t, func() bool {
		f.clock.Advance(abandonTimeout)
		return len(f.relay.listFlows()) == 0
	}, testapp.Timeout, testapp.PollInterval)
}

func TestPausedReaderReceivesTheEndOfADownloadAfterItsFlowIsReleased(t *testing.T) {
	f := newFixture(t)
	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)
	_, err := destination.Write(make([]byte, tailSize))
	require.NoError(t, err)
	require.NoError(t, destination.Close())
	f.waitForRelease(t)

	received, err := io.ReadAll(app)

	require.NoError(t, err)
	assert.Equal(t, tailSize, len(received))
}

func TestReplyAnHourAfterAHalfCloseIsDelivered(t *testing.T) {
	f := newFixture(t)
	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)
	require.NoError(t, app.CloseWrite())
	_, err := io.ReadAll(destination)
	require.NoError(t, err)

	f.clock.Advance(time.Hour)

	testapp.RequireDelivery(t, destination, app)
}

func TestFlowOfAClosedSocketIsReleasedWhileItsDestinationStaysOpen(t *testing.T) {
	testapp.RunForEachFamily(t, func(t *testing.T, address netip.Addr) {
		f := newFixture(t)
		f.useControl(contract.AppModeOff)
		app, _ := f.ConnectTCPPair(t, address)

		require.NoError(t, app.Close())

		f.waitForRelease(t)
	})
}

func TestInterruptedUploadEndsWithAResetAtTheDestination(t *testing.T) {
	f := newFixture(t)
	app, destination := f.ConnectTCPPair(t, lanAddress)
	testapp.RequireDelivery(t, app, destination)

	f.relay.ResetDirectFlows()

	_, err := io.ReadAll(destination)
	assert.ErrorIs(t, err, syscall.ECONNRESET)
}

func TestNextActionOfAFlowWithoutHalfClose(t *testing.T) {
	cases := map[string]struct {
		state           flowState
		expectedAction  lifetimeAction
		expectedSilence time.Duration
	}{
		"both ends open":                   {flowState{isReplyPending: true}, actionWait, 0},
		"half-close before the reply":      {flowState{upload: uploadEnded, isReplyPending: true}, actionCloseWrite, 15 * time.Second},
		"half-close after the reply":       {flowState{upload: uploadEnded, hasReply: true}, actionCloseWrite, 5 * time.Second},
		"half-close and a paused reader":   {flowState{upload: uploadEnded, isDelivering: true}, actionWait, 0},
		"close after a reply":              {flowState{upload: uploadEnded, isAppClosed: true, hasReply: true, isReplyPending: true}, actionCloseWrite, 0},
		"close before any reply":           {flowState{upload: uploadEnded, isAppClosed: true, isReplyPending: true}, actionCloseWrite, 5 * time.Second},
		"close after a large upload":       {flowState{upload: uploadEnded, isAppClosed: true, hasReply: true, drainTime: time.Minute}, actionCloseWrite, time.Minute},
		"server open after a small upload": {flowState{upload: uploadClosed, isAppClosed: true}, actionRelease, 30 * time.Second},
		"server open after a large upload": {flowState{upload: uploadClosed, isAppClosed: true, drainTime: time.Minute}, actionRelease, 10 * time.Minute},
		"close and a blocked upload":       {flowState{isAppClosed: true}, actionRelease, 10 * time.Minute},
		"broken stream and paused reader":  {flowState{download: downloadBroken}, actionRelease, 10 * time.Minute},
	}
	for name, testCase := range cases {
		action, silence := testCase.state.getNextAction()

		assert.Equal(t, testCase.expectedAction, action, name)
		assert.Equal(t, testCase.expectedSilence, silence, name)
	}
}

func TestBacklogShrinksWhileTheUploadIsIdle(t *testing.T) {
	var backlog uploadBacklog
	now := time.Now()

	backlog.recordWrite(1_000_000, now, now)

	assert.True(t, backlog.isLarge(now.Add(90*time.Second)))
	assert.False(t, backlog.isLarge(now.Add(100*time.Second)))
}

func TestDrainTimeAllowsForTwoMoreStalls(t *testing.T) {
	var backlog uploadBacklog
	now := time.Now()

	backlog.recordWrite(1_000_000, now, now.Add(20*time.Second))

	assert.Equal(t, 55*time.Second, backlog.getDrainTime())
}

func TestDrainTimeAfterALongFlushEndsAtFiveMinutes(t *testing.T) {
	var backlog uploadBacklog
	now := time.Now()

	backlog.recordWrite(0, now, now.Add(270*time.Second))

	assert.Equal(t, 30*time.Second, backlog.getDrainTime())
}
