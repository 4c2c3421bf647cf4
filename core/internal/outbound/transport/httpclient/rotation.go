package httpclient

import (
	"net/http"
	"sync"
	"sync/atomic"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

// Transport is an HTTP client that keeps its connections.
type Transport interface {
	http.RoundTripper
	CloseIdleConnections()
}

type rotatingTransport struct {
	connector    *serverconn.Connector
	detector     *underlay.SuspendDetector
	newTransport func() Transport
	// hasUnansweredPing is true from such a ping until the next response.
	hasUnansweredPing atomic.Bool

	mutex   sync.Mutex
	current Transport
}

// NewRotatingTransport sends no new request on a connection that might block it: one
// with a stalled upload or an unanswered ping, or one from before a suspend, which a NAT
// may have dropped. Running requests keep their connection, unless it stays silent
// after the server has answered on another.
func NewRotatingTransport(connector *serverconn.Connector, newTransport func() Transport) Transport {
	return &rotatingTransport{connector: connector, detector: connector.Network.NewSuspendDetector(), newTransport: newTransport, current: newTransport()}
}

func (transport *rotatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	current := transport.getCurrent()
	AddStallHandler(request, func() { transport.replaceIfCurrent(current) })
	response, err := current.RoundTrip(request)
	// The connector also knows of a suspend from before this transport was created.
	if err == nil && (transport.connector.TakeSuspend() || transport.hasUnansweredPing.Swap(false)) {
		transport.connector.CloseUnresponsiveSockets()
	}
	return response, err
}

func (transport *rotatingTransport) CloseIdleConnections() {
	transport.getCurrent().CloseIdleConnections()
}

func (transport *rotatingTransport) getCurrent() Transport {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	client, isHTTP2 := transport.current.(*http2Transport)
	if transport.detector.TakeSuspendedTime() > 0 {
		transport.replaceCurrent()
	} else if isHTTP2 && client.isPingUnanswered() {
		transport.hasUnansweredPing.Store(true)
		transport.replaceCurrent()
	}
	return transport.current
}

func (transport *rotatingTransport) replaceIfCurrent(stalled Transport) {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	if transport.current == stalled {
		transport.replaceCurrent()
	}
}

func (transport *rotatingTransport) replaceCurrent() {
	transport.current.CloseIdleConnections()
	transport.current = transport.newTransport()
}
