package plugin

import (
	"crypto/tls"
	"encoding/binary"
	"io"
	"net"
	"slices"

	"golang.org/x/crypto/cryptobyte"
)

const (
	recordTypeHandshake       = 22
	recordTypeApplicationData = 23
	recordHeaderSize          = 5
	maxRecordSize             = 16 << 10
	handshakeTypeClientHello  = 1
	extensionServerName       = 0
	extensionSessionTicket    = 35
	// maxTicketSize keeps the ClientHello within one TCP segment.
	maxTicketSize = 1024
	// The ServerHello and the ChangeCipherSpec record carry no payload.
	serverPreambleRecordCount = 2
)

// The server reads the ClientHello at fixed offsets, so it has exactly 28 suites.
const cipherSuites = "\xc0\x2c\xc0\x30\x00\x9f\xcc\xa9\xcc\xa8\xcc\xaa\xc0\x2b\xc0\x2f\x00\x9e\xc0\x24" +
	"\xc0\x28\x00\x6b\xc0\x23\xc0\x27\x00\x67\xc0\x0a\xc0\x14\x00\x39\xc0\x09\xc0\x13" +
	"\x00\x33\x00\x9d\x00\x9c\x00\x3d\x00\x3c\x00\x35\x00\x2f\x00\xff"

const trailingExtensions = "\x00\x0b\x00\x04\x03\x01\x00\x02" + // ec_point_formats
	"\x00\x0a\x00\x0a\x00\x08\x00\x1d\x00\x17\x00\x19\x00\x18" + // supported_groups
	"\x00\x0d\x00\x20\x00\x1e\x06\x01\x06\x02\x06\x03\x05\x01\x05\x02\x05\x03" + // signature_algorithms
	"\x04\x01\x04\x02\x04\x03\x03\x01\x03\x02\x03\x03\x02\x01\x02\x02\x02\x03" +
	"\x00\x16\x00\x00" + // encrypt_then_mac
	"\x00\x17\x00\x00" // extended_master_secret

// obfsTLSConn frames data as a resumed TLS 1.2 session. It encrypts nothing.
type obfsTLSConn struct {
	net.Conn
	serverName string

	isHelloSent     bool
	recordCount     int
	remainingLength int
}

func (conn *obfsTLSConn) Write(payload []byte) (int, error) {
	var records cryptobyte.Builder
	remainder := payload
	if !conn.isHelloSent {
		conn.isHelloSent = true
		ticket := payload[:min(len(payload), maxTicketSize)]
		remainder = payload[len(ticket):]
		records.AddUint8(recordTypeHandshake)
		records.AddUint16(tls.VersionTLS10)
		addVector(&records, buildClientHello(conn.serverName, ticket))
	}
	for chunk := range slices.Chunk(remainder, maxRecordSize) {
		records.AddUint8(recordTypeApplicationData)
		records.AddUint16(tls.VersionTLS12)
		addVector(&records, chunk)
	}
	if _, err := conn.Conn.Write(records.BytesOrPanic()); err != nil {
		return 0, err
	}
	return len(payload), nil
}

func (conn *obfsTLSConn) Read(payload []byte) (int, error) {
	for conn.remainingLength == 0 {
		var header [recordHeaderSize]byte
		if _, err := io.ReadFull(conn.Conn, header[:]); err != nil {
			return 0, err
		}
		recordLength := binary.BigEndian.Uint16(header[3:])
		conn.recordCount++
		if conn.recordCount > serverPreambleRecordCount {
			conn.remainingLength = int(recordLength)
		} else if _, err := io.CopyN(io.Discard, conn.Conn, int64(recordLength)); err != nil {
			return 0, err
		}
	}
	length, err := conn.Conn.Read(payload[:min(len(payload), conn.remainingLength)])
	conn.remainingLength -= length
	return length, err
}

func buildClientHello(serverName string, ticket []byte) []byte {
	var message cryptobyte.Builder
	message.AddUint8(handshakeTypeClientHello)
	message.AddUint24LengthPrefixed(func(hello *cryptobyte.Builder) {
		hello.AddUint16(tls.VersionTLS12)
		hello.AddBytes(generateRandomBytes(32))
		hello.AddUint8LengthPrefixed(func(sessionID *cryptobyte.Builder) { sessionID.AddBytes(generateRandomBytes(32)) })
		addVector(hello, []byte(cipherSuites))
		hello.AddUint8LengthPrefixed(func(compressionMethods *cryptobyte.Builder) { compressionMethods.AddUint8(0) })
		addVector(hello, buildExtensions(serverName, ticket))
	})
	return message.BytesOrPanic()
}

func buildExtensions(serverName string, ticket []byte) []byte {
	var extensions cryptobyte.Builder
	extensions.AddUint16(extensionSessionTicket)
	addVector(&extensions, ticket)
	extensions.AddUint16(extensionServerName)
	extensions.AddUint16LengthPrefixed(func(extension *cryptobyte.Builder) {
		extension.AddUint16LengthPrefixed(func(names *cryptobyte.Builder) {
			names.AddUint8(0)
			addVector(names, []byte(serverName))
		})
	})
	extensions.AddBytes([]byte(trailingExtensions))
	return extensions.BytesOrPanic()
}

// addVector appends value with a 16-bit length.
func addVector(builder *cryptobyte.Builder, value []byte) {
	builder.AddUint16(uint16(len(value)))
	builder.AddBytes(value)
}
