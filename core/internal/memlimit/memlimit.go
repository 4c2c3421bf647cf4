// Package memlimit keeps the heap of the core small, without the continuous
// collection that a fixed limit causes once live data exceeds it.
package memlimit

import (
	"runtime"
	"runtime/debug"
	"runtime/metrics"
	"sync"
)

const (
	minLimitBytes = 72 << 20
	// headroomPercent of the live memory is left for garbage and runtime metadata.
	headroomPercent = 40
)

// Enable sets the runtime's soft memory limit, now and after each collection.
var Enable = sync.OnceFunc(updateLimit)

func updateLimit() {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}, {Name: "/memory/classes/heap/stacks:bytes"}}
	metrics.Read(samples)
	liveBytes := int64(samples[0].Value.Uint64() + samples[1].Value.Uint64())
	debug.SetMemoryLimit(max(minLimitBytes, liveBytes+liveBytes*headroomPercent/100))
	// The cleanup of an unreachable object runs after the next collection.
	runtime.AddCleanup(new(*byte), func(struct{}) { updateLimit() }, struct{}{})
}
