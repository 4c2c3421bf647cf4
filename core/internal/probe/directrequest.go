package probe

import (
	"context"
	"io"
	"net/http"
	"strings"
	"time"

	"golang.org/x/net/http/httpguts"

	"homeport/core/internal/probe/backend"
)

type directRequest struct {
	URL       string            `json:"url"`
	Headers   map[string]string `json:"headers"`
	TimeoutMs int64             `json:"timeoutMs"`
	MaxBytes  int64             `json:"maxBytes"`
	Search    *searchOptions    `json:"search,omitempty"`
}

type directResponse struct {
	Status  int               `json:"status"`
	Headers map[string]string `json:"headers"`
	Body    string            `json:"body"`
}

func runDirectRequest(ctx context.Context, run *run, request directRequest) (directResponse, error) {
	route, err := run.openRoute(ctx, routeDirect)
	if err != nil {
		return directResponse{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, time.Duration(request.TimeoutMs)*time.Millisecond)
	defer cancel()
	httpRequest, err := newHTTPRequest(ctx, request)
	if err != nil {
		return directResponse{}, err
	}
	client := http.Client{
		Transport:     backend.NewTransport(route.dialer),
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	if request.Search != nil {
		client.Transport = searchTransport{run.searcher, *request.Search}
	}
	defer client.CloseIdleConnections()
	response, err := client.Do(httpRequest)
	if err != nil {
		return directResponse{}, err
	}
	defer response.Body.Close()
	return readResponse(response, request.MaxBytes)
}

func newHTTPRequest(ctx context.Context, request directRequest) (*http.Request, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil || parseHTTPURL(request.URL) == nil || request.TimeoutMs < 1 || request.MaxBytes < 1 {
		return nil, errInvalidRequest
	}
	for name, value := range request.Headers {
		if !httpguts.ValidHeaderFieldName(name) || !httpguts.ValidHeaderFieldValue(value) {
			return nil, errInvalidRequest
		}
		httpRequest.Header.Set(name, value)
	}
	// The transport decompresses gzip only when it has added this header itself.
	httpRequest.Header.Del("Accept-Encoding")
	return httpRequest, nil
}

// readResponse applies maxBytes to the decompressed body.
func readResponse(response *http.Response, maxBytes int64) (directResponse, error) {
	if response.ContentLength > maxBytes {
		return directResponse{}, errResponseTooLarge
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxBytes+1))
	if err != nil {
		return directResponse{}, err
	}
	if int64(len(body)) > maxBytes {
		return directResponse{}, errResponseTooLarge
	}
	headers := map[string]string{}
	for name, values := range response.Header {
		headers[strings.ToLower(name)] = strings.Join(values, ", ")
	}
	return directResponse{response.StatusCode, headers, string(body)}, nil
}
