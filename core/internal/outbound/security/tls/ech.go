package tls

import (
	"bytes"
	"cmp"
	"context"
	"encoding/base64"
	"errors"
	"io"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strings"
	"sync/atomic"
	"time"

	"github.com/miekg/dns"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

const minECHLifetime = 5 * time.Minute

var errNoECHRecord = errors.New("HTTPS record has no ECH configuration")

// echSource provides the Encrypted Client Hello configuration of a server.
type echSource struct {
	network *underlay.Network
	// resolver is nil when the configuration is fixed or absent.
	resolver *url.URL
	name     string
	record   atomic.Pointer[echRecord]
}

type echRecord struct {
	configList []byte
	expiresAt  time.Time
}

func newECHRecord(configList []byte, ttl time.Duration) *echRecord {
	// Round(0) selects the wall clock, since the monotonic one stops in suspend.
	return &echRecord{configList, time.Now().Round(0).Add(max(ttl, minECHLifetime))}
}

// newECHSource accepts base64, or "[name+]https://resolver" or "[name+]udp://resolver".
func newECHSource(server contract.Server, network *underlay.Network) (*echSource, error) {
	source := &echSource{network: network, name: trust.GetServerName(server)}
	source.record.Store(&echRecord{})
	text := server.ECHConfigList
	if text == "" {
		return source, nil
	}
	if configList, err := base64.RawStdEncoding.DecodeString(strings.TrimRight(text, "=")); err == nil {
		source.setConfigList(configList)
		return source, nil
	}
	if name, resolverText, hasName := strings.Cut(text, "+"); hasName {
		source.name, text = name, resolverText
	}
	resolver, err := url.Parse(text)
	if err != nil || (resolver.Scheme != "https" && resolver.Scheme != "udp") {
		return nil, serverconn.NewInvalidFieldError("echConfigList")
	}
	source.resolver = resolver
	return source, nil
}

func (source *echSource) setConfigList(configList []byte) {
	source.record.Store(newECHRecord(configList, 0))
}

// getConfigList returns nil only for a server without ECH: a failed lookup never
// leads to a handshake that reveals the server name.
func (source *echSource) getConfigList(ctx context.Context) ([]byte, error) {
	cached := source.record.Load()
	if source.resolver == nil || time.Now().Before(cached.expiresAt) {
		return cached.configList, nil
	}
	exchange := source.exchangeOverHTTPS
	if source.resolver.Scheme == "udp" {
		exchange = source.exchangeOverUDP
	}
	query := new(dns.Msg).SetQuestion(dns.Fqdn(source.name), dns.TypeHTTPS).SetEdns0(dns.DefaultMsgSize, false)
	response, err := exchange(ctx, query)
	if err != nil {
		return nil, serverconn.WrapFailure(&contract.Failure{Code: contract.FailureTLSFailed, Stage: contract.StageTLS}, err)
	}
	record := findECHRecord(response)
	if record == nil {
		return nil, errNoECHRecord
	}
	source.record.Store(record)
	return record.configList, nil
}

func findECHRecord(response *dns.Msg) *echRecord {
	for _, answer := range response.Answer {
		record, isHTTPS := answer.(*dns.HTTPS)
		if !isHTTPS {
			continue
		}
		for _, parameter := range record.Value {
			if config, isECH := parameter.(*dns.SVCBECHConfig); isECH && len(config.ECH) > 0 {
				return newECHRecord(config.ECH, time.Duration(record.Hdr.Ttl)*time.Second)
			}
		}
	}
	return nil
}

func (source *echSource) exchangeOverUDP(ctx context.Context, query *dns.Msg) (*dns.Msg, error) {
	addresses, err := source.network.ResolveHost(ctx, source.resolver.Hostname())
	if err != nil {
		return nil, err
	}
	destination, err := netip.ParseAddrPort(net.JoinHostPort(addresses[0].String(), cmp.Or(source.resolver.Port(), "53")))
	if err != nil {
		return nil, err
	}
	socket, err := source.network.DialUDP(ctx, destination)
	if err != nil {
		return nil, err
	}
	defer socket.Close()
	defer context.AfterFunc(ctx, func() { socket.Close() })()
	response, _, err := new(dns.Client).ExchangeWithConnContext(ctx, query, &dns.Conn{Conn: socket})
	return response, err
}

func (source *echSource) exchangeOverHTTPS(ctx context.Context, query *dns.Msg) (*dns.Msg, error) {
	packedQuery, err := query.Pack()
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, source.resolver.String(), bytes.NewReader(packedQuery))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/dns-message")
	client := &http.Transport{
		DisableKeepAlives: true,
		ForceAttemptHTTP2: true,
		DialContext: func(_ context.Context, _, address string) (net.Conn, error) {
			return source.network.DialTCP(ctx, address)
		},
	}
	httpResponse, err := client.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	packedResponse, err := io.ReadAll(io.LimitReader(httpResponse.Body, dns.MaxMsgSize))
	if err != nil {
		return nil, err
	}
	response := new(dns.Msg)
	return response, response.Unpack(packedResponse)
}
