package dns

import (
	"context"
	"sync"
	"time"

	"homeport/core/internal/panics"
)

const (
	// overdueLookupTime is the age at which a pending lookup causes a health check.
	overdueLookupTime = 2 * time.Second
	// A failing resolver is checked at doubling intervals up to maxHealthInterval.
	// After that, the lookups of apps show when it is back.
	minHealthInterval = 2 * time.Second
	maxHealthInterval = 32 * time.Second
)

// resolverHealth tracks whether the resolver of Control answers. One name can
// fail by itself, so only a test query marks the resolver as failing.
type resolverHealth struct {
	lifetime       context.Context
	resolver       ExchangeFunc
	onStatusChange func()

	mutex      sync.Mutex
	isFailing  bool
	isChecking bool
}

func (health *resolverHealth) exchange(ctx context.Context, query []byte) ([]byte, error) {
	defer time.AfterFunc(overdueLookupTime, health.startCheck).Stop()
	response, err := health.resolver(ctx, query)
	if err == nil && !isErrorResponse(response) {
		health.setFailing(false)
	} else {
		health.startCheck()
	}
	return response, err
}

func (health *resolverHealth) startCheck() {
	health.mutex.Lock()
	defer health.mutex.Unlock()
	if !health.isChecking && !health.isFailing {
		health.isChecking = true
		go panics.Run(health.runChecks)
	}
}

func (health *resolverHealth) runChecks() {
	health.testResolver()
	health.mutex.Lock()
	health.isChecking = false
	health.mutex.Unlock()
	for interval := minHealthInterval; interval <= maxHealthInterval && health.hasFailure(); interval *= 2 {
		select {
		case <-time.After(interval):
			health.testResolver()
		case <-health.lifetime.Done():
			return
		}
	}
}

func (health *resolverHealth) testResolver() {
	ctx, cancel := context.WithTimeout(health.lifetime, QueryTimeout)
	defer cancel()
	health.setFailing(sendTestQuery(ctx, rejectErrorResponse(health.resolver)) != nil)
}

func (health *resolverHealth) hasFailure() bool {
	health.mutex.Lock()
	defer health.mutex.Unlock()
	return health.isFailing
}

func (health *resolverHealth) setFailing(isFailing bool) {
	health.mutex.Lock()
	defer health.mutex.Unlock()
	if health.isFailing != isFailing {
		health.isFailing = isFailing
		health.onStatusChange()
	}
}
