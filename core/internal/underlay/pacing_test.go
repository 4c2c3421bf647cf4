package underlay_test

import (
	"context"
	"errors"
	"net/netip"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

// handshakeRecorder notes when each handshake began, in milliseconds, or -1.
type handshakeRecorder struct {
	network    *underlay.Network
	flow, core context.Context
	startTime  time.Time
	running    sync.WaitGroup
	timesMs    []*int64
}

func runWithRecorder(t *testing.T, test func(recorder *handshakeRecorder)) {
	synctest.Test(t, func(t *testing.T) {
		test(&handshakeRecorder{network: underlay.New(&testplatform.Platform{}), flow: t.Context(), core: underlay.WithPacing(t.Context()), startTime: time.Now()})
	})
}

func (recorder *handshakeRecorder) newDialer() *underlay.ServerDialer {
	return recorder.network.NewServerDialer(underlay.DialPlan{})
}

func (recorder *handshakeRecorder) startHandshakes(ctx context.Context, dialer *underlay.ServerDialer, count int) {
	for range count {
		recorder.startHandshake(ctx, dialer, ipv4, "vpn.test")
	}
}

func (recorder *handshakeRecorder) startHandshake(ctx context.Context, dialer *underlay.ServerDialer, address netip.Addr, serverName string) {
	timeMs := new(int64(-1))
	recorder.timesMs = append(recorder.timesMs, timeMs)
	recorder.running.Go(func() {
		_ = dialer.RunHandshake(ctx, address, serverName, func() error {
			*timeMs = time.Since(recorder.startTime).Milliseconds()
			return nil
		})
	})
	synctest.Wait()
}

func (recorder *handshakeRecorder) waitForTimesMs() (timesMs []int64) {
	recorder.running.Wait()
	for _, timeMs := range recorder.timesMs {
		timesMs = append(timesMs, *timeMs)
	}
	return timesMs
}

func TestFlowHandshakesDoNotWait(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		recorder.startHandshakes(recorder.flow, recorder.newDialer(), 4)

		require.Equal(t, []int64{0, 0, 0, 0}, recorder.waitForTimesMs())
	})
}

func TestCoreHandshakesAreSpacedAfterTheFirstTwo(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		recorder.startHandshakes(recorder.core, recorder.newDialer(), 4)

		require.Equal(t, []int64{0, 0, 500, 1000}, recorder.waitForTimesMs())
	})
}

func TestDialersShareThePacingOfOneAddressAndSNI(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		recorder.startHandshakes(recorder.core, recorder.newDialer(), 2)
		recorder.startHandshakes(recorder.core, recorder.newDialer(), 2)

		require.Equal(t, []int64{0, 0, 500, 1000}, recorder.waitForTimesMs())
	})
}

func TestAnotherAddressOrSNIHasItsOwnPacing(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		recorder.startHandshake(recorder.core, recorder.newDialer(), ipv4, "vpn.test")
		recorder.startHandshake(recorder.core, recorder.newDialer(), ipv6, "vpn.test")
		recorder.startHandshake(recorder.core, recorder.newDialer(), ipv4, "other.test")

		require.Equal(t, []int64{0, 0, 0}, recorder.waitForTimesMs())
	})
}

func TestCoreHandshakeKeepsItsDistanceFromAFlow(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.newDialer()
		recorder.startHandshakes(recorder.core, dialer, 3)
		time.Sleep(300 * time.Millisecond)

		recorder.startHandshakes(recorder.flow, dialer, 1)

		require.Equal(t, []int64{0, 0, 800, 300}, recorder.waitForTimesMs())
	})
}

func TestContinuousFlowsPostponeACoreHandshakeForALimitedTime(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.newDialer()
		recorder.startHandshakes(recorder.core, dialer, 3)

		for range 50 {
			recorder.startHandshakes(recorder.flow, dialer, 1)
			time.Sleep(100 * time.Millisecond)
		}

		require.EqualValues(t, 1500, recorder.waitForTimesMs()[2])
	})
}

func TestPaceFlowsSpacesEveryHandshakeAndLetsAProbeGoAhead(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.newDialer()
		dialer.PaceFlows(underlay.HandshakeInterval)

		recorder.startHandshakes(recorder.flow, dialer, 4)
		recorder.startHandshakes(recorder.core, dialer, 1)

		require.Equal(t, []int64{0, 500, 1500, 2000, 1000}, recorder.waitForTimesMs())
	})
}

func TestStandbyHandshakeWaitsBehindPacedFlows(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.newDialer()
		dialer.PaceFlows(underlay.HandshakeInterval)
		recorder.startHandshakes(recorder.flow, dialer, 1)

		recorder.startHandshakes(underlay.WithStandby(recorder.flow), dialer, 1)
		recorder.startHandshakes(recorder.flow, dialer, 2)

		require.Equal(t, []int64{0, 2000, 500, 1000}, recorder.waitForTimesMs())
	})
}

func TestSequentialDialerSendsNoFurtherHandshakeAfterItsFirstFails(t *testing.T) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.network.NewServerDialer(underlay.DialPlan{IsSequential: true})

		_ = dialer.RunHandshake(recorder.core, ipv4, "vpn.test", func() error {
			recorder.startHandshakes(recorder.core, dialer, 2)
			return failHandshake()
		})

		require.Equal(t, []int64{-1, -1}, recorder.waitForTimesMs())
	})
}

func collectStalls(t *testing.T, handshakes ...func() error) (stalls []underlay.Stall) {
	runWithRecorder(t, func(recorder *handshakeRecorder) {
		dialer := recorder.network.NewServerDialer(underlay.DialPlan{OnStall: func(stall underlay.Stall) { stalls = append(stalls, stall) }})
		for _, handshake := range handshakes {
			_ = dialer.RunHandshake(recorder.flow, ipv4, "vpn.test", handshake)
		}
	})
	return stalls
}

func completeHandshake() error { return nil }

func failHandshake() error { return errors.New("handshake was reset") }

func delayHandshake() error {
	time.Sleep(10 * time.Second)
	return nil
}

func TestUnansweredFourthHandshakeIsAStallInABurst(t *testing.T) {
	handshakes := append(slices.Repeat([]func() error{completeHandshake}, 3), delayHandshake)

	require.Equal(t, []underlay.Stall{{IsInBurst: true}}, collectStalls(t, handshakes...))
}

func TestFailedHandshakeIsAStallOnlyAfterASuccess(t *testing.T) {
	require.Equal(t, []underlay.Stall{{}}, collectStalls(t, failHandshake, completeHandshake, failHandshake))
}
