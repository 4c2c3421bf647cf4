//go:build linux

package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"sync"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/testfilter"
)

const (
	linkMTU = 1500
	// queueLength holds 1 Gbit/s for more than a second.
	queueLength = 1 << 17
)

type queuedPacket struct {
	data    [linkMTU]byte
	length  int
	dueTime time.Time
}

var packetPool = sync.Pool{New: func() any { return new(queuedPacket) }}

// runRelay joins the TUN devices delay0 and delay1 with delay and random loss. It
// takes the place of netem, which not every kernel has. A filter inspects the
// packets from delay0.
func runRelay(arguments []string) error {
	flags := flag.NewFlagSet("relay", flag.ExitOnError)
	delay := flags.Duration("delay", 0, "delay in each direction")
	lossPct := flags.Float64("loss", 0, "percentage of packets dropped in each direction")
	rulesJSON := flags.String("filter", "", "testfilter.Rules as JSON")
	logPath := flags.String("filter-log", os.DevNull, "file that receives one JSON line per ClientHello")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	filter, err := newFilter(*rulesJSON, *logPath)
	if err != nil {
		return err
	}
	first, firstErr := openTunDevice("delay0")
	second, secondErr := openTunDevice("delay1")
	if err := errors.Join(firstErr, secondErr); err != nil {
		return err
	}
	failures := make(chan error)
	filters := map[int]*testfilter.Filter{first: filter}
	for source, destination := range map[int]int{first: second, second: first} {
		queue := make(chan *queuedPacket, queueLength)
		go func() { failures <- enqueuePackets(source, queue, filters[source], *delay, *lossPct) }()
		go deliverPackets(queue, destination)
	}
	fmt.Println("ready")
	return <-failures
}

// newFilter returns nil for an empty rulesJSON.
func newFilter(rulesJSON, logPath string) (*testfilter.Filter, error) {
	if rulesJSON == "" {
		return nil, nil
	}
	var rules testfilter.Rules
	if err := json.Unmarshal([]byte(rulesJSON), &rules); err != nil {
		return nil, fmt.Errorf("parse -filter: %w", err)
	}
	logFile, err := os.Create(logPath)
	if err != nil {
		return nil, err
	}
	return testfilter.New(rules, func(handshake testfilter.Handshake) { _ = json.NewEncoder(logFile).Encode(handshake) }), nil
}

func openTunDevice(name string) (int, error) {
	deviceRequest, err := unix.NewIfreq(name)
	if err != nil {
		return 0, err
	}
	deviceRequest.SetUint16(unix.IFF_TUN | unix.IFF_NO_PI)
	device, err := unix.Open("/dev/net/tun", unix.O_RDWR, 0)
	if err != nil {
		return 0, fmt.Errorf("open /dev/net/tun: %w", err)
	}
	return device, unix.IoctlIfreq(device, unix.TUNSETIFF, deviceRequest)
}

func enqueuePackets(device int, queue chan<- *queuedPacket, filter *testfilter.Filter, delay time.Duration, lossPct float64) error {
	packet := new(queuedPacket)
	for {
		length, err := unix.Read(device, packet.data[:])
		if err != nil {
			return fmt.Errorf("read from the TUN device: %w", err)
		}
		if rand.Float64()*100 < lossPct {
			continue
		}
		if filter != nil {
			isForwarded, reply := filter.InspectPacket(packet.data[:length])
			if reply != nil {
				_, _ = unix.Write(device, reply)
			}
			if !isForwarded {
				continue
			}
		}
		packet.length, packet.dueTime = length, time.Now().Add(delay)
		queue <- packet
		packet = packetPool.Get().(*queuedPacket)
	}
}

func deliverPackets(queue <-chan *queuedPacket, device int) {
	for packet := range queue {
		// time.Sleep has a resolution of 1 ms in an idle process.
		for wait := time.Until(packet.dueTime); wait > 0; wait = time.Until(packet.dueTime) {
			_ = unix.Nanosleep(new(unix.NsecToTimespec(wait.Nanoseconds())), nil)
		}
		// The write fails while the device is down, which drops the packet.
		_, _ = unix.Write(device, packet.data[:packet.length])
		packetPool.Put(packet)
	}
}
