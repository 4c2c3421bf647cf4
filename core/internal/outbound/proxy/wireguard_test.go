package proxy_test

import (
	"bytes"
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.zx2c4.com/wireguard/device"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

func startWireGuard(t *testing.T) contract.Server {
	return testserver.Start(t, contract.Server{Protocol: "wireguard"})
}

func newTunnel(t *testing.T, server contract.Server, network *underlay.Network) outbound.IPTunnel {
	created, err := proxy.New(server, network)
	require.NoError(t, err)
	t.Cleanup(func() { created.Close() })
	return created.(outbound.IPTunnel)
}

// captureDatagrams returns server at a port that records its datagrams and never answers.
func captureDatagrams(t *testing.T, server contract.Server) (contract.Server, <-chan []byte) {
	datagrams := make(chan []byte, 100)
	server.Port = int(testserver.StartUDP(t, func(payload []byte, _ netip.AddrPort) []byte {
		datagrams <- bytes.Clone(payload)
		return nil
	}).Port())
	return server, datagrams
}

func TestWireGuardCarriesTCPAndUDP(t *testing.T) {
	client := newProxy(t, startWireGuard(t))

	requireTCP(t, client)
	requireUDP(t, client)
}

func TestWireGuardRefusesADestinationWithoutARoute(t *testing.T) {
	templates := map[string]contract.Server{
		"outside AllowedIPs":           {Protocol: "wireguard", AllowedIPs: "10.0.0.0/8, ::/0"},
		"no address in that IP family": {Protocol: "wireguard", LocalAddresses: "fd08::2"},
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		client := newProxy(t, testserver.Start(t, template))

		_, tcpErr := client.DialTCP(t.Context(), testserver.StartTCPEcho(t).String())
		_, udpErr := client.ListenUDP(t.Context(), testserver.StartUDPEcho(t))

		require.ErrorIs(t, tcpErr, outbound.ErrNoRoute)
		require.ErrorIs(t, udpErr, outbound.ErrUDPRefused)
	})
}

func TestWireGuardRefusesALaterDatagramOutsideAllowedIPs(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "wireguard", AllowedIPs: "127.0.0.1"})
	conn := listenUDP(t, newProxy(t, server), testserver.StartUDPEcho(t))

	_, err := conn.WriteToUDPAddrPort([]byte("query"), netip.MustParseAddrPort("127.0.0.2:9"))

	require.ErrorIs(t, err, outbound.ErrUDPRefused)
}

func TestWireGuardDialsTheRoutableAddressOfAHostname(t *testing.T) {
	server := testserver.Start(t, contract.Server{Protocol: "wireguard", LocalAddresses: "10.8.0.2"})
	client, destination := newTunnel(t, server, underlay.New(&testplatform.Platform{})), testserver.StartTCPEcho(t)
	client.SetHostResolver(func(context.Context, string) ([]netip.Addr, error) {
		return []netip.Addr{netip.IPv6Loopback(), destination.Addr()}, nil
	})

	stream, err := client.DialTCP(t.Context(), fmt.Sprintf("site.example.test:%d", destination.Port()))

	require.NoError(t, err)
	requireEcho(t, stream, 100)
}

func TestWireGuardWithAWrongKeyTimesOut(t *testing.T) {
	wrongKey := base64.StdEncoding.EncodeToString(testserver.GenerateBytes(32))
	changes := map[string]func(*contract.Server){
		"private":   func(server *contract.Server) { server.PrivateKey = wrongKey },
		"public":    func(server *contract.Server) { server.PublicKey = wrongKey },
		"preshared": func(server *contract.Server) { server.PresharedKey = wrongKey },
	}
	runConcurrently(t, changes, func(t *testing.T, change func(*contract.Server)) {
		server := startWireGuard(t)
		change(&server)

		require.Equal(t, newFailure(contract.FailureTimeout, contract.StagePort), getFailure(t, newProxy(t, server), stallTimeout))
	})
}

func TestWireGuardNeverUsesAnUnprotectedSocket(t *testing.T) {
	platform := &testplatform.Platform{ProtectSocketFunc: func(int32) error { return errors.New("protect failed") }}

	require.Equal(t, contract.FailureInternalError, getFailure(t, newProxyOnPlatform(t, startWireGuard(t), platform), testTimeout).Code)
}

func TestWireGuardCloseEndsBusyFlows(t *testing.T) {
	client, destination := newProxy(t, startWireGuard(t)), testserver.StartUDPEcho(t)
	stream, conn := dialStream(t, client, testserver.StartTCPEcho(t)), listenUDP(t, client, destination)
	time.AfterFunc(20*time.Millisecond, func() { client.Close() })

	var writeErr error
	for writeErr == nil {
		_, writeErr = conn.WriteToUDPAddrPort([]byte("payload"), destination)
	}
	_, readErr := stream.Read(make([]byte, 1))

	require.ErrorIs(t, readErr, net.ErrClosed)
}

func TestWireGuardFlowOutlivesAnotherProxyOfTheSameServer(t *testing.T) {
	server, network := startWireGuard(t), underlay.New(&testplatform.Platform{})
	stream := dialStream(t, newTunnel(t, server, network), testserver.StartTCPEcho(t))
	// Without a shared session, the flow would stall until the next handshake, 15 s later.
	require.NoError(t, stream.SetDeadline(time.Now().Add(device.KeepaliveTimeout)))
	other := newTunnel(t, server, network)

	require.NoError(t, other.Connect(t.Context()))
	requireEcho(t, stream, 100)
	require.NoError(t, other.Close())
	requireEcho(t, stream, 100)
}

func TestWireGuardSendsTheReservedBytes(t *testing.T) {
	server, datagrams := captureDatagrams(t, startWireGuard(t))
	server.Reserved = "1, 2, 255"

	client := newProxy(t, server)
	go func() { _ = client.Connect(t.Context()) }()

	require.Equal(t, []byte{device.MessageInitiationType, 1, 2, 255}, (<-datagrams)[:4])
}

func TestWireGuardSendsTheNoiseOfItsMaskFirst(t *testing.T) {
	server, datagrams := captureDatagrams(t, startWireGuard(t))
	server.FinalMask = `{"udp":[{"type":"noise","settings":{"noise":[{"type":"str","packet":"noise"}]}}]}`

	client := newProxy(t, server)
	go func() { _ = client.Connect(t.Context()) }()

	require.Equal(t, "noise", string(<-datagrams))
	require.Len(t, <-datagrams, device.MessageInitiationSize)
}

func TestWireGuardNamesAnInvalidField(t *testing.T) {
	changes := map[string]func(*contract.Server){
		"privateKey":       func(server *contract.Server) { server.PrivateKey = server.PrivateKey[4:] },
		"publicKey":        func(server *contract.Server) { server.PublicKey = "" },
		"presharedKey":     func(server *contract.Server) { server.PresharedKey = "not base64" },
		"localAddresses":   func(server *contract.Server) { server.LocalAddresses = "10.8.0.2/33" },
		"allowedIps":       func(server *contract.Server) { server.AllowedIPs = "10.0.0.0/8, home" },
		"reserved":         func(server *contract.Server) { server.Reserved = "1,2,256" },
		"mtu":              func(server *contract.Server) { server.MTU = 100 },
		"keepaliveSeconds": func(server *contract.Server) { server.KeepaliveSeconds = -1 },
	}
	valid := startWireGuard(t)
	for field, change := range changes {
		server := valid
		change(&server)

		require.Equal(t, &contract.Failure{Code: contract.FailureInvalidConfiguration, Feature: field}, getConfigurationFailure(t, server))
	}
}
