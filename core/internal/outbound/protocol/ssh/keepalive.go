package ssh

import (
	"context"
	"time"

	"golang.org/x/crypto/ssh"
)

// silenceInterval is the silence after which a keepalive is sent, and then the
// time for its answer. Idle flows cause one keepalive per two intervals.
const silenceInterval = 30 * time.Second

// runKeepAlive sends nothing while the session has no flow. It leaves a silent session
// open, since TCP outlives an outage. Any received byte counts as an answer, because on a
// saturated link the real one queues behind downloads.
func (session *session) runKeepAlive(ctx context.Context) {
	isAnswerPending := false
	for {
		previousCount := session.conn.receivedCount.Load()
		select {
		case <-ctx.Done():
			return
		case <-time.After(silenceInterval):
		}
		isUsed := session.flowCount.Load() > 0
		session.conn.SetKeepAliveEnabled(isUsed)
		switch {
		case session.conn.receivedCount.Load() > previousCount:
			isAnswerPending = false
			session.isSilent.Store(false)
		case isAnswerPending:
			session.isSilent.Store(true)
		case isUsed:
			isAnswerPending = true
			go func() { _ = sendKeepAlive(session.client) }()
		default:
			session.unverifiedCount.Store(previousCount)
		}
	}
}

// isUnverified is true from a skipped keepalive until the next received byte. A NAT may
// have dropped such a session.
func (session *session) isUnverified() bool {
	return session.unverifiedCount.Load() == session.conn.receivedCount.Load()
}

// startCheckIfUnverified closes the session unless it answers in time. It does not
// block, so that a flow on a session that is still alive loses no round trip.
func (session *session) startCheckIfUnverified() {
	if !session.isUnverified() || session.isChecking.Swap(true) {
		return
	}
	go func() { _ = sendKeepAlive(session.client) }()
	time.AfterFunc(wakeCheckTimeout, func() {
		if session.isUnverified() {
			session.client.Close()
		}
		session.isChecking.Store(false)
	})
}

// sendKeepAlive returns when the server has answered or conn has closed.
func sendKeepAlive(conn ssh.Conn) error {
	_, _, err := conn.SendRequest("keepalive@openssh.com", true, nil)
	return err
}
