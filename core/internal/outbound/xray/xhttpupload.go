package xray

import (
	"context"
	"errors"
	"io"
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
}

func startPacketUpload(session *xhttpSession) *packetUpload {
	maxPostSize := getRandomInRange(session.dialer.upload.config.GetNormalizedScMaxEachPostBytes())
	reader, writer := pipe.New(pipe.WithSizeLimit(max(0, maxPostSize-maxPayloadSize)))
	context.AfterFunc(session.ctx, reader.Interrupt)
	upload := &packetUpload{session: session, Writer: writer}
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
	var posts errgroup.Group
	posts.SetLimit(maxPendingPostCount)
	for sequenceNumber := 0; ; sequenceNumber++ {
		payload, err := reader.ReadAtMost(maxPostSize)
		if err != nil {
			break
		}
		intervalMs := getRandomInRange(session.dialer.upload.config.GetNormalizedScMinPostsIntervalMs())
		interval := time.After(time.Duration(intervalMs) * time.Millisecond)
		written := make(chan struct{})
		markWritten := sync.OnceFunc(func() { close(written) })
		posts.Go(func() error {
			defer markWritten()
			if err := upload.sendPost(sequenceNumber, payload, markWritten); err != nil {
				session.cancel(err)
			}
			return nil
		})
		<-written
		select {
		case <-interval:
		case <-session.ctx.Done():
		}
	}
	_ = posts.Wait()
	// This mode can signal the end of the upload only by ending the session.
	session.cancel(io.EOF)
}

func (upload *packetUpload) sendPost(sequenceNumber int, payload buf.MultiBuffer, markWritten func()) (err error) {
	defer outbound.RecoverPanic(&err)
	session, endpoint := upload.session, upload.session.dialer.upload
	trace := &httptrace.ClientTrace{WroteRequest: func(httptrace.WroteRequestInfo) { markWritten() }}
	request := endpoint.newRequest(httptrace.WithClientTrace(session.ctx, trace), endpoint.config.GetNormalizedUplinkHTTPMethod(), nil)
	if err := endpoint.config.FillPacketRequest(request, session.id, strconv.Itoa(sequenceNumber), payload); err != nil {
		return err
	}
	response, err := sendRequest(session.uploadClient, request)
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
