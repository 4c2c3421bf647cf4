package xray

import (
	"context"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"github.com/apernet/quic-go/quicvarint"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	hysteriaprotocol "github.com/xtls/xray-core/proxy/hysteria"
	"github.com/xtls/xray-core/transport/internet/hysteria"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
)

// hysteriaProxy carries UDP in QUIC datagrams instead of requests.
type hysteriaProxy struct {
	*proxy
	client *hysteriaClient
}

// hysteriaClient is both the serverDialer and the protocolClient of Hysteria2.
type hysteriaClient struct {
	*quicDialer
	shared *transport.Shared[*hysteriaSession]
}

func newHysteriaProxy(server contract.Server, connector *transport.Connector) (outbound.Proxy, error) {
	dialer, err := newQUICDialer(server, connector)
	if err != nil {
		return nil, err
	}
	client := &hysteriaClient{quicDialer: dialer}
	client.shared = transport.NewShared(connector, client.openSession)
	return &hysteriaProxy{&proxy{Connector: connector, dialer: client, client: client}, client}, nil
}

func (proxy *hysteriaProxy) ListenUDP(ctx context.Context, _ netip.AddrPort) (outbound.PacketConn, error) {
	session, err := proxy.client.shared.GetConnection(ctx)
	if err != nil {
		return nil, err
	}
	if !session.hasUDP {
		return nil, outbound.ErrUDPRefused
	}
	return session.openAssociation(), nil
}

func (client *hysteriaClient) openSession(ctx context.Context) (*hysteriaSession, error) {
	conn, err := client.dialHTTP3(ctx)
	if err != nil {
		return nil, err
	}
	var header http.Header
	err = client.connector.RunStep(ctx, transport.StepLogin, conn, func() (err error) {
		header, err = client.sendLogin(ctx, conn)
		return err
	})
	if err != nil {
		conn.Close()
		return nil, err
	}
	serverReceiveRate, _ := strconv.ParseUint(header.Get(hysteria.CommonHeaderCCRX), 10, 64)
	client.setCongestionControl(conn.Conn, serverReceiveRate)
	client.connector.RecordStep(transport.StepTraffic)
	return startHysteriaSession(conn, header.Get(hysteria.ResponseHeaderUDPEnabled) != "false"), nil
}

func (client *hysteriaClient) sendLogin(ctx context.Context, conn *http3Conn) (http.Header, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, "https://"+hysteria.URLHost+hysteria.URLPath, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set(hysteria.RequestHeaderAuth, client.server.Password)
	request.Header.Set(hysteria.CommonHeaderCCRX, strconv.FormatUint(client.parameters.BrutalDown, 10))
	request.Header.Set(hysteria.CommonHeaderPadding, hysteria.AuthRequestPadding.String())
	response, err := conn.client.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != hysteria.StatusAuthOK {
		return nil, &contract.Failure{Code: contract.FailureLoginRejected, Stage: contract.StageLogin}
	}
	return response.Header, nil
}

func (client *hysteriaClient) prepare(ctx context.Context) error {
	_, err := client.shared.GetConnection(ctx)
	return err
}

func (client *hysteriaClient) dialConnection(ctx context.Context) (*connection, error) {
	session, err := client.shared.GetConnection(ctx)
	if err != nil {
		return nil, err
	}
	stream, err := session.OpenStreamSync(ctx)
	if err != nil {
		return nil, normalizeError(err)
	}
	return newStreamConnection(stream, stream, func() {
		// Unlike CancelWrite, this unblocks a write and still delivers earlier ones.
		_ = stream.SetWriteDeadline(time.Now())
		stream.Close()
		stream.CancelRead(0)
	}), nil
}

func (client *hysteriaClient) openRequest(ctx context.Context, destination xnet.Destination) (*request, error) {
	return dialRequest(ctx, client.dialConnection, func(opened *request) error {
		opened.newDecoder = func() (buf.Reader, error) {
			isAccepted, _, err := hysteriaprotocol.ReadTCPResponse(opened.conn)
			if err == nil && !isAccepted {
				err = &contract.Failure{Code: contract.FailureServerOffline, Stage: contract.StageTraffic}
			}
			return opened.newReader(), err
		}
		opened.output.MultiBuffer = buf.MergeBytes(nil, quicvarint.Append(nil, hysteria.FrameTypeTCPRequest))
		return hysteriaprotocol.WriteTCPRequest(&opened.output, destination.NetAddr())
	})
}
