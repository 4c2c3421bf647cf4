package relay

import (
	"net/netip"
	"sync"
	"time"
)

const (
	// A UDP flow that the server ends within refusalWindow, without a reply, was refused.
	refusalWindow   = 10 * time.Second
	minUDPBackoff   = 500 * time.Millisecond
	maxUDPBackoff   = time.Minute
	maxBackoffCount = 4096
)

// udpBackoff spaces the attempts to send UDP through a server that refuses it. It
// counts per socket, which may have many peers, and per destination port, which may
// have many sockets. A server that blocks only QUIC thus still carries calls.
type udpBackoff struct {
	mutex   sync.Mutex
	entries map[backoffKey]backoffEntry
}

// backoffKey has either a source, or a destination port and its address family.
type backoffKey struct {
	source          netip.AddrPort
	destinationPort uint16
	isIPv6          bool
}

type backoffEntry struct {
	delay     time.Duration
	retryTime time.Time
}

func getBackoffKeys(id flowID) []backoffKey {
	return []backoffKey{{source: id.source}, {destinationPort: id.destination.Port(), isIPv6: id.destination.Addr().Is6()}}
}

func (backoff *udpBackoff) isRefused(id flowID, now time.Time) bool {
	backoff.mutex.Lock()
	defer backoff.mutex.Unlock()
	for _, key := range getBackoffKeys(id) {
		if now.Before(backoff.entries[key].retryTime) {
			return true
		}
	}
	return false
}

func (backoff *udpBackoff) recordRefusal(id flowID, now time.Time) {
	backoff.mutex.Lock()
	defer backoff.mutex.Unlock()
	if backoff.entries == nil || len(backoff.entries) >= maxBackoffCount {
		backoff.entries = map[backoffKey]backoffEntry{}
	}
	for _, key := range getBackoffKeys(id) {
		// Flows that are refused together count as one refusal.
		if entry := backoff.entries[key]; !now.Before(entry.retryTime) {
			delay := min(max(2*entry.delay, minUDPBackoff), maxUDPBackoff)
			backoff.entries[key] = backoffEntry{delay, now.Add(delay)}
		}
	}
}

func (backoff *udpBackoff) recordReply(id flowID) {
	backoff.mutex.Lock()
	defer backoff.mutex.Unlock()
	for _, key := range getBackoffKeys(id) {
		delete(backoff.entries, key)
	}
}
