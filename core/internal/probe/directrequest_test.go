package probe

import (
	"compress/gzip"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newDirectRequest(url string) directRequest {
	return directRequest{URL: url, Headers: map[string]string{"User-Agent": "Homeport", "Accept-Encoding": "gzip"}, TimeoutMs: 30_000, MaxBytes: 100}
}

func ignoreRequest(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func respondCompressed(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		defer compressor.Close()
		fmt.Fprint(compressor, body)
	}
}

func fetchDirectly(t *testing.T, handler http.HandlerFunc) directResponse {
	return getResult[directResponse](newFixture(t), "directRequest", newDirectRequest(startHTTPServer(t, handler).URL))
}

func TestDirectRequestUsesAProtectedSocketWhileATunnelIsVerified(t *testing.T) {
	fixture := newFixture(t)
	fixture.tunnel.Store(&Tunnel{})

	response := getResult[directResponse](fixture, "directRequest", newDirectRequest(startHTTPServer(t, respondWith(http.StatusOK, "links")).URL))

	assert.Equal(t, "links", response.Body)
	assert.EqualValues(t, 1, fixture.platform.ProtectCount.Load())
}

func TestDirectRequestCarriesHeadersBothWays(t *testing.T) {
	response := fetchDirectly(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Profile-Title", request.UserAgent())
	})

	assert.Equal(t, "Homeport", response.Headers["profile-title"])
}

func TestDirectRequestReturnsARedirectWithoutFollowingIt(t *testing.T) {
	response := fetchDirectly(t, http.RedirectHandler("/moved", http.StatusFound).ServeHTTP)

	assert.Equal(t, http.StatusFound, response.Status)
	assert.Equal(t, "/moved", response.Headers["location"])
}

func TestDirectRequestDecompressesGzip(t *testing.T) {
	assert.Equal(t, "links", fetchDirectly(t, respondCompressed("links")).Body)
}

func TestDirectRequestLimitsTheDecompressedSize(t *testing.T) {
	request := newDirectRequest(startHTTPServer(t, respondCompressed(strings.Repeat("a", 101))).URL)

	assert.Equal(t, errResponseTooLarge, newFixture(t).getErrorCode("directRequest", request))
}

func TestDirectRequestRejectsATruncatedBody(t *testing.T) {
	server := startHTTPServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "50")
		fmt.Fprint(writer, "links")
	})

	assert.Equal(t, errBadResponse, newFixture(t).getErrorCode("directRequest", newDirectRequest(server.URL)))
}

func TestDirectRequestTimesOut(t *testing.T) {
	request := newDirectRequest(startHTTPServer(t, ignoreRequest).URL)
	request.TimeoutMs = 50

	assert.Equal(t, errTimeout, newFixture(t).getErrorCode("directRequest", request))
}

func TestDirectRequestVerifiesTheCertificate(t *testing.T) {
	server, _ := startTLSServer(t, nil)
	request := newDirectRequest(strings.Replace(server.URL, "127.0.0.1", "other.test", 1))

	assert.Equal(t, errCertificateInvalid, newFixture(t, "other.test. 60 A 127.0.0.1").getErrorCode("directRequest", request))
}
