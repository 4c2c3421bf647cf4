package dns

import (
	"io"
	"sync/atomic"
	"testing"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
)

const privateName = "nas.lan."

func verifyFirstPath(t *testing.T, resolver contract.Resolver) error {
	return NewClient(t.Context(), &recordingDialer{}, []contract.Resolver{resolver}).Paths[0].Verify(t.Context())
}

// answerNameError returns a negative answer that may be cached for an hour.
func answerNameError(query dnstest.Query) *wire.Msg {
	response := dnstest.NewAnswer(query, "3600 SOA ns.test. admin.test. 1 3600 600 86400 3600")
	response.Rcode, response.Ns, response.Answer = wire.RcodeNameError, response.Answer, nil
	return response
}

// startHomeAndPublic returns a list whose first server alone knows privateName, and fails its first query for it.
func startHomeAndPublic(t *testing.T) contract.Resolver {
	var hasFailed atomic.Bool
	home := dnstest.Start(t, contract.CustomResolverID, func(query dnstest.Query) *wire.Msg {
		if query.Question[0].Name == privateName && !hasFailed.Swap(true) {
			return refuseQuery(query)
		}
		return dnstest.AnswerAddress(query)
	}).Plain
	home.Addresses = append(home.Addresses, dnstest.Start(t, "public", answerNameError).Plain.Addresses...)
	return home
}

func TestCustomListReturnsToItsFirstServerAfterAFailure(t *testing.T) {
	for mode, forwarder := range map[string]*Forwarder{
		"tunnel":  newTunnelForwarder(t, startHomeAndPublic(t)),
		"Control": startControl(t, newNetwork(), startHomeAndPublic(t)).Forwarder,
	} {
		t.Run(mode, func(t *testing.T) {
			require.Equal(t, wire.RcodeNameError, resolveName(t, forwarder, privateName).Rcode)

			assert.Len(t, resolveName(t, forwarder, privateName).Answer, 1)
		})
	}
}

func TestCustomListUsesItsSecondServerWhenTheFirstIsSilent(t *testing.T) {
	t.Parallel()
	resolver := dnstest.Start(t, "home", ignoreQuery).Plain
	resolver.Addresses = append(resolver.Addresses, dnstest.Start(t, "public", dnstest.AnswerAddress).Plain.Addresses...)

	assert.Len(t, resolveName(t, newTunnelForwarder(t, resolver), siteName).Answer, 1)
}

func TestCustomDoHHasNoUnencryptedPath(t *testing.T) {
	resolver := contract.Resolver{DoHURL: "https://dns.example.com/dns-query"}

	assert.Equal(t, []endpoint{{transportDoH, resolver}}, listEndpoints([]contract.Resolver{resolver}, false))
}

func TestFirstEndpointsAlternateProvidersTransportsAndFamilies(t *testing.T) {
	endpoints := listEndpoints([]contract.Resolver{
		{Addresses: []string{"192.0.2.1", "192.0.2.2", "2001:db8::1"}, DoHURL: "https://a.example.com"},
		{Addresses: []string{"198.51.100.1", "2001:db8::2"}, DoHURL: "https://b.example.com"},
	}, false)

	var descriptions []string
	for _, endpoint := range endpoints[:maxEndpointsPerQuery] {
		descriptions = append(descriptions, endpoint.transport+" "+endpoint.resolver.Addresses[0])
	}
	assert.Equal(t, []string{"tcp 192.0.2.1", "doh 198.51.100.1", "tcp 2001:db8::1", "udp 198.51.100.1"}, descriptions)
}

func TestIPTunnelTriesUDPFirst(t *testing.T) {
	resolver := contract.Resolver{Addresses: []string{"192.0.2.1"}}

	assert.Equal(t, []endpoint{{transportUDP, resolver}, {transportTCP, resolver}}, listEndpoints([]contract.Resolver{resolver}, true))
}

func TestLookupsShareTheConnectionOfTheProbe(t *testing.T) {
	dialer := &recordingDialer{}
	client := NewClient(t.Context(), dialer, []contract.Resolver{dnstest.Start(t, "a", dnstest.AnswerAddress).Plain})
	require.NoError(t, client.Paths[0].Verify(t.Context()))

	_, err := Lookup(t.Context(), client.Exchange, siteName, wire.TypeA)

	require.NoError(t, err)
	assert.Len(t, dialer.getAddresses(), 1)
}

func TestVerifyRejectsAResolverThatRefusesQueries(t *testing.T) {
	assert.ErrorIs(t, verifyFirstPath(t, dnstest.Start(t, "a", refuseQuery).Plain), ErrResolverRefused)
}

func TestVerifyRejectsAWebPageOnAnOpenConnection(t *testing.T) {
	resolver := startTCPServer(t, func(conn *wire.Conn) {
		_, _ = io.WriteString(conn.Conn, "HTTP/1.1 400 Bad Request\r\n\r\n")
		_, _ = io.Copy(io.Discard, conn.Conn)
	})

	assert.ErrorIs(t, verifyFirstPath(t, resolver), ErrInvalidResponse)
}

func TestVerifyRejectsAResponseThatDoesNotMatch(t *testing.T) {
	for name, alterResponse := range map[string]func(*wire.Msg){
		"another id":       func(response *wire.Msg) { response.Id++ },
		"another question": func(response *wire.Msg) { response.Question[0].Name = siteName },
		"an echoed query":  func(response *wire.Msg) { response.Response = false },
	} {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, verifyFirstPath(t, startTCPServer(t, answerQueries(1, alterResponse))))
		})
	}
}
