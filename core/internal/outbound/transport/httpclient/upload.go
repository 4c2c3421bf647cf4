package httpclient

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"

	"homeport/core/internal/outbound/serverconn"
)

// UploadPipe is the streamed body of an exchange.
type UploadPipe struct {
	io.WriteCloser
	Exchange *Exchange
}

type uploadBody struct {
	*io.PipeReader
	// stallContext ends at the first stall of the upload.
	stallContext context.Context
}

// NewUploadPipe returns the two ends of a request body that the end of ctx closes.
func NewUploadPipe(ctx context.Context) (io.ReadCloser, *UploadPipe) {
	reader, writer := io.Pipe()
	context.AfterFunc(ctx, func() { writer.CloseWithError(net.ErrClosed) })
	stallContext, reportStall := context.WithCancel(context.Background())
	return &uploadBody{reader, stallContext}, &UploadPipe{WriteCloser: serverconn.DetectUploadStalls(writer, reportStall)}
}

// AddStallHandler calls handler once if the body of request is an UploadPipe that stalls.
func AddStallHandler(request *http.Request, handler func()) {
	if body, isStreamed := request.Body.(*uploadBody); isStreamed {
		context.AfterFunc(body.stallContext, handler)
	}
}

// Write reports the failure of the exchange, which is why its body was closed.
func (pipe *UploadPipe) Write(payload []byte) (int, error) {
	length, err := pipe.WriteCloser.Write(payload)
	if err != nil {
		<-pipe.Exchange.done
		err = errors.Join(pipe.Exchange.err, err)
	}
	return length, err
}
