package request

import (
	"bytes"
	"cmp"
	"context"
	"net/netip"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/serverconn"
)

const (
	// maxDatagramSize leaves room for every protocol's framing in a buf.Buffer.
	maxDatagramSize = 7500
	// Past maxRequestsPerAssociation, the least recently active request is closed.
	maxRequestsPerAssociation = 64
)

// association is the outbound.PacketConn of one source socket. V2Ray servers
// ignore the address in a VLESS or VMess datagram, so each destination gets its
// own request until a response shows that the server supports addresses.
type association struct {
	*flow.PacketQueue
	proxy *proxy

	// writeMutex is held while a request is opened or written to.
	writeMutex sync.Mutex

	mutex         sync.Mutex
	requests      *simplelru.LRU[netip.AddrPort, *Request]
	sharedRequest *Request
	hasReply      bool
}

func openAssociation(ctx context.Context, proxy *proxy, destination netip.AddrPort) (outbound.PacketConn, error) {
	requests, err := simplelru.NewLRU(maxRequestsPerAssociation, func(_ netip.AddrPort, evicted *Request) { evicted.Close() })
	if err != nil {
		return nil, err
	}
	opened := &association{
		PacketQueue: flow.NewPacketQueue(proxy.GetContext()),
		proxy:       proxy,
		requests:    requests,
	}
	if _, err := opened.addRequest(ctx, destination); err != nil {
		opened.Close()
		return nil, err
	}
	return opened, nil
}

// WriteToUDPAddrPort drops a datagram that the protocols cannot frame.
func (association *association) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	association.writeMutex.Lock()
	defer association.writeMutex.Unlock()
	if err := association.GetError(); err != nil {
		return 0, err
	}
	if len(payload) == 0 || len(payload) > maxDatagramSize {
		return len(payload), nil
	}
	target, err := association.getOrAddRequest(destination)
	if err != nil {
		return 0, err
	}
	datagram := buf.FromBytes(payload)
	datagram.UDP = new(toUDPDestination(destination))
	if err := target.writePayload(buf.MultiBuffer{datagram}); err != nil {
		return 0, err
	}
	return len(payload), nil
}

func (association *association) getOrAddRequest(destination netip.AddrPort) (*Request, error) {
	association.mutex.Lock()
	existing, _ := association.requests.Get(destination)
	existing = cmp.Or(existing, association.sharedRequest)
	association.mutex.Unlock()
	if existing != nil {
		return existing, nil
	}
	ctx, cancel := context.WithTimeout(association.GetContext(), serverconn.ConnectTimeout)
	defer cancel()
	return association.addRequest(ctx, destination)
}

func (association *association) addRequest(ctx context.Context, destination netip.AddrPort) (*Request, error) {
	opened, err := association.proxy.openRequest(ctx, toUDPDestination(destination))
	if err != nil {
		return nil, err
	}
	association.mutex.Lock()
	association.requests.Add(destination, opened)
	association.mutex.Unlock()
	if opened.codec.HasPacketAddresses {
		association.shareRequest(opened)
	}
	go association.receiveDatagrams(opened, destination)
	return opened, nil
}

func (association *association) shareRequest(opened *Request) {
	association.mutex.Lock()
	defer association.mutex.Unlock()
	association.sharedRequest = cmp.Or(association.sharedRequest, opened)
}

func (association *association) receiveDatagrams(opened *Request, destination netip.AddrPort) {
	defer opened.Close()
	defer context.AfterFunc(association.GetContext(), func() { opened.Close() })()
	for {
		datagrams, err := opened.readPayload()
		opened.carrier.RecordInteraction()
		for _, datagram := range datagrams {
			association.recordReply(destination)
			source := destination
			if datagram.UDP != nil && datagram.UDP.Address.Family().IsIP() {
				association.shareRequest(opened)
				address, _ := netip.AddrFromSlice(datagram.UDP.Address.IP())
				source = netip.AddrPortFrom(address, datagram.UDP.Port.Value())
			}
			association.PushDatagram(bytes.Clone(datagram.Bytes()), source)
			datagram.Release()
		}
		if err != nil {
			association.removeRequest(opened, destination, err)
			return
		}
	}
}

func (association *association) recordReply(destination netip.AddrPort) {
	association.mutex.Lock()
	defer association.mutex.Unlock()
	association.hasReply = true
	// Get marks the request as the most recently active.
	association.requests.Get(destination)
}

// removeRequest closes the association when its external port is gone, or when the
// server ends a request before any reply, which is how it refuses UDP.
func (association *association) removeRequest(ended *Request, destination netip.AddrPort, cause error) {
	association.mutex.Lock()
	defer association.mutex.Unlock()
	if current, _ := association.requests.Peek(destination); current != ended && ended != association.sharedRequest {
		return
	}
	if association.requests.Len() == 1 || ended == association.sharedRequest || !association.hasReply {
		association.CloseWithError(cause)
	}
	association.requests.Remove(destination)
}

func toUDPDestination(address netip.AddrPort) xnet.Destination {
	return xnet.UDPDestination(xnet.IPAddress(address.Addr().AsSlice()), xnet.Port(address.Port()))
}
