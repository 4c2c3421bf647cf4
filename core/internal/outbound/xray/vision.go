package xray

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
)

// vision drives Xray's Vision padding for one request. Once a direction carries
// TLS 1.3 application data, it leaves the outer encryption for rawConn.
type vision struct {
	request     *request
	securedConn net.Conn
	rawConn     net.Conn

	// mutex guards state, which the padder and the unpadder share.
	mutex    sync.Mutex
	state    *xproxy.TrafficState
	padder   buf.Writer
	unpadder buf.Reader
	padded   buf.MultiBufferContainer
}

func addVision(opened *request, header *protocol.RequestHeader) {
	conn := opened.conn
	state := xproxy.NewTrafficState(header.User.Account.(*vless.MemoryAccount).ID.Bytes())
	codec := &vision{request: opened, securedConn: conn, state: state}
	codec.rawConn, _, _ = xproxy.UnwrapRawConn(conn)
	codec.padder = xproxy.NewVisionWriter(&opened.output, state, true, context.Background(), conn, nil, nil)
	// NewVisionReader requires the two buffers into which the TLS layer reads ahead.
	input, rawInput := utils.AccessField[bytes.Reader](conn, "input"), utils.AccessField[bytes.Buffer](conn, "rawInput")
	codec.unpadder = xproxy.NewVisionReader(&codec.padded, state, false, context.Background(), conn, input, rawInput, nil)

	opened.encoder = codec
	opened.newDecoder = func() (buf.Reader, error) {
		_, err := encoding.DecodeResponseHeader(conn, header)
		return codec, err
	}
}

func (vision *vision) WriteMultiBuffer(payload buf.MultiBuffer) error {
	vision.mutex.Lock()
	defer vision.mutex.Unlock()
	if vision.state.Outbound.UplinkWriterDirectCopy {
		vision.request.conn = vision.rawConn
	}
	switch {
	case !vision.state.Outbound.IsPadding:
		return vision.request.output.WriteMultiBuffer(payload)
	case payload.IsEmpty():
		// One nil buffer requests padding that hides the length of the header.
		return vision.padder.WriteMultiBuffer(buf.MultiBuffer{nil})
	}
	// The padder accepts only buffers of up to buf.Size bytes.
	merged := mergeBuffers(payload)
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
