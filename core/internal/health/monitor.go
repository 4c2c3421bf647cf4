// Package health tells a server that has gone silent from one that is slow,
// using the traffic of apps. It sends nothing and holds no timer while idle.
package health

import (
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

const (
	// SilenceTimeout is how long sent data may go without any response.
	SilenceTimeout = 2 * time.Second
	// minReportInterval bounds the rate of OnTraffic calls.
	minReportInterval = 200 * time.Millisecond
)

// Listener holds the callbacks of a Monitor. Each call has its own goroutine.
type Listener struct {
	// OnSilence means that data was sent and no flow received any.
	OnSilence func()
	// OnTraffic means that a flow sent or received data after ReportTraffic.
	OnTraffic func()
}

// Monitor observes the flows of one outbound. It is safe for concurrent use.
type Monitor struct {
	clock    clockwork.Clock
	listener Listener

	mutex sync.Mutex
	// unansweredFlows have sent data since the last progress of any flow.
	unansweredFlows  map[*flowState]struct{}
	silenceStartTime time.Time
	silenceTimer     clockwork.Timer
	lastProgressTime time.Time
	lastFailureTime  time.Time
	lastReportTime   time.Time
	openFlowCount    int
	reportsTraffic   bool
}

// flowState is guarded by the mutex of its Monitor.
type flowState struct {
	hasProgress bool
	isClosed    bool
}

// NewMonitor returns a Monitor that has seen no traffic.
func NewMonitor(clock clockwork.Clock, listener Listener) *Monitor {
	return &Monitor{clock: clock, listener: listener, unansweredFlows: map[*flowState]struct{}{}}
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

// HasOpenFlows reports whether any flow uses the outbound.
func (monitor *Monitor) HasOpenFlows() bool {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	return monitor.openFlowCount > 0
}

// RecordFailure calls OnSilence at once, unless it did so within SilenceTimeout.
func (monitor *Monitor) RecordFailure() {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	if monitor.clock.Since(monitor.lastFailureTime) >= SilenceTimeout {
		monitor.lastFailureTime = monitor.clock.Now()
		go monitor.listener.OnSilence()
	}
}

// recordOpen counts the opening of a flow as sent data.
func (monitor *Monitor) recordOpen() *flowState {
	monitor.mutex.Lock()
	monitor.openFlowCount++
	monitor.mutex.Unlock()
	flow := &flowState{}
	monitor.recordSend(flow)
	return flow
}

func (monitor *Monitor) recordSend(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	if len(monitor.unansweredFlows) == 0 {
		monitor.silenceStartTime = monitor.clock.Now()
	}
	monitor.unansweredFlows[flow] = struct{}{}
	if monitor.silenceTimer == nil {
		monitor.silenceTimer = monitor.clock.AfterFunc(SilenceTimeout, monitor.checkSilence)
	}
	monitor.reportTraffic()
}

func (monitor *Monitor) recordProgress(flow *flowState) {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	flow.hasProgress = true
	monitor.lastProgressTime = monitor.clock.Now()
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

func (monitor *Monitor) reportTraffic() {
	if monitor.reportsTraffic && monitor.clock.Since(monitor.lastReportTime) >= minReportInterval {
		monitor.lastReportTime = monitor.clock.Now()
		go monitor.listener.OnTraffic()
	}
}

func (monitor *Monitor) checkSilence() {
	monitor.mutex.Lock()
	defer monitor.mutex.Unlock()
	monitor.silenceTimer = nil
	if len(monitor.unansweredFlows) == 0 {
		return
	}
	if remaining := SilenceTimeout - monitor.clock.Since(monitor.silenceStartTime); remaining > 0 {
		monitor.silenceTimer = monitor.clock.AfterFunc(remaining, monitor.checkSilence)
		return
	}
	clear(monitor.unansweredFlows)
	go monitor.listener.OnSilence()
}
