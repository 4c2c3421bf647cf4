package dns

import (
	"context"
	"net"
	"net/netip"
	"slices"
	"sync"
	"testing"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const siteName = "site.test."

func TestMain(m *testing.M) {
	dnstest.TrustCertificate()
	goleak.VerifyTestMain(m)
}

func ignoreQuery(dnstest.Query) *wire.Msg { return nil }

func newNetwork(systemRecords ...string) *underlay.Network {
	network := underlay.New(&testplatform.Platform{QuerySystemDNSFunc: testplatform.NewResolver(systemRecords...)})
	network.SetState(contract.Network{ID: "wifi", SearchDomains: []string{"Office.test", "COM"}})
	return network
}

// recordingDialer takes the role of a server. It connects every host to loopback.
type recordingDialer struct {
	// wrapStream, if set, alters each stream.
	wrapStream func(outbound.Stream) outbound.Stream
	// err, if set, fails every dial.
	err error

	mutex     sync.Mutex
	addresses []string
}

func (dialer *recordingDialer) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	dialer.mutex.Lock()
	dialer.addresses = append(dialer.addresses, address)
	dialer.mutex.Unlock()
	if dialer.err != nil {
		return nil, dialer.err
	}
	_, port, _ := net.SplitHostPort(address)
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort("127.0.0.1", port))
	if err != nil {
		return nil, err
	}
	if dialer.wrapStream != nil {
		return dialer.wrapStream(conn.(*net.TCPConn)), nil
	}
	return conn.(*net.TCPConn), nil
}

func (*recordingDialer) ListenUDP(context.Context, netip.AddrPort) (outbound.PacketConn, error) {
	return nil, outbound.ErrUDPRefused
}

func (*recordingDialer) Close() error { return nil }

func (dialer *recordingDialer) getAddresses() []string {
	dialer.mutex.Lock()
	defer dialer.mutex.Unlock()
	return slices.Clone(dialer.addresses)
}

// startTCPServer closes each connection when serveConnection returns.
func startTCPServer(t *testing.T, serveConnection func(*wire.Conn)) contract.Resolver {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for conn, err := listener.Accept(); err == nil; conn, err = listener.Accept() {
			go func() {
				defer conn.Close()
				serveConnection(&wire.Conn{Conn: conn})
			}()
		}
	}()
	return contract.Resolver{Addresses: []string{listener.Addr().String()}}
}

// answerQueries answers queryCount queries, passing each response to alterResponse.
func answerQueries(queryCount int, alterResponse func(*wire.Msg)) func(*wire.Conn) {
	return func(conn *wire.Conn) {
		for range queryCount {
			query, err := conn.ReadMsg()
			if err != nil {
				return
			}
			response := dnstest.AnswerAddress(dnstest.Query{Msg: query})
			alterResponse(response)
			if conn.WriteMsg(response) != nil {
				return
			}
		}
	}
}

func newTunnelForwarder(t testing.TB, resolvers ...contract.Resolver) *Forwarder {
	forwarder := new(Forwarder)
	forwarder.UseTunnel(NewClient(t.Context(), &recordingDialer{}, resolvers).Exchange, &Origin{})
	t.Cleanup(forwarder.Close)
	return forwarder
}

func sendDatagram(t testing.TB, forwarder *Forwarder, query *wire.Msg) *wire.Msg {
	datagram, err := query.Pack()
	require.NoError(t, err)
	response := new(wire.Msg)
	require.NoError(t, response.Unpack(forwarder.AnswerUDP(t.Context(), datagram)))
	require.Equal(t, query.Id, response.Id)
	return response
}

func resolveName(t testing.TB, forwarder *Forwarder, name string) *wire.Msg {
	return sendDatagram(t, forwarder, new(wire.Msg).SetQuestion(name, wire.TypeA))
}
