package xhttp

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"time"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/transport/internet/splithttp"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/outbound/transport/quic"
)

// xmuxConn is one HTTP client in the form that splithttp.XmuxManager rotates.
type xmuxConn struct {
	httpclient.Transport
}

// IsClosed is always false, because an HTTP client replaces its own connections.
func (xmuxConn) IsClosed() bool { return false }

func (conn xmuxConn) Close() error {
	conn.CloseIdleConnections()
	return nil
}

// endpoint is the server side of one direction of XHTTP, or of both.
type endpoint struct {
	connector *serverconn.Connector
	config    *splithttp.Config
	url       url.URL
	isHTTP1   bool
	prepare   func(ctx context.Context) error

	mutex   sync.Mutex
	clients *splithttp.XmuxManager
}

func newEndpoint(server contract.Server, connector *serverconn.Connector, config *splithttp.Config) (*endpoint, error) {
	endpoint := &endpoint{connector: connector, config: config, url: url.URL{
		Scheme:   httpclient.GetScheme(server),
		Host:     httpclient.GetHost(server),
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
	}, func() splithttp.XmuxConn {
		return xmuxConn{httpclient.NewRotatingTransport(connector, newTransport)}
	})
	return endpoint, nil
}

func (endpoint *endpoint) configureTCP(server contract.Server) (func() httpclient.Transport, error) {
	endpoint.isHTTP1 = endpoint.url.Scheme == "http" || (server.Security == "tls" && server.ALPN == "http/1.1")
	protocols := security.BrowserProtocols
	if endpoint.isHTTP1 {
		protocols = security.HTTP1Protocols
	}
	dialer, err := security.NewEndpoint(server, endpoint.connector, protocols)
	if err != nil {
		return nil, err
	}
	endpoint.prepare = dialer.Prepare
	if !endpoint.isHTTP1 {
		keepAlivePeriod := cmp.Or(time.Duration(endpoint.config.Xmux.HKeepAlivePeriod)*time.Second, xnet.ChromeH2KeepAlivePeriod)
		return func() httpclient.Transport { return httpclient.NewHTTP2Transport(dialer.Dial, max(keepAlivePeriod, 0)) }, nil
	}
	dial := func(ctx context.Context, _, _ string) (net.Conn, error) {
		// http.Transport continues a dial after its request was cancelled.
		ctx, cancel := context.WithTimeout(ctx, serverconn.ConnectTimeout)
		defer cancel()
		return dialer.Dial(ctx)
	}
	return func() httpclient.Transport {
		return &http.Transport{DialContext: dial, DialTLSContext: dial, IdleConnTimeout: httpclient.IdleTimeout, MaxIdleConnsPerHost: maxPendingPostCount}
	}, nil
}

func (endpoint *endpoint) configureQUIC(server contract.Server) (func() httpclient.Transport, error) {
	dialer, err := quic.NewDialer(server, endpoint.connector)
	if err != nil {
		return nil, err
	}
	// The clients share one connection, since QUIC streams do not block each other.
	shared := serverconn.NewShared(endpoint.connector, func(ctx context.Context) (*quic.Conn, error) {
		conn, err := dialer.Dial(ctx, quic.WithoutDatagrams)
		if err == nil {
			conn.SetCongestionControl(0)
			conn.CloseWhenUnused()
		}
		return conn, err
	})
	endpoint.prepare = func(ctx context.Context) error {
		_, err := shared.GetConnection(ctx)
		return err
	}
	return func() httpclient.Transport { return sharedHTTP3Transport{shared} }, nil
}

// acquireClient returns the client for a flow, and releases it when ctx ends.
func (endpoint *endpoint) acquireClient(ctx context.Context) countingClient {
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

func (endpoint *endpoint) newRequest(ctx context.Context, method string, body io.ReadCloser) *http.Request {
	request := &http.Request{Method: method, URL: new(endpoint.url), Body: body}
	// On a keep-alive connection, the server stops reading a body when it responds.
	request.Close = endpoint.isHTTP1 && body != nil
	return request.WithContext(ctx)
}
