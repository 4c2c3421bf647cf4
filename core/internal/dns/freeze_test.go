package dns

import (
	"io"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
)

// frozenStream discards everything that it receives once remainingBytes is used up.
type frozenStream struct {
	outbound.Stream
	remainingBytes *atomic.Int64
}

func (stream frozenStream) Read(buffer []byte) (int, error) {
	length, err := stream.Stream.Read(buffer)
	if stream.remainingBytes.Add(-int64(length)) < 0 {
		_, _ = io.Copy(io.Discard, stream.Stream)
		return 0, io.EOF
	}
	return length, err
}

func newByteBudget(byteCount int64) *atomic.Int64 {
	budget := new(atomic.Int64)
	budget.Store(byteCount)
	return budget
}

func runFreezeDetection(t *testing.T, newDialer func() *recordingDialer, resolver contract.Resolver) bool {
	t.Parallel()
	reopen := func() (outbound.Outbound, error) { return newDialer(), nil }
	dialer := newDialer()
	return DetectConnectionFreeze(t.Context(), dialer, NewClient(t.Context(), dialer, []contract.Resolver{resolver}).Paths[0], reopen)
}

func newHealthyDialer() *recordingDialer {
	return &recordingDialer{}
}

// newMultiplexedDialer stalls all of its streams once they have received 16 KB in total.
func newMultiplexedDialer() *recordingDialer {
	sharedBudget := newByteBudget(16 * 1024)
	return &recordingDialer{wrapStream: func(stream outbound.Stream) outbound.Stream {
		return frozenStream{stream, sharedBudget}
	}}
}

func TestDetectFreezeFindsALimitPerConnection(t *testing.T) {
	server := dnstest.Start(t, "a", dnstest.AnswerAddress)
	for name, testCase := range map[string]struct {
		resolver   contract.Resolver
		limitBytes int64
	}{
		"16 KB over TCP": {server.Plain, 16 * 1024},
		"20 KB over TCP": {server.Plain, 20 * 1024},
		"16 KB over DoH": {server.DoH, 16 * 1024},
	} {
		t.Run(name, func(t *testing.T) {
			dialer := &recordingDialer{wrapStream: func(stream outbound.Stream) outbound.Stream {
				return frozenStream{stream, newByteBudget(testCase.limitBytes)}
			}}

			assert.True(t, runFreezeDetection(t, func() *recordingDialer { return dialer }, testCase.resolver))
		})
	}
}

func TestDetectFreezeFindsALimitOnAMultiplexedConnection(t *testing.T) {
	assert.True(t, runFreezeDetection(t, newMultiplexedDialer, dnstest.Start(t, "a", dnstest.AnswerAddress).Plain))
}

func TestDetectFreezeAcceptsAHealthyNetwork(t *testing.T) {
	assert.False(t, runFreezeDetection(t, newHealthyDialer, dnstest.Start(t, "a", dnstest.AnswerAddress).Plain))
}

func TestDetectFreezeIgnoresAnOutageOfAllConnections(t *testing.T) {
	getSameDialer := sync.OnceValue(newMultiplexedDialer)

	assert.False(t, runFreezeDetection(t, getSameDialer, dnstest.Start(t, "a", dnstest.AnswerAddress).Plain))
}

func TestDetectFreezeIgnoresAResolverThatClosesTheConnection(t *testing.T) {
	assert.False(t, runFreezeDetection(t, newHealthyDialer, startTCPServer(t, answerQueries(50, func(*wire.Msg) {}))))
}

func TestDetectFreezeIgnoresAResolverThatStopsAnswering(t *testing.T) {
	for name, isIgnored := range map[string]func(dnstest.Query) bool{
		"after 50 queries of a connection": func(query dnstest.Query) bool { return query.Index >= 50 },
		"long names":                       func(query dnstest.Query) bool { return query.Question[0].Name == longName },
		"one long name in 40":              func(query dnstest.Query) bool { return query.Question[0].Name == longName && query.Index%40 == 0 },
	} {
		t.Run(name, func(t *testing.T) {
			server := dnstest.Start(t, "a", func(query dnstest.Query) *wire.Msg {
				if isIgnored(query) {
					return nil
				}
				return dnstest.AnswerAddress(query)
			})

			assert.False(t, runFreezeDetection(t, newHealthyDialer, server.Plain))
		})
	}
}

func TestDetectFreezeIgnoresALinkThatIsSlowerThanTheTimeout(t *testing.T) {
	server := dnstest.Start(t, "a", func(query dnstest.Query) *wire.Msg {
		if query.Index >= 50 {
			_ = sleepUnlessCancelled(t.Context(), minFreezeTimeout+200*time.Millisecond)
		}
		return dnstest.AnswerAddress(query)
	})

	assert.False(t, runFreezeDetection(t, newHealthyDialer, server.Plain))
}
