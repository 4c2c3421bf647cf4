package dns

import (
	"context"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/statistics"
)

// Flow is a DoH connection on which a resolver has answered.
type Flow struct {
	conn connection
}

// OpenFlow tries the next of resolvers when an attempt fails or has been pending for attemptDelay.
func OpenFlow(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver, attemptDelay time.Duration) (*Flow, error) {
	return race[*Flow]{
		attemptCount: len(resolvers),
		delay:        attemptDelay,
		discard:      (*Flow).Close,
		runAttempt: func(ctx context.Context, index int) (*Flow, error) {
			conn, err := openTestedConnection(ctx, newDoHDialFunc(dialer, resolvers[index]))
			return &Flow{conn}, err
		},
	}.run(ctx)
}

// MeasureRoundTrip returns the milliseconds that one small query takes, or
// statistics.Lost with an error.
func (flow *Flow) MeasureRoundTrip(ctx context.Context) (float64, error) {
	return measureRoundTrip(ctx, flow.conn.exchange)
}

// Close ends the flow.
func (flow *Flow) Close() {
	flow.conn.close()
}

func openTestedConnection(ctx context.Context, dial dialFunc) (connection, error) {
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

func measureRoundTrip(ctx context.Context, exchange ExchangeFunc) (float64, error) {
	ctx, cancel := context.WithTimeout(ctx, QueryTimeout)
	defer cancel()
	return statistics.MeasureSample(func() error { return sendTestQuery(ctx, exchange) })
}
