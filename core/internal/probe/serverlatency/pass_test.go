package serverlatency

import (
	"context"
	"errors"
	"net/netip"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
	"homeport/core/internal/strategy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const (
	linkRTT             = 150 * time.Millisecond
	retransmissionDelay = 200 * time.Millisecond
)

var (
	workingServer = contract.Server{ID: "working"}
	silentServer  = contract.Server{ID: "silent"}
	sshServer     = contract.Server{Protocol: "ssh", User: "subscriber"}
)

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	m.Run()
}

// simulatedLink has one queue, and runs on a fake clock.
type simulatedLink struct {
	// handshakeDuration is how long one handshake occupies the link.
	handshakeDuration time.Duration
	// queueLimit, if set, bounds the delay of small packets. Handshakes still wait
	// for the link, as they do through retransmissions.
	queueLimit time.Duration
	// Above this many handshakes at once, servers reset further ones. 0 is no limit.
	maxHandshakeCount int64
	// Nothing that is sent from outageStart to outageEnd is answered.
	outageStart, outageEnd time.Duration

	startTime      time.Time
	mutex          sync.Mutex
	queueEndTime   time.Time
	openCount      atomic.Int64
	closeCount     atomic.Int64
	handshakeCount atomic.Int64
	// loginCount counts the open proxies that have sent their credential.
	loginCount, maxLoginCount int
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
	if link.queueLimit > 0 && transferDuration == 0 {
		queueDelay = min(queueDelay, link.queueLimit)
	}
	if link.maxHandshakeCount > 0 && link.handshakeCount.Load() > link.maxHandshakeCount {
		queueDelay += retransmissionDelay
	}
	waitForDuration(ctx, linkRTT+queueDelay)
	return ctx.Err()
}

type simulatedProxy struct {
	link     *simulatedLink
	server   contract.Server
	lifetime context.Context
	cancel   context.CancelFunc

	loginGate  outbound.LoginGate
	isLoggedIn bool
}

func (proxy *simulatedProxy) SetLoginGate(gate outbound.LoginGate) {
	proxy.loginGate = gate
}

func (link *simulatedLink) addLogins(count int) {
	link.mutex.Lock()
	defer link.mutex.Unlock()
	link.loginCount += count
	link.maxLoginCount = max(link.maxLoginCount, link.loginCount)
}

func (proxy *simulatedProxy) Connect(ctx context.Context) error {
	if proxy.server.ID == silentServer.ID {
		<-ctx.Done()
		return ctx.Err()
	}
	if proxy.loginGate != nil {
		if err := proxy.loginGate(); err != nil {
			return err
		}
	}
	proxy.isLoggedIn = true
	proxy.link.addLogins(1)
	defer proxy.link.handshakeCount.Add(-1)
	if limit := proxy.link.maxHandshakeCount; proxy.link.handshakeCount.Add(1) > limit && limit > 0 {
		waitForDuration(ctx, time.Second)
		return &contract.Failure{Code: contract.FailureHandshakeReset, Stage: contract.StageTLS}
	}
	return proxy.link.completeRoundTrip(ctx, proxy.link.handshakeDuration)
}

func (proxy *simulatedProxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	if strings.HasSuffix(address, ":53") {
		return dnstest.OpenResolverPipe(proxy.answerQuery), nil
	}
	if err := proxy.link.completeRoundTrip(ctx, 0); err != nil {
		return nil, err
	}
	return dnstest.OpenTLSPipe(), nil
}

func (proxy *simulatedProxy) answerQuery(query dnstest.Query) *wire.Msg {
	if proxy.link.completeRoundTrip(proxy.lifetime, 0) != nil {
		return nil
	}
	return dnstest.AnswerAddress(query)
}

func (*simulatedProxy) ListenUDP(context.Context, netip.AddrPort) (outbound.PacketConn, error) {
	return nil, outbound.ErrUDPRefused
}

func (proxy *simulatedProxy) GetRoundTripTime() time.Duration {
	if proxy.server.ID == silentServer.ID {
		return 0
	}
	return linkRTT
}

func (*simulatedProxy) ClassifyFailure(cause error) *contract.Failure {
	if failure, isFailure := errors.AsType[*contract.Failure](cause); isFailure {
		return failure
	}
	return &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StageLogin}
}

func (proxy *simulatedProxy) Close() error {
	proxy.cancel()
	if proxy.isLoggedIn {
		proxy.link.addLogins(-1)
	}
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
	platform := &testplatform.Platform{}
	options := Options{
		Searcher:   strategy.NewSearcher(underlay.New(platform), platform),
		Resolvers:  []contract.Resolver{{Addresses: []string{"192.0.2.53"}}},
		ProbeHosts: []contract.ProbeHost{{Hostname: dnstest.CertificateName}},
		OpenServer: func(candidate strategy.Candidate) (Proxy, error) {
			link.openCount.Add(1)
			lifetime, cancel := context.WithCancel(context.Background())
			return &simulatedProxy{link: link, server: candidate.Server, lifetime: lifetime, cancel: cancel}, nil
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

func listSSHServersWithOwnAccounts(count int) (servers []contract.Server) {
	for index := range count {
		servers = append(servers, contract.Server{Protocol: "ssh", User: strconv.Itoa(index)})
	}
	return servers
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

func TestASlowLinkWithAShortQueueIsNotOverloaded(t *testing.T) {
	link := &simulatedLink{handshakeDuration: 50 * time.Millisecond, queueLimit: 50 * time.Millisecond}

	outcome := link.runPass(t, repeatServers(300, workingServer))

	assert.Len(t, outcome.latenciesMs, 300)
	assert.Less(t, outcome.duration, 300*link.handshakeDuration+5*time.Second)
}

func TestHandshakesThatAnOverloadResetAreRetriedSlowly(t *testing.T) {
	outcome := (&simulatedLink{maxHandshakeCount: 16}).runPass(t, repeatServers(150, workingServer))

	assert.Zero(t, outcome.failureCount)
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

	outcome := link.runPass(t, listSSHServersWithOwnAccounts(100))

	assert.Positive(t, outcome.failureCount)
}

func TestSSHAccountHasAtMostTwoLogins(t *testing.T) {
	link := new(simulatedLink)

	link.runPass(t, repeatServers(50, sshServer))

	assert.Equal(t, 2, link.maxLoginCount)
}

func TestWaitForAnSSHLoginFailsNoServer(t *testing.T) {
	outcome := new(simulatedLink).runPass(t, repeatServers(50, sshServer))

	assert.Equal(t, slices.Repeat([]float64{150}, 50), outcome.latenciesMs)
}

func TestSeparateSSHAccountsDoNotWaitForEachOther(t *testing.T) {
	outcome := new(simulatedLink).runPass(t, listSSHServersWithOwnAccounts(50))

	assert.Less(t, outcome.duration, 5*time.Second)
}

func TestALostNetworkEndsThePassWithoutFailingServers(t *testing.T) {
	outcome := (&simulatedLink{outageStart: 3 * time.Second, outageEnd: time.Hour}).runPass(t, repeatServers(200, workingServer))

	assert.ErrorIs(t, outcome.err, ErrNetworkLost)
	assert.Equal(t, 150.0, slices.Max(outcome.latenciesMs))
	assert.Zero(t, outcome.failureCount)
}
