//go:build linux

package main

import (
	"encoding/binary"
	"encoding/json"
	"errors"
	"net/netip"
	"slices"

	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
)

// socketID is struct inet_diag_sockid of sock_diag(7). Ports are big-endian.
type socketID struct {
	SourcePort      [2]byte
	DestinationPort [2]byte
	Source          [16]byte
	Destination     [16]byte
	InterfaceIndex  uint32
	Cookie          [2]uint32
}

// socketRequest is a netlink header followed by struct inet_diag_req_v2.
type socketRequest struct {
	Header   unix.NlMsghdr
	Family   uint8
	Protocol uint8
	_        [2]uint8
	States   uint32
	ID       socketID
}

// socketResponse is a netlink header followed by struct inet_diag_msg.
type socketResponse struct {
	Header unix.NlMsghdr
	_      [4]uint8
	_      socketID
	_      [3]uint32
	UID    uint32
}

const allBits = ^uint32(0)

func (platform *linuxPlatform) GetConnectionOwner(protocol int32, sourceAddress string, sourcePort int32, destinationAddress string, destinationPort int32) (string, error) {
	source, sourceErr := netip.ParseAddr(sourceAddress)
	destination, destinationErr := netip.ParseAddr(destinationAddress)
	if err := errors.Join(sourceErr, destinationErr); err != nil {
		return "", err
	}
	uid, err := getSocketUID(newSocketRequest(uint8(protocol), netip.AddrPortFrom(source, uint16(sourcePort)), netip.AddrPortFrom(destination, uint16(destinationPort))))
	if err != nil {
		return "", err
	}
	owner := contract.ConnectionOwner{UID: contract.UnknownUID, PackageNames: []string{}}
	if platform.vpn.Load().containsUID(uid) {
		owner.UID = uid
	}
	for packageName, packageUID := range platform.packageUIDs {
		if packageUID == owner.UID {
			owner.PackageNames = append(owner.PackageNames, packageName)
		}
	}
	slices.Sort(owner.PackageNames)
	ownerJSON, err := json.Marshal(owner)
	return string(ownerJSON), err
}

func newSocketRequest(protocol uint8, source netip.AddrPort, destination netip.AddrPort) socketRequest {
	// The kernel looks up a UDP socket by the addresses of a packet that it would receive.
	if protocol == unix.IPPROTO_UDP {
		source, destination = destination, source
	}
	query := socketRequest{Family: unix.AF_INET, Protocol: protocol, States: allBits}
	query.Header = unix.NlMsghdr{Len: uint32(binary.Size(query)), Type: unix.SOCK_DIAG_BY_FAMILY, Flags: unix.NLM_F_REQUEST}
	if source.Addr().Is6() {
		query.Family = unix.AF_INET6
	}
	binary.BigEndian.PutUint16(query.ID.SourcePort[:], source.Port())
	binary.BigEndian.PutUint16(query.ID.DestinationPort[:], destination.Port())
	copy(query.ID.Source[:], source.Addr().AsSlice())
	copy(query.ID.Destination[:], destination.Addr().AsSlice())
	query.ID.Cookie = [2]uint32{allBits, allBits}
	return query
}

// getSocketUID returns contract.UnknownUID when no socket matches query.
func getSocketUID(query socketRequest) (int, error) {
	socket, err := unix.Socket(unix.AF_NETLINK, unix.SOCK_DGRAM|unix.SOCK_CLOEXEC, unix.NETLINK_SOCK_DIAG)
	if err != nil {
		return 0, err
	}
	defer unix.Close(socket)
	packet, err := binary.Append(nil, binary.NativeEndian, query)
	if err != nil {
		return 0, err
	}
	if _, err := unix.Write(socket, packet); err != nil {
		return 0, err
	}
	buffer := make([]byte, 1024)
	if _, err := unix.Read(socket, buffer); err != nil {
		return 0, err
	}
	var response socketResponse
	if _, err := binary.Decode(buffer, binary.NativeEndian, &response); err != nil {
		return 0, err
	}
	if response.Header.Type != unix.SOCK_DIAG_BY_FAMILY {
		return contract.UnknownUID, nil
	}
	return int(response.UID), nil
}
