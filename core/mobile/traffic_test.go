package mobile

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"flag"
	"io"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/policy"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

const transferSize = 8 << 20

var (
	protocols     = []string{"ssh", "vless", "vmess", "trojan", "shadowsocks"}
	linkParserURL = flag.String("link-parser-url", "", "URL at which __tests__/mainJob.test.ts turns a posted link into a server")
)

func newPayload() []byte {
	payload := make([]byte, transferSize)
	rand.Read(payload)
	return payload
}

func requirePayload(t *testing.T, expected []byte, source io.Reader) {
	received := make([]byte, len(expected))
	_, err := io.ReadFull(source, received)
	require.NoError(t, err)
	require.Equal(t, sha256.Sum256(expected), sha256.Sum256(received))
}

func (h *host) requireDownload(t *testing.T, address netip.Addr) {
	payload := newPayload()
	destination := testserver.StartTCP(t, func(conn net.Conn) { _, _ = conn.Write(payload) })
	conn := h.ConnectTCP(t, netip.AddrPortFrom(address, destination.Port()))

	requirePayload(t, payload, conn)
	_, err := conn.Read(payload)
	require.ErrorIs(t, err, io.EOF)
}

// runForEachProtocol gives the tunnel DNS an IPv6 address, which proves IPv6.
func runForEachProtocol(t *testing.T, protocolList []string, test func(*testing.T, *host)) {
	for _, protocol := range protocolList {
		t.Run(protocol, func(t *testing.T) {
			h := newTunnelHost(t, protocol)
			resolver := &h.profile.Tunnel.Resolvers[0]
			resolverPort := netip.MustParseAddrPort(resolver.Addresses[0]).Port()
			resolver.Addresses = append(resolver.Addresses, netip.AddrPortFrom(testapp.PublicIPv6Address, resolverPort).String())
			h.connect()
			test(t, h)
		})
	}
}

// parseWithApp returns what the app's parser makes of the link of a Trojan server.
func parseWithApp(t *testing.T, server contract.Server) (parsed contract.Server) {
	link := url.URL{
		Scheme:   server.Protocol,
		User:     url.User(server.Password),
		Host:     net.JoinHostPort(server.Host, strconv.Itoa(server.Port)),
		RawQuery: url.Values{"sni": {server.SNI}, "pcs": {server.PinnedCertificateSHA256}}.Encode(),
	}
	defer http.DefaultClient.CloseIdleConnections()
	response, err := http.Post(*linkParserURL, "text/plain", strings.NewReader(link.String()))
	require.NoError(t, err)
	defer response.Body.Close()
	require.NoError(t, json.NewDecoder(response.Body).Decode(&parsed))
	return parsed
}

func TestMainJob(t *testing.T) {
	h := newTunnelHost(t, "trojan")
	if *linkParserURL != "" {
		h.profile.Tunnel.Server = parseWithApp(t, h.profile.Tunnel.Server)
	}

	h.connect()

	h.requireDownload(t, testapp.PublicIPv4Address)
	assert.EqualValues(t, transferSize, h.waitForState(contract.StateConnected).Statistics.BytesIn)
}

func TestDownloadArrivesWhole(t *testing.T) {
	runForEachProtocol(t, protocols, func(t *testing.T, h *host) {
		testapp.RunForEachFamily(t, h.requireDownload)
	})
}

func TestUploadFollowedByCloseArrivesWhole(t *testing.T) {
	runForEachProtocol(t, protocols, func(t *testing.T, h *host) {
		payload := newPayload()
		app, destination := h.ConnectTCPPair(t, testapp.PublicIPv4Address)

		go func() {
			_, _ = app.Write(payload)
			app.Close()
		}()

		requirePayload(t, payload, destination)
	})
}

func TestReplyThreeSecondsAfterAHalfCloseIsDelivered(t *testing.T) {
	app, destination := newConnectedHost(t).ConnectTCPPair(t, testapp.PublicIPv4Address)
	testapp.RequireDelivery(t, app, destination)
	require.NoError(t, app.CloseWrite())

	time.Sleep(3 * time.Second)

	testapp.RequireDelivery(t, destination, app)
}

func TestDatagramsAreCarried(t *testing.T) {
	runForEachProtocol(t, []string{"vless", "vmess", "trojan", "shadowsocks"}, func(t *testing.T, h *host) {
		testapp.RunForEachFamily(t, func(t *testing.T, address netip.Addr) {
			testapp.RequireEcho(t, h.ConnectUDP(t, netip.AddrPortFrom(address, testserver.StartUDPEcho(t).Port())))
		})
	})
}

func TestNamesResolveOverUDPAndTCP(t *testing.T) {
	runForEachProtocol(t, protocols, func(t *testing.T, h *host) {
		for _, conn := range []net.Conn{h.ConnectUDP(t, policy.ResolverAddress), h.ConnectTCP(t, policy.ResolverAddress)} {
			query := new(wire.Msg).SetQuestion(rand.Text()+".example.", wire.TypeA)

			response, _, err := (&wire.Client{Timeout: testapp.Timeout}).ExchangeWithConn(query, &wire.Conn{Conn: conn})

			require.NoError(t, err)
			assert.Contains(t, response.String(), "192.0.2.1")
		}
	})
}
