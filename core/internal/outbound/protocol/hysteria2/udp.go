package hysteria2

import (
	"context"
	"encoding/binary"
	"errors"
	"math"
	"math/rand/v2"
	"net/netip"
	"sync"
	"sync/atomic"

	quicgo "github.com/apernet/quic-go"
	"github.com/xtls/xray-core/proxy/hysteria"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/protocol/request"
	"homeport/core/internal/outbound/transport/quic"
	"homeport/core/internal/panics"
)

// maxMessageSize fills a DATAGRAM frame of 1,200 bytes, which fits any QUIC packet.
// The library accepts a larger one if the server does, and then drops it silently
// when it does not fit the packet.
const maxMessageSize = 1197

// session is a QUIC connection after its login.
type session struct {
	*quic.Conn
	hasUDP bool

	lastAssociationID atomic.Uint32
	// associations maps a session ID of the protocol to a *association.
	associations sync.Map
}

type association struct {
	*flow.PacketQueue
	conn      *quic.Conn
	id        uint32
	fragments hysteria.Defragger
}

func startSession(conn *quic.Conn, hasUDP bool) *session {
	session := &session{Conn: conn, hasUDP: hasUDP}
	go func() {
		defer conn.Close()
		for session.receiveDatagram() == nil {
		}
	}()
	return session
}

// openAssociation calls release when the association has ended.
func (session *session) openAssociation(release func()) outbound.PacketConn {
	id := session.lastAssociationID.Add(1)
	association := &association{PacketQueue: flow.NewPacketQueue(session.Context()), conn: session.Conn, id: id}
	session.associations.Store(id, association)
	context.AfterFunc(association.GetContext(), func() {
		session.associations.Delete(id)
		release()
	})
	return association
}

// receiveDatagram drops a datagram that is malformed or has no association.
func (session *session) receiveDatagram() (err error) {
	defer panics.Recover(&err)
	datagram, err := session.ReceiveDatagram(session.Context())
	if err != nil {
		return err
	}
	session.RecordInteraction()
	if fragment, err := hysteria.ParseUDPMessage(datagram); err == nil {
		if target, isOpen := session.associations.Load(fragment.SessionID); isOpen {
			target.(*association).addFragment(fragment)
		}
	}
	return nil
}

func (association *association) addFragment(fragment *hysteria.UDPMessage) {
	message := association.fragments.Feed(fragment)
	if message == nil {
		return
	}
	if source, err := netip.ParseAddrPort(message.Addr); err == nil {
		association.OfferDatagram(message.Data, source)
	}
}

func (association *association) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	if err := association.GetError(); err != nil {
		return 0, err
	}
	association.conn.RecordInteraction()
	message := hysteria.UDPMessage{FragCount: 1, Addr: destination.String(), Data: payload}
	err := association.sendMessages(splitMessage(message, maxMessageSize))
	if limit, isTooLarge := errors.AsType[*quicgo.DatagramTooLargeError](err); isTooLarge {
		err = association.sendMessages(splitMessage(message, int(limit.MaxDatagramPayloadSize)))
	}
	if err != nil {
		return 0, request.NormalizeError(err)
	}
	return len(payload), nil
}

func (association *association) sendMessages(messages []hysteria.UDPMessage) error {
	for _, message := range messages {
		datagram := make([]byte, message.Size())
		message.Serialize(datagram)
		// Serialize leaves the session ID to its caller.
		binary.BigEndian.PutUint32(datagram, association.id)
		if err := association.conn.SendDatagram(datagram); err != nil {
			return err
		}
	}
	return nil
}

func splitMessage(message hysteria.UDPMessage, maxSize int) []hysteria.UDPMessage {
	if message.Size() > maxSize {
		message.PacketID = 1 + rand.N[uint16](math.MaxUint16)
	}
	return hysteria.FragUDPMessage(&message, maxSize)
}
