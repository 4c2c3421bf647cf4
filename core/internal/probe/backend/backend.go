// Package backend calls the app's backend through a chosen outbound.
package backend

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"net/netip"
	"strings"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/statistics"
)

const (
	callTimeout = 5 * time.Second
	maxJSONSize = 64 * 1024
)

var (
	// ErrRateLimited means that the backend answered with status 429.
	ErrRateLimited = errors.New("backend limited the request rate")
	// ErrBadResponse means that the status or body is not the endpoint's.
	ErrBadResponse = errors.New("response does not match the backend contract")
)

// Client has one persistent HTTP/1.1 connection. It neither follows redirects
// nor accepts compression. Calls must not overlap.
type Client struct {
	baseURL   string
	transport *http.Transport
}

// NewTransport returns an HTTP/1.1 transport whose connections dialer opens.
func NewTransport(dialer outbound.Dialer) *http.Transport {
	return &http.Transport{
		TLSHandshakeTimeout: 2 * callTimeout,
		// The transport dials on a goroutine of its own.
		DialContext: func(ctx context.Context, _, address string) (conn net.Conn, err error) {
			err = panics.Catch(func() (err error) {
				conn, err = dialer.DialTCP(ctx, address)
				return err
			})
			return conn, err
		},
	}
}

// NewClient returns a Client that connects on its first call.
func NewClient(dialer outbound.Dialer, baseURL string) *Client {
	transport := NewTransport(dialer)
	transport.DisableCompression = true
	return &Client{strings.TrimRight(baseURL, "/"), transport}
}

// Close releases the connection. Cancel a pending call through its context.
func (client *Client) Close() {
	client.transport.CloseIdleConnections()
}

// MeasurePing returns the milliseconds that GET /ping takes once a connection
// is established, or statistics.Lost with an error.
func (client *Client) MeasurePing(ctx context.Context) (float64, error) {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	var startTime time.Time
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { startTime = time.Now() }})
	body, err := client.sendGet(ctx, "/ping", http.StatusNoContent)
	if err != nil {
		return statistics.Lost, err
	}
	defer body.Close()
	return statistics.ToMilliseconds(time.Since(startTime)), nil
}

// GetPublicAddress returns the address from which the backend sees the request.
func (client *Client) GetPublicAddress(ctx context.Context) (netip.Addr, error) {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	body, err := client.sendGet(ctx, "/ip", http.StatusOK)
	if err != nil {
		return netip.Addr{}, err
	}
	var information struct{ IP netip.Addr }
	if decodeBody(body, &information) != nil || !information.IP.IsValid() {
		return netip.Addr{}, ErrBadResponse
	}
	return information.IP, nil
}

// Download copies byteCount bytes of GET /speed/down to destination.
func (client *Client) Download(ctx context.Context, byteCount int64, destination io.Writer) error {
	body, err := client.sendGet(ctx, fmt.Sprintf("/speed/down?bytes=%d", byteCount), http.StatusOK)
	if err != nil {
		return err
	}
	defer body.Close()
	if _, err = io.CopyN(destination, body, byteCount); errors.Is(err, io.EOF) {
		return ErrBadResponse
	}
	return err
}

func (client *Client) sendGet(ctx context.Context, path string, expectedStatus int) (io.ReadCloser, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, client.baseURL+path, nil)
	if err != nil {
		return nil, err
	}
	response, err := client.transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	if err := checkStatus(response, expectedStatus); err != nil {
		response.Body.Close()
		return nil, err
	}
	return response.Body, nil
}

func checkStatus(response *http.Response, expectedStatus int) error {
	switch response.StatusCode {
	case expectedStatus:
		return nil
	case http.StatusTooManyRequests:
		return ErrRateLimited
	default:
		return fmt.Errorf("%w: status must be %d, got %d", ErrBadResponse, expectedStatus, response.StatusCode)
	}
}

// decodeBody reads body to its end, so that the connection is reused, and closes it.
func decodeBody(body io.ReadCloser, value any) error {
	defer body.Close()
	text, err := io.ReadAll(io.LimitReader(body, maxJSONSize))
	if err != nil {
		return err
	}
	return json.Unmarshal(text, value)
}
