package anytls

import (
	"cmp"
	"io"
	"net"

	"github.com/xtls/xray-core/common/buf"
	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/serial"

	"homeport/core/internal/outbound/protocol/request"
)

// udpOverTCPTarget asks the server for version 2 of sing-box's UDP over TCP.
var udpOverTCPTarget = xnet.TCPDestination(xnet.DomainAddress("sp.v2.udp-over-tcp.arpa"), 0)

// modeUnconnected puts an address in each datagram.
const modeUnconnected = 0

var datagramAddresses = protocol.NewAddressParser(
	protocol.AddressFamilyByte(0, xnet.AddressFamilyIPv4),
	protocol.AddressFamilyByte(1, xnet.AddressFamilyIPv6),
	protocol.AddressFamilyByte(2, xnet.AddressFamilyDomain),
)

func newDatagramCodec(conn net.Conn, output request.Output, destination xnet.Destination) (request.Codec, error) {
	output.MultiBuffer = buf.MergeBytes(nil, []byte{modeUnconnected})
	codec := request.Codec{
		Encoder:            request.EncoderFunc(func(datagrams buf.MultiBuffer) error { return writeDatagram(output, datagrams[0]) }),
		Upload:             conn,
		NewDecoder:         func() (buf.Reader, error) { return datagramReader{conn}, nil },
		HasPacketAddresses: true,
	}
	return codec, socksAddresses.WriteAddressPort(output, destination.Address, destination.Port)
}

func writeDatagram(writer io.Writer, datagram *buf.Buffer) error {
	addressErr := datagramAddresses.WriteAddressPort(writer, datagram.UDP.Address, datagram.UDP.Port)
	_, lengthErr := serial.WriteUint16(writer, uint16(datagram.Len()))
	_, payloadErr := writer.Write(datagram.Bytes())
	return cmp.Or(addressErr, lengthErr, payloadErr)
}

type datagramReader struct {
	stream io.Reader
}

func (reader datagramReader) ReadMultiBuffer() (buf.MultiBuffer, error) {
	address, port, err := datagramAddresses.ReadAddressPort(nil, reader.stream)
	if err != nil {
		return nil, err
	}
	length, err := serial.ReadUint16(reader.stream)
	if err != nil {
		return nil, err
	}
	datagram := buf.NewWithSize(int32(length))
	datagram.UDP = new(xnet.UDPDestination(address, port))
	if _, err := datagram.ReadFullFrom(reader.stream, int32(length)); err != nil {
		datagram.Release()
		return nil, err
	}
	return buf.MultiBuffer{datagram}, nil
}
