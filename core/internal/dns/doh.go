package dns

import (
	"bytes"
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	dohMediaType = "application/dns-message"
	// dohAttemptDelay separates the handshakes with a provider's addresses.
	dohAttemptDelay = 500 * time.Millisecond
)

var errInvalidDoHURL = errors.New("dohUrl must be an https URL")

// dohConnection is one certificate-verified RFC 8484 connection. It uses HTTP/2
// unless the server offers only HTTP/1.1.
type dohConnection struct {
	client *http.ClientConn
	url    string
}

// newDoHDialFunc dials resolver.Addresses. Without any, dialer resolves the
// hostname of resolver.DoHURL.
func newDoHDialFunc(dialer outbound.Dialer, resolver contract.Resolver) dialFunc {
	sessionCache := tls.NewLRUClientSessionCache(1)
	return func(ctx context.Context) (connection, error) {
		endpoint, err := url.Parse(resolver.DoHURL)
		if err != nil || endpoint.Scheme != "https" {
			return nil, errInvalidDoHURL
		}
		hosts := getDoHHosts(resolver, endpoint)
		port := cmp.Or(endpoint.Port(), "443")
		return race[connection]{
			attemptCount: len(hosts),
			delay:        dohAttemptDelay,
			discard:      connection.close,
			runAttempt: func(ctx context.Context, index int) (connection, error) {
				transport := &http.Transport{
					DialContext: func(ctx context.Context, _, _ string) (net.Conn, error) {
						return dialer.DialTCP(ctx, net.JoinHostPort(hosts[index], port))
					},
					TLSClientConfig:    &tls.Config{ClientSessionCache: sessionCache},
					ForceAttemptHTTP2:  true,
					DisableCompression: true,
				}
				client, err := transport.NewClientConn(ctx, "https", net.JoinHostPort(endpoint.Hostname(), port))
				if err != nil {
					return nil, err
				}
				return &dohConnection{client, resolver.DoHURL}, nil
			},
		}.run(ctx)
	}
}

func getDoHHosts(resolver contract.Resolver, endpoint *url.URL) []string {
	if len(resolver.Addresses) == 0 {
		return []string{endpoint.Hostname()}
	}
	var hosts []string
	for _, address := range parseAddresses(resolver) {
		hosts = append(hosts, address.Addr().String())
	}
	return hosts
}

func (conn *dohConnection) exchange(ctx context.Context, query []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, conn.url, bytes.NewReader(copyWithID(query, 0)))
	if err != nil {
		return nil, errInvalidDoHURL
	}
	request.Header = http.Header{"Content-Type": {dohMediaType}, "Accept": {dohMediaType}, "User-Agent": {""}}
	response, err := conn.client.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("%w: HTTP status %d", ErrInvalidResponse, response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, wire.MaxMsgSize))
	if err != nil {
		return nil, err
	}
	return restoreID(query, body)
}

// close does not wait for the TLS close_notify alert, whose write can block.
func (conn *dohConnection) close() {
	go conn.client.Close()
}
