package serverconn

import (
	"context"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// newConnectionTime is how long its handshake proves that a connection works.
const newConnectionTime = time.Second

// pendingDial is a dial whose connection goes to a flow or to the pool.
type pendingDial[Connection Poolable] struct {
	attempt[Connection]
	cancel context.CancelCauseFunc
	// openTime is the elapsed real time at which the dial completed.
	openTime time.Duration
}

// runDial calls dial in the background, for at most ConnectTimeout.
func (pool *Pool[Connection]) runDial(ctx context.Context, dial func(ctx context.Context) (Connection, error)) *pendingDial[Connection] {
	pending := &pendingDial[Connection]{attempt: attempt[Connection]{done: make(chan struct{})}}
	ctx, pending.cancel = context.WithCancelCause(ctx)
	go func() {
		defer close(pending.done)
		defer panics.Recover(&pending.err)
		defer pending.cancel(nil)
		ctx, cancel := context.WithTimeout(ctx, ConnectTimeout)
		defer cancel()
		pending.connection, pending.err = dial(ctx)
		pending.openTime = pool.power.GetElapsedRealtime()
	}()
	return pending
}

// isNew reports whether pending is still running, or has just opened its connection.
func (pool *Pool[Connection]) isNew(pending *pendingDial[Connection]) bool {
	return !pending.isDone() || (!pending.isReplaceable() && pool.power.GetElapsedRealtime()-pending.openTime < newConnectionTime)
}

// StartEarlyDial runs the dial of a flow that is still waiting for its lookup, if the
// pool has nothing for it. That is the flow's one handshake, so it is not paced. The
// connection joins the pool if no flow claims it within preparedLifetime.
func (pool *Pool[Connection]) StartEarlyDial(dialNew func(ctx context.Context) (Connection, error)) {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	if !pool.isEnabled || pool.earlyDial != nil || pool.getSize() > 0 || !pool.canDial() {
		return
	}
	early := pool.runDial(pool.ctx, dialNew)
	pool.earlyDial = early
	time.AfterFunc(preparedLifetime, func() {
		pool.mutex.Lock()
		defer pool.mutex.Unlock()
		if pool.earlyDial == early {
			pool.earlyDial = nil
			pool.adoptDial(early)
		}
	})
}

// openConnection returns the connection of the caller's own dial. Where ctx allows a
// pooled connection, a dial of the pool that completes sooner swaps with that.
func (pool *Pool[Connection]) openConnection(ctx context.Context, dialNew func(ctx context.Context) (Connection, error)) (Connection, error) {
	own := pool.startOwnDial(ctx, dialNew)
	if own == nil {
		return dialNew(ctx)
	}
	defer context.AfterFunc(ctx, func() { own.cancel(GetContextError(ctx)) })()
	var newConnections <-chan Connection
	if isReplayable(ctx) {
		newConnections = pool.newConnections
	}
	select {
	case <-own.done:
		return own.connection, own.err
	case connection := <-newConnections:
		GrantLease(ctx, connection, pool.resetIdleConnections)
		pool.mutex.Lock()
		defer pool.mutex.Unlock()
		pool.adoptDial(own)
		return connection, nil
	}
}

// startOwnDial prefers the early dial. It returns nil when the pool has no dial to offer.
func (pool *Pool[Connection]) startOwnDial(ctx context.Context, dialNew func(ctx context.Context) (Connection, error)) *pendingDial[Connection] {
	pool.mutex.Lock()
	defer pool.mutex.Unlock()
	switch early := pool.earlyDial; {
	case early != nil && pool.isNew(early) && !outbound.IsResolverDial(ctx):
		pool.earlyDial = nil
		return early
	case pool.pendingCount > 0:
		return pool.runDial(context.WithoutCancel(ctx), dialNew)
	}
	return nil
}
