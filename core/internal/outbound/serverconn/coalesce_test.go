package serverconn

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// readForOneSecond returns the delay that follows the last read.
func readForOneSecond(coalescer *readCoalescer, byteCount int, interval time.Duration) (delay time.Duration) {
	for range time.Second / interval {
		time.Sleep(interval)
		coalescer.recordRead(byteCount)
		delay = coalescer.getReadDelay()
	}
	return delay
}

func runWithCoalescer(t *testing.T, run func(t *testing.T, coalescer *readCoalescer)) {
	synctest.Test(t, func(t *testing.T) { run(t, newReadCoalescer(NewInteractionClock(), 100_000, 20*time.Millisecond)) })
}

func TestReadDelayDependsOnTheDownload(t *testing.T) {
	for name, download := range map[string]struct {
		byteCount               int
		interval, expectedDelay time.Duration
	}{
		"small messages at 60 Hz": {1200, time.Second / 60, 0},
		"bursts with gaps":        {200_000, 50 * time.Millisecond, 0},
		"20 Mbit/s":               {2500, time.Millisecond, 20 * time.Millisecond},
		"200 Mbit/s":              {25_000, time.Millisecond, 4 * time.Millisecond},
		"2 Gbit/s":                {250_000, time.Millisecond, 0},
	} {
		t.Run(name, func(t *testing.T) {
			runWithCoalescer(t, func(t *testing.T, coalescer *readCoalescer) {
				require.Equal(t, download.expectedDelay, readForOneSecond(coalescer, download.byteCount, download.interval))
			})
		})
	}
}

func TestInteractionSuspendsReadDelaysUntilItsTimeout(t *testing.T) {
	runWithCoalescer(t, func(t *testing.T, coalescer *readCoalescer) {
		readForOneSecond(coalescer, 2500, time.Millisecond)

		coalescer.RecordInteraction()

		startTime := time.Now()
		for coalescer.getReadDelay() == 0 {
			time.Sleep(time.Millisecond)
			coalescer.recordRead(2500)
		}
		require.Equal(t, interactionTimeout, time.Since(startTime))
	})
}

func TestInteractionEndsARunningReadDelay(t *testing.T) {
	runWithCoalescer(t, func(t *testing.T, coalescer *readCoalescer) {
		startTime := time.Now()
		time.AfterFunc(time.Millisecond, coalescer.RecordInteraction)

		coalescer.waitForInteraction(20 * time.Millisecond)

		require.Equal(t, time.Millisecond, time.Since(startTime))
	})
}

func TestGapEndsABulkDownload(t *testing.T) {
	runWithCoalescer(t, func(t *testing.T, coalescer *readCoalescer) {
		readForOneSecond(coalescer, 2500, time.Millisecond)
		time.Sleep(maxReadGap + time.Millisecond)

		coalescer.recordRead(2500)

		require.Zero(t, coalescer.getReadDelay())
	})
}

func TestBriefStallDoesNotDelayAFastDownload(t *testing.T) {
	runWithCoalescer(t, func(t *testing.T, coalescer *readCoalescer) {
		readForOneSecond(coalescer, 250_000, time.Millisecond)
		time.Sleep(10 * time.Millisecond)

		coalescer.recordRead(1200)

		require.Zero(t, coalescer.getReadDelay())
	})
}
