package probe

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/probe/icmp"
)

func newTestTracer(t *testing.T) *tracer {
	fixture := newFixture(t, "1.2.0.192.in-addr.arpa. 60 PTR Router.example.net.")
	return newTracer(&run{Runner: fixture.Runner}, nil, destinationAddress, 30)
}

func TestTracerListsEveryAddressOfAHopWithTheMedianRTT(t *testing.T) {
	tracer := newTestTracer(t)

	for index, source := range []netip.Addr{routerAddress, routerAddress.Next(), routerAddress} {
		tracer.addReply(t.Context(), 0, icmp.Reply{Source: source, RTT: time.Millisecond << index, Error: icmp.ErrorTTLExceeded})
	}
	tracer.hostnameLookups.Wait()

	expected := tracerouteHop{Hop: 1, Addresses: []netip.Addr{routerAddress, routerAddress.Next()}, Hostname: "router.example.net", RTTMs: new(2.0)}
	assert.Equal(t, expected, tracer.result.Hops[0])
}

func TestTracerEndsAtTheLowestHopThatReachedTheDestination(t *testing.T) {
	tracer := newTestTracer(t)

	for _, index := range []int{4, 2, 3} {
		tracer.addReply(t.Context(), index, icmp.Reply{Source: destinationAddress})
	}
	tracer.hostnameLookups.Wait()

	assert.Len(t, tracer.result.Hops, 3)
	assert.True(t, tracer.result.IsReached)
}
