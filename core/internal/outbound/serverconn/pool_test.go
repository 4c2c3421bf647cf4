package serverconn

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const fakeDialTime = 100 * time.Millisecond

// poolFixture is a Pool together with its server and its phone.
type poolFixture struct {
	*Pool[fakeConnection]
	dialCount, poolDialCount, openCount atomic.Int32
	refusesPool                         bool
	connectionLimit                     int32
	requestTimeout                      time.Duration

	bootTime    time.Time
	isScreenOff bool
}

type fakeConnection struct {
	fixture  *poolFixture
	openTime time.Time
}

func (connection fakeConnection) IsClosed() bool {
	return connection.fixture.requestTimeout > 0 && time.Since(connection.openTime) > connection.fixture.requestTimeout
}

func (connection fakeConnection) Close() error {
	connection.fixture.openCount.Add(-1)
	return nil
}

func (connection fakeConnection) Reset()         { connection.Close() }
func (fakeConnection) EnableUserTimeout() func() { return func() {} }

func runPoolTest(t *testing.T, test func(t *testing.T, f *poolFixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &poolFixture{connectionLimit: 1000, bootTime: time.Now()}
		f.Pool = NewPool(t.Context(), f, func(ctx context.Context) (fakeConnection, error) {
			f.poolDialCount.Add(1)
			if f.refusesPool {
				return fakeConnection{}, &contract.Failure{Code: contract.FailurePortRefused}
			}
			return f.dialServer(ctx)
		})
		f.Enable()
		test(t, f)
		// Pending dials end before the bubble does.
		time.Sleep(time.Minute)
	})
}

func (f *poolFixture) IsScreenOn() bool                  { return !f.isScreenOff }
func (f *poolFixture) GetElapsedRealtime() time.Duration { return time.Since(f.bootTime) }

func (f *poolFixture) dialServer(context.Context) (fakeConnection, error) {
	f.dialCount.Add(1)
	time.Sleep(fakeDialTime)
	if f.openCount.Load() >= f.connectionLimit {
		return fakeConnection{}, &contract.Failure{Code: contract.FailurePortRefused}
	}
	f.openCount.Add(1)
	return fakeConnection{f, time.Now()}, nil
}

func (f *poolFixture) openFlow(replayLimit int) (isPooled bool, err error) {
	ctx, lease := WithLease(outbound.WithReplayLimit(context.Background(), replayLimit))
	connection, err := f.GetConnection(ctx, f.dialServer)
	if err == nil {
		connection.Close()
	}
	return lease.IsPooled(), err
}

// openFlows returns how many of flowCount replayable flows got a pooled connection.
func (f *poolFixture) openFlows(flowCount int, interval time.Duration) int {
	var hitCount atomic.Int32
	var flows sync.WaitGroup
	for range flowCount {
		flows.Go(func() {
			if isPooled, _ := f.openFlow(1); isPooled {
				hitCount.Add(1)
			}
		})
		time.Sleep(interval)
	}
	flows.Wait()
	synctest.Wait()
	return int(hitCount.Load())
}

func (f *poolFixture) fillPool(flowCount int) {
	f.openFlows(flowCount, 0)
	time.Sleep(5 * time.Second)
	synctest.Wait()
}

func TestPoolDialsNothingBeforeEnable(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.isEnabled = false

		f.openFlows(1, time.Second)

		require.Zero(t, f.poolDialCount.Load())
	})
}

func TestPoolDialsNothingWhileTheScreenIsOff(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.isScreenOff = true

		f.openFlows(10, time.Second)

		require.Zero(t, f.poolDialCount.Load())
	})
}

func TestPoolServesEveryFlowAfterTheFirst(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		require.Equal(t, 99, f.openFlows(100, time.Second))
	})
}

func TestPoolServesASecondBurstOfTheSameSize(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.fillPool(6)

		require.Equal(t, 6, f.openFlows(6, 0))
	})
}

func TestSequentialFlowsKeepThePoolAtItsActiveSize(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.openFlows(100, time.Second)

		require.EqualValues(t, activePoolSize, f.openCount.Load())
	})
}

func TestFlowWithoutAReplayLimitGetsANewConnection(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.fillPool(1)

		isPooled, err := f.openFlow(0)

		require.NoError(t, err)
		require.False(t, isPooled)
	})
}

func TestPoolSizeIsBounded(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.fillPool(100)

		require.EqualValues(t, maxPoolSize, f.openCount.Load())
	})
}

func TestPoolYieldsItsConnectionsAtTheLimitOfTheServer(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.fillPool(4)
		f.connectionLimit = 4

		_, err := f.openFlow(0)

		require.NoError(t, err)
	})
}

func TestIdlePoolEmptiesWithoutDialing(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.openFlows(1, time.Hour)

		require.EqualValues(t, 1, f.poolDialCount.Load())
		require.Zero(t, f.openCount.Load())
	})
}

func TestPooledConnectionExpiresDuringSuspend(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.fillPool(1)

		f.bootTime = f.bootTime.Add(-time.Minute)

		require.Zero(t, f.openFlows(1, 0))
	})
}

func TestPoolBacksOffFromFailingServer(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.refusesPool = true

		f.openFlows(6000, 10*time.Millisecond)

		// One dial at once, then one each after 1, 3, 7, 15 and 31 seconds.
		require.EqualValues(t, 6, f.poolDialCount.Load())
	})
}

func TestPoolDiscardsConnectionsThatServerClosed(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.requestTimeout = 4 * time.Second

		require.Zero(t, f.openFlows(5, 6*time.Second))
	})
}

func TestPoolAdoptsShortRequestTimeoutOfServer(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.requestTimeout = 4 * time.Second

		f.openFlows(2, 6*time.Second)

		require.Less(t, f.idleTime, 4*time.Second)
	})
}
