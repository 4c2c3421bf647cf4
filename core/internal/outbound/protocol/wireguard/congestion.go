package wireguard

import (
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
)

const (
	// cubic is the initial algorithm, because it leaves slow start when a queue forms.
	cubic = tcpip.CongestionControlOption("cubic")
	reno  = tcpip.CongestionControlOption("reno")
	// minCubicWindowSize is in packets.
	minCubicWindowSize = 32
	// lossRecovery turns RACK off. After a timeout, the stack's RACK can repair only
	// a few packets per further timeout.
	lossRecovery = tcpip.TCPRecovery(0)
	// minRetransmissionTimeout lets a fast retransmission be acknowledged first. The
	// stack adds no margin to a steady round-trip time.
	minRetransmissionTimeout = 500 * time.Millisecond
)

func getTCPInfo(endpoint tcpip.Endpoint) (info tcpip.TCPInfoOption) {
	// A TCP endpoint returns no error for this option.
	_ = endpoint.GetSockOpt(&info)
	return info
}

// adjustCongestionControl corrects the stack's CUBIC. pause preceded the last packet
// with data. Setting an algorithm restarts slow start, which a fast recovery cannot survive.
func adjustCongestionControl(endpoint tcpip.Endpoint, pause time.Duration) {
	// These calls fail only for an unknown algorithm.
	var algorithm tcpip.CongestionControlOption
	_ = endpoint.GetSockOpt(&algorithm)
	switch info := getTCPInfo(endpoint); {
	case info.CcState == tcpip.Open && pause > info.RTO:
		// It would grow the window by the time spent idle.
		_ = endpoint.SetSockOpt(new(cubic))
	case info.CcState == tcpip.RTORecovery && info.SndSsthresh < tcp.InitialCwnd:
		// It would take many seconds to grow the window after an outage.
		_ = endpoint.SetSockOpt(new(cubic))
	case info.CcState == tcpip.Open && info.SndSsthresh < minCubicWindowSize && algorithm == cubic:
		// It rounds each increase down, so a small window does not grow between losses.
		_ = endpoint.SetSockOpt(new(reno))
	}
}
