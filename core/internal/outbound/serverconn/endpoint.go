package serverconn

import (
	"context"
	"errors"
	"net"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

const (
	// spiderDuration is how long Xray may browse the cover site after REALITY
	// was rejected, so that the connection does not end right after its handshake.
	spiderDuration = 5 * time.Second
	// preparedLifetime is how long the connection of Prepare waits for a Dial.
	preparedLifetime = 3 * time.Second
)

// ErrRetryHandshake means that the client adapted to the server after a failed
// handshake, and that a new connection is expected to succeed.
var ErrRetryHandshake = errors.New("TLS handshake must be repeated on a new connection")

// Endpoint is the Dialer beneath every TCP transport: each TCP connection to a
// server is opened by its Dial method.
type Endpoint struct {
	Connector *Connector
	Host      string
	Port      int
	// Mask and then Security wrap each socket. Either may be nil.
	Mask, Security Layer
	// ServerName is the SNI of Security.
	ServerName string

	isPrepared atomic.Bool
	prepared   atomic.Pointer[Conn]
}

// Prepare checks the server's port and certificate once, and keeps the
// connection for the first Dial.
func (endpoint *Endpoint) Prepare(ctx context.Context) error {
	if endpoint.isPrepared.Load() {
		return nil
	}
	conn, err := endpoint.Dial(ctx)
	if err != nil {
		return err
	}
	if !endpoint.prepared.CompareAndSwap(nil, conn) {
		return conn.Close()
	}
	time.AfterFunc(preparedLifetime, func() {
		if unused := endpoint.prepared.Swap(nil); unused != nil {
			unused.Close()
		}
	})
	return nil
}

// Dial returns a connection whose security handshake is complete.
func (endpoint *Endpoint) Dial(ctx context.Context) (*Conn, error) {
	if prepared := endpoint.prepared.Swap(nil); prepared != nil {
		if !prepared.IsClosed() {
			return prepared, nil
		}
		prepared.Close()
	}
	conn, err := endpoint.dialOnce(ctx)
	if errors.Is(err, ErrRetryHandshake) {
		conn, err = endpoint.dialOnce(ctx)
	}
	endpoint.isPrepared.Store(err == nil)
	return conn, err
}

func (endpoint *Endpoint) dialOnce(ctx context.Context) (*Conn, error) {
	socket, err := endpoint.Connector.dialSocket(ctx, endpoint.Host, endpoint.Port)
	if err != nil {
		return nil, err
	}
	conn := &Conn{socket, socket}
	if endpoint.Mask != nil {
		conn.Carrier = unbatchedCarrier{socket}
		conn.Conn, err = endpoint.Mask(ctx, socket)
	}
	if err == nil && endpoint.Security != nil {
		err = endpoint.AddLayer(ctx, StepTLS, conn, endpoint.runSecurityHandshake)
	}
	switch {
	case err == nil:
		return conn, nil
	case GetFailureCode(err) == contract.FailureRealityRejected:
		time.AfterFunc(spiderDuration, func() { socket.Close() })
	default:
		socket.Close()
	}
	return nil, err
}

// runSecurityHandshake is Security, counted and paced.
func (endpoint *Endpoint) runSecurityHandshake(ctx context.Context, conn net.Conn) (secured net.Conn, err error) {
	ctx, cancel := endpoint.Connector.BindContext(ctx)
	defer cancel()
	err = endpoint.Connector.ServerDialer.RunHandshake(ctx, underlay.GetRemoteAddress(conn), endpoint.ServerName, func() (err error) {
		secured, err = endpoint.Security(ctx, conn)
		return err
	})
	return secured, err
}

// AddLayer makes layer the outermost one of conn, as Connector.RunStep runs step.
func (endpoint *Endpoint) AddLayer(ctx context.Context, step Step, conn *Conn, layer Layer) error {
	return endpoint.Connector.RunStep(ctx, step, conn.Carrier, func() (err error) {
		conn.Conn, err = layer(ctx, conn.Conn)
		return err
	})
}

// unbatchedCarrier leaves the size and the timing of each write to a mask.
type unbatchedCarrier struct{ Carrier }

func (unbatchedCarrier) BatchWrites(write func() error) error { return write() }
