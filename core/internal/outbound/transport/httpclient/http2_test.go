package httpclient

import (
	"bufio"
	"context"
	"io"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/http2"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const (
	testKeepAlivePeriod = 45 * time.Second
	responseDelay       = 10 * time.Minute
)

// pipeServer answers each request with its headers at once, and its body after
// responseDelay. It reads nothing between 1 s and outageDuration after a dial.
type pipeServer struct {
	t              *testing.T
	outageDuration time.Duration
	dialCount      atomic.Int32
}

func (*pipeServer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writer.(http.Flusher).Flush()
	select {
	case <-time.After(responseDelay):
		_, _ = io.WriteString(writer, "body")
	case <-request.Context().Done():
	}
}

//nolint:staticcheck // http.Server cannot serve a single connection.
func (server *pipeServer) serveConnection(conn net.Conn) {
	// An unconfigured server takes channels from a global pool, which synctest bubbles cannot share.
	var http2Server http2.Server
	assert.NoError(server.t, http2.ConfigureServer(&http.Server{}, &http2Server))
	http2Server.ServeConn(conn, &http2.ServeConnOpts{Handler: server})
}

func (server *pipeServer) dial(context.Context) (*serverconn.Conn, error) {
	server.dialCount.Add(1)
	clientConn, serverConn := net.Pipe()
	server.t.Cleanup(func() { clientConn.Close() })
	dialTime := time.Now()
	read := func(payload []byte) (int, error) {
		length, err := serverConn.Read(payload)
		if elapsed := time.Since(dialTime); elapsed > time.Second {
			select {
			case <-time.After(server.outageDuration - elapsed):
			case <-server.t.Context().Done():
			}
		}
		return length, err
	}
	go server.serveConnection(&serverconn.ReaderConn{Conn: serverConn, Reader: bufio.NewReader(serverconn.ReaderFunc(read))})
	return serverconn.NewStreamConn(clientConn, clientConn, func() { clientConn.Close() }), nil
}

func (server *pipeServer) newClient() Transport {
	return NewRotatingTransport(serverconn.NewConnector(underlay.New(&testplatform.Platform{})), func() Transport {
		return NewHTTP2Transport(server.dial, testKeepAlivePeriod)
	})
}

func startDownload(t *testing.T, client Transport) io.Reader {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://vpn.example.test/", nil)
	require.NoError(t, err)
	response, err := client.RoundTrip(request)
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	return response.Body
}

func TestIdleRequestOutlivesAnOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := &pipeServer{t: t, outageDuration: 5 * time.Minute}

		body, err := io.ReadAll(startDownload(t, server.newClient()))

		require.NoError(t, err)
		require.Equal(t, "body", string(body))
	})
}

func TestNewRequestAvoidsAConnectionOnlyWhileItsPingIsUnanswered(t *testing.T) {
	for requestDelay, expectedDialCount := range map[time.Duration]int32{2 * time.Minute: 2, 7 * time.Minute: 1} {
		synctest.Test(t, func(t *testing.T) {
			server := &pipeServer{t: t, outageDuration: 5 * time.Minute}
			client := server.newClient()
			startDownload(t, client)
			time.Sleep(requestDelay)

			startDownload(t, client)

			require.Equal(t, expectedDialCount, server.dialCount.Load(), "requestDelay %s", requestDelay)
		})
	}
}
