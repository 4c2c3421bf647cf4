package dns

import (
	"bufio"
	"context"
	"net"
	"sync"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/errgroup"

	"homeport/core/internal/panics"
)

const (
	clientIdleTimeout      = 30 * time.Second
	maxPipelinedQueryCount = 64
	// answerTimeout bounds the repeats of a query on replaced upstreams. Each repeat
	// counts as traffic, which makes a failing tunnel replace the upstream again.
	answerTimeout = 2 * QueryTimeout
)

// AnswerUDP returns the response to one datagram, truncated to the size that
// the client accepts, or nil when the datagram is not a query. An upstream
// failure gives SERVFAIL. It blocks for answerTimeout at most.
func (forwarder *Forwarder) AnswerUDP(ctx context.Context, datagram []byte) []byte {
	return answerUDP(ctx, datagram, forwarder.resolveQuery)
}

func answerUDP(ctx context.Context, datagram []byte, resolveQuery ExchangeFunc) []byte {
	query := parseQuery(datagram)
	if query == nil {
		return nil
	}
	sizeLimit := wire.MinMsgSize
	if options := query.IsEdns0(); options != nil {
		sizeLimit = max(sizeLimit, min(int(options.UDPSize()), ednsSize))
	}
	response := answerQuery(ctx, query, resolveQuery)
	if len(response) <= sizeLimit {
		return response
	}
	response = packEmptyResponse(query, wire.RcodeSuccess)
	response[flagsOffset] |= truncatedFlag
	return response
}

// ServeTCP answers the pipelined queries of client until it closes, stays idle
// for 30 seconds or sends something else, or until ctx ends. It closes client.
func (forwarder *Forwarder) ServeTCP(ctx context.Context, client net.Conn) {
	serveTCP(ctx, client, forwarder.resolveQuery)
}

func serveTCP(ctx context.Context, client net.Conn, resolveQuery ExchangeFunc) {
	defer client.Close()
	defer context.AfterFunc(ctx, func() { client.Close() })()
	var writeMutex sync.Mutex
	var answers errgroup.Group
	answers.SetLimit(maxPipelinedQueryCount)
	reader := bufio.NewReader(client)
	for client.SetDeadline(time.Now().Add(clientIdleTimeout)) == nil {
		frame, err := readFrame(reader)
		query := parseQuery(frame)
		if err != nil || query == nil {
			break
		}
		answers.Go(func() error {
			response := answerQuery(ctx, query, resolveQuery)
			writeMutex.Lock()
			defer writeMutex.Unlock()
			_, err := client.Write(encodeFrame(response))
			return err
		})
	}
	// A failed write means that the client has gone.
	_ = answers.Wait()
}

func parseQuery(message []byte) *wire.Msg {
	query := new(wire.Msg)
	if query.Unpack(message) != nil || query.Response {
		return nil
	}
	return query
}

func answerQuery(ctx context.Context, query *wire.Msg, resolveQuery ExchangeFunc) []byte {
	if query.Opcode != wire.OpcodeQuery {
		return packEmptyResponse(query, wire.RcodeNotImplemented)
	}
	normalizedQuery, err := normalizeQuery(query)
	if err != nil || len(query.Question) != 1 {
		return packEmptyResponse(query, wire.RcodeFormatError)
	}
	ctx, cancel := context.WithTimeout(ctx, answerTimeout)
	defer cancel()
	var response []byte
	err = panics.Catch(func() (err error) {
		response, err = resolveQuery(ctx, normalizedQuery)
		return err
	})
	if err != nil {
		return packEmptyResponse(query, wire.RcodeServerFailure)
	}
	return copyWithID(response, query.Id)
}

// normalizeQuery keeps what determines the answer. It drops the id and the EDNS
// options, such as cookies, which apply to one hop and would defeat the cache.
func normalizeQuery(query *wire.Msg) ([]byte, error) {
	normalized := wire.Msg{MsgHdr: query.MsgHdr, Question: query.Question}
	normalized.Id = 0
	if options := query.IsEdns0(); options != nil {
		normalized.SetEdns0(ednsSize, options.Do())
	}
	return normalized.Pack()
}

func packEmptyResponse(query *wire.Msg, rcode int) []byte {
	response := new(wire.Msg).SetRcode(query, rcode)
	response.RecursionAvailable = true
	if options := query.IsEdns0(); options != nil {
		response.SetEdns0(ednsSize, options.Do())
	}
	// A question that was unpacked can be packed.
	packedResponse, _ := response.Pack()
	return packedResponse
}
