package serverlatency

import (
	"context"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
)

const linkRTT = 150 * time.Millisecond

var (
	workingServer = contract.Server{ID: "working"}
	silentServer  = contract.Server{ID: "silent"}
)

// simulatedLink has one queue, and runs on a fake clock.
type simulatedLink struct {
	// handshakeDuration is how long one handshake occupies the link.
	handshakeDuration time.Duration
	// Nothing that is sent from outageStart to outageEnd is answered.
	outageStart, outageEnd time.Duration

	startTime    time.Time
	mutex        sync.Mutex
	queueEndTime time.Time
	openCount    atomic.Int64
	closeCount   atomic.Int64
}

func (link *simulatedLink) completeRoundTrip(ctx context.Context, transferDuration time.Duration) error {
	if elapsed := time.Since(link.startTime); link.outageStart <= elapsed && elapsed < link.outageEnd {
		<-ctx.Done()
		return ctx.Err()
	}
	link.mutex.Lock()
	queueDelay := max(0, time.Until(link.queueEndTime)) + transferDuration
	link.queueEndTime = time.Now().Add(queueDelay)
	link.mutex.Unlock()
	waitForDuration(ctx, linkRTT+queueDelay)
	return ctx.Err()
}

type simulatedProxy struct {
	link     *simulatedLink
	server   contract.Server
	lifetime context.Context
	cancel   context.CancelFunc
}

type pipeStream struct{ net.Conn }

func (pipeStream) CloseWrite() error { return nil }

func (proxy simulatedProxy) Connect(ctx context.Context) error {
	if proxy.server.ID == silentServer.ID {
		<-ctx.Done()
		return ctx.Err()
	}
	return proxy.link.completeRoundTrip(ctx, proxy.link.handshakeDuration)
}

func (proxy simulatedProxy) DialTCP(context.Context, string) (outbound.Stream, error) {
	clientEnd, serverEnd := net.Pipe()
	go func() {
		defer serverEnd.Close()
		conn := &wire.Conn{Conn: serverEnd}
		for {
			query, err := conn.ReadMsg()
			if err != nil || proxy.link.completeRoundTrip(proxy.lifetime, 0) != nil || conn.WriteMsg(query.SetReply(query)) != nil {
				return
			}
		}
	}()
	return pipeStream{clientEnd}, nil
}

func (simulatedProxy) ExplainFailure(error) *contract.Failure {
	return &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StageLogin}
}

func (proxy simulatedProxy) Close() error {
	proxy.cancel()
	proxy.link.closeCount.Add(1)
	return nil
}

type passOutcome struct {
	err          error
	duration     time.Duration
	latenciesMs  []float64
	failureCount int
}

func (link *simulatedLink) runPass(t *testing.T, servers []contract.Server) (outcome passOutcome) {
	options := Options{
		Resolvers: []contract.Resolver{{Addresses: []string{"192.0.2.53"}}},
		OpenServer: func(server contract.Server) (Proxy, error) {
			link.openCount.Add(1)
			lifetime, cancel := context.WithCancel(context.Background())
			return simulatedProxy{link, server, lifetime, cancel}, nil
		},
		ExchangeSystemDNS: func(ctx context.Context, query []byte) ([]byte, error) {
			if err := link.completeRoundTrip(ctx, 0); err != nil {
				return nil, err
			}
			return testplatform.NewResolver()(query)
		},
		OnResult: func(result Result) {
			link.mutex.Lock()
			defer link.mutex.Unlock()
			if result.Failure != nil {
				outcome.failureCount++
			} else {
				outcome.latenciesMs = append(outcome.latenciesMs, *result.LatencyMs)
			}
		},
	}
	synctest.Test(t, func(t *testing.T) {
		link.startTime = time.Now()
		outcome.err = MeasureServers(t.Context(), servers, options)
		outcome.duration = time.Since(link.startTime)
	})
	return outcome
}

func repeatServers(count int, servers ...contract.Server) []contract.Server {
	return slices.Repeat(servers, count)
}

func TestLatencyExcludesTheHandshake(t *testing.T) {
	outcome := (&simulatedLink{handshakeDuration: time.Second}).runPass(t, repeatServers(1, workingServer))

	assert.Equal(t, []float64{150}, outcome.latenciesMs)
}

func TestSilentServersDoNotSlowAFastLink(t *testing.T) {
	outcome := new(simulatedLink).runPass(t, repeatServers(250, silentServer, workingServer))

	assert.Len(t, outcome.latenciesMs, 250)
	assert.Equal(t, 250, outcome.failureCount)
	assert.Less(t, outcome.duration, 15*time.Second)
}

func TestASlowLinkIsNotOverloaded(t *testing.T) {
	outcome := (&simulatedLink{handshakeDuration: 100 * time.Millisecond}).runPass(t, repeatServers(300, workingServer))

	assert.Len(t, outcome.latenciesMs, 300)
	assert.Less(t, slices.Sorted(slices.Values(outcome.latenciesMs))[150], 300.0)
}

func TestEveryProxyIsClosed(t *testing.T) {
	link := new(simulatedLink)

	link.runPass(t, repeatServers(20, silentServer, workingServer))

	assert.Equal(t, link.openCount.Load(), link.closeCount.Load())
}

func TestServersThatTimedOutInAShortOutageAreRetried(t *testing.T) {
	outcome := (&simulatedLink{outageStart: time.Second, outageEnd: 3 * time.Second}).runPass(t, repeatServers(100, workingServer))

	assert.Len(t, outcome.latenciesMs, 100)
}

func TestAFailedSSHLoginIsNotRetried(t *testing.T) {
	link := &simulatedLink{outageStart: time.Second, outageEnd: 3 * time.Second}

	outcome := link.runPass(t, repeatServers(100, contract.Server{Protocol: "ssh"}))

	assert.Positive(t, outcome.failureCount)
}

func TestALostNetworkEndsThePassWithoutFailingServers(t *testing.T) {
	outcome := (&simulatedLink{outageStart: 3 * time.Second, outageEnd: time.Hour}).runPass(t, repeatServers(200, workingServer))

	assert.ErrorIs(t, outcome.err, ErrNetworkLost)
	assert.Equal(t, 150.0, slices.Max(outcome.latenciesMs))
	assert.Zero(t, outcome.failureCount)
}
