package ssh

import (
	"sync"
	"time"

	"homeport/core/internal/outbound/serverconn"
)

// wakeCheckTimeout includes the time in which a mobile radio leaves its idle state.
const wakeCheckTimeout = 1500 * time.Millisecond

// retireUnresponsiveSessions checks the logins that have left a keepalive unanswered.
// After a suspend it checks all, since a NAT may have dropped them for lack of keepalives.
func (proxy *proxy) retireUnresponsiveSessions() {
	proxy.wakeCheckMutex.Lock()
	defer proxy.wakeCheckMutex.Unlock()
	hasSuspended := proxy.suspendDetector.TakeSuspendedTime() > 0
	var checks sync.WaitGroup
	for _, shared := range append([]*serverconn.Shared[*session]{proxy.primary}, proxy.extras...) {
		session, isOpen := shared.PeekConnection()
		if !isOpen || (!session.isSilent.Swap(false) && !hasSuspended) {
			continue
		}
		checks.Go(func() {
			if !session.answersWithin(wakeCheckTimeout) {
				shared.RetireConnection(session)
				proxy.hasUnresponsiveSession.Store(true)
				session.isRetired.Store(true)
				session.closeIfDrained()
			}
		})
	}
	checks.Wait()
}

func (session *session) answersWithin(timeout time.Duration) bool {
	result := make(chan error, 1)
	go func() { result <- sendKeepAlive(session.client) }()
	select {
	case err := <-result:
		return err == nil
	case <-time.After(timeout):
		return false
	}
}

// closeIfDrained spares the flows of a retired session, which may only be slow.
func (session *session) closeIfDrained() {
	if session.isRetired.Load() && session.flowCount.Load() == 0 {
		session.client.Close()
	}
}
