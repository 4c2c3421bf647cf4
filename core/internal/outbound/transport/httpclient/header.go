package httpclient

import (
	"net/http"
	"slices"
	"strings"

	"golang.org/x/net/http/httpguts"

	"homeport/core/internal/outbound/serverconn"
)

// reservedHeaderNames are set by the transports, or change the framing of a request.
var reservedHeaderNames = []string{
	"host", "connection", "upgrade", "content-length", "transfer-encoding",
	"sec-websocket-key", "sec-websocket-version", "sec-websocket-extensions",
}

// ParseHeaders reads contract.Server.Headers, which has one "Name: value" per line.
func ParseHeaders(text string) (http.Header, error) {
	header := http.Header{}
	for line := range strings.Lines(text) {
		if strings.TrimSpace(line) == "" {
			continue
		}
		name, value, hasColon := strings.Cut(line, ":")
		name, value = strings.TrimSpace(name), strings.TrimSpace(value)
		isValid := hasColon && httpguts.ValidHeaderFieldName(name) && httpguts.ValidHeaderFieldValue(value)
		if !isValid || slices.Contains(reservedHeaderNames, strings.ToLower(name)) {
			return nil, serverconn.NewInvalidFieldError("headers")
		}
		header.Add(name, value)
	}
	return header, nil
}
