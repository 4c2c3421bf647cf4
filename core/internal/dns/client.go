package dns

import (
	"context"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

const (
	// maxEndpointsPerQuery bounds the connections that one query opens to a failing server.
	maxEndpointsPerQuery = 4
	// assumedRoundTripTime gives a path without a measurement time for its handshakes.
	assumedRoundTripTime = 300 * time.Millisecond
)

// Client queries the tunnel DNS through one server, and nowhere else. It is safe
// for concurrent use.
type Client struct {
	// Exchange uses the path that answered last, within the user's order of servers.
	Exchange ExchangeFunc
	// Paths is in the order in which to test them.
	Paths []*Path

	proxy     outbound.Outbound
	resolvers []contract.Resolver
}

// Path is one endpoint of a Client, with its persistent connection.
type Path struct {
	endpoint endpoint
	client   *persistentClient
	group    *failover
	// index is the position in group.
	index int
}

// NewClient performs no I/O. Its connections close when lifetime ends. It also
// resolves the hostnames that proxy dials, if that is an outbound.IPTunnel.
func NewClient(lifetime context.Context, proxy outbound.Outbound, resolvers []contract.Resolver) *Client {
	client := newClient(lifetime, proxy, resolvers)
	if tunnel, isIPTunnel := proxy.(outbound.IPTunnel); isIPTunnel {
		tunnel.SetHostResolver(client.newHostResolver(lifetime))
	}
	return client
}

func newClient(lifetime context.Context, proxy outbound.Outbound, resolvers []contract.Resolver) *Client {
	client := &Client{proxy: proxy, resolvers: resolvers}
	_, isIPTunnel := proxy.(outbound.IPTunnel)
	var servers []ExchangeFunc
	for _, equivalentResolvers := range groupResolvers(resolvers) {
		group := &failover{maxAttemptCount: maxEndpointsPerQuery, lastDuration: assumedRoundTripTime}
		for index, endpoint := range listEndpoints(equivalentResolvers, isIPTunnel) {
			persistent := &persistentClient{lifetime: lifetime, dial: endpoint.newDialFunc(proxy)}
			group.members = append(group.members, rejectTruncation(persistent.exchange))
			client.Paths = append(client.Paths, &Path{endpoint, persistent, group, index})
		}
		servers = append(servers, group.exchange)
	}
	slices.SortStableFunc(client.Paths, func(left, right *Path) int { return left.index - right.index })
	client.Exchange = newOrderedExchange(servers)
	return client
}

// Clone returns a Client with the same order of Paths and its own connections.
func (client *Client) Clone(lifetime context.Context) *Client {
	return newClient(lifetime, client.proxy, client.resolvers)
}

// groupResolvers returns groups of interchangeable resolvers, in order of precedence.
func groupResolvers(resolvers []contract.Resolver) [][]contract.Resolver {
	if len(resolvers) != 1 || !isOrderedList(resolvers[0]) {
		return [][]contract.Resolver{resolvers}
	}
	var groups [][]contract.Resolver
	for _, address := range resolvers[0].Addresses {
		groups = append(groups, []contract.Resolver{{Addresses: []string{address}}})
	}
	return groups
}

// rejectTruncation makes a query whose response does not fit a datagram move to another path.
func rejectTruncation(exchange ExchangeFunc) ExchangeFunc {
	return func(ctx context.Context, query []byte) ([]byte, error) {
		response, err := exchange(ctx, query)
		if err == nil && response[flagsOffset]&truncatedFlag != 0 {
			return nil, ErrInvalidResponse
		}
		return response, err
	}
}

// Verify returns nil when the path resolves a public name, and the client then
// prefers it. ErrResolverRefused means a valid response without a result.
func (path *Path) Verify(ctx context.Context) error {
	startTime := time.Now()
	err := sendTestQuery(ctx, rejectErrorResponse(path.client.exchange))
	if err == nil {
		path.group.setPreference(path.index, time.Since(startTime))
	}
	return err
}

// MarkPreferred makes the next queries start with this path.
func (path *Path) MarkPreferred() {
	path.group.setPreference(path.index, assumedRoundTripTime)
}

// MeasureRoundTrip returns the milliseconds that one small query takes, or
// statistics.Lost with an error.
func (path *Path) MeasureRoundTrip(ctx context.Context) (float64, error) {
	return measureRoundTrip(ctx, path.client.exchange)
}
