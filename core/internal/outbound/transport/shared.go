package transport

import (
	"context"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

// Reusable is a connection whose end can be detected without reading from it.
type Reusable interface {
	IsClosed() bool
}

// Shared holds one multiplexed connection. Concurrent callers share one attempt,
// and a closed connection is replaced on demand. A refused login or fingerprint
// is final, because servers ban clients that repeat a login.
type Shared[Connection Reusable] struct {
	connector *Connector
	connect   func(ctx context.Context) (Connection, error)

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
func NewShared[Connection Reusable](connector *Connector, connect func(ctx context.Context) (Connection, error)) *Shared[Connection] {
	return &Shared[Connection]{connector: connector, connect: connect}
}

// GetConnection waits for the connection. The end of ctx ends only the wait.
func (shared *Shared[Connection]) GetConnection(ctx context.Context) (connection Connection, err error) {
	current := shared.getAttempt(0)
	select {
	case <-current.done:
		return current.connection, current.err
	case <-ctx.Done():
		return connection, shared.connector.ClassifyError(GetContextError(ctx))
	}
}

// PollConnection returns the connection if it is open. Otherwise it connects in
// the background, at most once per retryInterval.
func (shared *Shared[Connection]) PollConnection(retryInterval time.Duration) (connection Connection, isOpen bool) {
	current := shared.getAttempt(retryInterval)
	if !current.isDone() || current.err != nil {
		return connection, false
	}
	return current.connection, !current.connection.IsClosed()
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
	defer outbound.RecoverPanic(&current.err)
	ctx, cancel := context.WithTimeout(shared.connector.GetContext(), ConnectTimeout)
	defer cancel()
	current.connection, current.err = shared.connect(ctx)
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
