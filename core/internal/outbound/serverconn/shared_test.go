package serverconn

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

type closedConnection struct{}

func (closedConnection) IsClosed() bool { return true }

func TestSilentServerAfterAnEarlierLoginIsATimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connector, isSilent := NewConnector(underlay.New(&testplatform.Platform{})), false
		defer connector.Close()
		shared := NewShared(connector, func(ctx context.Context) (closedConnection, error) {
			if isSilent {
				<-ctx.Done()
			}
			connector.RecordStep(StepTraffic)
			return closedConnection{}, ctx.Err()
		})
		_, err := shared.GetConnection(t.Context())
		require.NoError(t, err)
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		isSilent = true
		_, err = shared.GetConnection(ctx)

		require.Equal(t, contract.FailureTimeout, GetFailureCode(err))
	})
}

// openConnection is the index of the attempt that opened it.
type openConnection int

func (openConnection) IsClosed() bool { return false }

func TestRetiringAConnectionAgainKeepsItsReplacement(t *testing.T) {
	connector, attemptCount := NewConnector(underlay.New(&testplatform.Platform{})), 0
	defer connector.Close()
	shared := NewShared(connector, func(context.Context) (openConnection, error) {
		attemptCount++
		return openConnection(attemptCount), nil
	})
	first, err := shared.GetConnection(t.Context())
	require.NoError(t, err)

	for range 2 {
		shared.RetireConnection(first)
		_, err = shared.GetConnection(t.Context())
		require.NoError(t, err)
	}

	require.Equal(t, 2, attemptCount)
}
