package transport

import (
	"context"
	"io"
	"slices"
	"sync"
	"time"
)

const (
	maxPoolSize = 16
	// maxIdleTime is half the time for which servers wait for a request.
	maxIdleTime    = 30 * time.Second
	minIdleTime    = 2 * time.Second
	initialBackoff = time.Second
	maxBackoff     = time.Minute
)

// Poolable is a connection that has sent no request yet.
type Poolable interface {
	Reusable
	io.Closer
}

// Pool opens server connections in advance, so that a flow skips the
// handshakes. Only TakeConnection starts dials, so an idle Pool empties itself.
// Its size is one more than the number of recent flows, up to maxPoolSize.
type Pool[Connection Poolable] struct {
	ctx  context.Context
	dial func(ctx context.Context) (Connection, error)

	mutex        sync.Mutex
	isEnabled    bool
	idle         []*poolEntry[Connection]
	pendingCount int
	takeTimes    []time.Time
	idleTime     time.Duration
	backoff      time.Duration
	retryTime    time.Time
}

type poolEntry[Connection Poolable] struct {
	connection Connection
	// openTime has no monotonic reading, since that clock stops during suspend.
	openTime   time.Time
	stopExpiry context.CancelFunc
}

// NewPool returns a disabled Pool. The end of ctx closes its connections.
func NewPool[Connection Poolable](ctx context.Context, dial func(ctx context.Context) (Connection, error)) *Pool[Connection] {
	return &Pool[Connection]{ctx: ctx, dial: dial, idleTime: maxIdleTime}
}

// Enable lets later calls of TakeConnection fill the pool.
func (pool *Pool[Connection]) Enable() {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.isEnabled = true
}

// TakeConnection returns the oldest open connection. It never waits for a dial.
func (pool *Pool[Connection]) TakeConnection() (connection Connection, isAvailable bool) {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	if !pool.isEnabled {
		return connection, false
	}
	defer pool.startDials(pool.recordDemand())
	for len(pool.idle) > 0 {
		entry := pool.idle[0]
		pool.idle = slices.Delete(pool.idle, 0, 1)
		entry.stopExpiry()
		age := time.Since(entry.openTime)
		if age < pool.idleTime && !entry.connection.IsClosed() {
			return entry.connection, true
		}
		entry.connection.Close()
		if age > minIdleTime && age < pool.idleTime {
			// This server closes unused connections early.
			pool.idleTime = max(age/2, minIdleTime)
		}
	}
	return connection, false
}

// recordDemand counts one flow and returns the target size of the pool.
func (pool *Pool[Connection]) recordDemand() int {
	pool.takeTimes = append(pool.takeTimes, time.Now())
	for len(pool.takeTimes) >= maxPoolSize || (len(pool.takeTimes) > 1 && time.Since(pool.takeTimes[0]) > pool.idleTime) {
		pool.takeTimes = pool.takeTimes[1:]
	}
	return len(pool.takeTimes) + 1
}

func (pool *Pool[Connection]) startDials(targetSize int) {
	if time.Now().Before(pool.retryTime) {
		return
	}
	if pool.backoff > 0 {
		targetSize = 1
	}
	for ; len(pool.idle)+pool.pendingCount < targetSize; pool.pendingCount++ {
		go pool.addConnection()
	}
}

func (pool *Pool[Connection]) addConnection() {
	ctx, cancel := context.WithTimeout(pool.ctx, ConnectTimeout)
	defer cancel()
	connection, err := pool.dial(ctx)

	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.pendingCount--
	if err != nil {
		// Dials that fail together count as one failure.
		if !time.Now().Before(pool.retryTime) {
			pool.backoff = min(max(2*pool.backoff, initialBackoff), maxBackoff)
			pool.retryTime = time.Now().Add(pool.backoff)
		}
		return
	}
	pool.backoff = 0
	expiry, stopExpiry := context.WithTimeout(pool.ctx, pool.idleTime)
	entry := &poolEntry[Connection]{connection, time.Now().Round(0), stopExpiry}
	pool.idle = append(pool.idle, entry)
	context.AfterFunc(expiry, func() { pool.closeIfIdle(entry) })
}

func (pool *Pool[Connection]) closeIfIdle(entry *poolEntry[Connection]) {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	if index := slices.Index(pool.idle, entry); index >= 0 {
		pool.idle = slices.Delete(pool.idle, index, index+1)
		entry.connection.Close()
	}
}
