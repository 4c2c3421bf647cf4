package dns

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/panics"
)

// stallTimeout is how long a connection that has worked may stay silent before
// a query is repeated on a new one. A NAT drops idle connections without notice.
const stallTimeout = time.Second

// persistentClient keeps one connection for as long as the resolver does. It
// dials on demand and sends nothing while idle.
type persistentClient struct {
	lifetime context.Context
	dial     dialFunc

	mutex   sync.Mutex
	current *sharedConnection
}

// sharedConnection closes once it is neither current nor in use.
type sharedConnection struct {
	// dialDone is closed after conn or dialErr is set.
	dialDone      chan struct{}
	conn          connection
	dialErr       error
	close         context.CancelFunc
	responseCount atomic.Int64
	// userCount is guarded by the mutex of the client.
	userCount int
}

// newPersistentExchange returns an exchange whose connection closes with lifetime.
func newPersistentExchange(lifetime context.Context, dial dialFunc) ExchangeFunc {
	return (&persistentClient{lifetime: lifetime, dial: dial}).exchange
}

func (client *persistentClient) exchange(ctx context.Context, query []byte) ([]byte, error) {
	shared := client.acquireConnection()
	initialCount := shared.responseCount.Load()
	return race[[]byte]{
		attemptCount: 2,
		delay:        stallTimeout,
		runAttempt: func(ctx context.Context, index int) ([]byte, error) {
			if index == 0 {
				return client.exchangeAndRelease(ctx, shared, query)
			}
			switch shared.responseCount.Load() {
			case 0:
				// A connection that never answered has not gone stale.
				return nil, errAttemptSkipped
			case initialCount:
				client.retireConnection(shared)
			}
			return client.exchangeAndRelease(ctx, client.acquireConnection(), query)
		},
	}.run(ctx)
}

func (client *persistentClient) exchangeAndRelease(ctx context.Context, shared *sharedConnection, query []byte) ([]byte, error) {
	defer client.releaseConnection(shared)
	response, err := shared.exchange(ctx, query)
	if err == nil {
		shared.responseCount.Add(1)
	} else if ctx.Err() == nil || shared.responseCount.Load() == 0 {
		client.retireConnection(shared)
	}
	return response, err
}

func (client *persistentClient) acquireConnection() *sharedConnection {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	if client.current == nil {
		client.current = startDial(client.lifetime, client.dial)
	}
	client.current.userCount++
	return client.current
}

func (client *persistentClient) releaseConnection(shared *sharedConnection) {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	shared.userCount--
	if shared.userCount == 0 && shared != client.current {
		shared.close()
	}
}

// retireConnection keeps new queries off shared and lets pending ones finish.
func (client *persistentClient) retireConnection(shared *sharedConnection) {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	if shared == client.current {
		client.current = nil
	}
	if shared.userCount == 0 {
		shared.close()
	}
}

func startDial(lifetime context.Context, dial dialFunc) *sharedConnection {
	ctx, cancel := context.WithCancel(lifetime)
	shared := &sharedConnection{dialDone: make(chan struct{}), close: cancel}
	go func() {
		defer close(shared.dialDone)
		shared.dialErr = panics.Catch(func() (err error) {
			shared.conn, err = dial(ctx)
			return err
		})
		if shared.dialErr == nil {
			context.AfterFunc(ctx, shared.conn.close)
		}
	}()
	return shared
}

func (shared *sharedConnection) exchange(ctx context.Context, query []byte) ([]byte, error) {
	select {
	case <-shared.dialDone:
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	if shared.dialErr != nil {
		return nil, shared.dialErr
	}
	return shared.conn.exchange(ctx, query)
}
