package tunnel

import (
	"time"

	"homeport/core/internal/health"
	"homeport/core/internal/panics"
	"homeport/core/internal/relay"
)

// The interval between the probes of one address family doubles within these bounds.
const (
	minFamilyInterval = time.Second
	maxFamilyInterval = 4 * time.Minute
)

// addressFamily is what one connection has learned about IPv4 or IPv6.
type addressFamily struct {
	gate        *relay.FamilyGate
	isIPv6      bool
	isReachable bool
	isProbing   bool
	// interval is 0 until the first result.
	interval      time.Duration
	lastProbeTime time.Time
	startTimer    timer
}

// initializeFamilies admits IPv4 flows before the verification, as apps prefer that family.
func (t *Tunnel) initializeFamilies(c *connection) {
	c.families = [2]*addressFamily{{gate: &c.upstream.IPv4}, {gate: &c.upstream.IPv6, isIPv6: true}}
	c.upstream.IPv6.Hold()
	for _, family := range c.families {
		family.gate.OnRefusal = func() { t.runIfActive(c.ctx, func() { t.startFamilyProbe(c, family) }) }
	}
}

// updateFamilies applies the last verification of c, and probes what that did not cover.
func (t *Tunnel) updateFamilies(c *connection) {
	reached := c.result.ReachedAddress
	for _, family := range c.families {
		switch {
		case !c.result.IsInternetReachable:
			family.isReachable, family.interval = false, 0
		case reached.IsValid() && reached.Is6() == family.isIPv6:
			family.isReachable, family.interval = true, minFamilyInterval
		default:
			t.startFamilyProbe(c, family)
		}
	}
	c.updateFamilyGates()
}

func (t *Tunnel) startFamilyProbe(c *connection, family *addressFamily) {
	if family.isProbing || t.config.Clock.Since(family.lastProbeTime) < family.interval {
		return
	}
	family.isProbing = true
	t.startTimer(&family.startTimer, health.ProbeInterval, func() {
		if c.ctx.Err() == nil {
			go t.runFamilyProbe(c, family)
		}
	})
}

func (t *Tunnel) runFamilyProbe(c *connection, family *addressFamily) {
	isReachable := false
	panics.Run(func() { isReachable = c.verifier.VerifyFamily(c.ctx, family.isIPv6) })
	t.runIfActive(c.ctx, func() {
		family.isProbing, family.isReachable, family.lastProbeTime = false, isReachable, t.config.Clock.Now()
		family.interval = min(max(2*family.interval, minFamilyInterval), maxFamilyInterval)
		c.updateFamilyGates()
	})
}

// updateFamilyGates refuses a family only when the other one is known to work.
func (c *connection) updateFamilyGates() {
	for index, family := range c.families {
		if family.isProbing && family.interval == 0 {
			family.gate.Hold()
		} else {
			family.gate.Decide(family.isReachable || !c.families[1-index].isReachable)
		}
	}
}
