package tunnel

import (
	"context"
	"errors"
	"io"
	"net/netip"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
	"homeport/core/internal/strategy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const (
	clockStep           = 50 * time.Millisecond
	freezeCheckDuration = 9 * time.Second
	// resolvableHost gives a search a second candidate, since a fake server dials no address.
	resolvableHost = "vpn.test"
)

// behavior is how a fake server treats a verification that starts now.
type behavior struct {
	failure       *contract.Failure
	delay         time.Duration
	roundTripTime time.Duration
	isFrozen      bool
	// outageEndTime delays every dial until then, as SYN retransmissions do.
	outageEndTime time.Time
	// confirmsLogin is true for protocols such as SSH.
	confirmsLogin bool
	// isAuthenticated completes a handshake at once, as QUIC does without a roundTripTime.
	isAuthenticated bool
	// hasSilentUpstream leaves every flow unanswered after the login.
	hasSilentUpstream bool
	// unreachable lists the destinations whose flows the server closes.
	unreachable []netip.Addr
}

var (
	working         = behavior{}
	silent          = behavior{delay: 24 * time.Hour}
	refusing        = behavior{failure: &contract.Failure{Code: contract.FailurePortRefused, Stage: contract.StagePort}}
	rejecting       = behavior{failure: &contract.Failure{Code: contract.FailureLoginRejected, Stage: contract.StageLogin}}
	withoutInternet = behavior{unreachable: []netip.Addr{probeIPv4Address, probeIPv6Address}}
	withoutDNS      = behavior{unreachable: []netip.Addr{resolverAddress}}
	isolated        = behavior{unreachable: []netip.Addr{probeIPv4Address, probeIPv6Address, resolverAddress}}

	wifi     = contract.Network{ID: "wifi", IsValidated: true}
	cellular = contract.Network{ID: "cellular", IsValidated: true}

	probeIPv4Address = netip.MustParseAddr("192.0.2.1")
	probeIPv6Address = netip.MustParseAddr("2001:db8::1")
	resolverAddress  = netip.MustParseAddr("198.51.100.53")
	probeHost        = contract.ProbeHost{Hostname: dnstest.CertificateName, Addresses: []netip.Addr{probeIPv4Address, probeIPv6Address}}
)

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	m.Run()
}

// fixture runs a Tunnel on a fake clock against fake servers.
type fixture struct {
	t       *testing.T
	clock   clockwork.Clock
	tunnel  *Tunnel
	profile contract.TunnelProfile

	behaviors   sync.Map
	mutex       sync.Mutex
	proxies     []*fakeProxy
	status      Status
	states      []contract.State
	verifyCount atomic.Int64
}

func runTest(t *testing.T, test func(*testing.T, *fixture)) {
	synctest.Test(t, func(t *testing.T) {
		time.Sleep(time.Until(time.Date(2030, 1, 1, 0, 0, 0, 0, time.UTC)))
		f := &fixture{
			t:     t,
			clock: clockwork.NewRealClock(),
			profile: contract.TunnelProfile{
				Server:        contract.Server{ID: "first"},
				AutoReconnect: true,
				Resolvers:     []contract.Resolver{{Addresses: []string{resolverAddress.String()}}},
				ProbeHosts:    []contract.ProbeHost{probeHost, probeHost},
			},
		}
		platform := &testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver(resolvableHost + ". 60 IN A 192.0.2.9")}
		f.tunnel = New(Config{
			Clock:              f.clock,
			Searcher:           strategy.NewSearcher(underlay.New(platform), platform),
			NewProxy:           f.newProxy,
			DetectFreeze:       f.detectFreeze,
			OnStatusChange:     f.recordStatusChanges,
			OnConnectionChange: func(*dns.Origin) {},
		}, wifi)
		defer f.runAndWait(f.tunnel.Stop)
		test(t, f)
	})
}

func (f *fixture) recordStatusChanges() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, status := range f.tunnel.TakeStatusChanges() {
		if status.State != f.status.State {
			f.states = append(f.states, status.State)
		}
		f.status = status
	}
}

// runAndWait returns once every goroutine that task woke is blocked again.
func (f *fixture) runAndWait(task func()) {
	task()
	synctest.Wait()
}

func (f *fixture) setBehavior(serverID string, next behavior) {
	f.behaviors.Store(serverID, next)
}

func (f *fixture) applyProfile() {
	f.runAndWait(func() { f.tunnel.ApplyProfile(f.profile) })
}

// rotatePassword changes the active server as a subscription refresh does.
func (f *fixture) rotatePassword() {
	f.profile.Server.Password = "rotated"
	f.runAndWait(func() { f.tunnel.RefreshProfile(f.profile) })
}

// startWith starts the tunnel and forgets the states up to its first result.
func (f *fixture) startWith(initial behavior) {
	f.setBehavior(f.profile.Server.ID, initial)
	f.applyProfile()
	f.states = nil
}

func (f *fixture) setNetwork(network contract.Network) {
	f.runAndWait(func() { f.tunnel.SetNetwork(network) })
}

func (f *fixture) advanceClock(duration time.Duration) {
	// This takes both locks, which orders the accesses of the test before those of timers.
	f.recordStatusChanges()
	time.Sleep(duration)
	synctest.Wait()
}

func (f *fixture) requireStatus(state contract.State, code contract.FailureCode) {
	f.t.Helper()
	var actualCode contract.FailureCode
	if f.status.Failure != nil {
		actualCode = f.status.Failure.Code
	}
	require.Equal(f.t, []any{state, code}, []any{f.status.State, actualCode})
}

