package underlay

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"time"

	"github.com/miekg/dns"

	"homeport/core/internal/panics"
)

// resolutionDelay is how long one address family waits for the other (RFC 8305).
const resolutionDelay = 50 * time.Millisecond

var (
	// ErrResolveFailed is wrapped by every error of ResolveHost and LookupHost.
	ErrResolveFailed = errors.New("hostname was not resolved")
	// ErrHostNotFound means that the resolver answered, and knows no address.
	ErrHostNotFound = errors.New("hostname has no address")
)

type exchangeFunc = func(ctx context.Context, query []byte) ([]byte, error)

// ResolveFunc has the contract of Network.ResolveHost.
type ResolveFunc func(ctx context.Context, host string) ([]netip.Addr, error)

type lookupResult struct {
	addresses []netip.Addr
	ttl       time.Duration
	err       error
}

// ExchangeDNS sends a wire-format query to the system resolver of the
// underlying network. When ctx ends first, it returns the cause of ctx.
func (network *Network) ExchangeDNS(ctx context.Context, query []byte) ([]byte, error) {
	if ctx.Err() != nil {
		return nil, context.Cause(ctx)
	}
	type exchangeResult struct {
		response []byte
		err      error
	}
	results := make(chan exchangeResult, 1)
	// The platform call can outlive this function, and with it the caller's buffer.
	queryCopy := slices.Clone(query)
	go func() {
		var response []byte
		err := panics.Catch(func() (err error) {
			response, err = network.platform.QuerySystemDNS(queryCopy)
			return err
		})
		results <- exchangeResult{response, err}
	}()
	select {
	case result := <-results:
		return result.response, result.err
	case <-ctx.Done():
		return nil, context.Cause(ctx)
	}
}

// ResolveHost returns at least one address of host, which may be an IP literal.
// The families alternate, starting with IPv4. The result must not be modified.
func (network *Network) ResolveHost(ctx context.Context, host string) ([]netip.Addr, error) {
	if address, err := netip.ParseAddr(host); err == nil {
		return []netip.Addr{address.Unmap()}, nil
	}
	current := network.getGeneration()
	name := dns.CanonicalName(host)
	addresses, err := current.hosts.getOrLookup(ctx, name, func() lookupResult {
		return lookupBothFamilies(current.ctx, network.ExchangeDNS, name)
	})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrResolveFailed, err)
	}
	return addresses, nil
}

// LookupHost is ResolveHost for a hostname and another resolver, without a cache.
func LookupHost(ctx context.Context, exchange exchangeFunc, host string) ([]netip.Addr, error) {
	if address, err := netip.ParseAddr(host); err == nil {
		return []netip.Addr{address.Unmap()}, nil
	}
	result := lookupBothFamilies(ctx, exchange, dns.CanonicalName(host))
	if result.err != nil {
		return nil, fmt.Errorf("%w: %w", ErrResolveFailed, result.err)
	}
	return result.addresses, nil
}

func lookupBothFamilies(ctx context.Context, exchange exchangeFunc, name string) lookupResult {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	results := make(chan lookupResult, 2)
	for _, recordType := range []uint16{dns.TypeA, dns.TypeAAAA} {
		go func() { results <- lookupFamily(ctx, exchange, name, recordType) }()
	}
	first := <-results
	if first.err != nil {
		second := <-results
		if errors.Is(second.err, ErrHostNotFound) {
			return first
		}
		return second
	}
	// An AAAA answer alone is useless on a network without IPv6, so it waits.
	var timeout <-chan time.Time
	if first.addresses[0].Is4() {
		timeout = time.After(resolutionDelay)
	}
	select {
	case second := <-results:
		return mergeFamilies(first, second)
	case <-timeout:
		return first
	}
}

func mergeFamilies(first, second lookupResult) lookupResult {
	if second.err != nil {
		return first
	}
	if first.addresses[0].Is6() {
		first, second = second, first
	}
	merged := lookupResult{ttl: min(first.ttl, second.ttl)}
	for index := range max(len(first.addresses), len(second.addresses)) {
		for _, family := range [][]netip.Addr{first.addresses, second.addresses} {
			if index < len(family) {
				merged.addresses = append(merged.addresses, family[index])
			}
		}
	}
	return merged
}

func lookupFamily(ctx context.Context, exchange exchangeFunc, name string, recordType uint16) (result lookupResult) {
	defer panics.Recover(&result.err)
	query, err := new(dns.Msg).SetQuestion(name, recordType).Pack()
	if err != nil {
		return lookupResult{err: ErrHostNotFound}
	}
	packedResponse, err := exchange(ctx, query)
	if err != nil {
		return lookupResult{err: err}
	}
	var response dns.Msg
	if err := response.Unpack(packedResponse); err != nil {
		return lookupResult{err: err}
	}
	if response.Rcode != dns.RcodeSuccess && response.Rcode != dns.RcodeNameError {
		return lookupResult{err: fmt.Errorf("resolver answered with rcode %d", response.Rcode)}
	}
	return collectAddresses(response.Answer)
}

func collectAddresses(records []dns.RR) lookupResult {
	result := lookupResult{ttl: maxHostTTL}
	for _, record := range records {
		result.ttl = min(result.ttl, time.Duration(record.Header().Ttl)*time.Second)
		var address netip.Addr
		switch record := record.(type) {
		case *dns.A:
			address, _ = netip.AddrFromSlice(record.A)
		case *dns.AAAA:
			address, _ = netip.AddrFromSlice(record.AAAA)
		}
		// A filtering resolver answers with the unspecified address.
		if address.IsValid() && !address.Unmap().IsUnspecified() {
			result.addresses = append(result.addresses, address.Unmap())
		}
	}
	if len(result.addresses) == 0 {
		result.err = ErrHostNotFound
	}
	return result
}
