package dns

import (
	"context"
	"io"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
)

func verifyResolvers(t *testing.T, resolvers ...contract.Resolver) error {
	return Verify(t.Context(), &recordingDialer{}, resolvers)
}

func TestVerifyUsesANewFlowEachTime(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)

	require.NoError(t, verifyResolvers(t, server.Plain))
	require.NoError(t, verifyResolvers(t, server.Plain))

	queries := server.GetQueries("example.com.")
	assert.NotEqual(t, queries[0].Source, queries[1].Source)
}

func TestVerifyAcceptsDoH(t *testing.T) {
	assert.NoError(t, verifyResolvers(t, dnstest.Start(t, "a", dnstest.AnswerAddress).DoH))
}

func TestVerifyDoesNotWaitForASilentFirstResolver(t *testing.T) {
	silent, working := dnstest.Start(t, "a", ignoreQuery), dnstest.Start(t, "b", dnstest.AnswerAddress)

	assert.NoError(t, verifyResolvers(t, silent.Plain, working.Plain))
}

func TestVerifyRejectsAWebPageOnAnOpenConnection(t *testing.T) {
	resolver := startTCPServer(t, func(conn *wire.Conn) {
		_, _ = io.WriteString(conn.Conn, "HTTP/1.1 400 Bad Request\r\n\r\n")
		_, _ = io.Copy(io.Discard, conn.Conn)
	})

	assert.ErrorIs(t, verifyResolvers(t, resolver), ErrInvalidResponse)
}

func TestVerifyRejectsAResponseThatDoesNotMatch(t *testing.T) {
	for name, alterResponse := range map[string]func(*wire.Msg){
		"another id":       func(response *wire.Msg) { response.Id++ },
		"another question": func(response *wire.Msg) { response.Question[0].Name = siteName },
		"an echoed query":  func(response *wire.Msg) { response.Response = false },
	} {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, verifyResolvers(t, startTCPServer(t, answerQueries(1, alterResponse))))
		})
	}
}

func TestVerifyStopsAtAFailureOfTheServer(t *testing.T) {
	failure := &contract.Failure{Code: contract.FailureLoginRejected, Stage: contract.StageLogin}
	dialer := &recordingDialer{err: failure}

	err := Verify(t.Context(), dialer, []contract.Resolver{{Addresses: []string{"192.0.2.1", "192.0.2.2"}}})

	assert.ErrorIs(t, err, failure)
	assert.Equal(t, []string{"192.0.2.1:53"}, dialer.getAddresses())
}

func TestVerifyAlternatesProvidersAndFamiliesInFourAttempts(t *testing.T) {
	dialer := &recordingDialer{err: io.EOF}

	err := Verify(t.Context(), dialer, []contract.Resolver{
		{Addresses: []string{"192.0.2.1", "192.0.2.2", "2001:db8::1"}},
		{Addresses: []string{"198.51.100.1:5353", "198.51.100.2", "198.51.100.3"}},
	})

	assert.ErrorIs(t, err, io.EOF)
	assert.Equal(t, []string{"192.0.2.1:53", "198.51.100.1:5353", "[2001:db8::1]:53", "198.51.100.2:53"}, dialer.getAddresses())
}

func TestVerifyReturnsTheTimeoutOfItsContext(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	err := Verify(ctx, &recordingDialer{}, []contract.Resolver{dnstest.Start(t, "a", ignoreQuery).Plain})

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestVerifyFailsWithoutResolvers(t *testing.T) {
	assert.ErrorIs(t, verifyResolvers(t), errNoEndpoint)
}
