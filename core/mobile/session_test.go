package mobile

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

func hasSessionState(state contract.State) func(contract.Event) bool {
	return func(event contract.Event) bool { return event.Session != nil && event.Session.State == state }
}

func TestEventsReportEveryStateInOrder(t *testing.T) {
	h := newConnectedHost(t)
	h.setNetwork("")
	h.setNetwork("cellular")
	h.waitForState(contract.StateConnected)
	h.events.waitFor(t, hasSessionState(contract.StateConnected))
	StopSession()

	var states []contract.State
	for _, event := range h.events.waitFor(t, hasSessionState(contract.StateDisconnected)) {
		states = append(states, event.Session.State)
	}
	assert.Equal(t, []contract.State{"disconnected", "connecting", "connected", "reconnecting", "reconnecting", "connected", "disconnected"}, states)
}

func TestHostMayCallTheCoreWhileItHandlesAnEvent(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.events.waitFor(t, hasSessionState(contract.StateDisconnected))
	h.platform.OnEventFunc = func(eventJSON string) error {
		GetSessionJSON()
		return h.events.record(eventJSON)
	}

	h.startSession()

	h.events.waitFor(t, hasSessionState(contract.StateConnected))
}

func TestRejectedLoginBlocksTrafficWithTheTunOpen(t *testing.T) {
	h := newTunnelHost(t, "ssh")
	h.profile.Tunnel.Server.Password = "incorrect"

	h.startSession()

	assert.Equal(t, contract.FailureLoginRejected, h.waitForState(contract.StateError).Failure.Code)
	h.requireFlowRefusal()
}

func TestServerSwitchKeepsTheTunOpen(t *testing.T) {
	h := newConnectedHost(t)

	h.profile.Tunnel.Server = startServer(t, "ssh")
	h.startSession()

	testapp.RequireEcho(t, h.ConnectTCP(t, startTCPEcho(t)))
	assert.EqualValues(t, 1, h.openTunCount.Load())
}

func TestFailoverRestoresTrafficWhenTheServerStops(t *testing.T) {
	ctx, stopServer := context.WithCancel(t.Context())
	first, second := startServer(t, "ssh", testserver.StopWith(ctx)), startServer(t, "vless")
	h, destination := newHost(t), startTCPEcho(t)
	h.profile.Tunnel.Server, h.profile.Tunnel.FailoverServers = first, []contract.Server{second}
	h.connect()

	stopServer()

	h.events.waitFor(t, func(event contract.Event) bool {
		if conn, err := h.DialTCP(destination); err == nil {
			conn.Close()
		}
		return event.Session.ActiveServerID == second.ID && event.Session.FailedServerID == first.ID
	})
	testapp.RequireEcho(t, h.ConnectTCP(t, destination))
}

func TestChangedTextKeepsTheTunAndItsFlows(t *testing.T) {
	h := newConnectedHost(t)
	conn := h.ConnectTCP(t, startTCPEcho(t))

	h.profile.Text = contract.SystemText{AppName: "Homeport", Connected: "Verbunden"}
	h.startSession()

	h.statuses.waitFor(t, func(status contract.SystemStatus) bool { return status.Tile.Subtitle == "Verbunden" })
	testapp.RequireEcho(t, conn)
	assert.EqualValues(t, 1, h.openTunCount.Load())
}

func TestChangedRoutesReplaceTheTunAndKeepItsFlows(t *testing.T) {
	h := newConnectedHost(t)
	conn := h.ConnectTCP(t, startTCPEcho(t))

	h.profile.Tunnel.LANBypass = true
	h.startSession()

	testapp.RequireEcho(t, conn)
	assert.EqualValues(t, 2, h.openTunCount.Load())
	h.waitForOpenDevices(1)
}

func TestOwnerlessFlowIsRefusedWhileAppsAreExcluded(t *testing.T) {
	h := newConnectedHost(t)

	h.profile.Tunnel.SplitMode, h.profile.Tunnel.SplitApps = contract.SplitModeExclude, []string{installedPackage}
	h.connect()

	h.requireFlowRefusal()
}

func TestIncludeModeWithoutInstalledAppOpensNoTun(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.profile.Tunnel.SplitMode, h.profile.Tunnel.SplitApps = contract.SplitModeInclude, []string{"com.example.removed"}

	h.startSession()

	assert.Equal(t, contract.FailureNoInstalledApp, h.waitForState(contract.StateError).Failure.Code)
	assert.Zero(t, h.openTunCount.Load())
}

