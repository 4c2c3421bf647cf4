// Package health tells a server that has gone silent from one that is slow,
// using the traffic of apps. It sends nothing and holds no timer while idle.
package health

import (
	"net/netip"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/outbound"
)

const (
	// ResponseTimeout is how long sent data may go without any response.
	ResponseTimeout = 2 * time.Second
	dnsPort         = 53
	// minReportInterval bounds the rate of OnTraffic calls.
	minReportInterval = 200 * time.Millisecond
)

// Listener holds the callbacks of a Monitor. Each call has its own goroutine.
type Listener struct {
	// OnResponseTimeout means that data was sent and no flow received any.
	OnResponseTimeout func()
	// OnTraffic means that a flow sent or received data after ReportTraffic.
	OnTraffic func()
}

// Monitor observes the flows of one outbound. It is safe for concurrent use.
type Monitor struct {
	clock    clockwork.Clock
	listener Listener

	mutex sync.Mutex
	// unansweredFlows have sent data since the last progress of any flow.
	unansweredFlows     map[*flowState]struct{}
	firstUnansweredTime time.Time
	responseTimer       clockwork.Timer
	lastProgressTime    time.Time
	lastFailureTime     time.Time
	lastReportTime      time.Time
	openFlowCount       int
	reportsTraffic      bool
	// lastInternetProgressTimes has the keys true for IPv6 and false for IPv4.
	lastInternetProgressTimes map[bool]time.Time
}

// flowState is guarded by the mutex of its Monitor.
type flowState struct {
	// destination is the zero value for a hostname.
	destination netip.AddrPort
	hasProgress bool
	isClosed    bool
}

// NewMonitor returns a Monitor that has seen no traffic.
func NewMonitor(clock clockwork.Clock, listener Listener) *Monitor {
	return &Monitor{clock: clock, listener: listener, unansweredFlows: map[*flowState]struct{}{}, lastInternetProgressTimes: map[bool]time.Time{}}
}

// ReportTraffic enables Listener.OnTraffic.
func (monitor *Monitor) ReportTraffic() {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	monitor.reportsTraffic = true
}

// HasProgressWithin reports whether the server delivered or acknowledged the
// data of any flow during the last period.
func (monitor *Monitor) HasProgressWithin(period time.Duration) bool {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	return monitor.clock.Since(monitor.lastProgressTime) <= period
}

// HasProgress is HasProgressWithin for the whole life of the outbound.
func (monitor *Monitor) HasProgress() bool {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	return !monitor.lastProgressTime.IsZero()
}

func (monitor *Monitor) hasInternetProgressSince(startTime time.Time) bool {
	return monitor.hasFamilyProgressSince(false, startTime) || monitor.hasFamilyProgressSince(true, startTime)
}

func (monitor *Monitor) hasFamilyProgressSince(isIPv6 bool, startTime time.Time) bool {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	return !monitor.lastInternetProgressTimes[isIPv6].Before(startTime)
}

// HasOpenFlows reports whether any flow uses the outbound.
func (monitor *Monitor) HasOpenFlows() bool {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	return monitor.openFlowCount > 0
}

// RecordFailure calls OnResponseTimeout at once, unless it did so within ResponseTimeout.
func (monitor *Monitor) RecordFailure() {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	if monitor.clock.Since(monitor.lastFailureTime) >= ResponseTimeout {
		monitor.lastFailureTime = monitor.clock.Now()
		go monitor.listener.OnResponseTimeout()
	}
}

// recordOpen counts the opening of a flow as sent data.
func (monitor *Monitor) recordOpen(destination netip.AddrPort) *flowState {
	monitor.mutex.Lock()
	monitor.openFlowCount++
	monitor.mutex.Unlock()
	flow := &flowState{destination: destination}
	monitor.recordSend(flow)
	return flow
}

func (monitor *Monitor) recordSend(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	if len(monitor.unansweredFlows) == 0 {
		monitor.firstUnansweredTime = monitor.clock.Now()
	}
	monitor.unansweredFlows[flow] = struct{}{}
	if monitor.responseTimer == nil {
		monitor.responseTimer = monitor.clock.AfterFunc(ResponseTimeout, monitor.checkResponseTimeout)
	}
	monitor.reportTraffic()
}

func (monitor *Monitor) recordProgress(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	flow.hasProgress = true
	monitor.lastProgressTime = monitor.clock.Now()
	// Many servers answer port 53 themselves.
	if address := flow.destination.Addr(); outbound.IsPublicAddress(address) && flow.destination.Port() != dnsPort {
		monitor.lastInternetProgressTimes[address.Is6()] = monitor.lastProgressTime
	}
	clear(monitor.unansweredFlows)
	monitor.reportTraffic()
}

// recordClose forgets the last data of a flow that worked, such as a TLS
// close_notify, which expects no response.
func (monitor *Monitor) recordClose(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	if !flow.isClosed {
		flow.isClosed = true
		monitor.openFlowCount--
	}
	if flow.hasProgress {
		delete(monitor.unansweredFlows, flow)
	}
}

// recordAnswer clears only flow, because a server whose upstream is down may still answer lookups.
func (monitor *Monitor) recordAnswer(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	delete(monitor.unansweredFlows, flow)
}

func (monitor *Monitor) reportTraffic() {
	if monitor.reportsTraffic && monitor.clock.Since(monitor.lastReportTime) >= minReportInterval {
		monitor.lastReportTime = monitor.clock.Now()
		go monitor.listener.OnTraffic()
	}
}

func (monitor *Monitor) checkResponseTimeout() {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	monitor.responseTimer = nil
	if len(monitor.unansweredFlows) == 0 {
		return
	}
	if remaining := ResponseTimeout - monitor.clock.Since(monitor.firstUnansweredTime); remaining > 0 {
		monitor.responseTimer = monitor.clock.AfterFunc(remaining, monitor.checkResponseTimeout)
		return
	}
	clear(monitor.unansweredFlows)
	go monitor.listener.OnResponseTimeout()
}
