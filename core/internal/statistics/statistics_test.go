package statistics

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetMedian(t *testing.T) {
	for name, testCase := range map[string]struct {
		samples  []float64
		expected *float64
	}{
		"no samples":             {nil, nil},
		"odd count":              {[]float64{30, 10, 20}, new(20.0)},
		"even count":             {[]float64{40, 10, 20, 30}, new(25.0)},
		"two failures of five":   {[]float64{10, 12, 14, Lost, Lost}, new(14.0)},
		"three failures of five": {[]float64{10, 12, Lost, Lost, Lost}, nil},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, testCase.expected, GetMedian(testCase.samples)) })
	}
}

func TestSummarizeSkipsLostSamplesInJitter(t *testing.T) {
	assert.Equal(t, Summary{
		SentCount: 4, ReceivedCount: 3, LossPct: 25,
		MinMs: new(10.0), AverageMs: new(30.0), MedianMs: new(20.0), MaxMs: new(60.0), JitterMs: new(45.0),
	}, Summarize([]float64{10, 60, Lost, 20}))
}

func TestSummarizeHasNoJitterForOneReply(t *testing.T) {
	assert.Nil(t, Summarize([]float64{10, Lost}).JitterMs)
}

func TestSummarizeHasNoTimesWithoutReplies(t *testing.T) {
	assert.Equal(t, Summary{SentCount: 2, LossPct: 100}, Summarize([]float64{Lost, Lost}))
}
