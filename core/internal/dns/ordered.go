package dns

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	wire "github.com/miekg/dns"
)

// ErrResolverRefused means that a resolver answered SERVFAIL or REFUSED.
var ErrResolverRefused = errors.New("response has the rcode SERVFAIL or REFUSED")

// orderedServers sends every query to its first server, which may be the only
// one that knows a private name, and to the next when one fails or is overdue.
type orderedServers struct {
	servers []ExchangeFunc
	// isFirstSilent shortens the wait for a first server that missed the last query.
	isFirstSilent atomic.Bool
}

func newOrderedExchange(servers []ExchangeFunc) ExchangeFunc {
	if len(servers) == 1 {
		return servers[0]
	}
	return (&orderedServers{servers: servers}).exchange
}

func (list *orderedServers) exchange(ctx context.Context, query []byte) ([]byte, error) {
	return race[[]byte]{
		attemptCount: len(list.servers),
		delay:        list.getDelay(),
		runAttempt: func(ctx context.Context, index int) ([]byte, error) {
			exchange := list.servers[index]
			if index < len(list.servers)-1 {
				exchange = rejectErrorResponse(exchange)
			}
			response, err := exchange(ctx, query)
			if index == 0 {
				list.isFirstSilent.Store(err != nil && ctx.Err() != nil)
			} else if err == nil {
				response = preventNegativeCaching(response)
			}
			return response, err
		},
	}.run(ctx)
}

func (list *orderedServers) getDelay() time.Duration {
	if list.isFirstSilent.Load() {
		return minFailoverDelay
	}
	return maxFailoverDelay
}

func rejectErrorResponse(exchange ExchangeFunc) ExchangeFunc {
	return func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := exchange(ctx, query)
		if err == nil && isErrorResponse(response) {
			return nil, ErrResolverRefused
		}
		return response, err
	}
}

// preventNegativeCaching removes the SOA record from a response without an
// answer (RFC 2308), so that the first server is asked again once it is back.
func preventNegativeCaching(response []byte) []byte {
	var message wire.Msg
	if message.Unpack(response) != nil || len(message.Answer) > 0 {
		return response
	}
	message.Ns = nil
	if packed, err := message.Pack(); err == nil {
		return packed
	}
	return response
}

// newPrivateNameExchange asks the network's resolver for a name that custom does not know.
func newPrivateNameExchange(custom, network ExchangeFunc) ExchangeFunc {
	return newOrderedExchange([]ExchangeFunc{func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := custom(ctx, query)
		if err == nil && response[rcodeOffset]&rcodeMask == wire.RcodeNameError {
			return nil, errEmptyAnswer
		}
		return response, err
	}, network})
}
