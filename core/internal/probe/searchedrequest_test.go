package probe

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newSearchedRequest(url, host string) directRequest {
	request := newDirectRequest(strings.Replace(url, "127.0.0.1", host, 1))
	request.Search = &searchOptions{}
	return request
}

func TestSearchedRequestReachesAnInternationalName(t *testing.T) {
	request := newSearchedRequest(startHTTPServer(t, respondCompressed("links")).URL, "пример.test")

	response := getResult[directResponse](newFixture(t, "xn--e1afmkfd.test. 60 A 127.0.0.1"), "directRequest", request)

	assert.Equal(t, "links", response.Body)
}

func TestSearchedRequestVerifiesTheCertificate(t *testing.T) {
	server, _ := startTLSServer(t, nil)
	request := newSearchedRequest(server.URL, "other.test")

	assert.Equal(t, errUnreachable, newFixture(t, "other.test. 60 A 127.0.0.1").getErrorCode("directRequest", request))
}
