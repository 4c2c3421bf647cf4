// Package hysteria2 implements the Hysteria2 protocol.
package hysteria2

import (
	"context"
	"io"
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	quicgo "github.com/apernet/quic-go"
	"github.com/apernet/quic-go/quicvarint"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	hysteriaprotocol "github.com/xtls/xray-core/proxy/hysteria"
	"github.com/xtls/xray-core/transport/internet/hysteria"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/quic"
)

// maxFlowCount stays below the 1,024 streams that a server allows on a connection by default.
const maxFlowCount = 1000

// Options are the contract.Server fields of the same names.
type Options struct {
	Password string
}

// proxy carries UDP in QUIC datagrams instead of requests.
type proxy struct {
	outbound.Proxy
	shared *serverconn.Shared[*session]
}

// client is the serverconn.Dialer of the streams of one login.
type client struct {
	connector *serverconn.Connector
	dialer    *quic.Dialer
	password  string
	shared    *serverconn.Shared[*session]
}

// New returns a Proxy that logs in over a connection of dialer.
func New(connector *serverconn.Connector, dialer *quic.Dialer, options Options) (outbound.Proxy, error) {
	created := &client{connector: connector, dialer: dialer, password: options.Password}
	created.shared = serverconn.NewShared(connector, created.openSession)
	return &proxy{request.NewProxy(connector, created, created.openRequest), created.shared}, nil
}

func (proxy *proxy) ListenUDP(ctx context.Context, _ netip.AddrPort) (outbound.PacketConn, error) {
	session, release, err := quic.AcquireSession(ctx, proxy.shared, maxFlowCount)
	if err != nil {
		return nil, err
	}
	if !session.hasUDP {
		release()
		return nil, outbound.ErrUDPRefused
	}
	return session.openAssociation(release), nil
}

func (client *client) openSession(ctx context.Context) (*session, error) {
	conn, err := client.dialer.Dial(ctx, quic.WithDatagrams)
	if err != nil {
		return nil, err
	}
	var header http.Header
	err = client.connector.RunStep(ctx, serverconn.StepLogin, conn, func() (err error) {
		header, err = client.sendLogin(ctx, conn)
		return err
	})
	if err != nil {
		conn.Close()
		return nil, err
	}
	conn.SetCongestionControl(parseReceiveRate(header.Get(hysteria.CommonHeaderCCRX)))
	conn.CloseWhenUnused()
	client.connector.RecordStep(serverconn.StepTraffic)
	return startSession(conn, header.Get(hysteria.ResponseHeaderUDPEnabled) != "false"), nil
}

// parseReceiveRate returns the server's limit in bytes per second. The text "0" means
// unlimited. "auto" leaves the rate to congestion control, for which the result is 0.
func parseReceiveRate(text string) uint64 {
	if text == "0" {
		return math.MaxUint64
	}
	rate, _ := strconv.ParseUint(text, 10, 64)
	return rate
}

func (client *client) sendLogin(ctx context.Context, conn *quic.Conn) (http.Header, error) {
	login, err := http.NewRequestWithContext(ctx, http.MethodPost, "https://"+hysteria.URLHost+hysteria.URLPath, nil)
	if err != nil {
		return nil, err
	}
	login.Header.Set(hysteria.RequestHeaderAuth, client.password)
	login.Header.Set(hysteria.CommonHeaderCCRX, strconv.FormatUint(conn.Parameters.BrutalDown, 10))
	login.Header.Set(hysteria.CommonHeaderPadding, hysteria.AuthRequestPadding.String())
	response, err := conn.Client.RoundTrip(login)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != hysteria.StatusAuthOK {
		return nil, &contract.Failure{Code: contract.FailureLoginRejected, Stage: contract.StageLogin}
	}
	return response.Header, nil
}

func (client *client) Prepare(ctx context.Context) error {
	_, err := client.shared.GetConnection(ctx)
	return err
}

func (client *client) Dial(ctx context.Context) (*serverconn.Conn, error) {
	session, release, err := quic.AcquireSession(ctx, client.shared, maxFlowCount)
	if err != nil {
		return nil, err
	}
	stream, err := session.OpenStreamSync(ctx)
	if err != nil {
		release()
		return nil, request.NormalizeError(err)
	}
	upload := serverconn.DetectUploadStalls(stream, func() { client.shared.RetireConnection(session) })
	return serverconn.NewStreamConn(downloadStream{stream, session}, uploadStream{upload, stream}, func() {
		// Unlike CancelWrite, this unblocks a write and still delivers earlier ones.
		_ = stream.SetWriteDeadline(time.Now())
		stream.Close()
		stream.CancelRead(0)
		release()
	}), nil
}

type downloadStream struct {
	io.Reader
	serverconn.InteractionRecorder
}

type uploadStream struct {
	io.WriteCloser
	stream *quicgo.Stream
}

func (upload uploadStream) Reset() { upload.stream.CancelWrite(0) }

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	return request.Open(ctx, client.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
		codec := request.Codec{Encoder: output, Upload: conn, NewDecoder: func() (buf.Reader, error) {
			isAccepted, _, err := hysteriaprotocol.ReadTCPResponse(conn)
			if err == nil && !isAccepted {
				err = &contract.Failure{Code: contract.FailureServerOffline, Stage: contract.StageTraffic}
			}
			return &buf.SingleReader{Reader: conn}, err
		}}
		output.MultiBuffer = buf.MergeBytes(nil, quicvarint.Append(nil, hysteria.FrameTypeTCPRequest))
		return codec, hysteriaprotocol.WriteTCPRequest(output, destination.NetAddr())
	})
}
