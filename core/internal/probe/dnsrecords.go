package probe

import (
	"cmp"
	"fmt"
	"net/netip"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	wire "github.com/miekg/dns"
)

// escapePattern matches the zone file escapes in which the library returns TXT strings.
var escapePattern = regexp.MustCompile(`\\(\d{3}|.)`)

type dnsRecord struct {
	Type  string `json:"type"`
	Value string `json:"value"`
	TTL   uint32 `json:"ttl"`
}

// normalizeRecords writes values as the backend does, so that the two compare
// as text. It omits records whose type is not in lookupTypes.
func normalizeRecords(records []wire.RR) []dnsRecord {
	normalized := []dnsRecord{}
	for _, record := range records {
		if value, isSupported := formatRecordValue(record); isSupported {
			normalized = append(normalized, dnsRecord{wire.TypeToString[record.Header().Rrtype], value, record.Header().Ttl})
		}
	}
	return normalized
}

func formatRecordValue(record wire.RR) (string, bool) {
	switch record := record.(type) {
	case *wire.A:
		return record.A.String(), record.A != nil
	case *wire.AAAA:
		address, isAddress := netip.AddrFromSlice(record.AAAA)
		return address.String(), isAddress
	case *wire.CNAME:
		return normalizeName(record.Target), true
	case *wire.NS:
		return normalizeName(record.Ns), true
	case *wire.MX:
		return fmt.Sprintf("%d %s", record.Preference, normalizeName(record.Mx)), true
	case *wire.TXT:
		return escapeInvalidUTF8(unescapeText(strings.Join(record.Txt, ""))), true
	default:
		return "", false
	}
}

func normalizeName(name string) string {
	return cmp.Or(strings.TrimSuffix(strings.ToLower(name), "."), ".")
}

func unescapeText(text string) string {
	return escapePattern.ReplaceAllStringFunc(text, func(escape string) string {
		if value, err := strconv.ParseUint(escape[1:], 10, 8); err == nil {
			return string([]byte{byte(value)})
		}
		return escape[1:]
	})
}

// escapeInvalidUTF8 writes each invalid byte as \DDD.
func escapeInvalidUTF8(text string) string {
	var escaped strings.Builder
	for len(text) > 0 {
		character, size := utf8.DecodeRuneInString(text)
		if character == utf8.RuneError && size == 1 {
			fmt.Fprintf(&escaped, `\%03d`, text[0])
		} else {
			escaped.WriteRune(character)
		}
		text = text[size:]
	}
	return escaped.String()
}
