package probe

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/testplatform"
)

func TestDNSLookupNormalizesValues(t *testing.T) {
	for _, testCase := range []struct{ recordType, data, expected string }{
		{"A", "192.0.2.1", "192.0.2.1"},
		{"AAAA", "2001:0DB8:0:0:0:0:0:1", "2001:db8::1"},
		{"AAAA", "::ffff:c000:201", "::ffff:192.0.2.1"},
		{"CNAME", "CDN.Example.com.", "cdn.example.com"},
		{"NS", "NS1.example.com.", "ns1.example.com"},
		{"MX", "10 Mail.example.com.", "10 mail.example.com"},
		{"MX", "0 .", "0 ."},
		{"TXT", `"v=SPF1 " "-all"`, "v=SPF1 -all"},
		{"TXT", `"a\"b\\065"`, `a"b\065`},
		{"TXT", `"caf\195" "\169"`, "café"},
		{"TXT", `"a\255b"`, `a\255b`},
	} {
		t.Run(testCase.data, func(t *testing.T) {
			fixture := newFixture(t, "site.test. 300 "+testCase.recordType+" "+testCase.data)

			result := getResult[dnsLookupResult](fixture, "dnsLookup", dnsLookupRequest{"site.test", testCase.recordType, routeDirect})

			assert.Equal(t, dnsLookupResult{"NOERROR", []dnsRecord{{testCase.recordType, testCase.expected, 300}}}, result)
		})
	}
}

func TestDNSLookupTellsAMissingNameFromAnEmptyAnswer(t *testing.T) {
	fixture := newFixture(t, "site.test. 300 A 192.0.2.1")
	for name, rcode := range map[string]string{"site.test": "NOERROR", "missing.test": "NXDOMAIN"} {
		result := getResult[dnsLookupResult](fixture, "dnsLookup", dnsLookupRequest{name, "MX", routeDirect})

		assert.Equal(t, dnsLookupResult{rcode, []dnsRecord{}}, result)
	}
}

func TestDNSLookupReportsAResolverWithoutAnswerAsATimeout(t *testing.T) {
	fixture := newFixture(t)
	fixture.platform.QuerySystemDNSFunc = func([]byte) ([]byte, error) { return nil, errors.New("ETIMEDOUT") }

	assert.Equal(t, errTimeout, fixture.getErrorCode("dnsLookup", dnsLookupRequest{"site.test", "A", routeDirect}))
}

func TestDNSLookupInTheTunnelAvoidsTheSystemResolver(t *testing.T) {
	fixture := newFixture(t)
	fixture.tunnel.Store(&Tunnel{ExchangeDNS: func(_ context.Context, query []byte) ([]byte, error) {
		return testplatform.NewResolver("site.test. 300 A 192.0.2.1")(query)
	}})

	result := getResult[dnsLookupResult](fixture, "dnsLookup", dnsLookupRequest{"site.test", "A", routeTunnel})

	assert.Len(t, result.Records, 1)
	assert.Zero(t, fixture.platform.QueryCount.Load())
}

func TestDNSCheckToleratesOneFailedName(t *testing.T) {
	fixture := newFixture(t, "example.net. 60 A 192.0.2.1", "example.org. 60 A 192.0.2.1")

	assert.NotNil(t, getResult[dnsCheckResult](fixture, "dnsCheck", dnsCheckRequest{routeDirect}).DNSMs)
}

func TestDNSCheckFailsWithTwoFailedNames(t *testing.T) {
	fixture := newFixture(t, "example.com. 60 A 192.0.2.1")

	assert.Nil(t, getResult[dnsCheckResult](fixture, "dnsCheck", dnsCheckRequest{routeDirect}).DNSMs)
}
