package serverconn

import "time"

const (
	// A download is bulk after minBulkByteCount without a gap above maxReadGap.
	minBulkByteCount = 256 << 10
	maxReadGap       = 40 * time.Millisecond
	// interactionTimeout is how long an interaction suspends coalescing, so that its
	// reply is read at once.
	interactionTimeout = 500 * time.Millisecond
	// minSampleDuration keeps a brief stall from slowing a fast download.
	minSampleDuration = 50 * time.Millisecond
	// minReadDelay is the resolution of the runtime's timers in an idle process.
	minReadDelay = time.Millisecond
)

// readCoalescer delays the reads of a bulk download, which would otherwise wake the
// process for each packet. Only RecordInteraction is safe for concurrent use.
type readCoalescer struct {
	*InteractionClock
	batchSize int
	maxDelay  time.Duration
	// readInterval is the time in which batchSize arrived in the last sample, up to maxDelay.
	readInterval time.Duration

	// The times are results of getElapsedTime.
	lastReadTime, sampleStartTime      time.Duration
	unbrokenByteCount, sampleByteCount int
}

func newReadCoalescer(clock *InteractionClock, batchSize int, maxDelay time.Duration) *readCoalescer {
	return &readCoalescer{InteractionClock: clock, batchSize: batchSize, maxDelay: maxDelay}
}

func (coalescer *readCoalescer) recordRead(byteCount int) {
	now := coalescer.getElapsedTime()
	if now-coalescer.lastReadTime > maxReadGap {
		coalescer.unbrokenByteCount, coalescer.readInterval = 0, 0
		coalescer.sampleStartTime, coalescer.sampleByteCount = now, 0
	}
	coalescer.lastReadTime = now
	coalescer.unbrokenByteCount = min(coalescer.unbrokenByteCount+byteCount, minBulkByteCount)
	coalescer.sampleByteCount += byteCount
	if duration := now - coalescer.sampleStartTime; duration >= minSampleDuration && coalescer.sampleByteCount > 0 {
		batchDuration := duration * time.Duration(coalescer.batchSize) / time.Duration(coalescer.sampleByteCount)
		coalescer.readInterval = min(batchDuration, coalescer.maxDelay)
		coalescer.sampleStartTime, coalescer.sampleByteCount = now, 0
	}
}

func (coalescer *readCoalescer) isBulk() bool {
	quietTime := coalescer.lastReadTime - time.Duration(coalescer.lastInteractionTime.Load())
	return coalescer.unbrokenByteCount == minBulkByteCount && quietTime >= interactionTimeout
}

// getReadDelay returns how long to wait once everything that arrived has been read, or 0.
func (coalescer *readCoalescer) getReadDelay() time.Duration {
	delay := coalescer.lastReadTime + coalescer.readInterval - coalescer.getElapsedTime()
	if delay < minReadDelay || !coalescer.isBulk() {
		return 0
	}
	return delay
}
