package dns

import (
	"context"
	"net"
	"testing"
	"testing/synctest"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/panics"
)

func panicOnExchange(context.Context, []byte) ([]byte, error) {
	panic("exchange fault")
}

func TestPendingQueryEndsWhileItsUpstreamKeepsBeingReplaced(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		waitForCancel := func(ctx context.Context, _ []byte) ([]byte, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		}
		var forwarder Forwarder
		defer forwarder.Close()
		forwarder.UseTunnel(waitForCancel, nil)
		query, err := newTestQuery().Pack()
		require.NoError(t, err)
		responses := make(chan []byte, 1)
		go func() { responses <- forwarder.AnswerUDP(t.Context(), query) }()

		for range 15 {
			time.Sleep(time.Second)
			forwarder.UseTunnel(waitForCancel, nil)
		}

		assert.Len(t, responses, 1)
	})
}

func TestPanicDuringATCPQueryGivesServerFailure(t *testing.T) {
	client, server := net.Pipe()
	defer client.Close()
	go serveTCP(t.Context(), server, panicOnExchange)
	conn := &wire.Conn{Conn: client}

	require.NoError(t, conn.WriteMsg(newTestQuery()))
	response, err := conn.ReadMsg()

	require.NoError(t, err)
	assert.Equal(t, wire.RcodeServerFailure, response.Rcode)
}

func TestPanicDuringATestQueryIsAnError(t *testing.T) {
	assert.ErrorIs(t, sendTestQuery(t.Context(), panicOnExchange), panics.ErrRecovered)
}
