package dns

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// silentConn records the number of queries in each write, and never answers.
type silentConn struct {
	ctx        context.Context
	batchSizes []int
}

func (*silentConn) Close() error { return nil }

func (conn *silentConn) writeQueries(queries [][]byte) error {
	conn.batchSizes = append(conn.batchSizes, len(queries))
	return nil
}

func (conn *silentConn) readResponse() ([]byte, error) {
	<-conn.ctx.Done()
	return nil, conn.ctx.Err()
}

func getBatchSizes(t *testing.T, queryCount int, interval time.Duration) []int {
	transport := &silentConn{}
	synctest.Test(t, func(t *testing.T) {
		transport.ctx = t.Context()
		conn := newPipeline(transport, 0)
		for range queryCount {
			go func() { _ = sendTestQuery(t.Context(), conn.exchange) }()
			time.Sleep(interval)
		}
		time.Sleep(time.Second)
	})
	return transport.batchSizes
}

func TestFirstQueriesOfABurstAreWrittenAtOnce(t *testing.T) {
	assert.Equal(t, []int{1, 1, 1}, getBatchSizes(t, 3, time.Microsecond))
}

func TestBurstOfQueriesFitsTheInitialCongestionWindow(t *testing.T) {
	assert.Equal(t, []int{1, 1, 1, 1, 17, 17, 12}, getBatchSizes(t, 50, 300*time.Microsecond))
}
