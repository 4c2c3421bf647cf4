package backend

import (
	"bufio"
	"cmp"
	"context"
	"crypto/tls"
	"io"
	"net"
	"net/http"
	"net/url"
)

const writeBufferSize = 64 * 1024

var defaultPorts = map[string]string{"http": "80", "https": "443"}

// UploadConnection pipelines POST /speed/up requests, which http.Transport
// cannot do. One goroutine may send while another reads.
type UploadConnection struct {
	endpoint *url.URL
	writer   *bufio.Writer
	reader   *bufio.Reader
}

// OpenUpload returns a new connection that closes when ctx ends.
func (client *Client) OpenUpload(ctx context.Context) (*UploadConnection, error) {
	endpoint, err := url.Parse(client.baseURL + "/speed/up")
	if err != nil {
		return nil, err
	}
	address := net.JoinHostPort(endpoint.Hostname(), cmp.Or(endpoint.Port(), defaultPorts[endpoint.Scheme]))
	stream, err := client.transport.DialContext(ctx, "tcp", address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { stream.Close() })
	conn := stream
	if endpoint.Scheme == "https" {
		conn = tls.Client(stream, &tls.Config{ServerName: endpoint.Hostname()})
	}
	return &UploadConnection{endpoint, bufio.NewWriterSize(conn, writeBufferSize), bufio.NewReader(conn)}, nil
}

// SendRequest writes one request with byteCount bytes of source.
func (conn *UploadConnection) SendRequest(byteCount int64, source io.Reader) error {
	request := http.Request{
		Method:        http.MethodPost,
		URL:           conn.endpoint,
		Header:        http.Header{"Content-Type": {"application/octet-stream"}},
		ContentLength: byteCount,
		Body:          io.NopCloser(io.LimitReader(source, byteCount)),
	}
	if err := request.Write(conn.writer); err != nil {
		return err
	}
	return conn.writer.Flush()
}

// ReadConfirmation returns nil once the next response has confirmed byteCount bytes.
func (conn *UploadConnection) ReadConfirmation(byteCount int64) error {
	response, err := http.ReadResponse(conn.reader, nil)
	if err != nil {
		return err
	}
	if err := checkStatus(response, http.StatusOK); err != nil {
		return err
	}
	var confirmation struct{ Bytes int64 }
	if decodeBody(response.Body, &confirmation) != nil || confirmation.Bytes != byteCount {
		return ErrBadResponse
	}
	return nil
}
