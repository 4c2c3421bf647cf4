package xray

import (
	"bytes"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/http2"
)

func encodeFrame(t *testing.T, frameType http2.FrameType, flags http2.Flags) []byte {
	var frame bytes.Buffer
	require.NoError(t, http2.NewFramer(&frame, nil).WriteRawFrame(frameType, flags, 1, []byte("payload")))
	return frame.Bytes()
}

// writeFrames returns the writes that reach the connection beneath a headerBatchConn.
func writeFrames(t *testing.T, frames ...[]byte) <-chan []byte {
	writes := make(chan []byte, len(frames))
	conn := &headerBatchConn{Conn: &streamConn{Writer: writerFunc(func(payload []byte) (int, error) {
		writes <- bytes.Clone(payload)
		return len(payload), nil
	})}}
	for _, frame := range frames {
		length, err := conn.Write(frame)
		require.NoError(t, err)
		require.Equal(t, len(frame), length)
	}
	return writes
}

func TestRequestHeadersAndBodyShareOneWrite(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		headers, data := encodeFrame(t, http2.FrameHeaders, 0), encodeFrame(t, http2.FrameData, 0)

		writes := writeFrames(t, headers, headers, data, data)

		require.Equal(t, slices.Concat(headers, headers, data), <-writes)
		require.Equal(t, data, <-writes)
	})
}

func TestRequestWithoutBodyIsNotDelayed(t *testing.T) {
	writes := writeFrames(t, encodeFrame(t, http2.FrameHeaders, http2.FlagHeadersEndStream))

	require.Len(t, writes, 1)
}

func TestRequestHeadersAreSentAloneAfterHeaderDelay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		headers, startTime := encodeFrame(t, http2.FrameHeaders, 0), time.Now()

		require.Equal(t, headers, <-writeFrames(t, headers))
		require.Equal(t, headerDelay, time.Since(startTime))
	})
}
