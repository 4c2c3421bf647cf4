package serverconn

import (
	"context"
	"io"
	"slices"
	"sync"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

const (
	maxPoolSize = 16
	// activePoolSize covers the hosts that a page typically adds at once.
	activePoolSize = 6
	// maxIdleTime is half the time for which servers wait for a request.
	maxIdleTime    = 30 * time.Second
	minIdleTime    = 2 * time.Second
	initialBackoff = time.Second
	maxBackoff     = time.Minute
)

// Poolable is a connection that has sent no request yet. Socket documents the methods.
type Poolable interface {
	Reusable
	io.Closer
	Reset()
	EnableUserTimeout() (disable func())
}

// PowerState is the part of underlay.Network that a Pool uses.
type PowerState interface {
	IsScreenOn() bool
	GetElapsedRealtime() time.Duration
}

// PooledDialer is a Dialer with a Pool, which documents the methods.
type PooledDialer interface {
	Dialer
	outbound.EarlyDialer
	EnablePreconnect()
	GrowPool()
}

// Pool opens server connections in advance, so that a flow skips the handshakes.
// A connection that is taken is replaced at once, which is that flow's one handshake.
// Growth is paced: by one for a flow that finds none, and to activePoolSize for a flow
// that finds one. Only flows and their lookups cause dials, so an idle Pool empties.
type Pool[Connection Poolable] struct {
	ctx   context.Context
	power PowerState
	dial  func(ctx context.Context) (Connection, error)
	// newConnections is unbuffered. It passes a connection to a caller that is dialing.
	newConnections chan Connection

	mutex     sync.Mutex
	isEnabled bool
	// idle is ordered from oldest to newest.
	idle         []*poolEntry[Connection]
	pendingCount int
	// earlyDial is set until a flow claims it.
	earlyDial *pendingDial[Connection]
	// missCount is the number of connections that the pool still has to add.
	missCount int
	sizeLimit int
	idleTime  time.Duration
	backoff   time.Duration
	retryTime time.Time
}

type poolEntry[Connection Poolable] struct {
	connection Connection
	// openTime is an elapsed real time, which includes suspend.
	openTime   time.Duration
	stopExpiry context.CancelFunc
}

// NewPool returns a disabled Pool. The end of ctx closes its connections.
func NewPool[Connection Poolable](ctx context.Context, power PowerState, dial func(ctx context.Context) (Connection, error)) *Pool[Connection] {
	return &Pool[Connection]{ctx: ctx, power: power, dial: dial, newConnections: make(chan Connection), sizeLimit: maxPoolSize, idleTime: maxIdleTime}
}

// Enable lets later calls of GetConnection fill the pool.
func (pool *Pool[Connection]) Enable() {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.isEnabled = true
}

// GetConnection returns a pooled connection if ctx has a Lease and a replay limit,
// and otherwise a new one, no later than dialNew would.
func (pool *Pool[Connection]) GetConnection(ctx context.Context, dialNew func(ctx context.Context) (Connection, error)) (Connection, error) {
	pool.mutex.Lock()
	isEnabled, hasIdleConnection := pool.isEnabled, len(pool.idle) > 0
	pool.mutex.Unlock()
	if hasIdleConnection && isReplayable(ctx) {
		if pooled, isAvailable := pool.takeConnection(); isAvailable {
			GrantLease(ctx, pooled, pool.resetIdleConnections)
			if !outbound.IsResolverDial(ctx) {
				pool.Grow()
			}
			return pooled, nil
		}
	}
	connection, err := pool.openConnection(ctx, dialNew)
	if outbound.IsRefusedByServer(err) && pool.reduceSize() {
		// The pool may have held the last connections that the server allows.
		return dialNew(ctx)
	}
	if err == nil && isEnabled && isReplayable(ctx) {
		pool.recordMiss()
	}
	return connection, err
}

// takeConnection returns the newest open connection, so that a surplus expires.
func (pool *Pool[Connection]) takeConnection() (connection Connection, isAvailable bool) {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	for index, entry := range slices.Backward(pool.idle) {
		pool.idle = slices.Delete(pool.idle, index, index+1)
		entry.stopExpiry()
		age := pool.power.GetElapsedRealtime() - entry.openTime
		if age < pool.idleTime && !entry.connection.IsClosed() {
			pool.startDial(pool.ctx)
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

// Grow fills the pool to activePoolSize, paced. It adds nothing for a server that
// closes unused connections early.
func (pool *Pool[Connection]) Grow() {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.missCount = 0
	if pool.isEnabled && pool.idleTime == maxIdleTime {
		pool.missCount = max(activePoolSize-pool.getSize(), 0)
		pool.startPacedDial()
	}
}

func (pool *Pool[Connection]) getSize() int {
	return len(pool.idle) + pool.pendingCount
}

func (pool *Pool[Connection]) canDial() bool {
	return pool.getSize() < pool.sizeLimit && !time.Now().Before(pool.retryTime) && pool.power.IsScreenOn()
}

func (pool *Pool[Connection]) recordMiss() {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.missCount++
	pool.startPacedDial()
}

// startPacedDial adds the connections of missCount one at a time.
func (pool *Pool[Connection]) startPacedDial() {
	if pool.missCount > 0 && pool.pendingCount == 0 {
		pool.missCount--
		pool.startDial(underlay.WithPacing(pool.ctx))
	}
}

func (pool *Pool[Connection]) startDial(ctx context.Context) {
	if !pool.canDial() {
		pool.missCount = 0
		return
	}
	pool.adoptDial(pool.runDial(underlay.WithStandby(ctx), pool.dial))
}

// adoptDial gives the connection of pending to the pool.
func (pool *Pool[Connection]) adoptDial(pending *pendingDial[Connection]) {
	pool.pendingCount++
	go pool.addConnection(pending)
}

func (pool *Pool[Connection]) addConnection(pending *pendingDial[Connection]) {
	<-pending.done
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	defer pool.startPacedDial()
	pool.pendingCount--
	if pending.err != nil {
		// Dials that fail together count as one failure.
		if !time.Now().Before(pool.retryTime) {
			pool.backoff = min(max(2*pool.backoff, initialBackoff), maxBackoff)
			pool.retryTime = time.Now().Add(pool.backoff)
		}
		return
	}
	pool.backoff = 0
	select {
	case pool.newConnections <- pending.connection:
		return
	default:
	}
	expiry, stopExpiry := context.WithTimeout(pool.ctx, pool.idleTime)
	entry := &poolEntry[Connection]{pending.connection, pending.openTime, stopExpiry}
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

// reduceSize empties the pool and halves its size limit, unless it is empty already.
func (pool *Pool[Connection]) reduceSize() (isReduced bool) {
	if pool.resetIdleConnections() == 0 {
		return false
	}
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	pool.sizeLimit = max(pool.sizeLimit/2, 1)
	return true
}

// resetIdleConnections sends resets, which end the connections at the server at once.
func (pool *Pool[Connection]) resetIdleConnections() (resetCount int) {
	pool.mutex.Lock()
	entries := pool.idle
	pool.idle = nil
	pool.mutex.Unlock()
	for _, entry := range entries {
		entry.stopExpiry()
		entry.connection.Reset()
	}
	return len(entries)
}
