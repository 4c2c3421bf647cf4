package dns

import (
	"context"
	"errors"
	"sync"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// maxPendingQueryCount bounds the sockets and memory that a flood of queries takes.
const maxPendingQueryCount = 1024

var (
	errNoUpstream     = errors.New("forwarder has no upstream")
	errTooManyQueries = errors.New("pending query count exceeds its limit")
)

// Forwarder answers the queries of the device. It is safe for concurrent use.
// The zero value answers SERVFAIL until UseTunnel or UseControl is called.
type Forwarder struct {
	mutex    sync.Mutex
	upstream *upstream
}

// upstream is one configuration of a Forwarder, with its connections and cache.
type upstream struct {
	lifetime context.Context
	close    context.CancelFunc
	exchange ExchangeFunc
	cache    cache
	lookups  singleflight.Group
	slots    *semaphore.Weighted
	// selector is nil in the tunnel.
	selector *selector
}

func newUpstream() *upstream {
	lifetime, cancel := context.WithCancel(context.Background())
	return &upstream{lifetime: lifetime, close: cancel, cache: newCache(), slots: semaphore.NewWeighted(maxPendingQueryCount)}
}

// UseTunnel sends every query to resolvers through dialer, and nowhere else.
// Like UseControl, it does not block, drops the earlier connections and cache,
// and repeats pending queries on the new upstream.
func (forwarder *Forwarder) UseTunnel(dialer outbound.Dialer, resolvers []contract.Resolver) {
	next := newUpstream()
	var members []ExchangeFunc
	for _, dial := range listEndpoints(dialer, resolvers) {
		members = append(members, newPersistentExchange(next.lifetime, dial))
	}
	next.exchange = newFailoverExchange(members)
	forwarder.replaceUpstream(next)
}

// Close releases the upstream. The Forwarder can be given another one.
func (forwarder *Forwarder) Close() {
	forwarder.replaceUpstream(nil)
}

// Exchange is an ExchangeFunc that bypasses the cache.
func (forwarder *Forwarder) Exchange(ctx context.Context, query []byte) ([]byte, error) {
	return forwarder.runOnUpstream(func(current *upstream) ([]byte, error) {
		return current.exchange(ctx, query)
	})
}

// resolveQuery takes a query with the id 0. The response must not be modified.
func (forwarder *Forwarder) resolveQuery(ctx context.Context, query []byte) ([]byte, error) {
	return forwarder.runOnUpstream(func(current *upstream) ([]byte, error) {
		return current.resolveQuery(ctx, query)
	})
}

// runOnUpstream repeats lookup when its upstream was replaced meanwhile.
func (forwarder *Forwarder) runOnUpstream(lookup func(*upstream) ([]byte, error)) ([]byte, error) {
	for {
		current := forwarder.getUpstream()
		if current == nil {
			return nil, errNoUpstream
		}
		if response, err := lookup(current); err == nil || current.lifetime.Err() == nil {
			return response, err
		}
	}
}

func (forwarder *Forwarder) getUpstream() *upstream {
	forwarder.mutex.Lock()
	defer forwarder.mutex.Unlock()
	return forwarder.upstream
}

func (forwarder *Forwarder) replaceUpstream(next *upstream) {
	forwarder.mutex.Lock()
	defer forwarder.mutex.Unlock()
	if forwarder.upstream != nil {
		forwarder.upstream.close()
	}
	forwarder.upstream = next
}

func (upstream *upstream) resolveQuery(ctx context.Context, query []byte) ([]byte, error) {
	key := string(query)
	if response := upstream.cache.getResponse(key, time.Now()); response != nil {
		return response, nil
	}
	results := upstream.lookups.DoChan(key, func() (any, error) {
		var response []byte
		err := panics.Catch(func() (err error) {
			if response, err = upstream.fetchResponse(query); err == nil {
				upstream.cache.storeResponse(key, response, time.Now())
			}
			return err
		})
		return response, err
	})
	select {
	case result := <-results:
		return result.Val.([]byte), result.Err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// fetchResponse outlives the client that asked first, since others may be waiting.
func (upstream *upstream) fetchResponse(query []byte) ([]byte, error) {
	if !upstream.slots.TryAcquire(1) {
		return nil, errTooManyQueries
	}
	defer upstream.slots.Release(1)
	ctx, cancel := context.WithTimeout(upstream.lifetime, QueryTimeout)
	defer cancel()
	return upstream.exchange(ctx, copyWithID(query, wire.Id()))
}
