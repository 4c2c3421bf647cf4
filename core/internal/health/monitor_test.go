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

// countSilences returns the number of OnSilence calls that useStream causes.
func countSilences(t *testing.T, stream fakeStream, useStream func(outbound.Stream)) int64 {
	var silenceCount atomic.Int64
	synctest.Test(t, func(t *testing.T) {
		monitor := NewMonitor(clockwork.NewRealClock(), Listener{OnSilence: func() { silenceCount.Add(1) }})
		observed, err := monitor.Observe(fakeOutbound{stream: stream}).DialTCP(t.Context(), "203.0.113.1:80")
		require.NoError(t, err)
		useStream(observed)
		time.Sleep(time.Minute)
	})
	return silenceCount.Load()
}

func writeChunk(stream outbound.Stream) { _, _ = stream.Write(make([]byte, minUploadSize)) }
func readChunk(stream outbound.Stream)  { _, _ = stream.Read(make([]byte, 1)) }

func TestAnsweredRequestIsNoSilence(t *testing.T) {
	assert.Zero(t, countSilences(t, fakeStream{}, func(stream outbound.Stream) {
		writeChunk(stream)
		readChunk(stream)
	}))
}

func TestUnansweredRequestIsReportedOnce(t *testing.T) {
	assert.EqualValues(t, 1, countSilences(t, fakeStream{}, func(stream outbound.Stream) {
		readChunk(stream)
		writeChunk(stream)
	}))
}

func TestLastDataOfAWorkingFlowIsNoSilence(t *testing.T) {
	assert.Zero(t, countSilences(t, fakeStream{}, func(stream outbound.Stream) {
		readChunk(stream)
		writeChunk(stream)
		stream.Close()
	}))
}

func TestUploadThatWaitsForAcknowledgementsIsNoSilence(t *testing.T) {
	assert.Zero(t, countSilences(t, fakeStream{writeDuration: 500 * time.Millisecond}, func(stream outbound.Stream) {
		for range 100 {
			writeChunk(stream)
		}
	}))
}

func TestUploadIntoALocalBufferIsSilence(t *testing.T) {
	assert.EqualValues(t, 1, countSilences(t, fakeStream{}, func(stream outbound.Stream) {
		for range 100 {
			writeChunk(stream)
		}
	}))
}

func TestBurstOfServerFailuresIsReportedOnce(t *testing.T) {
	assert.EqualValues(t, 1, countSilences(t, fakeStream{readErr: &contract.Failure{}}, func(stream outbound.Stream) {
		for range 100 {
			readChunk(stream)
		}
	}))
}
