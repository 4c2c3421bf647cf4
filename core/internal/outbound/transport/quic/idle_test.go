package quic

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

// isClosedAfterSuspend uses up the wall-clock timeout and leaves QUIC's timer unchanged.
func isClosedAfterSuspend(t *testing.T, obfs string, duration time.Duration) bool {
	connector := serverconn.NewConnector(underlay.New(&testplatform.Platform{}))
	defer connector.Close()
	dialer, err := NewDialer(testserver.Start(t, contract.Server{Protocol: "hysteria2", Obfs: obfs}), connector)
	require.NoError(t, err)
	conn, err := dialer.Dial(t.Context(), WithDatagrams)
	require.NoError(t, err)

	conn.idle.timeout -= duration

	return conn.IsClosed()
}

func TestQUICConnectionSurvivesAShortSuspend(t *testing.T) {
	require.False(t, isClosedAfterSuspend(t, "", time.Second))
	require.False(t, isClosedAfterSuspend(t, "salamander", time.Second))
}

func TestQUICConnectionClosesAfterASuspendBeyondItsIdleTimeout(t *testing.T) {
	require.True(t, isClosedAfterSuspend(t, "", time.Minute))
}
