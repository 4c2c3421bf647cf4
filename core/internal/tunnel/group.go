package tunnel

import (
	"slices"
	"time"

	"homeport/core/internal/contract"
)

// The handshakes of the races that apps' traffic causes must not use up a data plan.
const (
	minRaceInterval       = 30 * time.Second
	raceIntervalPerServer = 3 * time.Second
	shortRaceSize         = int(minRaceInterval / raceIntervalPerServer)
	// A server that accepts no TCP connection costs only SYN segments.
	raceIntervalPerUnreachedServer = raceIntervalPerServer / 10
)

func (t *Tunnel) isRaceDue() bool {
	return t.config.Clock.Since(t.lastRaceTime) >= minRaceInterval
}

// limitRaceSize returns only the best of a large group that has raced recently.
func (t *Tunnel) limitRaceSize(servers []contract.Server) []contract.Server {
	if t.config.Clock.Since(t.lastLongRaceTime) >= t.longRaceInterval {
		return servers
	}
	return servers[:min(len(servers), shortRaceSize)]
}

// getRaceInterval returns the share of c in the wait between two long races.
func (c *connection) getRaceInterval() time.Duration {
	failure := c.result.Failure
	isUnreached := failure != nil && (failure.Stage == contract.StageName || failure.Stage == contract.StagePort)
	if isUnreached && !c.candidate.Dialer.GetProgress().HasStartedHandshake {
		return raceIntervalPerUnreachedServer
	}
	return raceIntervalPerServer
}

// hasChosenServer is false until a race of Automatic has a winner.
func (t *Tunnel) hasChosenServer() bool {
	return t.status.ActiveServer.ID != "" && !t.status.HasGroupFailed
}

// selectActiveServer makes the server that Automatic has chosen the Server of
// profile. It returns false when Automatic has to choose one from profile.
func (t *Tunnel) selectActiveServer(profile *contract.TunnelProfile) bool {
	if !profile.IsAutomatic {
		return true
	}
	group := listGroup(*profile)
	index := slices.IndexFunc(group, func(server contract.Server) bool { return server.ID == t.status.ActiveServer.ID })
	if index < 0 || !t.hasChosenServer() {
		return false
	}
	profile.Server = group[index]
	profile.FailoverServers = slices.Delete(group, index, index+1)
	return true
}

// reportGroupChange compares the servers of the profile with those of previous, in any order.
func (t *Tunnel) reportGroupChange(previous contract.TunnelProfile) {
	isKnown := map[contract.Server]bool{}
	for _, server := range listGroup(previous) {
		isKnown[getConnectionFields(server)] = true
	}
	hasNewServer := slices.ContainsFunc(listGroup(t.profile), func(server contract.Server) bool { return !isKnown[getConnectionFields(server)] })
	if hasNewServer || len(t.profile.FailoverServers) != len(previous.FailoverServers) {
		t.handleEvent(groupRefreshed{hasNewServer})
	}
}

// listGroup returns a new slice, best server first.
func listGroup(profile contract.TunnelProfile) []contract.Server {
	return append([]contract.Server{profile.Server}, profile.FailoverServers...)
}

// getConnectionFields clears the fields that do not affect a connection.
func getConnectionFields(server contract.Server) contract.Server {
	server.Name, server.SubscriptionID, server.CreatedAt, server.ExpiresAt = "", "", "", ""
	return server
}

func isSameServer(first, second contract.Server) bool {
	return getConnectionFields(first) == getConnectionFields(second)
}
