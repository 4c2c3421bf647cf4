package session

import (
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
)

const sampleInterval = time.Second

// sampler measures the rates of one activeSession while the app displays them.
type sampler struct {
	isEnabled bool
	// source is nil while no timer runs.
	source     *activeSession
	timer      clockwork.Timer
	sampleTime time.Time
	sample     contract.Statistics
}

// SetStatisticsEnabled turns the statistics event of each second on or off.
func (c *Controller) SetStatisticsEnabled(isEnabled bool) {
	c.synchronize(func() { c.sampler.isEnabled = isEnabled })
}

func (c *Controller) getStatistics() contract.Statistics {
	var statistics contract.Statistics
	if c.active == nil {
		return statistics
	}
	if c.sampler.source == c.active {
		statistics.RateIn, statistics.RateOut = c.sampler.sample.RateIn, c.sampler.sample.RateOut
	}
	statistics.BytesIn, statistics.BytesOut = c.active.relay.GetByteCounts()
	if c.active.connectTimeMs != nil {
		statistics.ElapsedMs = max(0, c.getElapsedRealtimeMs()-*c.active.connectTimeMs)
	}
	return statistics
}

func (c *Controller) getElapsedRealtimeMs() int64 {
	// The error result exists only because gomobile needs one to catch exceptions.
	elapsedMs, _ := c.platform.GetElapsedRealtimeMs()
	return elapsedMs
}

func (c *Controller) updateSampler() {
	source := c.active
	if !c.sampler.isEnabled {
		source = nil
	}
	if source == c.sampler.source {
		return
	}
	if c.sampler.timer != nil {
		c.sampler.timer.Stop()
	}
	c.sampler = sampler{isEnabled: c.sampler.isEnabled, source: source}
	if source != nil {
		c.scheduleSample(c.getStatistics())
	}
}

func (c *Controller) scheduleSample(previous contract.Statistics) {
	var timer clockwork.Timer
	timer = c.clock.AfterFunc(sampleInterval, func() {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		if c.sampler.timer == timer {
			c.emitSample()
		}
	})
	c.sampler.timer, c.sampler.sample, c.sampler.sampleTime = timer, previous, c.clock.Now()
}

func (c *Controller) emitSample() {
	statistics := c.getStatistics()
	seconds := c.clock.Since(c.sampler.sampleTime).Seconds()
	statistics.RateIn = int64(float64(statistics.BytesIn-c.sampler.sample.BytesIn) / seconds)
	statistics.RateOut = int64(float64(statistics.BytesOut-c.sampler.sample.BytesOut) / seconds)
	c.EmitEvent(contract.Event{Type: contract.EventStatistics, Statistics: &statistics})
	c.scheduleSample(statistics)
}
