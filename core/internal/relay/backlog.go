package relay

import "time"

const (
	// minReadRate is the slowest destination that is assumed, in bytes per second.
	minReadRate = 10_000
	// A backlog up to kernelBufferSize fits the server's socket, which delivers it
	// even after a close.
	kernelBufferSize = 64 << 10
	// minDrainTime and maxDrainTime bound the wait for what a server holds in memory.
	// V2Ray and Xray hold up to 1 MB, which nothing reveals to the client.
	minDrainTime = 15 * time.Second
	maxDrainTime = 75 * time.Second
	// maxFlushTime is the idle timeout of those servers, after which waiting is futile.
	maxFlushTime = 5 * time.Minute
)

// uploadBacklog estimates whether the server still holds part of an upload.
type uploadBacklog struct {
	// emptyTime is when a destination that reads at minReadRate has read everything.
	emptyTime    time.Time
	longestStall time.Duration
}

// recordWrite counts byteCount bytes that the stream took between startTime and endTime.
func (backlog *uploadBacklog) recordWrite(byteCount int, startTime, endTime time.Time) {
	if backlog.emptyTime.Before(startTime) {
		*backlog = uploadBacklog{emptyTime: startTime}
	}
	readTime := backlog.emptyTime.Sub(endTime) + getReadTime(byteCount)
	backlog.emptyTime = endTime.Add(min(readTime, abandonTimeout))
	backlog.longestStall = max(backlog.longestStall, endTime.Sub(startTime))
}

func (backlog *uploadBacklog) isLarge(now time.Time) bool {
	return backlog.emptyTime.Sub(now) > getReadTime(kernelBufferSize)
}

// getDrainTime allows two more stalls: a server stalls the upload while it writes
// one buffer to the destination and holds the next. Together with a flush, which counts
// as a stall, it stays near maxFlushTime.
func (backlog *uploadBacklog) getDrainTime() time.Duration {
	limit := min(max(maxFlushTime-backlog.longestStall, minDrainTime), maxDrainTime)
	return min(minDrainTime+2*backlog.longestStall, limit)
}

func getReadTime(byteCount int) time.Duration {
	return time.Duration(byteCount) * time.Second / minReadRate
}
