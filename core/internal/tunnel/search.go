package tunnel

import (
	"context"
	"errors"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/panics"
	"homeport/core/internal/strategy"
)

// searchState is the part of a connection that tracks the search which began with it.
type searchState struct {
	// isSearching is true from the start of a second candidate to the result.
	isSearching bool
	// holdsFlows is true once new flows should wait for the result.
	holdsFlows bool
	// winner is the candidate that was verified in place of this connection,
	// which owns it until takeWinner.
	winner     *connection
	workaround *contract.Workaround
}

// verifiedCandidate keeps a result apart from its connection until the lock is held.
type verifiedCandidate struct {
	connection *connection
	result     health.Result
}

// verifyConnection dials the server in the background, through other addresses
// and strategies if opened fails. Unless opened is closed first, onResult runs
// under the lock.
func (t *Tunnel) verifyConnection(opened *connection, onResult func(verificationEnded)) {
	search := t.config.Searcher.NewSearch(strategy.Request{
		Server:    opened.server,
		Setting:   t.profile.Strategy,
		Resolvers: t.profile.Resolvers,
		IsRetry:   t.status.Failure != nil && opened.server == t.status.ActiveServer,
		OnSearch:  func() { t.runIfActive(opened.ctx, func() { t.recordSearchStart(opened) }) },
		OnStall:   func(stalled strategy.Candidate) { t.sendEvent(handshakeStalled{stalled}) },
	})
	opened.holdsFlows = t.status.Failure != nil && t.status.Failure.Interference == contract.InterferenceBurstFrozen
	first := search.GetFirstCandidate()
	firstErr := panics.Catch(func() error { return t.createProxy(opened, opened, first) })
	verifyCandidate := func(ctx context.Context, candidate strategy.Candidate) (verifiedCandidate, *contract.Failure) {
		if candidate == first {
			return t.verifyFirstCandidate(ctx, opened, firstErr)
		}
		return t.verifyLaterCandidate(ctx, opened, candidate)
	}
	discard := func(unused verifiedCandidate) {
		// Closing opened would close the winner too.
		if unused.connection != opened {
			t.runLocked(unused.connection.close)
		}
	}
	go func() {
		found := strategy.Result[verifiedCandidate]{Failure: &contract.Failure{Code: contract.FailureInternalError}}
		panics.Run(func() { found = strategy.Connect(opened.ctx, search, verifyCandidate, discard) })
		t.runLocked(func() {
			opened.recordSearchResult(found)
			if opened.ctx.Err() == nil {
				onResult(verificationEnded{opened, opened.result.Failure})
			} else if opened.winner != nil {
				opened.winner.close()
			}
		})
	}()
}

// verifyFirstCandidate leaves opened to its owner, since it may carry flows.
func (t *Tunnel) verifyFirstCandidate(ctx context.Context, opened *connection, creationErr error) (verifiedCandidate, *contract.Failure) {
	verified, failure := opened.verifyProxy(ctx, creationErr)
	if failure != nil {
		t.runIfActive(ctx, func() {
			opened.holdsFlows = true
			t.handleEvent(searchAdvanced{opened, failure})
		})
	}
	return verified, failure
}

func (t *Tunnel) verifyLaterCandidate(ctx context.Context, first *connection, candidate strategy.Candidate) (verifiedCandidate, *contract.Failure) {
	later := t.newConnection(first.server)
	later.loginPermit = first.loginPermit
	var creationErr error
	t.runLocked(func() { creationErr = panics.Catch(func() error { return t.createProxy(later, first, candidate) }) })
	verified, failure := later.verifyProxy(ctx, creationErr)
	if failure != nil {
		t.runLocked(later.close)
	}
	return verified, failure
}

// verifyProxy takes the error of createProxy. A limited connection is no failure of a search.
func (c *connection) verifyProxy(ctx context.Context, creationErr error) (verifiedCandidate, *contract.Failure) {
	if creationErr != nil {
		failure := &contract.Failure{Code: contract.FailureInternalError}
		errors.As(creationErr, &failure)
		return verifiedCandidate{}, failure
	}
	verify := c.verifier.Verify
	if c.confirmsSilence {
		verify = c.verifier.ConfirmSilence
	}
	var result health.Result
	c.loginPermit.RunAttempt(ctx, func() { result = verify(ctx, attemptTimeout) })
	if !result.IsLoginVerified {
		return verifiedCandidate{}, result.Failure
	}
	return verifiedCandidate{c, result}, nil
}

func (t *Tunnel) recordSearchStart(opened *connection) {
	// Without TLS, an app's flow can be the only proof of a home server's login.
	progress := opened.candidate.Dialer.GetProgress()
	isAwaitingReply := progress.Address.IsValid() && !progress.HasStartedHandshake
	opened.isSearching, opened.holdsFlows = true, opened.holdsFlows || !isAwaitingReply
	t.handleEvent(searchAdvanced{connection: opened})
}

func (c *connection) recordSearchResult(found strategy.Result[verifiedCandidate]) {
	c.isSearching, c.result = false, health.Result{Failure: found.Failure}
	if verified := found.Connection; found.Failure == nil {
		for _, updated := range []*connection{c, verified.connection} {
			updated.result, updated.isVerified, updated.workaround = verified.result, verified.result.Failure == nil, found.Workaround
		}
		if verified.connection != c {
			c.winner = verified.connection
		}
	}
}

// takeWinner returns the connection that the search of c verified, and closes c if that is another.
func (c *connection) takeWinner() *connection {
	winner := c.winner
	if winner == nil {
		return c
	}
	c.winner = nil
	c.close()
	return winner
}

func (t *Tunnel) updateSearchStatus() {
	var pending []*connection
	t.status.Workaround = nil
	switch state := t.state.(type) {
	case *connectingState:
		pending = state.attempts
	case *racingState:
		pending = state.race.candidates
	case *connectedState:
		pending, t.status.Workaround = state.replacements, state.connection.workaround
	}
	t.status.IsSearching = slices.ContainsFunc(pending, func(attempt *connection) bool { return attempt.isSearching })
}
