package health

import (
	"context"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

// verifyHandshake is the whole verification of a home-only server, which is not
// meant to reach the internet.
func (v Verifier) verifyHandshake(parent context.Context, tunnel outbound.IPTunnel, timeout time.Duration) Result {
	ctx, cancel := context.WithCancel(parent)
	defer cancel()
	defer v.Clock.AfterFunc(timeout, cancel).Stop()
	if err := tunnel.VerifyPeer(ctx); err != nil {
		return Result{Failure: tunnel.ClassifyFailure(err)}
	}
	return Result{IsLoginVerified: true}
}

// recheckIPTunnel begins with a handshake, because an unanswered flow cannot tell a
// silent server from a silent destination. That also renews the keys of a restarted server.
func (v Verifier) recheckIPTunnel(ctx context.Context, tunnel outbound.IPTunnel, previous Result) Result {
	startTime := v.Clock.Now()
	result := v.verifyHandshake(ctx, tunnel, CheckTimeout)
	switch {
	case !result.IsLoginVerified && result.Failure.Code == contract.FailureTimeout && v.Monitor.HasProgressWithin(v.Clock.Since(startTime)):
		// On a saturated link, the handshake queues behind the flows.
		return previous
	case !result.IsLoginVerified || v.IsHomeOnly:
		return result
	}
	if result = v.recheckWithProbes(ctx, previous); !result.IsLoginVerified {
		return newOfflineResult()
	}
	return result
}
