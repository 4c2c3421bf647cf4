// Package grpc carries each connection in a streaming call on a shared HTTP/2 connection.
package grpc

import (
	"context"
	"encoding/binary"
	"errors"
	"io"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/xtls/xray-core/common/buf"
	"github.com/xtls/xray-core/common/bytespool"
	"github.com/xtls/xray-core/common/utils"
	"github.com/xtls/xray-core/transport/internet/grpc/encoding"
	"google.golang.org/protobuf/proto"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/underlay"
)

const (
	messageHeaderSize = 5
	maxMessageSize    = 4 << 20
)

var errInvalidMessage = errors.New("gRPC message is compressed or larger than 4 MiB")

type dialer struct {
	*serverconn.Endpoint
	client  http.RoundTripper
	url     string
	batcher httpclient.StreamBatcher
}

// NewDialer returns the gRPC transport of server.
func NewDialer(server contract.Server, connector *serverconn.Connector) (serverconn.Dialer, error) {
	endpoint, err := security.NewEndpoint(server, connector, security.BrowserProtocols)
	if err != nil {
		return nil, err
	}
	methodURL := httpclient.GetScheme(server) + "://" + httpclient.GetHost(server) + getMethodPath(server)
	if _, err := url.Parse(methodURL); err != nil {
		return nil, serverconn.NewInvalidFieldError("hostHeader")
	}
	client := httpclient.NewRotatingTransport(connector, func() httpclient.Transport {
		return httpclient.NewHTTP2Transport(endpoint.Dial, 0)
	})
	return &dialer{Endpoint: endpoint, client: client, url: methodURL}, nil
}

// getMethodPath treats a service name with a leading slash as the whole path.
func getMethodPath(server contract.Server) string {
	if strings.HasPrefix(server.ServiceName, "/") {
		path, _, _ := strings.Cut(server.ServiceName, "|")
		return strings.ReplaceAll(url.PathEscape(path), "%2F", "/")
	}
	if server.Mode == "multi" {
		return "/" + url.PathEscape(server.ServiceName) + "/TunMulti"
	}
	return "/" + url.PathEscape(server.ServiceName) + "/Tun"
}

func (dialer *dialer) Dial(ctx context.Context) (*serverconn.Conn, error) {
	callContext, cancel := context.WithCancel(underlay.InheritPacing(dialer.Connector.GetContext(), ctx))
	body, upload := httpclient.NewUploadPipe(callContext)
	request, err := http.NewRequestWithContext(callContext, http.MethodPost, dialer.url, body)
	if err == nil {
		request.Header = http.Header{"Content-Type": {"application/grpc"}, "Te": {"trailers"}, "User-Agent": {utils.ChromeUA}}
		upload.Exchange, err = httpclient.StartExchange(ctx, dialer.Connector, dialer.client, request)
	}
	if err != nil {
		cancel()
		return nil, err
	}
	call := serverconn.NewStreamConn(upload.Exchange, upload, cancel)
	call.Conn = &messageConn{Conn: dialer.batcher.AddStream(call.Conn, upload.Exchange)}
	return call, nil
}

// messageConn frames both directions of a call as gRPC messages.
type messageConn struct {
	net.Conn
	unread net.Buffers
}

// Write sends messages of at most buf.Size bytes, the size of Xray's buffers.
func (conn *messageConn) Write(payload []byte) (_ int, err error) {
	messages := bytespool.Alloc(int32(len(payload) + buf.Size))[:0]
	defer bytespool.Free(messages)
	for data := range slices.Chunk(payload, buf.Size) {
		hunk := &encoding.Hunk{Data: data}
		messages = binary.BigEndian.AppendUint32(append(messages, 0), uint32(proto.Size(hunk)))
		if messages, err = (proto.MarshalOptions{}).MarshalAppend(messages, hunk); err != nil {
			return 0, err
		}
	}
	if _, err := conn.Conn.Write(messages); err != nil {
		return 0, err
	}
	return len(payload), nil
}

func (conn *messageConn) Read(payload []byte) (length int, err error) {
	for err == nil {
		if length, _ = conn.unread.Read(payload); length > 0 || len(payload) == 0 {
			return length, nil
		}
		conn.unread, err = readMessage(conn.Conn)
	}
	return 0, err
}

// readMessage reads either mode: a Hunk is encoded as a MultiHunk of one.
func readMessage(body io.Reader) (net.Buffers, error) {
	var header [messageHeaderSize]byte
	if _, err := io.ReadFull(body, header[:]); err != nil {
		return nil, err
	}
	length := binary.BigEndian.Uint32(header[1:])
	if header[0] != 0 || length > maxMessageSize {
		return nil, errInvalidMessage
	}
	encoded := bytespool.Alloc(int32(length))[:length]
	defer bytespool.Free(encoded)
	if _, err := io.ReadFull(body, encoded); err != nil {
		return nil, err
	}
	var message encoding.MultiHunk
	err := proto.Unmarshal(encoded, &message)
	return message.Data, err
}
