package speed

import (
	"context"
	"math/rand/v2"
	"sync/atomic"
	"time"

	"homeport/core/internal/probe/backend"
)

const (
	uploadStreamCount     = 3
	minUploadRequestBytes = 16_000
	// maxUploadRequestBytes is the backend's limit.
	maxUploadRequestBytes = 50_000_000
	targetRequestDuration = time.Second
	// maxGrowthFactor keeps a shaper's initial burst from causing a request
	// that outlasts the test.
	maxGrowthFactor = 2
)

// MeasureUpload takes 4 to 10 seconds, or less when the cap ends it. It counts
// only the bytes that the backend has confirmed.
func MeasureUpload(ctx context.Context, options Options) (Rate, error) {
	return measureDirection(ctx, options, uploadStreamCount, runUploadStream)
}

func runUploadStream(ctx context.Context, transfer *transfer, client *backend.Client, streamIndex int) error {
	for byteCount := transfer.reserveBytes(minUploadRequestBytes); byteCount > 0; {
		start := transfer.getElapsed()
		if err := client.Upload(ctx, byteCount, newRandomPayload(transfer.UsedBytes)); err != nil {
			return err
		}
		end := transfer.getElapsed()
		transfer.meter.addInterval(interval{streamIndex, start, end, byteCount})
		byteCount = transfer.reserveBytes(resizeRequest(byteCount, end-start))
	}
	return nil
}

func resizeRequest(byteCount int64, duration time.Duration) int64 {
	factor := min(maxGrowthFactor, targetRequestDuration.Seconds()/duration.Seconds())
	return min(max(int64(float64(byteCount)*factor), minUploadRequestBytes), maxUploadRequestBytes)
}

// randomPayload is an endless source that no link can compress.
type randomPayload struct {
	generator *rand.ChaCha8
	usedBytes *atomic.Int64
}

func newRandomPayload(usedBytes *atomic.Int64) randomPayload {
	return randomPayload{rand.NewChaCha8([32]byte{}), usedBytes}
}

func (payload randomPayload) Read(buffer []byte) (int, error) {
	payload.usedBytes.Add(int64(len(buffer)))
	return payload.generator.Read(buffer)
}
