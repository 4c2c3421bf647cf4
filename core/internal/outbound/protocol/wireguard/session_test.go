package wireguard

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/udp"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

// hasNewKeyAfterSuspend connects, and opens a flow after a suspend of duration.
func hasNewKeyAfterSuspend(t *testing.T, duration time.Duration) bool {
	server, platform := testserver.Start(t, contract.Server{Protocol: "wireguard"}), &testplatform.Platform{}
	connector := serverconn.NewConnector(underlay.New(platform))
	defer connector.Close()
	dialer, err := udp.NewDialer(server, connector)
	require.NoError(t, err)
	client, err := New(connector, dialer, Options{PrivateKey: server.PrivateKey, PublicKey: server.PublicKey, PresharedKey: server.PresharedKey, LocalAddresses: server.LocalAddresses})
	require.NoError(t, err)
	attached, err := client.(*proxy).shared.GetConnection(t.Context())
	require.NoError(t, err)
	firstHandshakeTime := attached.handshakeTime.Load()
	time.Sleep(minHandshakeInterval)

	platform.SimulateSuspend(duration)

	_, err = client.DialTCP(t.Context(), testserver.StartTCPEcho(t).String())
	require.NoError(t, err)
	return attached.handshakeTime.Load() != firstHandshakeTime
}

func TestKeySurvivesAShortSuspend(t *testing.T) {
	require.False(t, hasNewKeyAfterSuspend(t, time.Minute))
}

func TestKeyIsReplacedAfterASuspendBeyondItsLifetime(t *testing.T) {
	require.True(t, hasNewKeyAfterSuspend(t, time.Hour))
}
