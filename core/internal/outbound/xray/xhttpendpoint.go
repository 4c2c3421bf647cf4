package xray

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"net/url"
	"sync"
	"time"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/transport/internet/splithttp"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

type httpTransport interface {
	http.RoundTripper
	CloseIdleConnections()
}

// xmuxConn is one HTTP client in the form that splithttp.XmuxManager rotates.
type xmuxConn struct {
	httpTransport
}

// IsClosed is always false, because an HTTP client replaces its own connections.
func (xmuxConn) IsClosed() bool { return false }

func (conn xmuxConn) Close() error {
	conn.CloseIdleConnections()
	return nil
}

// xhttpEndpoint is the server side of one direction of XHTTP, or of both.
type xhttpEndpoint struct {
	connector *transport.Connector
	config    *splithttp.Config
	url       url.URL
	isHTTP1   bool
	prepare   func(ctx context.Context) error

	mutex   sync.Mutex
	clients *splithttp.XmuxManager
}

func newXHTTPEndpoint(server contract.Server, connector *transport.Connector, config *splithttp.Config) (*xhttpEndpoint, error) {
	endpoint := &xhttpEndpoint{connector: connector, config: config, url: url.URL{
		Scheme:   getHTTPScheme(server),
		Host:     getHTTPHost(server),
		Path:     config.GetNormalizedPath(),
		RawQuery: config.GetNormalizedQuery(),
	}}
	configure := endpoint.configureTCP
	if server.Security == "tls" && server.ALPN == "h3" {
		configure = endpoint.configureQUIC
	}
	newTransport, err := configure(server)
	if err != nil {
		return nil, err
	}
	endpoint.clients = splithttp.NewXmuxManager(splithttp.XmuxConfig{
		MaxConcurrency:   config.Xmux.MaxConcurrency,
		MaxConnections:   config.Xmux.MaxConnections,
		CMaxReuseTimes:   config.Xmux.CMaxReuseTimes,
		HMaxRequestTimes: config.Xmux.HMaxRequestTimes,
		HMaxReusableSecs: config.Xmux.HMaxReusableSecs,
	}, func() splithttp.XmuxConn { return xmuxConn{newTransport()} })
	return endpoint, nil
}

func (endpoint *xhttpEndpoint) configureTCP(server contract.Server) (func() httpTransport, error) {
	endpoint.isHTTP1 = endpoint.url.Scheme == "http" || (server.Security == "tls" && server.ALPN == "http/1.1")
	protocols := browserProtocols
	if endpoint.isHTTP1 {
		protocols = http1Protocols
	}
	dialer, err := newSecureDialer(server, endpoint.connector, protocols)
	if err != nil {
		return nil, err
	}
	endpoint.prepare = dialer.prepare
	if !endpoint.isHTTP1 {
		keepAlivePeriod := cmp.Or(time.Duration(endpoint.config.Xmux.HKeepAlivePeriod)*time.Second, xnet.ChromeH2KeepAlivePeriod)
		return func() httpTransport { return newHTTP2Transport(dialer, max(keepAlivePeriod, 0)) }, nil
	}
	dial := func(ctx context.Context, _, _ string) (net.Conn, error) {
		// http.Transport continues a dial after its request was cancelled.
		ctx, cancel := context.WithTimeout(ctx, transport.ConnectTimeout)
		defer cancel()
		return dialer.dialConn(ctx)
	}
	return func() httpTransport {
		return &http.Transport{DialContext: dial, DialTLSContext: dial, IdleConnTimeout: httpIdleTimeout, MaxIdleConnsPerHost: maxPendingPostCount}
	}, nil
}

func (endpoint *xhttpEndpoint) configureQUIC(server contract.Server) (func() httpTransport, error) {
	dialer, err := newQUICDialer(server, endpoint.connector)
	if err != nil {
		return nil, err
	}
	// The clients share one connection, since QUIC streams do not block each other.
	shared := transport.NewShared(endpoint.connector, dialer.dialHTTP3)
	endpoint.prepare = func(ctx context.Context) error {
		_, err := shared.GetConnection(ctx)
		return err
	}
	return func() httpTransport { return sharedHTTP3Transport{shared} }, nil
}

type sharedHTTP3Transport struct {
	shared *transport.Shared[*http3Conn]
}

func (client sharedHTTP3Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	conn, err := client.shared.GetConnection(request.Context())
	if err != nil {
		return nil, err
	}
	if trace := httptrace.ContextClientTrace(request.Context()); trace != nil && trace.GotConn != nil {
		trace.GotConn(httptrace.GotConnInfo{})
	}
	return conn.client.RoundTrip(request)
}

func (sharedHTTP3Transport) CloseIdleConnections() {}

// acquireClient returns the client for a flow, and releases it when ctx ends.
func (endpoint *xhttpEndpoint) acquireClient(ctx context.Context) countingClient {
	endpoint.mutex.Lock()
	defer endpoint.mutex.Unlock()
	client := endpoint.clients.GetXmuxClient(ctx)
	client.AddRunning()
	context.AfterFunc(ctx, client.DoneRunning)
	return countingClient{client}
}

// countingClient counts requests against the xmux option hMaxRequestTimes.
type countingClient struct {
	client *splithttp.XmuxClient
}

func (counter countingClient) RoundTrip(request *http.Request) (*http.Response, error) {
	counter.client.LeftRequests.Add(-1)
	return counter.client.XmuxConn.(xmuxConn).RoundTrip(request)
}

func (counter countingClient) isExhausted() bool {
	return counter.client.LeftRequests.Load() <= 0
}

func (endpoint *xhttpEndpoint) newRequest(ctx context.Context, method string, body io.ReadCloser) *http.Request {
	request := &http.Request{Method: method, URL: new(endpoint.url), Body: body}
	// On a keep-alive connection, the server stops reading a body when it responds.
	request.Close = endpoint.isHTTP1 && body != nil
	return request.WithContext(ctx)
}
