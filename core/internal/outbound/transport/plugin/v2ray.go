package plugin

import (
	"cmp"
	"context"
	"io"
	"net"

	"github.com/xtls/xray-core/common/buf"
	"github.com/xtls/xray-core/common/mux"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/serial"

	"homeport/core/internal/contract"
)

// ApplyV2RayOptions restates the options of v2ray-plugin as a WebSocket transport.
func ApplyV2RayOptions(server contract.Server) contract.Server {
	if server.Plugin != "v2ray-plugin" {
		return server
	}
	options := parseOptions(server.PluginOptions)
	server.Network = "ws"
	server.Path = options["path"]
	server.HostHeader = cmp.Or(options["host"], defaultHost)
	if _, hasTLS := options["tls"]; hasTLS {
		server.Security = "tls"
	}
	return server
}

// muxConn is the only Mux.Cool session of a connection. A v2ray-plugin server
// with its default options accepts nothing but that framing.
type muxConn struct {
	net.Conn
	encoder         *mux.Writer
	remainingLength int
}

func addMuxSession(_ context.Context, conn net.Conn) (net.Conn, error) {
	session := &muxConn{Conn: conn}
	// The server replaces this target with its Shadowsocks port.
	target := xnet.TCPDestination(xnet.LocalHostIP, 1)
	session.encoder = mux.NewWriter(1, target, frameWriter{conn}, protocol.TransferTypeStream, [8]byte{}, nil)
	return session, nil
}

func (conn *muxConn) Write(payload []byte) (int, error) {
	if err := conn.encoder.WriteMultiBuffer(buf.MergeBytes(nil, payload)); err != nil {
		return 0, err
	}
	return len(payload), nil
}

func (conn *muxConn) Read(payload []byte) (int, error) {
	for conn.remainingLength == 0 {
		var frame mux.FrameMetadata
		if err := frame.Unmarshal(conn.Conn, false); err != nil {
			return 0, err
		}
		if frame.SessionStatus == mux.SessionStatusEnd {
			return 0, io.EOF
		}
		if frame.Option.Has(mux.OptionData) {
			length, err := serial.ReadUint16(conn.Conn)
			if err != nil {
				return 0, err
			}
			conn.remainingLength = int(length)
		}
	}
	length, err := conn.Conn.Read(payload[:min(len(payload), conn.remainingLength)])
	conn.remainingLength -= length
	return length, err
}

// frameWriter sends the header and the payload of a frame with one write.
type frameWriter struct{ conn net.Conn }

func (writer frameWriter) WriteMultiBuffer(frame buf.MultiBuffer) error {
	merged := buf.NewWithSize(frame.Len())
	defer merged.Release()
	buf.SplitBytes(frame, merged.Extend(frame.Len()))
	return buf.WriteAllBytes(writer.conn, merged.Bytes(), nil)
}
