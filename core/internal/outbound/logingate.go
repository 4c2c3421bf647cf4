package outbound

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"

	"golang.org/x/sync/semaphore"
)

// MaxSSHLoginCount is low because providers lock an account with more logins.
const MaxSSHLoginCount = 2

var errLoginLimit = errors.New("login limit is reached")

// LoginGate returns nil if a Proxy may send its credential now. It does not block.
type LoginGate func() error

// GatedProxy is a Proxy whose provider may limit the logins of an account.
type GatedProxy interface {
	// SetLoginGate must precede every dial. gate is called once the server has
	// proven its identity, so a silent server never takes a login.
	SetLoginGate(gate LoginGate)
}

// LoginPermit is the share of one server in a limited number of logins. It is
// safe for concurrent use, and a nil LoginPermit limits nothing.
type LoginPermit struct {
	requestLogin func()
	// granted is closed once the server may log in.
	granted      chan struct{}
	refusalCount atomic.Int64
}

// NewLoginPermit returns a permit that holds one unit of logins from the first
// login of its server until lifetime ends.
func NewLoginPermit(lifetime context.Context, logins *semaphore.Weighted) *LoginPermit {
	permit := &LoginPermit{granted: make(chan struct{})}
	grantLogin := func() {
		context.AfterFunc(lifetime, func() { logins.Release(1) })
		close(permit.granted)
	}
	permit.requestLogin = sync.OnceFunc(func() {
		if logins.TryAcquire(1) {
			grantLogin()
			return
		}
		go func() {
			if logins.Acquire(lifetime, 1) == nil {
				grantLogin()
			}
		}()
	})
	return permit
}

// ApplyTo limits the logins of proxy, if that is a GatedProxy.
func (permit *LoginPermit) ApplyTo(proxy Outbound) {
	if gated, isGated := proxy.(GatedProxy); isGated && permit != nil {
		gated.SetLoginGate(permit.checkLogin)
	}
}

// RunAttempt calls attempt. If that reaches its login while none is free, it is
// called again once one is, so that the wait uses up none of its timeouts.
func (permit *LoginPermit) RunAttempt(ctx context.Context, attempt func()) {
	if permit == nil {
		attempt()
		return
	}
	initialCount := permit.refusalCount.Load()
	attempt()
	if permit.refusalCount.Load() == initialCount {
		return
	}
	select {
	case <-permit.granted:
		attempt()
	case <-ctx.Done():
	}
}

func (permit *LoginPermit) checkLogin() error {
	permit.requestLogin()
	select {
	case <-permit.granted:
		return nil
	default:
		permit.refusalCount.Add(1)
		return errLoginLimit
	}
}
