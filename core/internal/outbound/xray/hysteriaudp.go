package xray

import (
	"context"
	"encoding/binary"
	"errors"
	"math"
	"math/rand/v2"
	"net/netip"
	"sync"
	"sync/atomic"

	"github.com/apernet/quic-go"
	"github.com/xtls/xray-core/proxy/hysteria"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
)

// hysteriaSession is a QUIC connection after its login.
type hysteriaSession struct {
	*http3Conn
	hasUDP bool

	lastAssociationID atomic.Uint32
	// associations maps a session ID of the protocol to a *hysteriaAssociation.
	associations sync.Map
}

type hysteriaAssociation struct {
	*flow.PacketQueue
	conn      *quic.Conn
	id        uint32
	fragments hysteria.Defragger
}

func startHysteriaSession(conn *http3Conn, hasUDP bool) *hysteriaSession {
	session := &hysteriaSession{http3Conn: conn, hasUDP: hasUDP}
	go func() {
		defer conn.Close()
		for session.receiveDatagram() == nil {
		}
	}()
	return session
}

func (session *hysteriaSession) openAssociation() outbound.PacketConn {
	id := session.lastAssociationID.Add(1)
	association := &hysteriaAssociation{PacketQueue: flow.NewPacketQueue(session.Context()), conn: session.Conn, id: id}
	session.associations.Store(id, association)
	context.AfterFunc(association.GetContext(), func() { session.associations.Delete(id) })
	return association
}

// receiveDatagram drops a datagram that is malformed or has no association.
func (session *hysteriaSession) receiveDatagram() (err error) {
	defer outbound.RecoverPanic(&err)
	datagram, err := session.ReceiveDatagram(session.Context())
	if err != nil {
		return err
	}
	if fragment, err := hysteria.ParseUDPMessage(datagram); err == nil {
		if association, isOpen := session.associations.Load(fragment.SessionID); isOpen {
			association.(*hysteriaAssociation).addFragment(fragment)
		}
	}
	return nil
}

func (association *hysteriaAssociation) addFragment(fragment *hysteria.UDPMessage) {
	message := association.fragments.Feed(fragment)
	if message == nil {
		return
	}
	if source, err := netip.ParseAddrPort(message.Addr); err == nil {
		association.OfferDatagram(message.Data, source)
	}
}

func (association *hysteriaAssociation) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	if err := association.GetError(); err != nil {
		return 0, err
	}
	message := &hysteria.UDPMessage{FragCount: 1, Addr: destination.String(), Data: payload}
	err := association.sendMessages(*message)
	if limit, isTooLarge := errors.AsType[*quic.DatagramTooLargeError](err); isTooLarge {
		message.PacketID = 1 + rand.N[uint16](math.MaxUint16)
		err = association.sendMessages(hysteria.FragUDPMessage(message, int(limit.MaxDatagramPayloadSize))...)
	}
	if err != nil {
		return 0, normalizeError(err)
	}
	return len(payload), nil
}

func (association *hysteriaAssociation) sendMessages(messages ...hysteria.UDPMessage) error {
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
