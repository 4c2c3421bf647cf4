package quic

import (
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func runWithUsageCounter(t *testing.T, run func(t *testing.T, counter *usageCounter, isExpired *atomic.Bool)) {
	synctest.Test(t, func(t *testing.T) {
		var isExpired atomic.Bool
		run(t, startUsageCounter(keepAlivePeriod, func() { isExpired.Store(true) }), &isExpired)
	})
}

func TestConnectionWithAFlowNeverExpires(t *testing.T) {
	runWithUsageCounter(t, func(t *testing.T, counter *usageCounter, isExpired *atomic.Bool) {
		require.Equal(t, 1, counter.addFlow())
		require.Equal(t, 2, counter.addFlow())
		counter.removeFlow()

		time.Sleep(time.Hour)

		require.False(t, isExpired.Load())
	})
}

func TestUnusedConnectionExpiresBeforeItsFirstKeepAlive(t *testing.T) {
	runWithUsageCounter(t, func(t *testing.T, counter *usageCounter, isExpired *atomic.Bool) {
		require.Equal(t, 1, counter.addFlow())
		counter.removeFlow()

		time.Sleep(keepAlivePeriod - time.Millisecond)

		require.True(t, isExpired.Load())
		require.Zero(t, counter.addFlow())
	})
}
