package session

import (
	"reflect"
	"sync"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
	"homeport/core/internal/systemui"
)

// publisher calls the host in order, on a goroutine that holds no lock and
// exists only while calls are queued.
type publisher struct {
	// The lock of the Controller guards these three fields.
	lastSnapshot    contract.Session
	lastStatus      contract.SystemStatus
	reminderTracker systemui.ReminderTracker

	mutex        sync.Mutex
	queue        []func() error
	isDelivering bool
}

// EmitEvent sends event to the app, after the events that precede it.
func (c *Controller) EmitEvent(event any) {
	c.publisher.enqueueCall(c.platform.OnEvent, event)
}

// TakeReminderUpdate returns the host's next calls for the expiry reminder.
func (c *Controller) TakeReminderUpdate(canNotify bool) contract.ReminderUpdate {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.publisher.reminderTracker.TakeUpdate(c.publisher.lastStatus, c.clock.Now().UnixMilli(), canNotify)
}

func (c *Controller) publishChanges() {
	snapshot := c.buildSnapshot()
	if snapshot.State == contract.StateConnected && c.active.connectTimeMs == nil {
		c.active.connectTimeMs = new(c.getElapsedRealtimeMs())
	}
	if status := c.buildSystemStatus(snapshot); !reflect.DeepEqual(status, c.publisher.lastStatus) {
		c.publisher.lastStatus = status
		c.publisher.enqueueCall(c.platform.UpdateSystemStatus, status)
	}
	if !reflect.DeepEqual(snapshot, c.publisher.lastSnapshot) {
		c.publisher.lastSnapshot = snapshot
		snapshot.Statistics = c.getStatistics()
		c.EmitEvent(contract.Event{Type: contract.EventState, Session: &snapshot})
	}
}

// buildSnapshot omits the statistics, which change without a state event.
func (c *Controller) buildSnapshot() contract.Session {
	network := c.network.GetState()
	network.DNSServers = append([]string{}, network.DNSServers...)
	network.SearchDomains = append([]string{}, network.SearchDomains...)
	snapshot := contract.Session{
		State:     contract.StateDisconnected,
		LastMode:  c.getLastMode(),
		IsTunOpen: c.tun.isOpen(),
		IsRevoked: c.isRevoked,
		Network:   network,
	}
	if c.active == nil {
		return snapshot
	}
	status := c.active.getStatus()
	snapshot.Mode, snapshot.State, snapshot.Failure = c.active.profile.Mode, status.State, status.Failure
	snapshot.ActiveServerID, snapshot.FailedServerID, snapshot.SSHBanner = status.ActiveServer.ID, status.FailedServerID, status.SSHBanner
	snapshot.HasGroupFailed = status.HasGroupFailed
	snapshot.IsSearching, snapshot.Workaround = status.IsSearching, status.Workaround
	if snapshot.Failure != nil {
		snapshot.PanicFrames = panics.GetLastFrames()
	}
	snapshot.HasRoutingFailure = c.active.tunnel != nil && c.ruleStore.HasFailed()
	snapshot.Resolver = c.active.forwarder.GetStatus()
	return snapshot
}

func (c *Controller) getLastMode() contract.Mode {
	switch {
	case c.active != nil:
		return c.active.profile.Mode
	case c.storedProfile != nil:
		return c.storedProfile.Mode
	default:
		return contract.ModeTunnel
	}
}

func (c *Controller) buildSystemStatus(snapshot contract.Session) contract.SystemStatus {
	input := systemui.Input{Session: snapshot, Text: c.text, HasStoredServer: c.storedProfile != nil && c.storedProfile.Tunnel != nil}
	if c.active != nil {
		server := c.active.getStatus().ActiveServer
		input.ServerName = server.Name
		if input.HasStoredServer {
			input.Reminder = c.storedProfile.Tunnel.BuildReminder(server)
		}
	}
	return systemui.BuildStatus(input)
}

// invalidateStatus makes the next status reach the host even if it is unchanged.
func (p *publisher) invalidateStatus() {
	p.lastStatus = contract.SystemStatus{}
}

func (p *publisher) enqueueCall(call func(messageJSON string) error, message any) {
	messageJSON := contract.EncodeJSON(message)
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.queue = append(p.queue, func() error { return call(messageJSON) })
	if !p.isDelivering {
		p.isDelivering = true
		go p.deliverCalls()
	}
}

// deliverCalls ignores errors: the session must outlive a failing host.
func (p *publisher) deliverCalls() {
	for calls := p.takeQueue(); len(calls) > 0; calls = p.takeQueue() {
		for _, call := range calls {
			_ = panics.Catch(call)
		}
	}
}

func (p *publisher) takeQueue() []func() error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	calls := p.queue
	p.queue, p.isDelivering = nil, len(calls) > 0
	return calls
}
