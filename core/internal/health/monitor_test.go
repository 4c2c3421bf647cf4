package health

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

type fakeOutbound struct {
	outbound.Outbound
	stream fakeStream
}

func (target fakeOutbound) DialTCP(context.Context, string) (outbound.Stream, error) {
	return target.stream, nil
}

type fakeStream struct {
	outbound.Stream
	writeDuration time.Duration
	readErr       error
}

func (stream fakeStream) Write(data []byte) (int, error) {
	time.Sleep(stream.writeDuration)
	return len(data), nil
}

func (stream fakeStream) Read(data []byte) (int, error) { return len(data), stream.readErr }
func (fakeStream) Close() error                         { return nil }

// countResponseTimeouts returns the number of OnResponseTimeout calls that useStream causes.
func countResponseTimeouts(t *testing.T, stream fakeStream, useStream func(outbound.Stream)) int64 {
	var timeoutCount atomic.Int64
	synctest.Test(t, func(t *testing.T) {
		monitor := NewMonitor(clockwork.NewRealClock(), Listener{OnResponseTimeout: func() { timeoutCount.Add(1) }})
		observed, err := monitor.Observe(fakeOutbound{stream: stream}).DialTCP(t.Context(), "203.0.113.1:80")
		require.NoError(t, err)
		useStream(observed)
		time.Sleep(time.Minute)
	})
	return timeoutCount.Load()
}

func writeChunk(stream outbound.Stream) { _, _ = stream.Write(make([]byte, minUploadSize)) }
func readChunk(stream outbound.Stream)  { _, _ = stream.Read(make([]byte, 1)) }

func TestAnsweredRequestIsNoResponseTimeout(t *testing.T) {
	assert.Zero(t, countResponseTimeouts(t, fakeStream{}, func(stream outbound.Stream) {
		writeChunk(stream)
		readChunk(stream)
	}))
}

func TestUnansweredRequestIsReportedOnce(t *testing.T) {
	assert.EqualValues(t, 1, countResponseTimeouts(t, fakeStream{}, func(stream outbound.Stream) {
		readChunk(stream)
		writeChunk(stream)
	}))
}

func TestLastDataOfAWorkingFlowIsNoResponseTimeout(t *testing.T) {
	assert.Zero(t, countResponseTimeouts(t, fakeStream{}, func(stream outbound.Stream) {
		readChunk(stream)
		writeChunk(stream)
		stream.Close()
	}))
}

func TestUploadThatWaitsForAcknowledgementsIsNoResponseTimeout(t *testing.T) {
	assert.Zero(t, countResponseTimeouts(t, fakeStream{writeDuration: 500 * time.Millisecond}, func(stream outbound.Stream) {
		for range 100 {
			writeChunk(stream)
		}
	}))
}

func TestUploadIntoALocalBufferIsAResponseTimeout(t *testing.T) {
	assert.EqualValues(t, 1, countResponseTimeouts(t, fakeStream{}, func(stream outbound.Stream) {
		for range 100 {
			writeChunk(stream)
		}
	}))
}

func TestBurstOfServerFailuresIsReportedOnce(t *testing.T) {
	assert.EqualValues(t, 1, countResponseTimeouts(t, fakeStream{readErr: &contract.Failure{}}, func(stream outbound.Stream) {
		for range 100 {
			readChunk(stream)
		}
	}))
}
