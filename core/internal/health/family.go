package health

import (
	"context"
	"errors"
	"net/netip"

	wire "github.com/miekg/dns"

	"homeport/core/internal/dns"
)

var errNoAddress = errors.New("probe host has no address of the family")

// VerifyFamily reports whether the server reaches the internet over IPv6, or over IPv4.
func (v Verifier) VerifyFamily(ctx context.Context, isIPv6 bool) bool {
	e, startTime := &evidence{}, v.Clock.Now()
	for _, target := range listProbeTargets(v.ProbeHosts) {
		if !target.address.IsValid() || target.address.Is6() == isIPv6 {
			e.internet.probes = append(e.internet.probes, func(ctx context.Context) error { return v.probeFamily(ctx, target, isIPv6) })
		}
	}
	v.collectEvidence(ctx, e, CheckTimeout)
	return e.internet.isVerified || v.Monitor.hasFamilyProgressSince(isIPv6, startTime)
}

// probeFamily resolves a hostname itself, because the server would choose the family.
func (v Verifier) probeFamily(ctx context.Context, target probeTarget, isIPv6 bool) (err error) {
	if !target.address.IsValid() {
		if target.address, err = lookUpAddress(ctx, v.DNS.Exchange, target.host.Hostname, isIPv6); err != nil {
			return err
		}
	}
	return target.runHandshake(ctx, v.Proxy)
}

func lookUpAddress(ctx context.Context, exchange dns.ExchangeFunc, hostname string, isIPv6 bool) (netip.Addr, error) {
	recordType := wire.TypeA
	if isIPv6 {
		recordType = wire.TypeAAAA
	}
	response, err := dns.Lookup(ctx, exchange, hostname, recordType)
	if err != nil {
		return netip.Addr{}, err
	}
	for _, record := range response.Answer {
		if record.Header().Rrtype == recordType {
			return netip.ParseAddr(wire.Field(record, 1))
		}
	}
	return netip.Addr{}, errNoAddress
}
