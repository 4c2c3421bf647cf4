package session

import (
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns/dnstest"
)

// startPhoneWithChangingAnswers uses a tunnel DNS that never repeats an address.
func startPhoneWithChangingAnswers(t *testing.T) (*phone, contract.TunnelProfile) {
	var queryCount atomic.Int32
	answerQuery := func(query dnstest.Query) *wire.Msg {
		return dnstest.NewAnswer(query, fmt.Sprintf("600 A 203.0.113.%d", queryCount.Add(1)))
	}
	profile := startDestinations(t, startServer(t, "vless"), serverFault{answerQuery: answerQuery})
	p := startPhone(t, profile)
	p.waitForOutcome(10 * time.Second)
	return p, profile
}

func TestDNSCacheOutlivesAReconnectToTheSameServer(t *testing.T) {
	p, _ := startPhoneWithChangingAnswers(t)
	address := p.lookUpSite()

	p.controller.SetNetwork(contract.Network{ID: "mobile"})

	require.True(t, address.IsValid())
	require.Equal(t, address, p.lookUpSite())
}

func TestDNSCacheEndsWithASwitchOfServer(t *testing.T) {
	p, profile := startPhoneWithChangingAnswers(t)
	address := p.lookUpSite()

	profile.Server, profile.SplitMode = startServer(t, "vless"), contract.SplitModeOff
	require.NoError(t, p.controller.Start(contract.Profile{Mode: contract.ModeTunnel, Tunnel: &profile}))

	require.True(t, address.Less(p.lookUpSite()))
}
