package xray

import (
	"bytes"
	"cmp"
	"context"
	"net/netip"
	"sync"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/transport"
)

const (
	// maxDatagramSize leaves room for every protocol's framing in a buf.Buffer.
	maxDatagramSize           = 7500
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
	requests      map[netip.AddrPort]*request
	sharedRequest *request
}

func openAssociation(ctx context.Context, proxy *proxy, destination netip.AddrPort) (outbound.PacketConn, error) {
	opened := &association{
		PacketQueue: flow.NewPacketQueue(proxy.GetContext()),
		proxy:       proxy,
		requests:    map[netip.AddrPort]*request{},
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

func (association *association) getOrAddRequest(destination netip.AddrPort) (*request, error) {
	association.mutex.Lock()
	existing := cmp.Or(association.requests[destination], association.sharedRequest)
	requestCount := len(association.requests)
	association.mutex.Unlock()
	if existing != nil {
		return existing, nil
	}
	if requestCount >= maxRequestsPerAssociation {
		return nil, outbound.ErrUDPRefused
	}
	ctx, cancel := context.WithTimeout(association.GetContext(), transport.ConnectTimeout)
	defer cancel()
	return association.addRequest(ctx, destination)
}

func (association *association) addRequest(ctx context.Context, destination netip.AddrPort) (*request, error) {
	opened, err := association.proxy.openRequest(ctx, toUDPDestination(destination))
	if err != nil {
		return nil, err
	}
	association.mutex.Lock()
	association.requests[destination] = opened
	association.mutex.Unlock()
	if opened.hasPacketAddresses {
		association.shareRequest(opened)
	}
	go association.receiveDatagrams(opened, destination)
	return opened, nil
}

func (association *association) shareRequest(opened *request) {
	association.mutex.Lock()
	defer association.mutex.Unlock()
	association.sharedRequest = cmp.Or(association.sharedRequest, opened)
}

func (association *association) receiveDatagrams(opened *request, destination netip.AddrPort) {
	defer opened.Close()
	defer context.AfterFunc(association.GetContext(), func() { opened.Close() })()
	for {
		datagrams, err := opened.readPayload()
		for _, datagram := range datagrams {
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
			association.removeRequest(destination, err)
			return
		}
	}
}

// removeRequest closes the association when its external port is gone.
func (association *association) removeRequest(destination netip.AddrPort, cause error) {
	association.mutex.Lock()
	defer association.mutex.Unlock()
	if len(association.requests) == 1 || association.requests[destination] == association.sharedRequest {
		association.CloseWithError(cause)
	}
	delete(association.requests, destination)
}

func toUDPDestination(address netip.AddrPort) xnet.Destination {
	return xnet.UDPDestination(xnet.IPAddress(address.Addr().AsSlice()), xnet.Port(address.Port()))
}
