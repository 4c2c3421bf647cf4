package xhttp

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

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/httpclient"
	"homeport/core/internal/panics"
)

// maxPendingPostCount stays below the 30 posts that a server reorders by default.
const maxPendingPostCount = 16

// serverReadTime lets the server read the last post before the session ends, which
// discards its queue. On the other transports, the server itself waits that long.
const serverReadTime = time.Second

// packetUpload sends the upload of packet-up mode as numbered requests. Each
// carries what was written since the previous one.
type packetUpload struct {
	session *session
	*pipe.Writer
	posts errgroup.Group
	// posted is closed when every post has been answered. postCount is then final.
	posted    chan struct{}
	postCount int
}

func startPacketUpload(session *session) *packetUpload {
	maxPostSize := getRandomInRange(session.dialer.upload.config.GetNormalizedScMaxEachPostBytes())
	reader, writer := pipe.New(pipe.WithSizeLimit(max(0, maxPostSize-serverconn.MaxPayloadSize)))
	context.AfterFunc(session.ctx, reader.Interrupt)
	upload := &packetUpload{session: session, Writer: writer, posted: make(chan struct{})}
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

// Close ends the session, since this mode has no other signal for the end of the upload.
func (upload *packetUpload) Close() error {
	go func() {
		<-upload.posted
		time.AfterFunc(serverReadTime, func() { upload.session.cancel(io.EOF) })
	}()
	return upload.Writer.Close()
}

// Flush fills the server's queue with empty posts. The server answers a post when it
// enters the queue, so the last answer means that all data has left it.
func (upload *packetUpload) Flush(ctx context.Context) {
	upload.Writer.Close()
	select {
	case <-upload.posted:
	case <-ctx.Done():
		return
	}
	session := upload.session
	for index := range session.dialer.upload.config.GetNormalizedScMaxBufferedPosts() + 1 {
		interval := upload.startInterval()
		if session.ctx.Err() != nil || upload.sendPost(ctx, session.uploadClient, upload.postCount+index, nil) != nil {
			return
		}
		<-interval
	}
}

// startInterval returns a channel that receives when the next post may start.
func (upload *packetUpload) startInterval() <-chan time.Time {
	intervalMs := getRandomInRange(upload.session.dialer.upload.config.GetNormalizedScMinPostsIntervalMs())
	return time.After(time.Duration(intervalMs) * time.Millisecond)
}

func (upload *packetUpload) sendPosts(reader *buf.BufferedReader, maxPostSize int32) {
	session := upload.session
	for ; ; upload.postCount++ {
		buffers, err := reader.ReadAtMost(maxPostSize)
		if err != nil {
			break
		}
		payload := make([]byte, buffers.Len())
		buf.SplitBytes(buffers, payload)
		interval := upload.startInterval()
		upload.startPost(upload.postCount, payload)
		select {
		case <-interval:
		case <-session.ctx.Done():
		}
	}
	_ = upload.posts.Wait()
	close(upload.posted)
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
	defer panics.Recover(&err)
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
	response, err := httpclient.SendRequest(client, request)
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
