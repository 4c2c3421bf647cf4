// Package websocket carries a connection in binary WebSocket messages.
package websocket

import (
	"context"
	"encoding/base64"
	"net"
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"

	"github.com/gorilla/websocket"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
)

// frameSize plus a frame header fills two TLS records.
const frameSize = 32<<10 - 16

// readBufferSize is for frame headers. Larger reads bypass the buffer.
const readBufferSize = 512

var writeBuffers sync.Pool

// NewLayer postpones the handshake until the first write if upgrade allows early data.
func NewLayer(upgrade httpclient.Upgrade) serverconn.Layer {
	return func(_ context.Context, conn net.Conn) (net.Conn, error) {
		if upgrade.MaxEarlyDataSize > 0 {
			return &earlyDataConn{Conn: conn, upgrade: upgrade, handshakeDone: make(chan struct{})}, nil
		}
		return runHandshake(conn, upgrade, nil)
	}
}

func getURL(upgrade httpclient.Upgrade) string {
	target := url.URL{Scheme: "ws", Host: upgrade.Host, Path: upgrade.Path, RawQuery: upgrade.Query}
	if decodedPath, err := url.PathUnescape(upgrade.Path); err == nil {
		target.Path, target.RawPath = decodedPath, upgrade.Path
	}
	return target.String()
}

func runHandshake(conn net.Conn, upgrade httpclient.Upgrade, earlyData []byte) (net.Conn, error) {
	header := upgrade.Header.Clone()
	if len(earlyData) > 0 {
		header.Set("Sec-WebSocket-Protocol", base64.RawURLEncoding.EncodeToString(earlyData))
	}
	// The library would buffer a response header of any size.
	limited, removeLimit := serverconn.LimitReads(conn, httpclient.MaxResponseHeaderSize)
	dialer := websocket.Dialer{
		NetDial:          func(_, _ string) (net.Conn, error) { return limited, nil },
		HandshakeTimeout: serverconn.ConnectTimeout,
		ReadBufferSize:   readBufferSize,
		WriteBufferSize:  frameSize,
		WriteBufferPool:  &writeBuffers,
	}
	upgraded, response, err := dialer.Dial(getURL(upgrade), header)
	switch {
	case err == nil:
		removeLimit()
		return newMessageConn(upgraded), nil
	case response != nil && response.StatusCode != http.StatusSwitchingProtocols:
		return nil, serverconn.NewHTTPStatusError(response.StatusCode)
	}
	return nil, serverconn.StepHandshake.ClassifyError(err)
}

// earlyDataConn sends its first write inside the WebSocket handshake.
type earlyDataConn struct {
	net.Conn
	upgrade httpclient.Upgrade

	handshakeDone chan struct{}
	upgraded      net.Conn
	handshakeErr  error
	isStarted     atomic.Bool
}

func (conn *earlyDataConn) Write(payload []byte) (int, error) {
	earlyLength := 0
	if !conn.isStarted.Swap(true) {
		earlyLength = min(len(payload), conn.upgrade.MaxEarlyDataSize)
		conn.upgraded, conn.handshakeErr = runHandshake(conn.Conn, conn.upgrade, payload[:earlyLength])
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

// CancelHandshake unblocks a Read that waits for the first write.
func (conn *earlyDataConn) CancelHandshake() {
	if !conn.isStarted.Swap(true) {
		conn.handshakeErr = net.ErrClosed
		close(conn.handshakeDone)
	}
}
