package dns

import (
	"bufio"
	"context"
	"encoding/binary"
	"io"
	"net"
	"net/netip"
	"sync"

	wire "github.com/miekg/dns"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// connection carries concurrent queries to one resolver.
type connection interface {
	exchange(ctx context.Context, query []byte) ([]byte, error)
	close()
}

// dialFunc opens a connection. ctx bounds the dial only.
type dialFunc func(ctx context.Context) (connection, error)

// tcpConnection pipelines queries on one stream and accepts the responses in
// any order (RFC 7766).
type tcpConnection struct {
	// lifetime ends with the error that closed the connection.
	lifetime context.Context
	fail     context.CancelCauseFunc
	frames   chan []byte

	mutex   sync.Mutex
	lastID  uint16
	pending map[uint16]chan []byte
}

func newTCPDialFunc(dialer outbound.Dialer, address netip.AddrPort) dialFunc {
	return func(ctx context.Context) (connection, error) {
		stream, err := dialer.DialTCP(ctx, address.String())
		if err != nil {
			return nil, err
		}
		conn := &tcpConnection{frames: make(chan []byte), lastID: wire.Id(), pending: map[uint16]chan []byte{}}
		conn.lifetime, conn.fail = context.WithCancelCause(context.Background())
		context.AfterFunc(conn.lifetime, func() { stream.Close() })
		go func() { conn.fail(panics.Catch(func() error { return conn.writeFrames(stream) })) }()
		go func() { conn.fail(panics.Catch(func() error { return conn.readResponses(stream) })) }()
		return conn, nil
	}
}

func (conn *tcpConnection) exchange(ctx context.Context, query []byte) ([]byte, error) {
	id, responses := conn.registerQuery()
	defer conn.removeQuery(id)
	frame := encodeFrame(copyWithID(query, id))
	for frames := conn.frames; ; {
		select {
		case frames <- frame:
			frames = nil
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

func (conn *tcpConnection) close() {
	conn.fail(net.ErrClosed)
}

func (conn *tcpConnection) registerQuery() (uint16, chan []byte) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	conn.lastID++
	responses := make(chan []byte, 1)
	conn.pending[conn.lastID] = responses
	return conn.lastID, responses
}

// removeQuery returns nil when no query with that id is pending.
func (conn *tcpConnection) removeQuery(id uint16) chan []byte {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	responses := conn.pending[id]
	delete(conn.pending, id)
	return responses
}

func (conn *tcpConnection) writeFrames(stream io.Writer) error {
	for {
		select {
		case frame := <-conn.frames:
			if _, err := stream.Write(frame); err != nil {
				return err
			}
		case <-conn.lifetime.Done():
			return nil
		}
	}
}

func (conn *tcpConnection) readResponses(stream io.Reader) error {
	reader := bufio.NewReader(stream)
	for {
		// Text read as a length prefix announces a frame that never completes.
		prefix, err := reader.Peek(lengthPrefixSize + headerSize)
		if err != nil {
			return err
		}
		if !isResponseHeader(prefix[lengthPrefixSize:]) {
			return ErrInvalidResponse
		}
		response, err := readFrame(reader)
		if err != nil {
			return err
		}
		if len(response) < headerSize {
			return ErrInvalidResponse
		}
		if responses := conn.removeQuery(getID(response)); responses != nil {
			responses <- response
		}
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

const lengthPrefixSize = 2

func encodeFrame(message []byte) []byte {
	return append(binary.BigEndian.AppendUint16(nil, uint16(len(message))), message...)
}

func readFrame(reader io.Reader) ([]byte, error) {
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return nil, err
	}
	message := make([]byte, length)
	_, err := io.ReadFull(reader, message)
	return message, err
}
