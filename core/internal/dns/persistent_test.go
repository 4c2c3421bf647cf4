package dns

import (
	"context"
	"io"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// simulatedLink runs on a fake clock. A dial takes two round trips.
type simulatedLink struct {
	rtt       time.Duration
	exchange  ExchangeFunc
	dialCount atomic.Int64
	// The first droppedCount connections are silent.
	droppedCount atomic.Int64
	isRefusing   atomic.Bool
}

type simulatedConnection struct {
	link   *simulatedLink
	number int64
}

func newSimulatedLink(t *testing.T, rtt time.Duration) *simulatedLink {
	link := &simulatedLink{rtt: rtt}
	link.exchange = newPersistentExchange(t.Context(), func(ctx context.Context) (connection, error) {
		if link.isRefusing.Load() || sleepUnlessCancelled(ctx, 2*rtt) != nil {
			return nil, io.EOF
		}
		return simulatedConnection{link, link.dialCount.Add(1)}, nil
	})
	return link
}

func sleepUnlessCancelled(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (conn simulatedConnection) exchange(ctx context.Context, query []byte) ([]byte, error) {
	if conn.number <= conn.link.droppedCount.Load() {
		<-ctx.Done()
		return nil, ctx.Err()
	}
	return query, sleepUnlessCancelled(ctx, conn.link.rtt)
}

func (simulatedConnection) close() {}

func (link *simulatedLink) sendQuery() error {
	ctx, cancel := context.WithTimeout(context.Background(), QueryTimeout)
	defer cancel()
	return sendTestQuery(ctx, link.exchange)
}

func TestAQueryOnAWarmConnectionTakesOneRoundTrip(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		link := newSimulatedLink(t, 150*time.Millisecond)
		require.NoError(t, link.sendQuery())
		time.Sleep(time.Hour)
		startTime := time.Now()

		require.NoError(t, link.sendQuery())

		assert.Equal(t, link.rtt, time.Since(startTime))
	})
}

func TestASaturatedLinkKeepsTheConnectionThatOutlastedItsFirstQuery(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		link := newSimulatedLink(t, 3*time.Second)
		require.ErrorIs(t, link.sendQuery(), context.DeadlineExceeded)

		for range 10 {
			assert.NoError(t, link.sendQuery())
		}
	})
}

func TestADroppedConnectionIsReplacedWhenNoStandbyAnswersInTime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		link := newSimulatedLink(t, 1500*time.Millisecond)
		require.NoError(t, link.sendQuery())
		time.Sleep(time.Minute)
		link.droppedCount.Store(1)
		require.ErrorIs(t, link.sendQuery(), context.DeadlineExceeded)

		assert.NoError(t, link.sendQuery())
	})
}

func TestAConnectionThatNeverAnsweredIsReplaced(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		link := newSimulatedLink(t, 50*time.Millisecond)
		link.droppedCount.Store(1)
		require.ErrorIs(t, link.sendQuery(), context.DeadlineExceeded)

		assert.NoError(t, link.sendQuery())
		assert.NoError(t, link.sendQuery())
		assert.EqualValues(t, 2, link.dialCount.Load())
	})
}

func TestAFailedStandbyLeavesTimeForAFallback(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		link := newSimulatedLink(t, 50*time.Millisecond)
		require.NoError(t, link.sendQuery())
		link.droppedCount.Store(1)
		link.isRefusing.Store(true)
		startTime := time.Now()

		require.Error(t, link.sendQuery())

		assert.Equal(t, stallTimeout, time.Since(startTime))
	})
}
