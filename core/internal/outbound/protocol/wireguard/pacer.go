package wireguard

import (
	"cmp"
	"sync"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

const (
	// The gains are in congestion windows per round trip. After slow start, the window
	// of a recovery still exceeds the path, and a lost retransmission costs a timeout.
	slowStartGain = 1.5
	avoidanceGain = 1.1
	recoveryGain  = 0.7

	initialPacketsPerSecond = 200
	timersPerRoundTrip      = 32
	minTimerDelay           = time.Millisecond

	// A burst covers several timer delays, since a timer can be late. Its size is in packets.
	timersPerBurst = 4
	minBurstSize   = 16
	maxBurstSize   = 128
)

// pacer is a token bucket that spreads the packets of one TCP connection over its
// round trip. The stack sends up to a whole window at once, which overflows the
// queue of a link that is not yet full.
type pacer struct {
	endpoint tcpip.Endpoint
	output   stack.LinkWriter
	clock    tcpip.Clock
	// maxWindowSize is the packet count of a full send buffer. The congestion window grows beyond it.
	maxWindowSize uint32

	mutex sync.Mutex
	// queue is never reordered, because a receiver drops a segment with an old timestamp.
	queue                       []*stack.PacketBuffer
	packetsPerSecond, burstSize float64
	tokenCount                  float64
	refillTime                  tcpip.MonotonicTime
	// minRTT excludes the time in queue, which would lower the rate further.
	minRTT     time.Duration
	isTimerSet bool

	lastDataTime, adjustmentTime tcpip.MonotonicTime
}

func newPacer(endpoint tcpip.Endpoint, output stack.LinkEndpoint, clock tcpip.Clock) *pacer {
	return &pacer{
		endpoint: endpoint, output: output, clock: clock, maxWindowSize: maxSendBufferSize / output.MTU(),
		packetsPerSecond: initialPacketsPerSecond, burstSize: minBurstSize, tokenCount: minBurstSize,
		lastDataTime: clock.NowMonotonic(), adjustmentTime: clock.NowMonotonic(),
	}
}

// KUID and KGID make pacer a tcpip.PacketOwner, which the stack attaches to each packet.
func (*pacer) KUID() uint32 { return 0 }
func (*pacer) KGID() uint32 { return 0 }

// enqueuePacket runs under the lock of the endpoint, so only timers may call that.
func (pacer *pacer) enqueuePacket(packet *stack.PacketBuffer) {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	if packet.Data().Size() > 0 {
		now := pacer.clock.NowMonotonic()
		if pause := now.Sub(pacer.lastDataTime); now.Sub(pacer.adjustmentTime) > minRetransmissionTimeout {
			pacer.adjustmentTime = now
			pacer.clock.AfterFunc(0, func() { adjustCongestionControl(pacer.endpoint, pause) })
		}
		pacer.lastDataTime = now
	}
	pacer.queue = append(pacer.queue, packet.IncRef())
	pacer.sendPackets()
}

// sendPackets requires the mutex. A packet without data takes no token.
func (pacer *pacer) sendPackets() {
	now := pacer.clock.NowMonotonic()
	pacer.tokenCount = min(pacer.tokenCount+now.Sub(pacer.refillTime).Seconds()*pacer.packetsPerSecond, pacer.burstSize)
	pacer.refillTime = now
	var packets stack.PacketBufferList
	for _, packet := range pacer.queue {
		if packet.Data().Size() > 0 {
			if pacer.tokenCount < 1 {
				break
			}
			pacer.tokenCount--
		}
		packets.PushBack(packet)
	}
	pacer.queue = pacer.queue[packets.Len():]
	// A full or closed link loses the packets.
	_, _ = pacer.output.WritePackets(packets)
	packets.DecRef()
	if len(pacer.queue) > 0 && !pacer.isTimerSet {
		pacer.isTimerSet = true
		pacer.clock.AfterFunc(pacer.getTimerDelay(), pacer.handleTimer)
	}
}

func (pacer *pacer) getTimerDelay() time.Duration {
	return max(pacer.minRTT/timersPerRoundTrip, minTimerDelay)
}

func (pacer *pacer) handleTimer() {
	info := getTCPInfo(pacer.endpoint)
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	pacer.minRTT = min(cmp.Or(pacer.minRTT, info.RTT), info.RTT)
	// The queue must also drain after a timeout, which leaves a window of one packet.
	windowSize := float64(max(int(min(info.SndCwnd, pacer.maxWindowSize)), len(pacer.queue)))
	windowRate := windowSize / max(pacer.minRTT, minTimerDelay).Seconds()
	pacer.packetsPerSecond = getPacingGain(info) * windowRate
	pacer.burstSize = min(max(windowRate*timersPerBurst*pacer.getTimerDelay().Seconds(), minBurstSize), maxBurstSize)
	pacer.isTimerSet = false
	pacer.sendPackets()
}

func getPacingGain(info tcpip.TCPInfoOption) float64 {
	switch {
	case info.CcState == tcpip.SACKRecovery:
		return recoveryGain
	case info.SndCwnd < info.SndSsthresh/2:
		return slowStartGain
	}
	return avoidanceGain
}
