package serverconn

import (
	"context"

	"homeport/core/internal/outbound"
)

type leaseKey struct{}

// Lease is a caller's promise to repeat its request on a new connection if a pooled
// one proves to be stale, as it does after a NAT has lost its mappings.
type Lease struct {
	confirm   func()
	resetPool func() (resetCount int)
}

// WithLease lets a dial with the returned context take a pooled connection, if ctx
// has a replay limit.
func WithLease(ctx context.Context) (context.Context, *Lease) {
	lease := &Lease{}
	return context.WithValue(ctx, leaseKey{}, lease), lease
}

// IsPooled reports whether the dial took a pooled connection. The other methods require that.
func (lease *Lease) IsPooled() bool {
	return lease.confirm != nil
}

// ConfirmConnection ends the period in which unacknowledged data fails the connection early.
func (lease *Lease) ConfirmConnection() {
	lease.confirm()
}

// ReportStaleConnection empties the pool, whose other connections share the cause.
func (lease *Lease) ReportStaleConnection() {
	lease.resetPool()
}

// GrantLease lets a dial with ctx use connection, an idle one that no Pool holds. It
// returns false if the caller could not repeat its request. closeIdle closes the other idle ones.
func GrantLease(ctx context.Context, connection Poolable, closeIdle func() (closedCount int)) (isGranted bool) {
	if !isReplayable(ctx) {
		return false
	}
	*getLease(ctx) = Lease{confirm: connection.EnableUserTimeout(), resetPool: closeIdle}
	return true
}

func getLease(ctx context.Context) *Lease {
	lease, _ := ctx.Value(leaseKey{}).(*Lease)
	return lease
}

// isReplayable may wait for the first payload of the flow.
func isReplayable(ctx context.Context) bool {
	return getLease(ctx) != nil && outbound.GetReplayLimit(ctx) > 0
}
