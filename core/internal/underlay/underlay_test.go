package underlay_test

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/miekg/dns"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"homeport/core/internal/contract"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

var (
	ipv4    = netip.MustParseAddr("192.0.2.1")
	ipv6    = netip.MustParseAddr("2001:db8::1")
	resolve = testplatform.NewResolver("vpn.test. 60 IN A 192.0.2.1", "vpn.test. 60 IN AAAA 2001:db8::1", "ipv6.test. 60 IN AAAA 2001:db8::1")
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// newSlowPlatform delays the answers for recordType by 5 seconds.
func newSlowPlatform(t *testing.T, recordType uint16) *testplatform.Platform {
	t.Cleanup(func() { time.Sleep(5 * time.Second) })
	return &testplatform.Platform{QuerySystemDNSFunc: func(packedQuery []byte) ([]byte, error) {
		var query dns.Msg
		if query.Unpack(packedQuery) == nil && query.Question[0].Qtype == recordType {
			time.Sleep(5 * time.Second)
		}
		return resolve(packedQuery)
	}}
}

func resolveHost(t *testing.T, network *underlay.Network, host string) []netip.Addr {
	t.Helper()
	addresses, err := network.ResolveHost(t.Context(), host)
	require.NoError(t, err)
	return addresses
}

func listenTCP(t *testing.T) netip.AddrPort {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return netip.MustParseAddrPort(listener.Addr().String())
}

func TestResolveHostPutsSlowIPv4AnswerFirst(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, []netip.Addr{ipv4, ipv6}, resolveHost(t, underlay.New(newSlowPlatform(t, dns.TypeA)), "VPN.test"))
	})
}

func TestResolveHostDoesNotWaitForSlowIPv6Answer(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, []netip.Addr{ipv4}, resolveHost(t, underlay.New(newSlowPlatform(t, dns.TypeAAAA)), "vpn.test"))
	})
}

func TestResolveHostWaitsForIPv6OnlyHost(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, []netip.Addr{ipv6}, resolveHost(t, underlay.New(newSlowPlatform(t, dns.TypeAAAA)), "ipv6.test"))
	})
}

func TestResolveHostReportsUnknownName(t *testing.T) {
	_, err := underlay.New(&testplatform.Platform{}).ResolveHost(t.Context(), "missing.test")

	require.ErrorIs(t, err, underlay.ErrHostNotFound)
}

func TestResolveHostTreatsUnspecifiedAddressAsUnknownName(t *testing.T) {
	platform := &testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver("blocked.test. 60 IN A 0.0.0.0")}

	_, err := underlay.New(platform).ResolveHost(t.Context(), "blocked.test")

	require.ErrorIs(t, err, underlay.ErrHostNotFound)
}

func TestResolveHostCachesForTTL(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		platform := &testplatform.Platform{QuerySystemDNSFunc: resolve}
		network := underlay.New(platform)

		for range 3 {
			resolveHost(t, network, "vpn.test")
			time.Sleep(40 * time.Second)
		}

		require.EqualValues(t, 4, platform.QueryCount.Load())
	})
}

func TestResolveHostMergesConcurrentLookups(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		platform := newSlowPlatform(t, dns.TypeA)
		network := underlay.New(platform)

		var lookups sync.WaitGroup
		for range 10 {
			lookups.Go(func() { resolveHost(t, network, "vpn.test") })
		}
		lookups.Wait()

		require.EqualValues(t, 2, platform.QueryCount.Load())
	})
}

func TestNetworkChangeClearsHostCache(t *testing.T) {
	platform := &testplatform.Platform{QuerySystemDNSFunc: resolve}
	network := underlay.New(platform)
	resolveHost(t, network, "ipv6.test")

	network.SetState(contract.Network{ID: "mobile"})
	resolveHost(t, network, "ipv6.test")

	require.EqualValues(t, 4, platform.QueryCount.Load())
}

func TestOnlyNewNetworkIDCancelsContext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := underlay.New(&testplatform.Platform{})
		network.SetState(contract.Network{ID: "wifi"})
		ctx, cancel := network.WithNetworkChange(t.Context())
		defer cancel()

		network.SetState(contract.Network{ID: "wifi", IsValidated: true})
		synctest.Wait()
		require.NoError(t, ctx.Err())

		network.SetState(contract.Network{ID: "mobile"})
		synctest.Wait()
		require.ErrorIs(t, context.Cause(ctx), underlay.ErrNetworkChanged)
	})
}

func TestExchangeDNSReturnsWhenContextEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()
		query, err := new(dns.Msg).SetQuestion("vpn.test.", dns.TypeA).Pack()
		require.NoError(t, err)

		_, err = underlay.New(newSlowPlatform(t, dns.TypeA)).ExchangeDNS(ctx, query)

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestDialAddressesFallsBackAfterFailedAttempt(t *testing.T) {
	address := listenTCP(t)
	platform := &testplatform.Platform{}
	platform.ProtectSocketFunc = func(int32) error {
		if platform.ProtectCount.Load() == 1 {
			return errors.New("first attempt fails")
		}
		return nil
	}

	conn, err := underlay.New(platform).DialAddresses(t.Context(), []netip.Addr{netip.IPv6Loopback(), address.Addr()}, address.Port())

	require.NoError(t, err)
	require.NoError(t, conn.Close())
}

func TestDirectRefusesSocketsThatCannotBeProtected(t *testing.T) {
	direct := underlay.New(&testplatform.Platform{ProtectSocketFunc: func(int32) error { return errors.New("protect failed") }}).NewDirect()
	defer direct.Close()
	address := listenTCP(t)

	_, tcpErr := direct.DialTCP(t.Context(), address.String())
	_, udpErr := direct.ListenUDP(t.Context(), address)

	require.ErrorIs(t, tcpErr, underlay.ErrProtectFailed)
	require.ErrorIs(t, udpErr, underlay.ErrProtectFailed)
}

func TestDirectReportsIPv4SourceUnmapped(t *testing.T) {
	peer, err := net.ListenPacket("udp", "127.0.0.1:0")
	require.NoError(t, err)
	defer peer.Close()
	destination := netip.MustParseAddrPort(peer.LocalAddr().String())
	conn, err := underlay.New(&testplatform.Platform{}).NewDirect().ListenUDP(t.Context(), destination)
	require.NoError(t, err)
	defer conn.Close()
	_, err = conn.WriteToUDPAddrPort([]byte("request"), destination)
	require.NoError(t, err)
	_, client, err := peer.ReadFrom(make([]byte, 16))
	require.NoError(t, err)
	_, err = peer.WriteTo([]byte("reply"), client)
	require.NoError(t, err)

	_, source, err := conn.ReadFromUDPAddrPort(make([]byte, 16))

	require.NoError(t, err)
	require.Equal(t, destination, source)
}

func TestDirectCloseEndsItsFlows(t *testing.T) {
	direct := underlay.New(&testplatform.Platform{}).NewDirect()
	stream, err := direct.DialTCP(t.Context(), listenTCP(t).String())
	require.NoError(t, err)

	require.NoError(t, direct.Close())

	_, err = stream.Read(make([]byte, 1))
	require.ErrorIs(t, err, net.ErrClosed)
}
