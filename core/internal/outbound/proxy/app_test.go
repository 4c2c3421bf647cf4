package proxy_test

import (
	"context"
	"net/netip"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/policy"
	flowrelay "homeport/core/internal/relay"
	"homeport/core/internal/routing"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

// startApp returns an app whose flows pass through a TUN and the relay to dialer.
func startApp(t *testing.T, dialer outbound.Dialer) *testapp.App {
	app, platform := testapp.New(t), &testplatform.Platform{}
	upstream := flowrelay.NewUpstream(loopbackOutbound{dialer})
	handler := flowrelay.New(flowrelay.Config{
		Platform:  platform,
		Clock:     clockwork.NewRealClock(),
		GetProxy:  func(context.Context) (*flowrelay.Upstream, error) { return upstream, nil },
		NewDirect: func() outbound.Outbound { return loopbackOutbound{underlay.New(platform).NewDirect()} },
		FlowLimit: flowrelay.DefaultFlowLimit,
	})
	routes := policy.NewRoutes(routing.Rules{}, contract.Server{}, false)
	handler.SetPolicy(policy.NewTunnel(contract.TunnelProfile{}, contract.Network{}, routes, nil))
	stack, err := netstack.New(handler)
	require.NoError(t, err)
	t.Cleanup(stack.Close)
	t.Cleanup(handler.Close)
	fileDescriptor, err := app.OpenTun("")
	require.NoError(t, err)
	require.NoError(t, stack.SetDevice(int(fileDescriptor)))
	return app
}

// dialFromApp is dialStream for behaviour that the relay takes part in.
func dialFromApp(t *testing.T, dialer outbound.Dialer, destination netip.AddrPort) outbound.Stream {
	return startApp(t, dialer).ConnectTCP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, destination.Port()))
}

// loopbackOutbound sends each TCP flow to its port on loopback.
type loopbackOutbound struct{ dialer outbound.Dialer }

func (target loopbackOutbound) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	return target.dialer.DialTCP(ctx, netip.AddrPortFrom(testapp.LoopbackAddress, netip.MustParseAddrPort(address).Port()).String())
}

// ListenUDP leaves the addresses of datagrams unchanged.
func (target loopbackOutbound) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	return target.dialer.(outbound.Outbound).ListenUDP(ctx, destination)
}

func (loopbackOutbound) Close() error { return nil }
