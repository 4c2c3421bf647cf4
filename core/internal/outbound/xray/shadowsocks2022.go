package xray

import (
	shadowsocks "github.com/sagernet/sing-shadowsocks"
	"github.com/sagernet/sing-shadowsocks/shadowaead_2022"
	"github.com/sagernet/sing/common/metadata"
	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/signal/done"
	"github.com/xtls/xray-core/common/singbridge"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

// maxHeaderPayloadSize is the most payload that travels inside the request header.
const maxHeaderPayloadSize = 4096

// cipher2022 uses the library with which Xray implements Shadowsocks 2022.
type cipher2022 struct {
	method shadowsocks.Method
}

func new2022Cipher(server contract.Server) (shadowsocksCipher, error) {
	method, err := shadowaead_2022.NewWithPassword(server.Method, server.Password, nil)
	if err != nil {
		return nil, transport.NewInvalidFieldError("password")
	}
	return cipher2022{method}, nil
}

func (cipher cipher2022) initializeStream(opened *request, destination xnet.Destination) error {
	conn := cipher.method.DialEarlyConn(opened.conn, singbridge.ToSocksaddr(destination))
	// The library stores the salt that the response must repeat only after its
	// first write has returned, so reads wait for that write or for Close.
	headerSent := done.New()
	opened.Closer = common.ChainedClosable{opened.Closer, headerSent}
	opened.encoder = encoderFunc(func(payload buf.MultiBuffer) error {
		merged := mergeBuffers(payload)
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
	opened.newDecoder = func() (buf.Reader, error) {
		<-headerSent.Wait()
		return &buf.SingleReader{Reader: conn}, nil
	}
	return nil
}

func (cipher cipher2022) initializePackets(opened *request) {
	conn := cipher.method.DialPacketConn(opened.conn)
	opened.encoder = encoderFunc(func(datagrams buf.MultiBuffer) error {
		_, err := conn.WriteTo(datagrams[0].Bytes(), singbridge.ToSocksaddr(*datagrams[0].UDP))
		return err
	})
	buffer := make([]byte, buf.Size)
	opened.decoder = validDatagramReader(func() (buf.MultiBuffer, error) {
		length, source, err := conn.ReadFrom(buffer)
		if err != nil {
			return nil, err
		}
		address, err := singbridge.ToDestination(metadata.SocksaddrFromNet(source), xnet.Network_UDP)
		datagram := buf.FromBytes(buffer[:length])
		datagram.UDP = &address
		return buf.MultiBuffer{datagram}, err
	})
}
