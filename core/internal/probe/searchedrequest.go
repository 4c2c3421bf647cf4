package probe

import (
	"cmp"
	"context"
	"net"
	"net/http"
	"net/url"
	"strconv"

	"golang.org/x/net/idna"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/strategy"
)

var defaultPorts = map[string]int{"http": 80, "https": 443}

// searchOptions mirrors SearchOptions in src/types/probes.ts.
type searchOptions struct {
	Resolvers []contract.Resolver      `json:"resolvers"`
	Strategy  contract.StrategySetting `json:"strategy"`
}

// searchTransport reaches the host of a request as the tunnel reaches a server.
// Its connections close with the context of their request.
type searchTransport struct {
	searcher *strategy.Searcher
	options  searchOptions
}

func (transport searchTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	result := strategy.Connect(
		request.Context(),
		transport.searcher.NewSearch(strategy.Request{Server: describeWebServer(request.URL), Setting: transport.options.Strategy, Resolvers: transport.options.Resolvers}),
		func(ctx context.Context, candidate strategy.Candidate) (*http.Response, *contract.Failure) {
			connector := serverconn.NewConnector(candidate.Dialer.GetNetwork())
			connector.ServerDialer = candidate.Dialer
			context.AfterFunc(request.Context(), func() { connector.Close() })
			response, err := sendThroughCandidate(ctx, connector, candidate.Server, request)
			if err != nil {
				defer connector.Close()
				return nil, connector.ClassifyFailure(err)
			}
			return response, nil
		},
		func(response *http.Response) { response.Body.Close() },
	)
	switch {
	case result.Failure == nil:
		return result.Connection, nil
	case result.Failure.Code == contract.FailureTimeout:
		return nil, errTimeout
	default:
		return nil, errUnreachable
	}
}

// describeWebServer puts each host into a group of its own.
func describeWebServer(address *url.URL) contract.Server {
	port, _ := strconv.Atoi(address.Port())
	// An invalid name fails in its lookup.
	host, _ := idna.ToASCII(address.Hostname())
	server := contract.Server{Host: host, Port: cmp.Or(port, defaultPorts[address.Scheme]), SubscriptionID: host}
	if address.Scheme == "https" {
		server.Security = "tls"
	}
	return server
}

func sendThroughCandidate(ctx context.Context, connector *serverconn.Connector, server contract.Server, request *http.Request) (*http.Response, error) {
	endpoint, err := security.NewEndpoint(server, connector, security.HTTP1Protocols)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, 2*probeTimeout)
	defer cancel()
	conn, err := endpoint.Dial(ctx)
	if err != nil {
		return nil, err
	}
	getConn := func(context.Context, string, string) (net.Conn, error) { return conn, nil }
	return (&http.Transport{DialContext: getConn, DialTLSContext: getConn, DisableKeepAlives: true}).RoundTrip(request)
}
