package outbound

import (
	"context"
	"io"
	"net"
	"sync"
)

// Scope owns the sockets and flows of one Outbound, so that Close ends them all.
type Scope struct {
	ctx    context.Context
	cancel context.CancelFunc

	mutex     sync.Mutex
	resources map[io.Closer]struct{}
}

// NewScope returns an open Scope.
func NewScope() *Scope {
	ctx, cancel := context.WithCancel(context.Background())
	return &Scope{ctx: ctx, cancel: cancel, resources: map[io.Closer]struct{}{}}
}

// GetContext returns a context that Close cancels.
func (scope *Scope) GetContext() context.Context {
	return scope.ctx
}

// BindContext derives a context that Close cancels with the cause net.ErrClosed.
func (scope *Scope) BindContext(parent context.Context) (context.Context, context.CancelFunc) {
	ctx, cancel := context.WithCancelCause(parent)
	if scope.ctx.Err() != nil {
		cancel(net.ErrClosed)
	}
	stop := context.AfterFunc(scope.ctx, func() { cancel(net.ErrClosed) })
	return ctx, func() {
		stop()
		cancel(nil)
	}
}

// Add registers resource. After Close, it closes resource and returns net.ErrClosed.
func (scope *Scope) Add(resource io.Closer) error {
	scope.mutex.Lock()
	isOpen := scope.resources != nil
	if isOpen {
		scope.resources[resource] = struct{}{}
	}
	scope.mutex.Unlock()
	if !isOpen {
		resource.Close()
		return net.ErrClosed
	}
	return nil
}

// Release unregisters and closes resource.
func (scope *Scope) Release(resource io.Closer) error {
	scope.mutex.Lock()
	delete(scope.resources, resource)
	scope.mutex.Unlock()
	return resource.Close()
}

// Close cancels the contexts and closes every registered resource.
func (scope *Scope) Close() error {
	scope.cancel()
	scope.mutex.Lock()
	resources := scope.resources
	scope.resources = nil
	scope.mutex.Unlock()
	for resource := range resources {
		resource.Close()
	}
	return nil
}
