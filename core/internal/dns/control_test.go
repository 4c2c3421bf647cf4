package dns

import (
	"strings"
	"sync/atomic"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/underlay"
)

type controlFixture struct {
	*Forwarder
	// reportedStatus is the value of GetStatus at the last onStatusChange.
	reportedStatus atomic.Pointer[contract.ResolverStatus]
}

func startControl(t *testing.T, network *underlay.Network, resolvers ...contract.Resolver) *controlFixture {
	control := &controlFixture{Forwarder: new(Forwarder)}
	control.useResolvers(network, resolvers...)
	t.Cleanup(control.Close)
	return control
}

func (control *controlFixture) useResolvers(network *underlay.Network, resolvers ...contract.Resolver) {
	control.UseControl(network, resolvers, func() { control.reportedStatus.Store(control.GetStatus()) })
}

func (control *controlFixture) waitForStatus(t *testing.T, expected contract.ResolverStatus) {
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Equal(t, &expected, control.reportedStatus.Load())
	}, 20*time.Second, 5*time.Millisecond)
}

// breakDoH answers DoH queries with another question while isBroken is set.
func breakDoH(isBroken *atomic.Bool) dnstest.Handler {
	isBroken.Store(true)
	return func(query dnstest.Query) *wire.Msg {
		response := dnstest.AnswerAddress(query)
		if isBroken.Load() && query.Transport == "HTTP/2.0" {
			response.Question = []wire.Question{{Name: "other.test."}}
		}
		return response
	}
}

func answerAfter(delay time.Duration) dnstest.Handler {
	return func(query dnstest.Query) *wire.Msg {
		time.Sleep(delay)
		return dnstest.AnswerAddress(query)
	}
}

func refuseQuery(query dnstest.Query) *wire.Msg {
	return new(wire.Msg).SetRcode(query.Msg, wire.RcodeRefused)
}

func TestControlDialsTheProvidersAddressWithHTTP2(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	provider := server.GetProvider()
	provider.DoHURL = strings.Replace(provider.DoHURL, "127.0.0.1", "example.com", 1)
	control := startControl(t, newNetwork(), provider)

	resolveName(t, control.Forwarder, siteName)

	assert.Equal(t, "HTTP/2.0", server.GetQueries(siteName)[0].Transport)
	assert.Equal(t, &contract.ResolverStatus{ID: "a", IsEncrypted: true}, control.GetStatus())
}

func TestControlResolvesACustomDoHHostnameOnTheUnderlyingNetwork(t *testing.T) {
	resolver := dnstest.Start(t, "custom", dnstest.AnswerAddress).DoH
	resolver.DoHURL = strings.Replace(resolver.DoHURL, "127.0.0.1", "example.com", 1)
	control := startControl(t, newNetwork("example.com. 60 A 127.0.0.1"), resolver)

	assert.Len(t, resolveName(t, control.Forwarder, siteName).Answer, 1)
}

func TestControlFallsBackToPort53AndReportsIt(t *testing.T) {
	server := dnstest.Start(t, "a", breakDoH(new(atomic.Bool)))
	control := startControl(t, newNetwork(), server.GetProvider())

	assert.Len(t, resolveName(t, control.Forwarder, siteName).Answer, 1)
	control.waitForStatus(t, contract.ResolverStatus{ID: "a", IsEncrypted: false})
}

func TestControlReturnsToDoHOnceItWorks(t *testing.T) {
	var isBroken atomic.Bool
	control := startControl(t, newNetwork(), dnstest.Start(t, "a", breakDoH(&isBroken)).GetProvider())
	control.waitForStatus(t, contract.ResolverStatus{ID: "a", IsEncrypted: false})

	isBroken.Store(false)
	resolveName(t, control.Forwarder, siteName)

	control.waitForStatus(t, contract.ResolverStatus{ID: "a", IsEncrypted: true})
}

func TestControlNeverDowngradesCustomDoH(t *testing.T) {
	control := startControl(t, newNetwork(siteName+" 60 A 192.0.2.9"), dnstest.Start(t, "custom", breakDoH(new(atomic.Bool))).DoH)

	assert.Equal(t, wire.RcodeServerFailure, resolveName(t, control.Forwarder, siteName).Rcode)
	assert.True(t, control.GetStatus().IsEncrypted)
}

