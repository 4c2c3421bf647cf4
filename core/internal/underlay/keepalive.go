package underlay

import (
	"net"
	"time"
)

const (
	// minKeepAliveIdle is the smallest TCP_KEEPIDLE that the kernel accepts.
	minKeepAliveIdle       = time.Second
	keepAliveCheckInterval = 500 * time.Millisecond
	// appProbeCount is the kernel's default TCP_KEEPCNT.
	appProbeCount = 9
)

// natKeepAlive stays below the 5-minute TCP timeout of carrier NATs. Go's default of
// 15 seconds would keep the radio awake. No app asked for it, so its probes, which
// are 15 seconds apart, outlast an outage of 15 minutes, as TCP's retransmissions do.
var natKeepAlive = net.KeepAliveConfig{Enable: true, Idle: 280 * time.Second, Count: 60}

// ProbeConnection makes the kernel probe conn as soon as it has been idle for a second,
// and repeat the probe until it is answered. It does not block.
func ProbeConnection(conn *net.TCPConn) {
	startProbes(conn, natKeepAlive.Count, minKeepAliveIdle+keepAliveCheckInterval)
}

// SendKeepAlive is ProbeConnection for an app's own keepalive, which an active conn does not
// need. The app expects to learn of a dead path, so conn fails after appProbeCount probes.
func SendKeepAlive(conn *net.TCPConn) {
	startProbes(conn, appProbeCount, keepAliveCheckInterval)
}

func startProbes(conn *net.TCPConn, maxProbeCount int, resetDelay time.Duration) {
	if conn.SetKeepAliveConfig(net.KeepAliveConfig{Enable: true, Idle: minKeepAliveIdle, Count: maxProbeCount}) == nil {
		scheduleKeepAliveReset(conn, resetDelay)
	}
}

func scheduleKeepAliveReset(conn *net.TCPConn, delay time.Duration) {
	time.AfterFunc(delay, func() {
		if GetTCPState(conn).UnansweredCount > 0 {
			scheduleKeepAliveReset(conn, keepAliveCheckInterval)
		} else {
			_ = conn.SetKeepAliveConfig(natKeepAlive)
		}
	})
}
