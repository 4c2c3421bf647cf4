// Package quic opens the HTTP/3 connections of Hysteria2 and XHTTP.
package quic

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
	"homeport/core/internal/outbound/security/mask"
	"homeport/core/internal/outbound/security/tls"
	"homeport/core/internal/outbound/serverconn"
)

// These are the defaults of the Hysteria2 reference client.
const (
	maxStreamWindow = 8 << 20
	idleTimeout     = 30 * time.Second
	keepAlivePeriod = 10 * time.Second
)

const (
	// A stream's window grows from initialStreamWindow only while the app keeps
	// reading, which bounds the memory of a paused download.
	initialStreamWindow = 2 << 20
	// connectionWindow is out of the reach of paused downloads, whatever the link
	// says. Once they have used it up, every other stream stalls.
	connectionWindow = 1 << 30
)

// The values of Dial's hasDatagrams parameter.
const (
	WithDatagrams    = true
	WithoutDatagrams = false
)

// Dialer opens connections to one server.
type Dialer struct {
	server     contract.Server
	connector  *serverconn.Connector
	tls        *tls.Client
	masks      *mask.Masks
	parameters *internet.QuicParams
}

// Conn is an HTTP/3 connection.
type Conn struct {
	*quic.Conn
	*serverconn.InteractionClock
	Client          *http3.ClientConn
	Parameters      *internet.QuicParams
	idle            *idleClock
	keepAlivePeriod time.Duration
	usage           *usageCounter
}

// IsClosed first closes a connection that the server dropped during a suspend.
func (conn *Conn) IsClosed() bool {
	if conn.idle.isExpired() {
		conn.Close()
	}
	return conn.Context().Err() != nil
}

// Close ends the connection and all its streams.
func (conn *Conn) Close() error {
	return conn.CloseWithError(quic.ApplicationErrorCode(http3.ErrCodeNoError), "")
}

// NewDialer applies the TLS settings, masks and port hopping of server.
func NewDialer(server contract.Server, connector *serverconn.Connector) (*Dialer, error) {
	masks, err := mask.New(mask.Options{FinalMask: server.FinalMask, Obfs: server.Obfs, ObfsPassword: server.ObfsPassword, PortRanges: server.PortRanges})
	if err != nil {
		return nil, err
	}
	client, err := tls.NewClient(server, connector.Network, utls.HelloGolang, []string{http3.NextProtoH3})
	return &Dialer{server: server, connector: connector, tls: client, masks: masks, parameters: masks.GetQUICParameters()}, err
}

// Dial opens every QUIC connection to a server.
func (dialer *Dialer) Dial(ctx context.Context, hasDatagrams bool) (*Conn, error) {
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
	config := dialer.getConfig(hasDatagrams)
	dialed := &Conn{
		InteractionClock: serverconn.NewInteractionClock(),
		Parameters:       dialer.parameters,
		idle:             &idleClock{timeout: config.MaxIdleTimeout},
		keepAlivePeriod:  config.KeepAlivePeriod,
	}
	packetConn, err := dialer.masks.WrapPacketConn(dialer.addPortHopping(dialed.observeSocket(socket), address, dialed))
	if err != nil {
		return nil, err
	}
	var conn *quic.Conn
	err = dialer.connector.ServerDialer.RunHandshake(ctx, address.Addr(), tlsConfig.ServerName, func() (err error) {
		conn, err = quic.Dial(ctx, packetConn, net.UDPAddrFromAddrPort(address), tlsConfig, config)
		return err
	})
	if err != nil {
		packetConn.Close()
		return nil, classifyDialError(err)
	}
	dialed.Conn, dialed.Client = conn, (&http3.Transport{}).NewClientConn(conn)
	err = dialer.connector.Add(dialed)
	context.AfterFunc(conn.Context(), func() {
		_ = dialer.connector.Release(dialed)
		packetConn.Close()
	})
	return dialed, err
}

// classifyDialError attributes the failure to the port unless the server answered the handshake.
func classifyDialError(err error) error {
	if _, hasAnswered := errors.AsType[*quic.TransportError](err); hasAnswered {
		return serverconn.StepTLS.ClassifyError(err)
	}
	return serverconn.StepPort.ClassifyError(err)
}

func (dialer *Dialer) getConfig(hasDatagrams bool) *quic.Config {
	parameters := dialer.parameters
	return &quic.Config{
		InitialStreamReceiveWindow:     cmp.Or(parameters.InitStreamReceiveWindow, initialStreamWindow),
		MaxStreamReceiveWindow:         cmp.Or(parameters.MaxStreamReceiveWindow, maxStreamWindow),
		InitialConnectionReceiveWindow: connectionWindow,
		MaxConnectionReceiveWindow:     connectionWindow,
		MaxIdleTimeout:                 cmp.Or(time.Duration(parameters.MaxIdleTimeout)*time.Second, idleTimeout),
		KeepAlivePeriod:                cmp.Or(time.Duration(parameters.KeepAlivePeriod)*time.Second, keepAlivePeriod),
		DisablePathMTUDiscovery:        parameters.DisablePathMtuDiscovery,
		DisablePathManager:             true,
		EnableDatagrams:                hasDatagrams,
		MaxDatagramFrameSize:           hysteria.MaxDatagramFrameSize,
	}
}

func (dialer *Dialer) addPortHopping(socket net.PacketConn, address netip.AddrPort, conn *Conn) net.PacketConn {
	hopping := dialer.parameters.UdpHop
	if len(hopping.Ports) == 0 {
		return socket
	}
	listen := func(*net.UDPAddr) (net.PacketConn, error) {
		next, err := dialer.connector.ListenUDP(dialer.connector.GetContext())
		if err != nil {
			return nil, err
		}
		return conn.observeSocket(next), nil
	}
	addresses := udphop.ToAddrs(address.Addr().AsSlice(), hopping.Ports)
	minInterval, maxInterval := time.Duration(hopping.IntervalMin)*time.Second, time.Duration(hopping.IntervalMax)*time.Second
	return hoppingConn{udphop.NewUDPHopPacketConn(addresses, cmp.Or(minInterval, maxInterval), maxInterval, listen, socket, rand.IntN(len(addresses)))}
}

type hoppingConn struct {
	net.PacketConn
}

// SetReadDeadline closes the connection. QUIC sets a deadline only to stop
// reading permanently, and udphop answers one with a goroutine that never ends.
func (conn hoppingConn) SetReadDeadline(time.Time) error {
	return conn.Close()
}

// SetCongestionControl selects Brutal when an upload rate is configured and the
// server states serverReceiveRate, and otherwise BBR. Rates are bytes per second.
func (conn *Conn) SetCongestionControl(serverReceiveRate uint64) {
	parameters := conn.Parameters
	negotiatedRate := min(parameters.BrutalUp, serverReceiveRate)
	switch {
	case parameters.Congestion == "reno":
	case parameters.Congestion == "force-brutal":
		congestion.UseBrutal(conn.Conn, parameters.BrutalUp)
	case parameters.Congestion != "bbr" && negotiatedRate > 0:
		congestion.UseBrutal(conn.Conn, negotiatedRate)
	default:
		congestion.UseBBR(conn.Conn, bbr.Profile(parameters.BbrProfile))
	}
}
