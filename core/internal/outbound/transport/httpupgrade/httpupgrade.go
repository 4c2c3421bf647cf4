// Package httpupgrade sends the header of a WebSocket upgrade, then unframed bytes.
package httpupgrade

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
)

// NewLayer postpones reading the response if upgrade allows early data.
func NewLayer(upgrade httpclient.Upgrade) serverconn.Layer {
	// The server compares its whole setting with the decoded path.
	target := &url.URL{Host: upgrade.Host, Path: strings.TrimSuffix(upgrade.Path+"?"+upgrade.Query, "?")}
	return func(_ context.Context, conn net.Conn) (net.Conn, error) {
		request := &http.Request{Method: http.MethodGet, URL: target, Header: upgrade.Header.Clone()}
		request.Header.Set("Connection", "Upgrade")
		request.Header.Set("Upgrade", "websocket")
		if err := request.Write(conn); err != nil {
			return nil, err
		}
		reader := bufio.NewReader(conn)
		readResponse := sync.OnceValue(func() error { return httpclient.ReadUpgradeResponse(reader) })
		upgraded := &serverconn.ReaderConn{Conn: conn, Reader: serverconn.ReaderFunc(func(payload []byte) (int, error) {
			if err := readResponse(); err != nil {
				return 0, serverconn.StepHandshake.ClassifyError(err)
			}
			return reader.Read(payload)
		})}
		if upgrade.MaxEarlyDataSize > 0 {
			return upgraded, nil
		}
		return upgraded, readResponse()
	}
}
