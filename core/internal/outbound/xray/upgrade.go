package xray

import (
	"bufio"
	"cmp"
	"context"
	"encoding/base64"
	"io"
	"math"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/gorilla/websocket"
	"github.com/xtls/xray-core/common/utils"
	xwebsocket "github.com/xtls/xray-core/transport/internet/websocket"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

// webSocketFrameSize plus a frame header fills two TLS records.
const webSocketFrameSize = 32<<10 - 16

// webSocketReadBufferSize is for frame headers. Larger reads bypass the buffer.
const webSocketReadBufferSize = 512

var webSocketWriteBuffers sync.Pool

// upgrade is the HTTP request with which WebSocket and HTTPUpgrade begin.
type upgrade struct {
	url *url.URL
	// maxEarlyDataSize is the path's ed parameter, or 0.
	maxEarlyDataSize int
}

func newUpgrade(server contract.Server, allowsEarlyData bool) upgrade {
	path, query, _ := strings.Cut("/"+strings.TrimPrefix(server.Path, "/"), "?")
	var created upgrade
	if parameters, _ := url.ParseQuery(query); parameters.Has("ed") {
		if allowsEarlyData {
			created.maxEarlyDataSize, _ = strconv.Atoi(parameters.Get("ed"))
		}
		parameters.Del("ed")
		query = parameters.Encode()
	}
	created.url = &url.URL{Scheme: "ws", Host: getHTTPHost(server), Path: path, RawQuery: query}
	if server.Network == "httpupgrade" {
		// The HTTPUpgrade server compares its whole setting with the decoded path.
		created.url.Path, created.url.RawQuery = strings.TrimSuffix(path+"?"+query, "?"), ""
	} else if decodedPath, err := url.PathUnescape(path); err == nil {
		created.url.Path, created.url.RawPath = decodedPath, path
	}
	return created
}

// getHTTPHost returns the Host header: server.HostHeader, else the SNI.
func getHTTPHost(server contract.Server) string {
	host, _, _ := strings.Cut(cmp.Or(server.HostHeader, transport.GetServerName(server)), ",")
	if net.ParseIP(host) != nil && strings.Contains(host, ":") {
		return "[" + host + "]"
	}
	return host
}

func newBrowserUpgradeHeader() http.Header {
	header := http.Header{}
	utils.TryDefaultHeadersWith(header, "ws")
	return header
}

func (upgrade upgrade) addWebSocket(_ context.Context, conn net.Conn) (net.Conn, error) {
	if upgrade.maxEarlyDataSize > 0 {
		return &earlyDataConn{Conn: conn, upgrade: upgrade, handshakeDone: make(chan struct{})}, nil
	}
	return upgrade.handshakeWebSocket(conn, nil)
}

func (upgrade upgrade) handshakeWebSocket(conn net.Conn, earlyData []byte) (net.Conn, error) {
	header := newBrowserUpgradeHeader()
	if len(earlyData) > 0 {
		header.Set("Sec-WebSocket-Protocol", base64.RawURLEncoding.EncodeToString(earlyData))
	}
	// The library would buffer a response header of any size.
	limited, removeLimit := limitReads(conn, transport.MaxResponseHeaderSize)
	dialer := websocket.Dialer{
		NetDial:          func(_, _ string) (net.Conn, error) { return limited, nil },
		HandshakeTimeout: transport.ConnectTimeout,
		ReadBufferSize:   webSocketReadBufferSize,
		WriteBufferSize:  webSocketFrameSize,
		WriteBufferPool:  &webSocketWriteBuffers,
	}
	upgraded, response, err := dialer.Dial(upgrade.url.String(), header)
	switch {
	case err == nil:
		removeLimit()
		return xwebsocket.NewConnection(upgraded, conn.RemoteAddr(), nil, 0), nil
	case response != nil && response.StatusCode != http.StatusSwitchingProtocols:
		return nil, transport.NewHTTPStatusError(response.StatusCode)
	}
	return nil, transport.StepHandshake.ClassifyError(err)
}

// earlyDataConn sends its first write inside the WebSocket handshake.
type earlyDataConn struct {
	net.Conn
	upgrade upgrade

	handshakeDone chan struct{}
	upgraded      net.Conn
	handshakeErr  error
	isStarted     atomic.Bool
}

func (conn *earlyDataConn) Write(payload []byte) (int, error) {
	earlyLength := 0
	if !conn.isStarted.Swap(true) {
		earlyLength = min(len(payload), conn.upgrade.maxEarlyDataSize)
		conn.upgraded, conn.handshakeErr = conn.upgrade.handshakeWebSocket(conn.Conn, payload[:earlyLength])
		close(conn.handshakeDone)
	}
	if <-conn.handshakeDone; conn.handshakeErr != nil {
		return 0, conn.handshakeErr
	}
	if earlyLength == len(payload) {
		return earlyLength, nil
	}
	length, err := conn.upgraded.Write(payload[earlyLength:])
	return earlyLength + length, err
}

func (conn *earlyDataConn) Read(payload []byte) (int, error) {
	if <-conn.handshakeDone; conn.handshakeErr != nil {
		return 0, conn.handshakeErr
	}
	return conn.upgraded.Read(payload)
}

// Close unblocks a Read that waits for the first write. The caller closes the socket.
func (conn *earlyDataConn) Close() error {
	if !conn.isStarted.Swap(true) {
		conn.handshakeErr = net.ErrClosed
		close(conn.handshakeDone)
	}
	return nil
}

func (upgrade upgrade) addHTTPUpgrade(_ context.Context, conn net.Conn) (net.Conn, error) {
	request := &http.Request{Method: http.MethodGet, URL: upgrade.url, Header: newBrowserUpgradeHeader()}
	request.Header.Set("Connection", "Upgrade")
	request.Header.Set("Upgrade", "websocket")
	if err := request.Write(conn); err != nil {
		return nil, err
	}
	reader := bufio.NewReader(conn)
	readResponse := sync.OnceValue(func() error { return transport.ReadUpgradeResponse(reader) })
	upgraded := &readerConn{conn, readerFunc(func(payload []byte) (int, error) {
		if err := readResponse(); err != nil {
			return 0, transport.StepHandshake.ClassifyError(err)
		}
		return reader.Read(payload)
	})}
	if upgrade.maxEarlyDataSize > 0 {
		return upgraded, nil
	}
	return upgraded, readResponse()
}

// readerConn is a connection whose reads go through reader.
type readerConn struct {
	net.Conn
	reader io.Reader
}

func (conn *readerConn) Read(payload []byte) (int, error) {
	return conn.reader.Read(payload)
}

// limitReads makes reads end after byteCount bytes, until removeLimit is called.
func limitReads(conn net.Conn, byteCount int64) (limited net.Conn, removeLimit func()) {
	reader := &io.LimitedReader{R: conn, N: byteCount}
	return &readerConn{conn, reader}, func() { reader.N = math.MaxInt64 }
}
