package xray

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptrace"
	"strconv"
	"sync"
	"time"

	"github.com/xtls/xray-core/common/buf"
	"github.com/xtls/xray-core/common/crypto"
	"github.com/xtls/xray-core/transport/internet/splithttp"
	"github.com/xtls/xray-core/transport/pipe"
	"golang.org/x/sync/errgroup"

	"homeport/core/internal/outbound"
)

// maxPendingPostCount stays below the 30 posts that a server reorders by default.
const maxPendingPostCount = 16

// packetUpload sends the upload of packet-up mode as numbered requests. Each
// carries what was written since the previous one.
type packetUpload struct {
	session *xhttpSession
	*pipe.Writer
	posts errgroup.Group
}

func startPacketUpload(session *xhttpSession) *packetUpload {
	maxPostSize := getRandomInRange(session.dialer.upload.config.GetNormalizedScMaxEachPostBytes())
	reader, writer := pipe.New(pipe.WithSizeLimit(max(0, maxPostSize-maxPayloadSize)))
	context.AfterFunc(session.ctx, reader.Interrupt)
	upload := &packetUpload{session: session, Writer: writer}
	upload.posts.SetLimit(maxPendingPostCount)
	go upload.sendPosts(&buf.BufferedReader{Reader: reader}, maxPostSize)
	return upload
}

func (upload *packetUpload) Write(payload []byte) (int, error) {
	if err := upload.WriteMultiBuffer(buf.MergeBytes(nil, payload)); err != nil {
		return 0, errors.Join(context.Cause(upload.session.ctx), err)
	}
	return len(payload), nil
}

func (upload *packetUpload) sendPosts(reader *buf.BufferedReader, maxPostSize int32) {
	session := upload.session
	for sequenceNumber := 0; ; sequenceNumber++ {
		buffers, err := reader.ReadAtMost(maxPostSize)
		if err != nil {
			break
		}
		payload := make([]byte, buffers.Len())
		buf.SplitBytes(buffers, payload)
		intervalMs := getRandomInRange(session.dialer.upload.config.GetNormalizedScMinPostsIntervalMs())
		interval := time.After(time.Duration(intervalMs) * time.Millisecond)
		upload.startPost(sequenceNumber, payload)
		select {
		case <-interval:
		case <-session.ctx.Done():
		}
	}
	_ = upload.posts.Wait()
	// This mode can signal the end of the upload only by ending the session.
	session.cancel(io.EOF)
}

// startPost returns when payload is sent. A failed post ends the session.
func (upload *packetUpload) startPost(sequenceNumber int, payload []byte) {
	session := upload.session
	if session.uploadClient.isExhausted() {
		session.uploadClient = session.dialer.upload.acquireClient(session.ctx)
	}
	client, written := session.uploadClient, make(chan struct{})
	markWritten := sync.OnceFunc(func() { close(written) })
	trace := &httptrace.ClientTrace{WroteRequest: func(httptrace.WroteRequestInfo) { markWritten() }}
	upload.posts.Go(func() error {
		defer markWritten()
		if err := upload.sendPost(httptrace.WithClientTrace(session.ctx, trace), client, sequenceNumber, payload); err != nil {
			session.cancel(err)
		}
		return nil
	})
	<-written
}

func (upload *packetUpload) sendPost(ctx context.Context, client http.RoundTripper, sequenceNumber int, payload []byte) (err error) {
	defer outbound.RecoverPanic(&err)
	endpoint := upload.session.dialer.upload
	request := endpoint.newRequest(ctx, endpoint.config.GetNormalizedUplinkHTTPMethod(), nil)
	err = endpoint.config.FillPacketRequest(request, upload.session.id, strconv.Itoa(sequenceNumber), buf.MultiBuffer{buf.FromBytes(payload)})
	if err != nil {
		return err
	}
	if request.Body != nil {
		// This lets the client repeat a post that a closing connection refused.
		request.GetBody = func() (io.ReadCloser, error) { return io.NopCloser(bytes.NewReader(payload)), nil }
	}
	response, err := sendRequest(client, request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

func getRandomInRange(limits *splithttp.RangeConfig) int32 {
	return int32(crypto.RandBetween(int64(limits.From), int64(limits.To)))
}
