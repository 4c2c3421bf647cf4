package speed

import (
	"context"
	"errors"
	"math/rand/v2"
	"sync/atomic"
	"time"

	"homeport/core/internal/panics"
	"homeport/core/internal/probe/backend"
)

const (
	uploadStreamCount     = 3
	minUploadRequestBytes = 16_000
	// maxUploadRequestBytes is the backend's limit.
	maxUploadRequestBytes = 50_000_000
	targetRequestDuration = time.Second
	// Pipelining keeps a stream sending while a confirmation travels back. Each
	// pipelineStep of round-trip time adds a request, so that only TCP limits the rate.
	minPipelineDepth = 2
	maxPipelineDepth = 5
	pipelineStep     = 150 * time.Millisecond
)

// MeasureUpload takes 4 to 10 seconds, or less when the cap ends it. It counts
// only the bytes that the backend has confirmed.
func MeasureUpload(ctx context.Context, options Options) (Rate, error) {
	return measureDirection(ctx, options, uploadStreamCount, runUploadStream)
}

type uploadStream struct {
	transfer  *transfer
	index     int
	confirmed progress
}

// runUploadStream reconnects when a proxy closes a connection that has worked.
func runUploadStream(ctx context.Context, transfer *transfer, client *backend.Client, streamIndex int) error {
	stream := uploadStream{transfer: transfer, index: streamIndex}
	for {
		initialCount := len(stream.confirmed)
		err := stream.useConnection(ctx, client)
		isRefused := errors.Is(err, backend.ErrBadResponse) || errors.Is(err, backend.ErrRateLimited)
		if err == nil || isRefused || ctx.Err() != nil || len(stream.confirmed) == initialCount {
			return err
		}
	}
}

func (stream *uploadStream) useConnection(ctx context.Context, client *backend.Client) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	conn, err := client.OpenUpload(ctx)
	if err != nil {
		return err
	}
	pipelineDepth := min(minPipelineDepth+int(stream.transfer.RoundTripTime/pipelineStep), maxPipelineDepth)
	unsent, unconfirmed := make(chan int64, pipelineDepth), make(chan int64, pipelineDepth)
	defer close(unsent)
	go stream.sendRequests(conn, unsent)
	for start := stream.transfer.getElapsed(); ; {
		stream.fillPipeline(unsent, unconfirmed)
		if len(unconfirmed) == 0 {
			return nil
		}
		byteCount := <-unconfirmed
		if err := conn.ReadConfirmation(byteCount); err != nil {
			return err
		}
		confirmed := interval{stream.index, start, stream.transfer.getElapsed(), byteCount}
		stream.confirmed = append(stream.confirmed, confirmed)
		stream.transfer.meter.addInterval(confirmed)
		start = confirmed.end
	}
}

func (stream *uploadStream) fillPipeline(unsent, unconfirmed chan int64) {
	for len(unconfirmed) < cap(unconfirmed) {
		byteCount := stream.transfer.reserveBytes(getRequestSize(stream.confirmed))
		if byteCount == 0 {
			return
		}
		unsent <- byteCount
		unconfirmed <- byteCount
	}
}

func (stream *uploadStream) sendRequests(conn *backend.UploadConnection, byteCounts <-chan int64) {
	payload := newRandomPayload(stream.transfer.UsedBytes)
	for byteCount := range byteCounts {
		// The reader reports a broken connection, and the status that explains it.
		_ = panics.Catch(func() error { return conn.SendRequest(byteCount, payload) })
	}
}

// getRequestSize returns what one stream has delivered in its last second.
func getRequestSize(confirmed progress) int64 {
	end := confirmed.getLastConfirmation()
	byteCount := int64(confirmed.getBytesBetween(end-targetRequestDuration, end))
	return min(max(byteCount, minUploadRequestBytes), maxUploadRequestBytes)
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
