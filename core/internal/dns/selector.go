package dns

import (
	"cmp"
	"context"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

const (
	minGainRatio = 0.2
	minGainMs    = 5
	// minBenchmarkInterval separates the benchmarks that failed lookups trigger.
	minBenchmarkInterval = 30 * time.Second
	// benchmarkGracePeriod is how long the others have after a resolver completes.
	benchmarkGracePeriod = time.Second
)

// selector holds the provider that Control uses: the only one, or the fastest.
type selector struct {
	lifetime       context.Context
	providers      []*provider
	transports     []transports
	onStatusChange func()

	chosen atomic.Pointer[provider]
	// hasChoice is closed once chosen is set.
	hasChoice    chan struct{}
	signalChoice func()

	mutex             sync.Mutex
	lastBenchmarkTime time.Time
}

func newSelector(lifetime context.Context, network *underlay.Network, resolvers []contract.Resolver, onStatusChange func()) *selector {
	result := &selector{lifetime: lifetime, onStatusChange: onStatusChange, hasChoice: make(chan struct{})}
	result.signalChoice = sync.OnceFunc(func() { close(result.hasChoice) })
	for _, resolver := range resolvers {
		transports := newTransports(lifetime, network, resolver)
		result.transports = append(result.transports, transports)
		result.providers = append(result.providers, newProvider(lifetime, resolver.ID, transports, onStatusChange))
	}
	if len(resolvers) == 1 {
		result.selectProvider(resolvers[0].ID)
	}
	return result
}

// selectProvider selects the provider with that id, if there is one.
func (selector *selector) selectProvider(id string) {
	if provider := selector.findProvider(id); provider != nil {
		selector.chosen.Store(provider)
		selector.signalChoice()
	}
}

func (selector *selector) findProvider(id string) *provider {
	for _, provider := range selector.providers {
		if provider.id == id {
			return provider
		}
	}
	return nil
}

// start connects in the background, ahead of the first query.
func (selector *selector) start() {
	if len(selector.providers) == 1 {
		go selector.providers[0].checkEncryption()
	}
	selector.scheduleBenchmark()
}

// exchange waits for the first choice, so that only a chosen provider sees a name.
func (selector *selector) exchange(ctx context.Context, query []byte) ([]byte, error) {
	select {
	case <-selector.hasChoice:
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	response, err := selector.chosen.Load().exchange(ctx, query)
	if err != nil {
		selector.scheduleBenchmark()
	}
	return response, err
}

func (selector *selector) scheduleBenchmark() {
	selector.mutex.Lock()
	defer selector.mutex.Unlock()
	if len(selector.providers) > 1 && time.Since(selector.lastBenchmarkTime) >= minBenchmarkInterval {
		selector.lastBenchmarkTime = time.Now()
		go selector.selectFastest()
	}
}

func (selector *selector) selectFastest() {
	timings := selector.measureProviders()
	currentID := ""
	if current := selector.chosen.Load(); current != nil {
		currentID = current.id
	}
	choice := chooseResolver(timings, currentID)
	if choice.MedianMs != nil {
		selector.findProvider(choice.ID).setEncrypted(choice.Transport == transportDoH)
	}
	selector.selectProvider(choice.ID)
	selector.onStatusChange()
}

// measureProviders does not wait for unresponsive providers: one that is still pending
// benchmarkGracePeriod after the first working one has completed counts as failed.
func (selector *selector) measureProviders() []Timing {
	ctx, cancel := context.WithCancel(selector.lifetime)
	defer cancel()
	timings := make([]Timing, len(selector.providers))
	var group sync.WaitGroup
	for index, provider := range selector.providers {
		group.Go(func() {
			timings[index] = measureResolver(ctx, provider.id, selector.transports[index])
			if timings[index].MedianMs != nil {
				time.AfterFunc(benchmarkGracePeriod, cancel)
			}
		})
	}
	group.Wait()
	return timings
}

// chooseResolver takes the lowest median among the timings with the fewest
// failures. It leaves a working currentID only for a gain of 20% and 5 ms.
func chooseResolver(timings []Timing, currentID string) Timing {
	best := slices.MinFunc(timings, func(left, right Timing) int {
		return cmp.Or(left.FailureCount-right.FailureCount, compareMedians(left, right))
	})
	currentIndex := slices.IndexFunc(timings, func(timing Timing) bool { return timing.ID == currentID })
	if currentIndex < 0 || timings[currentIndex].FailureCount > best.FailureCount {
		return best
	}
	current := timings[currentIndex]
	if current.MedianMs == nil {
		return current
	}
	if gainMs := *current.MedianMs - *best.MedianMs; gainMs >= max(minGainMs, *current.MedianMs*minGainRatio) {
		return best
	}
	return current
}
