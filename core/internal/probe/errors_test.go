package probe

import (
	"context"
	"errors"
	"io"
	"testing"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/outbound"
)

type queryFunc = func(query []byte) ([]byte, error)

func answerWithRcode(rcode int) queryFunc {
	return func(packedQuery []byte) ([]byte, error) {
		var query wire.Msg
		if err := query.Unpack(packedQuery); err != nil {
			return nil, err
		}
		return new(wire.Msg).SetRcode(&query, rcode).Pack()
	}
}

func failQueryWith(err error) queryFunc {
	return func([]byte) ([]byte, error) { return nil, err }
}

var lookupFailures = map[string]struct {
	queryDNS queryFunc
	expected errorCode
}{
	"NXDOMAIN":       {answerWithRcode(wire.RcodeNameError), errNameNotFound},
	"SERVFAIL":       {answerWithRcode(wire.RcodeServerFailure), errDNSFailure},
	"REFUSED":        {answerWithRcode(wire.RcodeRefused), errDNSFailure},
	"timeout":        {failQueryWith(context.DeadlineExceeded), errDNSFailure},
	"platform error": {failQueryWith(errors.New("DnsException")), errDNSFailure},
}

func TestDirectProbesTellAMissingNameFromAFailedResolver(t *testing.T) {
	requests := map[string]any{
		"ping":       pingRequest{Host: "site.test", Count: 1},
		"traceroute": tracerouteRequest{"site.test", 1},
		"sslCheck":   sslCheckRequest{"site.test", 443, routeDirect},
	}
	for name, failure := range lookupFailures {
		for kind, request := range requests {
			fixture := newFixture(t)
			fixture.platform.QuerySystemDNSFunc = failure.queryDNS

			assert.Equal(t, failure.expected, fixture.getErrorCode(kind, request), "%s after %s", kind, name)
		}
	}
}

// closingDialer ends every stream, as a proxy does when it cannot reach the destination.
type closingDialer struct{ outbound.Dialer }

func (closingDialer) DialTCP(context.Context, string) (outbound.Stream, error) {
	return nil, io.EOF
}

func TestSSLCheckInTheTunnelTellsAMissingNameFromAFailedResolver(t *testing.T) {
	for name, failure := range lookupFailures {
		fixture := newFixture(t)
		fixture.tunnel.Store(&Tunnel{
			Dialer:      closingDialer{},
			ExchangeDNS: func(_ context.Context, query []byte) ([]byte, error) { return failure.queryDNS(query) },
		})

		assert.Equal(t, failure.expected, fixture.getErrorCode("sslCheck", sslCheckRequest{"site.test", 443, routeTunnel}), name)
	}
}
