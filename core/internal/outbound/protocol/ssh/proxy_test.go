package ssh

import (
	"context"
	"fmt"
	"io"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

// startNAT forwards to serverPort. dropMappings makes it discard the uploads of the open connections.
func startNAT(t *testing.T, serverPort int) (port int, dropMappings func()) {
	var generation atomic.Int32
	address := testserver.StartTCP(t, func(client net.Conn) {
		initialGeneration := generation.Load()
		server, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", serverPort))
		if err != nil {
			return
		}
		defer server.Close()
		go func() { _, _ = io.Copy(client, server) }()
		buffer := make([]byte, 4096)
		for size, err := client.Read(buffer); err == nil; size, err = client.Read(buffer) {
			if generation.Load() == initialGeneration {
				_, _ = server.Write(buffer[:size])
			}
		}
	})
	return int(address.Port()), func() { generation.Add(1) }
}

// loginBehindNAT returns a proxy, its login and the dropMappings of startNAT.
func loginBehindNAT(t *testing.T) (client outbound.Proxy, login *session, dropMappings func()) {
	server := testserver.Start(t, contract.Server{Protocol: "ssh"})
	port, dropMappings := startNAT(t, server.Port)
	connector := serverconn.NewConnector(underlay.New(&testplatform.Platform{}))
	t.Cleanup(func() { connector.Close() })
	endpoint := &serverconn.Endpoint{Connector: connector, Host: "127.0.0.1", Port: port}
	client, err := New(connector, endpoint, Options{User: server.User, Password: server.Password, ConfirmedHostKey: server.ConfirmedHostKey})
	require.NoError(t, err)
	login, err = client.(*proxy).primary.GetConnection(t.Context())
	require.NoError(t, err)
	require.NoError(t, sendKeepAlive(login.client))
	return client, login, dropMappings
}

func TestFlowOpensOnANewLoginWhenTheUnusedOneWasDropped(t *testing.T) {
	client, unused, dropMappings := loginBehindNAT(t)
	dropMappings()
	unused.unverifiedCount.Store(unused.conn.receivedCount.Load())

	_, err := client.DialTCP(t.Context(), testserver.StartTCPEcho(t).String())

	require.NoError(t, err)
	require.True(t, unused.IsClosed())
}

func TestFlowOpensOnANewLoginBesideASilentOneThatHasFlows(t *testing.T) {
	client, silent, dropMappings := loginBehindNAT(t)
	destination := testserver.StartTCPEcho(t).String()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	_, err := client.DialTCP(ctx, destination)
	require.NoError(t, err)
	dropMappings()
	silent.isSilent.Store(true)

	_, err = client.DialTCP(ctx, destination)

	require.NoError(t, err)
	require.False(t, silent.IsClosed())
}
