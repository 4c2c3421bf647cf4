package xray

import (
	"context"
	"crypto/tls"
	"errors"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"sync"
	"time"

	"golang.org/x/net/http2"

	"homeport/core/internal/outbound/transport"
)

const httpIdleTimeout = 5 * time.Minute

// newHTTP2Transport returns a client that pings after keepAlivePeriod of
// silence, or never if that is 0.
//
//nolint:staticcheck // Its successor http.Transport dials once per waiting request.
func newHTTP2Transport(dialer *secureDialer, keepAlivePeriod time.Duration) *http2.Transport {
	return &http2.Transport{
		AllowHTTP:       true,
		IdleConnTimeout: httpIdleTimeout,
		ReadIdleTimeout: keepAlivePeriod,
		DialTLSContext: func(ctx context.Context, _, _ string, _ *tls.Config) (net.Conn, error) {
			conn, err := dialer.dialConn(ctx)
			if err != nil {
				return nil, err
			}
			return &headerBatchConn{Conn: conn}, nil
		},
	}
}

// exchange is an HTTP request whose response may arrive only after its upload began.
type exchange struct {
	done     chan struct{}
	response *http.Response
	err      error
}

// startExchange sends request, and returns once it has a connection. ctx bounds
// only that wait. The end of the request's context releases the response.
func startExchange(ctx context.Context, connector *transport.Connector, client http.RoundTripper, request *http.Request) (*exchange, error) {
	connected := make(chan struct{})
	markConnected := sync.OnceFunc(func() { close(connected) })
	trace := &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { markConnected() }}
	started := &exchange{done: make(chan struct{})}
	go func() {
		defer close(started.done)
		started.response, started.err = sendRequest(client, request.WithContext(httptrace.WithClientTrace(request.Context(), trace)))
		if started.err == nil {
			context.AfterFunc(request.Context(), func() { started.response.Body.Close() })
		}
	}()
	select {
	case <-connected:
		return started, nil
	case <-started.done:
		return started, started.err
	case <-ctx.Done():
		return nil, connector.ClassifyError(transport.GetContextError(ctx))
	}
}

// sendRequest returns a response only if its status is 200.
func sendRequest(client http.RoundTripper, request *http.Request) (*http.Response, error) {
	response, err := client.RoundTrip(request)
	if err != nil {
		return nil, transport.StepHandshake.ClassifyError(err)
	}
	statusCode := response.StatusCode
	if response.Header.Get("Grpc-Status") == grpcStatusUnimplemented {
		statusCode = http.StatusNotFound
	}
	if statusCode != http.StatusOK {
		response.Body.Close()
		return nil, transport.NewHTTPStatusError(statusCode)
	}
	return response, nil
}

func (exchange *exchange) Read(payload []byte) (int, error) {
	if <-exchange.done; exchange.err != nil {
		return 0, exchange.err
	}
	return exchange.response.Body.Read(payload)
}

// uploadPipe is the streamed body of an exchange.
type uploadPipe struct {
	*io.PipeWriter
	exchange *exchange
}

// newUploadPipe returns the two ends of a request body that the end of ctx closes.
func newUploadPipe(ctx context.Context) (io.ReadCloser, *uploadPipe) {
	reader, writer := io.Pipe()
	context.AfterFunc(ctx, func() { writer.CloseWithError(net.ErrClosed) })
	return reader, &uploadPipe{PipeWriter: writer}
}

// Write reports the failure of the exchange, which is why its body was closed.
func (pipe *uploadPipe) Write(payload []byte) (int, error) {
	length, err := pipe.PipeWriter.Write(payload)
	if err != nil {
		<-pipe.exchange.done
		err = errors.Join(pipe.exchange.err, err)
	}
	return length, err
}
