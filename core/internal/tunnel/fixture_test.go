package tunnel

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	clockStep           = 50 * time.Millisecond
	freezeCheckDuration = 9 * time.Second
)

// behavior is how a fake server treats a verification that starts now.
type behavior struct {
	failure       *contract.Failure
	delay         time.Duration
	roundTripTime time.Duration
	isFrozen      bool
}

var (
	working   = behavior{}
	silent    = behavior{delay: 24 * time.Hour}
	refusing  = behavior{failure: &contract.Failure{Code: contract.FailurePortRefused, Stage: contract.StagePort}}
	rejecting = behavior{failure: &contract.Failure{Code: contract.FailureLoginRejected, Stage: contract.StageLogin}}

	wifi     = contract.Network{ID: "wifi", IsValidated: true}
	cellular = contract.Network{ID: "cellular", IsValidated: true}
)

// fixture runs a Tunnel on a fake clock against fake servers.
type fixture struct {
	t       *testing.T
	clock   *clockwork.FakeClock
	tunnel  *Tunnel
	profile contract.TunnelProfile

	behaviors   sync.Map
	mutex       sync.Mutex
	proxies     []*fakeProxy
	states      []contract.State
	verifyCount atomic.Int64
}

func runTest(t *testing.T, test func(*testing.T, *fixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &fixture{
			t:       t,
			clock:   clockwork.NewFakeClockAt(time.Date(2030, 1, 1, 0, 0, 0, 0, time.UTC)),
			profile: contract.TunnelProfile{Server: contract.Server{ID: "first"}, AutoReconnect: true},
		}
		f.tunnel = New(Config{Clock: f.clock, Synchronize: f.synchronize, NewProxy: f.newProxy, Verify: f.verify, DetectFreeze: f.detectFreeze}, wifi)
		defer f.update(f.tunnel.Stop)
		test(t, f)
	})
}

func (f *fixture) synchronize(update func()) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	previous := f.tunnel.GetStatus().State
	update()
	if state := f.tunnel.GetStatus().State; state != previous {
		f.states = append(f.states, state)
	}
}

func (f *fixture) update(update func()) {
	f.synchronize(update)
	synctest.Wait()
}

func (f *fixture) setBehavior(serverID string, next behavior) {
	f.behaviors.Store(serverID, next)
}

func (f *fixture) applyProfile() {
	f.update(func() { f.tunnel.ApplyProfile(f.profile) })
}

// startWith starts the tunnel and forgets the states up to its first result.
func (f *fixture) startWith(initial behavior) {
	f.setBehavior(f.profile.Server.ID, initial)
	f.applyProfile()
	f.states = nil
}

func (f *fixture) setNetwork(network contract.Network) {
	f.update(func() { f.tunnel.SetNetwork(network) })
}

func (f *fixture) advanceClock(duration time.Duration) {
	for range duration / clockStep {
		synctest.Wait()
		f.clock.Advance(clockStep)
	}
	synctest.Wait()
}

func (f *fixture) requireStatus(state contract.State, code contract.FailureCode) {
	f.t.Helper()
	status := f.tunnel.GetStatus()
	var actualCode contract.FailureCode
	if status.Failure != nil {
		actualCode = status.Failure.Code
	}
	require.Equal(f.t, []any{state, code}, []any{status.State, actualCode})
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

func (f *fixture) newProxy(server contract.Server) (outbound.Proxy, error) {
	if server.Protocol == "unsupported" {
		return nil, &contract.Failure{Code: contract.FailureUnsupportedFeature}
	}
	proxy := &fakeProxy{fixture: f, server: server, createTime: f.clock.Now()}
	f.proxies = append(f.proxies, proxy)
	return proxy, nil
}

func (f *fixture) verify(ctx context.Context, dialer outbound.Dialer, _ []contract.Resolver) error {
	f.verifyCount.Add(1)
	current := dialer.(*fakeProxy).getBehavior()
	if current.failure != nil {
		return current.failure
	}
	select {
	case <-f.clock.After(current.delay):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (f *fixture) detectFreeze(ctx context.Context, dialer outbound.Dialer, _ []contract.Resolver, _ func() (outbound.Outbound, error)) bool {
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
	fixture    *fixture
	server     contract.Server
	createTime time.Time
	isClosed   atomic.Bool
}

func (proxy *fakeProxy) getBehavior() behavior {
	current, _ := proxy.fixture.behaviors.LoadOrStore(proxy.server.ID, working)
	return current.(behavior)
}

func (proxy *fakeProxy) Connect(context.Context) error {
	if proxy.server.Protocol == "faulty" {
		panic("outbound fault")
	}
	return nil
}

func (*fakeProxy) DialTCP(context.Context, string) (outbound.Stream, error) {
	return fakeStream{}, nil
}

func (*fakeProxy) ExplainFailure(cause error) *contract.Failure {
	if failure, isFailure := errors.AsType[*contract.Failure](cause); isFailure {
		return failure
	}
	return &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StagePort}
}

func (proxy *fakeProxy) Close() error {
	proxy.isClosed.Store(true)
	return nil
}

func (proxy *fakeProxy) GetRoundTripTime() time.Duration { return proxy.getBehavior().roundTripTime }
func (*fakeProxy) EnablePreconnect()                     {}
func (*fakeProxy) GetBanner() string                     { return "" }

// fakeStream has response data whenever it is read.
type fakeStream struct{ outbound.Stream }

func (fakeStream) Read(data []byte) (int, error) { return len(data), nil }
