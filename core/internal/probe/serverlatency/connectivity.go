package serverlatency

import (
	"context"
	"crypto/rand"
	"errors"
	"sync/atomic"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/singleflight"

	"homeport/core/internal/dns"
)

const (
	confirmationTimeout = 6 * time.Second
	lookupRetryDelay    = 500 * time.Millisecond
)

// ErrNetworkLost means that neither a server nor the network's resolver answers.
var ErrNetworkLost = errors.New("underlying network stopped answering")

// connectivity tells a silent server from a lost network. Android reports a
// lost network seconds late, and an upstream outage not at all.
type connectivity struct {
	exchangeSystemDNS dns.ExchangeFunc
	lookups           singleflight.Group
	answerCount       atomic.Int64
}

func (connectivity *connectivity) recordAnswer() {
	connectivity.answerCount.Add(1)
}

// confirmNetwork waits for an answer from a server or the network's resolver.
func (connectivity *connectivity) confirmNetwork(ctx context.Context) error {
	initialCount := connectivity.answerCount.Load()
	for startTime := time.Now(); connectivity.answerCount.Load() == initialCount; {
		if time.Since(startTime) > confirmationTimeout {
			return ErrNetworkLost
		}
		select {
		case <-connectivity.lookups.DoChan("", func() (any, error) { connectivity.querySystemResolver(ctx); return nil, nil }):
		case <-time.After(monitorInterval):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}

// querySystemResolver asks for a name that no cache holds, so that a router
// without an upstream link can only answer SERVFAIL or REFUSED.
func (connectivity *connectivity) querySystemResolver(ctx context.Context) {
	response, err := dns.Lookup(ctx, connectivity.exchangeSystemDNS, rand.Text()+".example.com", wire.TypeA)
	if err == nil && (response.Rcode == wire.RcodeSuccess || response.Rcode == wire.RcodeNameError) {
		connectivity.recordAnswer()
		return
	}
	waitForDuration(ctx, lookupRetryDelay)
}
