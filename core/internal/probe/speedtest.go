package probe

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/probe/backend"
	"homeport/core/internal/probe/speed"
	"homeport/core/internal/statistics"
	"homeport/core/internal/strategy"
)

const (
	idlePingCount      = 10
	loadedPingInterval = 400 * time.Millisecond
)

type speedTestRequest struct {
	BackendURL       string                   `json:"backendUrl"`
	Route            string                   `json:"route"`
	MaxDownloadBytes int64                    `json:"maxDownloadBytes,omitempty"`
	MaxUploadBytes   int64                    `json:"maxUploadBytes,omitempty"`
	Server           *contract.Server         `json:"server,omitempty"`
	Strategy         contract.StrategySetting `json:"strategy,omitzero"`
}

type speedSample struct {
	Phase     string  `json:"phase"`
	ElapsedMs int64   `json:"elapsedMs"`
	Value     float64 `json:"value"`
	UsedBytes int64   `json:"usedBytes"`
}

type transferResult struct {
	Mbps            *float64  `json:"mbps"`
	LoadedLatencyMs *float64  `json:"loadedLatencyMs"`
	IsApproximate   bool      `json:"isApproximate"`
	Error           errorCode `json:"error,omitempty"`
}

type speedTestResult struct {
	PingMs    *float64        `json:"pingMs"`
	JitterMs  *float64        `json:"jitterMs"`
	Download  transferResult  `json:"download"`
	Upload    *transferResult `json:"upload"`
	UsedBytes int64           `json:"usedBytes"`
}

type speedTest struct {
	run           *run
	request       speedTestRequest
	dialer        outbound.Dialer
	usedBytes     atomic.Int64
	roundTripTime time.Duration
}

func runSpeedTest(ctx context.Context, run *run, request speedTestRequest) (speedTestResult, error) {
	if parseHTTPURL(request.BackendURL) == nil || request.MaxDownloadBytes < 0 || request.MaxUploadBytes < 0 {
		return speedTestResult{}, errInvalidRequest
	}
	if request.Server != nil {
		return measureServerSpeed(ctx, run, request)
	}
	route, err := run.openDeviceRoute(ctx, request.Route)
	if err != nil {
		return speedTestResult{}, err
	}
	test := &speedTest{run: run, request: request, dialer: route.dialer}
	pingClient := test.newClient()
	defer pingClient.Close()
	idle, err := test.measureIdleLatency(ctx, pingClient)
	if err != nil {
		return speedTestResult{}, err
	}
	if idle.MedianMs != nil {
		test.roundTripTime = time.Duration(*idle.MedianMs) * time.Millisecond
	}
	download := test.addLoadedLatency(ctx, pingClient, test.measureDownload)
	upload := test.addLoadedLatency(ctx, pingClient, test.measureUpload)
	return speedTestResult{idle.MedianMs, idle.JitterMs, download, &upload, test.usedBytes.Load()}, nil
}

func measureServerSpeed(ctx context.Context, run *run, request speedTestRequest) (speedTestResult, error) {
	// The latency pass has already found the way to this server.
	search := run.searcher.NewSearch(strategy.Request{Server: *request.Server, Setting: request.Strategy})
	proxy, err := run.openServer(search.GetFirstCandidate())
	if err != nil {
		return speedTestResult{}, err
	}
	context.AfterFunc(ctx, func() { proxy.Close() })
	connectCtx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	if err := proxy.Connect(connectCtx); err != nil {
		return speedTestResult{}, err
	}
	test := &speedTest{run: run, request: request, dialer: proxy}
	download := test.measureDownload(ctx)
	return speedTestResult{Download: download, UsedBytes: test.usedBytes.Load()}, nil
}

func (test *speedTest) newClient() *backend.Client {
	return backend.NewClient(test.dialer, test.request.BackendURL)
}

func (test *speedTest) emitSample(ctx context.Context, phase string, elapsed time.Duration, value float64) {
	test.run.emitSample(ctx, speedSample{phase, elapsed.Milliseconds(), value, test.usedBytes.Load()})
}

func (test *speedTest) measureIdleLatency(ctx context.Context, client *backend.Client) (statistics.Summary, error) {
	startTime := time.Now()
	if _, err := client.MeasurePing(ctx); err != nil {
		return statistics.Summary{}, err
	}
	return measureRoundTrips(idlePingCount, func() (float64, error) {
		sample, err := client.MeasurePing(ctx)
		if err == nil {
			test.emitSample(ctx, "ping", time.Since(startTime), sample)
		}
		return sample, err
	}), nil
}

func (test *speedTest) measureDownload(ctx context.Context) transferResult {
	return newTransferResult(speed.MeasureDownload(ctx, test.newOptions(ctx, "download", test.request.MaxDownloadBytes)))
}

func (test *speedTest) measureUpload(ctx context.Context) transferResult {
	return newTransferResult(speed.MeasureUpload(ctx, test.newOptions(ctx, "upload", test.request.MaxUploadBytes)))
}

func (test *speedTest) newOptions(ctx context.Context, phase string, maxBytes int64) speed.Options {
	return speed.Options{
		NewClient:     test.newClient,
		MaxBytes:      maxBytes,
		RoundTripTime: test.roundTripTime,
		UsedBytes:     &test.usedBytes,
		OnSample:      func(elapsed time.Duration, mbps float64) { test.emitSample(ctx, phase, elapsed, mbps) },
	}
}

func newTransferResult(rate speed.Rate, err error) transferResult {
	if err != nil {
		return transferResult{Error: classifyError(err)}
	}
	return transferResult{Mbps: &rate.Mbps, IsApproximate: rate.IsApproximate}
}

// addLoadedLatency pings on client for as long as measureTransfer runs.
func (test *speedTest) addLoadedLatency(ctx context.Context, client *backend.Client, measureTransfer func(context.Context) transferResult) transferResult {
	transferCtx, stopPinging := context.WithCancel(ctx)
	defer stopPinging()
	var samples []float64
	var pinger sync.WaitGroup
	test.run.startTask(&pinger, func() {
		// The last ping is awaited, so that its connection stays established and
		// the link's queue has drained before the next direction.
		for ticks := time.Tick(loadedPingInterval); waitForTick(transferCtx, ticks); {
			if sample, err := client.MeasurePing(ctx); err == nil {
				samples = append(samples, sample)
			}
		}
	})
	result := measureTransfer(transferCtx)
	stopPinging()
	pinger.Wait()
	if result.Error == "" {
		result.LoadedLatencyMs = statistics.GetMedian(samples)
	}
	return result
}
