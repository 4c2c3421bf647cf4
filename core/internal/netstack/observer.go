package netstack

import (
	"context"
	"net/netip"
	"sync"
	"sync/atomic"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/seqnum"

	"homeport/core/internal/panics"
)

// The probes of a half-closed socket never leave the device. Their interval doubles.
const (
	minProbeInterval = 5 * time.Millisecond
	maxProbeInterval = 30 * time.Second
)

type connectionID struct {
	source, destination netip.AddrPort
}

// observer reads from the segments of one connection what gVisor does not report:
// the app's keepalives, and whether its FIN is a half-close or a close.
type observer struct {
	link *linkEndpoint
	id   connectionID
	// ctx ends with the connection.
	ctx              context.Context
	stop             context.CancelFunc
	keepAliveHandler atomic.Pointer[func()]
	hasFIN           atomic.Bool

	mutex sync.Mutex
	// sendNext and receiveNext are SND.NXT and RCV.NXT of the app's socket.
	sendNext    seqnum.Value
	receiveNext uint32
	hasSegment  bool
}

func startObserver(link *linkEndpoint, id connectionID) *observer {
	started := &observer{link: link, id: id}
	started.ctx, started.stop = context.WithCancel(context.Background())
	link.observers.add(started)
	context.AfterFunc(started.ctx, func() { link.observers.remove(started) })
	return started
}

func (o *observer) observeSegment(segment header.TCP) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	start, isFIN := seqnum.Value(segment.SequenceNumber()), segment.Flags().Contains(header.TCPFlagFin)
	end := start.Add(seqnum.Size(len(segment.Payload())))
	if isFIN {
		end++
	}
	if !o.hasSegment || o.sendNext.LessThan(end) {
		o.sendNext, o.hasSegment = end, true
	}
	o.receiveNext = segment.AckNumber()

	// A keepalive is an empty segment at SND.NXT - 1 (RFC 1122, section 4.2.3.6).
	if handle := o.keepAliveHandler.Load(); handle != nil && start == end && start+1 == o.sendNext {
		go panics.Run(*handle)
	}
	if isFIN && !o.hasFIN.Swap(true) {
		go panics.Run(o.probeSocket)
	}
}

// probeSocket sends SYN segments within the app's window. A socket that is still
// open ignores them (RFC 5961, section 4). Linux answers for a closed one with a
// reset, which ends the connection in gVisor.
func (o *observer) probeSocket() {
	for interval := minProbeInterval; ; interval = min(2*interval, maxProbeInterval) {
		select {
		case <-o.ctx.Done():
			return
		case <-time.After(interval):
		}
		o.mutex.Lock()
		probe := header.TCPFields{SeqNum: o.receiveNext, AckNum: uint32(o.sendNext), Flags: header.TCPFlagSyn | header.TCPFlagAck}
		o.mutex.Unlock()
		_ = o.link.writePacket(encodeTCPPacket(o.id.destination, o.id.source, probe))
	}
}

// observerTable holds the observers of the accepted connections.
type observerTable struct {
	mutex     sync.RWMutex
	observers map[connectionID]*observer
}

func (table *observerTable) add(added *observer) {
	table.mutex.Lock()
	defer table.mutex.Unlock()
	if table.observers == nil {
		table.observers = map[connectionID]*observer{}
	}
	table.observers[added.id] = added
}

// remove keeps the observer of a newer connection with the same ports.
func (table *observerTable) remove(removed *observer) {
	table.mutex.Lock()
	defer table.mutex.Unlock()
	if table.observers[removed.id] == removed {
		delete(table.observers, removed.id)
	}
}

// observeSegment ignores a malformed segment, a SYN and a reset.
func (table *observerTable) observeSegment(packet []byte, segment header.TCP) {
	if len(segment) < header.TCPMinimumSize || len(segment) < int(segment.DataOffset()) || segment.Flags().Intersects(header.TCPFlagSyn|header.TCPFlagRst) {
		return
	}
	source, destination := getAddresses(packet)
	id := connectionID{netip.AddrPortFrom(source, segment.SourcePort()), netip.AddrPortFrom(destination, segment.DestinationPort())}
	table.mutex.RLock()
	target := table.observers[id]
	table.mutex.RUnlock()
	if target != nil {
		target.observeSegment(segment)
	}
}
