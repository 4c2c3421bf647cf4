package mobile

import (
	"encoding/json"
	"errors"
	"net/netip"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
)

const installedPackage = "com.example.browser"

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	testserver.VerifyNoLeaks(m)
}

// recorder collects the messages of one Platform callback.
type recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
}

func (r *recorder[Message]) record(messageJSON string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, *new(Message))
	return json.Unmarshal([]byte(messageJSON), &r.messages[len(r.messages)-1])
}

// waitFor returns the recorded messages once the last one satisfies isExpected.
func (r *recorder[Message]) waitFor(t *testing.T, isExpected func(Message) bool) (messages []Message) {
	t.Helper()
	require.Eventually(t, func() bool {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		messages = slices.Clone(r.messages)
		return len(messages) > 0 && isExpected(messages[len(messages)-1])
	}, testapp.Timeout, testapp.PollInterval)
	return messages
}

// host plays Android for a newly initialized core.
type host struct {
	*testapp.App
	t        *testing.T
	platform testplatform.Platform
	profile  contract.Profile

	events        recorder[contract.Event]
	statuses      recorder[contract.SystemStatus]
	savedProfiles recorder[contract.Profile]
	openTunCount  atomic.Int64
	isTunFailing  atomic.Bool
	elapsedMs     atomic.Int64
}

func newHost(t *testing.T) *host {
	dnsServer := dnstest.Start(t, "test", dnstest.AnswerAddress)
	resolvers := []contract.Resolver{dnsServer.Plain}
	// The server redirects both families to loopback.
	dnsServer.ProbeHosts[0].Addresses = []netip.Addr{testapp.PublicIPv4Address, testapp.PublicIPv6Address}
	h := &host{App: testapp.New(t), t: t, profile: contract.Profile{
		FormatVersion: contract.ProfileFormatVersion,
		Mode:          contract.ModeTunnel,
		Tunnel:        &contract.TunnelProfile{AutoReconnect: true, SplitMode: contract.SplitModeOff, Resolvers: resolvers, ProbeHosts: dnsServer.ProbeHosts},
		Control:       contract.ControlProfile{AppMode: contract.AppModeOff, Resolvers: resolvers},
	}}
	h.platform = testplatform.Platform{
		OpenTunFunc:              h.openTun,
		IsPackageInstalledFunc:   func(packageName string) (bool, error) { return packageName == installedPackage, nil },
		GetElapsedRealtimeMsFunc: func() (int64, error) { return h.elapsedMs.Load(), nil },
		OnEventFunc:              h.events.record,
		UpdateSystemStatusFunc:   h.statuses.record,
		SaveStartProfileFunc:     h.savedProfiles.record,
	}
	InitializeCore(&h.platform)
	t.Cleanup(StopSession)
	h.setNetwork("wifi")
	return h
}

func newTunnelHost(t *testing.T, protocol string) *host {
	server := startServer(t, protocol)
	h := newHost(t)
	h.profile.Tunnel.Server = server
	return h
}

func newConnectedHost(t *testing.T) *host {
	h := newTunnelHost(t, "vless")
	h.connect()
	return h
}

// startServer runs a server that sends every flow to its port on loopback.
func startServer(t *testing.T, protocol string, options ...testserver.Option) contract.Server {
	options = append(options, testserver.RedirectTo(netip.AddrPortFrom(testapp.LoopbackAddress, 0)))
	return testserver.Start(t, contract.Server{Protocol: protocol}, options...)
}

func startTCPEcho(t *testing.T) netip.AddrPort {
	return netip.AddrPortFrom(testapp.PublicIPv4Address, testserver.StartTCPEcho(t).Port())
}

func (h *host) openTun(configJSON string) (int32, error) {
	if h.isTunFailing.Load() {
		return 0, errors.New("VPN consent is missing")
	}
	h.openTunCount.Add(1)
	return h.OpenTun(configJSON)
}

func (h *host) setNetwork(id string) {
	require.NoError(h.t, SetNetwork(contract.EncodeJSON(contract.Network{ID: id})))
}

func (h *host) startSession() {
	require.NoError(h.t, StartSession(contract.EncodeJSON(h.profile)))
}

func (h *host) storeProfile() {
	require.NoError(h.t, SetStartProfile(contract.EncodeJSON(h.profile)))
}

func (h *host) connect() {
	h.t.Helper()
	h.startSession()
	h.waitForState(contract.StateConnected)
}

func (h *host) waitForState(expected contract.State) (snapshot contract.Session) {
	h.t.Helper()
	require.EventuallyWithT(h.t, func(collect *assert.CollectT) {
		snapshot = contract.Session{}
		require.NoError(collect, json.Unmarshal([]byte(GetSessionJSON()), &snapshot))
		assert.Equal(collect, expected, snapshot.State, "failure: %v", snapshot.Failure)
	}, testapp.Timeout, testapp.PollInterval)
	return snapshot
}

func (h *host) waitForOpenDevices(expectedCount int64) {
	require.Eventually(h.t, func() bool { return h.OpenDeviceCount.Load() == expectedCount }, testapp.Timeout, testapp.PollInterval)
}

func (h *host) requireFlowRefusal() {
	_, err := h.DialTCP(startTCPEcho(h.t))
	require.ErrorContains(h.t, err, "refused")
}
