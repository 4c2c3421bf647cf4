package dns

import (
	"context"
	"net/netip"
	"testing"

	"github.com/jonboulle/clockwork"
	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/hostname"
	"homeport/core/internal/policy"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/routingtest"
	"homeport/core/internal/testplatform"
)

type routerFixture struct {
	*Router
	// resolverLog names the resolver of each query that left the Router.
	resolverLog []string
}

func newRouterFixture(t *testing.T) *routerFixture {
	f := &routerFixture{}
	newExchange := func(resolverName, address string) ExchangeFunc {
		return func(_ context.Context, query []byte) ([]byte, error) {
			f.resolverLog = append(f.resolverLog, resolverName)
			return testplatform.NewResolver("bank.ir. 60 A " + address)(query)
		}
	}
	tunnel, tunnelUpstream := &Forwarder{}, newUpstream()
	tunnelUpstream.exchange = newExchange("tunnel", "203.0.113.1")
	tunnel.replaceUpstream(tunnelUpstream)
	f.Router = NewRouter(tunnel, newExchange("network", "198.51.100.1"), hostname.NewTable(clockwork.NewFakeClock()))
	t.Cleanup(tunnel.Close)
	t.Cleanup(f.Close)
	rules := routingtest.CompileLists(t, routingtest.NewList(routing.SourceUser, "direct ir", "server news.ir", "block ads.ir", "direct 0.0.0.0/0"))
	f.SetRules(policy.NewRoutes(rules, contract.Server{}, true))
	return f
}

func (f *routerFixture) lookUp(t *testing.T, name string) *wire.Msg {
	response, err := Lookup(t.Context(), func(ctx context.Context, query []byte) ([]byte, error) { return f.AnswerUDP(ctx, query), nil }, name, wire.TypeA)
	require.NoError(t, err)
	return response
}

func TestOnlyDirectNamesReachTheNetworkResolver(t *testing.T) {
	for name, expected := range map[string]string{"BANK.ir": "network", "news.ir": "tunnel", "ir.example": "tunnel", `secret\.ir`: "tunnel", "printer.lan": "tunnel"} {
		f := newRouterFixture(t)

		f.lookUp(t, name)

		assert.Equal(t, []string{expected}, f.resolverLog, name)
	}
}

func TestABlockedNameIsNotFoundWithoutAQuery(t *testing.T) {
	f := newRouterFixture(t)

	assert.Equal(t, wire.RcodeNameError, f.lookUp(t, "www.ads.ir").Rcode)
	assert.Empty(t, f.resolverLog)
}

func TestHasAddressAcceptsTheAnswersOfBothResolversAndNoOthers(t *testing.T) {
	for address, expected := range map[string]bool{"198.51.100.1": true, "203.0.113.1": true, "203.0.113.2": false} {
		assert.Equal(t, expected, newRouterFixture(t).HasAddress(t.Context(), "bank.ir", netip.MustParseAddr(address)), address)
	}
}

func TestHasAddressKeepsOtherNamesFromTheNetworkResolver(t *testing.T) {
	f := newRouterFixture(t)

	f.HasAddress(t.Context(), "news.ir", netip.MustParseAddr("198.51.100.1"))

	assert.NotContains(t, f.resolverLog, "network")
}

func TestDirectAnswersAreCachedUntilTheNetworkChanges(t *testing.T) {
	f := newRouterFixture(t)
	f.lookUp(t, "bank.ir")
	f.lookUp(t, "bank.ir")

	f.ResetDirectCache()
	f.lookUp(t, "bank.ir")

	assert.Len(t, f.resolverLog, 2)
}
