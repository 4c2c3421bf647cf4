package dns

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/errgroup"

	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

const (
	// freezeCheckDelay keeps the transfer out of the way of the first lookups, which share its connection.
	freezeCheckDelay = time.Second
	// freezeTransferBytes exceeds the 16 to 20 KB after which filters stall a connection.
	freezeTransferBytes = 28 * 1024
	freezeBatchSize     = 12
	// maxFreezeBatchCount reaches freezeTransferBytes with the smallest responses.
	maxFreezeBatchCount = 9
	minFreezeTimeout    = 2 * time.Second
	// freezeTimeoutFactor scales the slowest batch so far into the timeout of the next.
	freezeTimeoutFactor = 5
)

// longName is echoed in every response, which makes even a refusal large.
var longName = strings.Repeat(strings.Repeat("x", 59)+".", 4) + "example.com."

// DetectConnectionFreeze reports whether the network stalls each connection of
// dialer after about 16 KB. On a healthy network it transfers about 28 KB each way,
// on the open connection of path.
//
// It reports true only when a transfer stalls, as many small queries succeed on
// a new flow, and a second transfer stalls too. That rules out an outage, and a
// resolver that limits queries. A closed flow and the end of ctx give false.
//
// Protocols such as SSH carry all flows in one connection. Only when dialer opens
// no working flow after the stall, the new flows come from reopen, which returns
// another outbound to the same server.
func DetectConnectionFreeze(ctx context.Context, dialer outbound.Outbound, path *Path, reopen func() (outbound.Outbound, error)) bool {
	detector := freezeDetector{dialer: dialer, reopen: reopen, path: path}
	// A lost datagram cannot be told from a stall.
	return path.endpoint.transport != transportUDP && detector.detectFreeze(underlay.WithPacing(ctx))
}

type querySeries struct {
	newQuery      func() *wire.Msg
	maxBatchCount int
}

var largeSeries = querySeries{newLargeQuery, maxFreezeBatchCount}

type freezeDetector struct {
	dialer outbound.Outbound
	reopen func() (outbound.Outbound, error)
	path   *Path
	// timeout bounds one batch, and grows on a slow link.
	timeout time.Duration
}

var (
	errStalled       = errors.New("flow stopped answering")
	errFlowNotOpened = errors.New("new flow got no answer")
)

func (detector *freezeDetector) detectFreeze(ctx context.Context) bool {
	select {
	case <-time.After(freezeCheckDelay):
	case <-ctx.Done():
		return false
	}
	shared := detector.path.client.acquireConnection(ctx, nil)
	defer detector.path.client.releaseConnection(shared, false)
	detector.timeout = max(minFreezeTimeout, 2*detector.path.group.getLastDuration())
	batchCount, err := detector.sendSeries(ctx, shared.exchange, largeSeries)
	if !errors.Is(err, errStalled) {
		return false
	}
	// A stall from packet loss ends while the other two flows are tested.
	ctx, reportRecovery := context.WithCancel(ctx)
	defer reportRecovery()
	go func() {
		if sendTestQuery(ctx, shared.exchange) == nil {
			reportRecovery()
		}
	}()
	smallSeries := querySeries{newTestQuery, batchCount}
	repeat := detector.repeatOnNewFlow
	if err = repeat(ctx, smallSeries); errors.Is(err, errFlowNotOpened) && ctx.Err() == nil {
		repeat = detector.repeatOnNewOutbound
		err = repeat(ctx, smallSeries)
	}
	return err == nil && errors.Is(repeat(ctx, largeSeries), errStalled)
}

func (detector *freezeDetector) repeatOnNewFlow(ctx context.Context, series querySeries) error {
	return detector.repeatSeries(ctx, series, detector.dialer, detector.timeout)
}

func (detector *freezeDetector) repeatOnNewOutbound(ctx context.Context, series querySeries) error {
	reopened, err := detector.reopen()
	if err != nil {
		return err
	}
	defer reopened.Close()
	return detector.repeatSeries(ctx, series, reopened, detector.timeout+QueryTimeout)
}

func (detector *freezeDetector) repeatSeries(ctx context.Context, series querySeries, dialer outbound.Outbound, openTimeout time.Duration) error {
	openCtx, cancel := context.WithTimeout(ctx, openTimeout)
	defer cancel()
	conn, err := openTestedConnection(openCtx, detector.path.endpoint.newDialFunc(dialer))
	if err != nil {
		return errFlowNotOpened
	}
	defer conn.close()
	_, err = detector.sendSeries(ctx, conn.exchange, series)
	return err
}

// sendSeries stops after freezeTransferBytes were received. It returns the
// number of batches sent, including a failed one.
func (detector *freezeDetector) sendSeries(ctx context.Context, exchangeOnFlow ExchangeFunc, series querySeries) (int, error) {
	var receivedBytes atomic.Int64
	exchange := func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := exchangeOnFlow(ctx, query)
		receivedBytes.Add(int64(len(response)))
		return response, err
	}
	batchCount := 0
	for batchCount < series.maxBatchCount && receivedBytes.Load() < freezeTransferBytes {
		batchCount++
		if err := detector.sendBatch(ctx, exchange, series.newQuery); err != nil {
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
