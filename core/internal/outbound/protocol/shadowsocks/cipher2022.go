package shadowsocks

import (
	"net"

	shadowsocks "github.com/sagernet/sing-shadowsocks"
	"github.com/sagernet/sing-shadowsocks/shadowaead_2022"
	"github.com/sagernet/sing/common/metadata"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/signal/done"
	"github.com/xtls/xray-core/common/singbridge"

	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
)

// maxHeaderPayloadSize is the most payload that travels inside the request header.
const maxHeaderPayloadSize = 4096

// cipher2022 uses the library with which Xray implements Shadowsocks 2022.
type cipher2022 struct {
	method shadowsocks.Method
}

func new2022Cipher(options Options) (edition, error) {
	method, err := shadowaead_2022.NewWithPassword(options.Method, options.Password, nil)
	if err != nil {
		return nil, serverconn.NewInvalidFieldError("password")
	}
	return cipher2022{method}, nil
}

func (cipher cipher2022) newStreamCodec(serverConn net.Conn, _ request.Output, destination xnet.Destination) (request.Codec, error) {
	conn := cipher.method.DialEarlyConn(serverConn, singbridge.ToSocksaddr(destination))
	// The library stores the salt that the response must repeat only after its
	// first write has returned, so reads wait for that write or for Close.
	headerSent := done.New()
	encoder := request.EncoderFunc(func(payload buf.MultiBuffer) error {
		merged := request.MergeBuffers(payload)
		defer merged.Release()
		remainder := merged.Bytes()
		if !headerSent.Done() {
			length, err := conn.Write(remainder[:min(len(remainder), maxHeaderPayloadSize)])
			headerSent.Close()
			if remainder = remainder[length:]; err != nil {
				return err
			}
		}
		return buf.WriteAllBytes(conn, remainder, nil)
	})
	return request.Codec{Encoder: encoder, Upload: serverConn, Closer: headerSent, NewDecoder: func() (buf.Reader, error) {
		<-headerSent.Wait()
		return &buf.SingleReader{Reader: conn}, nil
	}}, nil
}

func (cipher cipher2022) newDatagramCoders(serverConn net.Conn) (buf.Writer, validDatagramReader) {
	conn := cipher.method.DialPacketConn(serverConn)
	encoder := request.EncoderFunc(func(datagrams buf.MultiBuffer) error {
		_, err := conn.WriteTo(datagrams[0].Bytes(), singbridge.ToSocksaddr(*datagrams[0].UDP))
		return err
	})
	buffer := make([]byte, buf.Size)
	return encoder, func() (buf.MultiBuffer, error) {
		length, source, err := conn.ReadFrom(buffer)
		if err != nil {
			return nil, err
		}
		address, err := singbridge.ToDestination(metadata.SocksaddrFromNet(source), xnet.Network_UDP)
		datagram := buf.FromBytes(buffer[:length])
		datagram.UDP = &address
		return buf.MultiBuffer{datagram}, err
	}
}
