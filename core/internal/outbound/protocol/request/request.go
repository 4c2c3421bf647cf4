package request

import (
	"context"
	"errors"
	"io"
	"slices"

	"github.com/gorilla/websocket"
	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

const maxTLSRecordSize = 16 << 10

// Codec is the wire format of one request, as its protocol returns it.
type Codec struct {
	// Encoder writes each payload to the output that the protocol was given, or
	// directly to the connection.
	Encoder buf.Writer
	// Upload receives that output, each payload in one write.
	Upload io.Writer
	// NewDecoder consumes the response header. The first read calls it.
	NewDecoder func() (buf.Reader, error)
	// Closer, if not nil, is closed with the request.
	Closer io.Closer
	// HasPacketAddresses is true when the protocol guarantees that the server
	// honours a destination in each datagram.
	HasPacketAddresses bool
	// BypassesTLS is true when Upload may write beneath TLS, where an alert would be payload.
	BypassesTLS bool
}

// Request is one TCP flow or UDP association on a connection of its own. Reads
// must not run concurrently with each other, nor writes.
type Request struct {
	carrier    serverconn.Carrier
	closeWrite func() error
	codec      Codec
	output     buf.MultiBufferContainer
	hasWritten bool
	decoder    buf.Reader
}

// Output collects what a protocol encodes, beginning with the request header.
type Output = *buf.MultiBufferContainer

// NewPlainCodec returns a Codec that leaves payloads unchanged.
func NewPlainCodec(conn io.ReadWriter, output Output) Codec {
	return Codec{Encoder: output, Upload: conn, NewDecoder: func() (buf.Reader, error) { return &buf.SingleReader{Reader: conn}, nil }}
}

// Open dials a connection, and starts a request with the result of newCodec.
func Open(ctx context.Context, dial serverconn.DialFunc, newCodec func(conn *serverconn.Conn, output Output) (Codec, error)) (*Request, error) {
	conn, err := dial(ctx)
	if err != nil {
		return nil, err
	}
	opened := &Request{carrier: conn.Carrier, closeWrite: conn.CloseWrite}
	if opened.codec, err = newCodec(conn, &opened.output); err != nil {
		conn.Close()
		return nil, NormalizeError(err)
	}
	if opened.codec.BypassesTLS {
		opened.closeWrite = conn.Carrier.CloseWrite
	}
	return opened, nil
}

// Close unblocks reads and writes.
func (request *Request) Close() error {
	return errors.Join(request.carrier.Close(), common.Close(request.codec.Closer))
}

// writePayload sends payload. An empty payload sends only a pending header.
func (request *Request) writePayload(payload buf.MultiBuffer) (err error) {
	defer panics.Recover(&err)
	request.carrier.RecordInteraction()
	if err := request.codec.Encoder.WriteMultiBuffer(payload); err != nil {
		return NormalizeError(err)
	}
	return NormalizeError(request.flushOutput())
}

func (request *Request) flushOutput() error {
	flush := func() error { return flushBuffers(&request.output, request.codec.Upload) }
	// The first write may wait for the response to a postponed handshake.
	if request.hasWritten && request.output.Len() > maxTLSRecordSize {
		return request.carrier.BatchWrites(flush)
	}
	request.hasWritten = request.hasWritten || !request.output.IsEmpty()
	return flush()
}

func (request *Request) readPayload() (payload buf.MultiBuffer, err error) {
	defer panics.Recover(&err)
	if request.decoder == nil {
		if request.decoder, err = request.codec.NewDecoder(); err != nil {
			return nil, NormalizeError(err)
		}
	}
	payload, err = request.decoder.ReadMultiBuffer()
	return payload, NormalizeError(err)
}

// flushBuffers empties pending into writer with at most one write.
func flushBuffers(pending *buf.MultiBufferContainer, writer io.Writer) error {
	merged := MergeBuffers(pending.MultiBuffer)
	pending.MultiBuffer = slices.Delete(pending.MultiBuffer, 0, len(pending.MultiBuffer))
	defer merged.Release()
	return buf.WriteAllBytes(writer, merged.Bytes(), nil)
}

// MergeBuffers takes ownership of buffers and returns their content as one.
func MergeBuffers(buffers buf.MultiBuffer) *buf.Buffer {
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

// NormalizeError returns io.EOF for every orderly end, and hides the text of
// other errors, which can contain an address.
func NormalizeError(err error) error {
	closeErr, isWebSocketClose := errors.AsType[*websocket.CloseError](err)
	switch {
	case err == nil:
		return nil
	case serverconn.GetFailureCode(err) != "":
		return requestError{err}
	case errors.Is(err, io.EOF), isWebSocketClose && websocket.IsCloseError(closeErr, websocket.CloseNormalClosure, websocket.CloseNoStatusReceived):
		return io.EOF
	}
	return requestError{err}
}

type requestError struct{ cause error }

func (requestError) Error() string     { return "proxy request failed" }
func (err requestError) Unwrap() error { return err.cause }

// EncoderFunc adapts a function to buf.Writer.
type EncoderFunc func(payload buf.MultiBuffer) error

func (encode EncoderFunc) WriteMultiBuffer(payload buf.MultiBuffer) error {
	return encode(payload)
}

// SkipEmptyPayloads guards an AEAD encoder, for which an empty chunk ends the stream.
func SkipEmptyPayloads(encoder buf.Writer) buf.Writer {
	return EncoderFunc(func(payload buf.MultiBuffer) error {
		if payload.IsEmpty() {
			return nil
		}
		return encoder.WriteMultiBuffer(payload)
	})
}
