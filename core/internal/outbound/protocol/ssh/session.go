package ssh

import (
	"context"
	"errors"
	"sync/atomic"

	"golang.org/x/crypto/ssh"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/serverconn"
)

// session is one SSH login.
type session struct {
	connector *serverconn.Connector
	client    *ssh.Client
	conn      *observedConn
	flowCount atomic.Int32
	// isRetired is true once the session gets no new flows.
	isRetired atomic.Bool
	// isSilent is true when a keepalive has had no answer for silenceInterval.
	isSilent atomic.Bool
	// unverifiedCount is conn.receivedCount as of the last keepalive that was skipped.
	unverifiedCount atomic.Int64
	isChecking      atomic.Bool
}

func startSession(connector *serverconn.Connector, client *ssh.Client, conn *observedConn) *session {
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		defer cancel()
		_ = client.Wait()
	}()
	started := &session{connector: connector, client: client, conn: conn}
	go started.runKeepAlive(ctx)
	return started
}

func (session *session) IsClosed() bool {
	return session.conn.isClosed.Load()
}

// openStream calls release once, when the flow has failed or ended.
func (session *session) openStream(ctx context.Context, address string, release func()) (outbound.Stream, error) {
	session.conn.SetKeepAliveEnabled(true)
	session.conn.RecordInteraction()
	conn, err := session.client.DialContext(ctx, "tcp", address)
	if err == nil {
		return flow.NewStream(session.connector.GetContext(), startChannel(session, conn.(outbound.Stream), release)), nil
	}
	release()
	if refusal, isRefused := errors.AsType[*ssh.OpenChannelError](err); isRefused && refusal.Reason == ssh.Prohibited {
		return nil, serverconn.WrapFailure(&contract.Failure{Code: contract.FailureForwardingDisabled, Stage: contract.StageTraffic}, err)
	}
	if session.IsClosed() {
		return nil, serverconn.StepLogin.ClassifyError(err)
	}
	return nil, serverconn.StepTraffic.ClassifyError(err)
}

const maxInitialDataSize = 32

// observedConn records what the SSH library does not report about its connection.
type observedConn struct {
	*serverconn.Conn
	receivedCount atomic.Int64
	initialData   atomic.Value
	isClosed      atomic.Bool
}

func (conn *observedConn) Read(payload []byte) (int, error) {
	length, err := conn.Conn.Read(payload)
	// The library reads the version line "SSH-2.0-..." one byte at a time.
	if conn.receivedCount.Add(int64(length)) <= maxInitialDataSize {
		conn.initialData.Store(conn.getInitialData() + string(payload[:length]))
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

func (conn *observedConn) getInitialData() string {
	initialData, _ := conn.initialData.Load().(string)
	return initialData
}
