package tunnel

import (
	"testing"
	"time"

	"homeport/core/internal/contract"
)

// refreshGroup replaces the group as a subscription refresh does.
func (f *fixture) refreshGroup(serverIDs ...string) {
	var servers []contract.Server
	for _, id := range serverIDs {
		servers = append(servers, contract.Server{ID: id})
	}
	f.profile.Server, f.profile.FailoverServers = servers[0], servers[1:]
	f.runAndWait(func() { f.tunnel.RefreshProfile(f.profile) })
}

func TestRefreshWithANewServerEndsAnOutageOfTheGroup(t *testing.T) {
	cases := map[string]struct {
		fault     behavior
		serverIDs []string
	}{
		"active server stays":      {refusing, []string{"0", "1", "new"}},
		"active server is removed": {refusing, []string{"1", "new"}},
		"active server is limited": {withoutInternet, []string{"0", "1", "new"}},
	}
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				f.changeNetwork(cellular, test.fault, refusing)
				f.advanceClock(10 * time.Minute)

				f.refreshGroup(test.serverIDs...)
				f.advanceClock(time.Second)

				f.requireConnectedTo("new")
			})
		})
	}
}

func TestServerThatARefreshRemovesLeavesTheRace(t *testing.T) {
	removed := behavior{delay: 3 * time.Second}
	races := map[string]func(*fixture){
		"at Connect":  func(f *fixture) { f.raceFor(0, refusing, removed, behavior{delay: 5 * time.Second}) },
		"in failover": func(f *fixture) { f.changeNetwork(cellular, refusing, removed, behavior{delay: 5 * time.Second}) },
	}
	for name, startRace := range races {
		t.Run(name, func(t *testing.T) {
			runTest(t, func(_ *testing.T, f *fixture) {
				startRace(f)
				f.advanceClock(time.Second)

				f.refreshGroup("0", "2")
				f.advanceClock(10 * time.Second)

				f.requireConnectedTo("2")
			})
		})
	}
}

func TestRefreshThatOnlyReordersTheGroupKeepsTheRace(t *testing.T) {
	runTest(t, func(_ *testing.T, f *fixture) {
		f.raceFor(2*time.Second, behavior{delay: 3 * time.Second}, silent)

		f.refreshGroup("1", "0")
		f.advanceClock(time.Second)

		f.requireConnectedTo("0")
	})
}
