package underlay

import (
	"context"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"
)

const (
	maxHostTTL   = 10 * time.Minute
	maxHostCount = 1024
)

// hostCache keeps successful lookups for their TTL and merges concurrent ones.
type hostCache struct {
	lookups singleflight.Group

	mutex   sync.Mutex
	entries map[string]hostEntry
}

type hostEntry struct {
	addresses []netip.Addr
	expiresAt time.Time
}

func (cache *hostCache) getOrLookup(ctx context.Context, name string, lookup func() lookupResult) ([]netip.Addr, error) {
	if entry := cache.getEntry(name); time.Now().Before(entry.expiresAt) {
		return entry.addresses, nil
	}
	results := cache.lookups.DoChan(name, func() (any, error) {
		result := lookup()
		if result.err == nil {
			cache.storeResult(name, result)
		}
		return result.addresses, result.err
	})
	select {
	case result := <-results:
		return result.Val.([]netip.Addr), result.Err
	case <-ctx.Done():
		return nil, context.Cause(ctx)
	}
}

func (cache *hostCache) getEntry(name string) hostEntry {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	return cache.entries[name]
}

func (cache *hostCache) storeResult(name string, result lookupResult) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.entries == nil || len(cache.entries) >= maxHostCount {
		cache.entries = map[string]hostEntry{}
	}
	// Round(0) selects the wall clock, since the monotonic one stops in suspend.
	cache.entries[name] = hostEntry{result.addresses, time.Now().Round(0).Add(result.ttl)}
}
