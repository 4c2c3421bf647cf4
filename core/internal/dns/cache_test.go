package dns

import (
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/dns/dnstest"
)

func newResponse(rcode int, records ...string) *wire.Msg {
	response := dnstest.NewAnswer(dnstest.Query{Msg: newQuery(siteName, wire.TypeA)}, records...)
	response.Rcode = rcode
	return response.SetEdns0(ednsSize, true)
}

// getAfterStoring returns nil when the cache has no entry at that age.
func getAfterStoring(t *testing.T, response *wire.Msg, age time.Duration) *wire.Msg {
	packedResponse, err := response.Pack()
	require.NoError(t, err)
	cache, now := newCache(), time.Now()
	cache.storeResponse("key", packedResponse, now)
	cachedResponse := cache.getResponse("key", now.Add(age))
	if cachedResponse == nil {
		return nil
	}
	cached := new(wire.Msg)
	require.NoError(t, cached.Unpack(cachedResponse))
	return cached
}

func TestCacheReducesEachTTLByTheAge(t *testing.T) {
	cached := getAfterStoring(t, newResponse(wire.RcodeSuccess, "300 CNAME other.test.", "60 A 192.0.2.1"), 25*time.Second)

	assert.EqualValues(t, 275, cached.Answer[0].Header().Ttl)
	assert.EqualValues(t, 35, cached.Answer[1].Header().Ttl)
	assert.True(t, cached.IsEdns0().Do())
}

func TestCacheExpiresAtTheLowestTTL(t *testing.T) {
	assert.Nil(t, getAfterStoring(t, newResponse(wire.RcodeSuccess, "300 CNAME other.test.", "60 A 192.0.2.1"), time.Minute))
}

func TestCacheExpiresWhenTheClockMovesBack(t *testing.T) {
	assert.Nil(t, getAfterStoring(t, newResponse(wire.RcodeSuccess, "60 A 192.0.2.1"), -time.Hour))
}

func TestCacheKeepsANegativeAnswerForTheSOAMinimum(t *testing.T) {
	response := newResponse(wire.RcodeNameError, "3600 SOA ns.test. admin.test. 1 1 1 1 30")
	response.Answer, response.Ns = nil, response.Answer

	assert.NotNil(t, getAfterStoring(t, response, 29*time.Second))
	assert.Nil(t, getAfterStoring(t, response, 30*time.Second))
}

func TestCacheIgnoresResponsesWithoutALifetime(t *testing.T) {
	for name, response := range map[string]*wire.Msg{
		"SERVFAIL":             newResponse(wire.RcodeServerFailure, "60 A 192.0.2.1"),
		"TTL 0":                newResponse(wire.RcodeSuccess, "0 A 192.0.2.1"),
		"NXDOMAIN without SOA": newResponse(wire.RcodeNameError),
	} {
		t.Run(name, func(t *testing.T) { assert.Nil(t, getAfterStoring(t, response, 0)) })
	}
}
