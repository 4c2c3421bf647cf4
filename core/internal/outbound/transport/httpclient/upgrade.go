package httpclient

import (
	"bufio"
	"bytes"
	"errors"
	"maps"
	"net/http"
	"net/url"
	"strconv"
	"strings"

	"github.com/xtls/xray-core/common/utils"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

// MaxResponseHeaderSize bounds the response to an HTTP upgrade.
const MaxResponseHeaderSize = 64 << 10

var errNotHTTP = errors.New("response has no valid HTTP header")

// Upgrade is the HTTP request with which WebSocket and HTTPUpgrade begin.
type Upgrade struct {
	Host, Path, Query string
	Header            http.Header
	// MaxEarlyDataSize is the path's ed parameter, or 0.
	MaxEarlyDataSize int
}

// NewUpgrade returns the request for server, with customHeader. As in Xray, the
// headers of a browser are added if User-Agent is absent or names one, such as "firefox".
func NewUpgrade(server contract.Server, customHeader http.Header, allowsEarlyData bool) Upgrade {
	upgrade := Upgrade{Host: GetHost(server), Header: http.Header{"User-Agent": customHeader["User-Agent"]}}
	utils.TryDefaultHeadersWith(upgrade.Header, "ws")
	for name, values := range customHeader {
		if name != "User-Agent" {
			maps.DeleteFunc(upgrade.Header, func(defaultName string, _ []string) bool { return strings.EqualFold(defaultName, name) })
			upgrade.Header[name] = values
		}
	}
	upgrade.Path, upgrade.Query, _ = strings.Cut("/"+strings.TrimPrefix(server.Path, "/"), "?")
	if parameters, _ := url.ParseQuery(upgrade.Query); parameters.Has("ed") {
		if allowsEarlyData {
			upgrade.MaxEarlyDataSize, _ = strconv.Atoi(parameters.Get("ed"))
		}
		parameters.Del("ed")
		upgrade.Query = parameters.Encode()
	}
	return upgrade
}

// ReadUpgradeResponse consumes an HTTP response header with status 101, and
// leaves the bytes after it in reader.
func ReadUpgradeResponse(reader *bufio.Reader) error {
	return ReadResponse(reader, http.StatusSwitchingProtocols)
}

// ReadResponse is ReadUpgradeResponse for any expectedStatus.
func ReadResponse(reader *bufio.Reader, expectedStatus int) error {
	// http.ReadResponse alone would buffer a header of any size.
	var header []byte
	for !bytes.HasSuffix(header, []byte("\r\n\r\n")) {
		line, err := reader.ReadSlice('\n')
		if err != nil && !errors.Is(err, bufio.ErrBufferFull) {
			return err
		}
		header = append(header, line...)
		if len(header) > MaxResponseHeaderSize || !bytes.HasPrefix(header, []byte("HTTP/")) {
			return errNotHTTP
		}
	}
	response, err := http.ReadResponse(bufio.NewReader(bytes.NewReader(header)), nil)
	if err != nil {
		return errNotHTTP
	}
	if response.StatusCode != expectedStatus {
		return serverconn.NewHTTPStatusError(response.StatusCode)
	}
	return nil
}
