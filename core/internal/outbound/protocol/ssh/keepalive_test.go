package ssh

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"homeport/core/internal/outbound/serverconn"
)

type fakeSSHConn struct {
	ssh.Conn
	isAnswering   bool
	isClosed      atomic.Bool
	receivedCount *atomic.Int64
	requestCount  atomic.Int64
}

func (conn *fakeSSHConn) SendRequest(string, bool, []byte) (bool, []byte, error) {
	conn.requestCount.Add(1)
	if conn.isAnswering {
		time.Sleep(time.Millisecond)
		conn.receivedCount.Add(1)
	}
	return false, nil, nil
}

func (conn *fakeSSHConn) Close() error {
	conn.isClosed.Store(true)
	return nil
}

type fakeCarrier struct {
	serverconn.Carrier
	isKeepAliveDisabled bool
}

func (carrier *fakeCarrier) SetKeepAliveEnabled(isEnabled bool) {
	carrier.isKeepAliveDisabled = !isEnabled
}

// createIdleSession returns a session whose flowCount flows were idle for ten minutes.
func createIdleSession(t *testing.T, conn *fakeSSHConn, flowCount int32) *session {
	created := &session{client: &ssh.Client{Conn: conn}, conn: &observedConn{Conn: &serverconn.Conn{Carrier: &fakeCarrier{}}}}
	created.flowCount.Store(flowCount)
	conn.receivedCount = &created.conn.receivedCount
	conn.receivedCount.Store(1)
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 10*time.Minute)
		defer cancel()
		created.runKeepAlive(ctx)
	})
	return created
}

func runCheck(t *testing.T, checked *session) {
	synctest.Test(t, func(*testing.T) {
		checked.startCheckIfUnverified()
		time.Sleep(2 * wakeCheckTimeout)
	})
}

func TestIdleFlowCausesOneKeepAlivePerMinute(t *testing.T) {
	conn := &fakeSSHConn{isAnswering: true}

	createIdleSession(t, conn, 1)

	require.EqualValues(t, 10, conn.requestCount.Load())
}

func TestUnansweredKeepAliveMarksTheSessionAndLeavesItOpen(t *testing.T) {
	conn := &fakeSSHConn{}

	silent := createIdleSession(t, conn, 1)

	require.True(t, silent.isSilent.Load())
	require.False(t, conn.isClosed.Load())
}

func TestUnusedSessionSendsNoKeepAlive(t *testing.T) {
	conn := &fakeSSHConn{isAnswering: true}

	unused := createIdleSession(t, conn, 0)

	require.Zero(t, conn.requestCount.Load())
	require.True(t, unused.conn.Carrier.(*fakeCarrier).isKeepAliveDisabled)
}

func TestCheckKeepsAnUnusedSessionThatAnswers(t *testing.T) {
	conn := &fakeSSHConn{isAnswering: true}

	runCheck(t, createIdleSession(t, conn, 0))

	require.EqualValues(t, 1, conn.requestCount.Load())
	require.False(t, conn.isClosed.Load())
}

func TestCheckClosesAnUnusedSessionThatIsSilent(t *testing.T) {
	conn := &fakeSSHConn{}

	runCheck(t, createIdleSession(t, conn, 0))

	require.True(t, conn.isClosed.Load())
}
