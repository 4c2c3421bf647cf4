package proxy_test

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func TestReplyLostToAHalfCloseIsAnError(t *testing.T) {
	t.Parallel()
	// These two servers keep the flow open after a half-close.
	runConcurrently(t, getTemplatesExcept("SSH", "Shadowsocks 2022"), func(t *testing.T, template contract.Server) {
		stream := dialFromApp(t, newProxy(t, testserver.Start(t, template)), testserver.StartTCP(t, func(conn net.Conn) {
			testserver.EchoStream(conn)
			<-t.Context().Done()
		}))
		requireEcho(t, stream, 100)
		require.NoError(t, stream.CloseWrite())

		_, err := io.ReadAll(stream)

		require.Error(t, err)
	})
}

func TestWebSocketCloseWithAnErrorStatusIsAnError(t *testing.T) {
	gateway := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		if conn, err := new(websocket.Upgrader).Upgrade(response, request, nil); err == nil {
			defer conn.Close()
			_, _, _ = conn.ReadMessage()
			_ = conn.WriteMessage(websocket.BinaryMessage, []byte("first part"))
			_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""), time.Time{})
		}
	}))
	defer gateway.Close()
	address := netip.MustParseAddrPort(gateway.Listener.Addr().String())
	server := contract.Server{Protocol: "trojan", Password: "password", Network: "ws", Host: "127.0.0.1", Port: int(address.Port())}

	received, err := io.ReadAll(dialStream(t, newProxy(t, server), address))

	require.Equal(t, "first part", string(received))
	require.Error(t, err)
}
