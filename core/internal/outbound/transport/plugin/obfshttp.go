package plugin

import (
	"bufio"
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/base64"
	"net"
	"net/http"
	"strconv"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
)

// defaultHost is the host that obfs-local and v2ray-plugin present by default.
const defaultHost = "cloudfront.com"

// newObfsConn applies the options of obfs-local to conn, a connection to port.
func newObfsConn(conn net.Conn, options map[string]string, port int) net.Conn {
	host := cmp.Or(options["obfs-host"], defaultHost)
	if options["obfs"] == "tls" {
		return &obfsTLSConn{Conn: conn, serverName: host}
	}
	if port != 80 {
		host = net.JoinHostPort(host, strconv.Itoa(port))
	}
	return &obfsHTTPConn{Conn: conn, method: options["http-method"], host: host, uri: cmp.Or(options["obfs-uri"], "/")}
}

// obfsHTTPConn precedes each direction with the header of a WebSocket upgrade.
type obfsHTTPConn struct {
	net.Conn
	method, host, uri string

	isRequestSent bool
	reader        *bufio.Reader
}

func (conn *obfsHTTPConn) Write(payload []byte) (int, error) {
	if conn.isRequestSent {
		return conn.Conn.Write(payload)
	}
	conn.isRequestSent = true
	request, err := http.NewRequest(conn.method, conn.uri, bytes.NewReader(payload))
	if err != nil {
		return 0, serverconn.NewInvalidFieldError("pluginOptions")
	}
	request.Host = conn.host
	request.Header = http.Header{
		"User-Agent":        {"curl/7.88.1"},
		"Upgrade":           {"websocket"},
		"Connection":        {"Upgrade"},
		"Sec-WebSocket-Key": {base64.StdEncoding.EncodeToString(generateRandomBytes(16))},
	}
	// The server expects the header and the payload in one read.
	var message bytes.Buffer
	if err := request.Write(&message); err != nil {
		return 0, err
	}
	if _, err := message.WriteTo(conn.Conn); err != nil {
		return 0, err
	}
	return len(payload), nil
}

func (conn *obfsHTTPConn) Read(payload []byte) (int, error) {
	if conn.reader == nil {
		conn.reader = bufio.NewReader(conn.Conn)
		if err := httpclient.ReadUpgradeResponse(conn.reader); err != nil {
			return 0, err
		}
	}
	return conn.reader.Read(payload)
}

func generateRandomBytes(length int) []byte {
	value := make([]byte, length)
	_, _ = rand.Read(value)
	return value
}
