package anytls

import (
	"cmp"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

const (
	// minHeartbeatTimeout is added to four round trips.
	minHeartbeatTimeout = 500 * time.Millisecond
	maxTLSRecordSize    = 16 << 10
)

var (
	errAlert           = errors.New("server ended the session with an alert")
	errUnexpectedReply = errors.New("reply to the login is not an AnyTLS frame")
)

// session is one logged-in connection. It carries one stream at a time, because
// the protocol has no flow control, and only that stream reads from it.
type session struct {
	client *client
	conn   *serverconn.Conn
	// sequenceNumber grows with each session of client.
	sequenceNumber int64
	lastStreamID   uint32
	isBroken       atomic.Bool

	frames        frameReader
	hasReply      bool
	hasHeartbeats bool

	isAnsweringHeartbeat atomic.Bool

	writeMutex      sync.Mutex
	paddingScheme   *paddingScheme
	lastPacketIndex int
}

// startSession sends the login. The server confirms it only by its later frames.
func (client *client) startSession(ctx context.Context) (*session, error) {
	conn, err := client.dialer.Dial(ctx)
	if err != nil {
		return nil, err
	}
	started := &session{client: client, conn: conn, sequenceNumber: client.sessionCount.Add(1), frames: frameReader{conn: conn}, paddingScheme: client.paddingScheme.Load()}
	padding := make([]byte, cmp.Or(started.paddingScheme.generateRecordSizes(0)...))
	if _, err := conn.Write(slices.Concat(client.passwordHash[:], binary.BigEndian.AppendUint16(nil, uint16(len(padding))), padding)); err != nil {
		conn.Close()
		return nil, serverconn.StepLogin.ClassifyError(err)
	}
	return started, nil
}

// openStream closes the session if it fails.
func (session *session) openStream(address []byte) (*serverconn.Conn, error) {
	var frames []byte
	if session.lastStreamID++; session.lastStreamID == 1 {
		frames = appendFrame(nil, commandSettings, 0, fmt.Appendf(nil, "v=2\nclient=homeport\npadding-md5=%x", session.paddingScheme.digest))
	}
	frames = appendFrame(appendFrame(frames, commandSYN, session.lastStreamID, nil), commandPush, session.lastStreamID, address)
	if err := session.writePacket(frames); err != nil {
		session.conn.Close()
		return nil, serverconn.StepLogin.ClassifyError(err)
	}
	opened := &stream{Conn: session.conn, session: session, id: session.lastStreamID}
	return &serverconn.Conn{Conn: opened, Carrier: opened}, nil
}

// isResponsive checks an idle session, since a NAT may have forgotten it. A
// server of version 1 cannot be asked.
func (session *session) isResponsive(ctx context.Context) bool {
	if !session.hasHeartbeats {
		return true
	}
	ctx, cancel := context.WithTimeout(ctx, minHeartbeatTimeout+4*session.client.connector.GetRoundTripTime())
	defer cancel()
	return session.client.connector.RunStep(ctx, serverconn.StepLogin, session.conn, func() error {
		err := session.writePacket(appendFrame(nil, commandHeartbeatRequest, 0, nil))
		for header := (frameHeader{}); err == nil && header.command != commandHeartbeatResponse; {
			header, err = session.readFrame()
		}
		return err
	}) == nil
}

func (session *session) writePacket(frames []byte) error {
	session.writeMutex.Lock()
	defer session.writeMutex.Unlock()
	session.lastPacketIndex++
	for _, record := range splitPacket(frames, session.paddingScheme.generateRecordSizes(session.lastPacketIndex)) {
		if err := session.writeRecord(record); err != nil {
			session.isBroken.Store(true)
			return err
		}
	}
	return nil
}

// writeRecord batches only large payloads, because a batch must not overlap a Flush
// and control frames are sent at any time.
func (session *session) writeRecord(record []byte) error {
	write := func() error { return buf.WriteAllBytes(session.conn, record, nil) }
	if len(record) > maxTLSRecordSize {
		return session.conn.BatchWrites(write)
	}
	return write()
}

// readFrame acts on a frame that concerns the session. The data of any other
// remains in session.frames.
func (session *session) readFrame() (frameHeader, error) {
	header, err := session.frames.readHeader()
	// After a wrong password, a server closes the connection or hands it to a web server.
	if !session.hasReply && (err != nil || header.command > commandServerSettings) {
		err = serverconn.StepLogin.ClassifyError(cmp.Or(err, errUnexpectedReply))
	}
	if err != nil {
		return header, err
	}
	session.hasReply = true
	switch header.command {
	case commandAlert:
		err = serverconn.StepHandshake.ClassifyError(errAlert)
	case commandHeartbeatRequest:
		session.answerHeartbeat(header.streamID)
	case commandServerSettings:
		session.hasHeartbeats = true
		session.client.connector.RecordStep(serverconn.StepTraffic)
	case commandUpdatePaddingScheme:
		err = session.updatePaddingScheme()
	}
	return header, err
}

// answerHeartbeat does not block the download behind a blocked upload.
func (session *session) answerHeartbeat(streamID uint32) {
	if !session.isAnsweringHeartbeat.Swap(true) {
		go panics.Run(func() {
			defer session.isAnsweringHeartbeat.Store(false)
			_ = session.writePacket(appendFrame(nil, commandHeartbeatResponse, streamID, nil))
		})
	}
}

func (session *session) updatePaddingScheme() error {
	text, err := io.ReadAll(&session.frames)
	if scheme := parsePaddingScheme(string(text)); err == nil && scheme != nil {
		session.client.paddingScheme.Store(scheme)
	}
	return err
}
