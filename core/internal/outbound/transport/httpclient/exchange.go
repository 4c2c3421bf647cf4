package httpclient

import (
	"context"
	"net/http"
	"net/http/httptrace"
	"sync"
	"sync/atomic"

	"homeport/core/internal/outbound/serverconn"
)

// grpcStatusUnimplemented is the answer to a wrong gRPC service name.
const grpcStatusUnimplemented = "12"

// Exchange is an HTTP request whose response may arrive only after its upload began.
type Exchange struct {
	done     chan struct{}
	response *http.Response
	err      error
	// conn is nil for HTTP/3, whose QUIC connection sends its own keepalives.
	conn atomic.Pointer[serverconn.Conn]
	// body holds response.Body, which stands in for conn with HTTP/3.
	body atomic.Value
}

// StartExchange sends request, and returns once it has a connection. ctx bounds
// only that wait. The end of the request's context releases the response.
func StartExchange(ctx context.Context, connector *serverconn.Connector, client http.RoundTripper, request *http.Request) (*Exchange, error) {
	connected := make(chan struct{})
	markConnected := sync.OnceFunc(func() { close(connected) })
	started := &Exchange{done: make(chan struct{})}
	trace := &httptrace.ClientTrace{GotConn: func(info httptrace.GotConnInfo) {
		conn, _ := info.Conn.(*serverconn.Conn)
		started.conn.Store(conn)
		markConnected()
	}}
	go func() {
		defer close(started.done)
		started.response, started.err = SendRequest(client, request.WithContext(httptrace.WithClientTrace(request.Context(), trace)))
		if started.err == nil {
			started.body.Store(started.response.Body)
			context.AfterFunc(request.Context(), func() { started.response.Body.Close() })
		}
	}()
	select {
	case <-connected:
		return started, nil
	case <-started.done:
		return started, started.err
	case <-ctx.Done():
		return nil, connector.ClassifyError(serverconn.GetContextError(ctx))
	}
}

// SendRequest returns a response only if its status is 200.
func SendRequest(client http.RoundTripper, request *http.Request) (*http.Response, error) {
	response, err := client.RoundTrip(request)
	if err != nil {
		return nil, serverconn.StepHandshake.ClassifyError(err)
	}
	statusCode := response.StatusCode
	if response.Header.Get("Grpc-Status") == grpcStatusUnimplemented {
		statusCode = http.StatusNotFound
	}
	if statusCode != http.StatusOK {
		response.Body.Close()
		return nil, serverconn.NewHTTPStatusError(statusCode)
	}
	return response, nil
}

func (exchange *Exchange) Read(payload []byte) (int, error) {
	if <-exchange.done; exchange.err != nil {
		return 0, exchange.err
	}
	return exchange.response.Body.Read(payload)
}

// SendKeepAlive refreshes the connection that carries the exchange.
func (exchange *Exchange) SendKeepAlive() {
	if conn := exchange.conn.Load(); conn != nil {
		conn.SendKeepAlive()
	}
}

// RecordInteraction implements serverconn.InteractionRecorder.
func (exchange *Exchange) RecordInteraction() {
	if conn := exchange.conn.Load(); conn != nil {
		conn.RecordInteraction()
	} else if body, canRecord := exchange.body.Load().(serverconn.InteractionRecorder); canRecord {
		body.RecordInteraction()
	}
}
