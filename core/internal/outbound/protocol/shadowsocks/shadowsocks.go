// Package shadowsocks implements the AEAD and 2022 editions of Shadowsocks.
package shadowsocks

import (
	"context"
	"errors"
	"net"
	"strings"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/udp"
)

// Options are the contract.Server fields of the same names.
type Options struct {
	Method, Password, Prefix string
}

// Dialers reach the server over TCP and over UDP.
type Dialers struct {
	Stream            serverconn.Dialer
	IsStreamEncrypted bool
	Datagram          *udp.Dialer
}

// edition is AEAD or 2022.
type edition interface {
	newStreamCodec(conn net.Conn, output request.Output, destination xnet.Destination) (request.Codec, error)
	newDatagramCoders(conn net.Conn) (buf.Writer, validDatagramReader)
}

type client struct {
	dialers Dialers
	cipher  edition
}

// New returns a Proxy that sends its requests over the connections of dialers.
func New(connector *serverconn.Connector, dialers Dialers, options Options) (outbound.Proxy, error) {
	newCipher := newAEADCipher
	switch {
	case options.Method == "none":
		return newPlainProxy(connector, dialers)
	case strings.HasPrefix(options.Method, "2022-"):
		newCipher = new2022Cipher
	}
	cipher, err := newCipher(options)
	if err != nil {
		return nil, err
	}
	created := &client{dialers: dialers, cipher: cipher}
	return request.NewProxy(connector, dialers.Stream, created.openRequest), nil
}

func (client *client) openRequest(ctx context.Context, destination xnet.Destination) (*request.Request, error) {
	if destination.Network == xnet.Network_TCP {
		return request.Open(ctx, client.dialers.Stream.Dial, func(conn *serverconn.Conn, output request.Output) (request.Codec, error) {
			return client.cipher.newStreamCodec(conn, output, destination)
		})
	}
	return request.Open(ctx, client.dialDatagrams, func(conn *serverconn.Conn, _ request.Output) (request.Codec, error) {
		encoder, decoder := client.cipher.newDatagramCoders(conn)
		return request.Codec{Encoder: encoder, Upload: conn, NewDecoder: func() (buf.Reader, error) { return decoder, nil }, HasPacketAddresses: true}, nil
	})
}

func (client *client) dialDatagrams(ctx context.Context) (*serverconn.Conn, error) {
	conn, err := client.dialers.Datagram.Dial(ctx)
	return serverconn.NewDatagramConn(conn), err
}

// validDatagramReader skips datagrams that fail to decrypt, since any host can
// send them to the socket.
type validDatagramReader func() (buf.MultiBuffer, error)

func (readDatagram validDatagramReader) ReadMultiBuffer() (buf.MultiBuffer, error) {
	for {
		datagram, err := readDatagram()
		if _, isSocketErr := errors.AsType[net.Error](err); err == nil || isSocketErr {
			return datagram, err
		}
	}
}
