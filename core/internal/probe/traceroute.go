package probe

import (
	"context"
	"net/netip"
	"slices"
	"sync"
	"time"

	wire "github.com/miekg/dns"
	"golang.org/x/sync/semaphore"

	"homeport/core/internal/dns"
	"homeport/core/internal/probe/icmp"
	"homeport/core/internal/statistics"
)

const (
	maxHopLimit     = 64
	requestsPerHop  = 3
	maxHopsInFlight = 10
	hopSendInterval = 50 * time.Millisecond
	// hostnameTimeout is how long a complete path waits for pending reverse lookups.
	hostnameTimeout = time.Second
)

type tracerouteRequest struct {
	Host    string `json:"host"`
	MaxHops int    `json:"maxHops"`
}

type tracerouteHop struct {
	Hop       int            `json:"hop"`
	Addresses []netip.Addr   `json:"addresses"`
	Hostname  string         `json:"hostname,omitempty"`
	RTTMs     *float64       `json:"rttMs"`
	Error     icmp.ErrorCode `json:"error,omitempty"`
}

type tracerouteResult struct {
	Address   netip.Addr      `json:"address"`
	Hops      []tracerouteHop `json:"hops"`
	IsReached bool            `json:"isReached"`
}

// tracer holds one traceroute. Its result shrinks to the hop that ends the path.
type tracer struct {
	run             *run
	socket          *icmp.Socket
	requestsByHop   [maxHopLimit]sync.WaitGroup
	hostnameLookups sync.WaitGroup

	mutex        sync.Mutex
	result       tracerouteResult
	samplesByHop [maxHopLimit][]float64
}

func runTraceroute(ctx context.Context, run *run, request tracerouteRequest) (tracerouteResult, error) {
	if request.MaxHops < 1 || request.MaxHops > maxHopLimit {
		return tracerouteResult{}, errInvalidRequest
	}
	socket, address, err := run.openICMPSocket(ctx, request.Host)
	if err != nil {
		return tracerouteResult{}, err
	}
	defer socket.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	tracer := newTracer(run, socket, address, request.MaxHops)
	tracer.sendRequests(ctx)
	for index := 0; index < tracer.getHopCount(); index++ {
		tracer.requestsByHop[index].Wait()
	}
	defer time.AfterFunc(hostnameTimeout, cancel).Stop()
	tracer.hostnameLookups.Wait()
	return tracer.result, nil
}

func newTracer(run *run, socket *icmp.Socket, address netip.Addr, maxHops int) *tracer {
	hops := make([]tracerouteHop, maxHops)
	for index := range hops {
		hops[index] = tracerouteHop{Hop: index + 1, Addresses: []netip.Addr{}}
	}
	return &tracer{run: run, socket: socket, result: tracerouteResult{Address: address, Hops: hops}}
}

func (tracer *tracer) sendRequests(ctx context.Context) {
	slots := semaphore.NewWeighted(maxHopsInFlight)
	for index := 0; index < tracer.getHopCount() && slots.Acquire(ctx, 1) == nil; index++ {
		requests := &tracer.requestsByHop[index]
		for range requestsPerHop {
			tracer.run.startTask(requests, func() { tracer.addReply(ctx, index, tracer.socket.SendEcho(ctx, index+1)) })
			if !waitForTick(ctx, time.After(hopSendInterval)) {
				return
			}
		}
		go func() {
			requests.Wait()
			slots.Release(1)
		}()
	}
}

func (tracer *tracer) getHopCount() int {
	tracer.mutex.Lock()
	defer tracer.mutex.Unlock()
	return len(tracer.result.Hops)
}

func (tracer *tracer) addReply(ctx context.Context, index int, reply icmp.Reply) {
	tracer.mutex.Lock()
	defer tracer.mutex.Unlock()
	if index >= len(tracer.result.Hops) {
		return
	}
	hop := &tracer.result.Hops[index]
	if reply.Source.IsValid() {
		tracer.samplesByHop[index] = append(tracer.samplesByHop[index], statistics.ToMilliseconds(reply.RTT))
		hop.RTTMs = statistics.GetMedian(tracer.samplesByHop[index])
		if len(hop.Addresses) == 0 {
			tracer.run.startTask(&tracer.hostnameLookups, func() { tracer.addHostname(ctx, index, reply.Source) })
		}
		if !slices.Contains(hop.Addresses, reply.Source) {
			hop.Addresses = append(hop.Addresses, reply.Source)
		}
	}
	if reply.Error != icmp.ErrorTimeout && reply.Error != icmp.ErrorTTLExceeded {
		hop.Error = reply.Error
		tracer.result.Hops = tracer.result.Hops[:index+1]
		tracer.result.IsReached = reply.Error == ""
	}
	tracer.run.emitSample(ctx, *hop)
}

func (tracer *tracer) addHostname(ctx context.Context, index int, address netip.Addr) {
	exchangeDNS, _ := tracer.run.getDeviceDNS()
	hostname := lookUpHostname(ctx, exchangeDNS, address)
	tracer.mutex.Lock()
	defer tracer.mutex.Unlock()
	if hostname != "" && index < len(tracer.result.Hops) {
		tracer.result.Hops[index].Hostname = hostname
		tracer.run.emitSample(ctx, tracer.result.Hops[index])
	}
}

// lookUpHostname returns an empty string when address has no PTR record.
func lookUpHostname(ctx context.Context, exchange dns.ExchangeFunc, address netip.Addr) string {
	// ReverseAddr fails only for text that is not an address.
	name, _ := wire.ReverseAddr(address.String())
	response, err := dns.Lookup(ctx, exchange, name, wire.TypePTR)
	if err != nil {
		return ""
	}
	for _, record := range response.Answer {
		if pointer, isPointer := record.(*wire.PTR); isPointer {
			return normalizeName(pointer.Ptr)
		}
	}
	return ""
}
