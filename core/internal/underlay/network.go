// Package underlay gives access to the network beneath the VPN: protected
// sockets, the system resolver and notification of network changes.
package underlay

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"syscall"

	"homeport/core/internal/contract"
)

var (
	// ErrNetworkChanged is the cause of a context that WithNetworkChange cancelled.
	ErrNetworkChanged = errors.New("underlying network changed")
	// ErrProtectFailed means that the host did not exclude a socket from the VPN.
	ErrProtectFailed = errors.New("socket could not be protected")
)

// Network is the underlying network. It is safe for concurrent use.
type Network struct {
	platform contract.Platform

	mutex      sync.Mutex
	state      contract.Network
	generation *generation
}

// generation holds what is valid only while the network ID stays the same.
type generation struct {
	ctx    context.Context
	cancel context.CancelFunc
	hosts  hostCache
	// pacers maps a handshakeTarget to its *pacer.
	pacers sync.Map
}

func newGeneration() *generation {
	ctx, cancel := context.WithCancel(context.Background())
	return &generation{ctx: ctx, cancel: cancel}
}

// New returns a Network whose state is empty until SetState is called.
func New(platform contract.Platform) *Network {
	return &Network{platform: platform, generation: newGeneration()}
}

// SetState stores state. A different state.ID clears the host cache and cancels
// the contexts of WithNetworkChange.
func (network *Network) SetState(state contract.Network) {
	network.mutex.Lock()
	defer network.mutex.Unlock()
	if state.ID != network.state.ID {
		network.generation.cancel()
		network.generation = newGeneration()
	}
	network.state = state
}

// GetState returns the last value of SetState. Its slices must not be modified.
func (network *Network) GetState() contract.Network {
	network.mutex.Lock()
	defer network.mutex.Unlock()
	return network.state
}

// WithNetworkChange derives a context that is cancelled with the cause
// ErrNetworkChanged when the network ID changes.
func (network *Network) WithNetworkChange(parent context.Context) (context.Context, context.CancelFunc) {
	ctx, cancel := context.WithCancelCause(parent)
	stop := context.AfterFunc(network.getGeneration().ctx, func() { cancel(ErrNetworkChanged) })
	return ctx, func() {
		stop()
		cancel(nil)
	}
}

// ProtectSocket excludes socket from VPN routing. It has the signature of
// net.Dialer.Control and net.ListenConfig.Control.
func (network *Network) ProtectSocket(_, _ string, socket syscall.RawConn) error {
	var protectErr error
	controlErr := socket.Control(func(fileDescriptor uintptr) {
		protectErr = network.platform.ProtectSocket(int32(fileDescriptor))
	})
	if err := errors.Join(controlErr, protectErr); err != nil {
		return fmt.Errorf("%w: %w", ErrProtectFailed, err)
	}
	return nil
}

func (network *Network) getGeneration() *generation {
	network.mutex.Lock()
	defer network.mutex.Unlock()
	return network.generation
}
