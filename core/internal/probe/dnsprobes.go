package probe

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strconv"

	wire "github.com/miekg/dns"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/statistics"
)

var (
	lookupTypes   = []string{"A", "AAAA", "CNAME", "MX", "TXT", "NS"}
	dnsCheckNames = []string{"example.com", "example.net", "example.org"}
)

type dnsLookupRequest struct {
	Name       string `json:"name"`
	RecordType string `json:"recordType"`
	Route      string `json:"route"`
}

type dnsLookupResult struct {
	Rcode   string      `json:"rcode"`
	Records []dnsRecord `json:"records"`
}

func runDNSLookup(ctx context.Context, run *run, request dnsLookupRequest) (dnsLookupResult, error) {
	if _, isName := wire.IsDomainName(request.Name); !isName || !slices.Contains(lookupTypes, request.RecordType) {
		return dnsLookupResult{}, errInvalidRequest
	}
	route, err := run.openDeviceRoute(ctx, request.Route)
	if err != nil {
		return dnsLookupResult{}, err
	}
	response, err := dns.Lookup(ctx, route.exchangeDNS, request.Name, wire.StringToType[request.RecordType])
	if errors.Is(err, dns.ErrInvalidResponse) {
		return dnsLookupResult{}, errBadResponse
	}
	if err != nil {
		// The system resolver does not say why no answer came.
		return dnsLookupResult{}, errTimeout
	}
	rcode := cmp.Or(wire.RcodeToString[response.Rcode], strconv.Itoa(response.Rcode))
	return dnsLookupResult{rcode, normalizeRecords(response.Answer)}, nil
}

type dnsCheckRequest struct {
	Route string `json:"route"`
}

type dnsCheckResult struct {
	DNSMs *float64 `json:"dnsMs"`
}

func runDNSCheck(ctx context.Context, run *run, request dnsCheckRequest) (dnsCheckResult, error) {
	route, err := run.openDeviceRoute(ctx, request.Route)
	if err != nil {
		return dnsCheckResult{}, err
	}
	// In sequence, only the first lookup can include a reconnection to the tunnel DNS.
	var samples []float64
	for _, name := range dnsCheckNames {
		samples = append(samples, dns.MeasureLookup(ctx, route.exchangeDNS, name))
		if statistics.CountLost(samples) > len(dnsCheckNames)/2 {
			break
		}
	}
	return dnsCheckResult{statistics.GetMedian(samples)}, nil
}

type dnsBenchmarkRequest struct {
	Resolvers              []contract.Resolver `json:"resolvers"`
	IncludesSystemResolver bool                `json:"includesSystemResolver"`
}

type dnsBenchmarkResult struct {
	Ranking []dns.Timing `json:"ranking"`
}

func runDNSBenchmark(ctx context.Context, run *run, request dnsBenchmarkRequest) (dnsBenchmarkResult, error) {
	onTiming := func(timing dns.Timing) { run.emitSample(ctx, timing) }
	return dnsBenchmarkResult{dns.RankResolvers(ctx, run.network, request.Resolvers, request.IncludesSystemResolver, onTiming)}, nil
}
