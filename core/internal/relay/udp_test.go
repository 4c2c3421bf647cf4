package relay

import (
	"net"
	"net/netip"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/testapp"
)

// newPeer returns a function that exchanges a datagram with a new peer and
// returns the external port that the peer saw.
func newPeer(t *testing.T, socket net.PacketConn) (getExternalPort func() uint16) {
	peer, destination := testapp.ListenUDP(t, testapp.PublicIPv4Address)
	return func() uint16 {
		payload := []byte("datagram")
		_, err := socket.WriteTo(payload, net.UDPAddrFromAddrPort(destination))
		require.NoError(t, err)
		_, external, err := peer.ReadFromUDPAddrPort(payload)
		require.NoError(t, err)
		_, err = peer.WriteToUDPAddrPort(payload, external)
		require.NoError(t, err)
		_, sender, err := socket.ReadFrom(payload)
		require.NoError(t, err)
		require.Equal(t, destination.String(), sender.String())
		return external.Port()
	}
}

func TestSocketKeepsOneExternalPortForAllPeers(t *testing.T) {
	socket := newFixture(t).ListenUDP(t)

	assert.Equal(t, newPeer(t, socket)(), newPeer(t, socket)())
}

func TestSocketKeepsItsExternalPortAfterFourSilentMinutes(t *testing.T) {
	f := newFixture(t)
	getExternalPort := newPeer(t, f.ListenUDP(t))
	expectedPort := getExternalPort()

	for range 4 * time.Minute / shortAssociationTimeout {
		f.clock.Advance(shortAssociationTimeout)
		require.NoError(t, f.clock.BlockUntilContext(t.Context(), 1))
	}

	assert.Equal(t, expectedPort, getExternalPort())
}

func TestIdleAssociationIsReleased(t *testing.T) {
	f := newFixture(t)
	newPeer(t, f.ListenUDP(t))()

	assert.Eventually(t, func() bool {
		f.clock.Advance(associationTimeout)
		return len(f.relay.listFlows()) == 0
	}, testapp.Timeout, testapp.PollInterval)
}

func TestAssociationThatExpiredDuringSuspendIsReplaced(t *testing.T) {
	f := newFixture(t)
	getExternalPort := newPeer(t, f.ListenUDP(t))
	getExternalPort()
	expired := f.relay.listFlows()[0]

	f.relay.mutex.Lock()
	for _, idle := range f.relay.associations {
		idle.lastActivityTimeNs.Add(-associationTimeout.Nanoseconds())
	}
	f.relay.mutex.Unlock()
	getExternalPort()

	assert.Error(t, expired.ctx.Err())
}

func TestSocketMovesToTheNextUpstream(t *testing.T) {
	f := newFixture(t)
	getExternalPort := newPeer(t, f.ListenUDP(t))
	previousPort := getExternalPort()

	f.useProxy(t, loopbackOutbound{})

	assert.NotEqual(t, previousPort, getExternalPort())
}

func TestServerWithoutUDPRefusesDatagrams(t *testing.T) {
	f := newFixture(t)
	f.useProxy(t, loopbackOutbound{refusesUDP: true})

	testapp.RequireUDPRefusal(t, f.ConnectUDP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, 443)))
}

func TestServerWithoutUDPLeavesLookupsToTheResolver(t *testing.T) {
	f := newFixture(t)
	f.useProxy(t, loopbackOutbound{refusesUDP: true})

	testapp.RequireEcho(t, f.ConnectUDP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, 53)))
}

func TestBlockingAnAppRefusesItsOpenSocket(t *testing.T) {
	testapp.RunForEachFamily(t, func(t *testing.T, address netip.Addr) {
		f := newFixture(t)
		f.useControl(contract.AppModeAllow)
		peer, destination := testapp.ListenUDP(t, address)
		socket := f.ConnectUDP(t, destination)
		testapp.RequireDelivery(t, socket, peer)

		f.useControl(contract.AppModeBlock)

		testapp.RequireUDPRefusal(t, socket)
	})
}

func TestReusedPortLosesThePermissionOfItsPreviousOwner(t *testing.T) {
	f := newFixture(t)
	f.useControl(contract.AppModeAllow)
	peer, destination := testapp.ListenUDP(t, testapp.PublicIPv4Address)
	socket := f.ConnectUDP(t, destination)
	testapp.RequireDelivery(t, socket, peer)

	f.owner.Store(&contract.ConnectionOwner{UID: 10002})
	f.clock.Advance(2 * ownerCacheTimeout)

	testapp.RequireUDPRefusal(t, socket)
}

func TestIdleUDPFlowsHoldNoReplyBuffer(t *testing.T) {
	f := newFixture(t)
	initialHeapBytes := getLiveHeapBytes()

	for range testFlowLimit {
		newPeer(t, f.ListenUDP(t))()
	}

	assert.Eventually(t, func() bool {
		return (getLiveHeapBytes()-initialHeapBytes)/testFlowLimit < netstack.MaxDatagramSize/2
	}, testapp.Timeout, 10*time.Millisecond)
}

func getLiveHeapBytes() int {
	// The second collection empties each sync.Pool.
	runtime.GC()
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}
