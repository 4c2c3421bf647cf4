package testfilter

import (
	"golang.org/x/crypto/cryptobyte"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

const (
	maxInspectedSize    = 4096
	recordTypeHandshake = 22
	extensionServerName = 0
)

// flow holds the first bytes that the client has sent.
type flow struct {
	action       Action
	isInspected  bool
	nextSequence uint32
	stream       []byte
	// writeOffset is the index in stream of the client's latest write.
	writeOffset     int
	isWriteComplete bool
}

func newFlow(first packet) *flow {
	if !first.isSYN() {
		return &flow{action: ActionPass, isInspected: true}
	}
	return &flow{action: ActionPass, nextSequence: first.tcp.SequenceNumber() + 1}
}

// appendSegment reports whether segment extended the stream.
func (flow *flow) appendSegment(segment packet) bool {
	if flow.isInspected || len(flow.stream) > maxInspectedSize || len(segment.payload) == 0 || segment.tcp.SequenceNumber() != flow.nextSequence {
		return false
	}
	if flow.isWriteComplete {
		flow.writeOffset = len(flow.stream)
	}
	flow.isWriteComplete = segment.tcp.Flags().Contains(header.TCPFlagPsh)
	flow.stream = append(flow.stream, segment.payload...)
	flow.nextSequence += uint32(len(segment.payload))
	return true
}

// getVisibleBytes returns what a filter with reassembly can search. Even without
// any it joins the segments of one write: Chrome shuffles its extensions, so the
// MTU would otherwise hide the name at random.
func (flow *flow) getVisibleBytes(reassembly string) []byte {
	switch reassembly {
	case "records":
		return joinHandshakeRecords(flow.stream)
	case "segments":
		return flow.stream
	default:
		return flow.stream[flow.writeOffset:]
	}
}

func joinHandshakeRecords(stream cryptobyte.String) (message []byte) {
	var recordType uint8
	var fragment cryptobyte.String
	for stream.ReadUint8(&recordType) && recordType == recordTypeHandshake && stream.Skip(2) && stream.ReadUint16LengthPrefixed(&fragment) {
		message = append(message, fragment...)
	}
	return message
}

type clientHello struct {
	serverName string
	// hasGREASE is true for Chrome, Safari and iOS, and false for Firefox.
	hasGREASE bool
}

func parseClientHello(stream []byte) (hello clientHello, isComplete bool) {
	const versionAndRandomSize, serverNameHeaderSize = 34, 5
	message := cryptobyte.String(joinHandshakeRecords(stream))
	var body, ignored, cipherSuites, extensions, extension cryptobyte.String
	var firstSuite, extensionType uint16
	isComplete = message.Skip(1) && message.ReadUint24LengthPrefixed(&body) &&
		body.Skip(versionAndRandomSize) && body.ReadUint8LengthPrefixed(&ignored) &&
		body.ReadUint16LengthPrefixed(&cipherSuites) && cipherSuites.ReadUint16(&firstSuite) &&
		body.ReadUint8LengthPrefixed(&ignored) && body.ReadUint16LengthPrefixed(&extensions)
	hello.hasGREASE = firstSuite&0x0f0f == 0x0a0a
	for extensions.ReadUint16(&extensionType) && extensions.ReadUint16LengthPrefixed(&extension) {
		if extensionType == extensionServerName && extension.Skip(serverNameHeaderSize) {
			hello.serverName = string(extension)
		}
	}
	return hello, isComplete
}