func TestFailedTunReplacementBlocksTrafficUntilRetry(t *testing.T) {
	h := newConnectedHost(t)
	h.isTunFailing.Store(true)
	h.profile.Tunnel.LANBypass = true
	h.startSession()
	assert.Equal(t, contract.FailureTunFailed, h.waitForState(contract.StateError).Failure.Code)
	h.requireFlowRefusal()

	h.isTunFailing.Store(false)
	RetrySession()

	testapp.RequireEcho(t, h.ConnectTCP(t, startTCPEcho(t)))
}

func TestModeSwitchNeverReportsAClosedTun(t *testing.T) {
	h := newConnectedHost(t)
	conn := h.ConnectTCP(t, startTCPEcho(t))
	testapp.RequireEcho(t, conn)

	h.profile.Mode = contract.ModeControl
	h.startSession()

	events := h.events.waitFor(t, func(event contract.Event) bool { return event.Session.Resolver != nil })
	for _, event := range events[1:] {
		assert.True(t, event.Session.IsTunOpen)
	}
	testapp.RequireReset(t, conn)
}

func TestRevocationClosesTheTunAndStopsTheService(t *testing.T) {
	h := newConnectedHost(t)
	h.statuses.waitFor(t, func(status contract.SystemStatus) bool { return status.Notification != nil })

	RevokeSession()

	assert.True(t, h.waitForState(contract.StateDisconnected).IsRevoked)
	h.waitForOpenDevices(0)
	h.statuses.waitFor(t, func(status contract.SystemStatus) bool { return status.Notification == nil })
}

func TestStatisticsCountTheTimeSinceTheFirstVerification(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.elapsedMs.Store(1000)
	h.connect()
	h.elapsedMs.Store(61_000)
	h.setNetwork("cellular")

	SetStatisticsEnabled(true)

	h.events.waitFor(t, func(event contract.Event) bool {
		return event.Statistics != nil && event.Statistics.ElapsedMs == 60_000
	})
}

func TestStatisticsReportTheRatesOfTheLastSecond(t *testing.T) {
	h := newConnectedHost(t)
	conn := h.ConnectTCP(t, startTCPEcho(t))
	SetStatisticsEnabled(true)

	h.events.waitFor(t, func(event contract.Event) bool {
		_, _ = conn.Write([]byte("data"))
		return event.Statistics != nil && event.Statistics.RateIn > 0 && event.Statistics.RateOut > 0
	})

	h.events.waitFor(t, func(event contract.Event) bool { return event.Statistics != nil && event.Statistics.RateIn == 0 })
}

func TestProbeUsesTheTunnelOnlyWhileItIsVerified(t *testing.T) {
	const request = `{"kind":"dnsLookup","name":"example.com","recordType":"A","route":"tunnel"}`
	h := newConnectedHost(t)
	require.NoError(t, StartProbe("verified", request))
	h.events.waitFor(t, func(event contract.Event) bool { return event.Result != nil })

	StopSession()
	require.NoError(t, StartProbe("stopped", request))

	h.events.waitFor(t, func(event contract.Event) bool { return event.Code == "tunnel_unavailable" })
}

func TestRetryUsesTheNetworkThatArrivedDuringATunFailure(t *testing.T) {
	h := newTunnelHost(t, "vless")
	h.setNetwork("")
	h.isTunFailing.Store(true)
	h.startSession()
	h.setNetwork("wifi")
	h.isTunFailing.Store(false)

	RetrySession()

	h.waitForState(contract.StateConnected)
}

func TestPanicDuringAnUpdateBlocksTrafficWithTheTunOpen(t *testing.T) {
	h := newConnectedHost(t)
	h.platform.OpenTunFunc = func(string) (int32, error) { panic("host fault") }

	h.profile.Tunnel.LANBypass = true
	h.startSession()

	assert.Equal(t, contract.FailureInternalError, h.waitForState(contract.StateError).Failure.Code)
	h.requireFlowRefusal()
}

func TestSnapshotAfterAPanicHasItsFrames(t *testing.T) {
	h := newConnectedHost(t)
	h.platform.OpenTunFunc = func(string) (int32, error) { panic("host fault") }

	h.profile.Tunnel.LANBypass = true
	h.startSession()

	assert.Contains(t, h.waitForState(contract.StateError).PanicFrames[0], t.Name())
}
