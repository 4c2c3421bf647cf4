package xray

import (
	"cmp"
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
	"homeport/core/internal/outbound/transport"
)

const (
	grpcHeaderSize     = 5
	maxGRPCMessageSize = 4 << 20
	// grpcStatusUnimplemented is the answer to a wrong service name.
	grpcStatusUnimplemented = "12"
)

var errInvalidGRPCMessage = errors.New("gRPC message is compressed or larger than 4 MiB")

// grpcDialer opens each request as a streaming call on a shared HTTP/2 connection.
type grpcDialer struct {
	*secureDialer
	client http.RoundTripper
	url    string
}

func newGRPCDialer(server contract.Server, connector *transport.Connector) (serverDialer, error) {
	secure, err := newSecureDialer(server, connector, browserProtocols)
	if err != nil {
		return nil, err
	}
	methodURL := getHTTPScheme(server) + "://" + getHTTPHost(server) + getGRPCMethodPath(server)
	if _, err := url.Parse(methodURL); err != nil {
		return nil, transport.NewInvalidFieldError("hostHeader")
	}
	return &grpcDialer{secureDialer: secure, client: newHTTP2Transport(secure, 0), url: methodURL}, nil
}

func getHTTPScheme(server contract.Server) string {
	if cmp.Or(server.Security, "none") == "none" {
		return "http"
	}
	return "https"
}

// getGRPCMethodPath treats a service name with a leading slash as the whole path.
func getGRPCMethodPath(server contract.Server) string {
	if strings.HasPrefix(server.ServiceName, "/") {
		path, _, _ := strings.Cut(server.ServiceName, "|")
		return strings.ReplaceAll(url.PathEscape(path), "%2F", "/")
	}
	if server.Mode == "multi" {
		return "/" + url.PathEscape(server.ServiceName) + "/TunMulti"
	}
	return "/" + url.PathEscape(server.ServiceName) + "/Tun"
}

func (dialer *grpcDialer) dialConnection(ctx context.Context) (*connection, error) {
	callContext, cancel := context.WithCancel(dialer.connector.GetContext())
	body, upload := newUploadPipe(callContext)
	request, err := http.NewRequestWithContext(callContext, http.MethodPost, dialer.url, body)
	if err == nil {
		request.Header = http.Header{"Content-Type": {"application/grpc"}, "Te": {"trailers"}, "User-Agent": {utils.ChromeUA}}
		upload.exchange, err = startExchange(ctx, dialer.connector, dialer.client, request)
	}
	if err != nil {
		cancel()
		return nil, err
	}
	call := newStreamConnection(upload.exchange, upload, cancel)
	call.conn = &streamConn{Reader: &grpcReader{body: call.conn}, Writer: grpcWriter{upload}, cancel: cancel}
	return call, nil
}

type grpcWriter struct {
	body io.Writer
}

// Write sends messages of at most buf.Size bytes, the size of Xray's buffers.
func (writer grpcWriter) Write(payload []byte) (_ int, err error) {
	messages := bytespool.Alloc(int32(len(payload) + buf.Size))[:0]
	defer bytespool.Free(messages)
	for data := range slices.Chunk(payload, buf.Size) {
		hunk := &encoding.Hunk{Data: data}
		messages = binary.BigEndian.AppendUint32(append(messages, 0), uint32(proto.Size(hunk)))
		if messages, err = (proto.MarshalOptions{}).MarshalAppend(messages, hunk); err != nil {
			return 0, err
		}
	}
	if _, err := writer.body.Write(messages); err != nil {
		return 0, err
	}
	return len(payload), nil
}

type grpcReader struct {
	body   io.Reader
	unread net.Buffers
}

func (reader *grpcReader) Read(payload []byte) (length int, err error) {
	for err == nil {
		if length, _ = reader.unread.Read(payload); length > 0 || len(payload) == 0 {
			return length, nil
		}
		reader.unread, err = readGRPCMessage(reader.body)
	}
	return 0, err
}

// readGRPCMessage reads either mode: a Hunk is encoded as a MultiHunk of one.
func readGRPCMessage(body io.Reader) (net.Buffers, error) {
	var header [grpcHeaderSize]byte
	if _, err := io.ReadFull(body, header[:]); err != nil {
		return nil, err
	}
	length := binary.BigEndian.Uint32(header[1:])
	if header[0] != 0 || length > maxGRPCMessageSize {
		return nil, errInvalidGRPCMessage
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
