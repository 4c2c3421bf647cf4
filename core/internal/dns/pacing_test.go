package dns

import (
	"context"
	"io"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

func TestConnectionThatAProbeOpensIsPaced(t *testing.T) {
	dialer := underlay.New(&testplatform.Platform{}).NewServerDialer(underlay.DialPlan{IsSequential: true})
	exchange := newPersistentExchange(t.Context(), func(ctx context.Context) (connection, error) {
		return nil, dialer.RunHandshake(ctx, netip.Addr{}, "", func() error { return io.EOF })
	})

	require.ErrorIs(t, sendTestQuery(underlay.WithPacing(t.Context()), exchange), io.EOF)

	require.Positive(t, dialer.GetProgress().QueueTime)
}
