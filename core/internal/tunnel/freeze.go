package tunnel

import (
	"context"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

// freezeCheck outlives an automatic reconnect. Where all flows share one
// connection, the check itself freezes that connection and causes the reconnect.
type freezeCheck struct {
	// cancel is set while a check runs.
	cancel context.CancelFunc
	// failure is set once the network is known to freeze connections.
	failure *contract.Failure
}

func (t *Tunnel) startFreezeCheck(target *connection) {
	path := target.result.DNSPath
	if path == nil || t.freeze.cancel != nil || t.freeze.failure != nil {
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	t.freeze.cancel = cancel
	reopen := func() (outbound.Outbound, error) {
		return t.config.NewProxy(target.candidate.Server, target.candidate.Dialer)
	}
	go panics.Run(func() {
		isFrozen := t.config.DetectFreeze(ctx, target.proxy, path, reopen)
		t.runIfActive(ctx, func() { t.completeFreezeCheck(isFrozen) })
	})
}

func (t *Tunnel) completeFreezeCheck(isFrozen bool) {
	t.resetFreezeCheck()
	if !isFrozen {
		return
	}
	t.freeze.failure = &contract.Failure{Code: contract.FailureConnectionFrozen, Stage: contract.StageTraffic}
	if t.status.Failure == nil || t.status.Failure.Code == contract.FailureConnectionLost {
		t.status.Failure = t.freeze.failure
	}
}

func (t *Tunnel) resetFreezeCheck() {
	if t.freeze.cancel != nil {
		t.freeze.cancel()
	}
	t.freeze = freezeCheck{}
}
