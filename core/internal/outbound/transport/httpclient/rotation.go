package httpclient

import (
	"net/http"
	"sync"

	"homeport/core/internal/underlay"
)

// Transport is an HTTP client that keeps its connections.
type Transport interface {
	http.RoundTripper
	CloseIdleConnections()
}

type rotatingTransport struct {
	detector     *underlay.SuspendDetector
	newTransport func() Transport

	mutex   sync.Mutex
	current Transport
}

// NewRotatingTransport sends no new request on a connection that might block it: one
// with a stalled upload or an unanswered ping, or one from before a suspend, which a NAT
// may have dropped. Running requests keep their connection.
func NewRotatingTransport(network *underlay.Network, newTransport func() Transport) Transport {
	return &rotatingTransport{detector: network.NewSuspendDetector(), newTransport: newTransport, current: newTransport()}
}

func (transport *rotatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	current := transport.getCurrent()
	AddStallHandler(request, func() { transport.replaceIfCurrent(current) })
	return current.RoundTrip(request)
}

func (transport *rotatingTransport) CloseIdleConnections() {
	transport.getCurrent().CloseIdleConnections()
}

func (transport *rotatingTransport) getCurrent() Transport {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	client, isHTTP2 := transport.current.(*http2Transport)
	if transport.detector.TakeSuspendedTime() > 0 || (isHTTP2 && client.isPingUnanswered()) {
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
