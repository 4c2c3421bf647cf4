package transport

import (
	"bufio"
	"bytes"
	"errors"
	"net/http"
)

// MaxResponseHeaderSize bounds the response to an HTTP upgrade.
const MaxResponseHeaderSize = 64 << 10

var errNotHTTP = errors.New("response has no valid HTTP header")

// ReadUpgradeResponse consumes an HTTP response header with status 101, and
// leaves the bytes after it in reader.
func ReadUpgradeResponse(reader *bufio.Reader) error {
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
	if response.StatusCode != http.StatusSwitchingProtocols {
		return NewHTTPStatusError(response.StatusCode)
	}
	return nil
}
