package httpclient

import (
	"context"
	"crypto/tls"
	"errors"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/net/http2"

	"homeport/core/internal/outbound/serverconn"
)

// IdleTimeout ends an HTTP connection that carries no request, before its first TCP keepalive.
const IdleTimeout = 270 * time.Second

// pingTimeout outlasts a short outage together with the retransmission backoff after it.
const pingTimeout = time.Minute

// grpcStatusUnimplemented is the answer to a wrong gRPC service name.
const grpcStatusUnimplemented = "12"

// NewHTTP2Transport returns a client that pings after keepAlivePeriod of
// silence, or never if that is 0. An unused connection ends before its first ping.
//
//nolint:staticcheck // Its successor http.Transport dials once per waiting request.
func NewHTTP2Transport(dialer serverconn.Dialer, keepAlivePeriod time.Duration) *http2.Transport {
	idleTimeout := IdleTimeout
	if keepAlivePeriod > 0 {
		idleTimeout = min(idleTimeout, serverconn.GetUnusedTimeout(keepAlivePeriod))
	}
	return &http2.Transport{
		AllowHTTP:       true,
		IdleConnTimeout: idleTimeout,
		ReadIdleTimeout: keepAlivePeriod,
		PingTimeout:     pingTimeout,
		DialTLSContext: func(ctx context.Context, _, _ string, _ *tls.Config) (net.Conn, error) {
			return dialer.Dial(ctx)
		},
	}
}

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

// UploadPipe is the streamed body of an exchange.
type UploadPipe struct {
	*io.PipeWriter
	Exchange *Exchange
}

// NewUploadPipe returns the two ends of a request body that the end of ctx closes.
func NewUploadPipe(ctx context.Context) (io.ReadCloser, *UploadPipe) {
	reader, writer := io.Pipe()
	context.AfterFunc(ctx, func() { writer.CloseWithError(net.ErrClosed) })
	return reader, &UploadPipe{PipeWriter: writer}
}

// Write reports the failure of the exchange, which is why its body was closed.
func (pipe *UploadPipe) Write(payload []byte) (int, error) {
	length, err := pipe.PipeWriter.Write(payload)
	if err != nil {
		<-pipe.Exchange.done
		err = errors.Join(pipe.Exchange.err, err)
	}
	return length, err
}
