package dns

import (
	"cmp"
	"context"
	"errors"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
)

var errNoEndpoint = errors.New("resolvers must contain an IP address or a DoH URL")

// race runs staggered attempts until one succeeds.
type race[T any] struct {
	attemptCount int
	// delay separates two attempts, unless the earlier one fails sooner.
	delay      time.Duration
	runAttempt func(ctx context.Context, index int) (T, error)
	// discard, if set, releases the value of an attempt that succeeded too late.
	discard func(value T)
}

type attemptResult[T any] struct {
	value T
	err   error
}

// run returns the first success and cancels the other attempts. Without a
// success it returns the first error.
func (race race[T]) run(ctx context.Context) (T, error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	var zero T
	var firstErr error
	results := make(chan attemptResult[T])
	for startedCount, failedCount := 0, 0; failedCount < race.attemptCount; {
		var nextAttempt <-chan time.Time
		if startedCount < race.attemptCount {
			go race.deliverAttempt(ctx, startedCount, results)
			startedCount++
			nextAttempt = time.After(race.delay)
		}
		select {
		case result := <-results:
			if result.err == nil || contract.IsServerFailure(result.err) {
				return result.value, result.err
			}
			firstErr = cmp.Or(firstErr, result.err)
			failedCount++
		case <-nextAttempt:
		case <-ctx.Done():
		}
		if ctx.Err() != nil {
			return zero, cmp.Or(firstErr, ctx.Err())
		}
	}
	return zero, cmp.Or(firstErr, errNoEndpoint)
}

func (race race[T]) deliverAttempt(ctx context.Context, index int, results chan<- attemptResult[T]) {
	var value T
	err := panics.Catch(func() (err error) {
		value, err = race.runAttempt(ctx, index)
		return err
	})
	select {
	case results <- attemptResult[T]{value, err}:
	case <-ctx.Done():
		if err == nil && race.discard != nil {
			race.discard(value)
		}
	}
}
