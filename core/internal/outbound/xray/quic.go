package xray

import (
	"cmp"
	"context"
	"errors"
	"math/rand/v2"
	"net"
	"net/netip"
	"time"

	"github.com/apernet/quic-go"
	"github.com/apernet/quic-go/http3"
	utls "github.com/refraction-networking/utls"
	"github.com/xtls/xray-core/transport/internet"
	"github.com/xtls/xray-core/transport/internet/hysteria"
	"github.com/xtls/xray-core/transport/internet/hysteria/congestion"
	"github.com/xtls/xray-core/transport/internet/hysteria/congestion/bbr"
	"github.com/xtls/xray-core/transport/internet/hysteria/udphop"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

// These are the defaults of the Hysteria2 reference client.
const (
	quicStreamWindow     = 8 << 20
	quicConnectionWindow = 20 << 20
	quicIdleTimeout      = 30 * time.Second
	quicKeepAlivePeriod  = 10 * time.Second
)

// quicDialer opens the connections of Hysteria2 and of XHTTP over HTTP/3.
type quicDialer struct {
	server     contract.Server
	connector  *transport.Connector
	tls        *transport.TLSClient
	masks      *masks
	parameters *internet.QuicParams
}

type http3Conn struct {
	*quic.Conn
	client *http3.ClientConn
	idle   *idleClock
}

// IsClosed first closes a connection that the server dropped during a suspend.
func (conn *http3Conn) IsClosed() bool {
	if conn.idle.isExpired() {
		conn.Close()
	}
	return conn.Context().Err() != nil
}

func (conn *http3Conn) Close() error {
	return conn.CloseWithError(quic.ApplicationErrorCode(http3.ErrCodeNoError), "")
}

func newQUICDialer(server contract.Server, connector *transport.Connector) (*quicDialer, error) {
	masks, err := newMasks(server)
	if err != nil {
		return nil, err
	}
	client, err := transport.NewTLSClient(server, connector.Network, utls.HelloGolang, []string{http3.NextProtoH3})
	return &quicDialer{server: server, connector: connector, tls: client, masks: masks, parameters: masks.config.QuicParams}, err
}

func (dialer *quicDialer) dialHTTP3(ctx context.Context) (*http3Conn, error) {
	tlsConfig, err := dialer.tls.GetQUICConfig(ctx)
	if err != nil {
		return nil, err
	}
	address, err := dialer.connector.ResolveUDPAddress(ctx, dialer.server.Host, dialer.server.Port)
	if err != nil {
		return nil, err
	}
	socket, err := dialer.connector.ListenUDP(ctx)
	if err != nil {
		return nil, err
	}
	// Later on, one ICMP error must not end the connection and all its flows.
	defer socket.ReportICMPErrors()()
	config := dialer.getConfig()
	idle := &idleClock{timeout: config.MaxIdleTimeout}
	packetConn, err := dialer.masks.wrapPacketConn(dialer.addPortHopping(idle.observeSocket(socket), address, idle))
	if err != nil {
		return nil, err
	}
	conn, err := quic.Dial(ctx, packetConn, net.UDPAddrFromAddrPort(address), tlsConfig, config)
	if err != nil {
		packetConn.Close()
		return nil, classifyQUICError(err)
	}
	dialed := &http3Conn{Conn: conn, client: (&http3.Transport{}).NewClientConn(conn), idle: idle}
	err = dialer.connector.Add(dialed)
	context.AfterFunc(conn.Context(), func() {
		_ = dialer.connector.Release(dialed)
		packetConn.Close()
	})
	if dialer.server.Protocol != "hysteria2" {
		dialer.setCongestionControl(conn, 0)
	}
	return dialed, err
}

// classifyQUICError blames the port unless the server answered the handshake.
func classifyQUICError(err error) error {
	if _, hasAnswered := errors.AsType[*quic.TransportError](err); hasAnswered {
		return transport.StepTLS.ClassifyError(err)
	}
	return transport.StepPort.ClassifyError(err)
}

func (dialer *quicDialer) getConfig() *quic.Config {
	parameters := dialer.parameters
	return &quic.Config{
		InitialStreamReceiveWindow:     cmp.Or(parameters.InitStreamReceiveWindow, quicStreamWindow),
		MaxStreamReceiveWindow:         cmp.Or(parameters.MaxStreamReceiveWindow, quicStreamWindow),
		InitialConnectionReceiveWindow: cmp.Or(parameters.InitConnReceiveWindow, quicConnectionWindow),
		MaxConnectionReceiveWindow:     cmp.Or(parameters.MaxConnReceiveWindow, quicConnectionWindow),
		MaxIdleTimeout:                 cmp.Or(time.Duration(parameters.MaxIdleTimeout)*time.Second, quicIdleTimeout),
		KeepAlivePeriod:                cmp.Or(time.Duration(parameters.KeepAlivePeriod)*time.Second, quicKeepAlivePeriod),
		DisablePathMTUDiscovery:        parameters.DisablePathMtuDiscovery,
		DisablePathManager:             true,
		EnableDatagrams:                dialer.server.Protocol == "hysteria2",
		MaxDatagramFrameSize:           hysteria.MaxDatagramFrameSize,
	}
}

func (dialer *quicDialer) addPortHopping(socket net.PacketConn, address netip.AddrPort, idle *idleClock) net.PacketConn {
	hopping := dialer.parameters.UdpHop
	if len(hopping.Ports) == 0 {
		return socket
	}
	listen := func(*net.UDPAddr) (net.PacketConn, error) {
		next, err := dialer.connector.ListenUDP(dialer.connector.GetContext())
		if err != nil {
			return nil, err
		}
		return idle.observeSocket(next), nil
	}
	addresses := udphop.ToAddrs(address.Addr().AsSlice(), hopping.Ports)
	minInterval, maxInterval := time.Duration(hopping.IntervalMin)*time.Second, time.Duration(hopping.IntervalMax)*time.Second
	return hoppingConn{udphop.NewUDPHopPacketConn(addresses, cmp.Or(minInterval, maxInterval), maxInterval, listen, socket, rand.IntN(len(addresses)))}
}

type hoppingConn struct {
	net.PacketConn
}

// SetReadDeadline closes the connection. QUIC sets a deadline only to stop
// reading for good, and udphop answers one with a goroutine that never ends.
func (conn hoppingConn) SetReadDeadline(time.Time) error {
	return conn.Close()
}

// setCongestionControl selects Brutal when an upload rate is configured and the
// server states serverReceiveRate, and otherwise BBR. Rates are bytes per second.
func (dialer *quicDialer) setCongestionControl(conn *quic.Conn, serverReceiveRate uint64) {
	parameters := dialer.parameters
	negotiatedRate := min(parameters.BrutalUp, serverReceiveRate)
	switch {
	case parameters.Congestion == "reno":
	case parameters.Congestion == "force-brutal":
		congestion.UseBrutal(conn, parameters.BrutalUp)
	case parameters.Congestion != "bbr" && negotiatedRate > 0:
		congestion.UseBrutal(conn, negotiatedRate)
	default:
		congestion.UseBBR(conn, bbr.Profile(parameters.BbrProfile))
	}
}
