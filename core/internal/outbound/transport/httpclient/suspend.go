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

type suspendAwareTransport struct {
	detector     *underlay.SuspendDetector
	newTransport func() Transport

	mutex   sync.Mutex
	current Transport
}

// NewSuspendAwareTransport sends no request on a connection from before a suspend,
// which a NAT may have dropped. Running requests keep their connection.
func NewSuspendAwareTransport(network *underlay.Network, newTransport func() Transport) Transport {
	return &suspendAwareTransport{detector: network.NewSuspendDetector(), newTransport: newTransport, current: newTransport()}
}

func (transport *suspendAwareTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	return transport.getCurrent().RoundTrip(request)
}

func (transport *suspendAwareTransport) CloseIdleConnections() {
	transport.getCurrent().CloseIdleConnections()
}

func (transport *suspendAwareTransport) getCurrent() Transport {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	if transport.detector.TakeSuspendedTime() > 0 {
		transport.current.CloseIdleConnections()
		transport.current = transport.newTransport()
	}
	return transport.current
}
