package session

import (
	"cmp"
	"encoding/base64"
	"io"
	"net"
	"net/netip"
	"sync"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

var loginCodes = []contract.FailureCode{contract.FailureLoginRejected, contract.FailureNoResponse}

type codesByProtocol = map[string]contract.FailureCode

// serverFault describes what lies behind a server.
type serverFault struct {
	// serveSite replaces every HTTPS site, the probe hosts included.
	serveSite func(t *testing.T) netip.AddrPort
	// answerQuery is the tunnel DNS, by any transport.
	answerQuery        dnstest.Handler
	hasWrongCredential bool
	hasHomeTraffic     bool
	expectedCode       contract.FailureCode
	// protocolCodes replaces expectedCode for the protocols that it lists.
	protocolCodes   codesByProtocol
	passesNoTraffic bool
}

var serverFaults = map[string]serverFault{
	"none":            {answerQuery: answerSiteAddress},
	"DNS only by TCP": {answerQuery: answerOnly("tcp")},
	"DNS only by DoH": {answerQuery: answerOnly("HTTP/2.0")},
	"DNS only by UDP": {answerQuery: answerOnly("udp"), protocolCodes: codesByProtocol{"ssh": contract.FailureTunnelDNSFailed}},
	"silent resolver": {answerQuery: ignoreQuery, expectedCode: contract.FailureTunnelDNSFailed},
	"SERVFAIL":        {answerQuery: failQuery, expectedCode: contract.FailureTunnelDNSFailed},
	"own DNS and a closing upstream": {
		serveSite: startClosingSite, answerQuery: answerOnly("tcp"), expectedCode: contract.FailureServerOffline,
	},
	"own DNS and a silent upstream": {
		serveSite: startSilentSite, answerQuery: answerOnly("tcp"), expectedCode: contract.FailureServerOffline,
	},
	"intercepted TLS": {
		serveSite: startUntrustedSite, answerQuery: ignoreQuery, expectedCode: contract.FailureServerOffline,
	},
	"only the home network": {
		serveSite: startSilentSite, answerQuery: ignoreQuery, hasHomeTraffic: true, expectedCode: contract.FailureServerOffline,
	},
	"nothing passes": {
		serveSite: startSilentSite, answerQuery: ignoreQuery, passesNoTraffic: true,
		expectedCode: contract.FailureNoResponse,
		protocolCodes: codesByProtocol{
			"ssh": contract.FailureServerOffline, "hysteria2": contract.FailureServerOffline,
			"wireguard": contract.FailureServerOffline, "anytls": contract.FailureServerOffline,
		},
	},
	"wrong credential": {
		answerQuery: answerSiteAddress, hasWrongCredential: true, passesNoTraffic: true,
		expectedCode:  contract.FailureNoResponse,
		protocolCodes: codesByProtocol{"ssh": contract.FailureLoginRejected, "hysteria2": contract.FailureLoginRejected, "wireguard": contract.FailureTimeout},
	},
}

func answerSiteAddress(query dnstest.Query) *wire.Msg {
	return dnstest.NewAnswer(query, "60 A "+testapp.PublicIPv4Address.String())
}

func ignoreQuery(dnstest.Query) *wire.Msg { return nil }

func failQuery(query dnstest.Query) *wire.Msg {
	return new(wire.Msg).SetRcode(query.Msg, wire.RcodeServerFailure)
}

func answerOnly(transport string) dnstest.Handler {
	return func(query dnstest.Query) *wire.Msg {
		if query.Transport != transport {
			return nil
		}
		return answerSiteAddress(query)
	}
}

func startClosingSite(t *testing.T) netip.AddrPort {
	return testserver.StartTCP(t, func(net.Conn) {})
}

func startSilentSite(t *testing.T) netip.AddrPort {
	return testserver.StartTCP(t, func(conn net.Conn) { _, _ = io.Copy(io.Discard, conn) })
}

func startUntrustedSite(t *testing.T) netip.AddrPort {
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{Name: dnstest.CertificateName, IsSelfSigned: true})
	return testserver.StartTLS(t, certificate, testserver.EchoStream)
}

func startServer(t *testing.T, protocol string) contract.Server {
	return testserver.Start(t, contract.Server{Protocol: protocol}, testserver.RedirectTo(netip.AddrPortFrom(testapp.LoopbackAddress, 0)))
}

func TestEveryServerFaultShowsItsCauseOnEveryProtocol(t *testing.T) {
	// The cases mostly wait, so they all run at once.
	var subtests sync.WaitGroup
	for _, protocol := range []string{"vless", "vmess", "trojan", "shadowsocks", "hysteria2", "ssh", "wireguard"} {
		subtests.Go(func() { t.Run(protocol, func(t *testing.T) { checkProtocol(t, protocol) }) })
	}
	subtests.Wait()
}

func checkProtocol(t *testing.T, protocol string) {
	var subtests sync.WaitGroup
	sharedServer := startServer(t, protocol)
	for name, fault := range serverFaults {
		server := sharedServer
		// A WireGuard key serves one client at a time.
		if protocol == "wireguard" {
			server = startServer(t, protocol)
		}
		subtests.Go(func() { t.Run(name, func(t *testing.T) { checkServerFault(t, server, fault) }) })
	}
	subtests.Wait()
}

func checkServerFault(t *testing.T, server contract.Server, fault serverFault) {
	profile := startDestinations(t, server, fault)
	p := startPhone(t, profile)
	if fault.hasHomeTraffic {
		testapp.RequireEcho(t, p.ConnectTCP(t, netip.AddrPortFrom(netip.MustParseAddr("192.168.1.20"), testserver.StartTCPEcho(t).Port())))
	}

	snapshot := p.waitForOutcome(10 * time.Second)

	code := cmp.Or(snapshot.Failure, &contract.Failure{}).Code
	assert.Equal(t, cmp.Or(fault.protocolCodes[server.Protocol], fault.expectedCode), code)
	if code == "" {
		p.requirePageLoad(profile.ProbeHosts[0].Port)
	}
	if !fault.passesNoTraffic {
		assert.Equal(t, contract.StateConnected, snapshot.State)
		assert.NotContains(t, loginCodes, code)
	}
}

func startDestinations(t *testing.T, server contract.Server, fault serverFault) contract.TunnelProfile {
	if fault.hasWrongCredential {
		server.UUID, server.Password = "00000000-0000-4000-8000-000000000000", "wrong"
		server.PresharedKey = base64.StdEncoding.EncodeToString(testserver.GenerateBytes(32))
	}
	resolver := dnstest.Start(t, "provider", fault.answerQuery)
	probeHost := resolver.ProbeHosts[0]
	probeHost.Addresses = []netip.Addr{testapp.PublicIPv4Address}
	if fault.serveSite != nil {
		probeHost.Port = int(fault.serveSite(t).Port())
	}
	return contract.TunnelProfile{Server: server, Resolvers: []contract.Resolver{resolver.GetProvider()}, ProbeHosts: []contract.ProbeHost{probeHost}}
}
