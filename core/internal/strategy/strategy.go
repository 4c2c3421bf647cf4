// Package strategy finds a way to a server through a filtered network. It
// repeats one attempt with other addresses and other forms of the handshake,
// and remembers what worked for each network and server.
package strategy

import (
	"cmp"
	"context"
	"net/netip"
	"sync"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/underlay"
)

// Candidate is one way to reach a server. Only the first of a Search may carry
// flows before it has won, since flows are not paced.
type Candidate struct {
	// Server can differ from Request.Server in its fingerprint and its masks.
	Server contract.Server
	Dialer *underlay.ServerDialer
}

// Request describes one search.
type Request struct {
	Server  contract.Server
	Setting contract.StrategySetting
	// Resolvers with a DoH URL are asked for the server's name after a failure.
	Resolvers []contract.Resolver
	// IsRetry means that the server has just failed. Whichever candidate runs when an
	// outage ends wins, so the winner is then no evidence of a filter.
	IsRetry bool
	// OnSearch, if set, is called before the second candidate starts.
	OnSearch func()
	// OnStall, if set, is called when the new handshakes of a candidate that has
	// worked get no answer. The caller should then search again.
	OnStall func(stalled Candidate)
}

// AttemptFunc connects through candidate and verifies the connection, within a
// timeout of its own. ctx bounds only the attempt. After a failure it must have
// released everything.
type AttemptFunc[Connection any] func(ctx context.Context, candidate Candidate) (Connection, *contract.Failure)

// Result has either a Connection or a Failure.
type Result[Connection any] struct {
	Connection Connection
	// Workaround is nil when the server's own settings worked.
	Workaround *contract.Workaround
	Failure    *contract.Failure
}

// Searcher lives as long as the process. It is safe for concurrent use.
type Searcher struct {
	network   *underlay.Network
	store     *winnerStore
	lookupDoH func(resolvers []contract.Resolver, host string) ([]netip.Addr, error)
	// burstStalls maps a server key to the underlay.Stall that no search has examined yet.
	burstStalls sync.Map
}

// NewSearcher starts to read the stored winners.
func NewSearcher(network *underlay.Network, blobs contract.BlobStore) *Searcher {
	store := &winnerStore{blobs: blobs}
	go panics.Run(store.loadWinners)
	doh := &dohClient{network: network, sessions: map[string]*dohSession{}}
	return &Searcher{network: network, store: store, lookupDoH: doh.lookupHost}
}

// Connect calls runAttempt for one candidate after another, until one succeeds.
// A stalled attempt stays open beside the next, since its server may only be
// slow. discard receives each connection that succeeds after the winner.
func Connect[Connection any](ctx context.Context, search *Search, runAttempt AttemptFunc[Connection], discard func(Connection)) Result[Connection] {
	ctx, cancel := context.WithCancel(underlay.WithPacing(ctx))
	defer cancel()
	connections := make(chan Connection, 1)
	winning, failure := search.run(ctx, func(started *attempt) {
		var connection Connection
		failure := &contract.Failure{Code: contract.FailureInternalError}
		panics.Run(func() { connection, failure = runAttempt(ctx, started.candidate) })
		select {
		case search.outcomes <- outcome{started, failure}:
			if failure == nil {
				connections <- connection
			}
		case <-ctx.Done():
			if failure == nil {
				discard(connection)
			}
		}
	})
	if failure != nil {
		search.rememberFreeze()
		return Result[Connection]{Failure: failure}
	}
	return Result[Connection]{Connection: <-connections, Workaround: search.adoptWinner(winning)}
}

// getDialedHost returns the host that the sockets of server connect to.
func getDialedHost(server contract.Server) string {
	return cmp.Or(server.HTTPProxyHost, server.Host)
}
