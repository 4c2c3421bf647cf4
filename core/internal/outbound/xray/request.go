package xray

import (
	"context"
	"errors"
	"io"
	"slices"

	"github.com/gorilla/websocket"
	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
)

const maxTLSRecordSize = 16 << 10

// request is the encoder and the decoder of one proxy request. Reads must not
// run concurrently with each other, nor writes.
type request struct {
	*connection
	// output collects what encoder produces, beginning with the request header,
	// so that each payload leaves in one write.
	output     buf.MultiBufferContainer
	encoder    buf.Writer
	hasWritten bool
	// newDecoder consumes the response header. The first read calls it.
	newDecoder func() (buf.Reader, error)
	decoder    buf.Reader
	// hasPacketAddresses is true when the protocol guarantees that the server
	// honours a destination in each datagram.
	hasPacketAddresses bool
}

// dialRequest opens a connection and lets initialize set up the request on it.
func dialRequest(ctx context.Context, dial func(context.Context) (*connection, error), initialize func(opened *request) error) (*request, error) {
	connection, err := dial(ctx)
	if err != nil {
		return nil, err
	}
	opened := &request{connection: connection}
	opened.encoder = &opened.output
	if err := initialize(opened); err != nil {
		opened.Close()
		return nil, normalizeError(err)
	}
	return opened, nil
}

// writePayload sends payload. An empty payload sends only a pending header.
func (request *request) writePayload(payload buf.MultiBuffer) (err error) {
	defer outbound.RecoverPanic(&err)
	if err := request.encoder.WriteMultiBuffer(payload); err != nil {
		return normalizeError(err)
	}
	return normalizeError(request.flushOutput())
}

func (request *request) flushOutput() error {
	flush := func() error { return flushBuffers(&request.output, request.conn) }
	// The first write may wait for the response to a postponed handshake.
	if request.hasWritten && request.batchWrites != nil && request.output.Len() > maxTLSRecordSize {
		return request.batchWrites(flush)
	}
	request.hasWritten = request.hasWritten || !request.output.IsEmpty()
	return flush()
}

func (request *request) readPayload() (payload buf.MultiBuffer, err error) {
	defer outbound.RecoverPanic(&err)
	if request.decoder == nil {
		if request.decoder, err = request.newDecoder(); err != nil {
			return nil, normalizeError(err)
		}
	}
	payload, err = request.decoder.ReadMultiBuffer()
	return payload, normalizeError(err)
}

// flushBuffers empties pending into writer with at most one write.
func flushBuffers(pending *buf.MultiBufferContainer, writer io.Writer) error {
	merged := mergeBuffers(pending.MultiBuffer)
	pending.MultiBuffer = slices.Delete(pending.MultiBuffer, 0, len(pending.MultiBuffer))
	defer merged.Release()
	return buf.WriteAllBytes(writer, merged.Bytes(), nil)
}

// mergeBuffers takes ownership of buffers and returns their content as one.
func mergeBuffers(buffers buf.MultiBuffer) *buf.Buffer {
	if len(buffers) == 1 && buffers[0] != nil {
		return buffers[0]
	}
	defer buf.ReleaseMulti(buffers)
	merged := buf.NewWithSize(buffers.Len())
	for _, buffer := range buffers {
		if !buffer.IsEmpty() {
			_, _ = merged.Write(buffer.Bytes())
		}
	}
	return merged
}

// normalizeError returns io.EOF for every orderly end, and hides the text of
// other errors, which can contain an address.
func normalizeError(err error) error {
	closeErr, isWebSocketClose := errors.AsType[*websocket.CloseError](err)
	switch {
	case err == nil:
		return nil
	case transport.GetFailureCode(err) != "":
		return requestError{err}
	case errors.Is(err, io.EOF), isWebSocketClose && websocket.IsCloseError(closeErr, websocket.CloseNormalClosure, websocket.CloseNoStatusReceived):
		return io.EOF
	}
	return requestError{err}
}

type requestError struct{ cause error }

func (requestError) Error() string     { return "proxy request failed" }
func (err requestError) Unwrap() error { return err.cause }

type encoderFunc func(payload buf.MultiBuffer) error

func (encode encoderFunc) WriteMultiBuffer(payload buf.MultiBuffer) error {
	return encode(payload)
}

// skipEmptyPayloads guards an AEAD encoder, for which an empty chunk ends the stream.
func skipEmptyPayloads(encoder buf.Writer) buf.Writer {
	return encoderFunc(func(payload buf.MultiBuffer) error {
		if payload.IsEmpty() {
			return nil
		}
		return encoder.WriteMultiBuffer(payload)
	})
}