// openFlow sends a request, and returns a function that delivers response data.
func (f *fixture) openFlow() (respond func()) {
	stream, err := f.tunnel.DialTCP(f.t.Context(), "203.0.113.1:80")
	require.NoError(f.t, err)
	return func() {
		_, err := stream.Read(make([]byte, 1))
		require.NoError(f.t, err)
		synctest.Wait()
	}
}

// openFlowsFor opens a new flow at each clock step, as an app that retries does.
func (f *fixture) openFlowsFor(duration time.Duration) {
	for range duration / clockStep {
		go func() { _, _ = f.tunnel.DialTCP(f.t.Context(), "203.0.113.1:80") }()
		f.advanceClock(clockStep)
	}
}

func (f *fixture) newProxy(server contract.Server, dialer *underlay.ServerDialer) (outbound.Proxy, error) {
	if server.Protocol == "unsupported" {
		return nil, &contract.Failure{Code: contract.FailureUnsupportedFeature}
	}
	proxy := &fakeProxy{fixture: f, server: server, createTime: f.clock.Now()}
	f.proxies = append(f.proxies, proxy)
	if proxy.getBehavior().isAuthenticated {
		dialer.RecordLogin()
	}
	return proxy, nil
}

func (f *fixture) detectFreeze(ctx context.Context, dialer outbound.Outbound, _ *dns.Path, _ func() (outbound.Outbound, error)) bool {
	if !dialer.(*fakeProxy).getBehavior().isFrozen {
		return false
	}
	select {
	case <-f.clock.After(freezeCheckDuration):
		return true
	case <-ctx.Done():
		return false
	}
}

type fakeProxy struct {
	outbound.Proxy
	fixture           *fixture
	server            contract.Server
	createTime        time.Time
	loginGate         outbound.LoginGate
	isClosed          atomic.Bool
	hasSentCredential atomic.Bool
	hasProbedSockets  atomic.Bool
	panicsOnClassify  atomic.Bool
	// fixedBehavior, if set, replaces the behavior of the server.
	fixedBehavior atomic.Pointer[behavior]
}

// getBehavior treats a server with a new password as another one.
func (proxy *fakeProxy) getBehavior() behavior {
	if fixed := proxy.fixedBehavior.Load(); fixed != nil {
		return *fixed
	}
	current, _ := proxy.fixture.behaviors.LoadOrStore(proxy.server.ID+proxy.server.Password, working)
	return current.(behavior)
}

// DialTCP applies the behavior of the server to probes, and accepts the flows of apps.
func (proxy *fakeProxy) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	destination := netip.MustParseAddrPort(address)
	if destination.Port() == 80 {
		return fakeStream{}, nil
	}
	if destination.Addr() == probeIPv4Address {
		proxy.fixture.verifyCount.Add(1)
	}
	if err := proxy.waitForServer(ctx, destination); err != nil {
		return nil, err
	}
	if destination.Port() == 53 {
		return dnstest.OpenResolverPipe(dnstest.AnswerAddress), nil
	}
	return dnstest.OpenTLSPipe(), nil
}

func (proxy *fakeProxy) waitForServer(ctx context.Context, destination netip.AddrPort) error {
	if proxy.server.Protocol == "faulty" {
		panic("outbound fault")
	}
	current := proxy.getBehavior()
	// Concurrent timers with a delay of 0 crash the race detector in a synctest bubble.
	if delay := max(current.delay, time.Until(current.outageEndTime)); delay > 0 {
		select {
		case <-time.After(delay):
		case <-ctx.Done():
			return &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StagePort}
		}
	}
	if current.failure != nil {
		return current.failure
	}
	if proxy.server.Protocol == "ssh" && proxy.loginGate != nil && proxy.loginGate() != nil {
		return &contract.Failure{Code: contract.FailureProtocolMismatch, Stage: contract.StageLogin}
	}
	proxy.hasSentCredential.Store(true)
	if current.hasSilentUpstream {
		<-ctx.Done()
		return ctx.Err()
	}
	if slices.Contains(current.unreachable, destination.Addr()) {
		return io.EOF
	}
	return nil
}

func (proxy *fakeProxy) SetLoginGate(gate outbound.LoginGate) {
	proxy.loginGate = gate
}

func (*fakeProxy) ListenUDP(context.Context, netip.AddrPort) (outbound.PacketConn, error) {
	return nil, outbound.ErrUDPRefused
}

func (proxy *fakeProxy) ClassifyFailure(cause error) *contract.Failure {
	if proxy.panicsOnClassify.Load() {
		panic("classification fault")
	}
	if failure, isFailure := errors.AsType[*contract.Failure](cause); isFailure {
		return failure
	}
	if proxy.hasSentCredential.Load() && proxy.getBehavior().confirmsLogin {
		return &contract.Failure{Code: contract.FailureServerOffline, Stage: contract.StageTraffic}
	}
	if proxy.hasSentCredential.Load() {
		return &contract.Failure{Code: contract.FailureNoResponse, Stage: contract.StageLogin}
	}
	return &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StagePort}
}

func (proxy *fakeProxy) Close() error {
	proxy.isClosed.Store(true)
	return nil
}

func (proxy *fakeProxy) GetRoundTripTime() time.Duration { return proxy.getBehavior().roundTripTime }
func (proxy *fakeProxy) CloseUnresponsiveSockets()       { proxy.hasProbedSockets.Store(true) }
func (*fakeProxy) EnablePreconnect()                     {}
func (*fakeProxy) GetBanner() string                     { return "" }

// fakeStream has response data whenever it is read.
type fakeStream struct{ outbound.Stream }

func (fakeStream) Close() error                  { return nil }
func (fakeStream) Read(data []byte) (int, error) { return len(data), nil }
