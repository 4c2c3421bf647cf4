package wireguard

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var slowLink = linkConditions{rateMbps: 5, rtt: 80 * time.Millisecond, queueDelay: 300 * time.Millisecond}

func TestUploadUsesMostOfTheLink(t *testing.T) {
	for name, conditions := range map[string]linkConditions{
		"large bandwidth-delay product": {rateMbps: 30, rtt: 120 * time.Millisecond, queueDelay: 200 * time.Millisecond},
		"long queue":                    {rateMbps: 2, rtt: 100 * time.Millisecond, queueDelay: time.Second},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Greater(t, newSimulation(t, conditions).measureUpload(10*time.Second), 0.8)
		})
	}
}

func TestUploadBelowTheLinkRateDoesNotOverflowAShortQueue(t *testing.T) {
	simulation := newSimulation(t, linkConditions{rateMbps: 100, rtt: 300 * time.Millisecond, queueDelay: 20 * time.Millisecond})

	simulation.measureUpload(5 * time.Second)

	assert.Zero(t, simulation.uplink.source.stack.Stats().TCP.Retransmits.Value())
}

func TestUploadOnALossyLinkReachesTheRateOfStandardTCP(t *testing.T) {
	// The TCP response function gives 1.2 Mbit/s for 1% loss at this round-trip time.
	const expectedMbps = 1.2
	conditions := linkConditions{rateMbps: 10, rtt: 100 * time.Millisecond, queueDelay: 50 * time.Millisecond, lossInterval: 100}
	simulation := newSimulation(t, conditions)
	simulation.measureUpload(10 * time.Second)

	rateMbps := conditions.rateMbps * simulation.measureUpload(10*time.Second)

	assert.Greater(t, rateMbps, expectedMbps)
}

func TestUploadRegainsItsRateAfterAnOutage(t *testing.T) {
	simulation := newSimulation(t, slowLink)
	simulation.measureUpload(2 * time.Second)

	simulation.dropUpload(3 * time.Second)
	simulation.measureUpload(3 * time.Second)

	assert.Greater(t, simulation.measureUpload(time.Second), 0.8)
}

func TestCongestionWindowDoesNotGrowWhileIdleAfterALoss(t *testing.T) {
	simulation := newSimulation(t, slowLink)
	simulation.measureUpload(2 * time.Second)
	simulation.dropUpload(10 * time.Millisecond)
	activeWindowSize := getTCPInfo(simulation.sender).SndCwnd

	simulation.advanceTime(20*time.Second, func() {})
	simulation.measureUpload(time.Second)

	assert.LessOrEqual(t, getTCPInfo(simulation.sender).SndCwnd, 2*activeWindowSize)
}

func TestLossOnALongPathCausesNoTimeout(t *testing.T) {
	simulation := newSimulation(t, linkConditions{rateMbps: 8, rtt: 300 * time.Millisecond, queueDelay: time.Second})
	simulation.measureUpload(3 * time.Second)

	for range 4 {
		simulation.dropUpload(10 * time.Millisecond)
		simulation.measureUpload(3 * time.Second)
	}

	assert.Zero(t, simulation.uplink.source.stack.Stats().TCP.Timeouts.Value())
}
