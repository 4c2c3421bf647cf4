package xray

import (
	"bytes"
	"net"
	"sync"
	"time"

	"golang.org/x/net/http2"

	"homeport/core/internal/outbound"
)

const http2FrameHeaderSize = 9

// headerBatchConn sends the HEADERS frame of an HTTP/2 request together with the
// start of its body. http2.Transport writes each frame separately, and TCP's
// congestion window counts segments, however small.
type headerBatchConn struct {
	net.Conn

	mutex      sync.Mutex
	pending    []byte
	flushTimer *time.Timer
}

// Write holds a HEADERS frame that a body follows until the next other frame, or
// for at most headerDelay. It preserves the order of all bytes.
func (conn *headerBatchConn) Write(payload []byte) (int, error) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	if isHeadersFrameWithBody(payload) {
		if conn.pending == nil {
			conn.flushTimer = time.AfterFunc(headerDelay, conn.flushAfterDelay)
		}
		conn.pending = append(conn.pending, payload...)
		return len(payload), nil
	}
	if conn.pending == nil {
		return conn.Conn.Write(payload)
	}
	conn.pending = append(conn.pending, payload...)
	if err := conn.flushPending(); err != nil {
		return 0, err
	}
	return len(payload), nil
}

// flushAfterDelay reports a failed write by closing the connection.
func (conn *headerBatchConn) flushAfterDelay() {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	if conn.pending != nil && conn.flushPending() != nil {
		conn.Close()
	}
}

func (conn *headerBatchConn) flushPending() (err error) {
	defer outbound.RecoverPanic(&err)
	conn.flushTimer.Stop()
	frames := conn.pending
	conn.pending = nil
	_, err = conn.Conn.Write(frames)
	return err
}

func isHeadersFrameWithBody(payload []byte) bool {
	header, err := http2.ReadFrameHeader(bytes.NewReader(payload))
	return err == nil && header.Type == http2.FrameHeaders && !header.Flags.Has(http2.FlagHeadersEndStream) &&
		len(payload) == http2FrameHeaderSize+int(header.Length)
}
