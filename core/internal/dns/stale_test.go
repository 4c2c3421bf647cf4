package dns

import (
	"context"
	"errors"
	"net/netip"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/hostname"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const (
	lookupTime = 150 * time.Millisecond
	answerTTL  = time.Minute
	oldAddress = "203.0.113.1"
	newAddress = "203.0.113.2"
)

var firstOrigin = Origin{Server: contract.Server{ID: "first"}}

// staleFixture is a tunnel Forwarder whose resolver takes lookupTime.
type staleFixture struct {
	Forwarder
	t *testing.T
	// addresses answer an A question. Every other answer is empty.
	addresses []string
	rcode     int
	err       error
	missCount int
}

func runStaleTest(t *testing.T, test func(t *testing.T, f *staleFixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &staleFixture{t: t, addresses: []string{oldAddress}}
		f.OnCacheMiss = func() { f.missCount++ }
		f.UseTunnel(f.exchangeQuery, new(firstOrigin))
		defer f.Close()
		test(t, f)
	})
}

func (f *staleFixture) exchangeQuery(ctx context.Context, packedQuery []byte) ([]byte, error) {
	query := dnstest.Query{Msg: parseQuery(packedQuery)}
	response, err := dnstest.NewAnswer(query), f.err
	response.Rcode, response.Ns = f.rcode, dnstest.NewAnswer(query, "60 SOA ns.test. admin.test. 1 1 1 1 60").Answer
	for _, address := range f.addresses {
		if query.Question[0].Qtype == wire.TypeA && f.rcode == wire.RcodeSuccess {
			response.Answer = append(response.Answer, dnstest.NewAnswer(query, "60 A "+address).Answer...)
		}
	}
	select {
	case <-time.After(lookupTime):
		packedResponse, packErr := response.Pack()
		return packedResponse, errors.Join(err, packErr)
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (f *staleFixture) lookUp(recordType uint16) (response *wire.Msg, duration time.Duration) {
	startTime := time.Now()
	response = sendDatagram(f.t, &f.Forwarder, newQuery(siteName, recordType))
	synctest.Wait()
	return response, time.Since(startTime)
}

func (f *staleFixture) lookUpAddress() string {
	response, _ := f.lookUp(wire.TypeA)
	require.NotEmpty(f.t, response.Answer)
	return wire.Field(response.Answer[0], 1)
}

// expireAnswer caches the current answer, lets its TTL run out, and moves the name to newAddress.
func (f *staleFixture) expireAnswer() {
	f.lookUp(wire.TypeA)
	time.Sleep(answerTTL)
	f.addresses = []string{newAddress}
}

func (f *staleFixture) newRouter(rules ...string) *Router {
	router := NewRouter(&f.Forwarder, f.exchangeQuery, hostname.NewTable(clockwork.NewRealClock()))
	f.t.Cleanup(router.Close)
	router.SetRules(policy.NewRoutes(routingtest.CompileLists(f.t, routingtest.NewList(routing.SourceUser, rules...)), contract.Server{}, true))
	return router
}

func TestExpiredAnswerIsServedAtOnceWithATTLOfOneSecond(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		f.expireAnswer()

		response, duration := f.lookUp(wire.TypeA)

		assert.Zero(t, duration)
		assert.Equal(t, siteName+"\t1\tIN\tA\t"+oldAddress, response.Answer[0].String())
	})
}

func TestExpiredAnswerIsRefreshedInTheBackground(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		f.expireAnswer()

		f.lookUp(wire.TypeA)
		time.Sleep(time.Second)

		assert.Equal(t, newAddress, f.lookUpAddress())
	})
}

func TestExpiredAnswerIsServedFor30Minutes(t *testing.T) {
	for age, expected := range map[time.Duration]string{30 * time.Minute: oldAddress, 30*time.Minute + time.Second: newAddress} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			f.expireAnswer()

			time.Sleep(age)

			assert.Equal(t, expected, f.lookUpAddress(), age)
		})
	}
}

func TestExpiredAnswerIsNotServedAfterItsRefreshFailed(t *testing.T) {
	for name, breakResolver := range map[string]func(*staleFixture){
		"error":    func(f *staleFixture) { f.err = context.DeadlineExceeded },
		"SERVFAIL": func(f *staleFixture) { f.rcode = wire.RcodeServerFailure },
		"NXDOMAIN": func(f *staleFixture) { f.rcode = wire.RcodeNameError },
	} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			f.expireAnswer()
			breakResolver(f)
			f.lookUp(wire.TypeA)
			time.Sleep(time.Second)

			response, _ := f.lookUp(wire.TypeA)

			assert.Empty(t, response.Answer, name)
		})
	}
}

