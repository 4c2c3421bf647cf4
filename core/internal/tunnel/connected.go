package tunnel

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/panics"
)

const (
	// A connection that has been replaced stays open while its flows make progress.
	drainCheckInterval = 5 * time.Second
	stalledFlowTimeout = 30 * time.Second
	// Once another connection works, stalled flows are reset sooner, so that
	// their apps reconnect.
	replacedFlowTimeout = 2 * time.Second
)

func (t *Tunnel) enterConnected(verified *connection) {
	t.retryTimer.stop()
	t.demandTimer.stop()
	t.cancelFailover()
	replaced := slices.Concat(t.attempts, t.draining)
	t.attempts = nil
	t.verified.Store(verified)
	t.hasConnected, t.failureCount = true, 0
	t.status.Failure, t.status.SSHBanner = t.freeze.failure, verified.getBanner()
	t.setState(contract.StateConnected)
	for _, other := range replaced {
		t.drainConnection(other, replacedFlowTimeout)
	}
	verified.proxy.EnablePreconnect()
	go panics.Run(func() { t.probeIPv6(verified) })
	t.startFreezeCheck(verified)
}

// drainConnection closes target unless its flows made progress within stallTimeout.
func (t *Tunnel) drainConnection(target *connection, stallTimeout time.Duration) {
	t.draining = removeConnection(t.draining, target)
	if !target.monitor.HasOpenFlows() || !target.monitor.HasProgressWithin(stallTimeout) {
		target.close()
		return
	}
	t.draining = append(t.draining, target)
	target.monitor.ReportTraffic()
	t.startTimer(&target.drainTimer, drainCheckInterval, func() { t.drainConnection(target, stalledFlowTimeout) })
}

func (t *Tunnel) startHealthCheck(target *connection) {
	if target != t.verified.Load() || target.isCheckingHealth {
		return
	}
	target.isCheckingHealth = true
	go func() {
		err := t.newProber(target, target.resolvers).CheckHealth(target.ctx, target.monitor)
		t.updateIfOpen(target, func() {
			target.isCheckingHealth = false
			if err != nil {
				t.handleLostConnection(target, target.explainFailure(err))
			}
		})
	}()
}

func (t *Tunnel) handleLostConnection(lost *connection, failure *contract.Failure) {
	if !health.IsTerminal(failure) {
		failure = cmp.Or(t.freeze.failure, &contract.Failure{Code: contract.FailureConnectionLost, Stage: contract.StageTraffic})
	}
	t.verified.Store(nil)
	t.drainConnection(lost, stalledFlowTimeout)
	t.handleFailure(failure, true)
}

// probeIPv6 queries the IPv6 addresses of the tunnel DNS. When it has none, the
// relay learns the server's IPv6 support from the flows of apps.
func (t *Tunnel) probeIPv6(target *connection) {
	var resolvers []contract.Resolver
	for _, resolver := range target.resolvers {
		if index := slices.IndexFunc(resolver.Addresses, isIPv6Address); index >= 0 {
			resolver.Addresses = resolver.Addresses[index : index+1]
			resolvers = append(resolvers, resolver)
		}
	}
	if len(resolvers) > 0 {
		err := t.newProber(target, resolvers).VerifyWithin(target.ctx, attemptTimeout)
		target.upstream.SetIPv6Support(err == nil)
	}
}

// isIPv6Address accepts an address with or without a port.
func isIPv6Address(address string) bool {
	return strings.Count(address, ":") > 1
}
