package dns

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/errgroup"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	// freezeTransferBytes exceeds the 16 to 20 KB after which filters stall a connection.
	freezeTransferBytes = 28 * 1024
	freezeBatchSize     = 12
	// maxFreezeBatchCount reaches freezeTransferBytes with the smallest responses.
	maxFreezeBatchCount = 9
	minFreezeTimeout    = 2500 * time.Millisecond
	// freezeTimeoutFactor scales the slowest batch so far into the timeout of the next.
	freezeTimeoutFactor = 5
)

// longName is echoed in every response, which makes even a refusal large.
var longName = strings.Repeat(strings.Repeat("x", 59)+".", 4) + "example.com."

// DetectFreeze reports whether the network stalls each connection of dialer
// after about 16 KB. On a healthy network it transfers about 28 KB each way.
//
// It reports true only when a transfer stalls, as many small queries succeed on
// a new flow, and a second transfer stalls too. That rules out an outage, and a
// resolver that limits queries. A closed flow and the end of ctx give false.
func DetectFreeze(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver) bool {
	detector := freezeDetector{dialer: dialer, resolvers: resolvers, timeout: minFreezeTimeout}
	return detector.detect(ctx)
}

type freezeDetector struct {
	dialer    outbound.Dialer
	resolvers []contract.Resolver
	// timeout bounds one batch, and grows on a slow link.
	timeout time.Duration
}

var errStalled = errors.New("flow stopped answering")

func (detector *freezeDetector) detect(ctx context.Context) bool {
	startTime := time.Now()
	openCtx, cancel := context.WithTimeout(ctx, 2*QueryTimeout)
	defer cancel()
	flow, err := OpenFlow(openCtx, detector.dialer, detector.resolvers, verifyAttemptDelay)
	if err != nil {
		return false
	}
	defer flow.Close()
	detector.timeout = max(detector.timeout, 2*time.Since(startTime))
	batchCount, err := detector.sendBatches(ctx, flow, newLargeQuery, maxFreezeBatchCount)
	if !errors.Is(err, errStalled) {
		return false
	}
	// A stall from packet loss ends while the other two flows are tested.
	ctx, reportRecovery := context.WithCancel(ctx)
	defer reportRecovery()
	go func() {
		if sendTestQuery(ctx, flow.conn.exchange) == nil {
			reportRecovery()
		}
	}()
	return detector.repeatOnNewFlow(ctx, flow.dial, newTestQuery, batchCount) == nil &&
		errors.Is(detector.repeatOnNewFlow(ctx, flow.dial, newLargeQuery, maxFreezeBatchCount), errStalled)
}

func (detector *freezeDetector) repeatOnNewFlow(ctx context.Context, dial dialFunc, newQuery func() *wire.Msg, batchCount int) error {
	openCtx, cancel := context.WithTimeout(ctx, 2*detector.timeout)
	defer cancel()
	flow, err := openEndpoint(openCtx, dial)
	if err != nil {
		return err
	}
	defer flow.Close()
	_, err = detector.sendBatches(ctx, flow, newQuery, batchCount)
	return err
}

// sendBatches stops after freezeTransferBytes were received. It returns the
// number of batches sent, including a failed one.
func (detector *freezeDetector) sendBatches(ctx context.Context, flow *Flow, newQuery func() *wire.Msg, maxBatchCount int) (int, error) {
	var receivedBytes atomic.Int64
	exchange := func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := flow.conn.exchange(ctx, query)
		receivedBytes.Add(int64(len(response)))
		return response, err
	}
	batchCount := 0
	for batchCount < maxBatchCount && receivedBytes.Load() < freezeTransferBytes {
		batchCount++
		if err := detector.sendBatch(ctx, exchange, newQuery); err != nil {
			return batchCount, err
		}
	}
	return batchCount, nil
}

func (detector *freezeDetector) sendBatch(ctx context.Context, exchange ExchangeFunc, newQuery func() *wire.Msg) error {
	ctx, cancel := context.WithTimeoutCause(ctx, detector.timeout, errStalled)
	defer cancel()
	startTime := time.Now()
	var queries errgroup.Group
	for range freezeBatchSize {
		queries.Go(func() error { return sendQuery(ctx, exchange, newQuery()) })
	}
	err := queries.Wait()
	if err != nil && ctx.Err() != nil {
		return context.Cause(ctx)
	}
	detector.timeout = max(detector.timeout, freezeTimeoutFactor*time.Since(startTime))
	return err
}

// newLargeQuery requests DNSSEC records, so that few queries are needed.
func newLargeQuery() *wire.Msg {
	return new(wire.Msg).SetQuestion(longName, wire.TypeA).SetEdns0(ednsSize, true)
}
