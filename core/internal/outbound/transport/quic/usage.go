package quic

import (
	"context"
	"sync"
	"time"

	"homeport/core/internal/outbound/serverconn"
)

// usageCounter expires when its connection has carried no flow for timeout.
type usageCounter struct {
	timeout time.Duration
	timer   *time.Timer

	mutex     sync.Mutex
	flowCount int
}

// startUsageCounter calls onExpiry shortly before an unused connection would send its
// first keepalive. The library cannot pause keepalives.
func startUsageCounter(keepAlivePeriod time.Duration, onExpiry func()) *usageCounter {
	timeout := serverconn.GetUnusedTimeout(keepAlivePeriod)
	return &usageCounter{timeout: timeout, timer: time.AfterFunc(timeout, onExpiry)}
}

// addFlow returns the new number of flows, which is 0 after the expiry.
func (counter *usageCounter) addFlow() (flowCount int) {
	counter.mutex.Lock()
	defer counter.mutex.Unlock()
	if counter.flowCount == 0 && !counter.timer.Stop() {
		return 0
	}
	counter.flowCount++
	return counter.flowCount
}

func (counter *usageCounter) removeFlow() {
	counter.mutex.Lock()
	defer counter.mutex.Unlock()
	if counter.flowCount--; counter.flowCount == 0 {
		counter.timer.Reset(counter.timeout)
	}
}

// CloseWhenUnused must be called once, when conn is ready for flows.
func (conn *Conn) CloseWhenUnused() {
	conn.usage = startUsageCounter(conn.keepAlivePeriod, func() { conn.Close() })
}

func (conn *Conn) getConn() *Conn { return conn }

// Session is a Conn, or a type that embeds one.
type Session interface {
	serverconn.Shareable
	getConn() *Conn
}

// AcquireSession returns the connection of shared, which counts as used until release
// is called. release is idempotent. A connection that reaches maxFlowCount gets no
// further flows, since they would wait at the server's stream limit.
func AcquireSession[S Session](ctx context.Context, shared *serverconn.Shared[S], maxFlowCount int) (session S, release func(), err error) {
	for {
		if session, err = shared.GetConnection(ctx); err != nil {
			return session, nil, err
		}
		conn := session.getConn()
		switch flowCount := conn.usage.addFlow(); {
		case flowCount == 0:
			conn.Close()
		case flowCount > maxFlowCount:
			conn.usage.removeFlow()
			shared.RetireConnection(session)
		default:
			return session, sync.OnceFunc(conn.usage.removeFlow), nil
		}
	}
}
