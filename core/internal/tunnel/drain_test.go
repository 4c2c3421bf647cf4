package tunnel

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
)

// runOutage returns a flow that was opened at the start of a 12 s outage.
func (f *fixture) runOutage() outbound.Stream {
	f.startWith(working)
	f.setBehavior("first", silent)
	stream, err := f.tunnel.DialTCP(f.t.Context(), "203.0.113.1:80")
	require.NoError(f.t, err)
	f.advanceClock(12 * time.Second)
	f.setBehavior("first", working)
	f.advanceClock(time.Hour)
	require.Equal(f.t, reconnectStates, f.states)
	return stream
}

func TestIdleFlowOutlivesAnOutage(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.runOutage()

		assert.False(t, f.proxies[0].isClosed.Load())
	})
}

func TestSocketsOfAReplacedConnectionAreProbed(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		f.runOutage()

		assert.True(t, f.proxies[0].hasProbedSockets.Load())
	})
}

func TestReplacedConnectionEndsWithItsLastFlow(t *testing.T) {
	runTest(t, func(t *testing.T, f *fixture) {
		require.NoError(t, f.runOutage().Close())

		f.advanceClock(drainCheckInterval)

		assert.True(t, f.proxies[0].isClosed.Load())
	})
}
