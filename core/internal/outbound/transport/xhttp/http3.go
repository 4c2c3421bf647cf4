package xhttp

import (
	"io"
	"net/http"
	"net/http/httptrace"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/outbound/transport/quic"
)

// maxHTTP3RequestCount stays below the 100 streams that Xray allows on a connection.
const maxHTTP3RequestCount = 90

type sharedHTTP3Transport struct {
	shared *serverconn.Shared[*quic.Conn]
}

func (client sharedHTTP3Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	conn, release, err := quic.AcquireSession(request.Context(), client.shared, maxHTTP3RequestCount)
	if err != nil {
		return nil, err
	}
	httpclient.AddStallHandler(request, func() { client.shared.RetireConnection(conn) })
	if trace := httptrace.ContextClientTrace(request.Context()); trace != nil && trace.GotConn != nil {
		trace.GotConn(httptrace.GotConnInfo{})
	}
	conn.RecordInteraction()
	response, err := conn.Client.RoundTrip(request)
	if err != nil {
		release()
		return nil, err
	}
	response.Body = http3Body{response.Body, conn, release}
	return response, nil
}

func (sharedHTTP3Transport) CloseIdleConnections() {}

// http3Body keeps its connection in use until it is closed.
type http3Body struct {
	io.ReadCloser
	serverconn.InteractionRecorder
	release func()
}

func (body http3Body) Close() error {
	body.release()
	return body.ReadCloser.Close()
}
