package serverlatency

import (
	"context"
	"sync"
	"time"
)

// Rates are measurements started per second.
const (
	minRate        = 4
	maxRate        = 150
	increaseFactor = 1.3
	decreaseFactor = 0.5

	// initialBurstCount measurements start at once. The rate then begins at minRate,
	// so that the monitored flow learns its round trip while the queue is empty.
	initialBurstCount = 8

	// A round trip that grows by minQueueDelay shows a queue, and by maxQueueDelay congestion.
	minQueueDelay   = 25 * time.Millisecond
	maxQueueDelay   = 150 * time.Millisecond
	monitorInterval = 200 * time.Millisecond
	// unmonitoredInterval paces the increases while no server has answered.
	unmonitoredInterval = time.Second
)

// pacer spaces the starts of measurements. Handshakes load the link and silent
// servers do not, so a pending silent server delays no other.
// It keeps one working flow open, and slows down when that flow's round trip grows.
type pacer struct {
	onAnswer func()
	flows    chan probeFlow
	window   window
	// turn is held by the measurement that starts next, and guards the two fields below.
	turn          chan struct{}
	startCount    int
	lastStartTime time.Time

	mutex              sync.Mutex
	rate               float64
	lastCongestionTime time.Time
}

func newPacer(onAnswer func()) *pacer {
	return &pacer{onAnswer: onAnswer, flows: make(chan probeFlow), turn: make(chan struct{}, 1), rate: minRate}
}

// waitForTurn also returns when ctx ends.
func (pacer *pacer) waitForTurn(ctx context.Context) {
	pacer.turn <- struct{}{}
	defer func() { <-pacer.turn }()
	if pacer.startCount++; pacer.startCount > initialBurstCount {
		waitForDuration(ctx, pacer.getStartInterval()-time.Since(pacer.lastStartTime))
	}
	pacer.window.waitForCapacity(ctx)
	pacer.lastStartTime = time.Now()
}

// offerFlow returns true when the pacer takes ownership of probe.
func (pacer *pacer) offerFlow(probe probeFlow) bool {
	select {
	case pacer.flows <- probe:
		return true
	default:
		return false
	}
}

func (pacer *pacer) wasCongestedSince(startTime time.Time) bool {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	return pacer.lastCongestionTime.After(startTime)
}

// monitorLink adjusts the rate until ctx ends.
func (pacer *pacer) monitorLink(ctx context.Context) {
	for {
		select {
		case probe := <-pacer.flows:
			pacer.monitorFlow(ctx, probe)
			probe.close()
		case <-time.After(unmonitoredInterval):
			pacer.scaleRate(increaseFactor)
		case <-ctx.Done():
			return
		}
	}
}

// monitorFlow returns when the flow fails or ctx ends.
func (pacer *pacer) monitorFlow(ctx context.Context, probe probeFlow) {
	idleRoundTrip := time.Duration(probe.latencyMs * float64(time.Millisecond))
	maxRoundTrip := idleRoundTrip + maxQueueDelay
	for ctx.Err() == nil {
		startTime, queueTimer := time.Now(), time.AfterFunc(idleRoundTrip+minQueueDelay, pacer.window.recordQueue)
		err := pacer.waitForRoundTrip(ctx, probe, maxRoundTrip)
		queueTimer.Stop()
		if err != nil {
			return
		}
		pacer.onAnswer()
		if time.Since(startTime) < maxRoundTrip {
			pacer.scaleRate(increaseFactor)
		}
		waitForDuration(ctx, monitorInterval-time.Since(startTime))
	}
}

// waitForRoundTrip lowers the rate once per maxRoundTrip while the answer is overdue.
func (pacer *pacer) waitForRoundTrip(ctx context.Context, probe probeFlow, maxRoundTrip time.Duration) error {
	results := make(chan error, 1)
	go func() {
		_, err := probe.flow.MeasureRoundTrip(ctx)
		results <- err
	}()
	for overdueTicks := time.Tick(maxRoundTrip); ; {
		select {
		case err := <-results:
			return err
		case <-overdueTicks:
			pacer.scaleRate(decreaseFactor)
		}
	}
}

func (pacer *pacer) scaleRate(factor float64) {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	pacer.rate = min(max(pacer.rate*factor, minRate), maxRate)
	if factor < 1 {
		pacer.lastCongestionTime = time.Now()
	}
}

func (pacer *pacer) getStartInterval() time.Duration {
	pacer.mutex.Lock()
	defer pacer.mutex.Unlock()
	return time.Duration(float64(time.Second) / pacer.rate)
}

// waitForDuration returns early when ctx ends.
func waitForDuration(ctx context.Context, duration time.Duration) {
	select {
	case <-time.After(duration):
	case <-ctx.Done():
	}
}
