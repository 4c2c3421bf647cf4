package session

import (
	"homeport/core/internal/contract"
	"homeport/core/internal/policy"
)

// GetRoutes returns the routes of the running tunnel, or else those that the
// stored profile would have.
func (c *Controller) GetRoutes() policy.Routes {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch profile := c.storedProfile; {
	case c.active != nil && c.active.tunnel != nil:
		return c.active.getRoutes()
	case profile == nil:
		return policy.Routes{}
	case profile.Tunnel == nil:
		return policy.NewRoutes(c.ruleStore.GetRules(profile.RoutingRevision), contract.Server{}, false)
	default:
		return policy.NewRoutes(c.ruleStore.GetRules(profile.RoutingRevision), profile.Tunnel.Server, profile.Tunnel.LANBypass)
	}
}

// loadRules gives the rules of revision to a running tunnel. Control has none.
func (c *Controller) loadRules(revision string) {
	if c.active.tunnel != nil {
		c.active.profile.RoutingRevision, c.active.rules = revision, c.ruleStore.GetRules(revision)
	}
}

// followActiveServer updates the routes after failover or a subscription refresh.
func (active *activeSession) followActiveServer() {
	server := active.getStatus().ActiveServer
	if server.ID == "" {
		// Automatic has no server yet, and its whole group shares the provider's rules.
		server.SubscriptionID = active.profile.Tunnel.Server.SubscriptionID
	}
	if server != active.routedServer {
		active.routedServer = server
		active.refreshPolicy()
	}
}

// refreshPolicy leaves a blocked session blocked.
func (active *activeSession) refreshPolicy() {
	if active.blockingFailure == nil {
		active.applyPolicy()
	}
}

func (active *activeSession) applyPolicy() {
	if active.tunnel == nil {
		active.relay.SetPolicy(policy.NewControl(active.profile))
		return
	}
	routes := active.getRoutes()
	active.dnsRouter.SetRules(routes)
	active.relay.SetPolicy(policy.NewTunnel(*active.profile.Tunnel, active.network.GetState(), routes, active.dnsRouter))
}

func (active *activeSession) getRoutes() policy.Routes {
	return policy.NewRoutes(active.rules, active.routedServer, active.profile.Tunnel.LANBypass)
}
