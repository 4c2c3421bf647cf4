// Package memlimit keeps the heap of the core small, without the continuous
// collection that a fixed limit causes once live data exceeds it.
package memlimit

import (
	"runtime"
	"runtime/debug"
	"runtime/metrics"
	"sync"
	"time"
)

const (
	minLimitBytes = 72 << 20
	// headroomPercent of the live memory is left for garbage and runtime metadata.
	headroomPercent = 40

	defaultGCPercent = 100
	// minHeapBytes is the runtime's smallest heap goal at defaultGCPercent.
	minHeapBytes = 4 << 20
	// Collections within busyInterval of each other let the heap grow by at least
	// busyGrowthBytes. SSH and QUIC allocate each packet, and would otherwise
	// cause a collection for every few megabytes.
	busyInterval    = 100 * time.Millisecond
	busyGrowthBytes = 24 << 20
)

// Enable sets the runtime's soft memory limit, now and after each collection.
var Enable = sync.OnceFunc(func() { updateLimit(time.Time{}) })

func updateLimit(previousTime time.Time) {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}, {Name: "/memory/classes/heap/stacks:bytes"}}
	metrics.Read(samples)
	liveBytes := int64(samples[0].Value.Uint64() + samples[1].Value.Uint64())
	debug.SetMemoryLimit(max(minLimitBytes, liveBytes+liveBytes*headroomPercent/100))
	now := time.Now()
	debug.SetGCPercent(getGCPercent(liveBytes, now.Sub(previousTime)))
	// The cleanup of an unreachable object runs after the next collection.
	runtime.AddCleanup(new(*byte), updateLimit, now)
}

func getGCPercent(liveBytes int64, collectionInterval time.Duration) int {
	if collectionInterval > busyInterval {
		return defaultGCPercent
	}
	return max(defaultGCPercent, int(100*busyGrowthBytes/max(liveBytes, minHeapBytes)))
}
