package probe

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/probe/icmp"
)

var (
	routerAddress      = netip.MustParseAddr("192.0.2.1")
	destinationAddress = netip.MustParseAddr("203.0.113.2")
)

func TestPingReportsAnUnresolvableNameAsAnError(t *testing.T) {
	assert.Equal(t, errNameNotFound, newFixture(t).getErrorCode("ping", pingRequest{Host: "missing.test", Count: 1}))
}

func TestPingCountsAnICMPErrorAsLoss(t *testing.T) {
	var result pingResult

	result.addReply(newPingReply(1, destinationAddress, icmp.Reply{Source: routerAddress, RTT: time.Millisecond, Error: icmp.ErrorProhibited}))

	assert.Equal(t, []pingReply{{Sequence: 1, Address: routerAddress, Error: icmp.ErrorProhibited}}, result.Replies)
	assert.Equal(t, 100.0, result.Summary.LossPct)
}

func TestPingComputesJitterInSequenceOrder(t *testing.T) {
	var result pingResult
	rttBySequence := map[int]time.Duration{1: 10 * time.Millisecond, 2: 1510 * time.Millisecond, 3: 10 * time.Millisecond}

	for _, sequence := range []int{1, 3, 2} {
		result.addReply(newPingReply(sequence, destinationAddress, icmp.Reply{RTT: rttBySequence[sequence]}))
	}

	assert.Equal(t, new(1500.0), result.Summary.JitterMs)
}
