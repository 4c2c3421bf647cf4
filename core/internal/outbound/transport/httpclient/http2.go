package httpclient

import (
	"bytes"
	"context"
	"crypto/tls"
	"io"
	"math"
	"net"
	"sync/atomic"
	"time"

	"golang.org/x/net/http2"

	"homeport/core/internal/outbound/serverconn"
)

// IdleTimeout ends an HTTP connection that carries no request, before its first TCP keepalive.
const IdleTimeout = 270 * time.Second

// pingTimeout is how long a connection with an unanswered ping still gets new requests.
const pingTimeout = 15 * time.Second

const (
	// sharedWindowSize is the window of Go's server, and so of Xray's, both for a stream
	// and for the whole connection.
	sharedWindowSize = 1 << 20
	// reservedWindowSize is the part of it that one stream leaves to the others.
	reservedWindowSize = 32 << 10
	// initialMaxFrameSize is the limit before any SETTINGS frame (RFC 9113, section 4.2).
	initialMaxFrameSize = 16 << 10
)

type http2Transport struct {
	Transport
	keepAlivePeriod time.Duration
	startTime       time.Time
	// lastReceiveTime is a time.Duration since startTime.
	lastReceiveTime atomic.Int64
}

// NewHTTP2Transport returns a client that pings after keepAlivePeriod of
// silence, or never if that is 0. An unused connection ends before its first ping.
// An unanswered ping does not end a connection, since TCP outlives an outage.
//
//nolint:staticcheck // Its successor http.Transport dials once per waiting request.
func NewHTTP2Transport(dial serverconn.DialFunc, keepAlivePeriod time.Duration) Transport {
	idleTimeout := IdleTimeout
	if keepAlivePeriod > 0 {
		idleTimeout = min(idleTimeout, serverconn.GetUnusedTimeout(keepAlivePeriod))
	}
	transport := &http2Transport{keepAlivePeriod: keepAlivePeriod, startTime: time.Now()}
	transport.Transport = &http2.Transport{
		AllowHTTP:       true,
		IdleConnTimeout: idleTimeout,
		ReadIdleTimeout: keepAlivePeriod,
		PingTimeout:     math.MaxInt64,
		DialTLSContext: func(ctx context.Context, _, _ string, _ *tls.Config) (net.Conn, error) {
			conn, err := dial(ctx)
			if err != nil {
				return nil, err
			}
			conn.Conn = &http2Conn{Conn: conn.Conn, transport: transport}
			return conn, nil
		},
	}
	return transport
}

// isPingUnanswered is also true for a transport whose connection has ended.
func (transport *http2Transport) isPingUnanswered() bool {
	silence := time.Since(transport.startTime) - time.Duration(transport.lastReceiveTime.Load())
	return transport.keepAlivePeriod > 0 && silence > transport.keepAlivePeriod+pingTimeout
}

// http2Conn reports its reads to transport, and applies reduceStreamWindow.
type http2Conn struct {
	net.Conn
	transport *http2Transport
	// reader is nil until the server's first frame has arrived.
	reader io.Reader
}

func (conn *http2Conn) Read(payload []byte) (int, error) {
	if conn.reader == nil {
		settingsFrame, err := reduceStreamWindow(conn.Conn)
		if err != nil {
			return 0, err
		}
		conn.reader = io.MultiReader(settingsFrame, conn.Conn)
	}
	length, err := conn.reader.Read(payload)
	conn.transport.lastReceiveTime.Store(int64(time.Since(conn.transport.startTime)))
	return length, err
}

// reduceStreamWindow reads the SETTINGS frame with which server begins, and returns it
// with a stream window that one stalled upload can fill without blocking every other
// stream. The library has no option for this.
func reduceStreamWindow(server io.Reader) (io.Reader, error) {
	var output bytes.Buffer
	framer := http2.NewFramer(&output, server)
	framer.SetMaxReadFrameSize(initialMaxFrameSize)
	frame, err := framer.ReadFrame()
	if err != nil {
		return nil, err
	}
	settingsFrame, isSettings := frame.(*http2.SettingsFrame)
	if !isSettings {
		return nil, http2.ConnectionError(http2.ErrCodeProtocol)
	}
	var settings []http2.Setting
	for index := range settingsFrame.NumSettings() {
		setting := settingsFrame.Setting(index)
		if setting.ID == http2.SettingInitialWindowSize && setting.Val >= sharedWindowSize {
			setting.Val -= reservedWindowSize
		}
		settings = append(settings, setting)
	}
	return &output, framer.WriteSettings(settings...)
}
