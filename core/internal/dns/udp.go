package dns

import (
	"context"
	"net/netip"
	"time"

	"homeport/core/internal/outbound"
	"homeport/core/internal/underlay"
)

const (
	// udpBufferSize also fits the responses of resolvers that ignore ednsSize.
	udpBufferSize         = 4096
	udpRetransmitInterval = time.Second
)

// newUDPExchange queries address on the underlying network, and repeats a
// query through exchangeOverTCP when its response is truncated.
func newUDPExchange(network *underlay.Network, address netip.AddrPort, exchangeOverTCP ExchangeFunc) ExchangeFunc {
	return func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := exchangeDatagram(ctx, network, address, query)
		if ctx.Err() != nil {
			return nil, ctx.Err()
		}
		if err == nil && response[flagsOffset]&truncatedFlag != 0 {
			return exchangeOverTCP(ctx, query)
		}
		return response, err
	}
}

// exchangeDatagram uses a new socket, so that each query has a random source port.
func exchangeDatagram(ctx context.Context, network *underlay.Network, address netip.AddrPort, query []byte) ([]byte, error) {
	socket, err := network.DialUDP(ctx, address)
	if err != nil {
		return nil, err
	}
	defer socket.Close()
	defer context.AfterFunc(ctx, func() { socket.Close() })()
	if _, err := socket.Write(query); err != nil {
		return nil, err
	}
	buffer := make([]byte, udpBufferSize)
	for {
		length, err := socket.Read(buffer)
		if err != nil {
			return nil, err
		}
		if isResponseTo(query, buffer[:length]) {
			return buffer[:length], nil
		}
	}
}

// associationConn exchanges datagrams with one resolver through a server.
type associationConn struct {
	outbound.PacketConn
	address netip.AddrPort
}

func newUDPDialFunc(proxy outbound.Outbound, address netip.AddrPort) dialFunc {
	return func(ctx context.Context) (connection, error) {
		association, err := proxy.ListenUDP(ctx, address)
		if err != nil {
			return nil, err
		}
		return newPipeline(associationConn{association, address}, udpRetransmitInterval), nil
	}
}

func (conn associationConn) writeQueries(queries [][]byte) error {
	for _, query := range queries {
		if _, err := conn.WriteToUDPAddrPort(query, conn.address); err != nil {
			return err
		}
	}
	return nil
}

func (conn associationConn) readResponse() ([]byte, error) {
	buffer := make([]byte, udpBufferSize)
	for {
		length, sender, err := conn.ReadFromUDPAddrPort(buffer)
		if err != nil || (sender == conn.address && isResponseHeader(buffer[:length])) {
			return buffer[:length], err
		}
	}
}
