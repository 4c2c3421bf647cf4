package websocket

import (
	"context"
	"net"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	xwebsocket "github.com/xtls/xray-core/transport/internet/websocket"
)

// flushPayload tells the answer to Flush from an unsolicited pong.
const flushPayload = "0"

// messageConn is a connection whose handshake is complete.
type messageConn struct {
	net.Conn
	socket  *websocket.Conn
	flushed chan struct{}
}

func newMessageConn(socket *websocket.Conn) *messageConn {
	conn := &messageConn{Conn: xwebsocket.NewConnection(socket, socket.RemoteAddr(), nil, 0), socket: socket, flushed: make(chan struct{})}
	markFlushed := sync.OnceFunc(func() { close(conn.flushed) })
	socket.SetPongHandler(func(payload string) error {
		if payload == flushPayload {
			markFlushed()
		}
		return nil
	})
	return conn
}

// Flush sends a ping, which the server answers once it has read the messages before it.
func (conn *messageConn) Flush(ctx context.Context) {
	if conn.socket.WriteControl(websocket.PingMessage, []byte(flushPayload), time.Time{}) != nil {
		return
	}
	select {
	case <-conn.flushed:
	case <-ctx.Done():
	}
}

// Flush follows the first write, so the handshake has ended.
func (conn *earlyDataConn) Flush(ctx context.Context) {
	if upgraded, isUpgraded := conn.upgraded.(*messageConn); isUpgraded {
		upgraded.Flush(ctx)
	}
}
