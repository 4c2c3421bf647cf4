package serverconn

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

// Reusable is a connection whose end can be detected without reading from it.
type Reusable interface {
	IsClosed() bool
}

// Shareable is a multiplexed connection.
type Shareable interface {
	comparable
	Reusable
}

// Shared holds one multiplexed connection. Concurrent callers share one attempt,
// and a closed connection is replaced on demand. A refused login or fingerprint
// is final, because servers ban clients that repeat a login.
type Shared[Connection Shareable] struct {
	connector *Connector
	connect   func(ctx context.Context) (Connection, error)
	// hasConnected means that the furthest step of connector is that of an earlier connection.
	hasConnected atomic.Bool

	mutex   sync.Mutex
	current *attempt[Connection]
}

type attempt[Connection Reusable] struct {
	startTime  time.Time
	done       chan struct{}
	connection Connection
	err        error
}

// NewShared returns a Shared that has not connected yet.
func NewShared[Connection Shareable](connector *Connector, connect func(ctx context.Context) (Connection, error)) *Shared[Connection] {
	return &Shared[Connection]{connector: connector, connect: connect}
}

// GetConnection waits for the connection. The end of ctx ends only the wait.
func (shared *Shared[Connection]) GetConnection(ctx context.Context) (connection Connection, err error) {
	current := shared.getAttempt(0)
	select {
	case <-current.done:
		return current.connection, current.err
	case <-ctx.Done():
		if shared.hasConnected.Load() && !current.isDone() {
			return connection, StepPort.ClassifyError(GetContextError(ctx))
		}
		return connection, shared.connector.ClassifyError(GetContextError(ctx))
	}
}

// ConnectInBackground replaces a closed connection, at most once per retryInterval.
func (shared *Shared[Connection]) ConnectInBackground(retryInterval time.Duration) {
	shared.getAttempt(retryInterval)
}

// PeekConnection returns the connection if it is open, and never connects.
func (shared *Shared[Connection]) PeekConnection() (connection Connection, isOpen bool) {
	shared.mutex.Lock()
	defer shared.mutex.Unlock()
	current := shared.current
	if current == nil || !current.isDone() || current.err != nil {
		return connection, false
	}
	return current.connection, !current.connection.IsClosed()
}

// RetireConnection makes the next call connect again, unless connection has already been
// replaced. It does not close connection.
func (shared *Shared[Connection]) RetireConnection(connection Connection) {
	shared.mutex.Lock()
	defer shared.mutex.Unlock()
	if current := shared.current; current != nil && current.isDone() && current.connection == connection {
		shared.current = nil
	}
}

func (shared *Shared[Connection]) getAttempt(retryInterval time.Duration) *attempt[Connection] {
	shared.mutex.Lock()
	defer shared.mutex.Unlock()
	if shared.current == nil || (shared.current.isReplaceable() && time.Since(shared.current.startTime) >= retryInterval) {
		shared.current = &attempt[Connection]{startTime: time.Now(), done: make(chan struct{})}
		go shared.runAttempt(shared.current)
	}
	return shared.current
}

func (shared *Shared[Connection]) runAttempt(current *attempt[Connection]) {
	defer close(current.done)
	defer panics.Recover(&current.err)
	// A shared connection belongs to no flow.
	ctx, cancel := context.WithTimeout(underlay.WithPacing(shared.connector.GetContext()), ConnectTimeout)
	defer cancel()
	if current.connection, current.err = shared.connect(ctx); current.err == nil {
		shared.hasConnected.Store(true)
	}
}

func (attempt *attempt[Connection]) isDone() bool {
	select {
	case <-attempt.done:
		return true
	default:
		return false
	}
}

func (attempt *attempt[Connection]) isReplaceable() bool {
	if !attempt.isDone() {
		return false
	}
	switch GetFailureCode(attempt.err) {
	case contract.FailureLoginRejected, contract.FailureFingerprintUnconfirmed, contract.FailureFingerprintChanged:
		return false
	}
	return attempt.err != nil || attempt.connection.IsClosed()
}
