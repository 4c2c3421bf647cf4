package health

import (
	"context"
	"io"
	"net"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
)

const (
	testTimeout   = 9 * time.Second
	roundTripTime = 100 * time.Millisecond
	// resolvedAddress is the answer of dnstest.AnswerAddress, with the probe port.
	resolvedAddress = "192.0.2.1:443"
)

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	m.Run()
}

// scriptedProxy is a server whose protocol does not confirm the login.
type scriptedProxy struct {
	outbound.Outbound
	// openStream returns nil for a destination whose flow the server closes.
	openStream func(address string) outbound.Stream
	startTime  time.Time

	mutex     sync.Mutex
	dialTimes []time.Duration
}

func (proxy *scriptedProxy) DialTCP(_ context.Context, address string) (outbound.Stream, error) {
	proxy.mutex.Lock()
	proxy.dialTimes = append(proxy.dialTimes, time.Since(proxy.startTime))
	proxy.mutex.Unlock()
	time.Sleep(roundTripTime)
	if stream := proxy.openStream(address); stream != nil {
		return stream, nil
	}
	return nil, io.EOF
}

func (*scriptedProxy) ListenUDP(context.Context, netip.AddrPort) (outbound.PacketConn, error) {
	return nil, outbound.ErrUDPRefused
}

func (*scriptedProxy) ClassifyFailure(error) *contract.Failure {
	return &contract.Failure{Code: contract.FailureNoResponse, Stage: contract.StageLogin}
}

func (*scriptedProxy) GetRoundTripTime() time.Duration { return 0 }

func openWorkingStream(address string) outbound.Stream {
	if strings.HasSuffix(address, ":53") {
		return dnstest.OpenResolverPipe(dnstest.AnswerAddress)
	}
	return dnstest.OpenTLSPipe()
}

func runVerifierTest(t *testing.T, openStream func(string) outbound.Stream, test func(*testing.T, Verifier, *scriptedProxy)) {
	synctest.Test(t, func(t *testing.T) {
		proxy, clock := &scriptedProxy{openStream: openStream, startTime: time.Now()}, clockwork.NewRealClock()
		host := contract.ProbeHost{Hostname: dnstest.CertificateName, Addresses: []netip.Addr{netip.MustParseAddr("198.51.100.1"), netip.MustParseAddr("2001:db8::1")}}
		resolver := contract.Resolver{Addresses: []string{"198.51.100.51", "198.51.100.52", "198.51.100.53", "198.51.100.54"}}
		test(t, Verifier{
			Clock:      clock,
			Proxy:      proxy,
			ProbeHosts: []contract.ProbeHost{host, host, {Hostname: dnstest.CertificateName}},
			DNS:        dns.NewClient(t.Context(), proxy, []contract.Resolver{resolver}),
			Monitor:    NewMonitor(clock, Listener{OnResponseTimeout: func() {}}),
		}, proxy)
	})
}

func TestHealthyServerIsVerifiedByTwoProbesInOneRoundTrip(t *testing.T) {
	runVerifierTest(t, openWorkingStream, func(t *testing.T, verifier Verifier, proxy *scriptedProxy) {
		assert.Nil(t, verifier.Verify(t.Context(), testTimeout).Failure)

		assert.Equal(t, []time.Duration{0, 0}, proxy.dialTimes)
		assert.Equal(t, roundTripTime, time.Since(proxy.startTime))
	})
}

func TestWrongCredentialCausesSixPacedProbes(t *testing.T) {
	runVerifierTest(t, func(string) outbound.Stream { return nil }, func(t *testing.T, verifier Verifier, proxy *scriptedProxy) {
		verifier.Verify(t.Context(), testTimeout)

		assert.Equal(t, []time.Duration{0, 0, ProbeInterval, 2 * ProbeInterval, 3 * ProbeInterval, 4 * ProbeInterval}, proxy.dialTimes)
	})
}

func TestFallbackWebPageDoesNotProveTheLogin(t *testing.T) {
	openWebPage := func(string) outbound.Stream {
		return dnstest.OpenPipe(func(conn net.Conn) {
			go func() { _, _ = io.Copy(io.Discard, conn) }()
			_, _ = io.WriteString(conn, "HTTP/1.1 400 Bad Request\r\n\r\n")
		})
	}
	runVerifierTest(t, openWebPage, func(t *testing.T, verifier Verifier, _ *scriptedProxy) {
		verifier.Monitor.recordProgress(&flowState{})

		assert.False(t, verifier.Verify(t.Context(), testTimeout).IsLoginVerified)
	})
}

func TestDateBeyondEveryCertificateIsClockIncorrect(t *testing.T) {
	runVerifierTest(t, openWorkingStream, func(t *testing.T, verifier Verifier, _ *scriptedProxy) {
		time.Sleep(time.Until(time.Date(2099, 1, 1, 0, 0, 0, 0, time.UTC)))

		assert.Equal(t, contract.FailureClockIncorrect, verifier.Verify(t.Context(), testTimeout).Failure.Code)
	})
}

func TestFamilyIsReachableWhenOnlyTheFixedProbeAddressesAreBlocked(t *testing.T) {
	blockFixedAddresses := func(address string) outbound.Stream {
		if strings.HasSuffix(address, ":443") && address != resolvedAddress {
			return nil
		}
		return openWorkingStream(address)
	}
	runVerifierTest(t, blockFixedAddresses, func(t *testing.T, verifier Verifier, _ *scriptedProxy) {
		assert.True(t, verifier.VerifyFamily(t.Context(), false))
		assert.False(t, verifier.VerifyFamily(t.Context(), true))
	})
}
