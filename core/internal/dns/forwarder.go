package dns

import (
	"context"
	"errors"
	"reflect"
	"sync"
	"time"

	"homeport/core/internal/contract"
)

var errNoUpstream = errors.New("forwarder has no upstream")

// Forwarder answers the queries of the device. It is safe for concurrent use.
// The zero value answers SERVFAIL until UseTunnel or UseControl is called.
type Forwarder struct {
	// OnLookup, if set, receives the outcome of each query that goes to the upstream.
	OnLookup func(isAnswered bool)
	// OnCacheMiss, if set, is called when a client has to wait for the upstream's
	// answer to an A or AAAA question. It must not block.
	OnCacheMiss func()

	mutex    sync.Mutex
	upstream *upstream
	// tunnelCache holds the answers of tunnelOrigin, the last Origin given to UseTunnel.
	tunnelCache  cache
	tunnelOrigin *Origin
}

// Origin is what the answers of the tunnel DNS depend on.
type Origin struct {
	Server    contract.Server
	Resolvers []contract.Resolver
}

// UseTunnel sends every query to exchange, and nowhere else. Like UseControl, it does
// not block, and repeats pending queries on the new upstream. The cache is kept until
// another origin is given, but is not used while origin is nil.
func (forwarder *Forwarder) UseTunnel(exchange ExchangeFunc, origin *Origin) {
	next := newUpstream()
	next.exchange = exchange
	if origin != nil {
		next.cache, next.allowsStale = forwarder.getTunnelCache(origin), true
	}
	forwarder.replaceUpstream(next)
}

func (forwarder *Forwarder) getTunnelCache(origin *Origin) cache {
	forwarder.mutex.Lock()
	defer forwarder.mutex.Unlock()
	if !reflect.DeepEqual(origin, forwarder.tunnelOrigin) {
		forwarder.tunnelCache, forwarder.tunnelOrigin = newCache(), origin
	}
	return forwarder.tunnelCache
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
// In the tunnel it may have expired recently, and is then refreshed in the background.
func (forwarder *Forwarder) resolveQuery(ctx context.Context, query []byte) ([]byte, error) {
	return forwarder.runOnUpstream(func(current *upstream) ([]byte, error) {
		if response := current.getCachedResponse(query); response != nil {
			return response, nil
		}
		if forwarder.OnCacheMiss != nil && isAddressQuery(query) {
			forwarder.OnCacheMiss()
		}
		return current.waitForLookup(ctx, query)
	})
}

// resolveWithinTTL is resolveQuery without expired answers.
func (forwarder *Forwarder) resolveWithinTTL(ctx context.Context, query []byte) ([]byte, error) {
	return forwarder.runOnUpstream(func(current *upstream) ([]byte, error) {
		if response := current.cache.getResponse(string(query), time.Now()); response != nil {
			return response, nil
		}
		return current.waitForLookup(ctx, query)
	})
}

func isAddressQuery(query []byte) bool {
	question, _, err := parseQuestion(query)
	return err == nil && isAddressType(question.Qtype)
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
	if next != nil {
		next.onLookup = forwarder.OnLookup
	}
	forwarder.upstream = next
}
