package netstack

import (
	"encoding/binary"
	"iter"
	"slices"

	"gvisor.dev/gvisor/pkg/tcpip/header"
)

// fragmentAlignment is the unit of the fragment offset in both versions of IP.
const fragmentAlignment = 8

// splitPacket yields the headers and the data of each fragment of packet, which
// has no IP options or extension headers.
func splitPacket(packet []byte, mtu int, id uint32) iter.Seq2[[]byte, []byte] {
	headerSize, encodeHeaders := header.IPv4MinimumSize, encodeIPv4FragmentHeader
	if header.IPVersion(packet) == header.IPv6Version {
		headerSize, encodeHeaders = header.IPv6MinimumSize, encodeIPv6FragmentHeaders
	}
	ipHeader, payload := packet[:headerSize], packet[headerSize:]
	maxDataSize := (mtu - headerSize - header.IPv6FragmentHeaderSize) / fragmentAlignment * fragmentAlignment
	return func(yield func(headers, data []byte) bool) {
		offset := 0
		for data := range slices.Chunk(payload, maxDataSize) {
			current := fragment{id: id, offset: offset, size: len(data), isLast: offset+len(data) == len(payload)}
			if !yield(encodeHeaders(slices.Clone(ipHeader), current), data) {
				return
			}
			offset += len(data)
		}
	}
}

type fragment struct {
	id           uint32
	offset, size int
	isLast       bool
}

func encodeIPv4FragmentHeader(ipHeader []byte, current fragment) []byte {
	ip, flags := header.IPv4(ipHeader), uint8(header.IPv4FlagMoreFragments)
	if current.isLast {
		flags = 0
	}
	ip.SetID(uint16(current.id))
	ip.SetFlagsFragmentOffset(flags, uint16(current.offset))
	ip.SetTotalLength(uint16(len(ip) + current.size))
	ip.SetChecksum(0)
	ip.SetChecksum(^ip.CalculateChecksum())
	return ip
}

// encodeIPv6FragmentHeaders appends the Fragment header of RFC 8200, section 4.5.
func encodeIPv6FragmentHeaders(ipHeader []byte, current fragment) []byte {
	const moreFragmentsFlag = 1
	offsetAndFlag := uint16(current.offset)
	if !current.isLast {
		offsetAndFlag |= moreFragmentsFlag
	}
	headers := append(ipHeader, header.IPv6(ipHeader).NextHeader(), 0)
	headers = binary.BigEndian.AppendUint16(headers, offsetAndFlag)
	headers = binary.BigEndian.AppendUint32(headers, current.id)
	header.IPv6(headers).SetNextHeader(header.IPv6FragmentHeader)
	header.IPv6(headers).SetPayloadLength(uint16(header.IPv6FragmentHeaderSize + current.size))
	return headers
}
