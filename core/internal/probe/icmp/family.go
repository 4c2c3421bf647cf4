package icmp

import (
	"cmp"
	"errors"

	"golang.org/x/sys/unix"
)

// ErrorCode is why a request got no echo reply.
type ErrorCode string

// The values of IcmpError in src/types/probes.ts, and the timeout.
const (
	ErrorNetworkUnreachable ErrorCode = "network_unreachable"
	ErrorHostUnreachable    ErrorCode = "host_unreachable"
	ErrorProhibited         ErrorCode = "prohibited"
	ErrorTTLExceeded        ErrorCode = "ttl_exceeded"
	ErrorTimeout            ErrorCode = "timeout"
)

// family holds the constants in which ICMP and ICMPv6 differ.
type family struct {
	optionLevel        int
	ttlOption          int
	receiveTTLOption   int
	receiveErrorOption int
	ttlMessageType     int
	errorOrigin        byte
	echoRequestType    byte
	timeExceededType   byte
	unreachableType    byte
	// unreachableCodes omits the codes that mean ErrorHostUnreachable.
	unreachableCodes map[byte]ErrorCode
	// addressOffset and addressSize locate the IP address in a sockaddr.
	addressOffset int
	addressSize   int
}

// "Port unreachable" and "protocol unreachable" count as ErrorProhibited,
// because only a firewall answers an echo request with them.
var (
	ipv4 = family{
		optionLevel:        unix.IPPROTO_IP,
		ttlOption:          unix.IP_TTL,
		receiveTTLOption:   unix.IP_RECVTTL,
		receiveErrorOption: unix.IP_RECVERR,
		ttlMessageType:     unix.IP_TTL,
		errorOrigin:        unix.SO_EE_ORIGIN_ICMP,
		echoRequestType:    8,
		timeExceededType:   11,
		unreachableType:    3,
		unreachableCodes: map[byte]ErrorCode{
			0: ErrorNetworkUnreachable, 6: ErrorNetworkUnreachable, 11: ErrorNetworkUnreachable,
			2: ErrorProhibited, 3: ErrorProhibited, 9: ErrorProhibited, 10: ErrorProhibited, 13: ErrorProhibited,
		},
		addressOffset: 4,
		addressSize:   4,
	}
	ipv6 = family{
		optionLevel:        unix.IPPROTO_IPV6,
		ttlOption:          unix.IPV6_UNICAST_HOPS,
		receiveTTLOption:   unix.IPV6_RECVHOPLIMIT,
		receiveErrorOption: unix.IPV6_RECVERR,
		ttlMessageType:     unix.IPV6_HOPLIMIT,
		errorOrigin:        unix.SO_EE_ORIGIN_ICMP6,
		echoRequestType:    128,
		timeExceededType:   3,
		unreachableType:    1,
		unreachableCodes: map[byte]ErrorCode{
			0: ErrorNetworkUnreachable,
			1: ErrorProhibited, 4: ErrorProhibited, 5: ErrorProhibited, 6: ErrorProhibited,
		},
		addressOffset: 8,
		addressSize:   16,
	}
)

// classifyError returns an empty code for a message that does not end a
// request, such as a redirect.
func (family *family) classifyError(extendedError unix.SockExtendedErr) ErrorCode {
	switch {
	case extendedError.Origin != family.errorOrigin:
		return ""
	case extendedError.Type == family.timeExceededType:
		return ErrorTTLExceeded
	case extendedError.Type == family.unreachableType:
		return cmp.Or(family.unreachableCodes[extendedError.Code], ErrorHostUnreachable)
	default:
		return ""
	}
}

func classifySendError(err error) ErrorCode {
	switch {
	case errors.Is(err, unix.EPERM), errors.Is(err, unix.EACCES):
		return ErrorProhibited
	case errors.Is(err, unix.EHOSTUNREACH):
		return ErrorHostUnreachable
	default:
		return ErrorNetworkUnreachable
	}
}
