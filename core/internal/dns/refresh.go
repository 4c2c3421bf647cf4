package dns

import (
	"sync"
	"time"
)

// refreshDelay keeps a refresh out of the way of the flow that follows the lookup, and
// lets it complete within staleTTLSeconds.
const refreshDelay = 500 * time.Millisecond

// refreshQueue holds the queries, in wire format, whose expired answers were served.
type refreshQueue struct {
	mutex   sync.Mutex
	queries map[string]bool
}

// scheduleRefresh looks query up within refreshDelay, together with the others that are due.
func (upstream *upstream) scheduleRefresh(query string) {
	queue := &upstream.refreshes
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	if queue.queries == nil {
		queue.queries = map[string]bool{}
		time.AfterFunc(refreshDelay, upstream.startRefreshes)
	}
	queue.queries[query] = true
}

func (upstream *upstream) startRefreshes() {
	queue := &upstream.refreshes
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	for query := range queue.queries {
		if upstream.lifetime.Err() == nil && upstream.cache.getResponse(query, time.Now()) == nil {
			upstream.startLookup([]byte(query))
		}
	}
	queue.queries = nil
}
