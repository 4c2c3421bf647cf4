package dns

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

const (
	// stallTimeout is how long a connection may stay silent before a query is also
	// sent on a standby one. A NAT drops idle connections without notice.
	stallTimeout = time.Second
	// handshakePeriod is the age below which silence does not call for a standby connection.
	handshakePeriod = 3 * time.Second
	// dialTimeout exceeds QueryTimeout, since a handshake on a saturated link can
	// outlast the query that started it and still serve the next one.
	dialTimeout = 15 * time.Second
)

// persistentClient keeps one connection for as long as the resolver does. It
// dials on demand and sends nothing while idle.
type persistentClient struct {
	lifetime context.Context
	dial     dialFunc

	mutex   sync.Mutex
	current *sharedConnection
	// standbyConnection replaces current only by answering first, so a slow link keeps its
	// established connection.
	standbyConnection *sharedConnection
}

// sharedConnection closes once it is neither current nor in use.
type sharedConnection struct {
	dialTime time.Time
	// dialDone is closed after conn or dialErr is set.
	dialDone      chan struct{}
	conn          connection
	dialErr       error
	close         context.CancelFunc
	responseCount atomic.Int64
	// userCount is guarded by the mutex of the client.
	userCount int
}

// newPersistentExchange returns an exchange whose connections close with lifetime.
func newPersistentExchange(lifetime context.Context, dial dialFunc) ExchangeFunc {
	return (&persistentClient{lifetime: lifetime, dial: dial}).exchange
}

func (client *persistentClient) exchange(ctx context.Context, query []byte) ([]byte, error) {
	first := client.acquireConnection(ctx, nil)
	initialCount, age := first.responseCount.Load(), time.Since(first.dialTime)
	if initialCount == 0 && age < handshakePeriod {
		response, err := client.exchangeAndRelease(ctx, first, query)
		// A resolver may close a connection after it has answered another query.
		if err == nil || ctx.Err() != nil || first.responseCount.Load() == 0 {
			return response, err
		}
		return client.exchange(ctx, query)
	}
	response, err := client.exchangeWithStandby(ctx, first, query)
	if ctx.Err() == context.DeadlineExceeded && first.responseCount.Load() == initialCount && age >= dialTimeout {
		client.retireConnection(first)
	}
	return response, err
}

// exchangeWithStandby repeats query on another connection when first fails or stalls.
func (client *persistentClient) exchangeWithStandby(ctx context.Context, first *sharedConnection, query []byte) ([]byte, error) {
	initialCount := first.responseCount.Load()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	return race[[]byte]{
		attemptCount: 2,
		delay:        stallTimeout,
		runAttempt: func(ctx context.Context, index int) ([]byte, error) {
			if index == 0 {
				return client.exchangeAndRelease(ctx, first, query)
			}
			var silent *sharedConnection
			if first.responseCount.Load() == initialCount {
				silent = first
			}
			response, err := client.exchangeAndRelease(ctx, client.acquireConnection(ctx, silent), query)
			if err != nil {
				// The caller needs the remaining time for its fallback.
				cancel()
			}
			return response, err
		},
	}.run(ctx)
}

func (client *persistentClient) exchangeAndRelease(ctx context.Context, shared *sharedConnection, query []byte) ([]byte, error) {
	response, err := shared.exchange(ctx, query)
	if err == nil {
		shared.responseCount.Add(1)
	} else if ctx.Err() == nil {
		client.retireConnection(shared)
	}
	client.releaseConnection(shared, err == nil)
	return response, err
}

// acquireConnection returns the standby connection when the current connection is silent,
// and otherwise the current one. It dials if there is none.
func (client *persistentClient) acquireConnection(ctx context.Context, silent *sharedConnection) *sharedConnection {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	if client.current == nil {
		client.current = client.startDial(ctx)
	}
	shared := client.current
	if shared == silent {
		if client.standbyConnection == nil {
			client.standbyConnection = client.startDial(ctx)
		}
		shared = client.standbyConnection
	}
	shared.userCount++
	return shared
}

func (client *persistentClient) releaseConnection(shared *sharedConnection, hasAnswered bool) {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	shared.userCount--
	if shared == client.standbyConnection && hasAnswered {
		replaced := client.current
		client.current, client.standbyConnection = shared, nil
		client.closeIfUnused(replaced)
	}
	client.closeIfUnused(shared)
}

// retireConnection keeps new queries off shared and lets pending ones finish.
func (client *persistentClient) retireConnection(shared *sharedConnection) {
	client.mutex.Lock()
	defer client.mutex.Unlock()
	if shared == client.current {
		client.current = nil
	}
	client.closeIfUnused(shared)
}

// closeIfUnused requires the mutex. shared may be nil.
func (client *persistentClient) closeIfUnused(shared *sharedConnection) {
	if shared == nil || shared == client.current || shared.userCount > 0 {
		return
	}
	if shared == client.standbyConnection {
		client.standbyConnection = nil
	}
	shared.close()
}

// startDial outlives queryCtx, and is paced if that belongs to a probe.
func (client *persistentClient) startDial(queryCtx context.Context) *sharedConnection {
	lifetime, cancel := context.WithCancel(underlay.InheritPacing(client.lifetime, queryCtx))
	shared := &sharedConnection{dialTime: time.Now(), dialDone: make(chan struct{}), close: cancel}
	go func() {
		defer close(shared.dialDone)
		ctx, cancelDial := context.WithTimeout(lifetime, dialTimeout)
		defer cancelDial()
		shared.dialErr = panics.Catch(func() (err error) {
			shared.conn, err = client.dial(ctx)
			return err
		})
		if shared.dialErr != nil {
			client.retireConnection(shared)
			return
		}
		context.AfterFunc(lifetime, shared.conn.close)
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
