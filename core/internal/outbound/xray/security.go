package xray

import (
	"context"
	"errors"
	"net"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	utls "github.com/refraction-networking/utls"
	xtls "github.com/xtls/xray-core/transport/internet/tls"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

const (
	// spiderDuration is how long Xray may browse the cover site after REALITY
	// was rejected, so that the connection does not end right after its handshake.
	spiderDuration = 5 * time.Second
	// preparedLifetime is how long the connection of prepare waits for a request.
	preparedLifetime = 3 * time.Second
)

var (
	browserProtocols = []string{"h2", "http/1.1"}
	http1Protocols   = []string{"http/1.1"}
)

// layer wraps a connection in one protocol, and performs its handshake.
type layer func(ctx context.Context, conn net.Conn) (net.Conn, error)

// socketConnection is a connection that has a socket to itself.
type socketConnection struct {
	*connection
	socket *transport.Socket
}

func (connection *socketConnection) IsClosed() bool {
	return connection.socket.IsClosed()
}

// secureDialer opens TCP connections with a server's masks and TLS or REALITY.
type secureDialer struct {
	connector *transport.Connector
	host      string
	port      int
	masks     *masks
	// security is nil for security=none.
	security layer

	isPrepared atomic.Bool
	prepared   atomic.Pointer[socketConnection]
}

// NewSecureDialer returns a function that connects to server through its
// security layer, for a protocol that is implemented outside this package.
func NewSecureDialer(server contract.Server, connector *transport.Connector) (func(ctx context.Context) (net.Conn, error), error) {
	dialer, err := newSecureDialer(server, connector, getTCPProtocols(server))
	if err != nil {
		return nil, err
	}
	return dialer.dialConn, nil
}

func newSecureDialer(server contract.Server, connector *transport.Connector, protocols []string) (*secureDialer, error) {
	masks, err := newMasks(server)
	if err != nil {
		return nil, err
	}
	dialer := &secureDialer{connector: connector, host: server.Host, port: server.Port, masks: masks}
	switch server.Security {
	case "tls":
		dialer.security, err = newTLSLayer(server, connector, protocols)
	case "reality":
		dialer.security, err = newRealityLayer(server)
	}
	return dialer, err
}

// getTCPProtocols returns server.ALPN without h3, which exists only on QUIC.
func getTCPProtocols(server contract.Server) []string {
	protocols := slices.DeleteFunc(transport.SplitList(server.ALPN), func(protocol string) bool { return protocol == "h3" })
	if len(protocols) == 0 {
		return browserProtocols
	}
	return protocols
}

func newTLSLayer(server contract.Server, connector *transport.Connector, protocols []string) (layer, error) {
	helloID := &utls.HelloGolang
	if name := strings.ToLower(server.ClientHelloFingerprint); name != "unsafe" {
		helloID = xtls.GetFingerprint(name)
	}
	if helloID == nil {
		return nil, transport.NewInvalidFieldError("clientHelloFingerprint")
	}
	client, err := transport.NewTLSClient(server, connector.Network, *helloID, protocols)
	return func(ctx context.Context, conn net.Conn) (net.Conn, error) {
		secured, err := client.Handshake(ctx, conn)
		// Vision recognises a TLS connection by this type.
		return &xtls.UConn{UConn: secured}, err
	}, err
}

// prepare checks the server's port and certificate once, and keeps the
// connection for the first request.
func (dialer *secureDialer) prepare(ctx context.Context) error {
	if dialer.isPrepared.Load() {
		return nil
	}
	secured, err := dialer.dialSecured(ctx)
	if err != nil {
		return err
	}
	if !dialer.prepared.CompareAndSwap(nil, secured) {
		return secured.Close()
	}
	time.AfterFunc(preparedLifetime, func() {
		if unused := dialer.prepared.Swap(nil); unused != nil {
			unused.Close()
		}
	})
	return nil
}

func (dialer *secureDialer) dialSecured(ctx context.Context) (*socketConnection, error) {
	if prepared := dialer.prepared.Swap(nil); prepared != nil {
		if !prepared.IsClosed() {
			return prepared, nil
		}
		prepared.Close()
	}
	secured, err := dialer.dialOnce(ctx)
	if errors.Is(err, transport.ErrRetryHandshake) {
		secured, err = dialer.dialOnce(ctx)
	}
	dialer.isPrepared.Store(err == nil)
	return secured, err
}

// dialConn is dialSecured for a client that expects a net.Conn.
func (dialer *secureDialer) dialConn(ctx context.Context) (net.Conn, error) {
	secured, err := dialer.dialSecured(ctx)
	if err != nil {
		return nil, err
	}
	return &socketConn{secured.conn, secured.socket}, nil
}

func (dialer *secureDialer) dialOnce(ctx context.Context) (*socketConnection, error) {
	socket, err := dialer.connector.DialSocket(ctx, dialer.host, dialer.port)
	if err != nil {
		return nil, err
	}
	secured := &connection{Closer: socket, closeWrite: socket.CloseWrite, setBeforeReceive: socket.SetBeforeReceive, batchWrites: socket.BatchWrites, conn: socket}
	if err = dialer.masks.wrapConnection(secured); err == nil && dialer.security != nil {
		err = dialer.connector.RunStep(ctx, transport.StepTLS, socket, func() (err error) {
			secured.conn, err = dialer.security(ctx, secured.conn)
			return err
		})
	}
	switch {
	case err == nil:
		return &socketConnection{secured, socket}, nil
	case transport.GetFailureCode(err) == contract.FailureRealityRejected:
		time.AfterFunc(spiderDuration, func() { socket.Close() })
	default:
		socket.Close()
	}
	return nil, err
}

// socketConn closes its socket without the TLS close alert, which can block.
type socketConn struct {
	net.Conn
	socket *transport.Socket
}

func (conn *socketConn) Close() error {
	return conn.socket.Close()
}
