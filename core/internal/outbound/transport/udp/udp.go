// Package udp sends datagrams to the port of a server, around any TCP transport
// or plugin (SIP003).
package udp

import (
	"cmp"
	"context"
	"net"

	"github.com/xtls/xray-core/transport/internet"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/security/mask"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport/plugin"
	"homeport/core/internal/rawio"
)

// Dialer opens sockets to one server.
type Dialer struct {
	Host        string
	Port        int
	connector   *serverconn.Connector
	masks       *mask.Masks
	isReachable bool
}

// NewDialer applies the UDP masks of server.
func NewDialer(server contract.Server, connector *serverconn.Connector) (*Dialer, error) {
	masks, err := mask.New(mask.Options{FinalMask: server.FinalMask})
	return &Dialer{Host: server.Host, Port: server.Port, connector: connector, masks: masks, isReachable: isReachable(server)}, err
}

// isReachable is false where a transport, TLS or a path suggests a web server or
// a CDN in front of server.
func isReachable(server contract.Server) bool {
	isDirect := cmp.Or(server.Network, "tcp") == "tcp"
	if server.Plugin == "v2ray-plugin" {
		server = plugin.ApplyV2RayOptions(server)
		isDirect = cmp.Or(server.Path, "/") == "/"
	}
	return isDirect && cmp.Or(server.Security, "none") == "none"
}

// Conn reads and writes one datagram at a time, through the masks.
type Conn struct {
	net.Conn
	Socket   *serverconn.PacketSocket
	isMasked bool
}

// Dial returns outbound.ErrUDPRefused if datagrams cannot reach the server.
func (dialer *Dialer) Dial(ctx context.Context) (*Conn, error) {
	if !dialer.isReachable {
		return nil, outbound.ErrUDPRefused
	}
	address, err := dialer.connector.ResolveUDPAddress(ctx, dialer.Host, dialer.Port)
	if err != nil {
		return nil, err
	}
	socket, err := dialer.connector.ListenUDP(ctx)
	if err != nil {
		return nil, err
	}
	masked, err := dialer.masks.WrapPacketConn(socket)
	if err != nil {
		return nil, err
	}
	return &Conn{&internet.PacketConnWrapper{PacketConn: masked, Dest: net.UDPAddrFromAddrPort(address)}, socket, masked != net.PacketConn(socket)}, nil
}

// ReadBatch waits for one datagram, and without masks adds those that have already
// arrived. It can return datagrams together with an error. Socket.EnableCoalescing
// must precede it.
func (conn *Conn) ReadBatch(buffers [][]byte, sizes []int) (count int, err error) {
	conn.Socket.CoalesceRead(func() (byteCount int) {
		count, err = conn.readDatagrams(buffers, sizes)
		for _, size := range sizes[:count] {
			byteCount += size
		}
		return byteCount
	})
	return count, err
}

func (conn *Conn) readDatagrams(buffers [][]byte, sizes []int) (count int, err error) {
	if sizes[0], err = conn.Read(buffers[0]); err != nil {
		return 0, err
	}
	rawConn, err := conn.Socket.SyscallConn()
	if err != nil || conn.isMasked {
		return 1, err
	}
	// ipv4.PacketConn.ReadBatch reads only one datagram on Android.
	count = 1
	err = rawConn.Control(func(fileDescriptor uintptr) {
		for ; count < len(buffers); count++ {
			size, err := rawio.Read(fileDescriptor, buffers[count])
			if err != nil {
				return
			}
			sizes[count] = size
		}
	})
	return count, err
}
