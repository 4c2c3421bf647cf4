package probe

import (
	"bytes"
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/dns"
	"homeport/core/internal/probe/serverlatency"
)

var messageTypes = map[string]map[string]any{
	"ping":          {"request": &pingRequest{}, "sample": &pingSample{}, "result": &pingResult{}},
	"traceroute":    {"request": &tracerouteRequest{}, "sample": &tracerouteHop{}, "result": &tracerouteResult{}},
	"dnsLookup":     {"request": &dnsLookupRequest{}, "result": &dnsLookupResult{}},
	"dnsBenchmark":  {"request": &dnsBenchmarkRequest{}, "sample": &dns.Timing{}, "result": &dnsBenchmarkResult{}},
	"sslCheck":      {"request": &sslCheckRequest{}, "result": &sslCheckResult{}},
	"speedTest":     {"request": &speedTestRequest{}, "sample": &speedSample{}, "result": &speedTestResult{}},
	"dnsCheck":      {"request": &dnsCheckRequest{}, "result": &dnsCheckResult{}},
	"latencyCheck":  {"request": &latencyCheckRequest{}, "result": &latencyCheckResult{}},
	"serverLatency": {"request": &serverLatencyRequest{}, "sample": &serverlatency.Result{}, "result": &serverLatencyResult{}},
	"routeCheck":    {"request": &routeCheckRequest{}, "result": &routeCheckResult{}},
	"directRequest": {"request": &directRequest{}, "result": &directResponse{}},
}

func TestExampleMessagesSurviveDecodingAndEncoding(t *testing.T) {
	text, err := os.ReadFile("../../../__tests__/fixtures/probe-messages.json")
	require.NoError(t, err)
	var examples map[string]map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(text, &examples))
	require.Len(t, examples, len(handlers))

	for kind := range handlers {
		require.NotEmpty(t, examples[kind], kind)
		for role, example := range examples[kind] {
			t.Run(kind+" "+role, func(t *testing.T) {
				decoder := json.NewDecoder(bytes.NewReader(example))
				decoder.DisallowUnknownFields()
				require.NoError(t, decoder.Decode(messageTypes[kind][role]))

				encoded, err := json.Marshal(messageTypes[kind][role])

				require.NoError(t, err)
				assert.JSONEq(t, string(example), string(encoded))
			})
		}
	}
}
