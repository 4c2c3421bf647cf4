// Package speed measures the throughput of one direction against the backend.
package speed

import (
	"context"
	"os"
	"slices"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"homeport/core/internal/panics"
	"homeport/core/internal/probe/backend"
)

const (
	// minMeasuredDuration follows the warm-up.
	minMeasuredDuration = 2 * time.Second
	maxDuration         = 10 * time.Second
	progressTimeout     = 5 * time.Second
	sampleInterval      = 125 * time.Millisecond
	// A rate is stable once it has stayed within stableRatio for stableDuration.
	stableRatio    = 0.03
	stableDuration = 1500 * time.Millisecond
	// The warm-up is excluded from a rate, because TCP starts slowly.
	warmUpRoundTrips  = 20
	minWarmUpDuration = 2 * time.Second
	maxWarmUpDuration = 6 * time.Second
)

// Options configures one direction.
type Options struct {
	// NewClient is called once per stream.
	NewClient func() *backend.Client
	// MaxBytes caps the payload. 0 means no cap.
	MaxBytes int64
	// RoundTripTime is that of the idle link. 0 means unknown.
	RoundTripTime time.Duration
	// UsedBytes is increased by every payload byte, confirmed or not.
	UsedBytes *atomic.Int64
	// OnSample receives the rate of the last second, 8 times a second.
	OnSample func(elapsed time.Duration, mbps float64)
}

// Rate is the result of one direction.
type Rate struct {
	Mbps float64
	// IsApproximate means that the transfer was too short to exclude its warm-up.
	IsApproximate bool
}

// transfer is the state that the streams of one direction share.
type transfer struct {
	Options
	startTime     time.Time
	meter         meter
	reservedBytes atomic.Int64
}

// streamFunc sends requests until the cap is reached, which gives nil, or ctx ends.
type streamFunc func(ctx context.Context, transfer *transfer, client *backend.Client, streamIndex int) error

func measureDirection(ctx context.Context, options Options, streamCount int, runStream streamFunc) (Rate, error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	transfer := &transfer{Options: options, startTime: time.Now()}
	streams, ctx := errgroup.WithContext(ctx)
	for streamIndex := range streamCount {
		streams.Go(func() error {
			client := options.NewClient()
			defer client.Close()
			return panics.Catch(func() error { return runStream(ctx, transfer, client, streamIndex) })
		})
	}
	streamsDone := make(chan error, 1)
	go func() { streamsDone <- streams.Wait() }()
	err := transfer.waitUntilComplete(streamsDone)
	elapsed, progress := transfer.getElapsed(), transfer.meter.getProgress()
	cancel()
	// After cancel, the error of the streams is only that cancellation.
	_ = streams.Wait()
	if err != nil {
		return Rate{}, err
	}
	return options.computeRate(progress, elapsed)
}

func (transfer *transfer) waitUntilComplete(streamsDone <-chan error) error {
	ticks := time.Tick(sampleInterval)
	warmUpDuration := transfer.getWarmUpDuration()
	var runningRates []float64
	for {
		select {
		case err := <-streamsDone:
			return err
		case <-ticks:
		}
		elapsed, progress := transfer.getElapsed(), transfer.meter.getProgress()
		if elapsed-progress.getLastConfirmation() >= progressTimeout {
			return os.ErrDeadlineExceeded
		}
		transfer.OnSample(elapsed, progress.getGaugeMbps())
		if mbps := progress.getRunningMbps(warmUpDuration); mbps != nil {
			runningRates = append(runningRates, *mbps)
		}
		// A stalled transfer has a constant rate too.
		isAdvancing := elapsed-progress.getWindowEnd() < stableDuration
		if elapsed >= maxDuration || (elapsed >= warmUpDuration+minMeasuredDuration && isAdvancing && isStable(runningRates)) {
			return nil
		}
	}
}

// isStable takes rates that are sampleInterval apart.
func isStable(rates []float64) bool {
	sampleCount := int(stableDuration/sampleInterval) + 1
	if len(rates) < sampleCount {
		return false
	}
	recent := rates[len(rates)-sampleCount:]
	return slices.Max(recent)-slices.Min(recent) <= stableRatio*slices.Max(recent)
}

func (options Options) getWarmUpDuration() time.Duration {
	return min(max(warmUpRoundTrips*options.RoundTripTime, minWarmUpDuration), maxWarmUpDuration)
}

func (options Options) computeRate(progress progress, elapsed time.Duration) (Rate, error) {
	warmUpDuration := options.getWarmUpDuration()
	if mbps := progress.getRunningMbps(warmUpDuration); mbps != nil && elapsed >= warmUpDuration+minMeasuredDuration {
		return Rate{Mbps: *mbps, IsApproximate: warmUpDuration < warmUpRoundTrips*options.RoundTripTime}, nil
	}
	if mbps := progress.getSecondHalfMbps(); mbps != nil {
		return Rate{Mbps: *mbps, IsApproximate: true}, nil
	}
	return Rate{}, backend.ErrBadResponse
}

func (transfer *transfer) getElapsed() time.Duration {
	return time.Since(transfer.startTime)
}

// reserveBytes returns how much of byteCount the cap still allows.
func (transfer *transfer) reserveBytes(byteCount int64) int64 {
	if transfer.MaxBytes == 0 {
		return byteCount
	}
	excess := transfer.reservedBytes.Add(byteCount) - transfer.MaxBytes
	return max(0, byteCount-max(0, excess))
}
