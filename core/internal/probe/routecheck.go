package probe

import (
	"cmp"
	"context"
	"crypto/tls"
	"net"
	"net/http"
	"net/netip"
	"net/url"

	wire "github.com/miekg/dns"

	"homeport/core/internal/dns"
	"homeport/core/internal/hostname"
	"homeport/core/internal/outbound"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/routing"
)

type routeCheckRequest struct {
	URL string `json:"url"`
}

type routeCheckResult struct {
	Route      routing.Route `json:"route"`
	Source     string        `json:"source"`
	ListID     string        `json:"listId"`
	Target     string        `json:"target"`
	Address    string        `json:"address,omitempty"`
	HTTPStatus int           `json:"httpStatus,omitempty"`
	Error      errorCode     `json:"error,omitempty"`
}

// probeRoutes has no entry for routing.RouteBlock.
var probeRoutes = map[routing.Route]string{routing.RouteDirect: routeDirect, routing.RouteServer: routeTunnel}

// runRouteCheck resolves and loads a site as an app's flow would. A failure is part
// of the result, which then holds the last decision that was made.
func runRouteCheck(ctx context.Context, run *run, request routeCheckRequest) (routeCheckResult, error) {
	var result routeCheckResult
	site := parseHTTPURL(request.URL)
	if site == nil {
		return result, errInvalidRequest
	}
	if err := result.checkSite(ctx, run, site); err != nil {
		result.Error = classifyError(err)
	}
	return result, nil
}

func (result *routeCheckResult) checkSite(ctx context.Context, run *run, site *url.URL) error {
	port, err := net.LookupPort("tcp", cmp.Or(site.Port(), site.Scheme))
	if err != nil {
		return errInvalidRequest
	}
	routes := run.GetRoutes()
	var name string
	address, err := netip.ParseAddr(site.Hostname())
	if err != nil {
		name = hostname.Normalize(site.Hostname())
		if result.setDecision(routes.DecideLookup(name)); result.Route == routing.RouteBlock {
			return nil
		}
		if address, err = run.resolveSite(ctx, probeRoutes[result.Route], name); err != nil {
			return err
		}
	}
	destination := netip.AddrPortFrom(address, uint16(port))
	result.Address = address.String()
	if result.setDecision(routes.DecideFlow(name, destination)); result.Route != routing.RouteBlock {
		result.HTTPStatus, err = run.loadSite(ctx, probeRoutes[result.Route], site, destination)
	}
	return err
}

func (result *routeCheckResult) setDecision(decision routing.Decision) {
	result.Route, result.Source = decision.Route, decision.Source.String()
	result.ListID, result.Target = decision.ListID, decision.Target
}

// resolveSite prefers IPv4, as apps do behind the TUN.
func (run *run) resolveSite(ctx context.Context, routeName, name string) (netip.Addr, error) {
	route, err := run.openRoute(ctx, routeName)
	if err != nil {
		return netip.Addr{}, err
	}
	for _, recordType := range []uint16{wire.TypeA, wire.TypeAAAA} {
		response, err := dns.Lookup(ctx, route.exchangeDNS, name, recordType)
		if err != nil || (response.Rcode != wire.RcodeSuccess && response.Rcode != wire.RcodeNameError) {
			return netip.Addr{}, errDNSFailure
		}
		for _, record := range response.Answer {
			// A filtering resolver answers with the unspecified or the loopback address.
			if addresses := hostname.GetRecordAddresses(record); len(addresses) > 0 && addresses[0].IsGlobalUnicast() {
				return addresses[0], nil
			}
		}
	}
	return netip.Addr{}, errNameNotFound
}

// loadSite returns the status of one GET. It follows no redirect.
func (run *run) loadSite(ctx context.Context, routeName string, site *url.URL, destination netip.AddrPort) (int, error) {
	route, err := run.openRoute(ctx, routeName)
	if err != nil {
		return 0, err
	}
	ctx, cancel := context.WithTimeout(ctx, 2*probeTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, site.String(), nil)
	if err != nil {
		return 0, errInvalidRequest
	}
	// Many sites refuse Go's default value.
	request.Header.Set("User-Agent", "Mozilla/5.0 (Linux; Android)")
	roots, err := run.loadRootCertificates()
	if err != nil {
		return 0, err
	}
	transport := backend.NewTransport(fixedDestinationDialer{route.dialer, destination})
	transport.TLSClientConfig = &tls.Config{RootCAs: roots}
	defer transport.CloseIdleConnections()
	response, err := transport.RoundTrip(request)
	if err != nil {
		return 0, err
	}
	response.Body.Close()
	return response.StatusCode, nil
}

// fixedDestinationDialer connects to destination in place of the URL's host.
type fixedDestinationDialer struct {
	dialer      outbound.Dialer
	destination netip.AddrPort
}

func (fixed fixedDestinationDialer) DialTCP(ctx context.Context, _ string) (outbound.Stream, error) {
	return fixed.dialer.DialTCP(ctx, fixed.destination.String())
}
