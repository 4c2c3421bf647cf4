package speed

import (
	"slices"
	"sync"
	"time"
)

const (
	minWindow   = 250 * time.Millisecond
	gaugeWindow = time.Second
	// maxStreamLag is how far a stream may trail the others and still bound the window.
	maxStreamLag = 3 * time.Second
)

// meter computes rates from the confirmed bytes of parallel streams. Times are
// relative to the start of the direction. It is safe for concurrent use.
type meter struct {
	mutex     sync.Mutex
	intervals []interval
}

// interval holds bytes that count as spread evenly from start to end.
type interval struct {
	streamIndex int
	start, end  time.Duration
	byteCount   int64
}

func (meter *meter) addInterval(confirmed interval) {
	meter.mutex.Lock()
	defer meter.mutex.Unlock()
	meter.intervals = append(meter.intervals, confirmed)
}

func (meter *meter) getProgress() progress {
	meter.mutex.Lock()
	defer meter.mutex.Unlock()
	return slices.Clip(meter.intervals)
}

// progress is a snapshot of a meter, in the order of confirmation.
type progress []interval

func (progress progress) getFirstStart() time.Duration {
	firstStart := progress.getLastConfirmation()
	for _, confirmed := range progress {
		firstStart = min(firstStart, confirmed.start)
	}
	return firstStart
}

func (progress progress) getLastConfirmation() time.Duration {
	if len(progress) == 0 {
		return 0
	}
	return progress[len(progress)-1].end
}

// getWindowEnd returns the earliest final confirmation among the streams. Beyond
// it, some bytes in transit are unconfirmed and a rate would be too low.
func (progress progress) getWindowEnd() time.Duration {
	finalConfirmations := map[int]time.Duration{}
	for _, confirmed := range progress {
		finalConfirmations[confirmed.streamIndex] = confirmed.end
	}
	windowEnd := progress.getLastConfirmation()
	for _, end := range finalConfirmations {
		if progress.getLastConfirmation()-end <= maxStreamLag {
			windowEnd = min(windowEnd, end)
		}
	}
	return windowEnd
}

// getMbpsSince returns the rate from start to the window's end, leaving out the
// time before the first byte. It returns nil when that span is empty.
func (progress progress) getMbpsSince(start time.Duration) *float64 {
	start, end := max(start, progress.getFirstStart()), progress.getWindowEnd()
	if end <= start {
		return nil
	}
	return new(progress.getBytesBetween(start, end) * 8 / 1e6 / (end - start).Seconds())
}

func (progress progress) getBytesBetween(start, end time.Duration) float64 {
	byteCount := 0.0
	for _, confirmed := range progress {
		if overlap := min(confirmed.end, end) - max(confirmed.start, start); overlap > 0 {
			byteCount += float64(confirmed.byteCount) * float64(overlap) / float64(confirmed.end-confirmed.start)
		}
	}
	return byteCount
}

// getRunningMbps returns nil until the window extends past the warm-up.
func (progress progress) getRunningMbps(warmUpDuration time.Duration) *float64 {
	if progress.getWindowEnd() < warmUpDuration+minWindow {
		return nil
	}
	return progress.getMbpsSince(warmUpDuration)
}

func (progress progress) getSecondHalfMbps() *float64 {
	return progress.getMbpsSince((progress.getFirstStart() + progress.getWindowEnd()) / 2)
}

func (progress progress) getGaugeMbps() float64 {
	if mbps := progress.getMbpsSince(progress.getWindowEnd() - gaugeWindow); mbps != nil {
		return *mbps
	}
	return 0
}
