package outbound

import (
	"context"
	"net/netip"
)

type (
	replayLimitKey   struct{}
	resolverDialKey  struct{}
	sourceAddressKey struct{}
)

// WithReplayLimit tells DialTCP that the first byteCount bytes of the flow may
// reach its destination twice. Only such a flow gets a pooled connection, because
// that can prove to be stale after the bytes were sent.
func WithReplayLimit(ctx context.Context, byteCount int) context.Context {
	return WithReplayLimitFunc(ctx, func() int { return byteCount })
}

// WithReplayLimitFunc is WithReplayLimit for a limit that depends on the first
// payload. getByteCount may block briefly, and is called only during DialTCP.
func WithReplayLimitFunc(ctx context.Context, getByteCount func() int) context.Context {
	return context.WithValue(ctx, replayLimitKey{}, getByteCount)
}

// GetReplayLimit returns the replay limit of ctx, or 0. It may block briefly.
func GetReplayLimit(ctx context.Context) int {
	if getByteCount, hasLimit := ctx.Value(replayLimitKey{}).(func() int); hasLimit {
		return getByteCount()
	}
	return 0
}

// WithResolverDial marks the dials that carry lookups, which leave an early dial to its flow.
func WithResolverDial(ctx context.Context) context.Context {
	return context.WithValue(ctx, resolverDialKey{}, true)
}

// IsResolverDial reports whether ctx derives from WithResolverDial.
func IsResolverDial(ctx context.Context) bool {
	return ctx.Value(resolverDialKey{}) != nil
}

// WithSourceAddress tells ListenUDP the address of the app's socket.
func WithSourceAddress(ctx context.Context, source netip.AddrPort) context.Context {
	return context.WithValue(ctx, sourceAddressKey{}, source)
}

// GetSourceAddress returns the source of WithSourceAddress, or the zero value.
func GetSourceAddress(ctx context.Context) netip.AddrPort {
	source, _ := ctx.Value(sourceAddressKey{}).(netip.AddrPort)
	return source
}
