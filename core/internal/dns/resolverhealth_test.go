package dns

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
	"homeport/core/internal/testplatform"
)

// runHealthTest sends one lookup of siteName, which the resolver never answers.
// It ignores every other name too while isSilent is set.
func runHealthTest(t *testing.T, isInitiallySilent bool, test func(t *testing.T, health *resolverHealth, isSilent *atomic.Bool)) {
	synctest.Test(t, func(t *testing.T) {
		var isSilent atomic.Bool
		isSilent.Store(isInitiallySilent)
		health := &resolverHealth{lifetime: t.Context(), onStatusChange: func() {}}
		health.resolver = func(ctx context.Context, query []byte) ([]byte, error) {
			if question, _, _ := parseQuestion(query); isSilent.Load() || question.Name == siteName {
				<-ctx.Done()
				return nil, ctx.Err()
			}
			return testplatform.NewResolver()(query)
		}
		go func() { _, _ = Lookup(t.Context(), health.exchange, siteName, wire.TypeA) }()
		time.Sleep(10 * time.Second)
		test(t, health, &isSilent)
	})
}

func TestSilentResolverIsReportedWithinTenSeconds(t *testing.T) {
	runHealthTest(t, true, func(t *testing.T, health *resolverHealth, _ *atomic.Bool) {
		assert.True(t, health.hasFailure())
	})
}

func TestOneUnansweredNameIsNoResolverFailure(t *testing.T) {
	runHealthTest(t, false, func(t *testing.T, health *resolverHealth, _ *atomic.Bool) {
		assert.False(t, health.hasFailure())
	})
}

func TestReturnOfAResolverIsDetectedWithoutALookup(t *testing.T) {
	runHealthTest(t, true, func(t *testing.T, health *resolverHealth, isSilent *atomic.Bool) {
		isSilent.Store(false)
		time.Sleep(10 * time.Second)

		assert.False(t, health.hasFailure())
	})
}

func TestControlReportsARefusingResolverBeforeAnyLookup(t *testing.T) {
	control := startControl(t, newNetwork(), dnstest.Start(t, "a", refuseQuery).Plain)

	assert.Eventually(t, control.IsResolverFailing, 20*time.Second, 5*time.Millisecond)
}

func TestControlAsksTheNetworkForANameThatTheCustomResolverLacks(t *testing.T) {
	custom := dnstest.Start(t, contract.CustomResolverID, answerNameError).Plain
	control := startControl(t, newNetwork("printer.lan. 60 A 192.168.1.20"), custom)

	assert.Len(t, resolveName(t, control.Forwarder, "printer.lan.").Answer, 1)
}
