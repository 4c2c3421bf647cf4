package anytls

import (
	"cmp"
	"slices"
	"sync"
	"time"
)

const (
	// idleTimeout is the default of the reference client.
	idleTimeout = 30 * time.Second
	// maxIdleSessionCount spares servers that limit the connections of an account.
	maxIdleSessionCount = 8
)

// idleSessions holds the sessions that carry no stream. As the specification
// requires, it reuses the newest and closes the oldest first.
type idleSessions struct {
	getElapsedRealtime func() time.Duration

	mutex sync.Mutex
	// entries is ordered by sequenceNumber.
	entries []*idleEntry
}

type idleEntry struct {
	session *session
	// expiryTime is an elapsed realtime, because timers stop during suspend.
	expiryTime time.Duration
}

func (idle *idleSessions) addSession(added *session) {
	entry := &idleEntry{added, idle.getElapsedRealtime() + idleTimeout}
	time.AfterFunc(idleTimeout, func() {
		idle.closeSessions(func(candidate *idleEntry) bool { return candidate == entry })
	})
	idle.mutex.Lock()
	defer idle.mutex.Unlock()
	idle.entries = append(idle.entries, entry)
	slices.SortFunc(idle.entries, func(first, second *idleEntry) int {
		return cmp.Compare(first.session.sequenceNumber, second.session.sequenceNumber)
	})
	if len(idle.entries) > maxIdleSessionCount {
		idle.entries[0].session.conn.Close()
		idle.entries = slices.Delete(idle.entries, 0, 1)
	}
}

// takeNewest returns nil if no open session is idle.
func (idle *idleSessions) takeNewest() *session {
	now := idle.getElapsedRealtime()
	idle.closeSessions(func(entry *idleEntry) bool { return now >= entry.expiryTime || entry.session.conn.IsClosed() })
	idle.mutex.Lock()
	defer idle.mutex.Unlock()
	last := len(idle.entries) - 1
	if last < 0 {
		return nil
	}
	newest := idle.entries[last].session
	idle.entries = slices.Delete(idle.entries, last, last+1)
	return newest
}

func (idle *idleSessions) closeAll() (closedCount int) {
	return idle.closeSessions(func(*idleEntry) bool { return true })
}

func (idle *idleSessions) closeSessions(isSelected func(*idleEntry) bool) (closedCount int) {
	idle.mutex.Lock()
	defer idle.mutex.Unlock()
	idle.entries = slices.DeleteFunc(idle.entries, func(entry *idleEntry) bool {
		isClosing := isSelected(entry)
		if isClosing {
			closedCount++
			entry.session.conn.Close()
		}
		return isClosing
	})
	return closedCount
}
