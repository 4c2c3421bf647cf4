package tunnel

import "time"

const (
	drainCheckInterval = 30 * time.Second
	// A UDP socket keeps its external port on a replaced connection only if that made
	// progress within activeFlowPeriod.
	activeFlowPeriod = 2 * time.Second
)

// drainConnection closes target once its flows have ended. They end by themselves,
// since TCP outlives an outage, unless target has never worked.
func (t *Tunnel) drainConnection(target *connection) {
	t.draining = removeConnection(t.draining, target)
	hasWorked := target.hasBeenConnected || target.monitor.HasProgress()
	if !hasWorked || !target.monitor.HasOpenFlows() {
		target.close()
		return
	}
	t.draining = append(t.draining, target)
	target.monitor.ReportTraffic()
	t.startTimer(&target.drainTimer, drainCheckInterval, func() { t.drainConnection(target) })
}

// drainReplacedConnection applies once another connection works. A flow that is silent
// even then has lost its path, and ending it lets its app reconnect.
func (t *Tunnel) drainReplacedConnection(target *connection) {
	if t.drainConnection(target); target.ctx.Err() != nil || t.canRoam(target) {
		return
	}
	target.proxy.CloseUnresponsiveSockets()
	if !target.monitor.HasProgressWithin(activeFlowPeriod) {
		target.upstream.CloseUDPFlows()
	}
}
