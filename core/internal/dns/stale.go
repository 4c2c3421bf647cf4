package dns

import (
	"encoding/binary"
	"net/netip"
	"slices"
	"time"

	wire "github.com/miekg/dns"

	"homeport/core/internal/hostname"
	"homeport/core/internal/outbound"
)

const (
	// maxStaleTime is how long after its expiry an answer may be served (RFC 8767).
	maxStaleTime    = 30 * time.Minute
	staleTTLSeconds = 1
	// questionSuffixSize is the size of a question's type and class.
	questionSuffixSize = 4
)

// syntheticPrefix holds the addresses that a server's own "fake IP" resolver reassigns.
var syntheticPrefix = netip.MustParsePrefix("198.18.0.0/15")

// answerKind determines whether a cacheEntry may be served after its expiry.
type answerKind int

const (
	otherAnswer answerKind = iota
	publicAddressAnswer
	// emptyAnswer is to an AAAA or HTTPS question, which apps send along with the A question.
	emptyAnswer
)

func classifyAnswer(response *wire.Msg) answerKind {
	if response.Rcode != wire.RcodeSuccess || len(response.Question) != 1 {
		return otherAnswer
	}
	questionType := response.Question[0].Qtype
	records := slices.DeleteFunc(slices.Clone(response.Answer), func(record wire.RR) bool { return record.Header().Rrtype != questionType })
	switch {
	case len(records) > 0 && !slices.ContainsFunc(records, func(record wire.RR) bool { return !hasPublicAddress(record) }):
		return publicAddressAnswer
	case len(records) == 0 && (questionType == wire.TypeAAAA || questionType == wire.TypeHTTPS):
		return emptyAnswer
	}
	return otherAnswer
}

func hasPublicAddress(record wire.RR) bool {
	return isAddressType(record.Header().Rrtype) && slices.ContainsFunc(hostname.GetRecordAddresses(record), func(address netip.Addr) bool {
		return outbound.IsPublicAddress(address) && !syntheticPrefix.Contains(address)
	})
}

func isAddressType(recordType uint16) bool {
	return recordType == wire.TypeA || recordType == wire.TypeAAAA
}

// getStaleResponse returns a copy with TTLs of staleTTLSeconds, or nil if the entry
// may not be served after its expiry. key is the query in wire format.
func (cache cache) getStaleResponse(key string, now time.Time) []byte {
	entry := cache.getRecentEntry(key, now)
	addressEntry := entry
	if entry.kind == emptyAnswer {
		addressEntry = cache.getRecentEntry(replaceQuestionType(key, wire.TypeA), now)
	}
	if addressEntry.kind != publicAddressAnswer {
		return nil
	}
	return entry.copyResponse(func(uint32) uint32 { return staleTTLSeconds })
}

// getRecentEntry returns the zero value from maxStaleTime after the entry's expiry.
func (cache cache) getRecentEntry(key string, now time.Time) cacheEntry {
	entry, isFound := cache.entries.Get(key)
	age := now.Sub(entry.storedAt)
	if !isFound || age < 0 || age > time.Duration(entry.ttlSeconds)*time.Second+maxStaleTime {
		return cacheEntry{}
	}
	return entry
}

func replaceQuestionType(key string, questionType uint16) string {
	query := []byte(key)
	if _, offset, err := parseQuestion(query); err == nil {
		binary.BigEndian.PutUint16(query[offset-questionSuffixSize:], questionType)
	}
	return string(query)
}
