package relay

import (
	"context"
	"sync"
	"time"

	"golang.org/x/crypto/cryptobyte"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
)

// firstPayloadTimeout is how long a dial may wait to see what the app sends first.
const firstPayloadTimeout = 50 * time.Millisecond

// Values of RFC 8446.
const (
	tlsContentTypeHandshake = 22
	tlsTypeClientHello      = 1
	tlsExtensionEarlyData   = 42
	tlsVersionSize          = 2
	tlsRandomSize           = 32
)

// withReplayLimit lets an outbound send the first payload of app twice if it is a
// TLS ClientHello without early data, which carries no request.
func withReplayLimit(ctx context.Context, app *netstack.TCPConn) context.Context {
	deadline := time.Now().Add(firstPayloadTimeout)
	return outbound.WithReplayLimitFunc(ctx, sync.OnceValue(func() int {
		ctx, cancel := context.WithDeadline(ctx, deadline)
		defer cancel()
		app.WaitReadable(ctx)
		buffer := uploadBuffers.Get().(*[uploadBufferSize]byte)
		defer uploadBuffers.Put(buffer)
		if payload := buffer[:app.Peek(buffer[:])]; isReplaySafe(payload) {
			return len(payload)
		}
		return 0
	}))
}

// isReplaySafe reports whether payload is exactly one ClientHello without early data.
func isReplaySafe(payload cryptobyte.String) bool {
	var contentType, messageType uint8
	var record, hello, sessionID, cipherSuites, compressionMethods, extensions cryptobyte.String
	isHandshake := payload.ReadUint8(&contentType) && contentType == tlsContentTypeHandshake &&
		payload.Skip(tlsVersionSize) && payload.ReadUint16LengthPrefixed(&record) && payload.Empty()
	isClientHello := isHandshake && record.ReadUint8(&messageType) && messageType == tlsTypeClientHello &&
		record.ReadUint24LengthPrefixed(&hello) && record.Empty()
	hasExtensions := isClientHello && hello.Skip(tlsVersionSize+tlsRandomSize) &&
		hello.ReadUint8LengthPrefixed(&sessionID) && hello.ReadUint16LengthPrefixed(&cipherSuites) &&
		hello.ReadUint8LengthPrefixed(&compressionMethods) && hello.ReadUint16LengthPrefixed(&extensions)
	for !extensions.Empty() {
		var extensionType uint16
		var data cryptobyte.String
		if !extensions.ReadUint16(&extensionType) || !extensions.ReadUint16LengthPrefixed(&data) || extensionType == tlsExtensionEarlyData {
			return false
		}
	}
	return hasExtensions
}
