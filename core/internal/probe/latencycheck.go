package probe

import (
	"context"
	"net/url"
	"slices"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/statistics"
)

const (
	latencySampleCount  = 20
	latencyEchoInterval = 100 * time.Millisecond
	// firstEchoTimeout ends a series without any reply, so that a healthy network
	// which filters ICMP is still diagnosed within 5 seconds.
	firstEchoTimeout = 2500 * time.Millisecond
	// maxTimeoutCount ends a series of sequential calls, each of which takes 5 seconds.
	maxTimeoutCount      = 2
	resolverAttemptDelay = 250 * time.Millisecond
)

type latencyCheckRequest struct {
	Route      string              `json:"route"`
	BackendURL string              `json:"backendUrl,omitempty"`
	Resolvers  []contract.Resolver `json:"resolvers"`
}

type latencyCheckResult struct {
	Method    string   `json:"method"`
	LatencyMs *float64 `json:"latencyMs"`
	LossPct   float64  `json:"lossPct"`
}

// runLatencyCheck uses the first method that gets an answer.
func runLatencyCheck(ctx context.Context, run *run, request latencyCheckRequest) (latencyCheckResult, error) {
	route, err := run.openDeviceRoute(ctx, request.Route)
	if err != nil {
		return latencyCheckResult{}, err
	}
	if backendURL := parseHTTPURL(request.BackendURL); backendURL != nil {
		if request.Route == routeDirect {
			if summary := run.measureEchoLatency(ctx, backendURL.Hostname()); summary.ReceivedCount > 0 {
				return latencyCheckResult{"icmp", summary.MedianMs, summary.LossPct}, nil
			}
		}
		if summary := measureHTTPLatency(ctx, route.dialer, request.BackendURL); summary.ReceivedCount > 0 {
			return latencyCheckResult{"http", summary.MedianMs, summary.LossPct}, nil
		}
	}
	if summary := measureDoHLatency(ctx, route.dialer, request.Resolvers); summary.ReceivedCount > 0 {
		return latencyCheckResult{"doh", summary.MedianMs, summary.LossPct}, nil
	}
	return latencyCheckResult{Method: "doh", LossPct: 100}, nil
}

func (run *run) measureEchoLatency(ctx context.Context, host string) statistics.Summary {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	timeout := time.AfterFunc(firstEchoTimeout, cancel)
	defer timeout.Stop()
	result, err := run.sendEchoSeries(ctx, pingRequest{Host: host, Count: latencySampleCount}, latencyEchoInterval, func(sample pingSample) {
		if sample.RTTMs != nil {
			timeout.Stop()
		}
	})
	if err != nil || ctx.Err() != nil {
		return statistics.Summary{}
	}
	return result.Summary
}

func measureHTTPLatency(ctx context.Context, dialer outbound.Dialer, backendURL string) statistics.Summary {
	client := backend.NewClient(dialer, backendURL)
	defer client.Close()
	if _, err := client.MeasurePing(ctx); err != nil {
		return statistics.Summary{}
	}
	return measureRoundTrips(latencySampleCount, func() (float64, error) { return client.MeasurePing(ctx) })
}

// measureDoHLatency ignores resolvers without DoH, since a captive portal
// answers plain queries too.
func measureDoHLatency(ctx context.Context, dialer outbound.Dialer, resolvers []contract.Resolver) statistics.Summary {
	resolvers = slices.DeleteFunc(resolvers, func(resolver contract.Resolver) bool { return resolver.DoHURL == "" })
	openCtx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	flow, err := dns.OpenFlow(openCtx, dialer, resolvers, resolverAttemptDelay)
	if err != nil {
		return statistics.Summary{}
	}
	defer flow.Close()
	return measureRoundTrips(latencySampleCount, func() (float64, error) { return flow.MeasureRoundTrip(ctx) })
}

// measureRoundTrips takes up to count samples in sequence. Only a timeout is
// loss. Any other error, such as a rate limit, ends the series.
func measureRoundTrips(count int, measureSample func() (float64, error)) statistics.Summary {
	var samples []float64
	for len(samples) < count && statistics.CountLost(samples) < maxTimeoutCount {
		sample, err := measureSample()
		if err != nil && !isTimeout(err) {
			break
		}
		samples = append(samples, sample)
	}
	return statistics.Summarize(samples)
}

// parseHTTPURL returns nil unless text is an absolute http or https URL.
func parseHTTPURL(text string) *url.URL {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil
	}
	return parsed
}
