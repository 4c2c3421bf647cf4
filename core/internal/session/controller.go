// Package session runs the tunnel or Control on the device's one TUN, and
// reports it to the app and to the system.
package session

import (
	"errors"
	"fmt"
	"sync"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/strategy"
	"homeport/core/internal/tunnel"
	"homeport/core/internal/underlay"
)

// The triggers of a start without the app.
const (
	TriggerTile   = "tile"
	TriggerSystem = "system"
)

var (
	errNoStartProfile = errors.New("no start profile is stored")
	errNoServer       = errors.New("profile has mode tunnel and no server")
)

// Controller lives as long as the process. It is safe for concurrent use.
type Controller struct {
	platform contract.Platform
	network  *underlay.Network
	searcher *strategy.Searcher
	clock    clockwork.Clock

	mutex         sync.Mutex
	storedProfile *contract.Profile
	text          contract.SystemText
	// active is nil while disconnected.
	active    *activeSession
	tun       tun
	isRevoked bool
	ruleStore routing.Store
	publisher publisher
	sampler   sampler
}

// NewController returns a disconnected Controller.
func NewController(platform contract.Platform, network *underlay.Network, clock clockwork.Clock) *Controller {
	return &Controller{
		platform:  platform,
		network:   network,
		searcher:  strategy.NewSearcher(network, platform),
		clock:     clock,
		tun:       tun{platform: platform},
		ruleStore: routing.Store{Blobs: platform},
	}
}

// SetNetwork records the underlying network, and moves the session to it.
func (c *Controller) SetNetwork(network contract.Network) {
	c.synchronize(func() {
		hasChanged := network.ID != c.network.GetState().ID
		c.network.SetState(network)
		if c.active != nil {
			c.active.applyNetwork(hasChanged)
		}
	})
}

// SetStartProfile records the profile of StartStored, and passes background
// changes to a running session. It never starts one.
func (c *Controller) SetStartProfile(profile contract.Profile) {
	c.synchronize(func() {
		c.storedProfile, c.text = &profile, profile.Text
		c.publisher.invalidateStatus()
		if c.active != nil && c.active.tunnel != nil && profile.Tunnel != nil {
			c.active.tunnel.RefreshProfile(*profile.Tunnel)
		}
		if c.active != nil {
			c.loadRules(profile.RoutingRevision)
			c.active.refreshPolicy()
		}
	})
}

// Start starts the mode of profile, or applies profile to the running session.
func (c *Controller) Start(profile contract.Profile) (err error) {
	c.synchronize(func() { err = c.applyProfile(profile) })
	return err
}

// StartStored starts the stored profile, unless a session is running.
// TriggerTile starts the tunnel, and TriggerSystem the mode that ran last.
func (c *Controller) StartStored(trigger string) (err error) {
	if trigger != TriggerTile && trigger != TriggerSystem {
		return fmt.Errorf("trigger must be tile or system, got %q", trigger)
	}
	c.synchronize(func() {
		c.publisher.invalidateStatus()
		if c.active == nil {
			err = c.applyStoredProfile(trigger)
		}
	})
	return err
}

// Retry repeats the step that failed.
func (c *Controller) Retry() {
	c.synchronize(func() {
		switch {
		case c.active == nil:
		case c.active.blockingFailure != nil:
			c.configureSession(c.active.profile)
		case c.active.tunnel != nil:
			c.active.tunnel.Retry()
		default:
			c.active.forwarder.RecheckResolver()
		}
	})
}

// Stop ends the session and closes the TUN.
func (c *Controller) Stop() {
	c.synchronize(func() {
		c.isRevoked = false
		c.closeSession()
	})
}

// Revoke is Stop for a session whose VPN Android gave to another app.
func (c *Controller) Revoke() {
	c.synchronize(func() {
		c.isRevoked = c.isRevoked || c.active != nil
		c.closeSession()
	})
}

