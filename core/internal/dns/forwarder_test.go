package dns

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
)

func answerLargeText(query dnstest.Query) *wire.Msg {
	return dnstest.NewAnswer(query, slices.Repeat([]string{"60 TXT " + strings.Repeat("x", 200)}, 30)...)
}

// runOnBothTransports runs test with a forwarder that uses TCP, and one that uses DoH.
func runOnBothTransports(t *testing.T, newHandler func() dnstest.Handler, test func(*testing.T, *Forwarder, *dnstest.Server)) {
	t.Run("TCP", func(t *testing.T) {
		server := dnstest.Start(t, "a", newHandler())
		test(t, newTunnelForwarder(t, server.Plain), server)
	})
	t.Run("DoH", func(t *testing.T) {
		server := dnstest.Start(t, "a", newHandler())
		test(t, newTunnelForwarder(t, server.DoH), server)
	})
}

func newAddressHandler() dnstest.Handler { return dnstest.AnswerAddress }

func TestForwarderPipelinesQueriesOnOneConnection(t *testing.T) {
	const queryCount = 20
	answerOnceAllArrived := func() dnstest.Handler {
		var arrivals sync.WaitGroup
		var names sync.Map
		arrivals.Add(queryCount)
		return func(query dnstest.Query) *wire.Msg {
			if _, isRepeated := names.LoadOrStore(query.Question[0].Name, true); !isRepeated {
				arrivals.Done()
			}
			arrivals.Wait()
			return dnstest.AnswerAddress(query)
		}
	}
	runOnBothTransports(t, answerOnceAllArrived, func(t *testing.T, forwarder *Forwarder, server *dnstest.Server) {
		var lookups sync.WaitGroup
		for index := range queryCount {
			name := fmt.Sprintf("site%d.test.", index)
			lookups.Go(func() { assert.Equal(t, name, resolveName(t, forwarder, name).Answer[0].Header().Name) })
		}
		lookups.Wait()

		assert.Equal(t, server.GetQueries("site0.test.")[0].Source, server.GetQueries("site19.test.")[0].Source)
	})
}

func TestForwarderReconnectsAfterAResolverRestart(t *testing.T) {
	runOnBothTransports(t, newAddressHandler, func(t *testing.T, forwarder *Forwarder, server *dnstest.Server) {
		resolveName(t, forwarder, "first.test.")
		server.CloseConnections()

		assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1)
	})
}

func TestForwarderReplacesAConnectionThatWentSilent(t *testing.T) {
	t.Parallel()
	answerOncePerConnection := func() dnstest.Handler {
		var sources sync.Map
		return func(query dnstest.Query) *wire.Msg {
			if _, isKnown := sources.LoadOrStore(query.Source, true); isKnown {
				return nil
			}
			return dnstest.AnswerAddress(query)
		}
	}
	runOnBothTransports(t, answerOncePerConnection, func(t *testing.T, forwarder *Forwarder, _ *dnstest.Server) {
		resolveName(t, forwarder, "first.test.")

		assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1)
	})
}

func TestForwarderAnswersFromTheCacheWhateverTheCookie(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	forwarder := newTunnelForwarder(t, server.Plain)

	for _, cookie := range []string{"0000000000000001", "0000000000000002"} {
		query := newQuery(siteName, wire.TypeA)
		query.IsEdns0().Option = []wire.EDNS0{&wire.EDNS0_COOKIE{Code: wire.EDNS0COOKIE, Cookie: cookie}}
		assert.Len(t, sendDatagram(t, forwarder, query).Answer, 1)
	}

	assert.Len(t, server.GetQueries(siteName), 1)
}

func TestForwarderMergesIdenticalPendingQueries(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var exchangeCount atomic.Int64
		forwarder := &Forwarder{upstream: newUpstream()}
		defer forwarder.Close()
		forwarder.upstream.exchange = func(context.Context, []byte) ([]byte, error) {
			exchangeCount.Add(1)
			time.Sleep(time.Second)
			return newResponse(wire.RcodeSuccess, "0 A 192.0.2.1").Pack()
		}

		var lookups sync.WaitGroup
		for range 10 {
			lookups.Go(func() { assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1) })
		}
		lookups.Wait()

		assert.EqualValues(t, 1, exchangeCount.Load())
	})
}

func TestExchangeBypassesTheCache(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	forwarder := newTunnelForwarder(t, server.Plain)
	sendDatagram(t, forwarder, newQuery(siteName, wire.TypeA))

	_, err := Lookup(t.Context(), forwarder.Exchange, siteName, wire.TypeA)

	require.NoError(t, err)
	assert.Len(t, server.GetQueries(siteName), 2)
}

func TestForwarderPrefersTheResolverThatAnsweredLast(t *testing.T) {
	closing := startTCPServer(t, func(*wire.Conn) {})
	working := dnstest.Start(t, "b", dnstest.AnswerAddress).Plain
	dialer := &recordingDialer{}
	forwarder := newTunnelForwarder(t)
	forwarder.UseTunnel(NewClient(t.Context(), dialer, []contract.Resolver{closing, working}).Exchange, &Origin{})

	assert.Len(t, resolveName(t, forwarder, "first.test.").Answer, 1)
	assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1)
	assert.Equal(t, []string{closing.Addresses[0], working.Addresses[0]}, dialer.getAddresses())
}

func TestForwarderUsesTheSecondResolverWhenTheFirstIsSilent(t *testing.T) {
	silent, working := dnstest.Start(t, "a", ignoreQuery), dnstest.Start(t, "b", dnstest.AnswerAddress)

	assert.Len(t, resolveName(t, newTunnelForwarder(t, silent.Plain, working.Plain), siteName).Answer, 1)
}

