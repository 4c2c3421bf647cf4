package probe

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/probe/serverlatency"
	"homeport/core/internal/testserver"
)

const wrongUUID = "00000000-0000-4000-8000-000000000000"

func measureServerLatency(fixture *fixture, server contract.Server) serverlatency.Result {
	resolver := dnstest.Start(fixture.t, "a", dnstest.AnswerAddress)
	request := serverLatencyRequest{Servers: []contract.Server{server}, Resolvers: []contract.Resolver{resolver.Plain}, ProbeHosts: resolver.ProbeHosts}
	require.Equal(fixture.t, 1, getResult[serverLatencyResult](fixture, "serverLatency", request).TestedCount)
	require.Len(fixture.t, fixture.samples, 1)
	return fixture.samples[0].(serverlatency.Result)
}

func TestServerLatencyNeedsTheRightCredential(t *testing.T) {
	t.Parallel()
	for _, protocol := range []string{"vless", "vmess", "trojan", "shadowsocks", "ssh"} {
		t.Run(protocol, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, contract.Server{Protocol: protocol})
			assert.NotNil(t, measureServerLatency(newFixture(t), server).LatencyMs)

			server.UUID, server.Password = wrongUUID, "wrong"
			result := measureServerLatency(newFixture(t), server)

			assert.Nil(t, result.LatencyMs)
			assert.NotNil(t, result.Failure)
		})
	}
}

func TestServerLatencyStopsAtAnUnconfirmedHostKey(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "ssh"})
	server.ConfirmedHostKey, server.HostKeys = "", ""

	assert.Equal(t, contract.FailureFingerprintUnconfirmed, measureServerLatency(newFixture(t), server).Failure.Code)
}

func TestServerLatencyNamesAnUnsupportedFeature(t *testing.T) {
	server := contract.Server{Protocol: "vless", Host: "vpn.test", Port: 443, UUID: wrongUUID, Network: "quic"}

	assert.Equal(t, contract.FailureUnsupportedFeature, measureServerLatency(newFixture(t), server).Failure.Code)
}

func TestServerLatencyReusesTheLoginOfTheConnectedSSHServer(t *testing.T) {
	// The hostname does not resolve, so a second login would fail.
	server := contract.Server{Protocol: "ssh", Host: "missing.test", Port: 22, User: "user", Password: "password"}
	fixture := newFixture(t)
	fixture.tunnel.Store(&Tunnel{Server: server, Dialer: fixture.network.NewDirect()})

	assert.NotNil(t, measureServerLatency(fixture, server).LatencyMs)
}
