package hostname

import (
	"net/netip"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testAddress = netip.MustParseAddr("203.0.113.1")

func newResponse(t *testing.T, name string, records ...string) *wire.Msg {
	response := new(wire.Msg).SetQuestion(name, wire.TypeA)
	for _, text := range records {
		record, err := wire.NewRR(text)
		require.NoError(t, err)
		response.Answer = append(response.Answer, record)
	}
	return response
}

func TestAnAddressBelongsToTheNameThatWasAsked(t *testing.T) {
	for title, test := range map[string]struct{ records, expected []string }{
		"own record":       {[]string{"a.example. A 203.0.113.1"}, []string{"a.example"}},
		"CNAME chain":      {[]string{"c.example. A 203.0.113.1", "b.example. CNAME c.example.", "a.example. CNAME B.example."}, []string{"a.example"}},
		"HTTPS hint":       {[]string{"a.example. HTTPS 1 . ipv4hint=203.0.113.1"}, []string{"a.example"}},
		"unrelated record": {[]string{"other.example. A 203.0.113.1"}, nil},
		"CNAME cycle":      {[]string{"a.example. CNAME b.example.", "b.example. CNAME a.example."}, nil},
	} {
		t.Run(title, func(t *testing.T) {
			table := NewTable(clockwork.NewFakeClock())

			table.AddResponse(newResponse(t, "A.example.", test.records...))

			assert.Equal(t, test.expected, table.GetNames(testAddress))
		})
	}
}

func TestASharedAddressHasEachNameOnceWithTheLatestLast(t *testing.T) {
	table := NewTable(clockwork.NewFakeClock())

	for _, name := range []string{"a.example.", "b.example.", "a.example."} {
		table.AddResponse(newResponse(t, name, name+" A 203.0.113.1"))
	}

	assert.Equal(t, []string{"b.example", "a.example"}, table.GetNames(testAddress))
}

func TestANameOutlivesItsTTLByTheRetention(t *testing.T) {
	clock := clockwork.NewFakeClock()
	table := NewTable(clock)
	table.AddResponse(newResponse(t, "a.example.", "a.example. 60 A 203.0.113.1"))

	clock.Advance(retentionAfterTTL)
	assert.NotEmpty(t, table.GetNames(testAddress))
	clock.Advance(time.Minute)
	assert.Empty(t, table.GetNames(testAddress))
}
