package relay

import (
	"context"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testapp"
)

// limitedServer counts UDP flows, and refuses TCP while one is open.
type limitedServer struct {
	outbound.Outbound
	closesUDP            bool
	dialCount, openCount atomic.Int32
}

func (f *fixture) useLimitedServer(t *testing.T, server *limitedServer) {
	server.Outbound = loopbackOutbound{Outbound: newDirect()}
	f.useOutbound(t, server)
}

func (server *limitedServer) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	if server.openCount.Load() > 0 {
		return nil, &contract.Failure{Code: contract.FailurePortRefused}
	}
	return server.Outbound.DialTCP(ctx, address)
}

func (server *limitedServer) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	server.dialCount.Add(1)
	server.openCount.Add(1)
	conn, err := server.Outbound.ListenUDP(ctx, destination)
	if server.closesUDP {
		conn.Close()
	}
	return countedPacketConn{conn, server}, err
}

type countedPacketConn struct {
	outbound.PacketConn
	server *limitedServer
}

func (conn countedPacketConn) Close() error {
	conn.server.openCount.Add(-1)
	return conn.PacketConn.Close()
}

func TestTCPWorksAfterMoreUDPSocketsThanTheFlowLimit(t *testing.T) {
	f := newFixture(t)
	for range 3 * testFlowLimit {
		newPeer(t, f.ListenUDP(t))()
	}

	app, destination := f.ConnectTCPPair(t, testapp.PublicIPv4Address)

	testapp.RequireDelivery(t, app, destination)
}

func TestIdleSocketsAreEvictedBeforeAnActiveOne(t *testing.T) {
	f := newFixture(t)
	getExternalPort := newPeer(t, f.ListenUDP(t))
	expectedPort := getExternalPort()

	for range 3 * testFlowLimit {
		newPeer(t, f.ListenUDP(t))()
		f.clock.Advance(time.Millisecond)
		require.Equal(t, expectedPort, getExternalPort())
	}

	assert.Eventually(t, func() bool { return len(f.relay.listFlows()) == testFlowLimit }, testapp.Timeout, testapp.PollInterval)
}

func TestIdleUDPFlowMakesRoomWhenTheServerRefusesTCP(t *testing.T) {
	f, server := newFixture(t), &limitedServer{}
	f.useLimitedServer(t, server)
	newPeer(t, f.ListenUDP(t))()
	f.clock.Advance(minEvictionIdleTime)
	listener, destination := testapp.ListenTCP(t, testapp.PublicIPv4Address)

	f.ConnectTCP(t, destination)

	require.Eventually(t, func() bool { return server.openCount.Load() == 0 }, testapp.Timeout, testapp.PollInterval)
	assert.Eventually(t, func() bool {
		f.clock.Advance(serverCloseDelay)
		_ = listener.SetDeadline(time.Now().Add(10 * time.Millisecond))
		conn, err := listener.Accept()
		return err == nil && conn.Close() == nil
	}, testapp.Timeout, testapp.PollInterval)
}

func TestServerThatClosesUDPFlowsIsDialedOnceForSeveralSockets(t *testing.T) {
	f, server := newFixture(t), &limitedServer{closesUDP: true}
	f.useLimitedServer(t, server)

	for range 3 {
		testapp.RequireUDPRefusal(t, f.ConnectUDP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, 443)))
	}

	assert.EqualValues(t, 1, server.dialCount.Load())
}

func TestRefusedUDPIsTriedAgainAfterTheBackoff(t *testing.T) {
	f, server := newFixture(t), &limitedServer{closesUDP: true}
	f.useLimitedServer(t, server)
	socket := f.ConnectUDP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, 443))
	testapp.RequireUDPRefusal(t, socket)

	f.clock.Advance(minUDPBackoff)

	assert.Eventually(t, func() bool {
		_, _ = socket.Write([]byte("datagram"))
		return server.dialCount.Load() == 2
	}, testapp.Timeout, testapp.PollInterval)
}

func newUDPFlowID(sourcePort, destinationPort uint16) flowID {
	return flowID{protocol: protocolUDP, source: netip.AddrPortFrom(testapp.IPv4Address, sourcePort), destination: netip.AddrPortFrom(testapp.PublicIPv4Address, destinationPort)}
}

func TestBackoffAllowsSixAttemptsInThirtySeconds(t *testing.T) {
	var backoff udpBackoff
	startTime, attemptCount := time.Now(), 0

	for index := range uint16(300) {
		id, now := newUDPFlowID(40000, 1+index), startTime.Add(time.Duration(index)*100*time.Millisecond)
		if !backoff.isRefused(id, now) {
			attemptCount++
			backoff.recordRefusal(id, now)
		}
	}

	assert.Equal(t, 6, attemptCount)
}

func TestRefusedQUICLeavesOtherPortsUsable(t *testing.T) {
	var backoff udpBackoff
	now := time.Now()

	backoff.recordRefusal(newUDPFlowID(40000, 443), now)

	assert.False(t, backoff.isRefused(newUDPFlowID(40001, 3478), now))
}