func TestControlRepeatsALostDatagram(t *testing.T) {
	var queryCount atomic.Int64
	server := dnstest.Start(t, "a", func(query dnstest.Query) *wire.Msg {
		if queryCount.Add(1) == 1 {
			return nil
		}
		return dnstest.AnswerAddress(query)
	})

	assert.Len(t, resolveName(t, startControl(t, newNetwork(), server.Plain).Forwarder, siteName).Answer, 1)
}

func TestControlRepeatsATruncatedAnswerOverTCP(t *testing.T) {
	control := startControl(t, newNetwork(), dnstest.Start(t, "a", answerLargeText).Plain)

	response, err := Lookup(t.Context(), control.Exchange, siteName, wire.TypeTXT)

	require.NoError(t, err)
	assert.Len(t, response.Answer, 30)
}

func TestControlSendsOnlyLocalNamesToTheNetworksResolver(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	control := startControl(t, newNetwork(), server.Plain)
	for name, isLocal := range map[string]bool{
		"printer.":                   true,
		"Printer.LAN.":               true,
		"nas.home.arpa.":             true,
		"wiki.office.test.":          true,
		"20.1.168.192.in-addr.arpa.": true,
		"1.0.31.172.in-addr.arpa.":   true,
		"1.0.0.d.f.ip6.arpa.":        true,
		"1.0.32.172.in-addr.arpa.":   false,
		"backoffice.test.":           false,
		"lan.example.com.":           false,
		".":                          false,
	} {
		t.Run(name, func(t *testing.T) {
			// The network's resolver knows no name, and the provider knows all.
			assert.Equal(t, isLocal, resolveName(t, control.Forwarder, name).Rcode == wire.RcodeNameError)
			assert.Equal(t, isLocal, len(server.GetQueries(name)) == 0)
		})
	}
}

func TestAutoFastestSendsNamesOnlyToItsChoice(t *testing.T) {
	t.Parallel()
	silent := dnstest.Start(t, "silent", ignoreQuery)
	slow := dnstest.Start(t, "slow", answerAfter(200*time.Millisecond))
	fast := dnstest.Start(t, "fast", dnstest.AnswerAddress)
	control := startControl(t, newNetwork(), silent.GetProvider(), slow.GetProvider(), fast.GetProvider())

	assert.Len(t, resolveName(t, control.Forwarder, siteName).Answer, 1)

	control.waitForStatus(t, contract.ResolverStatus{ID: "fast", IsEncrypted: true})
	assert.Empty(t, append(silent.GetQueries(siteName), slow.GetQueries(siteName)...))
}

func TestAutoFastestChoosesAgainAfterANetworkChange(t *testing.T) {
	working, refusing := dnstest.Start(t, "a", dnstest.AnswerAddress).Plain, dnstest.Start(t, "b", refuseQuery).Plain
	control := startControl(t, newNetwork(), working, refusing)
	control.waitForStatus(t, contract.ResolverStatus{ID: "a"})

	working.ID, refusing.ID = "b", "a"
	control.useResolvers(newNetwork(), refusing, working)

	control.waitForStatus(t, contract.ResolverStatus{ID: "b"})
}

func TestChooseResolver(t *testing.T) {
	for name, testCase := range map[string]struct {
		current, other Timing
		expectedID     string
	}{
		"a gain of 20% and 5 ms":  {Timing{MedianMs: new(25.0)}, Timing{MedianMs: new(20.0)}, "other"},
		"a gain below 20%":        {Timing{MedianMs: new(100.0)}, Timing{MedianMs: new(81.0)}, "current"},
		"a gain below 5 ms":       {Timing{MedianMs: new(10.0)}, Timing{MedianMs: new(6.0)}, "current"},
		"faster with a failure":   {Timing{MedianMs: new(100.0)}, Timing{MedianMs: new(10.0), FailureCount: 1}, "current"},
		"the current one failing": {Timing{FailureCount: 3}, Timing{MedianMs: new(100.0)}, "other"},
		"both failing":            {Timing{FailureCount: 3}, Timing{FailureCount: 3}, "current"},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.current.ID, testCase.other.ID = "current", "other"

			assert.Equal(t, testCase.expectedID, chooseResolver([]Timing{testCase.other, testCase.current}, "current").ID)
		})
	}
}
