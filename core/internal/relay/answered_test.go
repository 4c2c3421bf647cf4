package relay

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
)

func TestOnlyTheOldestAnsweredUploadsBeyondEightStopDraining(t *testing.T) {
	var uploads answeredUploads
	var closedIndexes []int

	for index := range 10 {
		uploads.addFlow(&lifetime{
			clock:      clockwork.NewFakeClock(),
			closeWrite: func() { closedIndexes = append(closedIndexes, index) },
			state:      flowState{upload: uploadEnded, isAppClosed: true, hasReply: true, drainTime: time.Minute},
		})
	}

	assert.Equal(t, []int{0, 1}, closedIndexes)
}
