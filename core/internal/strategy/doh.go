package strategy

import (
	"context"
	"fmt"
	"net/netip"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/underlay"
)

const (
	lookupTimeout = 5 * time.Second
	// dohReuseTime bounds how often the retries for a dead server send its name out.
	dohReuseTime = 30 * time.Second
)

type lookupFunc = func() ([]netip.Addr, error)

// dohClient looks up the names of servers outside the tunnel. The searches of
// one dohReuseTime share its connections and its results.
type dohClient struct {
	network *underlay.Network

	mutex sync.Mutex
	// sessions has one entry for each network and list of resolvers.
	sessions map[string]*dohSession
}

type dohSession struct {
	exchange dns.ExchangeFunc
	lookups  map[string]lookupFunc
}

// lookupHost blocks for up to lookupTimeout.
func (client *dohClient) lookupHost(resolvers []contract.Resolver, host string) ([]netip.Addr, error) {
	client.mutex.Lock()
	session := client.getSession(resolvers)
	if session.lookups[host] == nil {
		session.lookups[host] = sync.OnceValues(func() ([]netip.Addr, error) {
			ctx, cancel := context.WithTimeout(context.Background(), lookupTimeout)
			defer cancel()
			return underlay.LookupHost(ctx, session.exchange, host)
		})
	}
	lookup := session.lookups[host]
	client.mutex.Unlock()
	return lookup()
}

// getSession requires the mutex.
func (client *dohClient) getSession(resolvers []contract.Resolver) *dohSession {
	key := fmt.Sprint(client.network.GetState().ID, resolvers)
	if client.sessions[key] == nil {
		lifetime, cancel := context.WithCancel(context.Background())
		client.sessions[key] = &dohSession{dns.NewBootstrapExchange(lifetime, client.network, resolvers), map[string]lookupFunc{}}
		time.AfterFunc(dohReuseTime+lookupTimeout, cancel)
		time.AfterFunc(dohReuseTime, func() {
			client.mutex.Lock()
			defer client.mutex.Unlock()
			delete(client.sessions, key)
		})
	}
	return client.sessions[key]
}
