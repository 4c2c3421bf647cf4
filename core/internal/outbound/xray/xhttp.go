package xray

import (
	"context"
	"io"
	"net/http"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

// xhttpDialer carries each request in one or more HTTP requests.
type xhttpDialer struct {
	connector        *transport.Connector
	upload, download *xhttpEndpoint
	mode             string
}

func newXHTTPDialer(server contract.Server, connector *transport.Connector) (serverDialer, error) {
	config, downloadSettings, err := parseXHTTPOptions(server)
	if err != nil {
		return nil, transport.NewInvalidFieldError("xhttpOptions")
	}
	upload, err := newXHTTPEndpoint(server, connector, config)
	if err != nil {
		return nil, err
	}
	dialer := &xhttpDialer{connector: connector, upload: upload, download: upload, mode: config.Mode}
	if downloadSettings != nil {
		if dialer.download, err = newDownloadEndpoint(downloadSettings, connector); err != nil {
			return nil, transport.NewInvalidFieldError("xhttpOptions")
		}
	}
	switch {
	case dialer.mode != "auto":
	case server.Security != "reality":
		dialer.mode = "packet-up"
	case downloadSettings != nil:
		dialer.mode = "stream-up"
	default:
		dialer.mode = "stream-one"
	}
	return dialer, nil
}

func newDownloadEndpoint(settings *downloadSettings, connector *transport.Connector) (*xhttpEndpoint, error) {
	server, err := settings.toServer()
	if err != nil {
		return nil, err
	}
	config, _, err := parseXHTTPOptions(server)
	if err != nil {
		return nil, err
	}
	return newXHTTPEndpoint(server, connector, config)
}

func (dialer *xhttpDialer) prepare(ctx context.Context) error {
	return dialer.upload.prepare(ctx)
}

func (dialer *xhttpDialer) dialConnection(ctx context.Context) (*connection, error) {
	session := &xhttpSession{dialer: dialer}
	session.ctx, session.cancel = context.WithCancelCause(dialer.connector.GetContext())
	session.uploadClient = dialer.upload.acquireClient(session.ctx)
	upload, err := session.openRequests(ctx)
	if err != nil {
		session.cancel(nil)
		return nil, err
	}
	return newStreamConnection(session, upload, func() { session.cancel(nil) }), nil
}

// xhttpSession is the set of HTTP requests of one flow.
type xhttpSession struct {
	dialer       *xhttpDialer
	ctx          context.Context
	cancel       context.CancelCauseFunc
	id           string
	uploadClient countingClient
	download     *exchange
}

func (session *xhttpSession) openRequests(ctx context.Context) (io.WriteCloser, error) {
	if session.dialer.mode == "stream-one" {
		upload, err := session.openUploadStream(ctx)
		session.download = upload.exchange
		return upload, err
	}
	session.id = session.dialer.upload.config.GenerateSessionID()
	if err := session.openDownload(ctx); err != nil {
		return nil, err
	}
	if session.dialer.mode == "packet-up" {
		return startPacketUpload(session), nil
	}
	upload, err := session.openUploadStream(ctx)
	if err == nil {
		go session.discardPadding(upload.exchange)
	}
	return upload, err
}

func (session *xhttpSession) openDownload(ctx context.Context) (err error) {
	endpoint, client := session.dialer.download, session.uploadClient
	if endpoint != session.dialer.upload {
		client = endpoint.acquireClient(session.ctx)
	}
	request := endpoint.newRequest(session.ctx, http.MethodGet, nil)
	endpoint.config.FillStreamRequest(request, session.id, "")
	session.download, err = startExchange(ctx, endpoint.connector, client, request)
	return err
}

func (session *xhttpSession) openUploadStream(ctx context.Context) (_ *uploadPipe, err error) {
	endpoint := session.dialer.upload
	body, upload := newUploadPipe(session.ctx)
	request := endpoint.newRequest(session.ctx, endpoint.config.GetNormalizedUplinkHTTPMethod(), body)
	endpoint.config.FillStreamRequest(request, session.id, "")
	upload.exchange, err = startExchange(ctx, endpoint.connector, session.uploadClient, request)
	return upload, err
}

// discardPadding reads the response with which a server keeps an upload open.
func (session *xhttpSession) discardPadding(upload *exchange) {
	if _, err := io.Copy(io.Discard, upload); transport.GetFailureCode(err) == contract.FailureHTTPStatus {
		session.cancel(err)
	}
}

// Read returns the download, or the reason for which the upload ended the session.
func (session *xhttpSession) Read(payload []byte) (int, error) {
	length, err := session.download.Read(payload)
	if err != nil && session.ctx.Err() != nil {
		err = context.Cause(session.ctx)
	}
	return length, err
}
