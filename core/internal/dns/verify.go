package dns

import (
	"context"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/statistics"
)

const verifyAttemptDelay = 700 * time.Millisecond

// Flow is a connection on which a resolver has answered.
type Flow struct {
	conn connection
	// endpointIndex refers to the result of listEndpoints.
	endpointIndex int
}

// Verify returns nil once any of resolvers has answered a query on a new flow
// of dialer. ctx must carry the timeout. The error is that of the first failed
// attempt, unwrapped, or that of ctx when none failed.
func Verify(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver) error {
	flow, err := OpenFlow(ctx, dialer, resolvers, verifyAttemptDelay)
	if err == nil {
		flow.Close()
	}
	return err
}

// OpenFlow is Verify that keeps the flow. It tries the next resolver when an
// attempt fails or has been pending for attemptDelay.
func OpenFlow(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver, attemptDelay time.Duration) (*Flow, error) {
	endpoints := listEndpoints(dialer, resolvers)
	return race[*Flow]{
		attemptCount: len(endpoints),
		delay:        attemptDelay,
		discard:      (*Flow).Close,
		runAttempt: func(ctx context.Context, index int) (*Flow, error) {
			conn, err := openEndpoint(ctx, endpoints[index])
			if err != nil {
				return nil, err
			}
			return &Flow{conn, index}, nil
		},
	}.run(ctx)
}

func openEndpoint(ctx context.Context, dial dialFunc) (connection, error) {
	conn, err := dial(ctx)
	if err != nil {
		return nil, err
	}
	if err := sendTestQuery(ctx, conn.exchange); err != nil {
		conn.close()
		return nil, err
	}
	return conn, nil
}

// MeasureRoundTrip returns the milliseconds that one small query takes, or
// statistics.Lost with an error.
func (flow *Flow) MeasureRoundTrip(ctx context.Context) (float64, error) {
	ctx, cancel := context.WithTimeout(ctx, QueryTimeout)
	defer cancel()
	return statistics.MeasureSample(func() error { return sendTestQuery(ctx, flow.conn.exchange) })
}

// Close ends the flow.
func (flow *Flow) Close() {
	flow.conn.close()
}
