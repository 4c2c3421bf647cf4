// Package hostnametest records the first bytes of real TLS and QUIC clients.
package hostnametest

import (
	"context"
	"crypto/tls"
	"net"
	"sync"
	"testing"

	"github.com/apernet/quic-go"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/testapp"
)

// RecordClientHello returns the first record of a TLS connection to serverName.
func RecordClientHello(t testing.TB, serverName string) []byte {
	client, server := net.Pipe()
	var handshake sync.WaitGroup
	defer handshake.Wait()
	defer server.Close()
	handshake.Go(func() { _ = tls.Client(client, &tls.Config{ServerName: serverName}).Handshake() })
	return readOnce(t, server)
}

// RecordQUICInitials returns the two datagrams that hold a QUIC ClientHello for serverName.
func RecordQUICInitials(t testing.TB, serverName string) [][]byte {
	server, address := testapp.ListenUDP(t, testapp.LoopbackAddress)
	var handshake sync.WaitGroup
	defer handshake.Wait()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	handshake.Go(func() {
		_, _ = quic.DialAddr(ctx, address.String(), &tls.Config{ServerName: serverName, NextProtos: []string{"h3"}}, nil)
	})
	return [][]byte{readOnce(t, server), readOnce(t, server)}
}

func readOnce(t testing.TB, conn net.Conn) []byte {
	buffer := make([]byte, 4096)
	size, err := conn.Read(buffer)
	require.NoError(t, err)
	return buffer[:size]
}
