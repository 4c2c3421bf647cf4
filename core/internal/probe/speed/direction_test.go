package speed

import (
	"context"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/probe/backend"
)

type simulation struct {
	rate        Rate
	err         error
	duration    time.Duration
	sampleCount int
}

// simulateDirection runs one stream on a fake clock. getMbps is the link's rate.
func simulateDirection(t *testing.T, options Options, getMbps func(elapsed time.Duration) float64) (result simulation) {
	const stepDuration = 100 * time.Millisecond
	runStream := func(ctx context.Context, transfer *transfer, _ *backend.Client, _ int) error {
		for ctx.Err() == nil {
			start := transfer.getElapsed()
			time.Sleep(stepDuration)
			linkBytes := int64(getMbps(start) * 1e6 / 8 * stepDuration.Seconds())
			if transfer.reserveBytes(linkBytes) < linkBytes {
				return nil
			}
			if linkBytes > 0 {
				transfer.meter.addInterval(interval{0, start, transfer.getElapsed(), linkBytes})
			}
		}
		return ctx.Err()
	}
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		options.NewClient = func() *backend.Client { return backend.NewClient(nil, "") }
		options.OnSample = func(time.Duration, float64) { result.sampleCount++ }
		result.rate, result.err = measureDirection(t.Context(), options, 1, runStream)
		result.duration = time.Since(startTime)
	})
	return result
}

// changeRateAt returns a link that has initialMbps until changeTime, then finalMbps.
func changeRateAt(changeTime time.Duration, initialMbps, finalMbps float64) func(time.Duration) float64 {
	return func(elapsed time.Duration) float64 {
		if elapsed < changeTime {
			return initialMbps
		}
		return finalMbps
	}
}

func TestTheFirstTwoSecondsAreExcluded(t *testing.T) {
	result := simulateDirection(t, Options{}, changeRateAt(2*time.Second, 400, 80))

	assert.InEpsilon(t, 80, result.rate.Mbps, 0.001)
	assert.False(t, result.rate.IsApproximate)
}

func TestALongRoundTripExtendsTheWarmUp(t *testing.T) {
	result := simulateDirection(t, Options{RoundTripTime: 250 * time.Millisecond}, changeRateAt(5*time.Second, 8, 80))

	assert.InEpsilon(t, 80, result.rate.Mbps, 0.001)
	assert.False(t, result.rate.IsApproximate)
}

func TestARoundTripTooLongForTheWarmUpGivesAnApproximateRate(t *testing.T) {
	assert.True(t, simulateDirection(t, Options{RoundTripTime: 600 * time.Millisecond}, changeRateAt(0, 0, 80)).rate.IsApproximate)
}

func TestAStableRateEndsAfterFourSeconds(t *testing.T) {
	result := simulateDirection(t, Options{}, changeRateAt(0, 0, 80))

	assert.InDelta(t, 4, result.duration.Seconds(), 0.2)
	assert.GreaterOrEqual(t, result.sampleCount, 16)
}

func TestARisingRateEndsAfterTenSeconds(t *testing.T) {
	result := simulateDirection(t, Options{}, func(elapsed time.Duration) float64 { return 1 + elapsed.Seconds() })

	assert.InDelta(t, 10, result.duration.Seconds(), 0.2)
}

func TestAnEarlyCapGivesTheSecondHalfAsApproximate(t *testing.T) {
	result := simulateDirection(t, Options{MaxBytes: 21_000_000}, changeRateAt(time.Second, 8, 80))

	assert.InEpsilon(t, 80, result.rate.Mbps, 0.001)
	assert.True(t, result.rate.IsApproximate)
}

func TestAStalledTransferFailsAndIsNotStable(t *testing.T) {
	assert.ErrorIs(t, simulateDirection(t, Options{}, changeRateAt(2400*time.Millisecond, 80, 0)).err, os.ErrDeadlineExceeded)
}

func TestTheWindowEndsAtTheEarliestFinalConfirmation(t *testing.T) {
	confirmed := progress{
		{streamIndex: 0, start: time.Second, end: 3 * time.Second, byteCount: 2_000_000},
		{streamIndex: 1, start: time.Second, end: 5 * time.Second, byteCount: 4_000_000},
	}

	rate, err := Options{}.computeRate(confirmed, 5*time.Second)

	require.NoError(t, err)
	assert.Equal(t, Rate{Mbps: 16}, rate)
}

func TestRequestSizeIsOneSecondOfPayloadWithinItsBounds(t *testing.T) {
	assert.EqualValues(t, 16_000, getRequestSize(nil))
	assert.EqualValues(t, 100_000, getRequestSize(progress{{end: 2 * time.Second, byteCount: 200_000}}))
	assert.EqualValues(t, 50_000_000, getRequestSize(progress{{end: time.Second, byteCount: 90_000_000}}))
}

func TestRequestSizeDoesNotExtrapolateABurst(t *testing.T) {
	assert.EqualValues(t, 100_000, getRequestSize(progress{{end: time.Millisecond, byteCount: 100_000}}))
}
