package speed

import (
	"context"
	"time"

	"homeport/core/internal/probe/backend"
)

const (
	downloadStreamCount = 4
	// maxDownloadRequestBytes is the backend's limit.
	maxDownloadRequestBytes = 250_000_000
	minIntervalDuration     = 10 * time.Millisecond
)

// MeasureDownload takes 4 to 10 seconds, or less when the cap ends it.
func MeasureDownload(ctx context.Context, options Options) (Rate, error) {
	return measureDirection(ctx, options, downloadStreamCount, runDownloadStream)
}

func runDownloadStream(ctx context.Context, transfer *transfer, client *backend.Client, streamIndex int) error {
	requestBytes := int64(maxDownloadRequestBytes)
	if transfer.MaxBytes > 0 {
		requestBytes = min(requestBytes, transfer.MaxBytes/downloadStreamCount+1)
	}
	recorder := &downloadRecorder{transfer: transfer, pending: interval{streamIndex: streamIndex}}
	for {
		byteCount := transfer.reserveBytes(requestBytes)
		if byteCount == 0 {
			return nil
		}
		if err := client.Download(ctx, byteCount, recorder); err != nil {
			return err
		}
		recorder.flushInterval()
	}
}

// downloadRecorder discards the payload of one stream and reports it to the meter.
type downloadRecorder struct {
	transfer *transfer
	pending  interval
}

func (recorder *downloadRecorder) Write(payload []byte) (int, error) {
	recorder.transfer.UsedBytes.Add(int64(len(payload)))
	recorder.pending.end = recorder.transfer.getElapsed()
	if recorder.pending.start == 0 {
		// The first bytes only start the clock, since their transfer time is unknown.
		recorder.pending.start = recorder.pending.end
		return len(payload), nil
	}
	recorder.pending.byteCount += int64(len(payload))
	if recorder.pending.end-recorder.pending.start >= minIntervalDuration {
		recorder.flushInterval()
	}
	return len(payload), nil
}

func (recorder *downloadRecorder) flushInterval() {
	if recorder.pending.byteCount > 0 {
		recorder.transfer.meter.addInterval(recorder.pending)
		recorder.pending.start, recorder.pending.byteCount = recorder.pending.end, 0
	}
}
