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
