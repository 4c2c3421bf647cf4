package hostname

import (
	"bufio"
	"bytes"
	"errors"
	"net/http"
	"net/netip"
	"net/url"
	"regexp"
	"slices"

	"github.com/xtls/xray-core/common"
	"github.com/xtls/xray-core/common/protocol"
	"github.com/xtls/xray-core/common/protocol/quic"
	"github.com/xtls/xray-core/common/protocol/tls"
)

const tlsHandshakeRecord = 0x16

// httpRequestStart matches a request line of HTTP/1, also an unfinished one.
var httpRequestStart = regexp.MustCompile(`^[A-Z]{3,10} /[^\n]*(?:$| HTTP/1\.[01]\r?\n)`)

// SniffStream returns the TLS SNI or HTTP Host in the first bytes of a TCP
// connection, or the empty string. needsMoreData means that data ends too early.
func SniffStream(data []byte) (name string, needsMoreData bool) {
	switch {
	case len(data) == 0:
		return "", true
	case data[0] == tlsHandshakeRecord:
		header, err := tls.SniffTLS(data)
		if err != nil {
			return "", errors.Is(err, common.ErrNoClue)
		}
		return normalizeHost(header.Domain()), false
	case httpRequestStart.Match(data):
		return sniffHTTP(data)
	default:
		return "", false
	}
}

// SniffQUIC is SniffStream for the first datagrams of a QUIC connection.
func SniffQUIC(datagrams [][]byte) (name string, needsMoreData bool) {
	// The sniffer decrypts in place, and Concat gives it a copy.
	header, err := quic.SniffQUIC(slices.Concat(datagrams...))
	if err != nil {
		return "", errors.Is(err, protocol.ErrProtoNeedMoreData)
	}
	return normalizeHost(header.Domain()), false
}

func sniffHTTP(data []byte) (name string, needsMoreData bool) {
	if !bytes.Contains(data, []byte("\n\r\n")) && !bytes.Contains(data, []byte("\n\n")) {
		return "", true
	}
	request, err := http.ReadRequest(bufio.NewReader(bytes.NewReader(data)))
	if err != nil {
		return "", false
	}
	return normalizeHost((&url.URL{Host: request.Host}).Hostname()), false
}

// normalizeHost returns the empty string for an IP literal.
func normalizeHost(host string) string {
	if _, err := netip.ParseAddr(host); err == nil {
		return ""
	}
	return Normalize(host)
}
