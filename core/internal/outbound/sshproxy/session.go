package sshproxy

import (
	"bytes"
	"context"
	"errors"
	"net"
	"sync/atomic"
	"time"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/transport"
)

// silenceInterval is the silence after which a keepalive is sent, and then the
// time for its answer. An idle session sends one keepalive per two intervals.
const silenceInterval = 30 * time.Second

// session is one SSH login.
type session struct {
	connector *transport.Connector
	client    *ssh.Client
	conn      *observedConn
	flowCount atomic.Int32
}

func startSession(connector *transport.Connector, client *ssh.Client, conn *observedConn) *session {
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		defer cancel()
		_ = client.Wait()
	}()
	go runKeepAlive(ctx, client, &conn.receivedCount)
	return &session{connector: connector, client: client, conn: conn}
}

// runKeepAlive closes conn when it stays silent. Any received byte counts as an
// answer, because on a saturated link the real one queues behind downloads.
func runKeepAlive(ctx context.Context, conn ssh.Conn, receivedCount *atomic.Int64) {
	isAnswerPending := false
	for {
		previousCount := receivedCount.Load()
		select {
		case <-ctx.Done():
			return
		case <-time.After(silenceInterval):
		}
		switch {
		case receivedCount.Load() > previousCount:
			isAnswerPending = false
		case isAnswerPending:
			conn.Close()
			return
		default:
			isAnswerPending = true
			go func() { _, _, _ = conn.SendRequest("keepalive@openssh.com", true, nil) }()
		}
	}
}

func (session *session) IsClosed() bool {
	return session.conn.isClosed.Load()
}

// openStream calls release once, when the flow has failed or ended.
func (session *session) openStream(ctx context.Context, address string, release func()) (outbound.Stream, error) {
	conn, err := session.client.DialContext(ctx, "tcp", address)
	if err == nil {
		return flow.NewStream(session.connector.GetContext(), startChannel(session, conn.(outbound.Stream), release)), nil
	}
	release()
	if refusal, isRefused := errors.AsType[*ssh.OpenChannelError](err); isRefused && refusal.Reason == ssh.Prohibited {
		return nil, transport.WrapFailure(&contract.Failure{Code: contract.FailureForwardingDisabled, Stage: contract.StageTraffic}, err)
	}
	if session.IsClosed() {
		return nil, transport.StepLogin.ClassifyError(err)
	}
	return nil, transport.StepTraffic.ClassifyError(err)
}

// observedConn records what the SSH library does not report about its connection.
type observedConn struct {
	net.Conn
	receivedCount   atomic.Int64
	isOtherProtocol atomic.Bool
	isClosed        atomic.Bool
}

func (conn *observedConn) Read(payload []byte) (int, error) {
	length, err := conn.Conn.Read(payload)
	if length > 0 && conn.receivedCount.Add(int64(length)) == int64(length) {
		// The library reads the version line "SSH-2.0-..." one byte at a time.
		conn.isOtherProtocol.Store(!bytes.HasPrefix(payload, []byte("S")))
	}
	if err != nil {
		conn.isClosed.Store(true)
	}
	return length, err
}

func (conn *observedConn) Close() error {
	conn.isClosed.Store(true)
	return conn.Conn.Close()
}
