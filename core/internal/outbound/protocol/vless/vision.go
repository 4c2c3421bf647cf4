package vless

import (
	"bytes"
	"context"
	"net"
	"sync"

	"github.com/xtls/xray-core/common/buf"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/utils"
	xproxy "github.com/xtls/xray-core/proxy"
	"github.com/xtls/xray-core/proxy/vless"
	"github.com/xtls/xray-core/proxy/vless/encoding"

	"homeport/core/internal/outbound/protocol/request"
)

// vision drives Xray's Vision padding for one request. Once a direction carries
// TLS 1.3 application data, it leaves the outer encryption for rawConn.
type vision struct {
	output      request.Output
	securedConn net.Conn
	rawConn     net.Conn
	// uploadConn receives the output of the last WriteMultiBuffer.
	uploadConn net.Conn

	// mutex guards state, which the padder and the unpadder share.
	mutex    sync.Mutex
	state    *xproxy.TrafficState
	padder   buf.Writer
	unpadder buf.Reader
	padded   buf.MultiBufferContainer
}

func newVisionCodec(conn net.Conn, output request.Output, header *protocol.RequestHeader) request.Codec {
	state := xproxy.NewTrafficState(header.User.Account.(*vless.MemoryAccount).ID.Bytes())
	codec := &vision{output: output, securedConn: conn, uploadConn: conn, state: state}
	codec.rawConn, _, _ = xproxy.UnwrapRawConn(conn)
	codec.padder = xproxy.NewVisionWriter(output, state, true, context.Background(), conn, nil, nil)
	// NewVisionReader requires the two buffers into which the TLS layer reads ahead.
	input, rawInput := utils.AccessField[bytes.Reader](conn, "input"), utils.AccessField[bytes.Buffer](conn, "rawInput")
	codec.unpadder = xproxy.NewVisionReader(&codec.padded, state, false, context.Background(), conn, input, rawInput, nil)

	return request.Codec{Encoder: codec, Upload: codec, BypassesTLS: true, NewDecoder: func() (buf.Reader, error) {
		_, err := encoding.DecodeResponseHeader(conn, header)
		return codec, err
	}}
}

func (vision *vision) Write(payload []byte) (int, error) {
	return vision.uploadConn.Write(payload)
}

func (vision *vision) WriteMultiBuffer(payload buf.MultiBuffer) error {
	vision.mutex.Lock()
	defer vision.mutex.Unlock()
	if vision.state.Outbound.UplinkWriterDirectCopy {
		vision.uploadConn = vision.rawConn
	}
	switch {
	case !vision.state.Outbound.IsPadding:
		return vision.output.WriteMultiBuffer(payload)
	case payload.IsEmpty():
		// One nil buffer requests padding that hides the length of the header.
		return vision.padder.WriteMultiBuffer(buf.MultiBuffer{nil})
	}
	// The padder accepts only buffers of up to buf.Size bytes.
	merged := request.MergeBuffers(payload)
	defer merged.Release()
	return vision.padder.WriteMultiBuffer(buf.MergeBytes(nil, merged.Bytes()))
}

func (vision *vision) ReadMultiBuffer() (buf.MultiBuffer, error) {
	if vision.state.Outbound.DownlinkReaderDirectCopy {
		// The unpadder now reads rawConn itself, and no longer touches shared state.
		return vision.unpadder.ReadMultiBuffer()
	}
	record, err := buf.ReadBuffer(vision.securedConn)
	if record == nil {
		return nil, err
	}
	vision.mutex.Lock()
	defer vision.mutex.Unlock()
	vision.padded.MultiBuffer = buf.MultiBuffer{record}
	payload, _ := vision.unpadder.ReadMultiBuffer()
	return payload, err
}
