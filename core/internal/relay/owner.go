package relay

import (
	"encoding/json"
	"net/netip"
	"sync"

	"homeport/core/internal/contract"
	"homeport/core/internal/policy"
)

// IP protocol numbers.
const (
	protocolTCP = 6
	protocolUDP = 17
)

type flowID struct {
	protocol    int32
	source      netip.AddrPort
	destination netip.AddrPort
	// hostname is the result of Policy.IdentifyHost.
	hostname string
	// getOwner keeps its first result, since the app may close its socket before the last decision.
	getOwner policy.OwnerLookup
}

func (relay *Relay) newFlowID(protocol int32, source, destination netip.AddrPort) flowID {
	id := flowID{protocol: protocol, source: source, destination: destination}
	id.getOwner = sync.OnceValue(func() contract.ConnectionOwner { return lookUpOwner(relay.config.Platform, id) })
	return id
}

// lookUpOwner also tries the remote addresses under which the kernel lists an
// unconnected UDP socket.
func lookUpOwner(platform contract.Platform, id flowID) contract.ConnectionOwner {
	remoteAddresses := []netip.AddrPort{id.destination}
	if id.protocol == protocolUDP {
		unspecifiedAddress := netip.IPv6Unspecified()
		if id.destination.Addr().Is4() {
			unspecifiedAddress = netip.IPv4Unspecified()
		}
		remoteAddresses = append(remoteAddresses, netip.AddrPortFrom(id.destination.Addr(), 0), netip.AddrPortFrom(unspecifiedAddress, 0))
	}
	for _, remote := range remoteAddresses {
		ownerJSON, err := platform.GetConnectionOwner(id.protocol, id.source.Addr().String(), int32(id.source.Port()), remote.Addr().String(), int32(remote.Port()))
		owner := contract.ConnectionOwner{UID: contract.UnknownUID}
		if err == nil && json.Unmarshal([]byte(ownerJSON), &owner) == nil && owner.UID != contract.UnknownUID {
			return owner
		}
	}
	return contract.ConnectionOwner{UID: contract.UnknownUID}
}
