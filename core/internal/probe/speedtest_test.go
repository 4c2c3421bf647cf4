package probe

import (
	"crypto/rand"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

const transferCapBytes = 1_000_000

// startBackend serves the speed endpoints, except those that overrides replaces by path.
func startBackend(t *testing.T, overrides map[string]http.HandlerFunc) string {
	return startHTTPServer(t, func(writer http.ResponseWriter, request *http.Request) {
		switch path := request.URL.Path; {
		case overrides[path] != nil:
			overrides[path](writer, request)
		case path == "/speed/down":
			byteCount, _ := strconv.ParseInt(request.FormValue("bytes"), 10, 64)
			_, _ = io.CopyN(writer, rand.Reader, byteCount)
		case path == "/speed/up":
			confirmUpload(writer, request)
		default:
			writer.WriteHeader(http.StatusNoContent)
		}
	}).URL
}

func confirmUpload(writer http.ResponseWriter, request *http.Request) {
	byteCount, _ := io.Copy(io.Discard, request.Body)
	fmt.Fprintf(writer, `{"bytes":%d}`, byteCount)
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}
}

func newCappedRequest(backendURL string) speedTestRequest {
	return speedTestRequest{BackendURL: backendURL, Route: routeDirect, MaxDownloadBytes: transferCapBytes, MaxUploadBytes: transferCapBytes}
}

func runCappedSpeedTest(t *testing.T, overrides map[string]http.HandlerFunc) speedTestResult {
	return getResult[speedTestResult](newFixture(t), "speedTest", newCappedRequest(startBackend(t, overrides)))
}

func TestSpeedTestUsesExactlyItsDataCap(t *testing.T) {
	result := runCappedSpeedTest(t, nil)

	assert.EqualValues(t, 2*transferCapBytes, result.UsedBytes)
	assert.Positive(t, *result.Download.Mbps)
	assert.Positive(t, *result.Upload.Mbps)
}

func TestSpeedTestKeepsTheUploadWhenTheDownloadIsRefused(t *testing.T) {
	result := runCappedSpeedTest(t, map[string]http.HandlerFunc{"/speed/down": respondWith(http.StatusTooManyRequests, "")})

	assert.Equal(t, transferResult{Error: errRateLimited}, result.Download)
	assert.NotNil(t, result.Upload.Mbps)
}

func TestSpeedTestDoesNotMeasureAWebPage(t *testing.T) {
	result := runCappedSpeedTest(t, map[string]http.HandlerFunc{"/speed/down": respondWith(http.StatusOK, "<html>")})

	assert.Equal(t, transferResult{Error: errBadResponse}, result.Download)
}

func TestSpeedTestDoesNotMeasureAnUnconfirmedUpload(t *testing.T) {
	result := runCappedSpeedTest(t, map[string]http.HandlerFunc{"/speed/up": respondWith(http.StatusOK, `{"bytes":1}`)})

	assert.Equal(t, &transferResult{Error: errBadResponse}, result.Upload)
}

func TestSpeedTestUploadsThroughAProxyWithoutKeepAlive(t *testing.T) {
	result := runCappedSpeedTest(t, map[string]http.HandlerFunc{"/speed/up": func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Connection", "close")
		confirmUpload(writer, request)
	}})

	assert.Empty(t, result.Upload.Error)
}

func TestSpeedTestFailsADirectionWithoutProgress(t *testing.T) {
	t.Parallel()
	result := runCappedSpeedTest(t, map[string]http.HandlerFunc{"/speed/down": ignoreRequest})

	assert.Equal(t, transferResult{Error: errTimeout}, result.Download)
}

func TestSpeedTestHasNoResultWithoutABackend(t *testing.T) {
	request := newCappedRequest(fmt.Sprintf("http://127.0.0.1:%d", reserveClosedPort(t)))

	assert.Equal(t, errRefused, newFixture(t).getErrorCode("speedTest", request))
}

func TestSpeedTestThroughAServerMeasuresOnlyTheDownload(t *testing.T) {
	request := newCappedRequest(startBackend(t, nil))
	request.Server = new(testserver.Start(t, contract.Server{Protocol: "vless"}))

	result := getResult[speedTestResult](newFixture(t), "speedTest", request)

	assert.NotNil(t, result.Download.Mbps)
	assert.Nil(t, result.Upload)
	assert.EqualValues(t, transferCapBytes, result.UsedBytes)
}

func TestSpeedTestThroughAServerWithAWrongCredentialHasNoRate(t *testing.T) {
	request := newCappedRequest(startBackend(t, nil))
	request.Server = new(testserver.Start(t, contract.Server{Protocol: "vless"}))
	request.Server.UUID = wrongUUID

	assert.Nil(t, getResult[speedTestResult](newFixture(t), "speedTest", request).Download.Mbps)
}
