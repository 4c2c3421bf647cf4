// Package statistics summarises latency samples. A sample is a round-trip time
// in milliseconds, or Lost.
package statistics

import (
	"math"
	"slices"
	"time"
)

// Lost is the sample of a probe that was not answered in time.
var Lost = math.Inf(1)

// Summary describes a series of samples. A value that was not measured is nil.
type Summary struct {
	SentCount     int      `json:"sentCount"`
	ReceivedCount int      `json:"receivedCount"`
	LossPct       float64  `json:"lossPct"`
	MinMs         *float64 `json:"minMs"`
	AverageMs     *float64 `json:"averageMs"`
	MedianMs      *float64 `json:"medianMs"`
	MaxMs         *float64 `json:"maxMs"`
	// JitterMs is the mean absolute difference of consecutive answered samples.
	JitterMs *float64 `json:"jitterMs"`
}

// ToMilliseconds converts duration with microsecond precision.
func ToMilliseconds(duration time.Duration) float64 {
	return float64(duration.Microseconds()) / 1000
}

// ToSample returns Lost for nil.
func ToSample(milliseconds *float64) float64 {
	if milliseconds == nil {
		return Lost
	}
	return *milliseconds
}

// CountLost returns the number of samples that are Lost.
func CountLost(samples []float64) int {
	return len(samples) - len(removeLost(samples))
}

// MeasureSample returns the duration of roundTrip, or Lost with its error.
func MeasureSample(roundTrip func() error) (float64, error) {
	startTime := time.Now()
	if err := roundTrip(); err != nil {
		return Lost, err
	}
	return ToMilliseconds(time.Since(startTime)), nil
}

// GetMedian counts Lost as infinity. It returns nil when samples is empty or
// the median is infinite.
func GetMedian(samples []float64) *float64 {
	if len(samples) == 0 {
		return nil
	}
	sorted := slices.Sorted(slices.Values(samples))
	median := (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
	if median == Lost {
		return nil
	}
	return &median
}

// Summarize describes samples, which are in sequence order. The times cover the
// answered samples only.
func Summarize(samples []float64) Summary {
	answered := removeLost(samples)
	summary := Summary{SentCount: len(samples), ReceivedCount: len(answered)}
	if len(samples) > 0 {
		summary.LossPct = 100 * float64(len(samples)-len(answered)) / float64(len(samples))
	}
	if len(answered) == 0 {
		return summary
	}
	differences := make([]float64, len(answered)-1)
	for index := range differences {
		differences[index] = math.Abs(answered[index+1] - answered[index])
	}
	summary.MinMs = new(slices.Min(answered))
	summary.AverageMs = getMean(answered)
	summary.MedianMs = GetMedian(answered)
	summary.MaxMs = new(slices.Max(answered))
	summary.JitterMs = getMean(differences)
	return summary
}

func removeLost(samples []float64) []float64 {
	return slices.DeleteFunc(slices.Clone(samples), func(sample float64) bool { return sample == Lost })
}

func getMean(values []float64) *float64 {
	if len(values) == 0 {
		return nil
	}
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return new(sum / float64(len(values)))
}
