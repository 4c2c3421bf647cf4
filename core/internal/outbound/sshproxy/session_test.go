package sshproxy

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"
)

type fakeSSHConn struct {
	ssh.Conn
	isAnswering, isClosed       bool
	receivedCount, requestCount atomic.Int64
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
	conn.isClosed = true
	return nil
}

func runKeepAliveForTenMinutes(t *testing.T, conn *fakeSSHConn) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 10*time.Minute)
		defer cancel()
		runKeepAlive(ctx, conn, &conn.receivedCount)
	})
}

func TestIdleSessionSendsOneKeepAlivePerMinute(t *testing.T) {
	conn := &fakeSSHConn{isAnswering: true}

	runKeepAliveForTenMinutes(t, conn)

	require.EqualValues(t, 10, conn.requestCount.Load())
}

func TestUnansweredKeepAliveClosesSession(t *testing.T) {
	conn := &fakeSSHConn{}

	runKeepAliveForTenMinutes(t, conn)

	require.True(t, conn.isClosed)
}
