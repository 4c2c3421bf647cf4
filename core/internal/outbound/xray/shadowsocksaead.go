package xray

import (
	"crypto/rand"
	"errors"
	"net"

	"github.com/sagernet/sing/common/metadata"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/singbridge"
	"github.com/xtls/xray-core/proxy/shadowsocks"
	"golang.org/x/text/encoding/charmap"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

var aeadCipherTypes = map[string]shadowsocks.CipherType{
	"aes-128-gcm":             shadowsocks.CipherType_AES_128_GCM,
	"aes-256-gcm":             shadowsocks.CipherType_AES_256_GCM,
	"chacha20-ietf-poly1305":  shadowsocks.CipherType_CHACHA20_POLY1305,
	"xchacha20-ietf-poly1305": shadowsocks.CipherType_XCHACHA20_POLY1305,
}

type aeadCipher struct {
	user       *protocol.MemoryUser
	account    *shadowsocks.MemoryAccount
	saltPrefix string
}

func newAEADCipher(server contract.Server) (shadowsocksCipher, error) {
	account, err := (&shadowsocks.Account{Password: server.Password, CipherType: aeadCipherTypes[server.Method]}).AsAccount()
	if err != nil || server.Password == "" {
		return nil, transport.NewInvalidFieldError("password")
	}
	cipher := &aeadCipher{user: &protocol.MemoryUser{Account: account}, account: account.(*shadowsocks.MemoryAccount)}
	cipher.saltPrefix, err = charmap.ISO8859_1.NewEncoder().String(server.Prefix)
	// Half of the salt stays random, since a repeated salt breaks the encryption.
	if err != nil || len(cipher.saltPrefix) > int(cipher.account.Cipher.IVSize())/2 {
		return nil, transport.NewInvalidFieldError("prefix")
	}
	return cipher, nil
}

func (cipher *aeadCipher) initializeStream(opened *request, destination xnet.Destination) error {
	salt := make([]byte, cipher.account.Cipher.IVSize())
	_, _ = rand.Read(salt)
	copy(salt, cipher.saltPrefix)
	opened.output.MultiBuffer = buf.MergeBytes(nil, salt)
	encoder, err := cipher.account.Cipher.NewEncryptionWriter(cipher.account.Key, salt, &opened.output)
	if err != nil {
		return err
	}
	opened.encoder = skipEmptyPayloads(encoder)
	opened.newDecoder = func() (buf.Reader, error) {
		return shadowsocks.ReadTCPResponse(cipher.user, &buf.BufferedReader{Reader: opened.newReader()})
	}
	var header buf.MultiBufferContainer
	if err := metadata.SocksaddrSerializer.WriteAddrPort(&header, singbridge.ToSocksaddr(destination)); err != nil {
		return err
	}
	return encoder.WriteMultiBuffer(header.MultiBuffer)
}

func (cipher *aeadCipher) initializePackets(opened *request) {
	opened.encoder = &shadowsocks.UDPWriter{Writer: opened.conn, Request: &protocol.RequestHeader{User: cipher.user}}
	reader := &shadowsocks.UDPReader{Reader: opened.conn, User: cipher.user}
	opened.decoder = validDatagramReader(reader.ReadMultiBuffer)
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
