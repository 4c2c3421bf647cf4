// Package tcp serves the transports that use one TCP connection per Dial.
package tcp

import (
	"context"

	"homeport/core/internal/outbound/serverconn"
)

// Dialer adds layers to the connections of an Endpoint, and pools the results.
type Dialer struct {
	*serverconn.Endpoint
	pool            *serverconn.Pool[*serverconn.Conn]
	earlyDataLayers []serverconn.Layer
}

var _ serverconn.PooledDialer = (*Dialer)(nil)

// NewDialer fills its pool with layers, which complete every handshake. A caller
// that is already waiting gets earlyDataLayers, which may postpone one until it
// can carry the first payload.
func NewDialer(endpoint *serverconn.Endpoint, layers, earlyDataLayers []serverconn.Layer) *Dialer {
	dialer := &Dialer{Endpoint: endpoint, earlyDataLayers: earlyDataLayers}
	dialer.pool = serverconn.NewPool(endpoint.Connector.GetContext(), endpoint.Connector.Network, func(ctx context.Context) (*serverconn.Conn, error) {
		return dialer.dialLayers(ctx, layers)
	})
	return dialer
}

// EnablePreconnect implements serverconn.PooledDialer.
func (dialer *Dialer) EnablePreconnect() {
	dialer.pool.Enable()
}

// StartEarlyDial implements serverconn.PooledDialer.
func (dialer *Dialer) StartEarlyDial() {
	dialer.pool.StartEarlyDial(dialer.dialForFlow)
}

// GrowPool implements serverconn.PooledDialer.
func (dialer *Dialer) GrowPool() {
	dialer.pool.Grow()
}

// Dial prefers a pooled connection where ctx allows one.
func (dialer *Dialer) Dial(ctx context.Context) (*serverconn.Conn, error) {
	return dialer.pool.GetConnection(ctx, dialer.dialForFlow)
}

func (dialer *Dialer) dialForFlow(ctx context.Context) (*serverconn.Conn, error) {
	return dialer.dialLayers(ctx, dialer.earlyDataLayers)
}

func (dialer *Dialer) dialLayers(ctx context.Context, layers []serverconn.Layer) (*serverconn.Conn, error) {
	conn, err := dialer.Endpoint.Dial(ctx)
	if err != nil {
		return nil, err
	}
	for _, layer := range layers {
		if err := dialer.AddLayer(ctx, serverconn.StepHandshake, conn, layer); err != nil {
			conn.Close()
			return nil, err
		}
		if handshake, isPostponed := conn.Conn.(postponedHandshake); isPostponed {
			conn.Carrier = cancellingCarrier{conn.Carrier, handshake}
		}
		if flusher, canFlush := conn.Conn.(serverconn.Flusher); canFlush {
			conn.Carrier = flushingCarrier{conn.Carrier, flusher}
		}
	}
	return conn, nil
}

// postponedHandshake is a layer whose reads wait for its first write.
type postponedHandshake interface {
	CancelHandshake()
}

type cancellingCarrier struct {
	serverconn.Carrier
	handshake postponedHandshake
}

func (carrier cancellingCarrier) Close() error {
	carrier.handshake.CancelHandshake()
	return carrier.Carrier.Close()
}

// flushingCarrier flushes with a layer, whose messages pass through a CDN to the server.
type flushingCarrier struct {
	serverconn.Carrier
	layer serverconn.Flusher
}

func (carrier flushingCarrier) Flush(ctx context.Context) {
	carrier.layer.Flush(ctx)
}
