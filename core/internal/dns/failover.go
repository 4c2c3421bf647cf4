package dns

import (
	"context"
	"sync"
	"time"
)

const (
	minFailoverDelay = 300 * time.Millisecond
	maxFailoverDelay = 1500 * time.Millisecond
)

// failover sends each query to the member that answered last, and to the next
// member as well when that answer is overdue.
type failover struct {
	members         []ExchangeFunc
	maxAttemptCount int

	mutex          sync.Mutex
	preferredIndex int
	lastDuration   time.Duration
}

func newFailoverExchange(members []ExchangeFunc) ExchangeFunc {
	if len(members) == 1 {
		return members[0]
	}
	return (&failover{members: members, maxAttemptCount: len(members)}).exchange
}

func (group *failover) exchange(ctx context.Context, query []byte) ([]byte, error) {
	firstIndex, delay := group.getPreference()
	return race[[]byte]{
		attemptCount: min(len(group.members), group.maxAttemptCount),
		delay:        delay,
		runAttempt: func(ctx context.Context, attemptIndex int) ([]byte, error) {
			index := (firstIndex + attemptIndex) % len(group.members)
			startTime := time.Now()
			response, err := group.members[index](ctx, query)
			if err == nil {
				group.setPreference(index, time.Since(startTime))
			}
			return response, err
		},
	}.run(ctx)
}

// getPreference allows 4 round trips, since the member may have to reconnect.
func (group *failover) getPreference() (int, time.Duration) {
	group.mutex.Lock()
	defer group.mutex.Unlock()
	return group.preferredIndex, min(minFailoverDelay+4*group.lastDuration, maxFailoverDelay)
}

func (group *failover) setPreference(index int, duration time.Duration) {
	group.mutex.Lock()
	defer group.mutex.Unlock()
	group.preferredIndex, group.lastDuration = index, duration
}

func (group *failover) getLastDuration() time.Duration {
	group.mutex.Lock()
	defer group.mutex.Unlock()
	return group.lastDuration
}