func TestExpiredAnswerWithANonPublicAddressIsNotServed(t *testing.T) {
	for _, address := range []string{"192.168.1.5", "100.64.0.1", "127.0.0.1", "0.0.0.0", "198.18.0.1"} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			f.addresses = []string{oldAddress, address}

			f.expireAnswer()

			assert.Equal(t, newAddress, f.lookUpAddress(), address)
		})
	}
}

func TestExpiredEmptyAnswerIsServedOnlyBesidePublicAddresses(t *testing.T) {
	for name, test := range map[string]struct {
		addresses        []string
		recordType       uint16
		expectedDuration time.Duration
	}{
		"AAAA":                     {[]string{oldAddress}, wire.TypeAAAA, 0},
		"HTTPS":                    {[]string{oldAddress}, wire.TypeHTTPS, 0},
		"TXT":                      {[]string{oldAddress}, wire.TypeTXT, lookupTime},
		"AAAA of a private name":   {[]string{"10.0.0.1"}, wire.TypeAAAA, lookupTime},
		"AAAA without any address": {nil, wire.TypeAAAA, lookupTime},
	} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			f.addresses = test.addresses
			f.lookUp(test.recordType)
			f.expireAnswer()

			_, duration := f.lookUp(test.recordType)

			assert.Equal(t, test.expectedDuration, duration, name)
		})
	}
}

func TestCacheOutlivesAReconnectOnlyToTheSameOrigin(t *testing.T) {
	for name, test := range map[string]struct {
		origin   *Origin
		expected string
	}{
		"same origin":    {new(firstOrigin), oldAddress},
		"other server":   {&Origin{Server: contract.Server{ID: "second"}}, newAddress},
		"other resolver": {&Origin{firstOrigin.Server, []contract.Resolver{{ID: "custom"}}}, newAddress},
		"no connection":  {nil, newAddress},
	} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			f.expireAnswer()

			f.UseTunnel(f.exchangeQuery, nil)
			f.UseTunnel(f.exchangeQuery, test.origin)

			assert.Equal(t, test.expected, f.lookUpAddress(), name)
		})
	}
}

func TestReconnectDuringARefreshKeepsTheExpiredAnswer(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		f.expireAnswer()
		f.lookUp(wire.TypeA)
		time.Sleep(refreshDelay + lookupTime/2)

		f.UseTunnel(f.exchangeQuery, new(firstOrigin))
		synctest.Wait()

		assert.Equal(t, oldAddress, f.lookUpAddress())
	})
}

func TestControlHonoursTheTTL(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		network := underlay.New(&testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver(siteName + " 60 A " + oldAddress)})
		network.SetState(contract.Network{ID: "wifi"})
		f.UseControl(network, nil, func() {})
		f.expireAnswer()

		response, _ := f.lookUp(wire.TypeA)

		assert.EqualValues(t, 60, response.Answer[0].Header().Ttl)
	})
}

func TestRouterServesExpiredAnswersOnlyForNamesThatUseTheServer(t *testing.T) {
	for rule, expected := range map[string]string{"server test": oldAddress, "direct test": newAddress} {
		runStaleTest(t, func(t *testing.T, f *staleFixture) {
			router := f.newRouter(rule)
			exchange := func(ctx context.Context, query []byte) ([]byte, error) { return router.AnswerUDP(ctx, query), nil }
			_, err := Lookup(t.Context(), exchange, siteName, wire.TypeA)
			require.NoError(t, err)
			f.expireAnswer()

			response, err := Lookup(t.Context(), exchange, siteName, wire.TypeA)

			require.NoError(t, err)
			assert.Equal(t, expected, wire.Field(response.Answer[0], 1), rule)
		})
	}
}

func TestHasAddressLooksPastAnExpiredAnswer(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		f.expireAnswer()

		assert.True(t, f.newRouter().HasAddress(t.Context(), hostname.Normalize(siteName), netip.MustParseAddr(newAddress)))
	})
}

func TestOnlyAnAddressLookupThatWaitsIsReportedAsAMiss(t *testing.T) {
	runStaleTest(t, func(t *testing.T, f *staleFixture) {
		f.expireAnswer()

		f.lookUp(wire.TypeA)
		f.lookUp(wire.TypeTXT)

		assert.Equal(t, 1, f.missCount)
	})
}
