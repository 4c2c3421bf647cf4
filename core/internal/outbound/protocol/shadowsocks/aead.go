package shadowsocks

import (
	"crypto/rand"
	"net"

	"github.com/sagernet/sing/common/metadata"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/singbridge"
	"github.com/xtls/xray-core/proxy/shadowsocks"
	"golang.org/x/text/encoding/charmap"

	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/serverconn"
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

func newAEADCipher(options Options) (edition, error) {
	cipherType, isKnown := aeadCipherTypes[options.Method]
	if !isKnown {
		return nil, serverconn.NewUnsupportedError("Shadowsocks cipher")
	}
	account, err := (&shadowsocks.Account{Password: options.Password, CipherType: cipherType}).AsAccount()
	if err != nil || options.Password == "" {
		return nil, serverconn.NewInvalidFieldError("password")
	}
	cipher := &aeadCipher{user: &protocol.MemoryUser{Account: account}, account: account.(*shadowsocks.MemoryAccount)}
	cipher.saltPrefix, err = charmap.ISO8859_1.NewEncoder().String(options.Prefix)
	// Half of the salt stays random, since a repeated salt breaks the encryption.
	if err != nil || len(cipher.saltPrefix) > int(cipher.account.Cipher.IVSize())/2 {
		return nil, serverconn.NewInvalidFieldError("prefix")
	}
	return cipher, nil
}

func (cipher *aeadCipher) newStreamCodec(conn net.Conn, output request.Output, destination xnet.Destination) (request.Codec, error) {
	salt := make([]byte, cipher.account.Cipher.IVSize())
	_, _ = rand.Read(salt)
	copy(salt, cipher.saltPrefix)
	output.MultiBuffer = buf.MergeBytes(nil, salt)
	encoder, err := cipher.account.Cipher.NewEncryptionWriter(cipher.account.Key, salt, output)
	if err != nil {
		return request.Codec{}, err
	}
	var header buf.MultiBufferContainer
	if err := metadata.SocksaddrSerializer.WriteAddrPort(&header, singbridge.ToSocksaddr(destination)); err != nil {
		return request.Codec{}, err
	}
	codec := request.Codec{Encoder: request.SkipEmptyPayloads(encoder), Upload: conn, NewDecoder: func() (buf.Reader, error) {
		return shadowsocks.ReadTCPResponse(cipher.user, &buf.BufferedReader{Reader: &buf.SingleReader{Reader: conn}})
	}}
	return codec, encoder.WriteMultiBuffer(header.MultiBuffer)
}

func (cipher *aeadCipher) newDatagramCoders(conn net.Conn) (buf.Writer, validDatagramReader) {
	reader := &shadowsocks.UDPReader{Reader: conn, User: cipher.user}
	return &shadowsocks.UDPWriter{Writer: conn, Request: &protocol.RequestHeader{User: cipher.user}}, reader.ReadMultiBuffer
}
