// Package xhttp carries each connection in one or more HTTP requests.
package xhttp

import (
	"context"
	"io"
	"net/http"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/underlay"
)

type dialer struct {
	connector        *serverconn.Connector
	upload, download *endpoint
	mode             string
}

// NewDialer returns the XHTTP transport of server.
func NewDialer(server contract.Server, connector *serverconn.Connector) (serverconn.Dialer, error) {
	config, downloadSettings, err := parseOptions(server)
	if err != nil {
		return nil, serverconn.NewInvalidFieldError("xhttpOptions")
	}
	upload, err := newEndpoint(server, connector, config)
	if err != nil {
		return nil, err
	}
	dialer := &dialer{connector: connector, upload: upload, download: upload, mode: config.Mode}
	if downloadSettings != nil {
		if dialer.download, err = newDownloadEndpoint(downloadSettings, connector); err != nil {
			return nil, serverconn.NewInvalidFieldError("xhttpOptions")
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

func newDownloadEndpoint(settings *downloadSettings, connector *serverconn.Connector) (*endpoint, error) {
	server, err := settings.toServer()
	if err != nil {
		return nil, err
	}
	config, _, err := parseOptions(server)
	if err != nil {
		return nil, err
	}
	return newEndpoint(server, connector, config)
}

func (dialer *dialer) Prepare(ctx context.Context) error {
	return dialer.upload.prepare(ctx)
}

func (dialer *dialer) Dial(ctx context.Context) (*serverconn.Conn, error) {
	session := &session{dialer: dialer}
	session.ctx, session.cancel = context.WithCancelCause(underlay.InheritPacing(dialer.connector.GetContext(), ctx))
	session.uploadClient = dialer.upload.acquireClient(session.ctx)
	upload, err := session.openRequests(ctx)
	if err != nil {
		session.cancel(nil)
		return nil, err
	}
	return serverconn.NewStreamConn(session, upload, func() { session.cancel(nil) }), nil
}

// session is the set of HTTP requests of one flow.
type session struct {
	dialer       *dialer
	ctx          context.Context
	cancel       context.CancelCauseFunc
	id           string
	uploadClient countingClient
	download     *httpclient.Exchange
	// upload is set in stream-up mode.
	upload *httpclient.Exchange
}

func (session *session) openRequests(ctx context.Context) (io.WriteCloser, error) {
	if session.dialer.mode == "stream-one" {
		upload, err := session.openUploadStream(ctx)
		session.download = upload.Exchange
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
		session.upload = upload.Exchange
		go session.discardPadding()
	}
	return upload, err
}

func (session *session) openDownload(ctx context.Context) (err error) {
	endpoint, client := session.dialer.download, session.uploadClient
	if endpoint != session.dialer.upload {
		client = endpoint.acquireClient(session.ctx)
	}
	request := endpoint.newRequest(session.ctx, http.MethodGet, nil)
	endpoint.config.FillStreamRequest(request, session.id, "")
	session.download, err = httpclient.StartExchange(ctx, endpoint.connector, client, request)
	return err
}

func (session *session) openUploadStream(ctx context.Context) (_ *httpclient.UploadPipe, err error) {
	endpoint := session.dialer.upload
	body, upload := httpclient.NewUploadPipe(session.ctx)
	request := endpoint.newRequest(session.ctx, endpoint.config.GetNormalizedUplinkHTTPMethod(), body)
	endpoint.config.FillStreamRequest(request, session.id, "")
	upload.Exchange, err = httpclient.StartExchange(ctx, endpoint.connector, session.uploadClient, request)
	return upload, err
}

// discardPadding reads the response with which a server keeps an upload open.
func (session *session) discardPadding() {
	if _, err := io.Copy(io.Discard, session.upload); serverconn.GetFailureCode(err) == contract.FailureHTTPStatus {
		session.cancel(err)
	}
}

// Read returns the download, or the reason for which the upload ended the session.
func (session *session) Read(payload []byte) (int, error) {
	length, err := session.download.Read(payload)
	if err != nil && session.ctx.Err() != nil {
		err = context.Cause(session.ctx)
	}
	return length, err
}

// SendKeepAlive refreshes the connections of both directions, which can differ.
func (session *session) SendKeepAlive() {
	session.download.SendKeepAlive()
	if session.upload != nil {
		session.upload.SendKeepAlive()
	}
}

// RecordInteraction applies to the connection on which the reply arrives.
func (session *session) RecordInteraction() {
	session.download.RecordInteraction()
}
