package xray

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

// isSessionReusedAfterSuspend advances only the wall clock, as a suspend does.
func isSessionReusedAfterSuspend(t *testing.T, obfs string, duration time.Duration) bool {
	server := testserver.Start(t, contract.Server{Protocol: "hysteria2", Obfs: obfs})
	created, err := New(server, transport.NewConnector(underlay.New(&testplatform.Platform{})))
	require.NoError(t, err)
	defer created.Close()
	shared := created.(*hysteriaProxy).client.shared
	first, err := shared.GetConnection(t.Context())
	require.NoError(t, err)

	first.idle.lastReceiveTimeMs.Add(-duration.Milliseconds())

	second, err := shared.GetConnection(t.Context())
	require.NoError(t, err)
	return first == second
}

func TestHysteriaSessionSurvivesAShortSuspend(t *testing.T) {
	require.True(t, isSessionReusedAfterSuspend(t, "", time.Second))
	require.True(t, isSessionReusedAfterSuspend(t, "salamander", time.Second))
}

func TestHysteriaSessionIsReplacedAfterASuspendBeyondTheIdleTimeout(t *testing.T) {
	require.False(t, isSessionReusedAfterSuspend(t, "", time.Minute))
}
