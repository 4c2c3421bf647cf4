package dns

import (
	"fmt"
	"slices"
	"testing"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

// newDoHHostResolver returns the resolver of a tunnel whose DoH server at dohHost closes every connection.
func newDoHHostResolver(t *testing.T, dohHost string) (outbound.HostResolver, *dnstest.Server) {
	bootstrap := dnstest.Start(t, "default", func(query dnstest.Query) *wire.Msg {
		if query.Question[0].Qtype != wire.TypeA {
			return answerNameError(query)
		}
		return dnstest.AnswerAddress(query)
	})
	port := contract.ParseResolverAddress(startTCPServer(t, func(*wire.Conn) {}).Addresses[0]).Port()
	resolver := contract.Resolver{DoHURL: fmt.Sprintf("https://%s:%d", dohHost, port), BootstrapResolvers: []contract.Resolver{bootstrap.Plain}}
	return newClient(t.Context(), &recordingDialer{}, []contract.Resolver{resolver}).newHostResolver(t.Context()), bootstrap
}

func TestDoHHostnameIsLookedUpOncePerTTL(t *testing.T) {
	resolveHost, bootstrap := newDoHHostResolver(t, "dns.example.test")

	for range 3 {
		addresses, err := resolveHost(t.Context(), "dns.example.test")
		require.NoError(t, err)
		require.Equal(t, "192.0.2.1", addresses[0].String())
	}

	queries := slices.DeleteFunc(bootstrap.GetQueries("dns.example.test."), func(query dnstest.Query) bool { return query.Question[0].Qtype != wire.TypeA })
	assert.Len(t, queries, 1)
}

func TestBootstrapResolverIsNotAskedForAnotherHostname(t *testing.T) {
	resolveHost, bootstrap := newDoHHostResolver(t, "dns.example.test")

	_, err := resolveHost(t.Context(), siteName)

	require.Error(t, err)
	assert.Empty(t, bootstrap.GetQueries(siteName))
}

func TestBootstrapResolverIsNotAskedForALocalDoHHostname(t *testing.T) {
	resolveHost, bootstrap := newDoHHostResolver(t, "dns.lan")

	_, err := resolveHost(t.Context(), "dns.lan")

	require.ErrorIs(t, err, underlay.ErrHostNotFound)
	assert.Empty(t, bootstrap.GetQueries("dns.lan."))
}
