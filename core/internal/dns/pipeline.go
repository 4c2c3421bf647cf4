package dns

import (
	"context"
	"encoding/binary"
	"io"
	"net"
	"sync"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/panics"
)

// After unbatchedWriteCount writes less than burstInterval apart, queries on a stream wait
// batchDelay for each other, because a congestion window starts at 10 segments of any size.
const (
	unbatchedWriteCount = 4
	burstInterval       = 20 * time.Millisecond
	batchDelay          = 5 * time.Millisecond
)

// connection carries concurrent queries to one resolver.
type connection interface {
	exchange(ctx context.Context, query []byte) ([]byte, error)
	close()
}

// dialFunc opens a connection. ctx bounds the dial only.
type dialFunc func(ctx context.Context) (connection, error)

// messageConn is a TCP stream or UDP association that carries whole DNS messages.
type messageConn interface {
	io.Closer
	writeQueries(queries [][]byte) error
	// readResponse returns at least headerSize bytes.
	readResponse() ([]byte, error)
}

// pipeline sends concurrent queries on one messageConn and accepts the responses
// in any order (RFC 7766).
type pipeline struct {
	// lifetime ends with the error that closed the connection.
	lifetime context.Context
	fail     context.CancelCauseFunc
	queries  chan []byte
	// retransmitInterval is 0 on a reliable transport.
	retransmitInterval time.Duration

	mutex   sync.Mutex
	pending map[uint16]chan []byte
}

func newPipeline(transport messageConn, retransmitInterval time.Duration) *pipeline {
	conn := &pipeline{queries: make(chan []byte), retransmitInterval: retransmitInterval, pending: map[uint16]chan []byte{}}
	conn.lifetime, conn.fail = context.WithCancelCause(context.Background())
	context.AfterFunc(conn.lifetime, func() { transport.Close() })
	go func() { conn.fail(panics.Catch(func() error { return conn.writeQueries(transport) })) }()
	go func() { conn.fail(panics.Catch(func() error { return conn.readResponses(transport) })) }()
	return conn
}

func (conn *pipeline) exchange(ctx context.Context, query []byte) ([]byte, error) {
	id, responses := conn.registerQuery()
	defer conn.removeQuery(id)
	message, retransmitTicks := copyWithID(query, id), time.Tick(conn.retransmitInterval)
	for queries := conn.queries; ; {
		select {
		case queries <- message:
			queries = nil
		case <-retransmitTicks:
			queries = conn.queries
		case response := <-responses:
			return restoreID(query, response)
		case <-conn.lifetime.Done():
			// A resolver may close the connection right after its response.
			if len(responses) == 0 {
				return nil, context.Cause(conn.lifetime)
			}
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}

func (conn *pipeline) close() {
	conn.fail(net.ErrClosed)
}

// registerQuery picks a random id, which is what protects a datagram from forgery.
func (conn *pipeline) registerQuery() (uint16, chan []byte) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	id := wire.Id()
	for conn.pending[id] != nil {
		id = wire.Id()
	}
	conn.pending[id] = make(chan []byte, 1)
	return id, conn.pending[id]
}

func (conn *pipeline) removeQuery(id uint16) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	delete(conn.pending, id)
}

func (conn *pipeline) writeQueries(transport messageConn) error {
	var lastWriteTime time.Time
	for burstLength := 0; ; burstLength++ {
		select {
		case query := <-conn.queries:
			if time.Since(lastWriteTime) >= burstInterval {
				burstLength = 0
			}
			if burstLength >= unbatchedWriteCount && conn.retransmitInterval == 0 {
				time.Sleep(batchDelay)
			}
			lastWriteTime = time.Now()
			if err := transport.writeQueries(conn.appendWaitingQueries(query)); err != nil {
				return err
			}
		case <-conn.lifetime.Done():
			return nil
		}
	}
}

// appendWaitingQueries does not block.
func (conn *pipeline) appendWaitingQueries(queries ...[]byte) [][]byte {
	for {
		select {
		case query := <-conn.queries:
			queries = append(queries, query)
		default:
			return queries
		}
	}
}

func (conn *pipeline) readResponses(transport messageConn) error {
	for {
		response, err := transport.readResponse()
		if err != nil {
			return err
		}
		conn.deliverResponse(response)
	}
}

// deliverResponse drops a duplicate, and a response to no pending query.
func (conn *pipeline) deliverResponse(response []byte) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	select {
	case conn.pending[getID(response)] <- response:
	default:
	}
}

// restoreID gives response, which travelled under another id, the id of query.
func restoreID(query, response []byte) ([]byte, error) {
	if isResponseHeader(response) {
		binary.BigEndian.PutUint16(response, getID(query))
	}
	if !isResponseTo(query, response) {
		return nil, ErrInvalidResponse
	}
	return response, nil
}
