package wireguard

import (
	"bytes"
	"io"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/faketime"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/waiter"

	"homeport/core/internal/outbound/serverconn"
)

const simulationStep = 250 * time.Microsecond

type linkConditions struct {
	rateMbps        float64
	rtt, queueDelay time.Duration
	// lossInterval, if not 0, loses one of that many packets.
	lossInterval int
}

type delayedPacket struct {
	data        []byte
	arrivalTime time.Time
}

// simulatedPath is one direction of a bottleneck with a drop-tail queue.
type simulatedPath struct {
	linkConditions
	source, destination *link
	isDown              bool
	packetCount         int
	departureTime       time.Time
	packets             []delayedPacket
}

func (path *simulatedPath) forwardPackets(now time.Time) {
	if path.departureTime.Before(now) {
		path.departureTime = now
	}
	for packet := path.source.endpoint.Read(); packet != nil; packet = path.source.endpoint.Read() {
		path.packetCount++
		isLost := path.isDown || (path.lossInterval > 0 && path.packetCount%path.lossInterval == 0)
		if !isLost && path.departureTime.Sub(now) <= path.queueDelay {
			path.departureTime = path.departureTime.Add(time.Duration(float64(8*packet.Size()) / path.rateMbps * float64(time.Microsecond)))
			path.packets = append(path.packets, delayedPacket{bytes.Join(packet.AsSlices(), nil), path.departureTime.Add(path.rtt / 2)})
		}
		packet.DecRef()
	}
	for ; len(path.packets) > 0 && !path.packets[0].arrivalTime.After(now); path.packets = path.packets[1:] {
		_, _ = path.destination.Write([][]byte{path.packets[0].data}, 0)
		// Pause returns when the stack has processed the packet.
		path.destination.stack.Pause()
		path.destination.stack.Resume()
	}
}

// simulation is one TCP connection between two links, on a manual clock.
type simulation struct {
	clock                      *faketime.ManualClock
	uplink, downlink           *simulatedPath
	sender, listener, receiver tcpip.Endpoint
	writableEvents             chan struct{}
}

func newSimulation(t *testing.T, conditions linkConditions) *simulation {
	clock, destination := faketime.NewManualClock(), netip.MustParseAddrPort("192.0.2.1:80")
	openEndpoint := func(address netip.Addr, queue *waiter.Queue) (*link, tcpip.Endpoint) {
		link, err := newLink(deviceConfig{mtu: defaultMTU, addresses: []netip.Addr{address}}, clock, func() {}, serverconn.NewInteractionClock())
		require.NoError(t, err)
		t.Cleanup(func() { link.Close() })
		endpoint, stackErr := link.newEndpoint(tcp.ProtocolNumber, ipv4.ProtocolNumber, queue)
		require.Nil(t, stackErr)
		return link, endpoint
	}
	var senderQueue waiter.Queue
	entry, writableEvents := waiter.NewChannelEntry(waiter.WritableEvents)
	senderQueue.EventRegister(&entry)
	client, sender := openEndpoint(netip.MustParseAddr("10.8.0.2"), &senderQueue)
	server, listener := openEndpoint(destination.Addr(), new(waiter.Queue))
	require.Nil(t, listener.Bind(toFullAddress(destination)))
	require.Nil(t, listener.Listen(2))
	require.IsType(t, &tcpip.ErrConnectStarted{}, sender.Connect(toFullAddress(destination)))
	return &simulation{
		clock: clock, sender: sender, listener: listener, writableEvents: writableEvents,
		uplink:   &simulatedPath{linkConditions: conditions, source: client, destination: server},
		downlink: &simulatedPath{linkConditions: conditions, source: server, destination: client},
	}
}

// advanceTime calls beforeStep at each step, and returns the size of the delivered data.
func (simulation *simulation) advanceTime(duration time.Duration, beforeStep func()) (byteCount int) {
	for range duration / simulationStep {
		beforeStep()
		simulation.clock.Advance(simulationStep)
		simulation.uplink.forwardPackets(simulation.clock.Now())
		simulation.downlink.forwardPackets(simulation.clock.Now())
		if simulation.receiver == nil {
			simulation.receiver, _, _ = simulation.listener.Accept(nil)
		} else if result, err := simulation.receiver.Read(io.Discard, tcpip.ReadOptions{}); err == nil {
			byteCount += result.Count
		}
	}
	return byteCount
}

// measureUpload writes as a blocking writer does, and returns the used share of the link's rate.
func (simulation *simulation) measureUpload(duration time.Duration) float64 {
	payload := make([]byte, serverconn.MaxPayloadSize)
	byteCount := simulation.advanceTime(duration, func() {
		select {
		case <-simulation.writableEvents:
			for err := tcpip.Error(nil); err == nil; {
				_, err = simulation.sender.Write(bytes.NewReader(payload), tcpip.WriteOptions{})
			}
		default:
		}
	})
	return float64(8*byteCount) / float64(duration.Microseconds()) / simulation.uplink.rateMbps
}

// dropUpload continues the upload for duration, and loses each of its packets.
func (simulation *simulation) dropUpload(duration time.Duration) {
	simulation.uplink.isDown = true
	simulation.measureUpload(duration)
	simulation.uplink.isDown = false
}
