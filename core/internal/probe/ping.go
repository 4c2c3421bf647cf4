package probe

import (
	"cmp"
	"context"
	"net/netip"
	"slices"
	"sync"
	"time"

	"homeport/core/internal/probe/icmp"
	"homeport/core/internal/statistics"
)

const (
	maxPingCount = 100
	pingInterval = time.Second
	// discardPort only completes the address of a route lookup. Nothing is sent to it.
	discardPort = 9
)

type pingRequest struct {
	Host  string `json:"host"`
	Count int    `json:"count"`
	// Route defaults to routeDirect.
	Route string `json:"route,omitempty"`
}

type pingReply struct {
	Sequence int            `json:"sequence"`
	Address  netip.Addr     `json:"address"`
	RTTMs    *float64       `json:"rttMs"`
	TTL      *int           `json:"ttl"`
	Error    icmp.ErrorCode `json:"error,omitempty"`
}

// pingSample summarises the requests that have ended, and no pending one.
type pingSample struct {
	pingReply
	Summary statistics.Summary `json:"summary"`
	// IsOutsideTunnel means that the request asked for the tunnel, which does not cover its host.
	IsOutsideTunnel bool `json:"isOutsideTunnel,omitempty"`
}

type pingResult struct {
	Address netip.Addr         `json:"address"`
	Replies []pingReply        `json:"replies"`
	Summary statistics.Summary `json:"summary"`
}

func runPing(ctx context.Context, run *run, request pingRequest) (pingResult, error) {
	if request.Count < 1 || request.Count > maxPingCount {
		return pingResult{}, errInvalidRequest
	}
	return run.sendEchoSeries(ctx, request, pingInterval, func(sample pingSample) { run.emitSample(ctx, sample) })
}

// sendEchoSeries sends one request per interval, whether or not replies are pending.
func (run *run) sendEchoSeries(ctx context.Context, request pingRequest, interval time.Duration, onSample func(pingSample)) (pingResult, error) {
	target, err := run.openEchoTarget(ctx, request.Host, request.Route)
	if err != nil {
		return pingResult{}, err
	}
	defer target.close()
	result := pingResult{Address: target.address}
	var mutex sync.Mutex
	var echoes sync.WaitGroup
	ticks := time.Tick(interval)
	for sequence := 1; sequence <= request.Count; sequence++ {
		if sequence > 1 && !waitForTick(ctx, ticks) {
			break
		}
		run.startTask(&echoes, func() {
			reply := newPingReply(sequence, target.address, target.sendEcho(ctx))
			mutex.Lock()
			defer mutex.Unlock()
			result.addReply(reply)
			onSample(pingSample{reply, result.Summary, request.Route == routeTunnel && target.route == routeDirect})
		})
	}
	echoes.Wait()
	return result, nil
}

func newPingReply(sequence int, destination netip.Addr, reply icmp.Reply) pingReply {
	result := pingReply{Sequence: sequence, Address: cmp.Or(reply.Source, destination), TTL: reply.TTL, Error: reply.Error}
	if reply.Error == "" {
		result.RTTMs = new(statistics.ToMilliseconds(reply.RTT))
	}
	return result
}

func (result *pingResult) addReply(reply pingReply) {
	result.Replies = append(result.Replies, reply)
	slices.SortFunc(result.Replies, func(left, right pingReply) int { return left.Sequence - right.Sequence })
	samples := make([]float64, len(result.Replies))
	for index, reply := range result.Replies {
		samples[index] = statistics.ToSample(reply.RTTMs)
	}
	result.Summary = statistics.Summarize(samples)
}

// openICMPSocket resolves host outside any tunnel and prefers an
// address to which the device has a route.
func (run *run) openICMPSocket(ctx context.Context, host string) (*icmp.Socket, netip.Addr, error) {
	ctx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	_, resolveHost := run.getDeviceDNS()
	addresses, err := resolveHost(ctx, host)
	if err != nil {
		return nil, netip.Addr{}, err
	}
	routableIndex := slices.IndexFunc(addresses, func(address netip.Addr) bool {
		socket, err := run.network.DialUDP(ctx, netip.AddrPortFrom(address, discardPort))
		return err == nil && socket.Close() == nil
	})
	address := addresses[max(routableIndex, 0)]
	socket, err := icmp.Open(run.network, address)
	if err != nil {
		return nil, address, errInternal
	}
	return socket, address, nil
}
