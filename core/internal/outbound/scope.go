package outbound

import (
	"context"
	"io"
	"maps"
	"net"
	"slices"
	"sync"
)

// Scope owns the sockets and flows of one Outbound, so that Close ends them all.
type Scope struct {
	ctx    context.Context
	cancel context.CancelFunc

	mutex sync.Mutex
	// resources maps each resource to its position in the order of registration.
	resources map[io.Closer]int
	addCount  int
}

// NewScope returns an open Scope.
func NewScope() *Scope {
	ctx, cancel := context.WithCancel(context.Background())
	return &Scope{ctx: ctx, cancel: cancel, resources: map[io.Closer]int{}}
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
		scope.addCount++
		scope.resources[resource] = scope.addCount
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

// ListResources returns the registered resources.
func (scope *Scope) ListResources() []io.Closer {
	scope.mutex.Lock()
	defer scope.mutex.Unlock()
	return slices.Collect(maps.Keys(scope.resources))
}

// Close cancels the contexts and closes every registered resource, newest
// first, so that a connection can still use the socket beneath it.
func (scope *Scope) Close() error {
	scope.cancel()
	scope.mutex.Lock()
	resources := scope.resources
	scope.resources = nil
	scope.mutex.Unlock()
	compareNewestFirst := func(first, second io.Closer) int { return resources[second] - resources[first] }
	for _, resource := range slices.SortedFunc(maps.Keys(resources), compareNewestFirst) {
		resource.Close()
	}
	return nil
}
