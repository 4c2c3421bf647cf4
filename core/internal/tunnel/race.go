package tunnel

import (
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"homeport/core/internal/contract"
	"homeport/core/internal/health"
	"homeport/core/internal/outbound"
)

const (
	// The interval between two starts shrinks from initialStartInterval, so a
	// working best server wins after few handshakes and a dead list is covered quickly.
	initialStartInterval = 250 * time.Millisecond
	minStartInterval     = 10 * time.Millisecond
	// handshakeLoadDelay is added for each candidate that answers, because
	// handshakes load a slow link and silent servers do not.
	handshakeLoadDelay = 20 * time.Millisecond
	// maxCandidateCount bounds memory and sockets.
	maxCandidateCount = 256
)

// race verifies servers in order, without waiting for each one. Automatic and
// Failover both use it. A candidate carries no flow until it is taken, so the
// exit address never changes without notice.
type race struct {
	queue []contract.Server
	// candidates are pending or have a verified login, best first.
	candidates []*connection
	// onResult runs under the lock. A failed candidate is already closed.
	onResult      func(candidate *connection)
	sshLogins     *semaphore.Weighted
	isLong        bool
	startInterval time.Duration
	startTimer    timer
	// graceTimer runs while a usable candidate waits for better ones.
	graceTimer timer
}

// listRaceServers returns the group, best first, without repeated or rejected servers.
func (t *Tunnel) listRaceServers() (servers []contract.Server) {
	isListed := map[contract.Server]bool{}
	for _, server := range listGroup(t.profile) {
		if fields := getConnectionFields(server); !isListed[fields] && !t.rejectedServers[fields] {
			isListed[fields] = true
			servers = append(servers, server)
		}
	}
	return servers
}

func (r *race) start(t *Tunnel, servers []contract.Server, sshLoginCount int64, onResult func(*connection)) {
	r.queue, r.onResult = servers, onResult
	r.sshLogins, r.startInterval = semaphore.NewWeighted(sshLoginCount), initialStartInterval
	t.lastRaceTime = t.config.Clock.Now()
	if r.isLong = len(servers) > shortRaceSize; r.isLong {
		t.lastLongRaceTime, t.longRaceInterval = t.lastRaceTime, 0
	}
	r.startNextCandidate(t)
}

func (r *race) isRunning() bool {
	return len(r.queue) > 0 || len(r.candidates) > 0
}

func (r *race) startNextCandidate(t *Tunnel) {
	if len(r.queue) == 0 || len(r.candidates) == maxCandidateCount || r.startTimer.isPending() {
		return
	}
	candidate := t.newConnection(r.queue[0])
	candidate.loginPermit = outbound.NewLoginPermit(candidate.ctx, r.sshLogins)
	r.queue, r.candidates = r.queue[1:], append(r.candidates, candidate)
	t.verifyConnection(candidate, func(verificationEnded) { r.handleResult(t, candidate) })

	delay := r.startInterval
	for _, started := range r.candidates {
		if started.isServerReachable() || started.isServerAuthenticated() {
			delay += handshakeLoadDelay
		}
	}
	r.startInterval = max(r.startInterval*2/3, minStartInterval)
	t.startTimer(&r.startTimer, delay, func() { r.startNextCandidate(t) })
}

func (r *race) handleResult(t *Tunnel, candidate *connection) {
	if r.isLong {
		t.longRaceInterval += candidate.getRaceInterval()
	}
	switch {
	case candidate.isVerified:
		// Every queued server ranks below this one.
		r.queue = nil
	case !candidate.result.IsLoginVerified:
		r.takeCandidate(candidate).close()
		if health.IsTerminal(t.applyNetworkCause(candidate.result.Failure)) {
			t.rejectedServers[getConnectionFields(candidate.server)] = true
		}
	}
	r.startNextCandidate(t)
	r.onResult(candidate)
}

// takeCandidate passes the ownership of candidate to the caller.
func (r *race) takeCandidate(candidate *connection) *connection {
	r.candidates = removeConnection(r.candidates, candidate)
	return candidate
}

// takeBestCandidate requires a candidate with a verified login.
func (r *race) takeBestCandidate() *connection {
	return r.takeCandidate(r.getBestCandidate())
}

func (r *race) getBestCandidate() *connection {
	return slices.MaxFunc(r.candidates, func(first, second *connection) int {
		return countVerifiedFacts(first) - countVerifiedFacts(second)
	})
}

// closeOutrankedCandidates frees the SSH logins of the limited candidates that cannot win.
func (r *race) closeOutrankedCandidates() {
	best := r.getBestCandidate()
	for _, candidate := range slices.Clone(r.candidates) {
		if candidate != best && candidate.result.IsLoginVerified {
			r.takeCandidate(candidate).close()
		}
	}
}

func countVerifiedFacts(candidate *connection) (count int) {
	for _, isVerified := range []bool{candidate.result.IsLoginVerified, candidate.result.IsInternetReachable, candidate.isVerified} {
		if isVerified {
			count++
		}
	}
	return count
}

func (r *race) cancel() {
	r.startTimer.stop()
	r.graceTimer.stop()
	closeConnections(r.candidates)
	r.queue, r.candidates = nil, nil
}
