package transport

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

type fakeServer struct {
	dialCount, openCount atomic.Int32
	isDown               bool
	requestTimeout       time.Duration
}

type fakeConnection struct {
	server   *fakeServer
	openTime time.Time
}

func (connection fakeConnection) IsClosed() bool {
	return connection.server.requestTimeout > 0 && time.Since(connection.openTime) > connection.server.requestTimeout
}

func (connection fakeConnection) Close() error {
	connection.server.openCount.Add(-1)
	return nil
}

func newFakePool(t *testing.T, server *fakeServer) *Pool[fakeConnection] {
	return NewPool(t.Context(), func(context.Context) (fakeConnection, error) {
		server.dialCount.Add(1)
		if server.isDown {
			return fakeConnection{}, errors.New("connection refused")
		}
		server.openCount.Add(1)
		return fakeConnection{server, time.Now()}, nil
	})
}

// openFlows returns how many of flowCount flows got a pooled connection.
func openFlows(pool *Pool[fakeConnection], flowCount int, interval time.Duration) (hitCount int) {
	pool.Enable()
	for range flowCount {
		if connection, isAvailable := pool.TakeConnection(); isAvailable {
			connection.Close()
			hitCount++
		}
		time.Sleep(interval)
		synctest.Wait()
	}
	return hitCount
}

func TestPoolDialsNothingBeforeEnable(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := &fakeServer{}

		newFakePool(t, server).TakeConnection()

		synctest.Wait()
		require.Zero(t, server.dialCount.Load())
	})
}

func TestPoolServesEveryFlowAfterTheFirst(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, 99, openFlows(newFakePool(t, &fakeServer{}), 100, time.Second))
	})
}

func TestPoolSizeIsBounded(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := &fakeServer{}

		openFlows(newFakePool(t, server), 1000, time.Millisecond)

		require.EqualValues(t, maxPoolSize, server.openCount.Load())
	})
}

func TestIdlePoolEmptiesWithoutDialing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := &fakeServer{}

		openFlows(newFakePool(t, server), 1, time.Hour)

		require.EqualValues(t, 2, server.dialCount.Load())
		require.Zero(t, server.openCount.Load())
	})
}

func TestPoolBacksOffFromFailingServer(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := &fakeServer{isDown: true}

		openFlows(newFakePool(t, server), 6000, 10*time.Millisecond)

		// Two dials at once, then one each after 1, 3, 7, 15 and 31 seconds.
		require.EqualValues(t, 7, server.dialCount.Load())
	})
}

func TestPoolDiscardsConnectionsThatServerClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Zero(t, openFlows(newFakePool(t, &fakeServer{requestTimeout: 4 * time.Second}), 5, 6*time.Second))
	})
}

func TestPoolAdoptsShortRequestTimeoutOfServer(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := newFakePool(t, &fakeServer{requestTimeout: 4 * time.Second})

		openFlows(pool, 2, 6*time.Second)

		require.Less(t, pool.idleTime, 4*time.Second)
	})
}
