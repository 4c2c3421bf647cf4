package session

import (
	"crypto/tls"
	"net/netip"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/policy"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const clockStep = 50 * time.Millisecond

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	m.Run()
}

// phone runs a tunnel session on a clock that only waitForOutcome advances.
type phone struct {
	*testapp.App
	t          *testing.T
	clock      *clockwork.FakeClock
	controller *Controller
}

func startPhone(t *testing.T, profile contract.TunnelProfile) *phone {
	p := &phone{App: testapp.New(t), t: t, clock: clockwork.NewFakeClock()}
	platform := &testplatform.Platform{OpenTunFunc: p.OpenTun}
	p.controller = NewController(platform, underlay.New(platform), p.clock)
	t.Cleanup(p.controller.Stop)
	p.controller.SetNetwork(contract.Network{ID: "wifi"})
	profile.AutoReconnect, profile.SplitMode = true, contract.SplitModeOff
	require.NoError(t, p.controller.Start(contract.Profile{Mode: contract.ModeTunnel, Tunnel: &profile}))
	return p
}

// waitForOutcome advances the clock by at most limit, until the session is connected or has a failure.
func (p *phone) waitForOutcome(limit time.Duration) (snapshot contract.Session) {
	hasOutcome := func() bool {
		snapshot = p.controller.GetSession()
		return snapshot.State == contract.StateConnected || snapshot.Failure != nil
	}
	for range limit / clockStep {
		if hasOutcome() {
			return snapshot
		}
		time.Sleep(clockStep)
		p.clock.Advance(clockStep)
	}
	require.Eventually(p.t, hasOutcome, testapp.Timeout, clockStep)
	return snapshot
}

// lookUpSite returns the zero value when the lookup fails.
func (p *phone) lookUpSite() netip.Addr {
	conn := &wire.Conn{Conn: p.ConnectUDP(p.t, policy.ResolverAddress)}
	require.NoError(p.t, conn.WriteMsg(new(wire.Msg).SetQuestion(wire.Fqdn(dnstest.CertificateName), wire.TypeA)))
	response, err := conn.ReadMsg()
	require.NoError(p.t, err)
	if len(response.Answer) == 0 {
		return netip.Addr{}
	}
	return netip.MustParseAddr(wire.Field(response.Answer[0], 1))
}

func (p *phone) requirePageLoad(port int) {
	address := p.lookUpSite()
	require.True(p.t, address.IsValid())
	conn := tls.Client(p.ConnectTCP(p.t, netip.AddrPortFrom(address, uint16(port))), &tls.Config{ServerName: dnstest.CertificateName})
	_, err := conn.Write([]byte("GET / HTTP/1.0\r\n\r\n"))
	require.NoError(p.t, err)
	_, err = conn.Read(make([]byte, 1))
	require.NoError(p.t, err)
}
