// Package dns forwards the device's lookups, verifies outbounds with a lookup
// and ranks resolvers. No queried name is logged, persisted or put in an error.
package dns

import (
	"context"
	"encoding/binary"
	"errors"
	"slices"
	"strings"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/panics"
)

const (
	// QueryTimeout bounds one lookup, including its retries.
	QueryTimeout = 5 * time.Second

	headerSize = 12
	// ednsSize avoids IP fragmentation on every path that carries IPv6.
	ednsSize = 1232

	flagsOffset   = 2
	responseFlag  = 0x80
	truncatedFlag = 0x02
	rcodeOffset   = 3
	rcodeMask     = 0x0f
)

// ErrInvalidResponse means that the peer sent something other than the answer,
// such as the web page that a Trojan server returns for a wrong password.
var ErrInvalidResponse = errors.New("response is not a DNS answer to the query")

// ExchangeFunc answers a wire-format query with a wire-format response.
type ExchangeFunc func(ctx context.Context, query []byte) ([]byte, error)

// Lookup sends one recursive query through exchange and parses the response.
func Lookup(ctx context.Context, exchange ExchangeFunc, name string, recordType uint16) (*wire.Msg, error) {
	ctx, cancel := context.WithTimeout(ctx, QueryTimeout)
	defer cancel()
	query, err := newQuery(name, recordType).Pack()
	if err != nil {
		return nil, err
	}
	packedResponse, err := exchange(ctx, query)
	if err != nil {
		return nil, err
	}
	response := new(wire.Msg)
	if !isResponseTo(query, packedResponse) || response.Unpack(packedResponse) != nil {
		return nil, ErrInvalidResponse
	}
	return response, nil
}

func newQuery(name string, recordType uint16) *wire.Msg {
	return new(wire.Msg).SetQuestion(wire.Fqdn(name), recordType).SetEdns0(ednsSize, false)
}

// sendTestQuery succeeds when exchange returns an answer, whatever its rcode.
func sendTestQuery(ctx context.Context, exchange ExchangeFunc) error {
	return sendQuery(ctx, exchange, newTestQuery())
}

// newTestQuery asks for a name that every public resolver has in its cache.
func newTestQuery() *wire.Msg {
	return new(wire.Msg).SetQuestion("example.com.", wire.TypeA)
}

func sendQuery(ctx context.Context, exchange ExchangeFunc, query *wire.Msg) (err error) {
	defer panics.Recover(&err)
	packedQuery, err := query.Pack()
	if err != nil {
		return err
	}
	_, err = exchange(ctx, packedQuery)
	return err
}

// validateResponses applies restoreID to an exchange that this package does not implement.
func validateResponses(exchange ExchangeFunc) ExchangeFunc {
	return func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := exchange(ctx, query)
		if err != nil {
			return nil, err
		}
		return restoreID(query, response)
	}
}

func getID(message []byte) uint16 {
	return binary.BigEndian.Uint16(message)
}

// copyWithID returns a copy of message that has the given id.
func copyWithID(message []byte, id uint16) []byte {
	message = slices.Clone(message)
	binary.BigEndian.PutUint16(message, id)
	return message
}

func isResponseHeader(message []byte) bool {
	return len(message) >= headerSize && message[flagsOffset]&responseFlag != 0
}

// isErrorResponse reports whether the resolver could not or would not resolve the name.
func isErrorResponse(response []byte) bool {
	rcode := response[rcodeOffset] & rcodeMask
	return rcode == wire.RcodeServerFailure || rcode == wire.RcodeRefused
}

// parseQuestion returns the first question with its name in lower case, and the
// offset that follows it.
func parseQuestion(message []byte) (wire.Question, int, error) {
	name, offset, err := wire.UnpackDomainName(message, headerSize)
	if err != nil || len(message) < offset+4 {
		return wire.Question{}, 0, ErrInvalidResponse
	}
	return wire.Question{
		Name:   strings.ToLower(name),
		Qtype:  binary.BigEndian.Uint16(message[offset:]),
		Qclass: binary.BigEndian.Uint16(message[offset+2:]),
	}, offset + 4, nil
}

// isResponseTo compares the id and the question. It parses no record, so that
// records which the library rejects are still forwarded.
func isResponseTo(query, response []byte) bool {
	if !isResponseHeader(response) || getID(response) != getID(query) {
		return false
	}
	expected, _, queryErr := parseQuestion(query)
	actual, _, responseErr := parseQuestion(response)
	return queryErr == nil && responseErr == nil && actual == expected
}
