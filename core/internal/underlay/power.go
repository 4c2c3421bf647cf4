package underlay

import (
	"sync"
	"time"
)

// minSuspendedTime is below the shortest idle timeout of NATs and servers, which is 30 s.
const minSuspendedTime = 20 * time.Second

// IsScreenOn reports whether the user may be using the phone. While it is false,
// nothing may be opened in advance.
func (network *Network) IsScreenOn() bool {
	isScreenOn, err := network.platform.IsScreenOn()
	return isScreenOn && err == nil
}

// GetElapsedRealtime returns the time since boot. Unlike Go's timers and
// time.Since, it advances during suspend, as the timeouts of servers and NATs do.
func (network *Network) GetElapsedRealtime() time.Duration {
	elapsedMs, _ := network.platform.GetElapsedRealtimeMs()
	return time.Duration(elapsedMs) * time.Millisecond
}

// SuspendDetector measures the time that Go's timers have missed. It is safe for
// concurrent use.
type SuspendDetector struct {
	network *Network

	mutex         sync.Mutex
	startTime     time.Time
	startRealtime time.Duration
}

// NewSuspendDetector returns a SuspendDetector that measures from now.
func (network *Network) NewSuspendDetector() *SuspendDetector {
	return &SuspendDetector{network: network, startTime: time.Now(), startRealtime: network.GetElapsedRealtime()}
}

// TakeSuspendedTime returns the time spent in suspend since its last non-zero
// result. It returns 0 while that is below minSuspendedTime.
func (detector *SuspendDetector) TakeSuspendedTime() time.Duration {
	detector.mutex.Lock()
	defer detector.mutex.Unlock()
	now, realtime := time.Now(), detector.network.GetElapsedRealtime()
	suspendedTime := realtime - detector.startRealtime - now.Sub(detector.startTime)
	if suspendedTime < minSuspendedTime {
		return 0
	}
	detector.startTime, detector.startRealtime = now, realtime
	return suspendedTime
}
