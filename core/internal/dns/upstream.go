package dns

import (
	"context"
	"errors"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"homeport/core/internal/panics"
)

// maxPendingQueryCount bounds the sockets and memory that a flood of queries takes.
const maxPendingQueryCount = 1024

var errTooManyQueries = errors.New("pending query count exceeds its limit")

// upstream is one configuration of a Forwarder, with its connections and cache.
type upstream struct {
	lifetime context.Context
	close    context.CancelFunc
	exchange ExchangeFunc
	onLookup func(isAnswered bool)
	cache    cache
	// allowsStale is true when recently expired answers may be served.
	allowsStale bool
	refreshes   refreshQueue
	lookups     singleflight.Group
	slots       *semaphore.Weighted
	// selector and health are nil in the tunnel.
	selector *selector
	health   *resolverHealth
}

func newUpstream() *upstream {
	lifetime, cancel := context.WithCancel(context.Background())
	return &upstream{lifetime: lifetime, close: cancel, cache: newCache(), slots: semaphore.NewWeighted(maxPendingQueryCount)}
}

// getCachedResponse returns nil on a miss. It schedules the refresh of an expired answer.
func (upstream *upstream) getCachedResponse(query []byte) []byte {
	key, now := string(query), time.Now()
	response := upstream.cache.getResponse(key, now)
	if response != nil || !upstream.allowsStale {
		return response
	}
	if response = upstream.cache.getStaleResponse(key, now); response != nil {
		upstream.scheduleRefresh(key)
	}
	return response
}

func (upstream *upstream) waitForLookup(ctx context.Context, query []byte) ([]byte, error) {
	select {
	case result := <-upstream.startLookup(query):
		return result.Val.([]byte), result.Err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// startLookup joins a pending lookup of the same query, if there is one.
func (upstream *upstream) startLookup(query []byte) <-chan singleflight.Result {
	key := string(query)
	return upstream.lookups.DoChan(key, func() (any, error) {
		var response []byte
		err := panics.Catch(func() (err error) {
			if response, err = upstream.fetchResponse(query); err == nil {
				upstream.cache.storeResponse(key, response, time.Now())
			} else if upstream.lifetime.Err() == nil {
				upstream.cache.entries.Remove(key)
			}
			return err
		})
		return response, err
	})
}

// fetchResponse outlives the client that asked first, since others may be waiting.
func (upstream *upstream) fetchResponse(query []byte) ([]byte, error) {
	if !upstream.slots.TryAcquire(1) {
		return nil, errTooManyQueries
	}
	defer upstream.slots.Release(1)
	ctx, cancel := context.WithTimeout(upstream.lifetime, QueryTimeout)
	defer cancel()
	response, err := upstream.exchange(ctx, copyWithID(query, wire.Id()))
	if upstream.onLookup != nil && upstream.lifetime.Err() == nil {
		upstream.onLookup(err == nil && !isErrorResponse(response))
	}
	return response, err
}
