package relay

import (
	"bytes"
	"slices"
)

// closeNotifyHeaders are the headers of a TLS record that holds an encrypted alert: its
// content type, its version and the two bytes of its length.
var closeNotifyHeaders = [][]byte{
	{23, 3, 3, 0, 19}, // TLS 1.3
	{21, 3, 3, 0, 26}, // TLS 1.2 with AES-GCM
	{21, 3, 3, 0, 18}, // TLS 1.2 with ChaCha20-Poly1305
}

// endsWithCloseNotify reports whether the last record of data has the size of the alert
// with which TLS ends an upload.
func endsWithCloseNotify(data []byte) bool {
	return slices.ContainsFunc(closeNotifyHeaders, func(header []byte) bool {
		recordSize := len(header) + int(header[len(header)-1])
		return len(data) >= recordSize && bytes.HasPrefix(data[len(data)-recordSize:], header)
	})
}
