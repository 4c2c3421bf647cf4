package serverconn

import (
	"io"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

type slowUpload struct {
	io.Closer
	writeDuration time.Duration
}

func (upload slowUpload) Write(payload []byte) (int, error) {
	time.Sleep(upload.writeDuration)
	return len(payload), nil
}

func TestOnlyALargeUploadThatBlocksIsAStall(t *testing.T) {
	for name, testCase := range map[string]struct {
		size            int
		writeDuration   time.Duration
		isStallExpected bool
	}{
		"large and blocked": {1 << 20, 2 * time.Second, true},
		"large and moving":  {1 << 20, 500 * time.Millisecond, false},
		"small and blocked": {64 << 10, time.Minute, false},
	} {
		synctest.Test(t, func(t *testing.T) {
			var hasStalled atomic.Bool
			upload := DetectUploadStalls(slowUpload{writeDuration: testCase.writeDuration}, func() { hasStalled.Store(true) })

			_, err := upload.Write(make([]byte, testCase.size))
			time.Sleep(time.Minute)

			require.NoError(t, err, name)
			require.Equal(t, testCase.isStallExpected, hasStalled.Load(), name)
		})
	}
}