// GetSession returns a snapshot of the session.
func (c *Controller) GetSession() contract.Session {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	snapshot := c.buildSnapshot()
	snapshot.Statistics = c.getStatistics()
	return snapshot
}

// GetStartProfile returns the stored profile, or the zero value.
func (c *Controller) GetStartProfile() contract.Profile {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.storedProfile == nil {
		return contract.Profile{}
	}
	return *c.storedProfile
}

// GetSearcher returns the Searcher that the probes share with the session.
func (c *Controller) GetSearcher() *strategy.Searcher {
	return c.searcher
}

// GetTunnel returns the tunnel and its DNS, which bypasses the cache. The tunnel
// is nil unless the mode is ModeTunnel and the TUN is open.
func (c *Controller) GetTunnel() (*tunnel.Tunnel, dns.ExchangeFunc) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.active == nil || !c.tun.isOpen() {
		return nil, nil
	}
	return c.active.tunnel, c.active.forwarder.Exchange
}

// GetControlDNS returns the DNS of Control, which bypasses the cache. It is nil
// unless Control answers the lookups of apps.
func (c *Controller) GetControlDNS() dns.ExchangeFunc {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.active == nil || c.active.controlResolvers == nil {
		return nil
	}
	return c.active.forwarder.Exchange
}

// synchronize runs update under the lock and publishes what it changed. A panic
// blocks traffic, because the end of the process would close the TUN.
func (c *Controller) synchronize(update func()) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	err := panics.Catch(func() error {
		update()
		return nil
	})
	if err != nil && c.active != nil {
		c.active.blockTraffic(&contract.Failure{Code: contract.FailureInternalError})
	}
	if c.active != nil && c.active.tunnel != nil {
		for _, status := range c.active.tunnel.TakeStatusChanges() {
			c.active.tunnelStatus = status
			c.publishChanges()
		}
		c.active.followActiveServer()
	}
	c.publishChanges()
	c.updateSampler()
}

func (c *Controller) applyStoredProfile(trigger string) error {
	if c.storedProfile == nil {
		return errNoStartProfile
	}
	profile := *c.storedProfile
	if trigger == TriggerTile {
		profile.Mode = contract.ModeTunnel
	}
	if err := c.applyProfile(profile); err != nil {
		return err
	}
	if profile.Mode != c.storedProfile.Mode {
		c.storedProfile = &profile
		c.publisher.enqueueCall(c.platform.SaveStartProfile, profile)
	}
	return nil
}

func (c *Controller) applyProfile(profile contract.Profile) error {
	c.publisher.invalidateStatus()
	if profile.Mode == contract.ModeTunnel && profile.Tunnel == nil {
		return errNoServer
	}
	if c.active != nil && c.active.profile.Mode != profile.Mode {
		// The TUN stays open, so no packet bypasses it between the two modes.
		// The old flows close last: a reset written to a replaced device is lost.
		defer c.active.close()
		c.active = nil
	}
	if c.active == nil {
		c.active = c.newActiveSession(profile.Mode)
	}
	c.text, c.isRevoked = profile.Text, false
	c.configureSession(profile)
	return nil
}

// configureSession sets the rules before the TUN opens, so that they cover its
// first packet.
func (c *Controller) configureSession(profile contract.Profile) {
	config, err := policy.BuildTunConfig(profile, c.platform)
	c.active.profile = profile
	c.loadRules(profile.RoutingRevision)
	if c.active.tunnel != nil {
		c.active.routedServer = profile.Tunnel.Server
	}
	if err == nil {
		c.active.applyPolicy()
		err = c.tun.open(config, c.active.relay)
	}
	if err != nil {
		c.active.blockTraffic(classifyTunError(err))
	} else {
		c.active.startUpstream()
	}
}

func (c *Controller) closeSession() {
	c.publisher.invalidateStatus()
	if c.active != nil {
		c.active.close()
		c.active = nil
	}
	c.tun.close()
}