func TestTunnelLeavesTheDoHHostnameToTheServer(t *testing.T) {
	resolver := dnstest.Start(t, "a", dnstest.AnswerAddress).DoH
	resolver.DoHURL = strings.Replace(resolver.DoHURL, "127.0.0.1", "example.com", 1)
	dialer := &recordingDialer{}
	forwarder := newTunnelForwarder(t)
	forwarder.UseTunnel(NewClient(t.Context(), dialer, []contract.Resolver{resolver}).Exchange, &Origin{})

	assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1)
	assert.Contains(t, dialer.getAddresses()[0], "example.com:")
}

func TestForwarderRejectsADoHCertificateForAnotherName(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	resolver := contract.Resolver{DoHURL: strings.Replace(server.DoH.DoHURL, "127.0.0.1", "other.test", 1)}

	assert.Equal(t, wire.RcodeServerFailure, resolveName(t, newTunnelForwarder(t, resolver), siteName).Rcode)
	assert.Empty(t, server.GetQueries(siteName))
}

func TestTunnelForwardsLocalNamesToo(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)

	resolveName(t, newTunnelForwarder(t, server.Plain), "printer.lan.")

	assert.Len(t, server.GetQueries("printer.lan."), 1)
}

func TestUseTunnelRepeatsAPendingQueryOnTheNewOutbound(t *testing.T) {
	forwarder := newTunnelForwarder(t)
	working := dnstest.Start(t, "b", dnstest.AnswerAddress)
	silent := dnstest.Start(t, "a", func(dnstest.Query) *wire.Msg {
		forwarder.UseTunnel(NewClient(t.Context(), &recordingDialer{}, []contract.Resolver{working.Plain}).Exchange, &Origin{})
		return nil
	})
	forwarder.UseTunnel(NewClient(t.Context(), &recordingDialer{}, []contract.Resolver{silent.Plain}).Exchange, &Origin{})

	assert.Len(t, resolveName(t, forwarder, siteName).Answer, 1)
}

func TestForwarderAnswersSERVFAILWhenTheOutboundFails(t *testing.T) {
	forwarder := newTunnelForwarder(t)
	forwarder.UseTunnel(NewClient(t.Context(), &recordingDialer{err: io.EOF}, []contract.Resolver{{Addresses: []string{"192.0.2.1"}}}).Exchange, &Origin{})

	assert.Equal(t, wire.RcodeServerFailure, resolveName(t, forwarder, siteName).Rcode)
}

func TestForwarderAnswersSERVFAILWithoutAnUpstream(t *testing.T) {
	assert.Equal(t, wire.RcodeServerFailure, resolveName(t, new(Forwarder), siteName).Rcode)
}

func TestAnswerUDPTruncatesALargeResponse(t *testing.T) {
	forwarder := newTunnelForwarder(t, dnstest.Start(t, "a", answerLargeText).Plain)

	response := sendDatagram(t, forwarder, newQuery(siteName, wire.TypeTXT))

	assert.True(t, response.Truncated)
	assert.Empty(t, response.Answer)
}

func TestServeTCPReturnsALargeResponseInFull(t *testing.T) {
	forwarder := newTunnelForwarder(t, dnstest.Start(t, "a", answerLargeText).Plain)
	clientEnd, forwarderEnd := net.Pipe()
	go forwarder.ServeTCP(t.Context(), forwarderEnd)
	client := &wire.Conn{Conn: clientEnd}

	require.NoError(t, client.WriteMsg(newQuery(siteName, wire.TypeTXT)))
	response, err := client.ReadMsg()

	require.NoError(t, err)
	assert.Len(t, response.Answer, 30)
}

func TestForwarderPassesOnARecordThatTheLibraryRejects(t *testing.T) {
	// This HTTPS record has its keys in descending order.
	const recordData = "000100" + "0003000201bb" + "00010003026832"
	server := dnstest.Start(t, "a", func(query dnstest.Query) *wire.Msg {
		response := dnstest.NewAnswer(query)
		header := wire.RR_Header{Name: siteName, Rrtype: wire.TypeHTTPS, Class: wire.ClassINET, Ttl: 60}
		response.Answer = []wire.RR{&wire.RFC3597{Hdr: header, Rdata: recordData}}
		return response
	})
	query, err := newQuery(siteName, wire.TypeHTTPS).Pack()
	require.NoError(t, err)

	response := newTunnelForwarder(t, server.Plain).AnswerUDP(t.Context(), query)

	assert.Contains(t, fmt.Sprintf("%x", response), recordData)
}

func TestAnswerUDPAnswersOrDropsEveryCorruptQuery(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	query := newQuery(siteName, wire.TypeA)
	query.Id = 1
	packedQuery, err := query.Pack()
	require.NoError(t, err)
	for range 20_000 {
		datagram := slices.Clone(packedQuery[:len(packedQuery)-random.IntN(2)*random.IntN(len(packedQuery))])
		for range 3 {
			datagram[random.IntN(len(datagram))] = byte(random.Uint32())
		}

		if response := new(Forwarder).AnswerUDP(t.Context(), datagram); response != nil {
			require.True(t, isResponseHeader(response))
			require.Equal(t, getID(datagram), getID(response))
		}
	}
}

func BenchmarkCachedLookup(b *testing.B) {
	forwarder := newTunnelForwarder(b, dnstest.Start(b, "a", dnstest.AnswerAddress).Plain)
	query, err := newQuery(siteName, wire.TypeA).Pack()
	require.NoError(b, err)
	for b.Loop() {
		forwarder.AnswerUDP(b.Context(), query)
	}
}
