package ssh

import (
	"sync"
	"time"

	"homeport/core/internal/outbound/serverconn"
)

// wakeCheckTimeout includes the time in which a mobile radio leaves its idle state.
const wakeCheckTimeout = 1500 * time.Millisecond

// checkSessionsAfterSuspend retires the logins that no longer answer. No keepalive
// is sent during suspend, so a NAT may have dropped them.
func (proxy *proxy) checkSessionsAfterSuspend() {
	proxy.wakeCheckMutex.Lock()
	defer proxy.wakeCheckMutex.Unlock()
	if proxy.suspendDetector.TakeSuspendedTime() == 0 {
		return
	}
	var checks sync.WaitGroup
	for _, shared := range append([]*serverconn.Shared[*session]{proxy.primary}, proxy.extras...) {
		checks.Go(func() {
			if session, isOpen := shared.PeekConnection(); isOpen && !session.answersWithin(wakeCheckTimeout) {
				shared.DiscardConnection()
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
