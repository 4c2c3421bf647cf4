// Package transport holds what the proxy protocols share: sockets to the
// server, TLS, connection reuse and the classification of failures.
package transport

import (
	"context"
	"errors"
	"io"
	"net/netip"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

// ConnectTimeout bounds a connection attempt that no caller's context bounds.
const ConnectTimeout = 20 * time.Second

// Connector owns the sockets of one outbound.Proxy and records how far its
// connection attempts got. Proxies embed it for Close and ExplainFailure.
type Connector struct {
	*outbound.Scope
	Network *underlay.Network

	mutex        sync.Mutex
	furthestStep Step
}

// NewConnector performs no I/O and starts no goroutine.
func NewConnector(network *underlay.Network) *Connector {
	return &Connector{Scope: outbound.NewScope(), Network: network}
}

// RecordStep notes that an attempt has reached step.
func (connector *Connector) RecordStep(step Step) {
	connector.mutex.Lock()
	defer connector.mutex.Unlock()
	connector.furthestStep = max(connector.furthestStep, step)
}

// ExplainFailure implements outbound.Proxy.
func (connector *Connector) ExplainFailure(cause error) *contract.Failure {
	connector.mutex.Lock()
	defer connector.mutex.Unlock()
	return connector.furthestStep.getFailure(cause)
}

// ClassifyError wraps cause with the result of ExplainFailure.
func (connector *Connector) ClassifyError(cause error) error {
	return WrapFailure(connector.ExplainFailure(cause), cause)
}

// RunStep calls handshake, and closes conn if ctx ends first. Its error is
// classified as a failure of step. The caller closes conn after an error.
func (connector *Connector) RunStep(ctx context.Context, step Step, conn io.Closer, handshake func() error) (err error) {
	connector.RecordStep(step)
	stop := context.AfterFunc(ctx, func() { conn.Close() })
	defer func() {
		if !stop() {
			err = GetContextError(ctx)
		}
		if err != nil {
			err = step.ClassifyError(err)
		}
	}()
	defer outbound.RecoverPanic(&err)
	return handshake()
}

// DialSocket opens a TCP connection to a server.
func (connector *Connector) DialSocket(ctx context.Context, host string, port int) (*Socket, error) {
	ctx, cancel := connector.BindContext(ctx)
	defer cancel()
	addresses, err := connector.resolveHost(ctx, host)
	if err != nil {
		return nil, err
	}
	conn, err := connector.Network.DialAddresses(ctx, addresses, uint16(port))
	if err != nil {
		return nil, StepPort.ClassifyError(err)
	}
	if err := connector.Add(conn); err != nil {
		return nil, err
	}
	return &Socket{Conn: conn, tcp: conn, scope: connector.Scope, beforeReceive: func() error { return nil }}, nil
}

// ResolveUDPAddress returns the first address of host that has a route.
func (connector *Connector) ResolveUDPAddress(ctx context.Context, host string, port int) (netip.AddrPort, error) {
	addresses, err := connector.resolveHost(ctx, host)
	if err != nil {
		return netip.AddrPort{}, err
	}
	for _, address := range addresses {
		destination := netip.AddrPortFrom(address, uint16(port))
		// Connecting a UDP socket looks up the route and sends nothing.
		socket, dialErr := connector.Network.DialUDP(ctx, destination)
		if dialErr == nil {
			return destination, socket.Close()
		}
		err = dialErr
	}
	return netip.AddrPort{}, StepPort.ClassifyError(err)
}

// ListenUDP opens an unconnected socket for datagrams to a server.
func (connector *Connector) ListenUDP(ctx context.Context) (*PacketSocket, error) {
	conn, err := connector.Network.ListenUDP(ctx)
	if err != nil {
		return nil, StepPort.ClassifyError(err)
	}
	if err := connector.Add(conn); err != nil {
		return nil, err
	}
	return &PacketSocket{UDPConn: conn, scope: connector.Scope}, nil
}

func (connector *Connector) resolveHost(ctx context.Context, host string) ([]netip.Addr, error) {
	addresses, err := connector.Network.ResolveHost(ctx, host)
	if err != nil {
		return nil, StepName.ClassifyError(err)
	}
	connector.RecordStep(StepPort)
	return addresses, nil
}

// GetContextError returns an error that matches both ctx.Err and its cause.
func GetContextError(ctx context.Context) error {
	return errors.Join(ctx.Err(), context.Cause(ctx))
}
