package dns

import (
	"context"
	"net"
	"net/netip"
	"slices"
	"sync/atomic"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/hostname"
	"homeport/core/internal/routing"
)

// confirmationTimeout bounds each lookup of HasAddress, for which a flow is waiting.
const confirmationTimeout = 2 * time.Second

// LookupRules is the part of policy.Routes that a Router uses.
type LookupRules interface {
	DecideLookup(hostname string) routing.Decision
}

// Router gives each query of the tunnel to the resolver that the routing rules
// name, and records the names of the answered addresses. It is safe for concurrent use.
type Router struct {
	tunnel          *Forwarder
	direct          Forwarder
	exchangeNetwork ExchangeFunc
	names           *hostname.Table
	rules           atomic.Pointer[LookupRules]
}

// NewRouter returns a Router in front of tunnel. exchangeNetwork queries the
// network's resolver.
func NewRouter(tunnel *Forwarder, exchangeNetwork ExchangeFunc, names *hostname.Table) *Router {
	router := &Router{tunnel: tunnel, exchangeNetwork: exchangeNetwork, names: names}
	router.ResetDirectCache()
	return router
}

// AnswerUDP has the contract of Forwarder.AnswerUDP.
func (router *Router) AnswerUDP(ctx context.Context, datagram []byte) []byte {
	return answerUDP(ctx, datagram, router.resolveQuery)
}

// ServeTCP has the contract of Forwarder.ServeTCP.
func (router *Router) ServeTCP(ctx context.Context, client net.Conn) {
	serveTCP(ctx, client, router.resolveQuery)
}

// SetRules applies rules to later queries. Until then, all go to the tunnel DNS.
func (router *Router) SetRules(rules LookupRules) {
	router.rules.Store(&rules)
}

// ResetDirectCache drops the answers of a previous network's resolver.
func (router *Router) ResetDirectCache() {
	next := newUpstream()
	next.exchange = validateResponses(router.exchangeNetwork)
	router.direct.replaceUpstream(next)
}

// Close ends the pending queries to the network's resolver.
func (router *Router) Close() {
	router.direct.Close()
}

// GetNames returns the names that recently resolved to address.
func (router *Router) GetNames(address netip.Addr) []string {
	return router.names.GetNames(address)
}

// HasAddress reports whether name resolves to address. A direct name is also looked
// up in the tunnel, since an app's own DNS gets the addresses near the server.
func (router *Router) HasAddress(ctx context.Context, name string, address netip.Addr) bool {
	recordType := wire.TypeA
	if address.Is6() {
		recordType = wire.TypeAAAA
	}
	query, err := normalizeQuery(newQuery(name, recordType))
	isRecorded := func() bool { return slices.Contains(router.GetNames(address), name) }
	for _, resolveQuery := range []ExchangeFunc{router.resolveQuery, router.resolveInTunnel} {
		if err != nil || isRecorded() {
			break
		}
		ctx, cancel := context.WithTimeout(ctx, confirmationTimeout)
		// A failed lookup records no address.
		_, _ = resolveQuery(ctx, query)
		cancel()
	}
	return isRecorded()
}

func (router *Router) resolveQuery(ctx context.Context, query []byte) ([]byte, error) {
	question, _, err := parseQuestion(query)
	if err != nil {
		return nil, err
	}
	switch router.getRoute(hostname.Normalize(question.Name)) {
	case routing.RouteBlock:
		return packEmptyResponse(parseQuery(query), wire.RcodeNameError), nil
	case routing.RouteDirect:
		return router.resolveAndRecord(ctx, router.direct.resolveQuery, query)
	default:
		return router.resolveAndRecord(ctx, router.tunnel.resolveQuery, query)
	}
}

func (router *Router) getRoute(name string) routing.Route {
	if rules := router.rules.Load(); rules != nil {
		return (*rules).DecideLookup(name).Route
	}
	return routing.RouteServer
}

// resolveInTunnel honours the TTL, because an expired answer may lack the app's address.
func (router *Router) resolveInTunnel(ctx context.Context, query []byte) ([]byte, error) {
	return router.resolveAndRecord(ctx, router.tunnel.resolveWithinTTL, query)
}

func (router *Router) resolveAndRecord(ctx context.Context, resolveQuery ExchangeFunc, query []byte) ([]byte, error) {
	packedResponse, err := resolveQuery(ctx, query)
	if response := new(wire.Msg); err == nil && response.Unpack(packedResponse) == nil {
		router.names.AddResponse(response)
	}
	return packedResponse, err
}
