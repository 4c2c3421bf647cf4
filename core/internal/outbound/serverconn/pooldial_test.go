package serverconn

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
)

const fakeLookupTime = fakeDialTime / 4

// measureFlow returns how long a flow with replayLimit waits for its connection.
func (f *poolFixture) measureFlow(t *testing.T, replayLimit int) time.Duration {
	startTime := time.Now()
	_, err := f.openFlow(replayLimit)
	require.NoError(t, err)
	return time.Since(startTime)
}

func TestEarlyDialOverlapsTheLookupOfAnyFlow(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.StartEarlyDial(f.dialServer)
		time.Sleep(fakeLookupTime)

		require.Equal(t, fakeDialTime-fakeLookupTime, f.measureFlow(t, 0))
		require.EqualValues(t, 1, f.dialCount.Load())
	})
}

func TestLookupsWithoutFlowsCauseOneDial(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		for range 100 {
			f.StartEarlyDial(f.dialServer)
			time.Sleep(maxIdleTime / 100)
		}
		time.Sleep(maxIdleTime)

		require.EqualValues(t, 1, f.dialCount.Load())
		require.Zero(t, f.openCount.Load())
	})
}

func TestNoEarlyDialStartsWhileTheScreenIsOff(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.isScreenOff = true

		f.StartEarlyDial(f.dialServer)
		synctest.Wait()

		require.Zero(t, f.dialCount.Load())
	})
}

func TestResolverDialLeavesTheEarlyDialToTheFlow(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.StartEarlyDial(f.dialServer)

		_, err := f.GetConnection(outbound.WithResolverDial(t.Context()), f.dialServer)

		require.NoError(t, err)
		require.Zero(t, f.measureFlow(t, 0))
	})
}

func TestFlowWithoutAReplayLimitDoesNotGetAnEarlyConnectionThatHasWaited(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.StartEarlyDial(f.dialServer)

		time.Sleep(fakeDialTime + newConnectionTime)

		require.Equal(t, fakeDialTime, f.measureFlow(t, 0))
	})
}

func TestFlowSwapsItsDialForAPoolDialThatCompletesSooner(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.measureFlow(t, 1)
		time.Sleep(fakeLookupTime)

		require.Equal(t, fakeDialTime-fakeLookupTime, f.measureFlow(t, 1))
		time.Sleep(time.Second)
		require.Zero(t, f.measureFlow(t, 1))
	})
}

func TestOnlyAFlowWithAReplayLimitSwapsItsDial(t *testing.T) {
	for replayLimit, expected := range map[int]bool{0: false, 1: true} {
		runPoolTest(t, func(t *testing.T, f *poolFixture) {
			f.measureFlow(t, 1)
			time.Sleep(fakeLookupTime)
			startTime := time.Now()

			isPooled, err := f.openFlow(replayLimit)

			require.NoError(t, err)
			require.Equal(t, expected, isPooled)
			require.Equal(t, expected, time.Since(startTime) < fakeDialTime)
		})
	}
}

func TestEndOfAFlowCancelsTheEarlyDialThatItClaimed(t *testing.T) {
	runPoolTest(t, func(t *testing.T, f *poolFixture) {
		f.StartEarlyDial(func(ctx context.Context) (fakeConnection, error) {
			<-ctx.Done()
			return fakeConnection{}, context.Cause(ctx)
		})
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, err := f.GetConnection(ctx, f.dialServer)

		require.ErrorIs(t, err, context.DeadlineExceeded)
		require.Equal(t, time.Second, f.GetElapsedRealtime())
	})
}

func TestBurstOfFlowsStartsOneDialEach(t *testing.T) {
	for _, pooledCount := range []int{0, 1, 4} {
		runPoolTest(t, func(t *testing.T, f *poolFixture) {
			f.fillPool(pooledCount)
			f.dialCount.Store(0)

			f.StartEarlyDial(f.dialServer)
			go f.openFlows(3, 0)
			time.Sleep(fakeDialTime / 2)

			require.EqualValues(t, 3, f.dialCount.Load(), pooledCount)
		})
	}
}
