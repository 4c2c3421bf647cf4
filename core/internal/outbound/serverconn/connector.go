// Package serverconn opens every connection to a server, reuses connections, and
// classifies their failures.
package serverconn

import (
	"context"
	"errors"
	"io"
	"net/netip"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/rawio"
	"homeport/core/internal/underlay"
)

// ConnectTimeout bounds a connection attempt that no caller's context bounds.
const ConnectTimeout = 20 * time.Second

// Connector owns the sockets of one outbound.Proxy and records how far its
// connection attempts got. Proxies embed it for Close and ClassifyFailure.
type Connector struct {
	*outbound.Scope
	Network *underlay.Network
	// ServerDialer may be replaced before the first connection.
	ServerDialer *underlay.ServerDialer

	suspendDetector *underlay.SuspendDetector

	mutex        sync.Mutex
	furthestStep Step
}

// NewConnector performs no I/O and starts no goroutine.
func NewConnector(network *underlay.Network) *Connector {
	return &Connector{
		Scope: outbound.NewScope(), Network: network, ServerDialer: network.NewServerDialer(underlay.DialPlan{}),
		suspendDetector: network.NewSuspendDetector(),
	}
}

// RecordStep notes that an attempt has reached step.
func (connector *Connector) RecordStep(step Step) {
	if step == StepTraffic {
		connector.ServerDialer.RecordLogin()
	}
	connector.mutex.Lock()
	defer connector.mutex.Unlock()
	connector.furthestStep = max(connector.furthestStep, step)
}

// ClassifyFailure implements outbound.Proxy.
func (connector *Connector) ClassifyFailure(cause error) *contract.Failure {
	connector.mutex.Lock()
	defer connector.mutex.Unlock()
	return connector.furthestStep.GetFailure(cause)
}

// ClassifyError wraps cause with the result of ClassifyFailure.
func (connector *Connector) ClassifyError(cause error) error {
	return WrapFailure(connector.ClassifyFailure(cause), cause)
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
	defer panics.Recover(&err)
	return handshake()
}

// GetBanner implements outbound.Proxy for the protocols that have no banner.
func (*Connector) GetBanner() string {
	return ""
}

func (connector *Connector) dialSocket(ctx context.Context, host string, port int) (*Socket, error) {
	ctx, cancel := connector.BindContext(ctx)
	defer cancel()
	addresses, err := connector.resolveHost(ctx, host)
	if err != nil {
		return nil, err
	}
	conn, err := connector.ServerDialer.DialTCP(ctx, addresses, uint16(port))
	if err != nil {
		return nil, StepPort.ClassifyError(err)
	}
	if err := connector.Add(conn); err != nil {
		return nil, err
	}
	return &Socket{
		Conn:          connector.ServerDialer.ApplySplit(rawio.TCPConn{TCPConn: conn}),
		readCoalescer: newReadCoalescer(NewInteractionClock(), tcpBatchSize, maxTCPReadDelay),
		tcp:           conn,
		scope:         connector.Scope,
		beforeReceive: func() error { return nil },
	}, nil
}

// ResolveUDPAddress returns the first address of host that has a route.
func (connector *Connector) ResolveUDPAddress(ctx context.Context, host string, port int) (netip.AddrPort, error) {
	addresses, err := connector.resolveHost(ctx, host)
	if err != nil {
		return netip.AddrPort{}, err
	}
	destination, err := connector.ServerDialer.SelectUDPAddress(ctx, addresses, uint16(port))
	if err != nil {
		return netip.AddrPort{}, StepPort.ClassifyError(err)
	}
	return destination, nil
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
	addresses, err := connector.ServerDialer.ResolveHost(ctx, host)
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
